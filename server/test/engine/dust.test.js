import assert from "node:assert/strict";
import { test } from "node:test";
import { openVenue } from "./support/index.js";

const forfeit = (customer) =>
  customer.send("closeAccount", { forfeitDust: true });

function assertNoWayOut(venue, customer, code = "subaccount_not_empty") {
  const refusal = venue.refuses(code, () => customer.send("closeAccount"));

  assert.equal(refusal.field, undefined);
  venue.refuses(code, () => forfeit(customer));
}

test("dust in every subaccount goes to the fees account, but only when its owner says so", () => {
  const { venue } = openVenue();
  const ana = venue.customer({ USDT: "4.99999999" });
  const bots = ana.newSubaccount("Bots", { SOL: "0.05" });

  const refusal = venue.refuses("subaccount_not_empty", () =>
    ana.send("closeAccount"),
  );
  assert.equal(refusal.field, "forfeitDust");

  forfeit(ana);
  venue.restart();
  forfeit(ana);

  assert.deepEqual([ana.available(), bots.available("SOL")], ["0", "0"]);
  assert.equal(venue.house("fees"), "4.99999999");
  assert.equal(venue.house("fees", "SOL"), "0.05");
});

test("balances worth 10 USD together are not dust", () => {
  const { venue } = openVenue();
  const ana = venue.customer({ USDT: "5" });
  ana.newSubaccount("Bots", { SOL: "0.05" });

  assertNoWayOut(venue, ana);
});

test("an asset without a market, or without a price yet, is never dust", () => {
  const { venue } = openVenue({ index: null });

  assertNoWayOut(venue, venue.customer({ BTC: "0.00000001" }));
  assertNoWayOut(venue, venue.customer({ SOL: "0.00000001" }));
});

test("dust is kept while an order, a position, a withdrawal, a stake or a freeze remains", () => {
  const { venue } = openVenue();
  const obstacles = [
    (ana) => ana.spot.buy("0.11", { price: "99" }),
    (ana) => ana.perp(2).buyFromDealer("0.2", "100"),
    (ana) =>
      ana.send("requestWithdrawal", {
        asset: "USDT",
        amount: "10",
        networkFee: "1",
      }),
  ];
  for (const act of obstacles) {
    const ana = venue.customer({ USDT: "12" });
    act(ana);
    assertNoWayOut(venue, ana);
  }

  const staker = venue.customer({ USDT: "1" });
  staker.stake("1");
  assertNoWayOut(venue, staker, "stake_not_empty");

  const suspect = venue.customer({ USDT: "1" });
  suspect.send("freezeUser", { frozen: true });
  assertNoWayOut(venue, suspect, "account_frozen");
});
