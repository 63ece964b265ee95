import assert from "node:assert/strict";

/** Asserts the fields that `expected` names. */
export function assertHas(actual, expected) {
  assert.deepEqual(actual, { ...actual, ...expected });
}
