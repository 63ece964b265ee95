import assert from "node:assert/strict";
import { test } from "node:test";
import { PERP_SOL, assertHas, openVenue } from "./support/index.js";

const amend = (customer, { id }, changes) =>
  customer.send("amendOrder", { orderId: id, ...changes });

for (const [what, changes, keepsPlace] of [
  ["a smaller quantity", [{ quantity: "1" }], true],
  ["the same terms", [{ price: "99", quantity: "2" }], true],
  ["a larger quantity", [{ quantity: "3" }], false],
  [
    "a price that leaves and returns",
    [{ price: "98" }, { price: "99" }],
    false,
  ],
]) {
  test(`with ${what} an order ${keepsPlace ? "keeps" : "loses"} its place, also after a reload`, () => {
    const { venue, dealer, ana, ben } = openVenue();
    const order = ana.spot.buy("2", { price: "99" });
    ben.spot.buy("2", { price: "99" });

    for (const change of changes)
      assert.equal(amend(ana, order, change).id, order.id);
    venue.reload();
    dealer.spot.sell("1");

    assert.equal(venue.latest(order).filledQty, keepsPlace ? "1" : "0");
  });
}

test("the quantity is the new total, and the order's own hold helps to pay for it", () => {
  const { venue, dealer, ana } = openVenue();
  const order = ana.spot.buy("9", { price: "99" });
  dealer.spot.sell("4");

  assertHas(amend(ana, order, { quantity: "10" }), {
    filledQty: "4",
    hold: "594.297",
  });
  assert.deepEqual(venue.book().bids, [["99", "6"]]);

  for (const [code, field, changes] of [
    ["insufficient_funds", "quantity", { quantity: "11" }],
    ["insufficient_funds", "price", { price: "104" }],
    ["below_filled", "quantity", { quantity: "4" }],
    ["price_out_of_band", "price", { price: "120" }],
    ["not_editable", "triggerPrice", { triggerPrice: "90" }],
    ["invalid_request", undefined, {}],
  ]) {
    assert.equal(
      venue.refuses(code, () => amend(ana, order, changes)).field,
      field,
    );
  }
  assert.deepEqual(venue.book().bids, [["99", "6"]]);
});

test("an order that is moved across the spread trades, unless it is post-only", () => {
  const { venue, dealer, ana } = openVenue();
  dealer.spot.sell("1", { price: "100" });
  const passive = ana.spot.buy("1", { price: "98", timeInForce: "post_only" });
  const order = ana.margin(5).buy("2", { price: "99" });

  venue.refuses("would_trade", () => amend(ana, passive, { price: "100" }));
  assertHas(amend(ana, order, { price: "100.5" }), {
    filledNotional: "100",
    loanHold: "80.4",
  });
});

test("an entry cannot be moved past its own stops", () => {
  const { venue, ana } = openVenue();
  const limit = ana.perp(5).buy("1", { price: "99", stopLoss: "97" });
  const stop = ana.perp(5).buy("1", { triggerPrice: "102", takeProfit: "104" });
  const fieldOf = (order, changes) =>
    venue.refuses("stop_on_wrong_side", () => amend(ana, order, changes)).field;

  assert.equal(fieldOf(limit, { price: "96" }), "price");
  assert.equal(fieldOf(stop, { triggerPrice: "105" }), "triggerPrice");
});

test("an order at the position cap can move, but not grow", () => {
  const { venue, ana } = openVenue();
  venue.send("saveInstrument", {
    instrument: { ...PERP_SOL, maxPositionSize: "5" },
  });
  const order = ana.perp(5).buy("5", { price: "99" });

  assert.equal(amend(ana, order, { price: "98" }).price, "98");
  venue.refuses("position_too_large", () =>
    amend(ana, order, { quantity: "6" }),
  );
});

test("a waiting stop's price and quantity can change, unless it follows a position", () => {
  const { venue, ana, ben } = openVenue();
  const stop = ana.spot.sell("1", { triggerPrice: "98", price: "98" });
  amend(ana, stop, { price: "99", quantity: "2" });
  ben.spot.sellToDealer("1", "98");
  assert.deepEqual(venue.book().asks, [["99", "2"]]);

  amend(ana, stop, { price: "101" });
  assert.deepEqual(venue.book().asks, [["101", "2"]]);

  ana.perp(5).buyFromDealer("1", "100");
  const attached = ana.attach({ triggerPrice: "90" });
  venue.refuses("not_editable", () =>
    amend(ana, attached, { quantity: "0.5" }),
  );
});
