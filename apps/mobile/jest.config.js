const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "ky/",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["/node_modules/", "/tests/real-data/"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // Like Metro, use the source of these packages, where Babel can find their worklets.
      "^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$": "$1/src",
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 120_000,
};
