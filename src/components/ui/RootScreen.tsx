import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Polygon } from "react-native-svg";

import { spacing, useTheme } from "@/theme";

import { layoutStyles, useLayout } from "./Layout";
import { StripedBackground } from "./StripedBackground";
import { MaxFontScaleContext, Text } from "./Text";
import { Wordmark } from "./Wordmark";

const SLANT_HEIGHT = 26;
const SHORT_SCREEN_HEIGHT = 700;

type Props = { title: string; tagline: string; footer?: ReactNode; children: ReactNode };

export function RootScreen({ title, tagline, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      <View style={{ paddingTop: insets.top + (isShort ? 4 : 12) }}>
        <StripedBackground />
        <View style={{ paddingHorizontal: gutter, paddingBottom: isShort ? 4 : 14 }}>
          <MaxFontScaleContext value={1.4}>
            <Wordmark />
            <Text variant="pageTitle" color="onHeader" role="heading" style={!isShort && styles.title}>
              {title}
            </Text>
            <Text color="onHeaderSecondary">{tagline}</Text>
          </MaxFontScaleContext>
        </View>
        <View aria-hidden style={styles.slant}>
          <Svg width="100%" height={SLANT_HEIGHT} viewBox="0 0 100 26" preserveAspectRatio="none">
            <Polygon points="0,25 100,0 100,26 0,26" fill={colors.background} />
          </Svg>
        </View>
      </View>
      <View style={layoutStyles.fill}>{children}</View>
      {footer && <View style={[styles.footer, { paddingHorizontal: gutter }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8 },
  // The overlap hides the antialiased seam between the slant and the screen background.
  slant: { marginBottom: -1 },
  footer: { paddingTop: 8, paddingBottom: spacing.card },
});
