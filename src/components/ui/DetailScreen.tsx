import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, useTheme } from "@/theme";

import { IconButton, type Action } from "./IconButton";
import { layoutStyles, Row, useLayout } from "./Layout";
import { MaxFontScaleContext, Text } from "./Text";

const FOOTER_PADDING = 12;

/** Returns a function that leaves the current screen. A second call during the transition does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

type Props = { title: string; subtitle?: string; action?: Action; footer?: ReactNode; children: ReactNode };

export function DetailScreen({ title, subtitle, action, footer, children }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer need not clear both.
      keyboardVerticalOffset={-insets.bottom}
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <Row style={[styles.header, { paddingTop: insets.top + 8, paddingHorizontal: gutter }]}>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        <View style={layoutStyles.fill}>
          <MaxFontScaleContext value={1.4}>
            <Text variant="header" role="heading" numberOfLines={1} isCentered>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle" isCentered>
                {subtitle}
              </Text>
            )}
          </MaxFontScaleContext>
        </View>
        {action ? <IconButton {...action} /> : <View style={styles.spacer} />}
      </Row>
      <View style={[layoutStyles.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: gutter, paddingBottom: insets.bottom + FOOTER_PADDING },
            { backgroundColor: colors.surface, borderColor: colors.outline },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
  spacer: { width: sizes.touchTarget },
  footer: { gap: 8, paddingTop: FOOTER_PADDING, borderTopWidth: 1 },
});
