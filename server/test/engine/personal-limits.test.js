import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@tare/rules";
import { PERP_SOL, assertHas, openVenue } from "./support/index.js";

const standing = (customer) => customer.send("readLimits");
const bid = (customer, leverage) => () =>
  customer.perp(leverage).buy("1", { price: "90" });

test("the day's loss counts fees, what was realized before the limit was set, and unrealized losses only", () => {
  const { venue, ana } = openVenue();
  ana.perp(5).buyFromDealer("2", "100");
  ana.perp(5).sellToDealer("2", "98");
  ana.perp(5).buyFromDealer("1", "100");
  ana.margin(5).sellToDealer("1", "100");
  ana.spot.buyFromDealer("1", "100");
  venue.restart();
  venue.setIndex("97");

  assertHas(ana.send("setLimits", { dailyLoss: "10" }), {
    lossToday: "7.298",
    lossLeft: "2.702",
  });

  venue.waitUntil("2027-01-07T00:30:00");
  venue.restart();
  venue.setIndex("97");

  // The long's loss, its funding at midnight and the short's interest for 15 hours, all charged today.
  const { fundingPaid } = ana.rows("positions")[1];
  assert.equal(fundingPaid, "0.0097");
  assertHas(standing(ana), { lossToday: "3.02425" });
});

test("at the limit nothing opens until the next day, even if the price comes back, and all that closes stays", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("5", "100");
  ana.changeMargin("50");
  ana.send("setLimits", { dailyLoss: "10" });
  const ending = [
    bid(ana, 5)(),
    ana.margin(2).buy("1", { triggerPrice: "110" }),
  ];
  const spot = ana.spot.buy("1", { price: "90" });
  const turning = ana.perp(5).sell("8", { triggerPrice: "90" });

  venue.setIndex("98.06");
  assert.equal(standing(ana).lockedUntil, null);
  venue.setIndex("98.05");
  venue.restart();
  venue.setIndex("100");

  assert.equal(ana.notices("loss_limit_reached").length, 1);
  for (const order of ending)
    assert.equal(venue.latest(order).reasonCode, "loss_limit_reached");
  assert.equal(venue.latest(spot).status, "new");
  assertHas(venue.latest(turning), {
    status: "new",
    reduceOnly: true,
    quantity: "5",
  });

  venue.refuses("loss_limit_reached", bid(ana, 1));
  venue.refuses("loss_limit_reached", () => ana.changeMargin("-10"));
  venue.refuses("loss_limit_reached", () =>
    ana.quote({ symbol: PERP_SOL.symbol, bids: [["99", "1"]] }),
  );
  dealer.perp(1).buy("20", { price: "100" });
  venue.refuses("loss_limit_reached", () => ana.perp(5).sell("6"));
  venue.refuses("loss_limit_reached", () =>
    ana.send("reversePosition", { positionId: ana.position.id }),
  );
  assert.equal(ana.perp(5).sell("5").status, "filled");

  venue.waitUntil("2027-01-07T00:00:00");
  venue.setIndex("100");
  assert.equal(bid(ana, 5)().status, "new");
});

test("a resting order is not filled between the price that reaches the limit and the review", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("5", "100");
  ana.send("setLimits", { dailyLoss: "10" });
  const order = ana.perp(5).buy("1", { price: "97" });

  venue.finishesWork = false;
  venue.setIndex("97");
  dealer.perp(1).sell("1");

  assertHas(venue.latest(order), {
    filledQty: "0",
    reasonCode: "loss_limit_reached",
  });
});

test("a ceiling binds new orders, older ones and the removal of margin", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  ana.changeMargin("25");
  const [above, within] = [bid(ana, 10)(), bid(ana, 5)()];

  ana.send("setLimits", { maxLeverage: 5 });

  assert.equal(venue.latest(above).reasonCode, "leverage_too_high");
  assert.equal(venue.latest(within).status, "new");
  assert.equal(ana.notices("orders_over_ceiling").length, 1);
  venue.refuses("leverage_too_high", bid(ana, 6));
  venue.refuses("leverage_too_high", () => ana.changeMargin("-20"));
  assert.equal(ana.changeMargin("-10").margin, "20");
});

test("loosening takes 24 hours, which asking for more starts again", () => {
  const { venue, ana } = openVenue();
  ana.send("setLimits", { dailyLoss: "50", maxLeverage: 5 });

  assertHas(ana.send("setLimits", { dailyLoss: "51", maxLeverage: 3 }), {
    dailyLoss: "50",
    maxLeverage: 3,
  });
  venue.wait(23 * HOUR_MS);
  ana.send("setLimits", { dailyLoss: null });
  venue.wait(23 * HOUR_MS);
  ana.send("setLimits", { dailyLoss: "500" });
  venue.restart();
  assert.equal(standing(ana).dailyLoss, "50");

  venue.wait(HOUR_MS);
  assertHas(standing(ana), { dailyLoss: "500", maxLeverage: 3, pending: null });
  assert.equal(ana.notices("limits_loosening").length, 2);
  assert.equal(ana.notices("limits_loosened").length, 1);
});

test("asking for the limits in force calls a loosening off", () => {
  const { venue, ana } = openVenue();
  ana.send("setLimits", { maxLeverage: 5 });
  ana.send("setLimits", { maxLeverage: null });

  assert.equal(ana.send("setLimits", { maxLeverage: 5 }).pending, null);
  venue.wait(25 * HOUR_MS);
  assert.equal(standing(ana).maxLeverage, 5);
});
