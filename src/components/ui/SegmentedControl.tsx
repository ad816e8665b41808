import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getTeamColor, radii, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { TeamDot } from "./Marks";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type Segment<Value> = { value: Value; label: string; icon?: IconName; teamHex?: string };

type Props<Value> = { label: string; segments: readonly Segment<Value>[]; value: Value; onChange(value: Value): void };

export function SegmentedControl<Value>({ label, segments, value, onChange }: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const teamColor = segment.teamHex ? getTeamColor(segment.teamHex) : null;
        const contentColor = isSelected ? (teamColor?.onColor ?? colors.onPrimary) : colors.onPrimaryContainer;
        return (
          <Touchable
            key={String(segment.value)}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              { minWidth: `${90 / segments.length}%` },
              isSelected && { backgroundColor: teamColor?.hex ?? colors.primary },
            ]}
          >
            {segment.icon && <Icon name={segment.icon} size={17} tint={contentColor} />}
            {teamColor && !isSelected && <TeamDot hex={teamColor.hex} size={10} />}
            <Text variant="label" style={{ color: contentColor }} isCentered>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: radii.button },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    maxWidth: "100%",
    paddingHorizontal: 4,
    borderRadius: radii.button - 3,
  },
});
