import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@tare/rules";
import {
  PERP_SOL,
  SPOT_SOL,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";

const { symbol } = PERP_SOL;

/** So many customers are long 1 at 100 and 20x. From then on, due work waits for `venue.step()`. */
function withLongs(count) {
  const scene = openVenue();
  const { venue } = scene;
  const longs = Array.from({ length: count }, () => venue.customer());
  for (const long of longs) long.perp(20).buyFromDealer("1", "100");
  venue.finishesWork = false;

  return { ...scene, longs };
}

const statusesOf = (customers) =>
  customers.map(({ position }) => position.status);

test("a slice is bounded, and a small market is not kept waiting behind a large one", () => {
  const { venue, ana } = withLongs(100);
  ana.margin(5).buyFromDealer("1", "100");

  venue.setIndex("80");
  assert.deepEqual(venue.rows("liquidations"), []);
  const { lanes } = venue.send("work", { steps: 40 });

  assert.deepEqual(lanes, [symbol, SPOT_SOL.symbol]);
  assert.equal(ana.position.status, "liquidated");
  assert.equal(venue.rows("liquidations").length, 9);
});

test("a position that waits for its liquidation takes no margin, no order and no fill", () => {
  const { venue, dealer, longs } = withLongs(1);
  const [long] = longs;
  const ask = long.perp(20).sell("1", { price: "97" });
  dealer.perp(1).buy("1", { price: "95.4" });
  venue.setIndex("95.5");

  venue.refuses("liquidating", () => long.changeMargin("100"));
  venue.refuses("liquidating", () => long.close());
  venue.refuses("liquidating", () => long.perp(1).buy("1", { price: "95" }));
  dealer.perp(1).buy("1", { price: "97", timeInForce: "ioc" });
  venue.finishWork();

  assert.equal(venue.latest(ask).reasonCode, "liquidation");
  assertHas(long.position, { status: "liquidated", realizedPnl: "-5" });
});

test("neither a price that comes back nor a restart saves it, and a newer position is left alone", () => {
  const { venue, ana, longs } = withLongs(3);
  venue.setIndex("95.2");
  venue.step();

  venue.setIndex("101");
  ana.perp(20).buyFromDealer("1", "101");
  venue.restart();
  assert.deepEqual(statusesOf(longs), ["liquidated", "open", "open"]);
  venue.finishWork();

  assert.deepEqual(columns(venue.rows("liquidations"), "markPrice"), [
    ["95.2"],
    ["95.2"],
    ["95.2"],
  ]);
  assert.equal(ana.position.status, "open");

  venue.setIndex("96.46");
  assert.equal(ana.position.status, "liquidated");
});

test("a newer position that a later mark touches during the same backlog is liquidated too", () => {
  const { venue, ana, longs } = withLongs(2);
  for (const index of ["95", "101"]) venue.setIndex(index);
  ana.perp(20).buyFromDealer("1", "101");
  venue.step();

  for (const index of ["96.4", "101"]) venue.setIndex(index);
  venue.finishWork();

  assert.deepEqual(statusesOf([...longs, ana]), [
    "liquidated",
    "liquidated",
    "liquidated",
  ]);
});

test("a halt calls off the liquidations that are still waiting", () => {
  const { venue, longs } = withLongs(2);
  venue.setIndex("95.5");
  venue.step();

  venue.send("haltMarket", { symbol });
  venue.setIndex("100");
  venue.send("resumeMarket", { symbol });
  venue.finishWork();

  assert.deepEqual(statusesOf(longs), ["liquidated", "open"]);
});

test("each position pays funding once, on its size at the funding time, across trades and a restart", () => {
  const { venue, dealer, ana, longs } = withLongs(4);
  venue.waitUntil("2027-01-06T16:00");
  venue.setIndex("100");
  venue.step();
  venue.step();

  longs[1].perp(20).sellToDealer("1", "100");
  longs[2].perp(20).buyFromDealer("5", "100");
  ana.perp(20).buyFromDealer("1", "100");
  venue.restart();
  venue.finishWork();

  assert.deepEqual(
    [...longs, ana, dealer].map(({ position }) => position.fundingPaid),
    ["0.01", "0.01", "0.01", "0.01", "0", "-0.04"],
  );
  assert.equal(venue.rows("fundings").length, 1);
  assert.deepEqual(
    [venue.house("insurance"), venue.house("clearing")],
    ["1000", "0"],
  );
});

test("a loan that is repaid before its slice still pays for the hours that it was owed", () => {
  const { venue, ana } = withLongs(0);
  ana.margin(5).buyFromDealer("1", "100");
  venue.wait(2 * HOUR_MS);

  ana.changeMargin("100");
  venue.finishWork();

  assertHas(ana.position, { loan: "0", interestPaid: "0.00160001" });
});

test("a delisting that is restarted after every step tells and settles each holder once", () => {
  const { venue, longs } = withLongs(3);
  venue.setIndex("102");
  venue.send("delistMarket", { symbol, now: true });

  for (let round = 0; round < 12; round += 1) {
    for (let steps = 0; steps <= round; steps += 1) venue.step();
    venue.restart();
  }
  venue.finishWork();

  for (const long of longs) {
    assert.equal(long.available(), "1001.95");
    assert.equal(long.notices("market_delisted").length, 1);
    assert.equal(long.notices("position_settled").length, 1);
  }
});

test("a suspended market does no work until it is resumed, while the others go on", () => {
  const { venue, ana, longs } = withLongs(1);
  ana.margin(5).buyFromDealer("1", "100");
  venue.finishWork();

  venue.send("suspendLane", { lane: symbol, problem: "A bug" });
  venue.waitUntil("2027-01-06T16:00");
  assert.equal(venue.instrument(PERP_SOL).status, "halted");
  assert.deepEqual(
    [longs[0].position.fundingPaid, ana.position.interestPaid],
    ["0", "0.0056002"],
  );

  venue.send("resumeMarket", { symbol });
  assert.equal(longs[0].position.fundingPaid, "0.01");
});

test("a change of tier refits the holds of its owner's orders a slice at a time, the oldest first", () => {
  const { venue, ana } = withLongs(0);
  for (const price of ["98", "99"]) ana.spot.buy("1", { price });

  ana.stake("1800");
  venue.step();

  assert.deepEqual(columns(ana.rows("orders"), "hold"), [["98"], ["99.0495"]]);
});

test("a lot is taken back if the position that it does not fit is found only in a later slice", () => {
  const { venue, ana } = withLongs(256);
  ana.perp(20).buyFromDealer("0.5", "100");
  venue.customer().perp(20).buyFromDealer("0.5", "100");
  const bid = ana.perp(20).buy("0.5", { price: "99.01" });

  venue.send("saveInstrument", {
    instrument: { symbol, tickSize: "0.1", lotSize: "1" },
  });
  venue.step();
  venue.restart();
  venue.finishWork();

  assertHas(venue.instrument(PERP_SOL), { tickSize: "0.01", lotSize: "0.001" });
  assert.deepEqual(columns(venue.notices("lot_refused"), "size"), [["0.5"]]);
  assert.deepEqual(venue.book(PERP_SOL).bids, [[bid.price, "0.5"]]);
});
