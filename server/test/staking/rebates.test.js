import assert from "node:assert/strict";
import { test } from "node:test";
import { runAdmin } from "../support/cli.js";
import { listMarket, listSolMarkets, setIndex } from "../support/trading.js";
import {
  alertSubjects,
  balanceOf,
  createHolder,
  fundHouse,
  listed,
  openExchange,
  race,
  times,
} from "../wallet/support.js";
import {
  openStakingExchange,
  rewardsOf,
  runCreditsAt,
  TOKEN_MARKET,
  trade,
} from "./support.js";

const NEXT_MORNING = "2027-01-07T00:05:00Z";

/** Tier 1 stakers who each buy that much SOL at 100. One SOL earns 0.008 TARE. */
async function createBuyers(exchange, ...quantities) {
  const seller = await createHolder(exchange, { SOL: "1000000" });
  const buyers = [];

  for (const quantity of quantities) {
    const buyer = await createHolder(
      exchange,
      { USDT: "30000000" },
      { staked: "7300" },
    );
    await trade(seller, buyer, quantity, "100");
    buyers.push(buyer);
  }
  return buyers;
}

async function rebatesOf(users) {
  const lists = await Promise.all(
    users.map((user) =>
      listed(user, "/rewards?kind=trade_rebate", "amount", "status"),
    ),
  );
  return lists.flat();
}

test("only spot fills earn a rebate, each at the tier of its moment", async () => {
  const exchange = await openStakingExchange();
  await setIndex(exchange, { SOL: "100" });
  const ana = await createHolder(
    exchange,
    { USDT: "5000", TARE: "8200" },
    { staked: "1800" },
  );
  const ben = await createHolder(exchange, { USDT: "5000", SOL: "20" });

  await trade(ben, ana, "10", "100");
  await exchange.context.jobs.runNow("fill-totals");
  await ana.post("/stake", { amount: "8200" });
  await trade(ben, ana, "10", "100");
  await trade(ben, ana, "10", "100", { mode: "perp", leverage: 2 });
  assert.equal((await ana.get("/stake")).rebatesToday, "0.06");

  await runCreditsAt(exchange, NEXT_MORNING);
  assert.deepEqual(await rebatesOf([ana, ben]), [["0.24", "paid"]]);
  assert.equal((await ana.get("/stake")).rebatesToday, "0");
});

test("a rebate is converted at the day's time-weighted price, with the last trade carried forward", async () => {
  const exchange = await openStakingExchange();
  const ana = await createHolder(
    exchange,
    { USDT: "50000" },
    { staked: "1800" },
  );
  const [ben, cleo] = await Promise.all(
    times(2, () =>
      createHolder(exchange, { TARE: "100", USDT: "200", SOL: "500" }),
    ),
  );
  await trade(ben, ana, "250", "100");

  // 18 hours at the listing price of 0.25, and 6 at 1.25, give 0.5.
  exchange.clock.moveTo("2027-01-06T18:00:00Z");
  await trade(ben, cleo, "100", "1.25", { symbol: TOKEN_MARKET });
  exchange.clock.moveTo("2027-01-07T12:00:00Z");
  await trade(ben, ana, "250", "100");
  await runCreditsAt(exchange, "2027-01-08T00:05:00Z");

  assert.deepEqual(await rewardsOf(ana, "trade_rebate"), [
    ["2027-01-07", "0.4", "paid"],
    ["2027-01-06", "1", "paid"],
  ]);
});

test("while TARE has no price, rebates wait and staking rewards do not", async () => {
  const exchange = await openExchange();
  await listSolMarkets(exchange);
  await fundHouse(exchange, "rewards", { TARE: "100" });
  const [ana] = await createBuyers(exchange, "10");

  await runCreditsAt(exchange, NEXT_MORNING);
  await runCreditsAt(exchange, NEXT_MORNING);
  assert.deepEqual(await listed(ana, "/rewards", "kind"), [["staking"]]);
  assert.deepEqual(await alertSubjects(exchange), [
    "Trade rebates wait for a TARE price",
  ]);

  await listMarket(exchange, TOKEN_MARKET, { listingPrice: "0.25" });
  await runCreditsAt(exchange, NEXT_MORNING);
  assert.deepEqual(await rebatesOf([ana]), [["0.08", "paid"]]);
});

