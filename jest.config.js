const { transform } = require("jest-expo/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";
const APP_SOURCE_PATTERN = "^(?!.*node_modules).*\\.tsx?$";
const [transformer, babelOptions] = transform[SOURCE_PATTERN];
const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

// A zone west of UTC, with daylight saving, exposes code that confuses UTC and local dates.
process.env.TZ = "America/Los_Angeles";

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Screens and device services, compiled with React Compiler as in the app.
      displayName: "screens",
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver.js",
      transform: {
        [APP_SOURCE_PATTERN]: [
          transformer,
          { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
        ],
      },
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setUpScreens.ts"],
      testMatch: ["<rootDir>/src/**/__tests__/*.test.tsx"],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro loads this entry point's source; Jest would load a prebuilt copy whose worklets do not compile.
        "^react-native-gesture-handler/ReanimatedSwipeable$":
          "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      },
    },
    {
      // Rules, repositories and loopback HTTP, in plain Node.
      displayName: "logic",
      testEnvironment: "node",
      transform: { [SOURCE_PATTERN]: [transformer, babelOptions] },
      setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setUpProperties.ts"],
      testMatch: ["<rootDir>/src/**/__tests__/*.test.ts"],
      moduleNameMapper,
    },
  ],
};
