import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createCrashReporter, readEndpoint, reportUncaughtErrors } from "@/crash-reports";
import { createDatabase } from "@/database";
import { APP_VERSION } from "@/lib/appVersion";
import type { Services } from "@/services";
import { clipboard } from "@/services/device/clipboard";
import { datePicker } from "@/services/device/datePicker";
import { display } from "@/services/device/display";
import { files } from "@/services/device/files";
import { playHaptic } from "@/services/device/haptics";
import { network } from "@/services/device/network";
import { openConnection } from "@/services/device/sqlite";

void preventAutoHideAsync();

const database = createDatabase({ openConnection, createId: randomUUID });
const crashReporter = createCrashReporter({
  database,
  network,
  endpoint: readEndpoint(process.env.EXPO_PUBLIC_CRASH_REPORT_URL),
  appVersion: APP_VERSION,
  platform: Platform.OS,
});
const services: Services = { database, crashReporter, files, display, datePicker, clipboard, playHaptic };

reportUncaughtErrors(crashReporter);
display.setScoreboardMode(false);
registerRootComponent(() => createElement(App, { services }));
