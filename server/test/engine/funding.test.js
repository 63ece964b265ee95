import assert from "node:assert/strict";
import { test } from "node:test";
import { PERP_SOL, assertHas, columns, openVenue } from "./support/index.js";

/** Ana is long and Ben short. The period that ends at midnight gets one sample, of this book. */
function fundWithBook({ bids = [], asks = [], size = "10", index = "100" }) {
  const scene = openVenue();
  const { venue, dealer, ana, ben } = scene;

  venue.waitUntil("2027-01-06T23:59:59");
  dealer.quote({ symbol: PERP_SOL.symbol, bids, asks });
  venue.setIndex(index);
  dealer.quote({ symbol: PERP_SOL.symbol });

  ana.perp(20).buy(size, { price: "100" });
  ben.perp(20).sell(size);
  venue.wait(1000);

  return scene;
}

const BOOKS = [
  [
    "a book around the index pays the base rate",
    { bids: [["99.9", "50"]], asks: [["100.1", "50"]] },
    "0.0001",
    "0.1",
  ],
  [
    "a small premium pays the base rate",
    { bids: [["100.06", "50"]] },
    "0.0001",
    "0.1",
  ],
  [
    "a premium of 0.2% makes longs pay 0.15%",
    { bids: [["100.2", "50"]] },
    "0.0015",
    "1.5",
  ],
  [
    "a discount of 0.2% makes shorts pay 0.15%",
    { asks: [["99.8", "50"]] },
    "-0.0015",
    "-1.5",
  ],
  [
    "the rate is capped at 0.375%",
    { bids: [["102", "50"]] },
    "0.00375",
    "3.75",
  ],
  [
    "a side thinner than 4,000 USDT counts as zero",
    { bids: [["102", "39"]] },
    "0.0001",
    "0.1",
  ],
  [
    "the impact price is the average for 4,000 USDT",
    {
      bids: [
        ["100.5", "20"],
        ["100", "50"],
      ],
    },
    "0.00200626",
    "2.00626",
  ],
];

for (const [rule, book, rate, longPays] of BOOKS) {
  test(rule, () => {
    const { venue, ana } = fundWithBook(book);

    assert.equal(venue.rows("fundings").at(-1).rate, rate);
    assert.equal(ana.position.fundingPaid, longPays);
  });
}

test("funding moves between margins and leaves balances alone", () => {
  const { venue, ana, ben } = fundWithBook({});

  assertHas(ana.position, { margin: "49.9", liquidationPrice: "95.51" });
  assertHas(ben.position, { margin: "50.1", liquidationPrice: "104.51" });
  assert.deepEqual(
    [ana.available(), ben.available(), venue.house("clearing")],
    ["949.7", "949.5", "0"],
  );
});

test("payers round up, receivers round down, and insurance gets the remainder", () => {
  const { venue, ana, ben } = fundWithBook({ size: "0.101", index: "100.001" });

  assert.deepEqual(
    [ana.position.fundingPaid, ben.position.fundingPaid],
    ["0.00101002", "-0.00101001"],
  );
  assert.equal(venue.house("insurance"), "1000.00000001");
});

test("the rate comes from the period's mean premium, which survives a restart", () => {
  const { venue, dealer } = openVenue();
  dealer.perp(1).buy("50", { price: "100.4" });
  venue.wait(60_000);
  venue.setIndex("100");

  venue.restart();
  venue.waitUntil("2027-01-06T16:00");

  assert.deepEqual(columns(venue.rows("fundings"), "rate"), [["0.0015"]]);
});

test("a period with no samples pays nothing, and none is paid twice", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");

  venue.waitUntil("2027-01-08T09:00");
  venue.restart();

  assert.deepEqual(columns(venue.rows("fundings"), "fundedAt"), [
    [Date.parse("2027-01-06T16:00Z")],
  ]);
  assert.equal(ana.position.fundingPaid, "0.01");
});

test("a halted book gives no premium", () => {
  const { venue, dealer } = openVenue();
  dealer.perp(1).buy("50", { price: "100" });
  venue.send("haltMarket", { symbol: PERP_SOL.symbol });

  venue.wait(60_000);
  venue.setIndex("90");

  assert.equal(venue.prices(PERP_SOL).fundingRate, "0.0001");
});

test("funding may take a margin below zero, and the formulas still hold", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  venue.dealer.changeMargin("100000");
  venue.setIndex("60000");

  venue.waitUntil("2027-01-06T16:00");

  assertHas(ana.position, {
    status: "open",
    margin: "-1",
    liquidationPrice: "101.5",
  });
});

test("a position that funding brings to its liquidation price is liquidated at once", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  venue.waitUntil("2027-01-06T15:59:59");
  venue.setIndex("95.51");

  venue.nowMs += 1000;
  venue.send("readMarkets");

  assert.equal(ana.position.status, "liquidated");
});
