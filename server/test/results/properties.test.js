// Seeded runs of the simulation, stopped at several points, and last when everyone has closed and withdrawn all.

import assert from "node:assert/strict";
import { test } from "node:test";
import { parseUnits } from "@tare/rules";
import { fund, withdrawalRequest } from "../simulation/actions/wallet.js";
import { noCounts } from "../simulation/counts.js";
import { Run } from "../simulation/run.js";
import { playThrough } from "../simulation/simulate.js";
import { worth } from "../simulation/world.js";
import { openReplay } from "./replay.js";
import { assertResultsAddUp, sumOf } from "./support.js";

const LEAST_RUNS = Number(process.env.RUNS ?? 2);
const MOST_RUNS = LEAST_RUNS + 20;

const unseen = new Set(
  "trade close funding interest liquidation deleverage settlement internal transfer stake unstake staking_reward withdrawal_fee".split(
    " ",
  ),
);

/** What a random run seldom gets to: payments inside the exchange, and deleting a subaccount that was used. */
function moveAround(run) {
  const [userId, asset] = ["mover", "SOL"];
  const main = run.demand({ type: "openAccount", userId });
  const friend = run.demand({ type: "openAccount", userId: "friend" });
  const spare = run.demand({ type: "createSubaccount", userId, name: "Spare" });
  const amount = run.random.percentOf(worth(300, asset), 1, 100);
  fund(run, spare.id, asset, 3n * amount);

  for (const payee of [main, friend]) {
    const request = withdrawalRequest(spare, asset, amount, 0n);
    const { id: withdrawalId } = run.demand({ ...request, internal: true });
    const recipient = { accountId: payee.id, userId: payee.userId };

    run.demand({ type: "releaseWithdrawal", withdrawalId });
    run.demand({ type: "sendWithdrawal", withdrawalId, recipient });
  }

  const ends = { fromSubaccountId: spare.id, toSubaccountId: main.id };
  run.demand({ type: "transfer", userId, ...ends, asset, amount });
  run.demand({ type: "deleteSubaccount", userId, subaccountId: spare.id });
}

function commitsOf(t, seed) {
  const run = new Run(seed, { counts: noCounts(), reloadEvery: Infinity });
  const { mock } = t.mock.method(run.exchange, "absorb");

  moveAround(run);
  playThrough(run);
  return mock.calls.map((call) => call.arguments);
}

/** Halfway, when the last position has closed, and before the accounts are. */
const stopsIn = (commits) => [
  Math.floor(commits.length / 2),
  commits.findLastIndex(([{ records }]) => records.positions.length > 0) + 1,
  commits.findLastIndex(([{ records }]) => records.ledger.length > 0) + 1,
];

// The same figures from other tables than the ones that results are made of.
const selectCarry = (db, userId) =>
  db.row(
    `SELECT coalesce(-sum(funding_paid), 0) AS funding, coalesce(-sum(interest_paid), 0) AS interest,
       coalesce(sum(realized_pnl - funding_paid), 0) AS realized
     FROM positions JOIN subaccounts ON subaccounts.id = subaccount_id WHERE user_id = $1`,
    [userId],
  );

async function assertUserAddsUp({ db, clientOf }, userId) {
  const { taxRows, entries, split } = await assertResultsAddUp(
    clientOf(userId),
  );
  const gains = taxRows.filter(({ Label }) => Label === "realized gain");

  assert.deepEqual(await selectCarry(db, userId), {
    funding: parseUnits(split.fundingUsd),
    interest: parseUnits(split.interestUsd),
    realized: sumOf(gains, "Received Amount") - sumOf(gains, "Sent Amount"),
  });

  const outsideMarkets = split.markets.filter(({ symbol }) => !symbol);
  assert.equal(sumOf(outsideMarkets, "tradingUsd"), 0n);

  for (const { cause } of entries) unseen.delete(cause);
  for (const { Description, TxHash } of taxRows) {
    unseen.delete(Description.split(" ")[0]);
    unseen.delete(TxHash.split("-")[0]);
  }
}

async function assertRunAddsUp(t, seed) {
  const commits = commitsOf(t, seed);
  const replay = await openReplay(t);
  let replayed = 0;

  for (const stop of stopsIn(commits)) {
    await replay.store(commits.slice(replayed, stop));
    replayed = stop;

    const traders = await replay.db.rows("SELECT user_id FROM traders");
    for (const { userId } of traders) await assertUserAddsUp(replay, userId);
  }
}

test("tax rows, statements and days sum to what each user owns, through every kind of event", async (t) => {
  for (let seed = 1; seed <= LEAST_RUNS || unseen.size > 0; seed += 1) {
    assert.ok(seed <= MOST_RUNS, `No run had: ${[...unseen]}`);
    await t.test(`seed ${seed}`, (run) => assertRunAddsUp(run, seed));
  }
});
