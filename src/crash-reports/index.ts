export { ErrorBoundary } from "./components/ErrorBoundary";
export { createCrashReporter } from "./createCrashReporter";
export { readEndpoint } from "./readEndpoint";
export { reportUncaughtErrors } from "./reportUncaughtErrors";
export { useReportFailure } from "./useReportFailure";
