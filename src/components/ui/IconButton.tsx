import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable, type PressHandler } from "./Touchable";

export type Action = { icon: IconName; label: string; onPress: PressHandler };

type Props = Action & { isDisabled?: boolean; isPlain?: boolean };

export function IconButton({ icon, label, onPress, isDisabled, isPlain }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, !isPlain && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={icon} size={22} color={isPlain ? "textSecondary" : "onPrimaryContainer"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
