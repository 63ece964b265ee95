import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { SPOT_SOL, assertHas, openVenue } from "./support/index.js";

const holdings = (venue, { id }) =>
  ["USDT", "SOL"].map((asset) => venue.balance(id, asset).available);
const lendable = (venue) =>
  ["USDT", "SOL"].map((asset) => venue.house("lending", asset));

test("a 5x long posts 20, borrows 80 and holds the coin; its close repays and returns the rest", () => {
  const { venue, ana } = openVenue();

  ana.margin(5).buyFromDealer("1", "100");
  assertHas(ana.position, {
    margin: "20",
    loan: "80",
    liquidationPrice: "80.5",
  });
  assert.deepEqual(holdings(venue, ana.position), ["0", "1"]);
  assert.deepEqual(lendable(venue), ["9920", "100"]);

  ana.margin(5).sellToDealer("1", "104");
  assert.deepEqual(holdings(venue, ana.position), ["0", "0"]);
  assert.deepEqual(lendable(venue), ["10000", "100"]);
  assert.deepEqual([ana.available(), ana.available("SOL")], ["1003.898", "10"]);
});

test("a 5x short posts 20, borrows the coin and holds 120; its close returns the coin", () => {
  const { venue, ana } = openVenue();

  ana.margin(5).sellToDealer("1", "100");
  assertHas(ana.position, {
    margin: "20",
    loan: "1",
    liquidationPrice: "119.5",
  });
  assert.deepEqual(holdings(venue, ana.position), ["120", "0"]);
  assert.deepEqual(lendable(venue), ["10000", "99"]);

  ana.margin(5).buyFromDealer("1", "104");
  assert.deepEqual(holdings(venue, ana.position), ["0", "0"]);
  assert.deepEqual(lendable(venue), ["10000", "100"]);
  assert.deepEqual([ana.available(), ana.available("SOL")], ["995.898", "10"]);
});

test("a loan is reserved at placement, and refused if the lending account is short", () => {
  const { venue, ana, ben } = openVenue({ lending: { USDT: "100" } });
  const borrow = (customer) => customer.margin(5).buy("1", { price: "100" });

  const order = borrow(ana);
  venue.refuses("loan_unavailable", () => borrow(ben));
  venue.refuses("loan_unavailable", () =>
    ben.margin(5).sell("1", { price: "101" }),
  );

  ana.cancel(order);
  assert.equal(borrow(ben).loanHold, "80");
});

test("interest is charged at each full hour: a long's loan grows, and a short pays from its USDT", () => {
  const { venue, ana, ben } = openVenue();
  ana.margin(5).buyFromDealer("1", "100");
  ben.margin(5).sellToDealer("1", "100");
  venue.setIndex("110");

  venue.waitUntil("2027-01-06T09:59:59.999");
  assert.equal(ana.position.interestPaid, "0");

  venue.wait(1);
  assertHas(ana.position, {
    interestPaid: "0.0008",
    margin: "19.9992",
    loan: "80.0008",
  });
  assertHas(ben.position, {
    interestPaid: "0.0011",
    margin: "19.9989",
    loan: "1",
  });
  assert.deepEqual(holdings(venue, ben.position), ["119.9989", "0"]);
});

test("missed hours are caught up, and a restart charges none twice", () => {
  const { venue, ana } = openVenue();
  ana.margin(5).sellToDealer("1", "100");

  venue.waitUntil("2027-01-06T12:10");
  venue.restart();

  assert.equal(ana.position.interestPaid, "0.003");
});

test("interest never takes more USDT than a short holds", () => {
  const { venue, dealer, ana } = openVenue({ insurance: "0" });
  venue.send("saveSetting", { name: "hourlyInterestRate", value: "0.001" });
  ana.margin(5).sellToDealer("1", "100");
  dealer.spot.sell("1", { price: "100" });

  venue.wait(60 * DAY_MS);
  assertHas(ana.position, { interestPaid: "120", margin: "-100" });

  venue.setIndex("100");
  assert.equal(ana.position.status, "liquidated");
  assert.deepEqual(lendable(venue), ["10120", "99"]);
});

test("margin added to a long repays its loan first, and margin removed is borrowed", () => {
  const { venue, ana, ben } = openVenue({ lending: { USDT: "100" } });
  ana.margin(5).buyFromDealer("1", "100");

  assert.equal(ana.changeMargin("90").loan, "0");
  assert.deepEqual(holdings(venue, ana.position), ["10", "1"]);

  ben.margin(5).buy("1", { price: "100" });
  venue.refuses("loan_unavailable", () => ana.changeMargin("-30.01"));
  assert.equal(ana.changeMargin("-30").loan, "20");
});

test("a partial close repays in proportion", () => {
  const { ana } = openVenue();
  ana.margin(5).buyFromDealer("4", "100");

  ana.margin(5).sellToDealer("1", "102");

  assertHas(ana.position, {
    size: "3",
    margin: "60",
    loan: "240",
    realizedPnl: "2",
  });
});

test("an opposite order is always reduce-only, even one that rested before the position opened", () => {
  const { venue, ana } = openVenue();
  const earlier = ana.margin(5).sell("3", { price: "110" });

  ana.margin(5).buyFromDealer("1", "100");
  const exit = { reduceOnly: true, quantity: "1", hold: "0", loanHold: "0" };

  assertHas(venue.latest(earlier), exit);
  assertHas(ana.margin(5).sell("3", { price: "105" }), exit);
});

test("a position can still be closed after margin trading is withdrawn from its market", () => {
  const { venue, dealer, ana } = openVenue();
  ana.margin(5).buyFromDealer("1", "100");
  dealer.spot.buy("1", { price: "100" });

  venue.send("saveInstrument", {
    instrument: { symbol: SPOT_SOL.symbol, maxLeverage: 1 },
  });

  venue.refuses("invalid_mode", () => ana.margin(1).buy("1", { price: "99" }));
  assert.equal(ana.close().status, "filled");
});
