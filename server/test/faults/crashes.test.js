// `npm run faults` makes a long run of it.

import assert from "node:assert/strict";
import { test } from "node:test";
import { waitFor } from "../support/index.js";
import { balanceOf, depositAddress } from "../wallet/support.js";
import { mailSubjects } from "./support/checks.js";
import { SOME_REQUESTS, startScene, survive } from "./support/scene.js";

const KILLS = Number(process.env.SERVER_KILLS ?? 2);
const POSTGRES_STOPS = Number(process.env.POSTGRES_STOPS ?? 1);

/** Two stakers then have more rewards due than one command pays. */
const UNPAID_DAYS = 150;

async function stakeAThousandEach({ exchange, users }) {
  const { operator, custodian } = exchange;
  const rewardsAddress = await operator.post(
    "/admin/house/rewards/deposit-addresses",
    { asset: "TARE", network: "ethereum" },
  );
  custodian.deposit({ ...rewardsAddress, amount: "1000" });

  for (const user of users) {
    custodian.deposit({
      ...(await depositAddress(user, "TARE")),
      amount: "1000",
    });
    await waitFor(async () => (await balanceOf(user, "TARE"))[0] === "1000");
    await user.post("/stake", { amount: "1000" });
  }
}

/** A real server's clock cannot be moved, so the stakes are made older. Gives the last of the days that fall due. */
async function backdateStakes(db) {
  const { lastDay } = await db.row(
    `WITH older AS (UPDATE stake_changes SET created_at = created_at - interval '1 year')
     UPDATE reward_progress SET last_date = last_date - $1::int WHERE kind = 'staking'
     RETURNING last_date + $1::int AS last_day`,
    [UNPAID_DAYS],
  );

  return lastDay;
}

test("a server under load loses and doubles nothing", async (t) => {
  const scene = await startScene(t);
  const { exchange, server, postgres, link, users } = scene;
  const { db } = exchange;

  const when = (name, disturb) =>
    t.test(`when ${name}`, (t) => survive(t, scene, disturb));
  const killAndRestart = () => server.stop("SIGKILL").then(server.start);

  await when(`it is killed (rounds: ${KILLS})`, async (load) => {
    for (let round = 0; round < KILLS; round += 1) {
      await killAndRestart();
      await load.accepts(SOME_REQUESTS);
    }
  });

  for (const names of [["front-1"], ["front-1", "front-2", "jobs"]]) {
    await when(`it loses ${names.join(", ")}`, async () => {
      const pids = names.map(server.pidOf);
      for (const pid of pids) process.kill(pid, "SIGKILL");

      await waitFor(
        () => names.every((name) => !pids.includes(server.pidOf(name))),
        "the replacements",
      );
    });
  }

  await when("it is killed just as a withdrawal is settled", async () => {
    await link.hold("after", /batch_.*withdrawal_fee/s);
    await killAndRestart();
  });

  await when("it is killed halfway through the daily credits", async (load) => {
    await users[0].patch("/me", { notifications: { rewards: { mail: true } } });
    await stakeAThousandEach(scene);

    const [lastDay] = await Promise.all([
      backdateStakes(db),
      link.hold("after", /batch_.*staking_reward/s),
    ]);
    await server.stop("SIGKILL");
    assert.deepEqual(
      await db.rows("SELECT DISTINCT status FROM rewards ORDER BY status"),
      [{ status: "due" }, { status: "paid" }],
    );

    await server.start();
    await load.accepts(SOME_REQUESTS);
    await waitFor(async () => {
      const subjects = [...(await mailSubjects(exchange))];
      const mailed = subjects.filter((each) => each.includes("staking reward"));
      const due = await db.row("SELECT FROM rewards WHERE status = 'due'");

      return !due && mailed.length >= UNPAID_DAYS;
    }, "each reward to be paid and mailed");

    const credits = await db.row(
      `SELECT count(*), count(DISTINCT rewards.id) AS rewards
       FROM ledger JOIN rewards ON rewards.id = reference_id
       WHERE cause = 'staking_reward' AND date <= $1`,
      [lastDay],
    );
    const count = users.length * UNPAID_DAYS;
    assert.deepEqual(credits, { count, rewards: count });
  });

  await when(`PostgreSQL dies (rounds: ${POSTGRES_STOPS})`, async (load) => {
    for (let round = 0; round < POSTGRES_STOPS; round += 1) {
      await postgres.crash();
      assert.equal(await server.isReady(), false);

      await postgres.start();
      await load.accepts(SOME_REQUESTS);
    }
  });

  await when("SIGTERM drains it", async (load) => {
    assert.equal(await server.stop("SIGTERM"), 0);

    const stored = await db.rows("SELECT client_order_id AS key FROM orders");
    const storedKeys = new Set(stored.map(({ key }) => key));
    await waitFor(
      () =>
        load.requests.every(
          ({ key, answer }) => answer || !storedKeys.has(key),
        ),
      "each stored order to have had its answer",
    );

    await server.start();
  });
});
