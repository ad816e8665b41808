import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from "react-native-reanimated";

const STAGGER_DELAY_MS = 70;
const DURATION_MS = 220;
const RISE_DISTANCE = 20;

type Props = { index: number; seed: number; style: StyleProp<ViewStyle>; children: ReactNode };

/** Plays again whenever `seed` changes. An `entering` animation would need a remount, which makes Redraw slower. */
export function StaggeredEntry({ index, seed, style, children }: Props): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useLayoutEffect(() => {
    progress.set(0);
    progress.set(withDelay(index * STAGGER_DELAY_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress, seed]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
