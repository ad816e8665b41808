import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing, useTheme } from "@/theme";

import { Text } from "./Text";

type Layout = {
  isWide: boolean;
  /** The horizontal padding that centers content and clears the safe area. */
  gutter: number;
};

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    isWide: width >= sizes.tabletBreakpoint,
    gutter: Math.max(spacing.gutter, insets.left, insets.right, (width - sizes.maxContentWidth) / 2),
  };
}

type BoxProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Row({
  children,
  gap = 8,
  isWrapping,
  style,
}: BoxProps & { gap?: number; isWrapping?: boolean }): ReactElement {
  return <View style={[styles.row, { gap }, isWrapping && styles.wrapping, style]}>{children}</View>;
}

export function Card({ children, isPadded, style }: BoxProps & { isPadded?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        style,
      ]}
    >
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <PaperDivider bold />;
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list whose rows together look like one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return <Card style={[!isFirst && styles.continued, !isLast && styles.continuing]}>{children}</Card>;
}

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <Text variant="section" color="textSecondary" role="heading">
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Shares a wrapping row with its siblings, and moves to the next line when its text does not fit. */
  grow: { flexGrow: 1 },
  stack: { gap: spacing.betweenCards },
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  card: { borderWidth: 1, borderRadius: radii.card, overflow: "hidden" },
  padded: { padding: spacing.card, gap: spacing.betweenCards },
  continued: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  continuing: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  section: { gap: spacing.betweenCards },
});
