import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

const lockfile = JSON.parse(
  readFileSync(new URL("../package-lock.json", import.meta.url)),
);

// `npm pack` moves a workspace to node_modules/@tare/ but leaves its own node_modules behind, out of its reach.
// Naming such a library in the root package.json, at the same version, hoists it.
test("every library of a workspace is hoisted, so that the packed server finds it", () => {
  const nested = Object.keys(lockfile.packages).filter((place) =>
    /^(ccxt|dev|evm-bridge|provider|rules|server|settings)\/node_modules\//.test(
      place,
    ),
  );

  assert.deepEqual(nested, []);
});
