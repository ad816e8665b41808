import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { getTeamColor, radii, useTheme, type ColorToken } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  neutral: { background: "surfaceVariant", content: "textSecondary" },
  primary: { background: "primaryContainer", content: "onPrimaryContainer" },
  accent: { background: "accentContainer", content: "accent" },
  error: { background: "errorContainer", content: "error" },
  gold: { background: "brandAccent", content: "onBrandAccent" },
  header: { background: "headerChip", content: "onHeader" },
  live: { background: "liveIndicator", content: "onPrimary" },
} satisfies Record<string, Record<string, ColorToken>>;

export type Tone = keyof typeof TONES;

export function Tag({ label, icon, tone = "neutral" }: { label: string; icon?: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="tag" color={content}>
        {label}
      </Text>
    </View>
  );
}

export function Notice({
  text,
  icon = "information-circle",
  tone = "primary",
}: {
  text: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <Text color={content}>{text}</Text>
    </View>
  );
}

export function IconTile({
  icon,
  size = 44,
  tone = "primary",
}: {
  icon: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

export function TeamDot({ hex, size = 12 }: { hex: string; size?: number }): ReactElement {
  const { borderColor } = getTeamColor(hex);
  return <View style={[styles.teamDot, { width: size, height: size, backgroundColor: hex, borderColor }]} />;
}

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

export function LiveDot(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.liveDot, { backgroundColor: colors.liveIndicator }, !isMotionReduced && PULSE]} />
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.input,
  },
  notice: { flexDirection: "row", gap: 8, padding: 12, borderRadius: radii.input },
  tile: { alignItems: "center", justifyContent: "center" },
  teamDot: { borderWidth: 1, borderRadius: radii.pill },
  liveDot: { width: 12, height: 12, borderRadius: radii.pill },
});
