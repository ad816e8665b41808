import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { TeamDot } from "./Marks";
import type { Segment } from "./SegmentedControl";
import { Text } from "./Text";
import { Touchable, type PressHandler } from "./Touchable";

type ChipProps = {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: PressHandler;
  icon?: IconName;
  teamHex?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  accessibilityLabel,
  role,
  isSelected,
  onPress,
  icon,
  teamHex,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? "onPrimary" : "text";
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle, style]}
    >
      {teamHex && (
        <View style={[styles.dotRing, { backgroundColor: colors.surface }]}>
          <TeamDot hex={teamHex} />
        </View>
      )}
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      {label !== "" && (
        <Text variant="label" color={contentColor}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

type Props<Value> = { label: string; choices: readonly Segment<Value>[]; value: Value; onChange(value: Value): void };

export function ChoiceChips<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map(({ value: choiceValue, ...choice }) => (
        <Chip
          key={String(choiceValue)}
          {...choice}
          role="radio"
          isSelected={choiceValue === value}
          onPress={() => onChange(choiceValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  dotRing: { padding: 2, borderRadius: radii.pill },
});
