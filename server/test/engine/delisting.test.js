import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@tare/rules";
import {
  PERP_SOL,
  SPOT_SOL,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";

const { symbol } = PERP_SOL;

/** Ana is long 2 at 100 against Ben, and the market ends in an hour. Each has paid their fee. */
function withClosingMarket() {
  const scene = openVenue();
  const { venue, ana, ben } = scene;

  ben.perp(2).sell("2", { price: "100" });
  ana.perp(2).buy("2");
  const bid = ana.perp(2).buy("1", { price: "98" });
  venue.send("delistMarket", { symbol, at: venue.nowMs + HOUR_MS });

  return { ...scene, bid };
}

test("a closing market takes quotes and what reduces, and its holders are told", () => {
  const { venue, dealer, ana, ben, bid } = withClosingMarket();

  venue.refuses("market_closing", () => ana.perp(2).buy("1", { price: "99" }));
  venue.refuses("market_closing", () =>
    ana.perp(2).sell("3", { price: "101" }),
  );
  dealer.quote({ symbol, asks: [["98", "5"]] });
  ben.close("1");

  assert.equal(venue.latest(bid).reasonCode, "market_closing");
  assert.equal(ben.position.size, "1");
  assert.deepEqual(
    columns(ana.notices("market_closing"), "symbol", "delistAt"),
    [[symbol, "2027-01-06T10:30:00.000Z"]],
  );
  assert.deepEqual(dealer.notices("market_closing"), []);
});

test("a closing spot market takes sells and no buys", () => {
  const { venue, ana } = openVenue();
  venue.send("delistMarket", { symbol: SPOT_SOL.symbol });

  venue.refuses("market_closing", () => ana.spot.buy("1", { price: "99" }));

  assert.equal(ana.spot.sell("1", { price: "101" }).status, "new");
  assert.deepEqual(columns(ana.notices("market_closing"), "delistAt"), [
    ["2027-01-13T09:30:00.000Z"],
  ]);
});

test("at its time, orders are cancelled and positions settled at the last half hour's average, across a restart", () => {
  const { venue, ana, ben, bid } = withClosingMarket();

  venue.wait(20 * MINUTE_MS);
  venue.setIndex("103");
  venue.wait(30 * MINUTE_MS);
  venue.setIndex("109");
  venue.restart();
  venue.wait(15 * MINUTE_MS);

  assertHas(venue.instrument(PERP_SOL), {
    status: "delisted",
    settlementPrice: "105",
  });
  assertHas(ana.rows("fills").at(-1), {
    liquidity: "settlement",
    price: "105",
    qty: "2",
    fee: "0",
  });
  assert.deepEqual(
    [ana.available(), ben.available(), venue.house("clearing")],
    ["1009.9", "989.94", "0"],
  );
  assert.equal(venue.latest(bid).reasonCode, "market_delisted");
  for (const kind of ["market_delisted", "position_settled"])
    assert.deepEqual(columns(ben.notices(kind), "price"), [["105"]]);

  venue.refuses("market_delisted", () => ana.perp(2).buy("1", { price: "99" }));
  venue.refuses("market_delisted", () =>
    venue.send("resumeMarket", { symbol }),
  );
});

test("a delisting needs half an hour's notice, outlasts a halt, and can be called off", () => {
  const { venue, ana } = withClosingMarket();
  venue.refuses("invalid_request", () =>
    venue.send("delistMarket", { symbol, at: venue.nowMs + 29 * MINUTE_MS }),
  );

  venue.send("haltMarket", { symbol });
  assert.equal(venue.send("resumeMarket", { symbol }).status, "closing");

  venue.send("keepMarket", { symbol });
  venue.wait(2 * HOUR_MS);

  assertHas(venue.instrument(PERP_SOL), { status: "trading", delistAt: null });
  assert.equal(ana.position.size, "2");
  assert.equal(ana.notices("delisting_cancelled").length, 1);
  venue.refuses("not_closing", () => venue.send("keepMarket", { symbol }));
});

test("added margin cannot be taken back once the settlement price is being averaged", () => {
  const { venue, ana } = withClosingMarket();
  ana.changeMargin("20");

  venue.wait(30 * MINUTE_MS - 1);
  venue.setIndex("100");
  ana.changeMargin("-10");

  venue.wait(1);
  venue.refuses("market_closing", () => ana.changeMargin("-10"));
});

test("a market that is resumed after its end is settled, and no later mark liquidates anyone", () => {
  const { venue, ana } = withClosingMarket();
  venue.send("haltMarket", { symbol });
  venue.wait(2 * HOUR_MS);
  venue.setIndex("40");

  venue.send("resumeMarket", { symbol });

  assertHas(ana.position, { status: "closed", realizedPnl: "0" });
});

test("a halted market is settled now at the last index, within the fund's budget, and can be listed again", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(20).buyFromDealer("100", "100");
  venue.send("haltMarket", { symbol });
  venue.setIndex("85");

  venue.send("delistMarket", { symbol, now: true });

  assertHas(ana.position, { status: "liquidated", realizedPnl: "-500" });
  assertHas(dealer.position, { status: "closed", realizedPnl: "600" });
  assert.deepEqual(
    [venue.house("insurance"), venue.house("clearing")],
    ["900", "0"],
  );
  assertHas(venue.send("saveInstrument", { instrument: PERP_SOL }), {
    status: "trading",
    settlementPrice: null,
  });
});

test("margin positions are settled with the lending account", () => {
  const { venue, ana, ben } = openVenue();
  ana.margin(5).buyFromDealer("2", "100");
  ben.margin(5).sellToDealer("1", "100");
  venue.setIndex("110");

  venue.send("delistMarket", { symbol: SPOT_SOL.symbol, now: true });

  assert.deepEqual([ana.available(), ben.available()], ["1019.9", "989.95"]);
  assert.deepEqual(
    [venue.house("lending"), venue.house("lending", "SOL")],
    ["9890", "101"],
  );
});

test("what the lending account cannot pay for of a long stays with its owner, in coins", () => {
  const { venue } = openVenue({ lending: { USDT: "85" } });
  const cleo = venue.customer({ USDT: "20.05" });
  cleo.margin(5).buyFromDealer("1", "100");

  venue.send("delistMarket", { symbol: SPOT_SOL.symbol, now: true });

  assert.deepEqual([cleo.available(), cleo.available("SOL")], ["5", "0.15"]);
  assert.deepEqual(
    [venue.house("lending"), venue.house("lending", "SOL")],
    ["0", "0.85"],
  );
});

test("the lending account bears what the budget does not cover of a bankrupt margin short", () => {
  const { venue, ana } = openVenue({ insurance: "100" });
  ana.margin(5).sellToDealer("1", "100");
  venue.setIndex("150");

  venue.send("delistMarket", { symbol: SPOT_SOL.symbol, now: true });

  assert.deepEqual(
    [
      venue.house("insurance"),
      venue.house("lending"),
      venue.house("lending", "SOL"),
    ],
    ["90", "10130", "99"],
  );
});

test("a perpetual that never had a price can be delisted, and listed again", () => {
  const { venue } = openVenue({ index: null });

  venue.send("delistMarket", { symbol: PERP_SOL.symbol, now: true });
  assertHas(venue.instrument(PERP_SOL), {
    status: "delisted",
    settlementPrice: null,
  });

  venue.send("saveInstrument", { instrument: PERP_SOL });
  assert.equal(venue.instrument(PERP_SOL).status, "trading");
});
