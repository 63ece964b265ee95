// The fund has 1,000 USDT, so a market's budget is 100.

import assert from "node:assert/strict";
import { test } from "node:test";
import { SizesByPrice } from "../../engine/risk/sizes-by-price.js";
import { PERP_SOL, assertHas, columns, openVenue } from "./support/index.js";
import { Random } from "./support/random.js";

const { symbol } = PERP_SOL;

/** Each of the longs is bankrupt at 95. Ben is short against them all. */
function withLongs(...sizes) {
  const scene = openVenue();
  const { venue, ben } = scene;

  venue.deposit(ben.subaccountId, { USDT: "200000" });
  for (const size of sizes) {
    ben.perp(2).sell(size, { price: "100" });
    venue.customer().perp(20).buy(size);
  }

  return { ...scene, newcomer: venue.customer() };
}

const deleveraged = (customer) =>
  columns(customer.notices("deleverage"), "size", "price");

for (const restarts of [false, true]) {
  test(`no winner leaves to a newcomer between the slices of a gap${restarts ? ", or after a restart" : ""}`, () => {
    const { venue, ben, newcomer } = withLongs("40", "30", "30");
    venue.finishesWork = false;
    venue.setIndex("85");

    for (let slice = 0; slice < 2; slice += 1) {
      if (restarts) venue.restart();
      newcomer.quote({ symbol, leverage: 20, asks: [["85", "100"]] });
      assertHas(ben.close(), { stage: "queued", filledQty: "0" });
      venue.step();
    }
    venue.setIndex("85");
    venue.finishWork();
    assert.equal(newcomer.position.size, "10");

    venue.wait(10_000);
    assertHas(ben.position, { size: "0", realizedPnl: "600" });
    assert.equal(venue.house("insurance"), "900");
  });
}

test("stops and closes on the losing side do not wait for a gap to be settled", () => {
  const { venue, dealer, ana, ben, newcomer } = withLongs("40", "30", "30");
  ben.perp(2).sell("2", { price: "100" });
  for (const long of [ana, newcomer]) long.perp(2).buy("1");
  ana.attach({ triggerPrice: "90" });
  venue.finishesWork = false;
  venue.setIndex("85");

  const short = ben.perp(2).sell("1", { price: "84" });
  dealer.quote({ symbol, bids: [["84", "10"]] });
  venue.step();
  newcomer.close();

  assert.deepEqual([ana.position.size, newcomer.position.size], ["0", "0"]);
  assert.equal(venue.latest(short).stage, "queued");
});

test("a bid that had to wait for a long cascade still comes before deleveraging", () => {
  const { venue, dealer, ben } = withLongs("1", "1", "1");
  venue.finishesWork = false;
  venue.setIndex("90");
  venue.step();

  dealer.perp(1).buy("3", { price: "90" });
  venue.wait(20_000);
  venue.step();
  venue.finishWork();

  assert.deepEqual([deleveraged(ben), venue.house("insurance")], [[], "985"]);
});

test("what the budget covers of a gap costs a newcomer nothing", () => {
  const { venue, ben, newcomer } = withLongs("100");

  venue.setIndex("85");
  assert.deepEqual(deleveraged(ben), [["90", "95"]]);

  newcomer.perp(20).sell("10", { price: "86" });
  ben.close();
  venue.wait(10_000);

  assert.deepEqual(deleveraged(newcomer), [["10", "86"]]);
  assert.equal(venue.house("insurance"), "910");
});

test("a sale leaves enough of the budget for what a newcomer cannot bear", () => {
  const { venue, ana, ben, newcomer } = withLongs("10");
  venue.setIndex("85");
  newcomer.perp(20).sell("10", { price: "85" });
  ben.close();

  ana.perp(2).buy("10", { price: "80" });
  venue.setIndex("80");
  venue.wait(10_000);

  const paid = 1000 - Number(venue.house("insurance"));
  assert.ok(paid > 99 && paid <= 100, `The fund paid ${paid}`);
  assert.equal(newcomer.position.size, ana.position.size);
});

test("a newcomer close to liquidation does not make the fund sell and deleverage lot by lot", () => {
  const { venue, dealer, ben, newcomer } = withLongs("5");
  venue.setIndex("82");
  newcomer.perp(20).sell("0.2", { price: "81.4" });
  ben.perp(2).buy("0.2", { price: "81.4" });
  venue.setIndex("85");
  venue.send("saveSetting", { name: "insuranceBudgetRate", value: "0.05" });
  assert.equal(newcomer.position.liquidationPrice, "85.06");

  dealer.quote({ symbol, bids: [["84.6", "10"]] });

  // The budget of 50 pays 10.4 each for 4.807.
  assert.deepEqual(deleveraged(ben), [["0.193", "95"]]);
  assert.equal(dealer.position.size, "4.807");
});

test("a gain that the fund may never make hides no loss from the budget", () => {
  const { venue, ben } = withLongs("40");
  ben.perp(2).sell("1000", { price: "100" });
  venue.customer({ USDT: "20000" }).perp(10).buy("1000");

  venue.setIndex("90.5");

  assert.deepEqual(deleveraged(ben), [["17.778", "95"]]);
});

test("the part over the budget goes at once though an older position is covered", () => {
  const { venue, ana, ben } = withLongs("1");
  venue.setIndex("95.5");
  venue.setIndex("120");
  ben.perp(2).sell("20", { price: "120" });
  ana.perp(20).buy("20");

  venue.setIndex("104");

  assert.deepEqual(deleveraged(ben), [["10", "114"]]);
});

test("a mark that passes only the rounded bankruptcy price is no gap", () => {
  const { venue, ana, ben } = withLongs();
  venue.send("saveInstrument", { instrument: { symbol, tickSize: "1" } });
  ben.perp(2).sell("1", { price: "100" });
  ana.perp(3).buy("1");

  venue.setIndex("66.9");

  assertHas(venue.rows("positions").at(-1), {
    userId: null,
    entryPrice: "67",
    afterGap: false,
  });
});

test("no position opens before there is a mark, so two providers cannot both be bankrupt at the first", () => {
  const { venue, dealer, ana } = openVenue({ index: null });

  dealer.quote({ symbol, asks: [["100", "1"]] });
  ana.quote({ symbol, leverage: 20, bids: [["100", "1"]] });

  assert.deepEqual(venue.rows("positions"), []);
});

test("sizes are summed from any price as a plain list would have it", () => {
  const random = new Random(1);
  const anyPrice = () => BigInt(random.integer(0, 70));
  const sums = new SizesByPrice();
  const entries = [];
  const sumOf = (some) => ({
    size: some.reduce((sum, [, size]) => sum + size, 0n),
    worth: some.reduce((sum, [price, size]) => sum + price * size, 0n),
  });

  for (let round = 0; round < 500; round += 1) {
    if (entries.length > 0 && random.chance(0.45)) {
      const [price, size] = entries.shift();
      sums.add(price, -size);
    } else {
      entries.push([anyPrice(), BigInt(random.integer(1, 9))]);
      sums.add(...entries.at(-1));
    }

    const at = anyPrice();
    assert.deepEqual(
      [sums.from(at), sums.below(at)],
      [
        sumOf(entries.filter(([price]) => price >= at)),
        sumOf(entries.filter(([price]) => price < at)),
      ],
    );
  }
});
