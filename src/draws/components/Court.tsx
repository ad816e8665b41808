import { useId, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Line, Pattern, Rect } from "react-native-svg";

import { brandColors } from "@/theme";

/** Front row, then back row, each from left to right. */
const SLOT_ROWS = [
  [4, 3, 2],
  [5, 6, 1],
];
const NET_HEIGHT = 10;
const ATTACK_LINE_Y = 55;

function Net(): ReactElement {
  const patternId = `net${useId().replace(/\W/g, "")}`;
  return (
    <View aria-hidden style={styles.net}>
      <Svg width="100%" height={NET_HEIGHT - 2}>
        <Defs>
          <Pattern id={patternId} width={7} height={NET_HEIGHT} patternUnits="userSpaceOnUse">
            <Rect x={6} width={1} height={NET_HEIGHT} fill={brandColors.onHeader} fillOpacity={0.55} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

function Floor(): ReactElement {
  // The boundary's stroke is centered on the edge, so half of it is visible.
  const boundary = { stroke: brandColors.brandAccent, strokeWidth: 4 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Rect width="100%" height="100%" fill={brandColors.courtBackZone} />
        <Rect width="100%" height={ATTACK_LINE_Y} fill={brandColors.courtFrontZone} />
        <Line
          x1={0}
          x2="100%"
          y1={ATTACK_LINE_Y}
          y2={ATTACK_LINE_Y}
          stroke={brandColors.brandAccent}
          strokeOpacity={0.6}
        />
        <Line x1={0} x2={0} y1={0} y2="100%" {...boundary} />
        <Line x1="100%" x2="100%" y1={0} y2="100%" {...boundary} />
        <Line x1={0} x2="100%" y1="100%" y2="100%" {...boundary} />
      </Svg>
    </View>
  );
}

type Props = {
  /** Returns nothing for an empty slot. */
  renderSlot(slot: number): ReactNode;
  /** Shown in the free zone behind the end line. */
  children?: ReactNode;
};

/** Half a court with the net at the top. Rows grow with their names, which are native text laid over the SVG. */
export function Court({ renderSlot, children }: Props): ReactElement {
  return (
    <View style={styles.freeZone}>
      <Net />
      <View style={styles.floor}>
        <Floor />
        {SLOT_ROWS.map((slots, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {slots.map((slot) => (
              <View key={slot} style={styles.slot}>
                {renderSlot(slot)}
              </View>
            ))}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  freeZone: { flexGrow: 1, padding: 6, paddingBottom: 10, backgroundColor: brandColors.courtFreeZone },
  net: { height: NET_HEIGHT, borderWidth: 1, borderRadius: 2, borderColor: brandColors.onHeader },
  floor: {
    flexGrow: 1,
    gap: 8,
    marginTop: 3,
    marginHorizontal: 6,
    paddingHorizontal: 4,
    paddingTop: 8,
    paddingBottom: 14,
  },
  row: { flexGrow: 1, flexDirection: "row", gap: 2, minHeight: 72 },
  slot: { flex: 1 },
});
