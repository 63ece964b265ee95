module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    [
      "transform-inline-environment-variables",
      { include: ["TARE_API_URL", "BUGSNAG_API_KEY"] },
    ],
    "react-native-worklets/plugin",
  ],
  // Jest has no `require.context` of its own.
  env: { test: { plugins: ["require-context-hook"] } },
};
