import assert from "node:assert/strict";
import { test } from "node:test";
import { ONE, divideUp, formatUnits, parseUnits as units } from "@tare/rules";
import { Exchange } from "ccxt";
import fc from "fast-check";
import { planHedge } from "../hedging/planning.js";
import { buildLadder, totalOf } from "../pricing/ladder.js";
import { levelAt, mergeSide } from "../pricing/merging.js";
import { screenBooks } from "../pricing/screening.js";
import { describeListing } from "../venues/listing.js";
import { toUnits } from "../venues/numbers.js";
import { convertBook, ratesOf } from "../venues/source.js";

const DEPTH = units("1000");
const MARKET = {
  symbol: "SPOT_SOL_USDT",
  type: "spot",
  base: "SOL",
  quote: "USDT",
};

const exchange = new Exchange();
exchange.setMarkets(
  Object.entries({
    "SOL/USDT": {},
    "SOL/USD": {},
    "SOL/EUR": {},
    "SOL/BTC": {},
    "BTC/USDT": {},
    "USDT/USD": {},
    "SOL/USDT:USDT": {
      linear: true,
      contractSize: 0.1,
      precision: { amount: 1, price: 0.01 },
    },
    "SOL/USD:SOL": { linear: false, contractSize: 10 },
  }).map(([symbol, traits]) => {
    const [base, quote, settle] = symbol.split(/[/:]/);

    return {
      ...{ id: symbol, symbol, base, quote, spot: !settle, swap: !!settle },
      taker: 0.001,
      precision: { amount: 0.01, price: 0.01 },
      limits: { amount: { max: 50 }, cost: { min: 20 } },
      ...traits,
    };
  }),
);

function bookOf(name, bids, asks, listed) {
  const listing = { symbol: "SOL/USDT", contractSize: ONE, fee: 0n, ...listed };

  return {
    venue: { name, exchange },
    listing,
    ...convertBook({ bids, asks }, { ...listing, depth: DEPTH }),
  };
}

const around = (name, bid, ask) => bookOf(name, [[bid, 50]], [[ask, 50]]);

function screen(...all) {
  const { books, dropped, price } = screenBooks(all, units("0.005"));

  return {
    kept: books.map(({ venue }) => venue.name).join(""),
    price: price && formatUnits(price),
    ...Object.fromEntries(dropped),
  };
}

const situationOf = (books, { market, terms, ...changes } = {}) => ({
  books,
  priced: books,
  inventory: 0n,
  hedging: 0n,
  justTaken: { bids: 0n, asks: 0n },
  offered: { bids: 0n, asks: 0n },
  funds: { SOL: DEPTH, USDT: units("1000000") },
  market: {
    ...MARKET,
    markup: units("0.001"),
    sizes: [ONE, 2n * ONE],
    maxInventory: units("10"),
    leverage: 1,
    ...market,
  },
  terms: {
    tickSize: units("0.01"),
    lotSize: units("0.001"),
    minNotional: units("10"),
    makerFeeRate: 0n,
    takerFeeRate: 0n,
    ...terms,
  },
  ...changes,
});

const ladderOf = (...given) =>
  Object.values(buildLadder(situationOf(...given))).map((levels) =>
    levels
      .map(({ size, price }) => [size, price].map(formatUnits).join(" at "))
      .join(", "),
  );

const FLAT = [around("A", 100, 100.1)];

test("a venue's floats become the decimals that it wrote", () => {
  assert.deepEqual(
    [0.29, 1.005e-6, 123456789012.3, 1e21, 0, "4.35"].map((each) =>
      formatUnits(toUnits(each)),
    ),
    ["0.29", "0.000001", "123456789012.3", `1${"0".repeat(21)}`, "0", "4.35"],
  );
  assert.equal(toUnits(1.005e-6, divideUp), 101n);
});

