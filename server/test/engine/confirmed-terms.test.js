import assert from "node:assert/strict";
import { test } from "node:test";
import {
  SPOT_SOL,
  SPOT_TARE,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";

test("a market order is refused when nothing is left within its confirmed limit", () => {
  const { venue, dealer, ana } = openVenue();
  const { symbol } = SPOT_TARE;
  venue.deposit(dealer.subaccountId, { TARE: "1000" });
  dealer.quote({ symbol, asks: [["0.25", "100"]] });
  dealer.spot.sell("100", { symbol, price: "9" });
  venue.wait(5000);

  const { params } = venue.refuses("no_liquidity", () =>
    ana.spot.buy("100", { symbol, worstPrice: "0.2525" }),
  );

  assert.deepEqual(params, { case: "worst_price", worstPrice: "0.2525" });
});

test("a market order stops at its confirmed limit, which never widens the exchange's own", () => {
  const { dealer, ana } = openVenue();
  for (const price of ["100", "100.5", "100.51", "101.52"])
    dealer.spot.sell("1", { price });

  assertHas(ana.spot.buy("3", { worstPrice: "100.509" }), {
    status: "cancelled",
    filledNotional: "200.5",
    worstPrice: "100.5",
  });
  assertHas(ana.spot.buy("2", { worstPrice: "104" }), {
    filledNotional: "100.51",
    worstPrice: "101.51",
  });
});

test("a close keeps to its confirmed limit", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("2", "100");
  for (const price of ["99", "98"]) dealer.perp(1).buy("1", { price });
  const close = (worstPrice) =>
    ana.send("closePosition", { positionId: ana.position.id, worstPrice });

  venue.refuses("no_liquidity", () => close("99.01"));
  assertHas(close("98.01"), { status: "cancelled", filledNotional: "99" });
});

test("the owner's own order is nothing to fill a confirmed order with, and stays", () => {
  const { venue, dealer, ana } = openVenue();
  ana.spot.sell("1", { price: "100" });
  dealer.spot.sell("1", { price: "100.6" });

  venue.refuses("no_liquidity", () =>
    ana.spot.buy("1", { worstPrice: "100.5" }),
  );
  assert.equal(ana.spot.buy("1", { worstPrice: "100.6" }).status, "filled");
});

test("a stop that the price has passed on its way is refused, not turned around", () => {
  const { venue, ana, ben } = openVenue();
  const stopLoss = { triggerPrice: "99.9", triggerDirection: "falling" };

  ben.spot.sellToDealer("1", "99.85");
  const { params } = venue.refuses("would_trigger", () =>
    ana.spot.sell("1", stopLoss),
  );
  assert.deepEqual(params, { price: "99.85" });

  ben.spot.sellToDealer("1", "99.91");
  assertHas(ana.spot.sell("1", stopLoss), stopLoss);
});

test("a limit or a direction that would protect nothing is refused by name", () => {
  const { venue, ana } = openVenue();
  const fieldRefused = (terms) =>
    venue.refuses("invalid_request", () => ana.spot.sell("1", terms)).field;

  assert.deepEqual(
    [
      { price: "101", worstPrice: "100" },
      { triggerPrice: "99", worstPrice: "98" },
      { price: "101", triggerDirection: "rising" },
      { trailDelta: "1", triggerDirection: "rising" },
    ].map(fieldRefused),
    ["worstPrice", "worstPrice", "triggerDirection", "triggerDirection"],
  );
});

for (const steps of [undefined, 1]) {
  test(`stops fire between the orders of a batch${steps ? " that runs out of steps" : ""}`, () => {
    const { venue, dealer, ana } = openVenue();
    const eve = venue.customer({ USDT: "10000", SOL: "100" });
    dealer.spot.buy("1", { price: "99.9" });
    dealer.spot.buy("10", { price: "99.8" });
    const stop = ana.spot.sell("10", { triggerPrice: "99.9" });

    const place = [
      ["sell", "1", "99.9", "ioc"],
      ["sell", "10", "99.8", "ioc"],
      ["buy", "10", "95", "gtc"],
    ].map(([side, quantity, price, timeInForce]) => ({
      subaccountId: eve.subaccountId,
      symbol: SPOT_SOL.symbol,
      mode: "spot",
      type: "limit",
      side,
      quantity,
      price,
      timeInForce,
    }));
    eve.send("batchOrders", { cancel: [], place, steps });

    assert.equal(venue.latest(stop).filledNotional, "998");
    assert.deepEqual(columns(eve.rows("orders"), "status", "filledQty"), [
      ["filled", "1"],
      ["cancelled", "0"],
      ["new", "0"],
    ]);
  });
}
