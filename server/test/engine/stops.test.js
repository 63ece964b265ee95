import assert from "node:assert/strict";
import { test } from "node:test";
import { PERP_SOL, assertHas, columns, openVenue } from "./support/index.js";

test("a spot stop watches the last trade, and touching the trigger counts", () => {
  const { venue, dealer, ana, ben } = openVenue();
  dealer.spot.buy("1", { price: "97" });
  const stop = ana.spot.sell("1", { triggerPrice: "98" });

  venue.setIndex("97");
  ben.spot.sellToDealer("1", "98.01");
  assert.equal(venue.latest(stop).status, "new");

  ben.spot.sellToDealer("1", "98");
  assertHas(venue.latest(stop), { status: "filled", filledNotional: "97" });
  assert.deepEqual(
    columns(ana.notices("stop_triggered"), "orderId", "status"),
    [[stop.id, "filled"]],
  );
});

for (const mode of ["margin", "perp"]) {
  test(`a ${mode} stop ignores trades and follows the outside price`, () => {
    const { venue, ana, ben } = openVenue();
    const stop = ana[mode](5).sell("1", { triggerPrice: "98", price: "99" });

    ben[mode](1).sellToDealer("1", "97");
    assert.equal(venue.latest(stop).status, "new");

    venue.setIndex("98");
    assert.equal(venue.latest(stop).status, "triggered");
  });
}

test("a perp stop watches the mark, not the index", () => {
  const { venue, dealer, ana } = openVenue();
  dealer.perp(1).buy("1", { price: "100.2" });
  dealer.perp(1).sell("1", { price: "100.4" });
  const stop = ana.perp(5).buy("1", { triggerPrice: "100.06" });

  venue.wait(29_000);
  assert.equal(venue.latest(stop).status, "new");

  venue.wait(1000);
  assert.equal(venue.latest(stop).status, "filled");
});

test("a sell stop above the market is a take-profit", () => {
  const { venue, dealer, ana } = openVenue();
  const stop = ana.margin(2).sell("1", { triggerPrice: "104" });
  dealer.spot.buy("1", { price: "103" });

  venue.setIndex("90");
  assertHas(venue.latest(stop), {
    status: "new",
    triggerDirection: "rising",
  });

  venue.setIndex("104");
  assert.equal(venue.latest(stop).status, "filled");
});

test("a stop that would fire at once, or has no price to watch, is refused", () => {
  const { venue, ana } = openVenue({ index: null });
  const place = () => ana.spot.sell("1", { triggerPrice: "100" });
  venue.refuses("no_reference_price", place);

  venue.setIndex("100");
  venue.refuses("would_trigger", place);
});

test("a stop holds nothing until it fires, and with a price it then rests as a limit order", () => {
  const { venue, ana } = openVenue();
  const stop = ana.margin(5).buy("1", { triggerPrice: "101", price: "100" });
  assert.equal(ana.locked(), "0");

  venue.setIndex("101");

  assertHas(venue.latest(stop), {
    status: "triggered",
    hold: "20.05",
    loanHold: "80",
  });
  assert.deepEqual(venue.book().bids, [["100", "1"]]);
});

test("funds are checked at placement and again when the stop fires", () => {
  const { venue, ana } = openVenue();
  const terms = { triggerPrice: "101", price: "101" };
  venue.refuses("insufficient_funds", () => ana.perp(1).buy("10", terms));

  ana.perp(1).buy("9", terms);
  ana.spot.buy("5", { price: "90" });
  venue.setIndex("101");

  assert.deepEqual(
    columns(ana.notices("stop_triggered"), "status", "reasonCode"),
    [["rejected", "insufficient_funds"]],
  );
});

test("a buy stop for the whole balance fills when the price jumps past its trigger", () => {
  const { venue, dealer } = openVenue();
  const ana = venue.customer({ USDT: "104.082015" });
  const stop = ana.perp(1).buy("1", { triggerPrice: "101" });
  dealer.perp(1).sell("1", { price: "101.5" });

  venue.setIndex("101.4");

  assertHas(venue.latest(stop), {
    status: "filled",
    filledNotional: "101.5",
  });
});

test("a stop's limit beyond the band trades as far as the band, and rests once it lies inside", () => {
  const { venue, dealer, ana } = openVenue();
  dealer.perp(1).buy("1", { price: "94.99" });
  dealer.perp(1).buy("1", { price: "92" });
  const stop = ana.perp(1).sell("3", { triggerPrice: "95", price: "91" });

  venue.setIndex("95");
  assertHas(venue.latest(stop), {
    filledNotional: "94.99",
    worstPrice: "92.15",
    stage: "retrying",
    hold: "0",
  });

  venue.setIndex("93");
  assertHas(venue.latest(stop), { filledNotional: "186.99", stage: null });
  assert.deepEqual(venue.book(PERP_SOL), { bids: [], asks: [["91", "1"]] });
  assert.deepEqual(
    columns(ana.notices("stop_triggered"), "outcome", "filledQty"),
    [
      ["retrying", "1"],
      ["resting", "2"],
    ],
  );
});

test("a triggered stop may use the whole band, and its rest is cancelled", () => {
  const { venue, dealer, ana, ben } = openVenue();
  for (const price of ["98", "95", "94.99"]) dealer.spot.buy("1", { price });
  const stop = ana.spot.sell("3", { triggerPrice: "99" });

  ben.spot.sellToDealer("1", "99");

  assertHas(venue.latest(stop), {
    status: "cancelled",
    filledNotional: "193",
  });
});

test("with no fresh index a triggered stop goes at most 5% beyond the last trade", () => {
  const { venue, dealer, ana, ben } = openVenue();
  venue.letIndexGoStale();
  for (const price of ["76", "75.99"]) dealer.spot.buy("1", { price });
  const stop = ana.spot.sell("2", { triggerPrice: "80" });

  ben.spot.sellToDealer("1", "80");

  assert.equal(venue.latest(stop).filledNotional, "76");
});

test("one stop's trade sets off the next in the same command", () => {
  const { dealer, ana, ben } = openVenue();
  for (const price of ["98", "97"]) dealer.spot.buy("1", { price });
  const second = ana.spot.sell("1", { triggerPrice: "98" });
  const first = ana.spot.sell("1", { triggerPrice: "99" });

  ben.spot.sellToDealer("1", "99");

  assert.deepEqual(columns(ana.rows("fills"), "orderId", "price"), [
    [first.id, "98"],
    [second.id, "97"],
  ]);
});

test("an edit moves a waiting stop's trigger but never its direction", () => {
  const { venue, ana } = openVenue();
  const stop = ana.perp(5).sell("1", { triggerPrice: "95", price: "99" });
  const moveTo = (triggerPrice) =>
    ana.send("amendOrder", { orderId: stop.id, triggerPrice });

  venue.refuses("would_trigger", () => moveTo("105"));
  assert.equal(moveTo("98").triggerPrice, "98");

  venue.setIndex("98");
  venue.refuses("not_editable", () => moveTo("90"));
});
