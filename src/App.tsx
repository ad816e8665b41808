import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FailureScreen, OverlayProvider, ToastProvider } from "@/components/ui";
import { ErrorBoundary, useReportFailure } from "@/crash-reports";
import { createQueryClient, NewerSchemaError } from "@/database";
import { RootNavigator } from "@/navigation";
import { ServicesContext, useServices, type Services } from "@/services";
import { useSettings } from "@/settings";
import { CaptureProvider } from "@/sharing";
import { darkTheme, lightTheme, ThemeProvider, useAppFonts } from "@/theme";

function DatabaseFailure({ error, onRetry }: { error: Error | null; onRetry(): Promise<unknown> }): ReactElement {
  const isNewer = error instanceof NewerSchemaError;
  return (
    <FailureScreen
      title={isNewer ? "Update Evenside" : "Couldn’t open your data"}
      message={
        isNewer
          ? "Your data was saved by a newer version of the app. It is untouched, and opens again after the update."
          : "Nothing was changed or deleted. Check that the phone has free storage, then try again."
      }
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

/** Keeps the splash up until the fonts and the stored theme are read. */
function ThemedApp(): ReactElement | null {
  const { display, crashReporter } = useServices();
  const settingsQuery = useSettings();
  const isReady = useAppFonts() && settingsQuery.isFetched;
  const systemScheme = useColorScheme();
  const preference = settingsQuery.data?.theme ?? "system";
  const theme = (preference === "system" ? systemScheme : preference) === "dark" ? darkTheme : lightTheme;

  useEffect(() => display.applyTheme(preference, theme.colors.background), [display, preference, theme]);
  useEffect(() => {
    if (isReady) display.hideSplash();
  }, [display, isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider theme={theme}>
      {settingsQuery.data ? (
        <ErrorBoundary crashReporter={crashReporter}>
          <CaptureProvider>
            <OverlayProvider>
              <RootNavigator />
            </OverlayProvider>
          </CaptureProvider>
        </ErrorBoundary>
      ) : (
        <DatabaseFailure error={settingsQuery.error} onRetry={() => settingsQuery.refetch()} />
      )}
    </ThemeProvider>
  );
}

function ConnectedApp(): ReactElement {
  const reportFailure = useReportFailure();
  const [queryClient] = useState(() => createQueryClient(reportFailure));
  return (
    <QueryClientProvider client={queryClient}>
      <ThemedApp />
    </QueryClientProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ToastProvider>
            <ConnectedApp />
          </ToastProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
