import assert from "node:assert/strict";
import { test } from "node:test";
import { compare } from "@tare/rules";
import fc from "fast-check";
import { Depth, changesBetween } from "../../market-data/depth.js";
import { createMarketFeed } from "../../market-data/feed.js";

const WINDOW = 5;

const levelChanges = fc.uniqueArray(
  fc.tuple(fc.bigInt(1n, 15n), fc.bigInt(0n, 2n)),
  { selector: ([price]) => price },
);

test("deltas keep a copy equal to the top of the book, as levels enter and leave it", () => {
  const property = fc.property(fc.array(levelChanges), (steps) => {
    const sizes = new Map();
    const book = new Depth();
    const copy = new Depth();

    for (const levels of steps) {
      for (const [price, size] of levels) sizes.set(price, size);
      book.apply({ bids: levels, asks: levels });
      copy.apply(changesBetween(copy.top(WINDOW), book.top(WINDOW)));

      const rising = [...sizes]
        .filter(([, size]) => size > 0n)
        .sort(([a], [b]) => compare(a, b));
      assert.deepEqual(copy.top(Infinity), {
        bids: rising.toReversed().slice(0, WINDOW),
        asks: rising.slice(0, WINDOW),
      });
    }
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("changes within a tenth of a second merge into one delta", (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const deltas = [];
  const collect = ({ books }) =>
    deltas.push(...books.map(({ seq, bids }) => `${seq}: ${bids}`));
  const feed = createMarketFeed(collect);
  feed.addMarkets([{ symbol: "A" }], []);

  for (const size of [1n, 2n, 3n]) {
    const levels = [{ symbol: "A", bids: [[9n, size]], asks: [] }];
    collect(
      feed.absorb(
        { settings: [], instruments: [], prices: [], candles: [], levels },
        0,
      ),
    );
  }

  t.mock.timers.tick(100);
  assert.deepEqual(deltas, ["1: 9,1"]);
  t.mock.timers.tick(100);
  assert.deepEqual(deltas, ["1: 9,1", "2: 9,3"]);
});
