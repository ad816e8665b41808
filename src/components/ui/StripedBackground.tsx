import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";

import { brandColors } from "@/theme";

const STRIPE_PERIOD = 20;

/** Fills its parent. */
export function StripedBackground(): ReactElement {
  const patternId = `stripes${useId().replace(/\W/g, "")}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={STRIPE_PERIOD}
            height={STRIPE_PERIOD}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={2} height={STRIPE_PERIOD} fill={brandColors.brandAccent} fillOpacity={0.07} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: brandColors.headerBackground, pointerEvents: "none" },
});
