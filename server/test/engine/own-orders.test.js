import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_SETTINGS, TIERS, previewOrder } from "@tare/rules";
import { toDecimals, toUnits } from "./support/decimals.js";
import { SPOT_SOL, assertHas, columns, openVenue } from "./support/index.js";

/** What the form would show for a market buy. */
function previewBuy(venue, { userId, subaccountId }, terms, position = null) {
  const { bids, asks } = venue.book();
  const market = {
    ...venue.prices(),
    instrument: { ...SPOT_SOL, status: "trading", maxPositionSize: null },
    settings: DEFAULT_SETTINGS,
    bids,
    asks,
    bestBid: null,
    bestAsk: asks[0][0],
  };
  const account = {
    tier: TIERS[0],
    position,
    available: "1000",
    openOrders: venue.rows("orders").filter((row) => row.userId === userId),
  };
  const request = { subaccountId, side: "buy", type: "market", ...terms };

  return toDecimals(previewOrder(...toUnits([request, market, account])));
}

test("the preview leaves out the owner's order that would be cancelled, and the owner is told", () => {
  const { venue, dealer, ana } = openVenue();
  const savings = ana.newSubaccount("Savings", { SOL: "5" });
  const met = savings.spot.sell("1", { price: "100" });
  dealer.spot.sell("0.5", { price: "100" });
  dealer.spot.sell("1", { price: "100.4" });
  const spared = savings.spot.sell("1", { price: "100.5" });

  const preview = previewBuy(venue, ana, { mode: "spot", quantity: "1" });
  assertHas(preview, {
    notional: "100.2",
    selfTrades: [met],
    madeReduceOnly: [],
  });

  assert.equal(ana.spot.buy("1").filledNotional, "100.2");
  assert.equal(venue.latest(spared).status, "new");
  assert.deepEqual(
    columns(
      ana.notices("order_cancelled"),
      "orderId",
      "subaccountId",
      "reasonCode",
    ),
    [[met.id, savings.subaccountId, "self_trade"]],
  );
});

test("a resting margin short that a long cuts down is foretold, told, and keeps what it was placed for", () => {
  const { venue, dealer, ana } = openVenue();
  const further = ana.margin(5).sell("1", { price: "111" });
  const short = ana.margin(5).sell("20", { price: "110" });
  ana.spot.sell("1", { price: "109" });
  dealer.spot.sell("1", { price: "100" });

  const preview = previewBuy(venue, ana, {
    mode: "margin",
    leverage: 5,
    quantity: "1",
  });
  assert.deepEqual(preview.madeReduceOnly, [
    { order: short, quantity: "1" },
    { order: further, quantity: "0" },
  ]);

  ana.margin(5).buy("1");
  venue.restart();

  assertHas(ana.cancel(short), {
    reduceOnly: true,
    quantity: "1",
    originalQuantity: "20",
  });
  assert.deepEqual(
    columns(
      ana.notices("order_reduced"),
      "orderId",
      "quantity",
      "originalQuantity",
    ),
    [[short.id, "1", "20"]],
  );
  assert.deepEqual(
    columns(ana.notices("order_cancelled"), "orderId", "reasonCode"),
    [[further.id, "nothing_to_reduce"]],
  );
});

test("reducing a margin short foretells no change to an order that would add to it", () => {
  const { venue, dealer, ana } = openVenue();
  ana.margin(5).sell("1", { price: "110" });
  dealer.spot.sell("1", { price: "100" });
  const short = {
    side: "short",
    size: "2",
    cost: "200",
    margin: "40",
    postedMargin: "40",
  };

  const preview = previewBuy(
    venue,
    ana,
    { mode: "margin", quantity: "1" },
    short,
  );

  assertHas(preview, { reduceOnly: true, madeReduceOnly: [] });
});