test("a stale, crossed, one-sided, wide or outlying venue is dropped, and moves no price", () => {
  assert.deepEqual(
    screen(
      around("A", 100, 100.2),
      around("B", 100.1, 100.3),
      { venue: { name: "C" }, problem: "Its book is stale." },
      around("D", 100.1, 100.1),
      bookOf("E", [[100, 1]], []),
      around("F", 99, 101),
      around("G", 101, 101.1),
    ),
    {
      kept: "AB",
      price: "100.15",
      C: "Its book is stale.",
      D: "Its book is crossed.",
      E: "A side of its book is empty.",
      F: "Its spread is too wide.",
      G: "Its price is far from the others'.",
    },
  );
});

test("of two venues that disagree, neither is believed", () => {
  assert.deepEqual(screen(...FLAT, around("B", 102, 102.1)), {
    kept: "",
    price: undefined,
    A: "The venues disagree.",
    B: "The venues disagree.",
  });
});

test("each level is priced at its depth in the merged books, and none beyond them", () => {
  const books = [
    bookOf(
      "A",
      [
        [100, 0.5],
        [99, 9],
      ],
      [[100.2, 1]],
    ),
    bookOf("B", [[99.9, 1]], [[100.3, 1]]),
  ];

  assert.deepEqual(ladderOf(books), ["1 at 99.8, 2 at 98.9", "1 at 100.31"]);
});

test("where venues cross each other, the quotes lie outside both", () => {
  const books = [...FLAT, around("B", 100.6, 100.7)];

  assert.deepEqual(ladderOf(books, { market: { sizes: [ONE] } }), [
    "1 at 99.99",
    "1 at 100.71",
  ]);
});

test("without hedges, quotes lean against the inventory and stop at its limit", () => {
  const holding = (coins) =>
    ladderOf(FLAT, { inventory: units(coins), market: { sizes: [ONE] } });

  assert.deepEqual(["-10", "0", "5", "9", "12"].map(holding), [
    ["1 at 100", ""],
    ["1 at 99.9", "1 at 100.21"],
    ["1 at 99.85", "1 at 100.16"],
    ["0.5 at 99.81", "1 at 100.12"],
    ["", "1 at 100.1"],
  ]);
});

test("with hedges, the depth that earlier fills need, or have just taken, is not quoted again", () => {
  const books = [
    bookOf(
      "A",
      [
        [100, 2],
        [99, 9],
      ],
      [[100.1, 9]],
    ),
  ];
  const market = { isHedged: true, sizes: [ONE] };

  for (const changes of [
    { inventory: 2n * ONE },
    { justTaken: { bids: 2n * ONE, asks: 0n } },
  ]) {
    const ladder = ladderOf(books, { market, ...changes });
    assert.deepEqual(ladder, ["1 at 98.9", "1 at 100.21"]);
  }
});

test("levels shrink to the funds, which a perpetual's sides share", () => {
  const funds = { SOL: units("0.05"), USDT: units("150") };
  const market = { type: "perp", leverage: 2 };

  assert.deepEqual(ladderOf(FLAT, { funds }), ["1 at 99.9, 0.501 at 99.9", ""]);
  assert.deepEqual(ladderOf(FLAT, { funds, market }), [
    "1 at 99.9, 0.999 at 99.9",
    "1 at 100.21",
  ]);
});

