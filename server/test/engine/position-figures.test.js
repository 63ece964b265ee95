import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, openVenue } from "./support/index.js";

const removable = (venue, customer) =>
  venue.refuses("insufficient_margin", () => customer.changeMargin("-1000"))
    .params.most;

test("leverage is the cost over what the fills posted, and added margin can be taken back", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).buyFromDealer("10", "100");
  ana.perp(3).buyFromDealer("0.2", "100");

  assertHas(ana.changeMargin("200"), {
    leverage: 18,
    margin: "256.66666667",
    postedMargin: "56.66666667",
  });
  assert.equal(removable(venue, ana), "200");

  venue.setIndex("99");
  assert.equal(removable(venue, ana), "189.8");
  assertHas(ana.changeMargin("-189.8"), {
    leverage: 18,
    margin: "66.86666667",
  });
});

test("a small fill at high leverage frees none of what earlier fills posted", () => {
  const { venue, ana } = openVenue();
  ana.perp(2).buyFromDealer("10", "100");
  ana.perp(20).buyFromDealer("0.1", "100");

  assert.equal(ana.position.leverage, 2);
  assert.equal(removable(venue, ana), "0");
});

test("a reduction releases posted and added margin alike", () => {
  const { venue, ana } = openVenue();
  ana.perp(10).buyFromDealer("4", "100");
  ana.changeMargin("20");

  ana.perp(10).sellToDealer("1", "100");

  assertHas(ana.position, { leverage: 10, margin: "45", postedMargin: "30" });
  assert.equal(removable(venue, ana), "15");
});

test("a closed position's entry is the average of all that it opened", () => {
  const { venue, ana } = openVenue();
  const { buyFromDealer, sellToDealer } = ana.perp(5);
  function tradeAt(price, trade, size) {
    venue.setIndex(price);
    trade(size, price);
  }

  tradeAt("100", buyFromDealer, "10");
  tradeAt("110", sellToDealer, "9");
  tradeAt("120", buyFromDealer, "9");
  assert.equal(ana.position.entryPrice, "118");

  venue.restart();
  tradeAt("119", sellToDealer, "10");
  assertHas(ana.position, {
    entryPrice: "109.47368421",
    closedSize: "19",
    closedNotional: "2180",
    realizedPnl: "100",
  });
});
