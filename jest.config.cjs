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

const swc = (parser) => [
  "@swc/jest",
  {
    jsc: {
      parser,
      transform: {
        react: { runtime: "automatic" },
        useDefineForClassFields: false,
      },
    },
    module: { lazy: true, strictMode: false },
    inputSourceMap: false,
    inlineSourcesContent: false,
  },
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
  // Our code goes through Babel, as on a phone, and so does the carousel, for its worklets. Babel would need two minutes
  // for the other libraries.
  transform: {
    "node_modules/(?!.*carousel).*\\.[cm]?js$": swc({
      syntax: "flow",
      jsx: true,
      all: true,
      enums: true,
      components: true,
    }),
    "node_modules/(?!.*carousel).*\\.ts$": swc({ syntax: "typescript" }),
    "node_modules/(?!.*carousel).*\\.tsx$": swc({
      syntax: "typescript",
      tsx: true,
    }),
  },
  // Jest's sandbox makes each look-up of a global slow.
  sandboxInjectedGlobals: [
    "Array",
    "Error",
    "JSON",
    "Map",
    "Math",
    "Number",
    "Object",
    "Set",
    "String",
  ],
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
  ],
};
