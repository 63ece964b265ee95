// A release may bring other fees than those that resting orders were held for.

import assert from "node:assert/strict";
import { test } from "node:test";
import { TIERS, parseUnits, workOutFill } from "@tare/rules";
import { toDecimals, toUnits } from "./support/decimals.js";
import { assertHas, columns, openVenue } from "./support/index.js";

function changeTakerFee(t, rate) {
  const [tier] = TIERS;
  const { takerFeeRate } = tier;

  tier.takerFeeRate = parseUnits(rate);
  t.after(() => Object.assign(tier, { takerFeeRate }));
}

test("holds are refitted after a load, and an order that cannot be covered is cancelled", (t) => {
  const { venue, ana } = openVenue();
  const poor = venue.customer({ USDT: "100.05" });
  ana.spot.buy("9", { price: "100" });
  ana.perp(10).buy("1", { price: "100" });
  poor.spot.buy("1", { price: "100" });

  changeTakerFee(t, "0.001");
  venue.restart();

  assert.deepEqual(columns(ana.rows("orders"), "hold"), [["900.9"], ["10.1"]]);
  assert.equal(ana.locked(), "911");
  assert.equal(poor.available(), "100.05");
  assert.deepEqual(
    columns(poor.notices("order_cancelled"), "reasonCode", "reasonParams"),
    [["fee_not_covered", { case: "raised" }]],
  );
});

test("an order that trades before its turn to be refitted pays its whole fee", (t) => {
  const { venue, ana, ben } = openVenue();
  const order = ana.spot.buy("9", { price: "100" });

  changeTakerFee(t, "0.001");
  venue.finishesWork = false;
  venue.restart();
  ben.spot.sell("0.2", { price: "100" });

  assertHas(venue.latest(order), { fee: "0.006", hold: "880.88" });
});

test("a hold that is too small makes no fee negative", () => {
  const order = {
    mode: "spot",
    side: "buy",
    leverage: 1,
    limitPrice: "100",
    remaining: "9",
    heldQuantity: "9",
    hold: "900.45",
    tier: { ...TIERS[0], takerFeeRate: "0.001" },
  };

  const fill = workOutFill(...toUnits([order, "100", "0.1", "0.0003"]));

  assertHas(toDecimals(fill), { fee: "0", hold: "890.45" });
});
