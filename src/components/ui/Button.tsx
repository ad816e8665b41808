import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radii, sizes, useTheme, type ColorToken } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type PressHandler } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", border: "primary", content: "onPrimary" },
  accent: { background: "brandAccent", border: "brandAccent", content: "onBrandAccent" },
  tonal: { background: "primaryContainer", border: "primaryContainer", content: "onPrimaryContainer" },
  outlined: { background: "surface", border: "outline", content: "text" },
  destructive: { background: "surface", border: "error", content: "error" },
} satisfies Record<string, Record<string, ColorToken>>;

type Props = {
  label: string;
  /** Defaults to `label`; required in effect when `label` is empty. */
  accessibilityLabel?: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "compact" | "pill";
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props): ReactElement {
  const {
    label,
    accessibilityLabel = label,
    onPress,
    variant = "primary",
    size = "regular",
    icon,
    isDisabled,
    style,
  } = props;
  const { colors } = useTheme();
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[size], { backgroundColor: colors[background], borderColor: colors[border] }, style]}
    >
      {icon && <Icon name={icon} size={size === "regular" ? 20 : 18} color={content} />}
      {label !== "" && (
        <Text variant={size === "regular" ? "button" : "label"} color={content} isCentered>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingVertical: 6,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: 8, borderRadius: radii.button },
  compact: { minHeight: 48, paddingHorizontal: 12, borderRadius: radii.input },
  pill: { paddingHorizontal: 13, borderRadius: radii.pill },
});
