const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@gorhom",
  "@shopify/flash-list",
  "gifted-charts-core",
  "make-plural",
  "standard-navigation",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    // Jest ignores the "react-native" entry point that Metro uses, and only that one gets worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  testMatch: ["<rootDir>/src/__tests__/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/src/__tests__/helpers/setup.ts"],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`],
  // The first test of a file also transforms the routes when the cache is cold.
  testTimeout: 120_000,
};
