const { tmpdir } = require("node:os");
const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const babelConfig = require("./babel.config.cjs");

const defaults = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaults.resolver;

// The sandbox's database and built bundles change often, and are no source.
const escapedRoot = __dirname.replace(/\W/g, "\\$&");
const LOCAL_STATE = new RegExp(`^${escapedRoot}[/\\\\]\\.(sandbox|cache)\\b`);

// Metro's own folder is one for the whole machine, and only its first user can write there.
const CACHE_ROOT = path.join(tmpdir(), `metro-cache-${process.getuid?.()}`);

module.exports = mergeConfig(defaults, {
  cacheStores: ({ FileStore }) => [new FileStore({ root: CACHE_ROOT })],
  // These decide what Babel writes, which Metro's cache would not notice.
  cacheVersion: JSON.stringify([
    babelConfig,
    process.env.TARE_API_URL,
    process.env.BUGSNAG_API_KEY,
  ]),
  transformer: {
    unstable_allowRequireContext: true,
    babelTransformerPath:
      require.resolve("react-native-svg-transformer/react-native"),
  },
  resolver: {
    blockList: [defaults.resolver.blockList, LOCAL_STATE].flat(),
    assetExts: assetExts.filter((extension) => extension !== "svg"),
    sourceExts: [...sourceExts, "svg"],
  },
});
