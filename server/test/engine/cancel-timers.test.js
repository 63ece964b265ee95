import assert from "node:assert/strict";
import { test } from "node:test";
import { Venue } from "./support/venue.js";

function armedMaker(venue = new Venue()) {
  const ana = venue.customer({ USDT: "100000", SOL: "10" });
  const order = ana.spot.buy("1", { price: "99" });
  ana.send("cancelAfter", { timeoutMs: 5000 });

  return { venue, ana, order };
}

const endOf = (venue, order) => {
  const { status, reasonCode } = venue.latest(order);

  return [status, reasonCode];
};

test("a switch cancels at its time, once, spares protective stops and tells the owner", () => {
  const { venue, ana, order } = armedMaker();
  const other = ana.newSubaccount("Other", { USDT: "100" });
  ana.spot.buyFromDealer("1", "100");
  const ended = [order, ana.spot.buy("1", { triggerPrice: "105" })];
  const spared = [
    ana.spot.sell("1", { triggerPrice: "95" }),
    other.spot.buy("1", { price: "98" }),
  ];

  venue.wait(4999);
  assert.deepEqual(endOf(venue, order), ["new", null]);

  venue.wait(1);
  spared.push(ana.spot.buy("1", { price: "99" }));
  venue.wait(10_000);

  for (const each of ended)
    assert.deepEqual(endOf(venue, each), ["cancelled", "cancel_after"]);
  for (const each of spared)
    assert.deepEqual(endOf(venue, each), ["new", null]);
  assert.deepEqual(ana.notices("orders_timed_out"), [
    {
      subaccountId: ana.subaccountId,
      orderCount: 2,
      cancelAt: "2027-01-06T09:30:05.000Z",
    },
  ]);
});

test("a call in time puts a switch off or disarms it, also across a reload", () => {
  const { venue, ana, order } = armedMaker();

  venue.wait(4000);
  ana.send("cancelAfter", { timeoutMs: 5000 });
  venue.reload();
  venue.wait(4000);
  assert.equal(ana.send("cancelAfter", { timeoutMs: 0 }).cancelAt, null);
  venue.reload();
  venue.wait(10_000);

  assert.deepEqual(endOf(venue, order), ["new", null]);
});

const FIRST_AFTER_AN_OUTAGE = {
  "a taker": ({ dealer }) => dealer.spot.sell("1", { price: "99" }),
  "a fill-or-kill order": ({ dealer }) =>
    assert.throws(
      () => dealer.spot.sell("1", { price: "99", timeInForce: "fok" }),
      { code: "no_liquidity" },
    ),
  "a renewal": (venue, ana) => ana.send("cancelAfter", { timeoutMs: 5000 }),
};

for (const [what, act] of Object.entries(FIRST_AFTER_AN_OUTAGE)) {
  test(`a switch whose time passed in an outage cancels, though ${what} comes first`, () => {
    const { venue, ana, order } = armedMaker();
    venue.nowMs += 5000;
    venue.reload();

    act(venue, ana);

    assert.deepEqual(endOf(venue, order), ["cancelled", "cancel_after"]);
    assert.deepEqual(ana.rows("fills"), []);
  });
}

test("an order that is placed after the time stays, though the switch fires later", () => {
  const { venue, ana, order } = armedMaker();
  venue.nowMs += 5000;

  const later = ana.spot.buy("1", { price: "98" });

  assert.deepEqual(endOf(venue, order), ["cancelled", "cancel_after"]);
  assert.deepEqual(endOf(venue, later), ["new", null]);
});

test("many switches fire in slices", () => {
  const venue = new Venue();
  const makers = [1, 2, 3].map(() => armedMaker(venue));
  venue.finishesWork = false;
  venue.wait(5000);

  venue.step();

  assert.deepEqual(
    makers.map(({ order }) => venue.latest(order).status),
    ["cancelled", "new", "new"],
  );
});

test("a switch with nothing to cancel is silent, and one goes with its subaccount", () => {
  const venue = new Venue();
  const ana = venue.customer();
  const spare = ana.newSubaccount("Spare");
  for (const each of [ana, spare])
    each.send("cancelAfter", { timeoutMs: 1000 });

  spare.send("deleteSubaccount");
  venue.reload();
  venue.wait(1000);

  assert.deepEqual(venue.lastRecords.cancelTimers, [
    { subaccountId: ana.subaccountId, cancelAt: null },
  ]);
  assert.deepEqual(ana.notices("orders_timed_out"), []);
});
