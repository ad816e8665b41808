import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { FadeIn, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { radii, spacing, useTheme, type ColorToken } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Card, layoutStyles } from "./Layout";
import { IconTile } from "./Marks";
import { Text } from "./Text";
import { Touchable, type PressHandler } from "./Touchable";

export const EXPAND_DURATION_MS = 180;

type RowTextProps = { title: string; caption?: string; color?: ColorToken };

function RowText({ title, caption, color }: RowTextProps): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      <Text variant="rowTitle" color={color}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

function getRowLabel({ title, caption }: RowTextProps): string {
  return caption === undefined ? title : `${title}, ${caption}`;
}

/** A row that is not pressable itself; `children` is its control. */
export function FieldRow({ children, ...text }: RowTextProps & { children: ReactNode }): ReactElement {
  return (
    <View style={rowStyles.row}>
      <RowText {...text} />
      {children}
    </View>
  );
}

type ListRowProps = RowTextProps & {
  onPress: PressHandler;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isExpanded?: boolean;
  /** Tells screen readers what a press does, where the title does not. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({ onPress, leading, trailing, isExpanded, hint, style, ...text }: ListRowProps): ReactElement {
  return (
    <Touchable
      label={getRowLabel(text)}
      accessibilityHint={hint}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[rowStyles.row, style]}
    >
      {leading}
      <RowText {...text} />
      {trailing === undefined ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </Touchable>
  );
}

export function LinkCard({ icon, ...props }: RowTextProps & { icon: IconName; onPress: PressHandler }): ReactElement {
  return (
    <Card style={layoutStyles.grow}>
      <ListRow {...props} leading={<IconTile icon={icon} size={48} />} style={styles.linkRow} />
    </Card>
  );
}

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outlineStrong };
  return (
    <View style={[styles.checkMark, colorStyle]}>
      {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

type CheckRowProps = RowTextProps & {
  isChecked: boolean;
  onPress: PressHandler;
  role?: "checkbox" | "radio";
  trailing?: ReactNode;
};

export function CheckRow({ isChecked, onPress, role = "checkbox", trailing, ...text }: CheckRowProps): ReactElement {
  return (
    <Touchable role={role} label={getRowLabel(text)} aria-checked={isChecked} onPress={onPress} style={rowStyles.row}>
      <CheckMark isChecked={isChecked} />
      <RowText {...text} />
      {trailing}
    </Touchable>
  );
}

type SwitchRowProps = RowTextProps & { icon: IconName; value: boolean; onChange(value: boolean): void };

export function SwitchRow({ icon, value, onChange, ...text }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: EXPAND_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={text.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <Icon name={icon} color="accent" />
      <RowText {...text} />
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outlineStrong }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

function Chevron({ isExpanded }: { isExpanded: boolean }): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? "180deg" : "0deg", { duration: EXPAND_DURATION_MS }) }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Icon name="chevron-down" size={18} color="textSecondary" />
    </Animated.View>
  );
}

/** `children` mount on expansion, so they may run their own query. */
export function ExpandableRow({
  icon,
  children,
  ...text
}: RowTextProps & { icon: IconName; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <ListRow
        {...text}
        leading={<IconTile icon={icon} />}
        trailing={<Chevron isExpanded={isExpanded} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(EXPAND_DURATION_MS)}
          style={[styles.body, { borderColor: colors.outline }]}
        >
          {children}
        </Animated.View>
      )}
    </Card>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
});

const styles = StyleSheet.create({
  linkRow: { flexGrow: 1, paddingVertical: spacing.card },
  checkMark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  track: { width: 48, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
  body: { gap: spacing.betweenCards, padding: spacing.card, borderTopWidth: 1 },
});