test("whatever the books, a ladder is uncrossed, earns its markup after both fees, and keeps the limit", () => {
  const coins = (min, max) => fc.bigInt(BigInt(min) * ONE, BigInt(max) * ONE);
  const steps = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 900 })),
    { minLength: 1 },
  );
  const levelsFrom = (cents, direction, moves) =>
    moves.map(([step, size]) => [
      (cents += direction * step) / 100,
      size / 100,
    ]);
  const book = fc
    .tuple(
      fc.integer({ min: 9950, max: 10_050 }),
      steps,
      steps,
      fc.bigInt(0n, 300_000n),
    )
    .map(([mid, down, up, fee]) =>
      bookOf("A", levelsFrom(mid, -1, down), levelsFrom(mid, 1, up), { fee }),
    );
  const changes = fc.record({
    inventory: coins(-11, 11),
    hedging: coins(-5, 5),
    offered: fc.record({ bids: coins(0, 5), asks: coins(0, 5) }),
    market: fc.record({
      isHedged: fc.boolean(),
      markup: fc.bigInt(1n, 500_000n),
    }),
    terms: fc.record({ makerFeeRate: fc.bigInt(0n, 50_000n) }),
  });

  function check(books, changed) {
    const situation = situationOf(books, changed);
    const { market, terms, inventory, hedging, offered } = situation;
    const ladder = buildLadder(situation);
    assert.ok(!(ladder.bids[0]?.price >= ladder.asks[0]?.price));

    for (const [side, sign] of Object.entries({ bids: 1n, asks: -1n })) {
      for (const [at, { price }] of ladder[side].entries()) {
        const depth = totalOf(ladder[side].slice(0, at + 1));
        for (const held of [inventory, inventory + hedging])
          assert.ok(sign * held + offered[side] + depth <= market.maxInventory);

        const hedge = levelAt(mergeSide(books, side), depth).price;
        const gain = sign * (hedge - price) * ONE - price * terms.makerFeeRate;
        assert.ok(gain >= (market.isHedged ? hedge * market.markup : 0n));
      }
    }
  }

  const books = fc.array(book, { minLength: 1, maxLength: 3 });
  fc.assert(fc.property(books, changes, check), { seed: 1, numRuns: 500 });
});

test("contracts become coins, and another currency is converted at its worse side", () => {
  const venue = { exchange, hasKeys: true };
  const { rate } = describeListing(venue, "sol/usd", MARKET);
  const { contractSize } = describeListing(venue, "SOL/USDT:USDT", MARKET);
  const rates = ratesOf(around("A", 0.8, 1.25), rate);
  const { bids, asks } = bookOf("A", [[100, 30]], [[101, 5]], {
    contractSize,
    rates,
  });

  assert.deepEqual(rate, { symbol: "USDT/USD", isInverse: true });
  assert.deepEqual(
    [...bids, ...asks].flatMap(({ price, size }) =>
      [price, size].map(formatUnits),
    ),
    ["80", "3", "126.25", "0.5"],
  );
});

test("a market that cannot stand in for Tare's is refused by name", () => {
  for (const [symbol, reason] of Object.entries({
    "SOL/GBP": /SOL\/GBP is not listed.*markets.SPOT_SOL_USDT.venues/,
    "BTC/USDT": /trades BTC, not SOL/,
    "SOL/USD:SOL": /neither spot nor a linear perpetual/,
    "SOL/EUR": /priced in EUR, and the venue has no market/,
    "SOL/BTC": /a risk in BTC/,
  })) {
    const venue = { exchange, hasKeys: true };
    assert.throws(() => describeListing(venue, symbol, MARKET), reason);
  }
  assert.equal(
    describeListing({ exchange }, "SOL/BTC", MARKET).rate.isInverse,
    false,
  );
});

test("a hedge takes the cheapest venue's share, within that venue's steps and limits", () => {
  const books = [
    bookOf(
      "A",
      [[100.05, 9]],
      [
        [100.1, 0.1],
        [101, 9],
      ],
      { fee: units("0.001") },
    ),
    bookOf("B", [[100, 15]], [[100.3, 900]], {
      symbol: "SOL/USDT:USDT",
      contractSize: units("0.1"),
    }),
  ];
  function hedge(inventory) {
    const order = planHedge(books, units(inventory), {
      slippage: units("0.002"),
    });

    return (
      order &&
      `${order.side} ${formatUnits(order.quantity)} at ${order.price} on ${order.venue}`
    );
  }

  assert.deepEqual(["4", "1.27", "0.15", "-0.3"].map(hedge), [
    "sell 1.5 at 99.8 on B",
    "sell 1.2 at 99.8 on B",
    undefined,
    "buy 0.2 at 100.5 on B",
  ]);
  assert.equal(hedge("-8"), "buy 5 at 100.5 on B");
});
