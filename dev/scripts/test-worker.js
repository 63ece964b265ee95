// `node test-worker.js CLAIMS FILE...` runs, one after the other, each test file that no other worker has claimed in the
// folder CLAIMS. Loading and warming up the server costs more than most files' tests, and here it is paid once.

import { mkdirSync } from "node:fs";
import path from "node:path";
import { describe } from "node:test";

const [claims, ...files] = process.argv.slice(2);

for (const file of files) {
  const claim = path.join(claims, encodeURIComponent(file));
  const isOurs = mkdirSync(claim, { recursive: true }) !== undefined;

  if (isOurs) await describe(file, () => import(path.resolve(file)));
}
