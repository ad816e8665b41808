import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import type { Position } from "@/lib/domain";
import { POSITION_CODES } from "@/players";
import { brandColors, getTeamColor, radii } from "@/theme";

type NameLabelProps = { name: string; isSelected?: boolean; isLarge?: boolean };

export function NameLabel({ name, isSelected, isLarge }: NameLabelProps): ReactElement {
  const backgroundColor = isLarge ? brandColors.courtFrontZone : brandColors.courtLabel;
  return (
    <View
      style={[
        styles.label,
        isLarge && styles.largeLabel,
        { backgroundColor: isSelected ? brandColors.brandAccent : backgroundColor },
      ]}
    >
      <Text variant="tag" color={isSelected ? "onBrandAccent" : "onHeader"} isCentered style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

type Props = { slot: number; teamHex: string; position?: Position | null; name?: string; isSelected?: boolean };

export function PlayerMarker({ slot, teamHex, position, name, isSelected }: Props): ReactElement {
  const { onColor } = getTeamColor(teamHex);
  return (
    <View style={styles.marker}>
      <View>
        <View style={[styles.circle, { backgroundColor: teamHex }, isSelected && styles.selectedCircle]}>
          {position && !isSelected ? (
            <Text variant="tag" allowFontScaling={false} style={[styles.name, { color: onColor }]}>
              {POSITION_CODES[position]}
            </Text>
          ) : (
            <Icon name={isSelected ? "swap-horizontal" : "person"} tint={onColor} />
          )}
        </View>
        <View style={styles.badge}>
          <Text variant="tag" color="brandAccent" allowFontScaling={false}>
            {slot}
          </Text>
        </View>
      </View>
      {name !== undefined && <NameLabel name={name} isSelected={isSelected} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center", gap: 4 },
  circle: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 23,
    borderColor: brandColors.onHeader,
  },
  selectedCircle: { borderWidth: 4, borderColor: brandColors.brandAccent },
  badge: {
    position: "absolute",
    top: -3,
    left: -7,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: brandColors.headerBackground,
  },
  label: { maxWidth: "100%", paddingHorizontal: 7, paddingVertical: 1, borderRadius: 8 },
  largeLabel: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: radii.input },
  name: { fontSize: 13, lineHeight: 18 },
});
