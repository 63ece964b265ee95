import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, columns, openVenue } from "./support/index.js";

const ON_TRON = {
  asset: "USDT",
  network: "tron",
  address: "outside",
  networkFee: "1",
};

const withdraw = (customer, amount, terms) =>
  customer.send("requestWithdrawal", { ...ON_TRON, amount, ...terms });

function settle(venue, { id: withdrawalId }, status) {
  venue.send("sendWithdrawal", { withdrawalId });

  return venue.send("settleWithdrawal", { withdrawalId, status });
}

test("the fee is added on top, and both are held until custody completes the withdrawal", () => {
  const { venue, ana } = openVenue();

  const withdrawal = withdraw(ana, "60");
  assert.deepEqual([ana.available(), ana.locked()], ["939", "61"]);
  venue.refuses("insufficient_funds", () => withdraw(ana, "938.00000001"));

  venue.restart();
  settle(venue, withdrawal, "completed");
  assert.deepEqual(
    [ana.available(), ana.locked(), venue.house("fees")],
    ["939", "0", "1"],
  );
});

test("a withdrawal is refused if the fee is now higher than the one that the user saw", () => {
  const { venue, ana } = openVenue();

  venue.refuses("fee_changed", () => withdraw(ana, "60", { maxFee: "0" }));
  assert.equal(withdraw(ana, "60", { maxFee: "2" }).fee, "1");
});

test("the free allowance is for each user and UTC day", () => {
  const { venue, ana } = openVenue();
  const savings = ana.newSubaccount("Savings", { USDT: "100" });
  ana.stake("1800");

  withdraw(ana, "20");
  venue.waitUntil("2027-01-06T23:59:59.999");
  venue.restart();
  withdraw(savings, "20");
  venue.wait(1);
  withdraw(savings, "20");

  assert.deepEqual(columns(venue.rows("withdrawals"), "free", "fee"), [
    [true, "0"],
    [false, "1"],
    [true, "0"],
  ]);
});

test("checking a withdrawal holds nothing and uses no allowance", () => {
  const { ana } = openVenue();
  ana.stake("1800");

  assert.deepEqual(
    ana.send("checkWithdrawal", { ...ON_TRON, amount: "1000" }),
    { free: true, fee: "0", valueUsd: "1000", underReview: false },
  );
  assert.equal(withdraw(ana, "1000").free, true);
});

test("a failed withdrawal returns amount, fee and allowance", () => {
  const { venue, ana } = openVenue();
  ana.stake("1800");

  for (const withdrawal of [withdraw(ana, "20"), withdraw(ana, "20")])
    settle(venue, withdrawal, "failed");

  assert.deepEqual([ana.available(), ana.locked()], ["1000", "0"]);
  assert.deepEqual(
    [withdraw(ana, "20").free, withdraw(ana, "20").free],
    [true, false],
  );
});

test("yesterday's failed withdrawal adds nothing to today's allowance", () => {
  const { venue, ana } = openVenue();
  ana.stake("1800");
  const yesterdays = withdraw(ana, "20");
  venue.waitUntil("2027-01-07T01:00");
  withdraw(ana, "20");

  settle(venue, yesterdays, "failed");

  assert.equal(withdraw(ana, "20").free, false);
});

test("once sent, only custody can end a withdrawal, and only once", () => {
  const { venue, ana } = openVenue();
  const { id: withdrawalId } = withdraw(ana, "60");
  const report = (status) =>
    venue.send("settleWithdrawal", { withdrawalId, status, txHash: "0xabc" });
  venue.send("sendWithdrawal", { withdrawalId });

  venue.refuses("not_pending", () =>
    venue.send("rejectWithdrawal", { withdrawalId }),
  );
  assertHas(report("completed"), { status: "completed", txHash: "0xabc" });
  assert.deepEqual([report("completed"), report("failed")], [null, null]);
  assert.equal(ana.available(), "939");
});

test("review begins above 50,000 USD over all that has not lapsed, in any asset, also after a restart", () => {
  const { venue, dealer } = openVenue();
  const isReviewed = (...request) => withdraw(dealer, ...request).underReview;

  assert.equal(isReviewed("30000"), false);
  venue.restart();
  assert.equal(isReviewed("200", { asset: "SOL" }), false);
  assert.equal(isReviewed("0.00000001"), true);
  assert.equal(isReviewed("29999", { lapsedUsd: "30000" }), false);
});

test("an asset is valued at the higher of its price and its average, and reviewed without either", () => {
  const { venue, dealer } = openVenue();
  venue.deposit(dealer.subaccountId, { DOGE: "10" });
  const termsOf = (terms) =>
    dealer.send("checkWithdrawal", { ...ON_TRON, amount: "2", ...terms });

  assertHas(termsOf({ asset: "SOL", averagePrice: "90" }), { valueUsd: "200" });
  assertHas(termsOf({ asset: "SOL", averagePrice: "110" }), {
    valueUsd: "220",
  });
  assertHas(termsOf({ asset: "SOL", averagePrice: null }), {
    underReview: true,
  });
  assertHas(termsOf({ asset: "DOGE" }), { underReview: true });
});

test("an internal withdrawal costs nothing, uses no allowance, and is refunded if its recipient has left", () => {
  const { venue, ana } = openVenue();
  const ben = venue.customer({});
  ana.stake("1800");
  const pay = (recipient) =>
    venue.send("sendWithdrawal", {
      withdrawalId: withdraw(ana, "60", { internal: true }).id,
      recipient,
    });

  assertHas(pay({ accountId: ben.subaccountId }), {
    status: "completed",
    fee: "0",
    free: false,
  });
  assertHas(pay({ accountId: null }), {
    status: "failed",
    reasonCode: "recipient_gone",
  });
  assert.deepEqual(
    [ana.available(), ana.locked(), ben.available()],
    ["940", "0", "60"],
  );
});

test("a withdrawal under review waits for the operator to release or fail it", () => {
  const { venue, dealer } = openVenue();
  const good = { withdrawalId: withdraw(dealer, "60000").id };
  const bad = { withdrawalId: withdraw(dealer, "70000").id };
  venue.refuses("under_review", () => venue.send("sendWithdrawal", good));

  venue.send("releaseWithdrawal", good);

  assert.equal(venue.send("sendWithdrawal", good).status, "processing");
  assert.equal(venue.send("rejectWithdrawal", bad).status, "failed");
  assert.equal(dealer.locked(), "60001");
});
