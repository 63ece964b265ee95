// Builds the app for the browser: node dev/scripts/build-app.js <folder>

import path from "node:path";
import { buildBrowserApp } from "../browser/build.js";

await buildBrowserApp({ outDir: path.resolve(process.argv[2]) });
