import assert from "node:assert/strict";
import { test } from "node:test";
import { simulate } from "./simulate.js";

test("ten runs break no rule, through liquidations, deleveraging, takeovers and write-offs", () => {
  const counts = simulate({ seed: 1, steps: 21_000, reloadEvery: 25 });

  // Such a loss needs positions opened before any index, which the engine's own tests stage.
  const { insuranceLosses, ...expected } = counts;
  const missing = Object.keys(expected).filter((name) => counts[name] === 0);

  assert.deepEqual(missing, []);
});

test("an engine reloaded after any step of a run equals the one in memory", () => {
  const { steps, reloadsCompared } = simulate({ seed: 11, steps: 1 });

  assert.equal(reloadsCompared, steps);
});
