import assert from "node:assert/strict";
import { test } from "node:test";
import { PriceWatch } from "../../engine/markets/price-watch.js";
import { Random } from "./support/random.js";

test("a price takes out just what it has reached, the first reached first and then the oldest", () => {
  const random = new Random(1);
  const items = Array.from({ length: 300 }, (_, id) => ({ id }));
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
