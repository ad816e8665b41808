import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { useTheme, type ColorToken } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A team color's value; overrides `color`. */
  tint?: string;
};

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = "text", tint }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
