import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_OPEN_ORDERS } from "@tare/rules";
import {
  PERP_SOL,
  SPOT_SOL,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";

test("buy prices round down to the tick, sell prices up, and quantities down", () => {
  const { ana } = openVenue();

  assertHas(ana.spot.buy("1.0019", { price: "99.999" }), {
    price: "99.99",
    quantity: "1.001",
  });
  assertHas(ana.spot.sell("1.0019", { price: "100.001" }), {
    price: "100.01",
    quantity: "1.001",
  });
});

test("the minimum notional is judged after rounding", () => {
  const { venue, ana } = openVenue();

  venue.refuses("below_min_notional", () =>
    ana.spot.buy("0.1009", { price: "99.999" }),
  );
  assert.equal(ana.spot.buy("0.1", { price: "100" }).status, "new");
});

test("selling a balance of 0.29 in lots of 0.01 leaves exactly nothing", () => {
  const { venue } = openVenue();
  venue.send("saveInstrument", {
    instrument: { symbol: SPOT_SOL.symbol, lotSize: "0.01" },
  });
  const ana = venue.customer({ SOL: "0.29" });

  assert.equal(ana.spot.sellToDealer("0.29", "100").filledQty, "0.29");
  assert.deepEqual([ana.available("SOL"), ana.locked("SOL")], ["0", "0"]);
});

test("an order that is one unit short is refused, and the reason has both figures", () => {
  const { venue } = openVenue();
  const ana = venue.customer({ USDT: "100.04999999" });

  const { reason } = venue.refuses("insufficient_funds", () =>
    ana.spot.buy("1", { price: "100" }),
  );

  assert.equal(
    reason,
    "Not enough USDT: this needs 100.05 and 100.04999999 is available.",
  );
});

test("the band is 5% around the index for spot and margin, and 3% around the mark for perps", () => {
  const { venue, ana } = openVenue();
  const edges = [
    [ana.spot.buy, "105", "105.01"],
    [ana.margin(2).sell, "95", "94.99"],
    [ana.perp(2).buy, "103", "103.01"],
    [ana.perp(2).sell, "97", "96.99"],
  ];

  for (const [place, inside, outside] of edges) {
    venue.refuses("price_out_of_band", () => place("1", { price: outside }));
    assert.equal(place("1", { price: inside }).status, "new");
  }
});

test("passive orders may rest anywhere", () => {
  const { venue, ana } = openVenue();

  ana.spot.buy("1000", { price: "0.01" });
  ana.spot.sell("1", { price: "1000000" });

  assert.deepEqual(venue.book(), {
    bids: [["0.01", "1000"]],
    asks: [["1000000", "1"]],
  });
});

test("a spot book has no band without a fresh index", () => {
  const { venue, ana } = openVenue();
  venue.letIndexGoStale();

  assert.equal(ana.spot.buy("1", { price: "200" }).status, "new");
});

const UNSOUND_ORDERS = [
  ["a price below one tick", { price: "0.009" }, "invalid_price"],
  ["a negative quantity", { quantity: "-1" }, "below_min_notional"],
  ["a market order with a price", { type: "market" }, "invalid_request"],
  [
    "a limit order with a trigger",
    { type: "limit", triggerPrice: "90" },
    "invalid_request",
  ],
  ["a stop with no trigger", { type: "stop" }, "invalid_request"],
  ["a trigger of zero", { type: "stop", triggerPrice: "0" }, "invalid_price"],
  [
    "a post-only market order",
    { price: null, timeInForce: "post_only" },
    "invalid_request",
  ],
  ["a spot order with leverage", { leverage: 2 }, "leverage_too_high"],
  ["margin at 6x", { mode: "margin", leverage: 6 }, "leverage_too_high"],
  [
    "a perp at 21x",
    { symbol: PERP_SOL.symbol, mode: "perp", leverage: 21 },
    "leverage_too_high",
  ],
  ["zero leverage", { mode: "margin", leverage: 0 }, "invalid_request"],
  ["negative leverage", { mode: "margin", leverage: -2 }, "invalid_request"],
  ["fractional leverage", { mode: "margin", leverage: 1.5 }, "invalid_request"],
  ["perp mode on a spot book", { mode: "perp" }, "invalid_mode"],
  [
    "margin on TARE",
    { symbol: "SPOT_TARE_USDT", mode: "margin" },
    "invalid_mode",
  ],
  ["reduce-only with no position", { reduceOnly: true }, "nothing_to_reduce"],
  ["an unknown market", { symbol: "SPOT_NONE_USDT" }, "not_found"],
];

for (const [what, terms, code] of UNSOUND_ORDERS) {
  test(`${what} is refused`, () => {
    const { venue, ana } = openVenue();

    venue.refuses(code, () => ana.spot.buy("1", { price: "100", ...terms }));
  });
}

test("a level too large to count exactly is refused, and blocks no other price", () => {
  const { venue, ana } = openVenue();
  const whale = venue.customer({ USDT: "1000000000000" });
  whale.spot.buy("9007199254740.991", { price: "0.01" });

  venue.refuses("order_too_large", () =>
    ana.spot.buy("1000", { price: "0.01" }),
  );
  assert.equal(ana.spot.buy("1", { price: "100" }).status, "new");
});

test("a subaccount at its limit of open orders can still trade at market", () => {
  const { venue, dealer, ana } = openVenue();
  for (let count = 0; count < MAX_OPEN_ORDERS; count += 1)
    dealer.spot.buy("1", { price: "90" });
  ana.spot.sell("1", { price: "100" });

  venue.refuses("open_order_limit", () =>
    dealer.spot.buy("1", { price: "90" }),
  );
  venue.refuses("open_order_limit", () =>
    dealer.spot.sell("1", { triggerPrice: "90" }),
  );
  assert.equal(dealer.spot.buy("1").status, "filled");
});

test("another user's order or subaccount is not found, and an API key keeps to its subaccount", () => {
  const { venue, ana, ben } = openVenue();
  const order = ana.spot.buy("1", { price: "100" });
  const keySubaccountId = ana.newSubaccount("Bots").subaccountId;

  venue.refuses("not_found", () => ben.cancel(order));
  venue.refuses("not_found", () =>
    ben.spot.buy("1", { price: "100", subaccountId: ana.subaccountId }),
  );
  venue.refuses("forbidden", () =>
    ana.send("cancelOrder", { orderId: order.id, keySubaccountId }),
  );
});

test("cancel-all takes a subaccount's orders and stops, in one market if it names one", () => {
  const { ana } = openVenue();
  const limit = ana.spot.buy("1", { price: "99" });
  const stop = ana.spot.sell("1", { triggerPrice: "90" });
  const perp = ana.perp(5).buy("1", { price: "99" });
  const cancelAll = (fields) =>
    columns(ana.send("cancelAllOrders", fields), "id").flat();

  assert.deepEqual(cancelAll({ symbol: PERP_SOL.symbol }), [perp.id]);
  assert.deepEqual(cancelAll(), [limit.id, stop.id]);
  assert.equal(ana.available(), "1000");
});

test("a batch cancels first, and answers for each part by itself", () => {
  const { ana } = openVenue();
  const old = ana.spot.buy("9", { price: "99" });
  const { subaccountId, symbol, mode, side, type, quantity } = old;
  const next = {
    subaccountId,
    symbol,
    mode,
    side,
    type,
    quantity,
    price: "100",
  };

  const { cancel, place } = ana.send("batchOrders", {
    cancel: [old.id, old.id],
    place: [next, next],
  });

  assert.deepEqual(
    [...cancel, ...place].map(
      ({ order, error }) => order?.status ?? error.code,
    ),
    ["cancelled", "not_found", "new", "insufficient_funds"],
  );
  assert.equal(ana.locked(), "900.45");
});
