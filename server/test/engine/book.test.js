import assert from "node:assert/strict";
import { test } from "node:test";
import { Book, BookEntry } from "../../engine/book/book.js";
import { IdTable } from "../../engine/book/id-table.js";
import { Random } from "./support/random.js";

/** The obvious book: one list in order of arrival, searched from end to end. */
class SlowBook {
  orders = [];

  place(id, isBuy, priceTicks, lots) {
    const trades = [];

    while (lots > 0) {
      const maker = this.#best(!isBuy);
      if (
        !maker ||
        (isBuy ? maker.priceTicks > priceTicks : maker.priceTicks < priceTicks)
      )
        break;

      const traded = Math.min(lots, maker.lots);
      trades.push([maker.id, traded]);
      lots -= traded;
      this.reduce(maker.id, traded);
    }
    if (lots > 0) this.orders.push({ id, isBuy, priceTicks, lots });

    return trades;
  }

  reduce(id, lots) {
    const at = this.orders.findIndex((order) => order.id === id);

    this.orders[at].lots -= lots;
    if (this.orders[at].lots === 0) this.orders.splice(at, 1);
  }

  depth(isBuy) {
    const levels = new Map();
    for (const { priceTicks, lots } of this.orders.filter(
      (order) => order.isBuy === isBuy,
    )) {
      levels.set(priceTicks, (levels.get(priceTicks) ?? 0) + lots);
    }

    return [...levels].sort(([a], [b]) => (isBuy ? b - a : a - b));
  }

  #best(isBuy) {
    const side = this.orders.filter((order) => order.isBuy === isBuy);
    const prices = side.map(({ priceTicks }) => priceTicks);

    return side[
      prices.indexOf(isBuy ? Math.max(...prices) : Math.min(...prices))
    ];
  }
}

/** The engine's book and order table behind the same methods, and a copy kept from its announced changes. */
class FastBook {
  book = new Book();
  table = new IdTable();
  announced = { bids: new Map(), asks: new Map() };

  place(id, isBuy, priceTicks, lots) {
    const taker = new BookEntry(id, isBuy, priceTicks, lots);
    const trades = [];

    while (taker.remainingLots > 0 && this.book.nextMatch(taker)) {
      const maker = this.book.nextMatch(taker);
      const traded = Math.min(taker.remainingLots, maker.remainingLots);

      trades.push([maker.id, traded]);
      this.book.reduce(taker, traded);
      this.reduce(maker.id, traded);
    }
    if (taker.remainingLots > 0) {
      this.book.add(taker);
      this.table.add(taker);
    }

    return trades;
  }

  reduce(id, lots) {
    const entry = this.table.get(id);

    this.book.reduce(entry, lots);
    if (entry.remainingLots === 0) this.table.delete(entry);
  }

  depth(isBuy) {
    return Array.from(
      this.book.sideOf(isBuy).bestFirst(),
      ({ priceTicks, lots }) => [priceTicks, lots],
    );
  }

  announce() {
    for (const [side, levels] of Object.entries(this.book.takeChanges())) {
      for (const { priceTicks, lots } of levels) {
        if (lots > 0) this.announced[side].set(priceTicks, lots);
        else this.announced[side].delete(priceTicks);
      }
    }
  }
}

function assertSameBooks(fast, slow) {
  fast.announce();

  for (const [side, isBuy] of [
    ["bids", true],
    ["asks", false],
  ]) {
    assert.deepEqual(fast.depth(isBuy), slow.depth(isBuy));
    assert.deepEqual(fast.announced[side], new Map(slow.depth(isBuy)));
  }
  assert.equal(fast.table.size, slow.orders.length);
}

const SHAPES = [
  { shape: "deep", widthTicks: 12, leastLevels: 8 },
  { shape: "wide", widthTicks: 20_000, leastLevels: 400 },
];

for (const { shape, widthTicks, leastLevels } of SHAPES) {
  test(`a ${shape} book trades and reads as the slow one does, as it fills and empties twice`, () => {
    const random = new Random(widthTicks);
    const [fast, slow] = [new FastBook(), new SlowBook()];

    // Ids pass 2^32 on the way, where a table that hashes by bits could go wrong.
    let id = 2 ** 32 - 50_000;

    function place(reachTicks, mostLots) {
      const isBuy = random.chance(0.5);
      const passiveTicks = random.integer(-reachTicks, widthTicks);
      id += random.integer(1, 64);
      const order = [
        id,
        isBuy,
        100_000 + (isBuy ? -passiveTicks : passiveTicks),
        random.integer(1, mostLots),
      ];

      assert.deepEqual(fast.place(...order), slow.place(...order));
    }

    function cancelOrTrim() {
      const order = random.pick(slow.orders);
      const lots = random.chance(0.8) ? order.lots : 1;

      fast.reduce(order.id, lots);
      slow.reduce(order.id, lots);
    }

    function step(cancelChance) {
      if (slow.orders.length > 0 && random.chance(cancelChance)) cancelOrTrim();
      else if (random.chance(0.02)) place(widthTicks, 100);
      else place(0, 9);

      if (random.chance(0.01)) assertSameBooks(fast, slow);
    }

    for (let round = 0; round < 2; round += 1) {
      while (slow.orders.length < 1200) step(0.2);
      assert.ok(slow.depth(true).length > leastLevels);
      assertSameBooks(fast, slow);

      while (slow.orders.length > 0) step(0.8);
      assertSameBooks(fast, slow);
    }
  });
}

test("a price that is emptied and used again is announced once, with its last size", () => {
  const fast = new FastBook();

  fast.place(1, true, 100, 5);
  fast.reduce(1, 5);
  fast.place(2, true, 100, 7);

  const { bids } = fast.book.takeChanges();
  assert.deepEqual(
    bids.map(({ priceTicks, lots }) => [priceTicks, lots]),
    [[100, 7]],
  );
});

test("an emptied level is used again, until too many have piled up", () => {
  const book = new Book();

  function visit(priceTicks) {
    const entry = new BookEntry(1, true, priceTicks, 1);
    book.add(entry);
    const { level } = entry;
    book.remove(entry);
    book.takeChanges();

    return level;
  }

  const first = visit(1);
  assert.equal(visit(1), first);

  for (let priceTicks = 2; priceTicks <= 300; priceTicks += 1)
    visit(priceTicks);
  assert.notEqual(visit(1), first);
});

test("an id that was never issued is not found, whatever number it is", () => {
  const table = new IdTable();
  table.add(new BookEntry(7, true, 100, 1));

  for (const id of [-7, 0, 7.5, 2 ** 32 + 7, 2 ** 53, Infinity, NaN]) {
    assert.equal(table.get(id), null);
  }
});
