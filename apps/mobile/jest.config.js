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
  // React Native loads its components on first use, so a test can include their transformation.
  testTimeout: 120_000,
  // A worker's heap otherwise passes 1 GB, and freeing it outlasts Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: "512MB",
};
