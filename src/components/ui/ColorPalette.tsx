import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, TEAM_PALETTE, useTheme } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  value: string;
  onChange(hex: string): void;
  /** The colors in use, in team order; each shows its team's number. */
  numberedColors?: readonly string[];
};

export function ColorPalette({ value, onChange, numberedColors = [] }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Color" style={styles.palette}>
      {TEAM_PALETTE.map(({ name, hex, onColor, borderColor }) => {
        const isSelected = hex === value;
        const teamNumber = numberedColors.indexOf(hex) + 1;
        return (
          <Touchable
            key={hex}
            role="radio"
            label={`Color ${name}`}
            aria-checked={isSelected}
            onPress={() => onChange(hex)}
            style={styles.cell}
          >
            <View style={[styles.ring, { borderColor: isSelected ? colors.text : "transparent" }]}>
              <View style={[styles.swatch, { backgroundColor: hex, borderColor }]}>
                {teamNumber > 0 ? (
                  <Text variant="label" maxFontSizeMultiplier={1.4} style={{ color: onColor }}>
                    {teamNumber}
                  </Text>
                ) : (
                  isSelected && <Icon name="checkmark" tint={onColor} />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: "row", flexWrap: "wrap", rowGap: 4 },
  cell: { width: "20%", alignItems: "center" },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  swatch: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
