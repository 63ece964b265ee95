import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { PERP_SOL, assertHas, columns, openVenue } from "./support/index.js";

const { symbol } = PERP_SOL;

/** Ana is long at 100 and 20x: liquidated at 95.5, and bankrupt at 95. Ben is short at 2x. */
function withPair(size, options) {
  const scene = openVenue(options);
  const { venue, ana, ben } = scene;

  venue.deposit(ben.subaccountId, { USDT: "10000" });
  ben.perp(2).sell(size, { price: "100" });
  ana.perp(20).buy(size);

  return scene;
}

const deleveraged = (customer) =>
  columns(customer.notices("deleverage"), "size", "price");

test("a hedged pair gains nothing from the fund with a low bid for its own liquidation", () => {
  const { venue, dealer } = openVenue({ insurance: "100000" });
  venue.send("saveInstrument", {
    instrument: { symbol, maxPositionSize: "40000" },
  });
  const [long, short] = [1, 2].map(() => venue.customer({ USDT: "200000" }));
  for (const customer of [long, short]) customer.stake("1800");

  short.perp(20).sell("40000", { price: "100" });
  long.perp(20).buy("40000", { price: "100" });
  short.perp(20).buy("40000", { price: "92.64", reduceOnly: true });

  for (const [index, bid] of [
    ["98", "97.95"],
    ["96", "95.95"],
    ["95.5", "95.45"],
  ]) {
    dealer.quote({ symbol, bids: [[bid, "50"]] });
    venue.setIndex(index);
  }
  venue.wait(10_000);
  short.perp(1).buyFromDealer("50", "95.55");

  assert.deepEqual([long.available(), short.available()], ["0", "399972.5"]);
  assert.equal(venue.house("insurance"), "100022.5");
});

test("without a gap the fund loses nothing to a customer's bid, however near the mark", () => {
  const { venue, ben } = withPair("1");
  ben.perp(1).buy("1", { price: "94.99" });

  for (const index of ["97.5", "95.51", "95.1", "95"]) venue.setIndex(index);
  venue.wait(10_000);

  assert.deepEqual(deleveraged(ben), [["1", "95"]]);
  assert.equal(venue.house("insurance"), "1000");
});

test("without a gap the fund still pays a provider, past any customer's bid, rather than deleverage", () => {
  const { venue, dealer, ben } = withPair("2");
  for (const index of ["97.5", "95.5", "94.8"]) venue.setIndex(index);

  dealer.quote({ symbol, bids: [["94.7", "1"]] });
  assert.equal(venue.house("insurance"), "999.7");

  const bid = ben.perp(1).buy("1", { price: "94.75" });
  dealer.quote({ symbol, bids: [["94.6", "1"]] });
  venue.wait(10_000);

  assert.equal(venue.house("insurance"), "999.3");
  assert.equal(venue.latest(bid).filledQty, "0");
  assert.equal(venue.prices(PERP_SOL).lastPrice, "94.7");
  assert.deepEqual(deleveraged(ben), []);
});

test("after a gap the fund goes 0.5% beyond the mark and no further, and alerts what it pays", () => {
  const { venue, dealer } = withPair("2");
  for (const price of ["89.55", "89.54"]) dealer.perp(1).buy("1", { price });

  venue.setIndex("90");

  assert.equal(venue.house("insurance"), "994.55");
  assert.deepEqual(
    columns(venue.notices("insurance_loss"), "amount", "budgetLeft"),
    [["5.45", "94.55"]],
  );
});

test("deleveraging begins when the book has not taken the position in 10 seconds", () => {
  const { venue, ben } = withPair("1");
  venue.setIndex("90");

  venue.wait(9_999);
  assert.equal(ben.position.size, "1");

  venue.wait(1);
  assertHas(ben.position, { status: "closed", realizedPnl: "5" });
  assertHas(ben.rows("fills").at(-1), {
    liquidity: "deleverage",
    price: "95",
    fee: "0",
  });
  assert.deepEqual(
    [venue.house("insurance"), venue.house("clearing")],
    ["1000", "0"],
  );
  assert.equal(venue.prices(PERP_SOL).lastPrice, "100");
});

test("nobody is deleveraged while a provider keeps taking a part", () => {
  const { venue, dealer, ben } = withPair("3");
  venue.setIndex("90");

  for (let part = 0; part < 3; part += 1) {
    venue.wait(9_000);
    dealer.quote({ symbol, bids: [["89.9", "1"]] });
  }

  assert.deepEqual(deleveraged(ben), []);
  assert.equal(venue.house("insurance"), "984.7");
});

test("a market costs the fund a tenth of its balance in 24 hours, also across a restart; the rest is deleveraged at once", () => {
  const { venue, dealer, ana, ben } = withPair("100");
  function crash() {
    dealer.perp(1).buy("100", { price: "90" });
    venue.setIndex("90");
    dealer.send("cancelAllOrders");
  }
  function crashAgain() {
    venue.restart();
    venue.setIndex("100");
    ben.perp(2).sell("1", { price: "100" });
    ana.perp(20).buy("1");
    crash();
  }

  crash();
  assert.equal(venue.house("insurance"), "900");

  venue.wait(DAY_MS - 1);
  crashAgain();
  assert.equal(venue.house("insurance"), "900");

  venue.wait(1);
  crashAgain();
  assert.equal(venue.house("insurance"), "895");
  assert.deepEqual(deleveraged(ben), [
    ["80", "95"],
    ["1", "95"],
  ]);
});

test("deleveraging takes the highest profit ratio × effective leverage first, and last whom it would bankrupt", () => {
  const { venue, dealer, ana } = openVenue();
  const short = (leverage, price) => {
    const customer = venue.customer();
    customer.perp(leverage).sell("1", { price });
    return customer;
  };
  const shorts = [2, 20, 10].map((leverage) => short(leverage, "100"));
  ana.perp(20).buy("2.5");
  dealer.perp(1).buy("0.5");

  venue.setIndex("90");
  shorts.push(short(20, "90"));
  dealer.perp(1).buy("1");
  venue.setIndex("80");
  venue.wait(10_000);

  assert.deepEqual(
    shorts.map(({ position }) => position.size),
    ["0.5", "0", "0", "1"],
  );
});

test("the fund's own long and short close each other before any customer's", () => {
  const { venue, dealer, ana, ben } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  venue.customer().perp(2).buy("1", { price: "100" });
  ben.perp(20).sell("1");

  for (const index of ["95.5", "104.5", "100"]) venue.setIndex(index);
  venue.wait(10_000);

  assert.equal(dealer.position.size, "1");
  assert.equal(venue.house("insurance"), "1010");
});