test("a user's day above 2,000 TARE waits for the operator, who pays it once or refuses it", async () => {
  const exchange = await openStakingExchange();
  const { operator } = exchange;
  const buyers = await createBuyers(exchange, "250000", "250000.001", "260000");

  await runCreditsAt(exchange, NEXT_MORNING);
  assert.deepEqual(await rebatesOf(buyers), [
    ["2000", "paid"],
    ["2000.000008", "under_review"],
    ["2080", "under_review"],
  ]);
  assert.deepEqual(await alertSubjects(exchange), ["Rebates wait for review"]);

  const { stdout } = await runAdmin(exchange, "--json", "rebates", "list");
  const [honest, washed] = JSON.parse(stdout).items;
  assert.deepEqual(
    [washed.email, washed.spotVolumeUsd],
    [buyers[2].email, "26000000"],
  );
  assert.deepEqual(
    await race(
      operator,
      `/admin/rebates/${honest.id}/pay`,
      times(5, () => ({})),
    ),
    { 200: 1, "404 not_found": 4 },
  );
  await runAdmin(exchange, "rebates", "refuse", washed.id);

  assert.equal(
    (await operator.refused.post(`/admin/rebates/${washed.id}/pay`)).status,
    404,
  );
  assert.deepEqual(await rebatesOf(buyers.slice(1)), [
    ["2000.000008", "paid"],
    ["2080", "refused"],
  ]);
  assert.deepEqual(await balanceOf(buyers[1], "TARE"), ["2001.000008", "0"]);
  assert.deepEqual(await balanceOf(buyers[2], "TARE"), ["1", "0"]);
  assert.deepEqual(
    (await exchange.mailTo(buyers[2].email))
      .map(({ subject }) => subject)
      .filter((subject) => subject.includes("rebate")),
    [
      "Your trade rebate for 2027-01-06 was refused",
      "Your trade rebate for 2027-01-06 is under review",
    ],
  );
});

test("a rebate above 0.1% of the stake waits for review if most of it was earned with other fee-free customers", async () => {
  const exchange = await openStakingExchange();
  const funds = { USDT: "100000", SOL: "1000" };
  const createStaker = () =>
    createHolder(exchange, funds, { staked: "1800", twoFactor: true });
  const [ana, ben, cleo, dana, eve, provider] = await Promise.all(
    times(6, createStaker),
  );
  await exchange.createApiKey(provider, { grant: ["quote"] });

  await trade(ana, ben, "112.5", "100");
  await trade(ben, ana, "112.501", "100");
  await trade(cleo, dana, "225", "100");
  await trade(dana, await createHolder(exchange, funds), "225", "100");
  await trade(provider, eve, "500", "100");
  await runCreditsAt(exchange, NEXT_MORNING);

  assert.deepEqual(await rebatesOf([ana, ben, cleo, dana, eve]), [
    ["1.800008", "under_review"],
    ["1.800008", "under_review"],
    ["1.8", "paid"],
    ["3.6", "paid"],
    ["4", "paid"],
  ]);
  assert.deepEqual(
    await listed(ana, "/rewards?kind=trade_rebate", "reviewReason"),
    [["fee_free_trading"]],
  );
});

for (const [threshold, statusOfLargest] of [
  ["4.8", "paid"],
  ["4.79999999", "under_review"],
]) {
  test(`of 4.8 TARE in a day, the largest rebate is ${statusOfLargest} at a threshold of ${threshold}`, async () => {
    const exchange = await openStakingExchange();
    await exchange.operator.put("/admin/settings/dailyRebateReview", {
      value: threshold,
    });
    const buyers = await createBuyers(exchange, "300", "100", "200");

    await runCreditsAt(exchange, NEXT_MORNING);
    assert.deepEqual(await rebatesOf(buyers), [
      ["2.4", statusOfLargest],
      ["0.8", "paid"],
      ["1.6", "paid"],
    ]);
  });
}
