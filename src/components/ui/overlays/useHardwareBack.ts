import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Consumes Android's back button while mounted. The most recently mounted caller receives it. */
export function useHardwareBack(onBack: () => unknown): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, []);
}
