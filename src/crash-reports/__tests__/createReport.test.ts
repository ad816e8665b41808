import { createReport } from "../createReport";
import { readEndpoint } from "../readEndpoint";
import { reportUncaughtErrors } from "../reportUncaughtErrors";

const APP_INFO = { appVersion: "1.0.0", platform: "ios" };

function createHermesError(message) {
  const frames =
    "    at saveDraw (address at /var/containers/1A2B/Evenside.app/main.jsbundle:1:52000)\n    at anonymous (address at index.android.bundle:1:90)";
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${frames}` });
}

afterEach(() => jest.restoreAllMocks());

test.each(["", "Error", "UNIQUE failed: Ana Souza", "note:\n    at Ana (Souza.js:1:1)\nmore"])(
  "the message %j is left out and the frames are kept",
  (message) => {
    expect(createReport(createHermesError(message), APP_INFO)).toEqual({
      ...APP_INFO,
      errorType: "TypeError",
      frames: ["saveDraw (main.jsbundle:1:52000)", "anonymous (index.android.bundle:1:90)"],
    });
  },
);

test.each(["Ana Souza", { name: "Ana Souza" }, Object.assign(new Error(), { name: "Ana", stack: undefined })])(
  "a thrown %j reveals no name",
  (error) => {
    expect(JSON.stringify(createReport(error, APP_INFO))).not.toContain("Ana");
  },
);

test.each([
  [" https://crashes.example/reports ", "https://crashes.example/reports"],
  ["http://crashes.example/reports", null],
  ["crashes.example", null],
  [undefined, null],
])("the configured URL %j gives the endpoint %j", (configuredUrl, expected) => {
  jest.spyOn(console, "warn").mockImplementation(() => {});

  expect(readEndpoint(configuredUrl)).toBe(expected);
});

describe("reportUncaughtErrors", () => {
  const error = new Error("Uncaught");

  function installHandlers(report) {
    const defaultHandler = jest.fn();
    globalThis.__DEV__ = false;
    globalThis.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
    globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
    reportUncaughtErrors({ report });
    return {
      defaultHandler,
      handleError: globalThis.ErrorUtils.setGlobalHandler.mock.lastCall[0],
      tracker: globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0],
    };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("reports an uncaught error", () => {
    const report = jest.fn(async () => {});

    installHandlers(report).handleError(error, true);

    expect(report).toHaveBeenCalledWith(error);
  });

  test("passes the error on even when reporting hangs", async () => {
    const { handleError, defaultHandler } = installHandlers(() => new Promise(() => {}));

    handleError(error, true);
    await jest.runAllTimersAsync();

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  test("reports an unhandled rejection", () => {
    const report = jest.fn(async () => {});

    installHandlers(report).tracker.onUnhandled(1, error);

    expect(report).toHaveBeenCalledWith(error);
  });
});
