import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { hide } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { DisplayService } from "../types";

const KEEP_AWAKE_TAG = "scoreboard";

// `allSettled` discards the rejections that Android raises while the app has no current activity.
export const display: DisplayService = {
  hideSplash: hide,

  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
    void Promise.allSettled([setBackgroundColorAsync(backgroundColor)]);
  },

  setScoreboardMode(isEnabled) {
    void Promise.allSettled([
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      lockAsync(isEnabled ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
    ]);
  },

  // The default iOS renderer returns a blank image for large views. `useRenderInContext` does not, but it
  // does not scale to the `width` and `height` options, so the caller sizes the view instead.
  captureView: (view) => captureRef(view, { format: "png", result: "base64", useRenderInContext: true }),
};
