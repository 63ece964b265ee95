import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@tare/rules";
import { createCheckedClock } from "../../clock.js";
import { OPERATOR_EMAIL, waitFor } from "../support/index.js";
import { prepareTrading, startServer } from "../support/processes.js";
import { place } from "../support/trading.js";

const START_MS = Date.parse("2027-01-06T12:00:00Z");
const MONTH_MS = 30 * DAY_MS;

/** `leads` says how far the machine's and the database's clocks are from the true time. */
function createWorld() {
  const leads = { machine: 0, database: 0 };
  const alerts = [];
  let elapsedMs = 0;

  const clock = createCheckedClock(
    {
      db: {
        row: () => ({ databaseMs: START_MS + elapsedMs + leads.database }),
      },
      alertOperator: ({ kind }) => alerts.push(kind),
    },
    { now: () => START_MS + elapsedMs + leads.machine },
    { now: () => elapsedMs },
  );

  async function leadAfter(durationMs) {
    elapsedMs += durationMs;
    await clock.jobs[0].run();
    return clock.now() - (START_MS + elapsedMs);
  }

  return { clock, leads, alerts, leadAfter };
}

for (const [name, jump] of Object.entries({
  "the machine's clock": { machine: MONTH_MS },
  "the database's clock": { database: MONTH_MS },
  "both by a month": { machine: MONTH_MS, database: MONTH_MS },
  "both backwards": { machine: -MINUTE_MS, database: -MINUTE_MS },
})) {
  test(`a jump of ${name} is alerted, and time runs on as it was`, async () => {
    const { clock, leads, alerts, leadAfter } = createWorld();
    await clock.start();
    Object.assign(leads, jump);

    assert.equal(clock.now(), START_MS);
    assert.deepEqual(
      [await leadAfter(SECOND_MS), await leadAfter(DAY_MS)],
      [0, 0],
    );
    assert.deepEqual(alerts, ["clock_wrong", "clock_wrong"]);
  });
}

test("a single wrong reading is alerted once", async () => {
  const { clock, leads, alerts, leadAfter } = createWorld();
  leads.machine = MONTH_MS;
  clock.now();
  leads.machine = 0;

  assert.deepEqual(
    [await leadAfter(SECOND_MS), await leadAfter(SECOND_MS)],
    [0, 0],
  );
  assert.deepEqual(alerts, ["clock_wrong"]);
});

test("a small correction is followed at once, and a pause of the machine once it has lasted a minute", async () => {
  const { leads, alerts, leadAfter } = createWorld();
  leads.machine = SECOND_MS;
  assert.deepEqual([await leadAfter(0), alerts], [SECOND_MS, []]);

  leads.machine = leads.database = 5 * MINUTE_MS;
  assert.deepEqual(
    [await leadAfter(0), await leadAfter(MINUTE_MS)],
    [SECOND_MS, 5 * MINUTE_MS],
  );
});

test("a server does not start while the two clocks disagree", async () => {
  const { clock, leads } = createWorld();
  leads.machine = MONTH_MS;

  await assert.rejects(
    clock.start(),
    /reads 2027-02-05.* the database's 2027-01-06/,
  );
});

test("tare serve trades on at the true time while its clock reads a month ahead", async (t) => {
  const { exchange, ana } = await prepareTrading(t);
  const jumpOnSignal = `const { now } = Date; process.on("SIGUSR2", () => (Date.now = () => now() + ${MONTH_MS}));`;
  const server = await startServer(t, {
    ...exchange.environment,
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(jumpOnSignal)}`,
  });
  exchange.url = server.url;

  server.signal("SIGUSR2");
  await waitFor(() =>
    exchange.mailCatcher
      .messages(OPERATOR_EMAIL)
      .some(({ subject }) => subject.endsWith("A clock is wrong")),
  );

  const { createdAt } = await place(ana, "buy", "1", "99");
  assert.ok(
    Math.abs(Date.parse(createdAt) - Date.now()) < MINUTE_MS,
    createdAt,
  );
});
