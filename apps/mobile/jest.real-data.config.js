// These tests run pure modules, so they need no React Native preset.
module.exports = {
  testMatch: ["<rootDir>/tests/real-data/*.test.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  testTimeout: 300_000,
};
