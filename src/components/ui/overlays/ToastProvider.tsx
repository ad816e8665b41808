import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { brandColors, radii, sizes, spacing } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 5000;

type ToastOptions = { isError?: boolean; onUndo?(): void };
type Toast = ToastOptions & { message: string };
type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

// The toast sits at the top, where the keyboard cannot hide it. Only its Undo button takes touches.
function ToastBanner({ toast, onHide }: { toast: Toast; onHide(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const { message, isError, onUndo } = toast;

  function undoAction(): void {
    onHide();
    onUndo?.();
  }

  return (
    <View style={[styles.container, { top: insets.top + 6 }]}>
      <Animated.View
        entering={FadeInUp.duration(150)}
        style={[styles.banner, { backgroundColor: isError ? brandColors.liveIndicator : brandColors.headerChip }]}
      >
        <View style={styles.message}>
          <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={isError ? "onHeader" : "brandAccent"} />
          <Text role="alert" variant="label" color="onHeader">
            {message}
          </Text>
        </View>
        {onUndo && (
          <Touchable label="Undo" onPress={undoAction} style={styles.undo}>
            <Text variant="label" color="brandAccent">
              Undo
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, options) => setToast({ message, ...options }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastBanner toast={toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider");
  return showToast;
}

const styles = StyleSheet.create({
  // The side margins leave the header's round buttons visible.
  container: { position: "absolute", left: 68, right: 68, alignItems: "center", pointerEvents: "box-none" },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    minWidth: 200,
    maxWidth: "100%",
    minHeight: 48,
    paddingHorizontal: spacing.betweenCards,
    borderRadius: radii.input,
    pointerEvents: "box-none",
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 8,
    pointerEvents: "none",
  },
  undo: { minWidth: sizes.button, alignItems: "flex-end", justifyContent: "center" },
});
