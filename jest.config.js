const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Screens and device services, under the React Native preset.
      displayName: "screens",
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      testMatch: ["<rootDir>/src/**/__tests__/*.test.tsx"],
      moduleNameMapper,
    },
    {
      // Rules, repositories and loopback HTTP, in plain Node.
      displayName: "logic",
      testEnvironment: "node",
      transform: { "\\.tsx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      testMatch: ["<rootDir>/src/**/__tests__/*.test.ts"],
      moduleNameMapper,
    },
  ],
};
