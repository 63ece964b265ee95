// Builds the console into the server's folder, which carries it into a package or an image. npm runs this as `prepare`.

import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { textFiles as serverTexts } from "@tare/rules/texts/on-disk.js";
import { build } from "esbuild";

const HERE = import.meta.dirname;
const TEXTS = path.join(HERE, "texts");
const OUTPUT = path.join(HERE, "../server/console-dist");

async function readTexts() {
  const files = await readdir(TEXTS, { recursive: true });
  const read = async (file) => [
    file,
    JSON.parse(await readFile(path.join(TEXTS, file))),
  ];

  return Promise.all(files.filter((file) => file.endsWith(".json")).map(read));
}

/** The console's texts join the server's, in the one catalogue of `@tare/rules`. */
const catalogue = {
  name: "catalogue",
  setup: ({ onLoad }) =>
    onLoad({ filter: /texts.bundled\.js$/ }, async () => ({
      loader: "json",
      contents: JSON.stringify({
        textFiles: [...serverTexts, ...(await readTexts())],
      }),
    })),
};

const { outputFiles } = await build({
  absWorkingDir: HERE,
  entryPoints: ["src/main.js", "src/index.html"],
  outdir: OUTPUT,
  publicPath: "/console/files",
  assetNames: "[name]",
  loader: { ".js": "jsx", ".html": "copy", ".svg": "file", ".ttf": "file" },
  jsx: "automatic",
  format: "esm",
  bundle: true,
  minify: true,
  plugins: [catalogue],
  write: false,
});

await mkdir(OUTPUT, { recursive: true });

// A running server may be reading the folder, so no file is ever there in part.
for (const { path: file, contents } of outputFiles) {
  const draft = `${file}.${process.pid}`;
  await writeFile(draft, contents);
  await rename(draft, file);
}
