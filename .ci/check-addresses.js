// Usage: node .ci/check-addresses.js FILE, where FILE holds `{ cases: [{ network, input, valid, why }] }`.

import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { readAddress } from "@tare/rules";

// "Refuse only …" marks an address that a policy leaves alone.
const REFUSED_BY_POLICY = /Policy: refuse(?! only)/;

const { cases } = JSON.parse(readFileSync(process.argv[2], "utf8"));

const disagreements = cases.filter(({ network, input, valid, why }) => {
  const shouldAccept = valid && !REFUSED_BY_POLICY.test(why);
  const isAccepted = !readAddress(input, { network }).problem;

  return isAccepted !== shouldAccept;
});

assert.deepEqual(disagreements, []);
console.log(`Address validation agrees with all ${cases.length} cases.`);
