import assert from "node:assert/strict";
import { test } from "node:test";
import { PriceWatch } from "../../engine/markets/price-watch.js";
import { Random } from "./support/random.js";

const itemOf = (id) => ({ id, watchNode: null });

test("a price takes out just what it has reached, the first reached first and then the oldest", () => {
  const random = new Random(1);
  const items = Array.from({ length: 300 }, (_, id) => itemOf(id));
  const watch = new PriceWatch();
  const waiting = new Map();

  function reached(direction, price) {
    const sign = direction === "rising" ? 1 : -1;

    return [...waiting.values()]
      .filter(
        (entry) =>
          entry.direction === direction && sign * entry.level <= sign * price,
      )
      .sort((a, b) => sign * (a.level - b.level) || a.item.id - b.item.id)
      .map(({ item }) => item);
  }

  for (let round = 0; round < 100; round += 1) {
    for (let count = 0; count < 60; count += 1) {
      const [item, dropped] = [random.pick(items), random.pick(items)];
      const level = random.integer(1, 200);
      const direction = level > 100 ? "rising" : "falling";

      watch.set(item, direction, BigInt(level));
      waiting.set(item, { item, direction, level });
      watch.delete(dropped);
      waiting.delete(dropped);
    }

    const price = random.integer(30, 170);
    const due = [...reached("falling", price), ...reached("rising", price)];
    due.forEach((item) => waiting.delete(item));

    for (const item of due) {
      assert.equal(watch.firstDue(BigInt(price)), item);
      watch.delete(item);
    }
    assert.equal(watch.firstDue(BigInt(price)), null);
    assert.equal(watch.size, waiting.size);
  }
});

test("an item that leaves one watch stays in the others", () => {
  for (const left of [0, 1, 2]) {
    const item = itemOf(1);
    const prices = [10n, 20n, 30n];
    const watches = prices.map(() => new PriceWatch());
    const nearest = () => watches.map((watch) => watch.nearestPrice("rising"));

    watches.forEach((watch, at) => watch.set(item, "rising", prices[at]));
    watches[left].delete(item);
    assert.deepEqual(nearest(), prices.with(left, null));

    for (const watch of watches) watch.delete(item);
    assert.deepEqual([nearest(), item], [[null, null, null], itemOf(1)]);
  }
});
