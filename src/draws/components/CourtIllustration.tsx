import type { ReactElement } from "react";
import { View } from "react-native";

import { TEAM_PALETTE } from "@/theme";

import { Court } from "./Court";
import { PlayerMarker } from "./PlayerMarker";

const YELLOW = TEAM_PALETTE.find((color) => color.name === "Yellow")!;

export function CourtIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Court renderSlot={(slot) => <PlayerMarker slot={slot} teamHex={YELLOW.hex} />} />
    </View>
  );
}
