import type { CrashReporter } from "@/services";

/** A fatal error ends the process; this bounds how long that waits for its report to be queued. */
const FATAL_REPORT_TIMEOUT_MS = 1000;

type RejectionTrackerOptions = { allRejections: boolean; onUnhandled(rejectionId: number, error: unknown): void };

declare const HermesInternal: { enablePromiseRejectionTracker?(options: RejectionTrackerOptions): void } | undefined;

/** Reports uncaught errors and unhandled rejections, then lets React Native handle them as usual. */
export function reportUncaughtErrors(crashReporter: CrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeout = new Promise((resolve) => setTimeout(resolve, FATAL_REPORT_TIMEOUT_MS));
    void Promise.race([crashReporter.report(error), timeout]).then(() => {
      // A timer, unlike a promise callback, lets whatever the default handler throws stay an uncaught error.
      setTimeout(() => defaultHandler(error, isFatal));
    });
  });

  // Hermes has one tracker, so this replaces the one that React Native installs in development to log rejections.
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_rejectionId, error) {
      void crashReporter.report(error);
      if (__DEV__) console.error("Unhandled promise rejection:", error);
    },
  });
}
