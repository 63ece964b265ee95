import assert from "node:assert/strict";
import { test } from "node:test";
import { balanceOf, createHolder, race, times } from "../wallet/support.js";
import { openStakingExchange } from "./support.js";

const exchange = await openStakingExchange({ rewards: {} });

test("each tier begins exactly at its threshold", async () => {
  const ana = await createHolder(exchange, { TARE: "50000" });
  const steps = [
    // added, staked, tier, maker fee, taker fee, rebate, free withdrawals
    ["1799.99999999", "1799.99999999", 0, "0.0003", "0.0005", "0", 0],
    ["0.00000001", "1800", 1, "0", "0", "0.00002", 1],
    ["8199.99999999", "9999.99999999", 1, "0", "0", "0.00002", 1],
    ["0.00000001", "10000", 2, "0", "0", "0.00004", 2],
    ["39999.99999999", "49999.99999999", 2, "0", "0", "0.00004", 2],
    ["0.00000001", "50000", 3, "0", "0", "0.00006", 3],
  ];

  for (const [amount, ...expected] of steps) {
    const stake = await ana.post("/stake", { amount });
    assert.deepEqual(
      [
        stake.staked,
        stake.tier,
        stake.makerFeeRate,
        stake.takerFeeRate,
        stake.rebateRate,
        stake.freeWithdrawalsLeft,
      ],
      expected,
    );
  }
});

test("tokens are staked and unstaked once, however many requests race for them", async () => {
  const ana = await createHolder(exchange, { TARE: "100" });
  const bodies = times(20, () => ({ amount: "100" }));

  assert.deepEqual(
    await race(ana, "/stake", bodies, { idempotencyKey: "stake" }),
    { 200: 20 },
  );
  assert.deepEqual(await race(ana, "/unstake", bodies), {
    200: 1,
    "422 insufficient_funds": 19,
  });
  assert.equal((await ana.get("/stake")).unstaking, "100");
});

test("an unstake drops the tier at once, and returns to main after its own five days", async () => {
  const ana = await createHolder(exchange, { TARE: "1800" });
  const { id } = await ana.post("/subaccounts", { name: "Tokens" });
  await ana.post("/transfers", {
    fromSubaccountId: ana.subaccountId,
    toSubaccountId: id,
    asset: "TARE",
    amount: "1800",
  });
  await ana.post("/stake", { amount: "1800", subaccountId: id });

  assert.equal((await ana.post("/unstake", { amount: "100" })).tier, 0);
  exchange.clock.moveTo("2027-01-07T12:00:00Z");
  const { unstaking, unstakeAvailableAt, unstakes } = await ana.post(
    "/unstake",
    { amount: "200" },
  );

  assert.deepEqual(
    [unstaking, unstakeAvailableAt],
    ["300", "2027-01-11T12:00:00.000Z"],
  );
  assert.deepEqual(
    unstakes.map(({ amount, availableAt }) => [amount, availableAt]),
    [
      ["100", "2027-01-11T12:00:00.000Z"],
      ["200", "2027-01-12T12:00:00.000Z"],
    ],
  );

  for (const [time, returned, waiting] of [
    ["2027-01-11T11:59:59.999Z", "0", 2],
    ["2027-01-11T12:00:00Z", "100", 1],
    ["2027-01-12T12:00:00Z", "300", 0],
  ]) {
    exchange.clock.moveTo(time);
    await exchange.runDueWork();

    assert.deepEqual(await balanceOf(ana, "TARE"), [returned, "0"]);
    assert.equal((await ana.get("/stake")).unstakes.length, waiting);
  }
});
