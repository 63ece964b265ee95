// A checker is worth only what it catches. Each test breaks the engine from outside and expects the right alarm.

import assert from "node:assert/strict";
import { test } from "node:test";
import { TABLES } from "../../records/index.js";
import { BOOKKEEPING_BUGS } from "./bugs/bookkeeping.js";
import { ECONOMIC_BUGS } from "./bugs/economic.js";
import { RISK_FIRST_BUGS } from "./bugs/risk-first.js";
import { simulate } from "./simulate.js";

/** A bug may break several rules, so runs go on until this one is the first to break. */
function assertBreaks(rule, reloadEvery = Infinity) {
  const broken = new Set();

  for (let seed = 1; seed <= 100 && !broken.has(rule); seed += 1) {
    try {
      simulate({ seed, steps: 1, reloadEvery });
    } catch ({ message, cause }) {
      assert.match(message, new RegExp(`^Seed ${seed} failed at step \\d+`));
      broken.add(cause.rule ?? cause.message);
    }
  }

  assert.ok(
    broken.has(rule),
    `Only these were broken: ${[...broken].join("; ")}`,
  );
}

// `faulty` stands in for the method `at`, and is given the real one before its arguments.
for (const { bug, rule, at, faulty, reloadEvery } of [
  ...BOOKKEEPING_BUGS,
  ...ECONOMIC_BUGS,
  ...RISK_FIRST_BUGS,
]) {
  test(`the checker catches ${bug}`, (context) => {
    const [owner, name] = at;
    const real = Object.getOwnPropertyDescriptor(owner, name);
    const kind = real.get ? "get" : "value";
    context.after(() => Object.defineProperty(owner, name, real));

    Object.defineProperty(owner, name, {
      [kind](...parameters) {
        return faulty.call(this, real[kind].bind(this), ...parameters);
      },
    });

    assertBreaks(rule, reloadEvery);
  });
}

test("the checker catches a column that its table's description lacks", (context) => {
  const { columns } = TABLES.traders;
  const at = columns.findIndex(({ field }) => field === "freeWithdrawalDay");
  const [column] = columns.splice(at, 1);
  context.after(() => columns.splice(at, 0, column));

  assertBreaks("a reloaded engine equals the one in memory", 25);
});
