const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" }

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      // Drizzle reads these in hot loops, and a global lookup is slow in Jest's sandbox.
      sandboxInjectedGlobals: ["Object", "Array", "Symbol", "Promise", "String", "JSON", "Math"],
      transform: { "\\.ts$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      moduleNameMapper,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["<rootDir>/**/*.test.tsx"],
      setupFiles: ["<rootDir>/test/native-mocks.ts"],
      resolver: "react-native-worklets/jest/resolver",
      moduleNameMapper,
    },
  ],
}
