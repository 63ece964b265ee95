const path = require("node:path");
const { mergeConfig } = require("@react-native/metro-config");
const appConfig = require("../../metro.config.cjs");
const standIns = require("./standIns.cjs");

const inProject = (file) => path.join(appConfig.projectRoot, file);

const PACKAGE_SWAPS = new Map(
  Object.entries({
    ...standIns,
    "react-native": "react-native-web",
    "react-native-safe-area-context": inProject("dev/app/standIns/safeArea.js"),
    "@react-native/assets-registry/registry":
      "react-native-web/dist/modules/AssetRegistry",
  }),
);

// When Tare is installed as a package, the app's libraries lie beside it and not inside it.
const LIBRARIES = path.join(
  require.resolve("react-native/package.json"),
  "../..",
);

// The carousel's prebuilt worklets do not fit our Reanimated. Phones compile its source, so the browser does too.
const RESOLVER_OVERRIDES = {
  "react-native-reanimated-carousel": {
    unstable_conditionNames: ["react-native"],
  },
};

const FILE_SWAPS = new Map([
  [
    inProject("src/features/chart/hooks/useWheel.js"),
    inProject("dev/app/standIns/wheel.js"),
  ],
  [inProject("src/services/config.js"), inProject("dev/app/config.js")],
  [
    require.resolve("react-native-web/dist/exports/BackHandler"),
    inProject("dev/app/standIns/backHandler.js"),
  ],
]);

// A replacement may build on its original, so its own import of it is left alone.
function resolveRequest(context, name, platform) {
  const importer = context.originModulePath;
  const swap = PACKAGE_SWAPS.get(name);

  const resolved = context.resolveRequest(
    { ...context, ...RESOLVER_OVERRIDES[name], preferNativePlatform: false },
    swap && swap !== importer ? swap : name,
    platform,
  );

  const filePath = FILE_SWAPS.get(resolved.filePath);

  return filePath ? { ...resolved, filePath } : resolved;
}

module.exports = mergeConfig(appConfig, {
  watchFolders: [appConfig.projectRoot, LIBRARIES],
  reporter: { update() {} },
  transformerPath: require.resolve("../support/metro-transformer.cjs"),
  resolver: {
    platforms: ["web"],
    // An installed package has react-native-web inside it, where the libraries beside it would not look.
    nodeModulesPaths: [inProject("node_modules")],
    resolverMainFields: ["browser", "module", "main"],
    unstable_conditionNames: ["browser"],
    useWatchman: false,
    resolveRequest,
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
});
