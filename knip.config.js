// Knip finds the files that package.json and Jest start. These are the others.
export default {
  workspaces: {
    ".": {
      entry: [".ci/*.js"],
      project: ["**/*.{js,cjs}", "!{android,ios}/**"],

      // A packed Tare needs them for its commands.
      ignoreDependencies: [
        "@tare/dev",
        "@tare/evm-bridge",
        "@tare/provider",
        "@tare/server",
        "metro",
      ],
    },

    bench: { entry: ["*/*.bench.js"] },
    ccxt: { entry: ["examples/*.js", "test/*.test.js"] },

    console: { entry: ["src/main.js"] },

    dev: {
      entry: [
        "app/{index,config}.js",
        "app/standIns/*.js",
        "fake-server/serve.js",
        "sandbox/preview/panel.js",
        "scripts/{build-app,start,test}.js",
      ],
    },

    e2e: {
      entry: [
        "**/*.test.js",
        "native/metro.config.cjs",
        "screenshots/{run,strips}.js",
      ],
    },
    "evm-bridge": { entry: ["test/*.test.js"] },
    rules: {
      entry: ["test/*.test.js"],
      includeEntryExports: true,

      // Knip follows `#text-files` only to Node's twin of it.
      ignoreIssues: { "texts/bundled.js": ["exports"] },
    },
    server: {
      entry: [
        "http/reference/page.js",
        "test/**/*.test.js",
        "test/upgrades/{keep,*/moved}.js",
      ],
      ignoreBinaries: ["pg_restore"],
    },
  },
};
