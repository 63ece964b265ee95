import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, columns, openVenue } from "./support/index.js";

function withLong() {
  const scene = openVenue();
  scene.ana.perp(5).buyFromDealer("1", "100");

  return scene;
}

/** How many times the customer's stops have fired, after each price. */
const firingsAlong = (venue, customer, prices) =>
  prices.map((price) => {
    venue.setIndex(price);
    return customer.notices("stop_triggered").length;
  });

test("a 2% trailing stop on a long fires once, 2% below the peak", () => {
  const { venue, ana } = withLong();
  assertHas(ana.attach({ trailDelta: "2" }), {
    type: "trailing_stop",
    side: "sell",
    triggerPrice: "98",
  });

  assert.deepEqual(
    firingsAlong(venue, ana, ["100", "110", "108", "107.81", "107.8", "107"]),
    [0, 0, 0, 0, 1, 1],
  );
});

test("a 2% trailing stop on a short fires once, 2% above the trough", () => {
  const { venue, ana } = openVenue();
  ana.perp(5).sellToDealer("1", "100");
  ana.attach({ trailDelta: "2" });

  assert.deepEqual(
    firingsAlong(venue, ana, ["100", "90", "91.79", "91.8", "92"]),
    [0, 0, 0, 1, 1],
  );
});

test("the trail is between 0.1% and 10%", () => {
  const { venue, ana } = withLong();

  venue.refuses("invalid_trail_delta", () =>
    ana.attach({ trailDelta: "0.09" }),
  );
  venue.refuses("invalid_trail_delta", () =>
    ana.attach({ trailDelta: "10.01" }),
  );
  assert.equal(ana.attach({ trailDelta: "0.1" }).triggerPrice, "99.9");
  assert.equal(ana.attach({ trailDelta: "10" }).triggerPrice, "90");
});

test("the peak survives a restart and is kept when the trail is edited", () => {
  const { venue, ana } = withLong();
  const { id: orderId } = ana.attach({ trailDelta: "5" });
  venue.setIndex("110");

  venue.restart();
  venue.setIndex("108");

  venue.refuses("would_trigger", () =>
    ana.send("amendOrder", { orderId, trailDelta: "1" }),
  );
  assertHas(ana.send("amendOrder", { orderId, trailDelta: "3" }), {
    peakPrice: "110",
    triggerPrice: "106.7",
  });
});

test("a position has one stop-loss, one take-profit and one trailing stop", () => {
  const { ana } = withLong();

  for (const triggerPrice of ["95", "110", "96", "120"])
    ana.attach({ triggerPrice });
  ana.attach({ trailDelta: "2" });

  const waiting = ana.rows("orders").filter(({ status }) => status === "new");
  assert.deepEqual(columns(waiting, "type", "triggerPrice"), [
    ["stop", "96"],
    ["stop", "120"],
    ["trailing_stop", "98"],
  ]);
});

test("a stop-loss that names its direction is refused once the price has passed it", () => {
  const { venue, ana } = withLong();
  const stopLoss = { triggerPrice: "99", triggerDirection: "falling" };
  ana.attach({ triggerPrice: "110" });

  venue.setIndex("98");
  venue.refuses("would_trigger", () => ana.attach(stopLoss));

  venue.setIndex("100");
  assertHas(ana.attach(stopLoss), stopLoss);
});

test("an attached stop follows the position's size and ends with it", () => {
  const { venue, ana } = withLong();
  const stop = ana.attach({ triggerPrice: "95" });

  ana.perp(5).buyFromDealer("2", "100");
  assert.equal(venue.latest(stop).quantity, "3");

  ana.perp(5).sellToDealer("2.5", "100");
  assert.equal(venue.latest(stop).quantity, "0.5");

  ana.perp(5).sellToDealer("1", "100");
  assertHas(venue.latest(stop), {
    status: "cancelled",
    reasonCode: "position_closed",
  });
});

test("an attached stop keeps trying on later prices, also after a restart", () => {
  const { venue, dealer, ana } = withLong();
  const stop = ana.attach({ triggerPrice: "95" });

  venue.setIndex("95");
  assert.equal(venue.latest(stop).status, "triggered");
  venue.refuses("not_editable", () => ana.attach({ triggerPrice: "90" }));

  dealer.perp(1).buy("0.95", { price: "95" });
  venue.setIndex("96");
  assert.equal(venue.latest(stop).status, "partially_filled");

  dealer.perp(1).buy("1", { price: "96" });
  venue.restart();
  venue.setIndex("96");
  assert.equal(venue.latest(stop).status, "filled");
  assert.equal(ana.position.status, "closed");
});
