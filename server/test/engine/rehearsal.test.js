// The rehearsal of the rules against the engine, which is walked through the same move.

import assert from "node:assert/strict";
import { test } from "node:test";
import {
  ONE,
  TIERS,
  abs,
  attempt,
  compare,
  formatUnits,
  isOpenOrder,
  parseUnits,
  rehearse,
  stopKind,
} from "@tare/rules";
import { toUnits } from "./support/decimals.js";
import { PERP_SOL, SPOT_SOL, openVenue } from "./support/index.js";
import { Random } from "./support/random.js";

const TICK = parseUnits("0.01");
const START = parseUnits("100");
const MARKETS = Object.fromEntries(
  [SPOT_SOL, PERP_SOL].map((instrument) => [
    instrument.symbol,
    { instrument, markPrice: START },
  ]),
);

/** Two positions and a dozen orders of all kinds, no two at one price. */
function openScene(seed) {
  const random = new Random(seed);
  const { venue, ben } = openVenue({ insurance: "100000" });
  const ana = venue.customer({ USDT: random.pick(["400", "5000"]), SOL: "3" });
  const sides = ["buyFromDealer", "sellToDealer"];
  let cents = 0;
  const near = (least, most) =>
    `${random.integer(least, most)}.${String((cents += 2)).padStart(2, "0")}`;

  ana.perp(random.pick([3, 5, 20]))[random.pick(sides)]("2", "100");
  ana.margin(5)[random.pick(sides)]("2", "100");
  if (random.chance(0.5)) ana.attach({ triggerPrice: near(80, 120) });
  if (random.chance(0.3)) ana.attach({ trailDelta: "7.01" });
  if (random.chance(0.3)) ana.send("setLimits", { dailyLoss: "25" });

  for (let count = 0; count < 12; count += 1) {
    const form = random.pick([ana.spot, ana.margin(4), ana.perp(5)]);
    const isBuy = random.chance(0.5);
    const isStop = random.chance(0.4);
    const at = isStop
      ? random.integer(75, 125)
      : 100 + random.integer(2, 25) * (isBuy ? -1 : 1);
    const [below, above] = [near(at - 8, at - 2), near(at + 2, at + 8)];
    const bracket = {
      stopLoss: isBuy ? below : above,
      takeProfit: isBuy ? above : below,
    };
    const terms = { [isStop ? "triggerPrice" : "price"]: near(at, at) };
    const extras = random.pick([
      {},
      bracket,
      bracket,
      { stopLoss: near(80, 97) },
      { reduceOnly: true },
    ]);

    attempt(() =>
      form[isBuy ? "buy" : "sell"](random.pick(["1", "3"]), {
        ...terms,
        ...extras,
      }),
    );
  }

  venue.deposit(ben.subaccountId, { USDT: "100000", SOL: "1000" });
  return { venue, ana, ben };
}

const accountOf = (venue, customer) =>
  toUnits({
    balances: ["USDT", "SOL"].map((asset) => ({
      asset,
      ...venue.balance(customer.subaccountId, asset),
    })),
    positions: customer
      .rows("positions")
      .filter(({ status }) => status === "open"),
    orders: customer.rows("orders").filter(isOpenOrder),
    lossLeft: customer.send("readLimits").lossLeft,
  });

/** The book, the index and the last trade all go to `price`, with a spread of one tick. */
function moveTo({ venue, ben }, price, isFall) {
  const [bid, ask] = isFall ? [price, price + TICK] : [price - TICK, price];

  for (const symbol in MARKETS)
    venue.dealer.quote({ symbol, bids: [[bid, "500"]], asks: [[ask, "500"]] });
  venue.setIndex(formatUnits(price));
  ben.spot[isFall ? "sell" : "buy"]("0.2");
}

function worthAt({ balances: [usdt, sol], positions }, price) {
  let worth =
    usdt.available + usdt.locked + ((sol.available + sol.locked) * price) / ONE;

  for (const { side, size, cost, margin } of positions)
    worth +=
      margin + ((size * price) / ONE - cost) * (side === "long" ? 1n : -1n);

  return worth;
}

/** One for each order that traded, in the order in which they ended. */
function eventsIn(venue, fills) {
  const quantities = new Map();
  for (const { orderId, qty } of fills)
    quantities.set(orderId, (quantities.get(orderId) ?? 0n) + parseUnits(qty));

  return [...quantities].map(([id, quantity]) => {
    const order = venue.latest({ id });
    const kind =
      order.origin === "liquidation"
        ? order.origin
        : (stopKind(order) ?? "limit");

    return [kind, order.mode, quantity];
  });
}

test("a rehearsal foretells each fill and liquidation of the engine in order, and the worth that is left", () => {
  const kinds = new Set();

  for (let seed = 1; seed <= 24; seed += 1) {
    const scene = openScene(seed);
    const { venue, ana } = scene;
    const sign = seed % 2 === 0 ? -1n : 1n;
    const end = START + sign * 30n * ONE;
    const fillsBefore = ana.rows("fills").length;

    const { events, worth } = rehearse(
      { ...accountOf(venue, ana), tier: TIERS[0] },
      MARKETS,
      (sign * 30n * ONE) / 100n,
    );

    // Whole steps, and single ticks around each event, so that one which is foretold early or late is seen to be.
    const path = [
      ...Array.from(
        { length: 30 },
        (_, step) => end - sign * BigInt(step) * ONE,
      ),
      ...events.flatMap(({ price }) => [price - TICK, price, price + TICK]),
    ].filter((price) => sign * price <= sign * end);
    for (const price of path.sort((a, b) => compare(sign * a, sign * b)))
      moveTo(scene, price, sign < 0n);

    const traded = events.filter(({ quantity }) => quantity > 0n);
    assert.deepEqual(
      eventsIn(venue, ana.rows("fills").slice(fillsBefore)),
      traded.map(({ kind, mode, quantity }) => [kind, mode, quantity]),
      `Seed ${seed}`,
    );

    const spread = traded.reduce(
      (sum, { quantity }) => sum + (quantity * TICK * 2n) / ONE,
      0n,
    );
    const gap = abs(worthAt(accountOf(venue, ana), end) - worth);
    assert.ok(gap <= spread, `Seed ${seed} is off by ${formatUnits(gap)}`);
    for (const { kind } of traded) kinds.add(kind);
  }

  assert.deepEqual([...kinds].sort(), [
    "limit",
    "liquidation",
    "stop",
    "stop_loss",
    "take_profit",
    "trailing",
  ]);
});
