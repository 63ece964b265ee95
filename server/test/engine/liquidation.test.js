import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, columns, openVenue } from "./support/index.js";

/** Ana is long 1 at 100 with a margin of 5, and has 994.95 besides. The dealer is short. */
function withLong(options) {
  const scene = openVenue(options);
  scene.ana.perp(20).buyFromDealer("1", "100");

  return scene;
}

const closingFills = (customer) =>
  columns(customer.rows("fills").slice(1), "liquidity", "price", "qty", "fee");

function assertLostOnlyMargin(ana) {
  assertHas(ana.position, {
    status: "liquidated",
    size: "0",
    margin: "0",
    realizedPnl: "-5",
  });
  assert.deepEqual([ana.available(), ana.locked()], ["994.95", "0"]);
}

test("the fund takes a position over when the mark touches its price, and keeps what the book pays above that", () => {
  const { venue, ana, ben } = withLong();
  ben.perp(1).buy("1", { price: "95.4" });

  venue.setIndex("95.50000001");
  assert.equal(ana.position.status, "open");

  venue.setIndex("95.5");
  assertLostOnlyMargin(ana);
  assert.deepEqual(closingFills(ana), [["takeover", "95", "1", "0"]]);
  assert.equal(venue.house("insurance"), "1000.4");
});

test("a short is liquidated by a rising mark", () => {
  const { venue, ana, ben } = openVenue();
  ana.perp(20).sellToDealer("1", "100");
  ben.perp(1).sell("1", { price: "104.6" });

  venue.setIndex("104.5");

  assertLostOnlyMargin(ana);
  assert.equal(venue.house("insurance"), "1000.4");
});

test("after a 10% drop insurance pays the shortfall, and the receipt says where the margin went", () => {
  const { venue, ana, ben } = withLong();
  ben.perp(1).buy("1", { price: "89.9" });

  venue.setIndex("90");

  const [receipt] = venue.rows("liquidations");
  assertLostOnlyMargin(ana);
  assertHas(receipt, {
    markPrice: "90",
    liquidationPrice: "95.5",
    margin: "5",
    tradingLoss: "5",
    toInsurance: "0",
    takenOverMargin: "0",
  });
  assert.deepEqual(columns(receipt.indexSources, "price").flat(), [
    "90",
    "90",
    "100",
  ]);
  assert.deepEqual(
    columns(ana.notices("liquidation"), "positionId", "margin"),
    [[receipt.positionId, "5"]],
  );
  assert.equal(venue.house("insurance"), "994.9");
});

test("a liquidation cancels the position's orders and no others", () => {
  const { venue, ana } = withLong();
  const orders = [
    ana.perp(20).buy("1", { price: "80" }),
    ana.attach({ triggerPrice: "120" }),
    ana.spot.sell("1", { price: "120" }),
  ];

  venue.setIndex("90");

  assert.deepEqual(
    orders.map((order) => venue.latest(order).reasonCode),
    ["liquidation", "liquidation", null],
  );
  assertLostOnlyMargin(ana);
});

test("what the tick leaves of a margin goes to the fund, and the receipt adds up", () => {
  const { venue, ana } = openVenue();
  ana.perp(3).buyFromDealer("1", "100");

  venue.setIndex("67");

  assert.deepEqual(closingFills(ana), [["takeover", "66.67", "1", "0"]]);
  assertHas(venue.rows("liquidations")[0], {
    margin: "33.33333334",
    tradingLoss: "33.33",
    toInsurance: "0.00333334",
  });
});

test("the fund sells before a stop that the same mark sets off", () => {
  const { venue, dealer, ben } = withLong();
  ben.perp(2).buyFromDealer("1", "100");
  ben.attach({ triggerPrice: "99" });
  for (const price of ["95.4", "95.3"]) dealer.perp(1).buy("1", { price });

  venue.setIndex("95.5");

  assert.deepEqual(
    [venue.house("insurance"), ben.position.closedNotional],
    ["1000.4", "95.3"],
  );
});

test("the owner is warned once when half the margin is gone, and again only after a real top-up", () => {
  const { venue, ana } = withLong();

  for (const price of ["97.51", "97.5", "100", "97"]) venue.setIndex(price);
  ana.changeMargin("0.5");
  venue.setIndex("96.9");
  ana.changeMargin("4.5");
  for (const price of ["95.01", "95"]) venue.setIndex(price);

  assert.deepEqual(
    columns(ana.notices("margin_warning"), "markPrice", "liquidationPrice"),
    [
      ["97.5", "95.5"],
      ["95", "90.5"],
    ],
  );
});

test("the owner is also warned when it is interest that has taken half the margin", () => {
  const { venue, ana } = openVenue();
  venue.send("saveSetting", { name: "hourlyInterestRate", value: "0.001" });
  ana.margin(5).sellToDealer("1", "100");

  venue.waitUntil("2027-01-10T13:00");
  venue.setIndex("100");

  assert.equal(ana.position.margin, "10");
  assert.deepEqual(columns(ana.notices("margin_warning"), "markPrice"), [
    ["100"],
  ]);
});
