// Metro compiles every file again for each platform and each server address, though nearly all come out the same. This
// is its own transformer, behind a cache that the browser build and the tests' phone bundles share.

const { createHash } = require("node:crypto");
const { createRequire } = require("node:module");
const babelConfig = require("../../babel.config.cjs");
const appConfig = require("../../metro.config.cjs");

const metro = createRequire(require.resolve("metro"))(
  appConfig.transformerPath,
);
const [cache] = appConfig.cacheStores;

// Metro writes the platform into `Platform.OS` and `Platform.select`, and Babel the settings into `process.env`.
const READS_PLATFORM = /\bPlatform\b/;
const READS_SETTINGS = /process\.env(?!\.NODE_ENV)/;

let compilerKey;

async function transform(config, projectRoot, file, data, options) {
  const source = data.toString();
  compilerKey ??= metro.getCacheKey(config, { projectRoot });

  const inputs = [
    compilerKey,
    READS_SETTINGS.test(source) ? appConfig.cacheVersion : babelConfig,
    { ...options, platform: READS_PLATFORM.test(source) && options.platform },
    file,
    source,
  ];
  const key = createHash("sha1").update(JSON.stringify(inputs)).digest();
  const compile = () =>
    metro.transform(config, projectRoot, file, data, options);

  // A picture's module lists that platform's versions of it.
  if (options.type === "asset") return compile();

  const cached = await cache.get(key);
  if (cached) return cached;

  const compiled = await compile();
  await cache.set(key, compiled);
  return compiled;
}

module.exports = { getCacheKey: metro.getCacheKey, transform };
