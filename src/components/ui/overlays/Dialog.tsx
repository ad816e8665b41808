import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { ActivityIndicator, Modal } from "react-native-paper";

import { radii, spacing, useTheme } from "@/theme";

import { Button } from "../Button";
import { Text } from "../Text";
import { useOverlay } from "./OverlayProvider";

const MAX_WIDTH = 420;

type Props = { title: string; onDismiss?(): void; children: ReactNode };

function Dialog({ title, onDismiss, children }: Props): ReactElement {
  const { colors } = useTheme();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * spacing.gutter);

  return (
    // Paper's Dialog is this Modal plus an icon font that the app does not use.
    <Modal
      visible
      dismissable={onDismiss !== undefined}
      overlayAccessibilityLabel="Dismiss"
      onDismiss={onDismiss}
      contentContainerStyle={[styles.dialog, { width, backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <ScrollView role="alertdialog" aria-label={title} style={styles.scroll} contentContainerStyle={styles.content}>
        <Text variant="sheetTitle" role="heading">
          {title}
        </Text>
        {children}
      </ScrollView>
    </Modal>
  );
}

type Message = { title: string; message: string };
type Confirmation = Message & { confirmLabel: string; cancelLabel?: string; isDestructive?: boolean };

type Dialogs = {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMessage(message: Message): Promise<void>;
  /** Blocks the screen with a spinner until `task` settles. */
  runWithProgress<Result>(title: string, task: () => Promise<Result>): Promise<Result>;
};

export function useDialogs(): Dialogs {
  const showOverlay = useOverlay();
  const { colors } = useTheme();

  async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation;
    const isConfirmed = await showOverlay<boolean>((close) => (
      <Dialog title={title} onDismiss={() => close()}>
        <Text color="textSecondary">{message}</Text>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => close(true)}
          />
          <Button label={cancelLabel} variant="outlined" onPress={() => close()} />
        </View>
      </Dialog>
    ));
    return isConfirmed === true;
  }

  function showMessage({ title, message }: Message): Promise<void> {
    return showOverlay((close) => (
      <Dialog title={title} onDismiss={() => close()}>
        <Text color="textSecondary">{message}</Text>
        <View style={styles.actions}>
          <Button label="OK" onPress={() => close()} />
        </View>
      </Dialog>
    ));
  }

  function runWithProgress<Result>(title: string, task: () => Promise<Result>): Promise<Result> {
    // Waiting for the next frame lets the dialog paint before `task` occupies the JavaScript thread.
    const result = new Promise((resolve) => requestAnimationFrame(resolve)).then(task);
    void showOverlay((close) => {
      void Promise.allSettled([result]).then(() => close());
      return (
        <Dialog title={title}>
          <ActivityIndicator aria-label={title} size={32} color={colors.onPrimaryContainer} style={styles.spinner} />
        </Dialog>
      );
    });
    return result;
  }

  return { requestConfirmation, showMessage, runWithProgress };
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", maxHeight: "90%", borderWidth: 1, borderRadius: radii.panel },
  scroll: { flexGrow: 0 },
  content: { gap: 8, padding: 24 },
  actions: { gap: 8, marginTop: 12 },
  spinner: { marginVertical: 16 },
});
