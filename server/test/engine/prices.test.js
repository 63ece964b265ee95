import assert from "node:assert/strict";
import { test } from "node:test";
import { PERP_SOL, SPOT_TARE, assertHas, openVenue } from "./support/index.js";

function holdIndex(venue, price, seconds) {
  for (let passed = 0; passed < seconds; passed += 5) {
    venue.wait(5000);
    venue.setIndex(price);
  }
}

test("the index is the median, once two providers lie within 1% of it", () => {
  const { venue } = openVenue({ index: null });
  const indexAfter = (provider, price) => {
    venue.publish(provider, price);
    return venue.prices().indexPrice;
  };

  assert.equal(indexAfter("north", "99"), null);
  assert.equal(indexAfter("north", "99"), null);
  assert.equal(indexAfter("south", "101.01"), null);
  assert.equal(indexAfter("south", "101"), "100");
  assert.equal(indexAfter("west", "100.5"), "100.5");
});

test("one provider cannot move the index, and without agreement the last one stands", () => {
  const { venue } = openVenue();

  venue.publish("north", "1");
  assert.equal(venue.prices().indexPrice, "100");

  venue.publish("south", "50");
  assert.equal(venue.prices().indexPrice, "100");
});

test("a report counts for 10 seconds", () => {
  const { venue } = openVenue({ index: null });
  venue.publish("north", "100");

  venue.wait(10_000);
  venue.publish("south", "101");
  assert.equal(venue.prices().indexPrice, "100.5");

  venue.wait(1);
  venue.publish("south", "100");
  assert.equal(venue.prices().indexPrice, "100.5");
});

test("a report with an unknown asset or no price, or from a frozen provider, is refused", () => {
  const { venue, ana } = openVenue();
  ana.send("freezeUser", { frozen: true });

  venue.refuses("unknown_asset", () =>
    venue.send("publishIndex", { userId: "north", prices: { NONE: "1" } }),
  );
  venue.refuses("invalid_price", () => venue.publish("north", "0"));
  venue.refuses("account_frozen", () => venue.publish(ana.userId, "100"));
});

test("TARE has no outside index, and is valued at its listing price until it trades", () => {
  const { venue } = openVenue();

  for (const userId of ["north", "south"])
    venue.send("publishIndex", { userId, prices: { TARE: "9" } });

  assertHas(venue.prices(SPOT_TARE), {
    indexPrice: null,
    valuationPrice: "0.25",
  });
});

test("the index is stale after 30 seconds, and the operator is alerted once", () => {
  const { venue } = openVenue();

  venue.wait(30_000);
  assert.equal(venue.prices().indexFresh, true);

  venue.wait(1);
  assert.equal(venue.prices().indexFresh, false);

  venue.wait(60_000);
  assert.deepEqual(venue.notices("index_stale"), [{ assets: ["SOL"] }]);
});

test("the index is stale after a start", () => {
  const { venue } = openVenue();

  venue.restart();

  assertHas(venue.prices(PERP_SOL), {
    indexFresh: false,
    indexPrice: "100",
    markPrice: "100",
  });
});

test("on a stale index users can only close and add margin, and perps keep their band", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("1", "100");
  venue.letIndexGoStale();
  const bid = (price) =>
    dealer.quote({ symbol: PERP_SOL.symbol, bids: [[price, "5"]] });

  venue.refuses("price_out_of_band", () => bid("103.01"));
  bid("100");

  assert.equal(ana.changeMargin("5").margin, "25");
  venue.refuses("index_stale", () => ana.changeMargin("-1"));
  venue.refuses("index_stale", () => ana.perp(5).sell("1.001"));
  venue.refuses("index_stale", () => ana.margin(2).buy("1", { price: "99" }));
  assert.equal(ana.close().status, "filled");
});

test("closing orders placed on a stale index cannot add up to a new position", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  venue.letIndexGoStale();

  ana.perp(20).sell("1", { price: "100" });
  ana.perp(20).sell("1", { price: "100" });
  dealer.quote({ symbol: PERP_SOL.symbol, bids: [["100", "2"]] });

  assertHas(ana.position, { side: "long", status: "closed" });
});

test("the mark is the index plus a 150 second average of the book's distance from it", () => {
  const { venue, dealer } = openVenue();
  const bid = dealer.perp(1).buy("1", { price: "100.2" });
  dealer.perp(1).sell("1", { price: "100.4" });
  const markAfter = (seconds) => {
    holdIndex(venue, "100", seconds);
    return venue.prices(PERP_SOL).markPrice;
  };

  assert.deepEqual(
    [markAfter(50), markAfter(100), markAfter(100)],
    ["100.1", "100.3", "100.3"],
  );
  assert.equal(venue.prices().markPrice, "100");

  dealer.cancel(bid);
  assert.deepEqual([markAfter(5), markAfter(145)], ["100.29", "100"]);
});

test("the mark stays within 0.5% of the index", () => {
  const { venue, dealer } = openVenue();
  dealer.perp(1).buy("1", { price: "97" });
  dealer.perp(1).sell("1", { price: "98" });

  holdIndex(venue, "100", 150);

  assert.equal(venue.prices(PERP_SOL).markPrice, "99.5");
});
