import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_OPEN_ORDERS } from "@tare/rules";
import { PERP_SOL, assertHas, columns, openVenue } from "./support/index.js";
import { Random } from "./support/random.js";

const FUNDS = { USDT: "1000000", SOL: "10000" };

const times = (count, make) =>
  Array.from({ length: count }, (_, at) => make(at));

/** Ana's buy of 30 has taken 20 of the 25 that rest, and due work is up to the test. */
function inMidSweep() {
  const scene = openVenue();
  const { venue, dealer, ana } = scene;
  venue.deposit(ana.subaccountId, FUNDS);
  times(250, () => dealer.spot.sell("0.1", { price: "100" }));

  venue.finishesWork = false;
  return { ...scene, sweep: ana.spot.buy("30", { price: "101" }) };
}

function finishWork(venue) {
  venue.finishesWork = true;
  venue.send("tick");
}

test("a long sweep waits outside the book, and goes on after a reload", () => {
  const { venue, sweep } = inMidSweep();
  assertHas(sweep, { filledQty: "20", stage: "trading", hold: "1010.505" });
  assert.deepEqual(venue.book(), { bids: [], asks: [["100", "5"]] });

  venue.restart();
  finishWork(venue);

  assertHas(venue.latest(sweep), {
    filledQty: "25",
    stage: null,
    hold: "505.2525",
  });
  assert.deepEqual(venue.book(), { bids: [["101", "5"]], asks: [] });
});

test("later orders queue behind a sweep, also at a better price and across a reload", () => {
  const { venue, ben, sweep } = inMidSweep();
  const later = [ben.spot.buy("1"), ben.spot.buy("1", { price: "102" })];
  assert.deepEqual(columns(later, "stage"), [["queued"], ["queued"]]);

  venue.restart();
  finishWork(venue);

  assert.equal(venue.latest(sweep).filledQty, "25");
  assert.deepEqual(columns(ben.rows("orders"), "status", "filledQty"), [
    ["cancelled", "0"],
    ["new", "0"],
  ]);
  assert.equal(ben.locked(), "102.051");
});

test("a sweep can be cancelled half way, and the next in line has its turn", () => {
  const { venue, ana, ben, sweep } = inMidSweep();
  const next = ben.spot.buy("1");

  assertHas(ana.cancel(sweep), { status: "cancelled", stage: null, hold: "0" });
  finishWork(venue);

  assert.equal(venue.latest(next).status, "filled");
});

test("a post-only order that would trade when its turn comes is cancelled, and its owner told", () => {
  const { venue, ben } = inMidSweep();
  ben.spot.sell("1", { price: "101", timeInForce: "post_only" });

  finishWork(venue);

  assert.deepEqual(columns(ben.notices("order_cancelled"), "reasonCode"), [
    ["would_trade"],
  ]);
});

test("a quote adds liquidity at once, but takes none out of turn", () => {
  const { venue, ben, sweep } = inMidSweep();

  ben.quote({ bids: [["100", "1"]], asks: [["100.5", "1"]] });
  assert.deepEqual(venue.book().bids, []);

  finishWork(venue);
  assert.equal(venue.latest(sweep).filledNotional, "2600.5");
  assert.deepEqual(venue.book().bids, [
    ["101", "4"],
    ["100", "1"],
  ]);
});

test("a quote does not get ahead of an order that was queued before it", () => {
  const { venue, dealer, ana, ben, sweep } = inMidSweep();
  const queued = ben.spot.buy("1", { price: "99" });
  dealer.quote({ bids: [["99", "1"]] });
  ana.cancel(sweep);
  finishWork(venue);

  ana.spot.sell("1");

  assert.equal(venue.latest(queued).status, "filled");
});

test("a queued order that was to close a position must pay for the one that it would open", () => {
  const { venue, dealer, ana } = openVenue();
  const cat = venue.customer({ USDT: "10.05" });
  cat.perp(10).buyFromDealer("1", "100");
  dealer.perp(1).buy("5", { price: "99" });
  times(250, () => dealer.perp(1).sell("0.1", { price: "101" }));
  venue.finishesWork = false;
  ana.perp(20).buy("25");

  const close = cat.close();
  const sell = cat.perp(1).sell("1");
  finishWork(venue);

  assertHas(venue.latest(close), { status: "filled", origin: "close" });
  assertHas(venue.latest(sell), {
    status: "cancelled",
    reasonCode: "insufficient_funds",
  });
});

