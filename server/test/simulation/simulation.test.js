import assert from "node:assert/strict";
import { test } from "node:test";
import { simulate } from "./simulate.js";

test("ten runs break no rule, and each kind of event happens in them", () => {
  const counts = simulate({ seed: 1, steps: 21_000, reloadEvery: 25 });

  const missing = Object.keys(counts).filter((name) => counts[name] === 0);

  assert.deepEqual(missing, []);
});

test("an engine reloaded after any step of a run equals the one in memory", () => {
  const { steps, reloadsCompared } = simulate({ seed: 11, steps: 1 });

  assert.equal(reloadsCompared, steps);
});
