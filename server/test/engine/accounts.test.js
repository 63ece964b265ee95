import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { assertHas, openVenue } from "./support/index.js";

const transfer = (from, to, amount, asset = "USDT") =>
  from.send("transfer", {
    fromSubaccountId: from.subaccountId,
    toSubaccountId: to.subaccountId,
    asset,
    amount,
  });

const withdraw = (customer, amount) =>
  customer.send("requestWithdrawal", {
    asset: "USDT",
    amount,
    networkFee: "0",
  });

test("a user has ten subaccounts at most, and a deleted one frees its slot and name", () => {
  const { venue, ana } = openVenue();
  const [first] = [..."ABCDEFGHI"].map((name) => ana.newSubaccount(name));
  venue.refuses("subaccount_limit", () => ana.newSubaccount("J"));
  venue.refuses("name_taken", () =>
    first.send("renameSubaccount", { name: "MAIN" }),
  );

  first.send("deleteSubaccount");

  assertHas(ana.send("createSubaccount", { name: "A" }), {
    name: "A",
    isMain: false,
  });
  venue.refuses("main_subaccount", () => ana.send("deleteSubaccount"));
});

const OBSTACLES = [
  ["funds", "funds", () => {}],
  [
    "a waiting stop",
    "open orders",
    (bots) => bots.spot.buy("0.5", { triggerPrice: "110" }),
  ],
  ["a quote", "open orders", (bots) => bots.quote({ bids: [["99", "1"]] })],
  [
    "a position",
    "open positions",
    (bots) => bots.perp(5).buyFromDealer("1", "100"),
  ],
  [
    "an unfinished withdrawal",
    "a withdrawal under way",
    (bots) => withdraw(bots, "100"),
  ],
];

for (const [obstacle, words, create] of OBSTACLES) {
  test(`a subaccount with ${obstacle} cannot be deleted`, () => {
    const { venue, ana } = openVenue();
    const bots = ana.newSubaccount("Bots", { USDT: "100" });
    create(bots);

    const { reason } = venue.refuses("subaccount_not_empty", () =>
      bots.send("deleteSubaccount"),
    );

    assert.equal(reason, `"Bots" still has ${words}.`);
  });
}

test("a transfer moves available funds between one user's subaccounts", () => {
  const { venue, ana, ben } = openVenue();
  const bots = ana.newSubaccount("Bots");
  ana.spot.sell("9", { price: "110" });

  transfer(ana, bots, "0.00000012", "SOL");

  assert.deepEqual(
    [ana.available("SOL"), bots.available("SOL")],
    ["0.99999988", "0.00000012"],
  );
  venue.refuses("insufficient_funds", () => transfer(ana, bots, "1", "SOL"));
  venue.refuses("invalid_amount", () => transfer(bots, ana, "-1"));
  venue.refuses("same_subaccount", () => transfer(ana, ana, "1"));
  venue.refuses("not_found", () => transfer(ana, ben, "1"));
});

test("a deposit shows while it confirms, and its checkpoint lets it be credited only once", () => {
  const { venue, ana } = openVenue();
  const seen = { accountId: ana.subaccountId, asset: "USDT", amount: "5" };

  const deposit = venue.send("recordDeposit", {
    deposit: seen,
    isConfirmed: false,
  });
  assert.deepEqual([deposit.status, ana.available()], ["pending", "1000"]);

  const checkpoint = { name: "custody", from: null, to: "7" };
  const confirm = () =>
    venue.send("recordDeposit", { deposit, isConfirmed: true, checkpoint });
  assertHas(confirm(), { id: deposit.id, status: "completed" });
  venue.refuses("checkpoint_moved", confirm);
  assert.equal(ana.available(), "1005");
});

test("a deposit that leaves the chain while it confirms fails and credits nothing", () => {
  const { venue, ana } = openVenue();
  const seen = { accountId: ana.subaccountId, asset: "USDT", amount: "5" };
  const deposit = venue.send("recordDeposit", {
    deposit: seen,
    isConfirmed: false,
  });

  assertHas(venue.send("dropDeposit", { deposit }), {
    id: deposit.id,
    userId: ana.userId,
    status: "failed",
  });
  assert.equal(ana.available(), "1000");
});

test("a late deposit to a deleted subaccount goes to main", () => {
  const { venue, ana } = openVenue();
  const bots = ana.newSubaccount("Bots");
  bots.send("deleteSubaccount");

  const deposit = {
    userId: ana.userId,
    accountId: bots.subaccountId,
    asset: "USDT",
    amount: "5",
  };
  venue.send("recordDeposit", { deposit, isConfirmed: true });

  assert.equal(ana.available(), "1005");
});

test("a deposit with no owner is held in suspense until the operator assigns it", () => {
  const { venue, ana } = openVenue();

  const deposit = venue.send("recordDeposit", {
    deposit: { asset: "USDT", amount: "5" },
    isConfirmed: true,
  });
  assert.deepEqual([deposit.status, venue.house("suspense")], ["held", "5"]);

  venue.send("resolveDeposit", { deposit, accountId: ana.subaccountId });
  assert.deepEqual([ana.available(), venue.house("suspense")], ["1005", "0"]);
});

test("an account closes only when it has nothing, staked and unstaking tokens included", () => {
  const { venue } = openVenue();
  const ana = venue.customer({});
  const close = () => ana.send("closeAccount");

  ana.stake("100");
  venue.refuses("stake_not_empty", close);
  ana.send("unstake", { amount: "100" });
  venue.refuses("stake_not_empty", close);
  venue.wait(5 * DAY_MS);
  venue.refuses("subaccount_not_empty", close);

  const ben = venue.customer({});
  ben.send("closeAccount");
  venue.refuses("not_found", () => ben.newSubaccount("Bots"));
});

test("a frozen user keeps only the ways to lower risk", () => {
  const { venue, dealer, ana } = openVenue();
  const bots = ana.newSubaccount("Bots");
  ana.perp(5).buyFromDealer("1", "100");
  const order = ana.spot.buy("1", { price: "99" });
  const stop = ana.attach({ triggerPrice: "90" });
  const { id: withdrawalId } = withdraw(ana, "10");
  dealer.perp(1).buy("1", { price: "100" });

  ana.send("freezeUser", { frozen: true });

  const forbidden = [
    () => ana.spot.buy("1", { price: "99" }),
    () => ana.quote({ bids: [["99", "1"]] }),
    () => transfer(ana, bots, "1"),
    () => withdraw(ana, "10"),
    () => venue.send("sendWithdrawal", { withdrawalId }),
  ];
  for (const action of forbidden) venue.refuses("account_frozen", action);

  assert.deepEqual(
    [venue.latest(order).status, venue.latest(stop).status],
    ["cancelled", "new"],
  );
  assert.equal(ana.changeMargin("1").margin, "21");
  assert.equal(ana.close().status, "filled");
});
