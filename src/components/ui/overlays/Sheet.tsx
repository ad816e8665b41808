import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing, useTheme } from "@/theme";

import { FormScrollView } from "../FormScrollView";
import { IconButton } from "../IconButton";
import { layoutStyles, Row, useLayout } from "../Layout";
import { Text } from "../Text";
import { useConfirmDiscard } from "./useDiscardGuard";
import { useHardwareBack } from "./useHardwareBack";

const ENTER_DURATION_MS = 180;
const DISMISS_DISTANCE = 40;

type Props = {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** When true, dismissing asks first. */
  hasUnsavedInput?: boolean;
  /** Pass false when `children` scroll by themselves. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet, or a centered dialog on wide screens. Show it with `useOverlay`. */
export function Sheet(props: Props): ReactElement {
  const { title, subtitle, onClose, hasUnsavedInput, isScrollable = true, footer, children } = props;
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();

  async function dismissSheet(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }

  useHardwareBack(dismissSheet);
  const swipeDown = Gesture.Pan().activeOffsetY(DISMISS_DISTANCE).runOnJS(true).onStart(dismissSheet);

  return (
    <Animated.View
      entering={FadeIn.duration(ENTER_DURATION_MS)}
      style={[layoutStyles.fill, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={dismissSheet} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 24, justifyContent: isWide ? "center" : "flex-end" }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          entering={FadeInDown.duration(ENTER_DURATION_MS)}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: spacing.card + (isWide ? 0 : insets.bottom) },
            isWide && styles.widePanel,
          ]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, !isWide && { backgroundColor: colors.outline }]} />
              <Row>
                <View style={layoutStyles.fill}>
                  <Text variant="sheetTitle" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
                </View>
                <IconButton icon="close" label="Close" onPress={dismissSheet} />
              </Row>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <FormScrollView style={styles.body} contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  widePanel: { marginBottom: 24, borderRadius: radii.panel },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.betweenCards },
  handle: { alignSelf: "center", width: 44, height: 5, marginTop: 10, marginBottom: 6, borderRadius: radii.pill },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.card, paddingHorizontal: spacing.gutter },
  footer: { gap: 8, paddingTop: spacing.card, paddingHorizontal: spacing.gutter },
});
