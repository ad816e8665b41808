import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createDatabase } from "@/database";

import { openBrowserConnection } from "./preview/browserDatabase";
import { browserServices } from "./preview/browserServices";
import { loadSampleClub } from "./sample-data/sampleClub";
import { createFakeCrashReporter } from "./stand-ins/fakeCrashReporter";
import { interceptConnection, type Faults } from "./stand-ins/faults";

declare global {
  interface Window {
    /** Set by Playwright to reach the loading and error states. */
    previewFaults?: Faults;
  }
}

const faults = (window.previewFaults ??= {});
const database = createDatabase({
  openConnection: async () => interceptConnection(await openBrowserConnection(), faults),
  createId: () => crypto.randomUUID(),
});
const services = { ...browserServices, database, crashReporter: createFakeCrashReporter() };

const sampleName = new URLSearchParams(location.search).get("sample");
if (sampleName !== null) {
  void database.write((sql) => loadSampleClub(sql, sampleName === "long" ? "long" : "typical"));
}

registerRootComponent(() => createElement(App, { services }));
