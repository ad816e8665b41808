const { defineConfig } = require("@playwright/test");

const { launchOptions } = require("./e2e/chromium");

const PORT = 8082;

module.exports = defineConfig({
  testDir: "e2e",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 15_000,
    permissions: ["clipboard-read", "clipboard-write"],
  },
  projects: [
    { name: "flows", testMatch: "*.spec.js" },
    { name: "screenshots", testMatch: "screenshots.js" },
    { name: "taps", testDir: "benchmarks", testMatch: "taps.js" },
  ],
  webServer: {
    command: `npx expo start --go --localhost --port ${PORT}`,
    // Requesting the bundle compiles it before the first test.
    url: `http://localhost:${PORT}/dev/index.bundle?platform=web&dev=true&transform.reactCompiler=true`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
