import assert from "node:assert/strict";
import { test } from "node:test";
import {
  PERP_SOL,
  SPOT_SOL,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";

const { symbol } = PERP_SOL;
const LADDER = { symbol, bids: [["93.45", "10"]], asks: [["93.55", "10"]] };

/** Ana is long at 20x, Ben is a healthy short, and Cleo is long with a stop at 97. The dealer quotes. */
function withOpenMarket() {
  const scene = openVenue();
  const { venue, dealer, ana, ben } = scene;
  const cleo = venue.customer();

  ben.perp(2).sell("2", { price: "100" });
  ana.perp(20).buy("1");
  cleo.perp(2).buy("1");
  const stop = cleo.perp(1).sell("1", { triggerPrice: "97", reduceOnly: true });
  dealer.quote({ symbol, bids: [["99.95", "10"]], asks: [["100.05", "10"]] });

  return { ...scene, stop };
}

const EMPTYINGS = {
  "a halt"(venue) {
    venue.send("haltMarket", { symbol });
    venue.setIndex("93.5");
    venue.send("resumeMarket", { symbol });
  },
  "a reload": (venue) => venue.restart(),
  "a stale index": (venue) => venue.letIndexGoStale(),
  "a jump beyond the band"() {},
};

for (const [cause, empty] of Object.entries(EMPTYINGS)) {
  test(`after ${cause}, the provider's first bid takes both a liquidation and a stop`, () => {
    const { venue, dealer, ana, ben, stop } = withOpenMarket();
    const farBid = venue.customer().perp(1).buy("2", { price: "91" });

    empty(venue);
    venue.setIndex("93.5");
    venue.wait(4_999);
    assert.equal(venue.instrument(PERP_SOL).status, "reopening");
    assert.equal(ana.position.status, "liquidated");

    dealer.quote(LADDER);

    assert.equal(venue.instrument(PERP_SOL).status, "trading");
    assertHas(venue.latest(stop), {
      status: "filled",
      filledNotional: "93.45",
    });
    assert.equal(venue.house("insurance"), "998.45");
    assert.deepEqual(
      [ben.position.size, venue.latest(farBid).filledQty],
      ["2", "0"],
    );
  });
}

test("a token order near the mark does not end the wait, but five seconds do, however often the price jumps", () => {
  const { venue, stop } = withOpenMarket();
  const lurker = venue.customer();
  venue.setIndex("96.5");
  lurker.perp(1).buy("0.2", { price: "96.4" });
  lurker.perp(1).buy("2", { price: "94" });

  venue.wait(4_999);
  for (const index of ["101", "96.5"]) venue.setIndex(index);
  assert.equal(venue.latest(stop).filledQty, "0");

  venue.wait(1);
  assert.equal(venue.latest(stop).filledQty, "1");
  assert.equal(venue.instrument(PERP_SOL).status, "trading");
});

test("a stop goes as soon as its own side has depth", () => {
  const { venue, dealer, stop } = withOpenMarket();
  venue.setIndex("96.5");

  dealer.perp(1).buy("1", { price: "96.4" });

  assert.equal(venue.latest(stop).filledNotional, "96.4");
  assert.equal(venue.instrument(PERP_SOL).status, "reopening");
});

test("a market reopens when the band refuses a provider who is ahead of the index", () => {
  const { venue, dealer } = withOpenMarket();

  assert.throws(() => dealer.quote(LADDER), { code: "price_out_of_band" });

  assert.equal(venue.instrument(PERP_SOL).status, "reopening");
});

test("far orders and a second without quotes do not move the mark", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).sell("0.001", { price: "10000" });
  ana.perp(20).buy("1", { price: "90" });

  venue.wait(1000);

  assert.equal(venue.prices(PERP_SOL).markPrice, "100");
});

test("a tight book at the edge of the band moves the mark by 0.5% ÷ 150 a second", () => {
  const { venue, ana } = openVenue();
  ana.perp(1).buy("0.1", { price: "103" });
  ana.perp(1).sell("0.1", { price: "104" });

  venue.wait(3000);

  assert.equal(venue.prices(PERP_SOL).markPrice, "100.01");
});

test("while the index is stale a resting order opens no position, and its owner is told", () => {
  const { venue, dealer, ana, ben } = openVenue();
  ben.perp(2).sellToDealer("1", "100");
  const orders = [
    ana.margin(5).buy("1", { price: "99" }),
    ana.perp(5).buy("1", { price: "99" }),
    ben.perp(2).buy("1", { price: "98" }),
  ];
  venue.letIndexGoStale();

  dealer.spot.sell("1", { price: "99" });
  dealer.close();

  assert.deepEqual(
    columns(
      orders.map((order) => venue.latest(order)),
      "status",
      "reasonCode",
    ),
    [
      ["cancelled", "index_stale"],
      ["cancelled", "index_stale"],
      ["filled", null],
    ],
  );
  assert.deepEqual(
    [ana.position, venue.house("lending")],
    [undefined, "10000"],
  );
  assert.equal(ana.notices("order_cancelled").length, 2);
});

const changeTerms = (venue, { symbol }, terms) =>
  venue.send("saveInstrument", { instrument: { symbol, ...terms } });

test("a new tick and lot cancel only the orders that do not fit, and the others keep their places", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const orders = [
    ana.spot.buy("1", { price: "99.5" }),
    ben.spot.buy("1", { price: "99.5" }),
    ana.spot.sell("1", { triggerPrice: "99.55" }),
    ana.spot.buy("1", { price: "99.55" }),
    ana.spot.buy("1.05", { price: "50" }),
    ana.spot.sell("1.05", { triggerPrice: "90" }),
  ];

  changeTerms(venue, SPOT_SOL, { tickSize: "0.1", lotSize: "0.1" });
  assert.deepEqual(venue.book().bids, [["99.5", "2"]]);
  dealer.spot.sell("1");

  assert.deepEqual(
    orders
      .map((order) => venue.latest(order))
      .map(({ status, reasonCode }) => reasonCode ?? status),
    [
      "filled",
      "filled",
      "filled",
      "terms_changed",
      "terms_changed",
      "terms_changed",
    ],
  );
  assert.equal(ana.notices("order_cancelled").length, 3);
  assert.equal(ana.locked(), "0");
});

test("a market takes no orders while its orders move to a new tick, and a restart goes on with that", () => {
  const { venue, ana } = openVenue();
  for (const price of ["99", "98.55", "98"]) ana.spot.buy("1", { price });

  venue.finishesWork = false;
  changeTerms(venue, SPOT_SOL, { tickSize: "0.1" });
  venue.send("work", { steps: 1 });
  venue.refuses("market_halted", () => ana.spot.buy("1", { price: "97" }));
  venue.refuses("invalid_instrument", () =>
    changeTerms(venue, SPOT_SOL, { tickSize: "1" }),
  );

  venue.finishesWork = true;
  venue.restart();
  assert.deepEqual(venue.book().bids, [
    ["99", "1"],
    ["98", "1"],
  ]);
});

test("a new tick moves liquidation prices onto it, and a lot that a position does not fit is refused", () => {
  const { venue, ana } = openVenue();
  ana.perp(3).buyFromDealer("1.5", "100");
  assert.equal(ana.position.liquidationPrice, "67.17");

  venue.refuses("invalid_instrument", () =>
    changeTerms(venue, PERP_SOL, { lotSize: "1" }),
  );
  changeTerms(venue, PERP_SOL, { tickSize: "0.1", lotSize: "0.5" });

  assert.equal(ana.position.liquidationPrice, "67.2");
});
