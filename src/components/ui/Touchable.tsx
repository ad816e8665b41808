import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { sizes } from "@/theme";

import { useSingleFlight } from "./useSingleFlight";

/** While a returned promise is pending, further presses are ignored, so a double tap acts once. */
export type PressHandler = () => unknown;

type Props = Omit<PressableProps, "onPress" | "style" | "children"> & {
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Touchable({ label, onPress, style, role = "button", disabled, ...props }: Props): ReactElement {
  const handlePress = useSingleFlight(onPress);

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.4 },
      ]}
      {...props}
    />
  );
}
