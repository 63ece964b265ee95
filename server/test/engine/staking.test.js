import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MAX_UNSTAKES } from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../../engine/index.js";
import { assertHas, columns, openVenue } from "./support/index.js";

const TIER_EDGES = [
  ["1799.99999999", "0.05", "0"],
  ["1800", "0", "0.002"],
  ["9999.99999999", "0", "0.002"],
  ["10000", "0", "0.004"],
  ["49999.99999999", "0", "0.004"],
  ["50000", "0", "0.006"],
];

for (const [staked, fee, rebate] of TIER_EDGES) {
  test(`with ${staked} staked, 100 USDT of spot costs ${fee} and earns ${rebate}`, () => {
    const { ana } = openVenue();
    ana.stake(staked);

    ana.spot.buyFromDealer("1", "100");

    assertHas(ana.rows("fills")[0], { fee, rebate });
  });
}

test("zero fees apply in every subaccount and mode, and rebates only in spot", () => {
  const { ana } = openVenue();
  const bots = ana.newSubaccount("Bots", { USDT: "500" });
  ana.stake("1800");

  for (const form of [bots.spot, bots.margin(5), bots.perp(5)])
    form.buyFromDealer("1", "100");

  assert.deepEqual(columns(bots.rows("fills"), "mode", "fee", "rebate"), [
    ["spot", "0", "0.002"],
    ["margin", "0", "0"],
    ["perp", "0", "0"],
  ]);
});

test("the tier at the moment of the fill sets the fee", () => {
  const { dealer, ana } = openVenue();
  ana.spot.buy("2", { price: "100" });

  ana.stake("1800");
  assert.equal(ana.locked(), "200");
  dealer.spot.sell("1");

  ana.send("unstake", { amount: "0.00000001" });
  assert.equal(ana.locked(), "100.05");
  dealer.spot.sell("1");

  assert.deepEqual(columns(ana.rows("fills"), "fee"), [["0"], ["0.03"]]);
});

test("after a drop to tier 0, an order whose fee cannot be covered is cancelled with that reason", () => {
  const { ana } = openVenue();
  ana.stake("1800");
  ana.spot.buy("1", { price: "99.9" });
  const uncovered = ana.spot.buy("9", { price: "100" });

  ana.send("unstake", { amount: "1800" });

  assert.deepEqual(
    columns(ana.notices("order_cancelled"), "orderId", "reasonCode"),
    [[uncovered.id, "fee_not_covered"]],
  );
  assert.equal(ana.locked(), "99.94995");
});

test("each unstake has its own five days, survives a restart and returns to main by itself", () => {
  const { venue, ana } = openVenue();
  ana.newSubaccount("Savings").stake("2000");
  const firstReleaseAt = venue.nowMs + 5 * DAY_MS;

  ana.send("unstake", { amount: "100" });
  venue.wait(DAY_MS);
  assertHas(ana.send("unstake", { amount: "50" }), {
    staked: "1850",
    unstaking: "150",
    unstakeAvailableAt: firstReleaseAt,
  });

  venue.restart();
  venue.wait(4 * DAY_MS - 1);
  assert.equal(ana.available("TARE"), "0");

  venue.wait(1);
  const trader = venue
    .rows("traders")
    .find(({ userId }) => userId === ana.userId);
  assert.equal(ana.available("TARE"), "100");
  assertHas(trader, {
    unstaking: "50",
    unstakeAvailableAt: firstReleaseAt + DAY_MS,
  });
});

test("nobody can stake or unstake nothing, or more than they have", () => {
  const { venue, ana } = openVenue();
  ana.stake("10");

  for (const type of ["stake", "unstake"]) {
    venue.refuses("invalid_amount", () => ana.send(type, { amount: "0" }));
    venue.refuses("invalid_amount", () => ana.send(type, { amount: "-1" }));
    venue.refuses("insufficient_funds", () =>
      ana.send(type, { amount: "10.00000001" }),
    );
  }
});

test("the owner is told when unstaked tokens are back", () => {
  const { venue, ana } = openVenue();
  ana.stake("100");
  ana.send("unstake", { amount: "40" });
  venue.wait(5 * DAY_MS);

  assert.deepEqual(venue.notices("unstake_returned", ana.userId), [
    { subaccountId: ana.subaccountId, asset: "TARE", amount: "40" },
  ]);
});

test("the number of unstakes in cooldown is limited", () => {
  const { venue, ana } = openVenue();
  const unstakeOne = () => ana.send("unstake", { amount: "1" });
  ana.stake("1000");

  for (let count = 0; count < MAX_UNSTAKES; count += 1) unstakeOne();

  venue.refuses("unstake_limit", unstakeOne);
});

test("rewards go to main once, and those that the rewards account cannot cover wait", () => {
  const { venue, ana } = openVenue();
  venue.deposit(HOUSE_ACCOUNT_IDS.rewards, { TARE: "10" });
  const reward = (id, userId, amount) => ({
    id,
    userId,
    amount,
    kind: "staking",
    asset: "TARE",
  });
  const pay = () =>
    venue.send("payRewards", {
      rewards: [
        reward(1, ana.userId, "6"),
        reward(2, ana.userId, "5"),
        reward(3, ana.userId, "3"),
        reward(4, "gone", "1"),
      ],
      checkpoint: { name: "rewards", from: null, to: "4" },
    });

  assert.deepEqual(pay(), { waiting: [2] });
  venue.restart();
  venue.refuses("checkpoint_moved", pay);

  assert.deepEqual(columns(venue.rows("rewards"), "id", "status"), [
    [1, "paid"],
    [3, "paid"],
    [4, "refused"],
  ]);
  assert.deepEqual(
    [ana.available("TARE"), venue.house("rewards", "TARE")],
    ["9", "1"],
  );
});
