import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { parseUnits } from "@tare/rules";
import { runDailyCredits } from "../../features/staking/daily-credits.js";
import { OPERATOR_EMAIL } from "../support/index.js";
import { fund } from "../support/trading.js";
import {
  alertSubjects,
  balanceOf,
  createHolder,
  fundHouse,
  houseBalance,
  listed,
  times,
} from "../wallet/support.js";
import {
  openStakingExchange,
  rewardsOf,
  runCreditsAt,
  trade,
} from "./support.js";

test("each day is credited once, from 00:05, also the days on which the server was down", async () => {
  const exchange = await openStakingExchange();
  const ana = await createHolder(exchange, {}, { staked: "10000" });

  await runCreditsAt(exchange, "2027-01-07T00:04:59Z");
  assert.deepEqual(await rewardsOf(ana, "staking"), []);

  await runCreditsAt(exchange, "2027-01-07T00:05:00Z");
  await runCreditsAt(exchange, "2027-01-07T00:05:00Z");
  assert.deepEqual(await rewardsOf(ana, "staking"), [
    ["2027-01-06", "1.36986301", "paid"],
  ]);

  await exchange.restart();
  await runCreditsAt(exchange, "2027-01-09T09:00:00Z");
  assert.deepEqual(
    await rewardsOf(ana, "staking"),
    ["08", "07", "06"].map((day) => [`2027-01-${day}`, "1.36986301", "paid"]),
  );
  assert.deepEqual(await balanceOf(ana, "TARE"), ["4.10958903", "0"]);
  assert.equal(
    await houseBalance(exchange, "rewards", "TARE"),
    "999995.89041097",
  );
});

for (const zone of ["UTC", "Pacific/Kiritimati", "America/Los_Angeles"]) {
  test(`the stake at the end of the UTC day counts, on a server in ${zone}`, async (t) => {
    process.env.TZ = zone;
    process.env.PGOPTIONS = `-c timezone=${zone}`;
    t.after(() =>
      ["TZ", "PGOPTIONS"].forEach((name) => delete process.env[name]),
    );

    const exchange = await openStakingExchange({ now: "2027-01-06T23:59:59Z" });
    assert.deepEqual(
      await exchange.db.row(
        "SELECT reset_val AS zone FROM pg_settings WHERE name = 'TimeZone'",
      ),
      { zone },
    );
    const ana = await createHolder(
      exchange,
      { TARE: "7300", USDT: "3000" },
      { staked: "7300" },
    );
    const ben = await createHolder(exchange, { SOL: "30" });
    await trade(ben, ana, "10", "100");

    exchange.clock.moveTo("2027-01-07T00:00:00Z");
    await trade(ben, ana, "20", "100");
    await ana.post("/stake", { amount: "7300" });
    exchange.clock.moveTo("2027-01-08T00:00:00Z");
    await ana.post("/unstake", { amount: "14600" });
    await runCreditsAt(exchange, "2027-01-09T00:05:00Z");

    assert.deepEqual(await listed(ana, "/rewards", "date", "kind", "amount"), [
      ["2027-01-07", "trade_rebate", "0.16"],
      ["2027-01-07", "staking", "2"],
      ["2027-01-06", "trade_rebate", "0.08"],
      ["2027-01-06", "staking", "1"],
    ]);
  });
}

test("one run makes up for a whole year", async () => {
  const exchange = await openStakingExchange();
  const ana = await createHolder(exchange, {}, { staked: "7300" });
  await runCreditsAt(exchange, "2028-01-06T00:05:00Z");

  const first = await ana.get("/rewards?limit=200");
  const second = await ana.get(`/rewards?limit=200&cursor=${first.next}`);
  assert.deepEqual(
    [first.items[0].date, second.items.length, second.items.at(-1).date],
    ["2028-01-05", 165, "2027-01-06"],
  );
  assert.deepEqual(await ana.get("/rewards/totals"), {
    staking: "365",
    tradeRebate: "0",
    referralRebate: "0",
  });
});

test("a run that dies midway, and then four at once, pay each of 600 stakers once", async () => {
  const exchange = await openStakingExchange();
  const { engine, jobs } = exchange.context;
  await jobs.stop();

  async function addStaker(userId) {
    const { id } = await engine.submit({ type: "openAccount", userId });
    await fund(exchange, { subaccountId: id }, { TARE: "7300" });
    await engine.submit({ type: "stake", userId, amount: parseUnits("7300") });
  }
  async function dieAfterFirstPayment(command) {
    await engine.submit(command);
    if (command.type === "payRewards") throw new Error("Killed");
  }
  await Promise.all(times(600, () => addStaker(randomUUID())));

  exchange.clock.moveTo("2027-01-07T00:05:00Z");
  await assert.rejects(
    runDailyCredits({
      ...exchange.context,
      engine: { submit: dieAfterFirstPayment },
    }),
    /Killed/,
  );
  assert.equal(await houseBalance(exchange, "rewards", "TARE"), "999950");

  exchange.clock.moveTo("2027-01-08T00:05:00Z");
  await Promise.all(times(4, () => runDailyCredits(exchange.context)));
  assert.equal(await houseBalance(exchange, "rewards", "TARE"), "998800");
  assert.deepEqual(
    await exchange.db.rows(
      "SELECT status, count(*) FROM rewards GROUP BY status",
    ),
    [{ status: "paid", count: 1200 }],
  );
});

test("a short rewards account pays staking rewards first, and the rest once it is funded", async () => {
  const exchange = await openStakingExchange({ rewards: { TARE: "1.05" } });
  const ana = await createHolder(
    exchange,
    { USDT: "1000" },
    { staked: "7300" },
  );
  await trade(await createHolder(exchange, { SOL: "10" }), ana, "10", "100");

  await runCreditsAt(exchange, "2027-01-07T00:05:00Z");
  assert.deepEqual(await listed(ana, "/rewards", "kind", "amount", "status"), [
    ["trade_rebate", "0.08", "due"],
    ["staking", "1", "paid"],
  ]);
  assert.deepEqual(await alertSubjects(exchange), [
    "The rewards account is short of TARE",
  ]);
  const [alert] = await exchange.mailTo(OPERATOR_EMAIL);
  assert.match(alert.text, /all of the 1\.08 TARE that were due/);

  await fundHouse(exchange, "rewards", { TARE: "0.03" });
  await runCreditsAt(exchange, "2027-01-07T09:00:00Z");
  assert.deepEqual(await balanceOf(ana, "TARE"), ["1.08", "0"]);
  assert.equal(await houseBalance(exchange, "rewards", "TARE"), "0");
});

test("a reward is mailed only to those who ask for that", async () => {
  const exchange = await openStakingExchange();
  const [ana, ben] = await Promise.all(
    times(2, () => createHolder(exchange, {}, { staked: "7300" })),
  );
  await ana.patch("/me", { notifications: { rewards: { mail: true } } });
  await runCreditsAt(exchange, "2027-01-07T00:05:00Z");
  await exchange.runDueWork();

  const rewardMails = async ({ email }) =>
    (await exchange.mailTo(email))
      .filter(({ subject }) => subject === "Your staking reward for 2027-01-06")
      .map(({ text }) => text.trim());
  assert.deepEqual(await rewardMails(ana), [
    "You earned 1 TARE.\n\nSubaccount: Main",
  ]);
  assert.deepEqual(await rewardMails(ben), []);
});
