import { readFile, stat } from "node:fs/promises";
import { join, relative, resolve } from "node:path";
import { ROOT } from "../../dev/scripts/run.js";
import { inScratchFolder, reactNative, run } from "./tools.js";

export const RELEASE_API_URL = "https://api.tare.example";

const HERMESC_FOLDER = { darwin: "osx-bin", linux: "linux64-bin" }[
  process.platform
];
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDER}/hermesc`;

/**
 * Bundles the app for `android` or `ios` and compiles it to Hermes bytecode, as a release build does.
 * `sources` are the bundled files, relative to the project's root. Without `optimize` the compiler is
 * several times quicker, and the bytecode is larger than a release's.
 */
export const buildReleaseBundle = (platform, { optimize = true } = {}) =>
  inScratchFolder(async (folder) => {
    const bundleFile = join(folder, "index.js");
    const mapFile = join(folder, "index.map");
    const bytecodeFile = join(folder, "index.hbc");

    await reactNative(
      [
        "bundle",
        `--platform=${platform}`,
        "--config=e2e/native/metro.config.cjs",
        "--entry-file=index.js",
        "--dev=false",
        "--minify=false",
        // Each further worker would load Babel and warm it up again.
        "--max-workers=1",
        `--bundle-output=${bundleFile}`,
        `--sourcemap-output=${mapFile}`,
      ],
      {
        TARE_API_URL: RELEASE_API_URL,
        BUGSNAG_API_KEY: "",
        NODE_OPTIONS: "--max-semi-space-size=128",
      },
    );
    await run(HERMESC, [
      optimize ? "-O" : "-O0",
      // Gradle asks for a source map, which takes the debug tables out of the bytecode. Xcode does not.
      ...(platform === "android" ? ["-output-source-map"] : []),
      "-w",
      "-emit-binary",
      `-out=${bytecodeFile}`,
      bundleFile,
    ]);

    const { sources } = JSON.parse(await readFile(mapFile, "utf8"));

    return {
      code: await readFile(bundleFile, "utf8"),
      sources: sources.map((file) => relative(ROOT, resolve(ROOT, file))),
      bytecodeBytes: (await stat(bytecodeFile)).size,
    };
  });
