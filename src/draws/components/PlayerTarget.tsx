import compact from "lodash/compact";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Pressable } from "react-native-gesture-handler";

import { POSITION_LABELS } from "@/players";
import { sizes } from "@/theme";

import type { Participant } from "../types";

const LONG_PRESS_DELAY_MS = 350;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }, { name: "longpress", label: "Swap with another player" }];

export type PlayerInteraction = {
  /** The player who is waiting for a swap partner. */
  selectedId: string | null;
  onPress(player: Participant): void;
  onLongPress(player: Participant): void;
};

type Props = {
  player: Participant;
  /** The team's name, or "Reserves". */
  location: string;
  /** Absent in the shared image. */
  interaction?: PlayerInteraction;
  children: ReactNode;
};

export function PlayerTarget({ player, location, interaction, children }: Props): ReactElement {
  if (!interaction) return <>{children}</>;
  const { name, position, courtSlot } = player;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={compact([
        name,
        location,
        courtSlot && `slot ${courtSlot}`,
        position && POSITION_LABELS[position],
      ]).join(", ")}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "longpress" ? interaction.onLongPress(player) : interaction.onPress(player)
      }
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => interaction.onPress(player)}
      onLongPress={() => interaction.onLongPress(player)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  pressed: { opacity: 0.7 },
});
