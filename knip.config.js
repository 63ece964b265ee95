// Knip finds the files that package.json and Jest start. These are the others.
export default {
  workspaces: {
    ".": {
      entry: [
        ".ci/*.js",
        "bench/*/*.bench.js",
        "dev/app/{index,config}.js",
        "dev/app/standIns/*.js",
        "dev/fake-server/serve.js",
        "dev/sandbox/preview/panel.js",
        "dev/scripts/build-app.js",
        "e2e/**/*.test.js",
      ],
      project: ["**/*.{js,cjs}", "!{android,ios}/**"],

      // The browser build's resolver puts these in place of react-native.
      ignoreDependencies: ["react-dom", "react-native-web"],
    },

    rules: { entry: ["test/*.test.js"], includeEntryExports: true },
    server: { entry: ["test/**/*.test.js", "test/upgrades/{keep,*/moved}.js"] },
  },
};
