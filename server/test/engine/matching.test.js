import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, columns, openVenue } from "./support/index.js";

test("orders fill by price, then time, at the resting price", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const dearest = ana.spot.sell("1", { price: "101" });
  const older = ben.spot.sell("1", { price: "100" });
  const newer = ana.spot.sell("1", { price: "100" });

  dealer.spot.buy("2.5", { price: "102" });

  const makers = venue
    .rows("fills")
    .filter(({ liquidity }) => liquidity === "maker");
  assert.deepEqual(columns(makers, "orderId", "price", "qty"), [
    [older.id, "100", "1"],
    [newer.id, "100", "1"],
    [dearest.id, "101", "0.5"],
  ]);
  assert.equal(venue.latest(dearest).status, "partially_filled");
  assert.deepEqual(venue.book(), { bids: [], asks: [["101", "0.5"]] });
});

test("a tier 0 taker pays 100.05 for 1 at 100 and receives exactly 1", () => {
  const { venue, ana, ben } = openVenue();
  ben.spot.sell("1", { price: "100" });

  ana.spot.buy("1");

  assert.deepEqual(
    [ana.available(), ana.locked(), ana.available("SOL")],
    ["899.95", "0", "11"],
  );
  assert.deepEqual([ben.available(), ben.available("SOL")], ["1099.97", "9"]);
  assert.equal(venue.house("fees"), "0.08");
});

test("a buy holds its notional and the taker fee, worked out again after each fill", () => {
  const { ana, ben } = openVenue();

  const order = ana.spot.buy("2", { price: "100" });
  assert.equal(ana.locked(), "200.1");

  ben.spot.sell("0.5");
  assert.deepEqual([ana.available(), ana.locked()], ["799.91", "150.075"]);

  assertHas(ana.cancel(order), {
    status: "cancelled",
    filledQty: "0.5",
    reasonCode: null,
  });
  assert.deepEqual([ana.available(), ana.locked()], ["949.985", "0"]);
});

test("fees round up, but a fill never takes more than the hold that it frees", () => {
  const { venue, dealer, ben } = openVenue();
  const ana = venue.customer({ USDT: "20.21212101" });
  dealer.spot.sell("0.101", { price: "100.01" });
  ben.spot.sell("0.101", { price: "100.01" });

  ana.spot.buy("0.202", { price: "100.01" });

  assert.deepEqual(columns(ana.rows("fills"), "fee"), [
    ["0.0050505"],
    ["0.00505051"],
  ]);
  assert.deepEqual([ana.available(), ana.locked()], ["0", "0"]);
});

test("a market order goes 1% beyond the best price and the rest is cancelled with a reason", () => {
  const { dealer, ana } = openVenue();
  for (const price of ["100", "101", "101.01"])
    dealer.spot.sell("1", { price });

  assertHas(ana.spot.buy("3"), {
    status: "cancelled",
    reasonCode: "no_liquidity",
    filledQty: "2",
    filledNotional: "201",
  });
  assert.equal(ana.locked(), "0");
});

test("a market order stays inside the price band", () => {
  const { dealer, ana } = openVenue();
  for (const price of ["95.5", "95", "94.99"]) dealer.spot.buy("1", { price });

  assert.equal(ana.spot.sell("3").filledNotional, "190.5");
});

test("a market order is refused when the book is empty or lies outside the band", () => {
  const { venue, dealer, ana } = openVenue();
  venue.refuses("no_liquidity", () => ana.spot.buy("1"));

  dealer.spot.sell("1", { price: "105.01" });
  venue.refuses("no_liquidity", () => ana.spot.buy("1"));
});

test("an immediate-or-cancel order never rests", () => {
  const { venue, dealer, ana } = openVenue();
  dealer.spot.sell("1", { price: "100" });

  assertHas(ana.spot.buy("2", { price: "100", timeInForce: "ioc" }), {
    status: "cancelled",
    filledQty: "1",
  });
  assert.deepEqual(venue.book(), { bids: [], asks: [] });
});

test("a post-only order rests or is refused", () => {
  const { venue, dealer, ana } = openVenue();
  dealer.spot.sell("1", { price: "100" });
  const postAt = (price) =>
    ana.spot.buy("1", { price, timeInForce: "post_only" });

  venue.refuses("would_trade", () => postAt("100"));
  assert.equal(postAt("99.99").status, "new");
});

test("a user's resting order in any subaccount is cancelled and their new order goes on", () => {
  const { venue, dealer, ana } = openVenue();
  const bots = ana.newSubaccount("Bots", { SOL: "1" });
  const own = bots.spot.sell("1", { price: "100" });
  dealer.spot.sell("1", { price: "100.5" });

  assertHas(ana.spot.buy("1", { price: "101" }), {
    status: "filled",
    filledNotional: "100.5",
  });
  assertHas(venue.latest(own), {
    status: "cancelled",
    reasonCode: "self_trade",
    filledQty: "0",
  });
  assert.equal(bots.available("SOL"), "1");
});

test("queue places survive a restart, a fired stop's being the time that it fired", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const stop = ana.perp(5).buy("1", { triggerPrice: "101", price: "100" });
  const limit = ben.perp(5).buy("1", { price: "100" });
  venue.setIndex("101");

  venue.restart();
  venue.setIndex("101");
  dealer.perp(1).sell("1.5");

  assert.equal(venue.latest(limit).filledQty, "1");
  assert.equal(venue.latest(stop).filledQty, "0.5");
});