test("a subaccount with all its open orders can still queue 20 that do not rest", () => {
  const { venue, dealer } = openVenue();
  const [ana, ben] = times(2, () => venue.customer(FUNDS));
  times(MAX_OPEN_ORDERS, () => ben.spot.buy("1", { price: "90" }));
  times(300, () => dealer.spot.sell("0.1", { price: "100" }));
  venue.finishesWork = false;
  ana.spot.buy("30");

  times(20, () => ben.spot.buy("1"));

  venue.refuses("open_order_limit", () => ben.spot.buy("1"));
});

test("one trade's stops fire a few at a time, nearest and oldest first, whatever reloads come between", () => {
  const { venue, dealer, ben } = openVenue({ index: null });
  ben.spot.sellToDealer("1", "100");
  const owner = venue.customer(FUNDS);
  const stops = ["98", "99", "97", "99", "98", "96.99"].map((triggerPrice) =>
    owner.spot.sell("1", { triggerPrice }),
  );
  const trailing = owner.spot.sell("1", { trailDelta: "1.5" });
  dealer.spot.buy("100", { price: "97" });

  venue.finishesWork = false;
  ben.spot.sell("1");
  const firedCount = () =>
    owner.rows("orders").filter((row) => row.triggeredAt).length;

  const counts = times(3, () => {
    venue.send("work", { steps: 1 });
    venue.reload();
    return firedCount();
  });
  finishWork(venue);

  assert.deepEqual(counts, [1, 2, 3]);
  assert.deepEqual(
    columns(owner.rows("fills"), "orderId"),
    columns([stops[1], stops[3], trailing, stops[0], stops[4], stops[2]], "id"),
  );
});

for (const reloads of [false, true]) {
  test(`a touched stop fires though the mark recovers${reloads ? " and the engine reloads" : ""}, and a later one does not`, () => {
    const { venue, ana } = openVenue();
    const stopAt = (triggerPrice) =>
      ana.perp(20).sell("1", { triggerPrice, price: "110" });
    ["98", "98", "96"].forEach((price) => stopAt(price));

    venue.finishesWork = false;
    for (const price of ["97", "96", "100"]) venue.setIndex(price);
    stopAt("98");
    if (reloads) venue.reload();
    venue.setIndex("100");
    finishWork(venue);
    venue.wait(5000);

    assert.deepEqual(columns(ana.rows("orders"), "status").flat(), [
      "triggered",
      "triggered",
      "triggered",
      "new",
    ]);
    assert.deepEqual(venue.book(PERP_SOL).asks, [["110", "3"]]);
  });
}

/** Random orders into a book with stops. `isSliced` starves them of steps, and reloads the engine in between. */
function playSession(seed, isSliced) {
  const { venue, ben } = openVenue({ index: null });
  const random = new Random(seed);
  const chances = new Random(-seed);
  const traders = times(4, () => venue.customer(FUNDS));
  ben.spot.sellToDealer("1", "100");

  let count = 0;
  const price = () => String(random.integer(97, 103));
  const place = (side, most, terms) =>
    random.pick(traders).spot[side](String(random.integer(1, most)), {
      ...terms,
      clientOrderId: `order ${(count += 1)}`,
    });
  const anySide = () => random.pick(["buy", "sell"]);

  times(15, () => place("buy", 2, { price: String(random.integer(96, 99)) }));
  times(15, () =>
    place("sell", 2, { price: String(random.integer(101, 104)) }),
  );
  times(15, () => {
    const triggerPrice = random.pick(["97", "98", "99", "101", "102", "103"]);
    const trailDelta = String(random.integer(1, 4));

    place(
      anySide(),
      4,
      random.pick([
        { triggerPrice },
        { triggerPrice, price: price() },
        { trailDelta },
      ]),
    );
  });

  venue.finishesWork = !isSliced;
  times(25, () => {
    if (isSliced) venue.stepsPerCommand = chances.integer(1, 3);
    place(anySide(), 12, {
      price: price(),
      timeInForce: random.pick(["gtc", "ioc"]),
    });

    const { bids, asks } = venue.book();
    assert.ok(
      !(Number(bids[0]?.[0]) >= Number(asks[0]?.[0])),
      "The book is crossed",
    );
    if (isSliced && chances.chance(0.3)) venue.reload();
  });
  finishWork(venue);

  return {
    fills: columns(
      venue.rows("fills"),
      "subaccountId",
      "side",
      "price",
      "qty",
      "fee",
    ),
    orders: columns(
      venue.rows("orders"),
      "clientOrderId",
      "status",
      "stage",
      "filledQty",
      "hold",
      "triggerPrice",
    ),
  };
}

test("slices and reloads change nothing about who trades with whom", () => {
  for (let seed = 1; seed <= 30; seed += 1) {
    assert.deepEqual(
      playSession(seed, true),
      playSession(seed, false),
      `Seed ${seed}`,
    );
  }
});
