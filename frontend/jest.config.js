const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" }

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      transform: { "\\.ts$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      moduleNameMapper,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["<rootDir>/**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver",
      moduleNameMapper,
    },
  ],
}
