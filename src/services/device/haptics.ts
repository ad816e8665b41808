import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticPurpose } from "../types";

const HAPTIC_EFFECTS: Record<HapticPurpose, () => Promise<void>> = {
  point: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  swap: () => impactAsync(ImpactFeedbackStyle.Medium),
  setEnd: () => notificationAsync(NotificationFeedbackType.Success),
};

/** A device without a vibrator may reject; the rejection is discarded. */
export function playHaptic(purpose: HapticPurpose): void {
  void Promise.allSettled([HAPTIC_EFFECTS[purpose]()]);
}
