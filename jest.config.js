const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "@?expo",
  "immer",
  "react-redux",
  "standard-navigation",
  "uuid",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  maxWorkers: "100%",
  testMatch: ["**/*.test.ts?(x)"],
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/dist/"],
  // The compiled component has no worklets, so it logs errors under Jest.
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
  // With a cold cache, the first test that renders a screen also transforms React Native.
  testTimeout: 120_000,
};
