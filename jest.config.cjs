// These ship only as ES modules, JSX or TypeScript under React Native's export conditions.
const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@react-navigation",
  "@bugsnag",
  "@dr.pogodin",
  "jail-monkey",
  "nitro-core",
  "@shopify",
  "@noble",
  "@scure",
  "@reduxjs",
  "immer",
  "otpauth",
  "react-error-boundary",
  "react-redux",
  "standard-navigation",
  "trading-signals",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "<rootDir>/__tests__/support/resolver.cjs",
  roots: ["<rootDir>/__tests__", "<rootDir>/src"],
  testMatch: ["**/*.test.js"],
  testTimeout: 60_000,
  setupFiles: [
    "<rootDir>/__tests__/support/deliveries.js",
    "<rootDir>/__tests__/support/requireContext.js",
    "<rootDir>/__tests__/support/native/modules.js",
    "<rootDir>/__tests__/support/native/camera.js",
    "react-native-gesture-handler/jestSetup",
    "@shopify/flash-list/jestSetup",
  ],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.js"],
  moduleNameMapper: {
    "\\.svg$": "<rootDir>/__tests__/support/SvgFile.js",
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
  ],
};
