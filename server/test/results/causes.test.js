import assert from "node:assert/strict";
import { test } from "node:test";
import { CAUSES } from "../../journal/causes.js";
import { Venue } from "../engine/support/venue.js";
import { simulate } from "../simulation/simulate.js";

test("a ledger cause without a meaning fails the engine's tests and the simulation", (t) => {
  const { deposit } = CAUSES;
  t.after(() => Object.assign(CAUSES, { deposit }));
  delete CAUSES.deposit;

  const message = "server/journal/causes.js lacks deposit";
  assert.throws(() => new Venue(), { message });
  assert.throws(
    () => simulate({ seed: 1, steps: 1, reloadEvery: Infinity }),
    (error) => (error.cause ?? error).message === message,
  );
});
