import assert from "node:assert/strict";
import { test } from "node:test";
import { createBackOff } from "../../sequencer/back-off.js";

const DISK_FULL = { code: "53100" };

test("reloads wait longer after each refusal of the database, until an engine has lasted", (t) => {
  let nowMs = 0;
  t.mock.method(performance, "now", () => nowMs);
  const backOff = createBackOff({ alertOperator() {} });

  function timeWhile(condition) {
    const startMs = nowMs;
    while (condition()) nowMs += 100;
    return nowMs - startMs;
  }

  function waitAfter(error) {
    backOff.note(error);
    const waitMs = timeWhile(backOff.isWaiting);

    backOff.noteSuccess();
    return waitMs;
  }

  assert.deepEqual(
    Array(5).fill(DISK_FULL).map(waitAfter),
    [500, 1000, 2000, 4000, 4000],
  );
  assert.equal(timeWhile(backOff.isOn), 5000);
  assert.deepEqual(
    [{ code: "ECONNRESET" }, DISK_FULL].map(waitAfter),
    [0, 500],
  );
});

test("an engine that cannot load for 30 s is alerted, without the database", (t) => {
  const alerts = [];
  const now = t.mock.method(performance, "now");
  const backOff = createBackOff({
    log: { error() {} },
    alertOperator: ({ kind, direct }) =>
      alerts.push([performance.now(), kind, direct]),
  });

  function failAt(timeMs) {
    now.mock.mockImplementation(() => timeMs);
    backOff.noteFailedLoad({ code: "ECONNREFUSED" });
  }

  failAt(0);
  backOff.noteSuccess();
  [40_000, 69_999, 70_000].forEach(failAt);
  assert.deepEqual(alerts, [[70_000, "engine_down", true]]);
});
