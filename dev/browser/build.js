import { copyFile, mkdir, readdir, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import Metro from "metro";
import config from "./metro.config.cjs";

const require = createRequire(import.meta.url);

const iconFontFolder = (iconSet) =>
  path.join(
    require.resolve(`@react-native-vector-icons/${iconSet}/package.json`),
    "../fonts",
  );

const FONT_FOLDERS = [
  path.join(config.projectRoot, "assets/fonts"),
  iconFontFolder("feather"),
  iconFontFolder("ionicons"),
];

/** Copies the fonts that the phones link, and returns their CSS. */
async function copyFonts(outDir) {
  const faces = [];

  for (const folder of FONT_FOLDERS) {
    for (const file of await readdir(folder)) {
      const { name, ext } = path.parse(file);
      if (ext !== ".ttf") continue;

      await copyFile(path.join(folder, file), path.join(outDir, file));
      faces.push(`@font-face { font-family: "${name}"; src: url("${file}"); }`);
    }
  }

  return faces.join("\n");
}

/** Builds the app as static files in `outDir`. Builds into different folders can run at once. */
export async function buildBrowserApp({ outDir }) {
  await mkdir(outDir, { recursive: true });

  await Metro.runBuild(config, {
    entry: "dev/app/index.js",
    bundleOut: path.join(outDir, "bundle.js"),
    platform: "web",
    dev: false,
    minify: false,
  });

  await writeFile(path.join(outDir, "fonts.css"), await copyFonts(outDir));
  await copyFile(
    new URL("index.html", import.meta.url),
    path.join(outDir, "index.html"),
  );
}
