// A checker that follows docs/solvency.md step by step, and uses none of the product's code.

import assert from "node:assert/strict";
import { hash } from "node:crypto";

const H = (...fields) => hash("sha256", fields.join(":"));

function units(decimal) {
  assert.match(decimal, /^\d+(\.\d{1,8})?$/);
  const [whole, fraction = ""] = decimal.split(".");

  return BigInt(whole + fraction.padEnd(8, "0"));
}

/** Gives the assets that an exported file proves, and throws if any fails. */
export function checkExport({ email, snapshot, proof }) {
  for (const { asset, amount, leaves } of proof.items) {
    const total = snapshot.items.find((item) => item.asset === asset);
    const places = leaves.map(({ path }) => String(path.map((s) => s.side)));

    assert.equal(new Set(places).size, leaves.length);
    assert.equal(
      leaves.reduce((sum, leaf) => sum + units(leaf.amount), 0n),
      units(amount),
    );

    for (const leaf of leaves) {
      assert.match(leaf.salt, /^[0-9a-f]{48}$/);
      let sum = units(leaf.amount);
      let top = H("leaf", asset, snapshot.takenAt, H(email), leaf.salt, sum);

      for (const step of leaf.path) {
        assert.match(
          `${step.side} ${step.hash}`,
          /^(left|right) [0-9a-f]{64}$/,
        );
        const other = [step.hash, units(step.sum)];

        top =
          step.side === "left"
            ? H("node", ...other, top, sum)
            : H("node", top, sum, ...other);
        sum += units(step.sum);
      }
      assert.deepEqual([top, sum], [total.root, units(total.liabilities)]);
    }
  }

  return proof.items.map(({ asset }) => asset);
}
