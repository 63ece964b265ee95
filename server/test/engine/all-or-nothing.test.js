import assert from "node:assert/strict";
import { test } from "node:test";
import {
  PERP_SOL,
  SPOT_SOL,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";

const FOK = { timeInForce: "fok" };
const ON_PERP = { symbol: PERP_SOL.symbol, mode: "perp" };

/** Each buys 1 SOL at market unless its terms say otherwise. Gives each status, or the code of its refusal. */
function buyInBatch(customer, ...terms) {
  const place = terms.map((each) => ({
    subaccountId: customer.subaccountId,
    symbol: SPOT_SOL.symbol,
    mode: "spot",
    side: "buy",
    type: "market",
    quantity: "1",
    ...each,
  }));

  return customer
    .send("batchOrders", { cancel: [], place })
    .place.map(({ order, error }) => error?.code ?? order.status);
}

test("fill-or-kill fills whole or changes nothing, and its owner's orders do not count", () => {
  const { venue, dealer, ana } = openVenue();
  ana.spot.sell("1", { price: "100" });
  dealer.spot.sell("2", { price: "100.1" });

  venue.refuses("no_liquidity", () => ana.spot.buy("3", FOK));
  venue.refuses("no_liquidity", () =>
    ana.spot.buy("2", { price: "100", ...FOK }),
  );
  assertHas(ana.spot.buy("2", { price: "101", ...FOK }), {
    status: "filled",
    ...FOK,
  });
});

test("it is not sliced, so no maker can leave it half filled", () => {
  const { venue, dealer, ana, ben } = openVenue();
  for (const price of ["100.1", "100.2", "100.3"])
    dealer.spot.sell("1", { price });
  ben.spot.buy("1", { triggerPrice: "100.1" });
  venue.stepsPerCommand = 1;
  venue.finishesWork = false;

  assert.equal(ana.spot.buy("3", FOK).status, "filled");
});

test("one that had to queue is tried again at its turn", () => {
  const { venue, dealer, ana, ben } = openVenue();
  for (const price of ["100.1", "100.2", "100.3"])
    dealer.spot.sell("1", { price });
  venue.stepsPerCommand = 1;
  venue.finishesWork = false;
  ben.spot.buy("2");
  const order = ana.spot.buy("2", FOK);

  venue.finishesWork = true;
  venue.wait(1);

  assertHas(venue.latest(order), {
    status: "cancelled",
    filledQty: "0",
    reasonCode: "no_liquidity",
  });
});

test("it does not count on makers that would be dismissed", () => {
  const { venue, ana, ben } = openVenue();
  ben.perp(20).buy("1", { price: "100" });
  venue.setIndex("95");
  venue.refuses("no_liquidity", () =>
    ana.perp(5).sell("1", { price: "100", ...FOK }),
  );

  venue.setIndex("100");
  ben.perp(5).buy("2", { price: "99.9" });
  venue.send("saveInstrument", {
    instrument: { ...PERP_SOL, maxPositionSize: "2.5" },
  });
  ben
    .newSubaccount("Other", { USDT: "100" })
    .quote({ symbol: PERP_SOL.symbol, asks: [["101", "1"]], leverage: 5 });
  ana.perp(5).buy("1");
  venue.refuses("no_liquidity", () => ana.perp(5).sell("2", FOK));
});

for (const mode of ["perp", "margin"]) {
  test(`a ${mode} position is reversed whole with its own margin, once`, () => {
    const { venue, dealer } = openVenue();
    const book = mode === "perp" ? dealer.perp(1) : dealer.spot;
    const cleo = venue.customer({ USDT: "41" });
    cleo[mode](5).buyFromDealer("2", "100");
    const stop = cleo.attach({ triggerPrice: "90" });
    const positionId = cleo.position.id;
    const reverse = (terms) => () =>
      cleo.send("reversePosition", { positionId, ...terms });

    book.buy("3", { price: "100" });
    venue.refuses("no_liquidity", reverse());
    book.buy("1", { price: "99.8" });
    venue.refuses("no_liquidity", reverse({ worstPrice: "99.9" }));
    venue.refuses("position_changed", reverse({ size: "1" }));
    venue.refuses("insufficient_funds", reverse({ leverage: 2 }));

    reverse({ size: "2", worstPrice: "99.5" })();

    assertHas(cleo.position, {
      side: "short",
      size: "2",
      entryPrice: "99.9",
      leverage: 5,
    });
    assert.equal(venue.latest(stop).status, "cancelled");
    venue.refuses("not_found", reverse());
  });
}

test("a close at a limit rests, holds nothing and ends with the position", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("2", "100");
  const order = ana.send("closePosition", {
    positionId: ana.position.id,
    quantity: "1",
    price: "105",
  });
  assertHas(order, {
    type: "limit",
    status: "new",
    reduceOnly: true,
    hold: "0",
  });

  venue.reload();
  dealer.quote({ symbol: PERP_SOL.symbol, bids: [["100", "2"]] });
  ana.close();

  assert.equal(venue.latest(order).reasonCode, "position_closed");
});

test("closing several positions gives each its own outcome", () => {
  const { dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("1", "100");
  ana.margin(5).buyFromDealer("1", "100");
  dealer.perp(1).buy("1", { price: "98" });
  dealer.spot.buy("1", { price: "99.5" });

  const [perp, margin] = ana.send("closePositions", {
    positions: ana
      .rows("positions")
      .map(({ id }) => ({ id, worstPrice: "99" })),
  });

  assert.deepEqual(
    [perp.error.code, margin.order.status],
    ["no_liquidity", "filled"],
  );
  assert.deepEqual(columns(ana.rows("positions"), "status"), [
    ["open"],
    ["closed"],
  ]);
});

test("a batch cannot chain fill-or-kill orders beyond one command's work", () => {
  const { venue, dealer, ana } = openVenue();
  dealer.spot.sell("2", { price: "100" });
  venue.stepsPerCommand = 1;

  assert.deepEqual(buyInBatch(ana, FOK, FOK), ["filled", "market_busy"]);
});

test("nor by joining another market's line in between", () => {
  const { venue, dealer, ana, ben } = openVenue();
  dealer.spot.sell("2", { price: "100" });
  for (const price of ["100", "100.1"]) dealer.perp(1).sell("1", { price });
  venue.stepsPerCommand = 1;
  venue.finishesWork = false;
  ben.perp(5).buy("2");

  assert.deepEqual(
    buyInBatch(ana, FOK, { ...ON_PERP, type: "limit", price: "99" }, FOK),
    ["filled", "new", "market_busy"],
  );
});

test("a trial that fails spends a batch's steps too", () => {
  const { venue, ana, ben } = openVenue();
  for (const price of ["100.1", "100.2", "100.3", "100.4"])
    ben.margin(2).sell("1", { price });
  venue.letIndexGoStale();
  venue.stepsPerCommand = 1;

  assert.deepEqual(buyInBatch(ana, FOK, FOK), ["no_liquidity", "market_busy"]);
});
