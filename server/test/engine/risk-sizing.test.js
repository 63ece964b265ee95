import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DEFAULT_SETTINGS,
  MODES,
  abs,
  parseUnits,
  sizeByRisk,
  tierFor,
} from "@tare/rules";
import fc from "fast-check";
import { toDecimals, toUnits } from "./support/decimals.js";
import { PERP_SOL, SPOT_SOL, assertHas, openVenue } from "./support/index.js";

const RUNS = {
  seed: 17,
  numRuns: 150,
  unbiased: true,
  includeErrorInReport: true,
};
const TICK = SPOT_SOL.tickSize;
const MIDDLE = parseUnits("100");

const instrumentOf = ({ mode }) => (mode === "perp" ? PERP_SOL : SPOT_SOL);

function size({ request, wish, bids, asks, available, position = null }) {
  const market = {
    instrument: {
      ...instrumentOf(request),
      status: "trading",
      maxPositionSize: null,
    },
    settings: DEFAULT_SETTINGS,
    bids,
    asks,
    bestBid: bids[0]?.[0] ?? null,
    bestAsk: asks[0]?.[0] ?? null,
    lastPrice: MIDDLE,
    markPrice: MIDDLE,
    indexFresh: true,
  };
  const mostLeverage = MODES[request.mode].maxLeverage;

  return sizeByRisk(request, { mostLeverage, ...wish }, market, {
    tier: tierFor(0n),
    position,
    available,
  });
}

/** "Lose at most 50, and I am wrong below 97", with some of it changed. */
const example = ({ request, wish, ...rest } = {}) =>
  toDecimals(
    size(
      toUnits({
        request: {
          mode: "perp",
          side: "buy",
          type: "market",
          leverage: 3,
          ...request,
        },
        wish: { risk: "50", stopLoss: "97", ...wish },
        bids: [
          ["99.9", "10"],
          ["99.5", "100"],
        ],
        asks: [
          ["100.1", "10"],
          ["100.3", "100"],
        ],
        available: "1000",
        ...rest,
      }),
    ),
  );

test("the size counts both fees and the slippage of both sides", () => {
  // The first 10 lose 3.2985 each, and every further one 3.8984.
  assertHas(example(), {
    terms: {
      quantity: "14.364",
      stopLoss: "97",
      worstPrice: "100.61",
      leverage: 3,
    },
    loss: "49.9976176",
    slippage: "4.0548",
    limitedBy: null,
  });
});

test("leverage falls until liquidation is clear of the stop, and rises only as far as the balance needs", () => {
  const far = example({ request: { leverage: 20 }, wish: { stopLoss: "90" } });
  assert.equal(far.terms.leverage, 8);

  assert.equal(example({ available: "300" }).terms.leverage, 5);

  const capped = example({ available: "300", wish: { mostLeverage: 3 } });
  assertHas(capped.terms, { leverage: 3, quantity: "8.932" });
  assert.equal(capped.limitedBy, "funds");
});

test("a position that the entry adds to counts, since the stop closes it too", () => {
  const long = { side: "long", size: "10", cost: "1000", margin: "500" };

  assert.equal(example({ position: long }).terms.quantity, "5.006");
  assert.deepEqual(example({ position: { ...long, side: "short" } }), {
    problem: "against_position",
  });
});

test("each wish that cannot be met says why", () => {
  const problemOf = (changes) => example(changes).problem;

  assert.deepEqual(example({ wish: { stopLoss: "100.05" } }), {
    problem: "wrong_side",
    price: "100",
  });
  assert.deepEqual(example({ wish: { risk: "0.3" } }), {
    problem: "too_small",
    leastRisk: "0.32985",
  });
  assert.equal(problemOf({ available: "0.1" }), "no_funds");
  assert.equal(problemOf({ asks: [["100.1", "0.01"]] }), "thin_book");
  assert.equal(
    problemOf({ request: { side: "sell" }, wish: { stopLoss: "250" } }),
    "liquidated_first",
  );
  assert.equal(example({ asks: [["100.1", "2"]] }).limitedBy, "book");
  assert.equal(example({ asks: [] }).refusal.code, "no_liquidity");
});

const between = (least, most) => fc.bigInt(parseUnits(least), parseUnits(most));

/** Both sides begin two ticks from 100, so that the book's middle is the index. */
const ladder = (sign) =>
  fc
    .array(fc.tuple(fc.bigInt(1n, 20n), fc.bigInt(200n, 9000n)), {
      minLength: 1,
      maxLength: 4,
    })
    .map((steps) => {
      let ticks = 2n;
      const levels = steps.map(([gap, lots]) => {
        const level = [MIDDLE + sign * ticks * TICK, lots * SPOT_SOL.lotSize];
        ticks += gap;
        return level;
      });

      return [...levels, [MIDDLE + sign * ticks * TICK, parseUnits("900")]];
    });

const scenes = fc
  .record({
    mode: fc.constantFrom("spot", "margin", "perp", "perp"),
    isLong: fc.boolean(),
    isMarket: fc.boolean(),
    leverage: fc.integer({ min: 1, max: 20 }),
    stopTicks: fc.bigInt(30n, 2500n),
    risk: between("5", "150"),
    available: between("60", "3000"),
    bids: ladder(-1n),
    asks: ladder(1n),
  })
  .map(({ mode, isLong, isMarket, leverage, stopTicks, risk, ...rest }) => {
    const sign = isLong || mode === "spot" ? 1n : -1n;

    return {
      ...rest,
      sign,
      wish: { risk, stopLoss: MIDDLE - sign * stopTicks * TICK },
      request: {
        mode,
        side: sign > 0n ? "buy" : "sell",
        leverage: Math.min(leverage, MODES[mode].maxLeverage),
        ...(isMarket
          ? { type: "market" }
          : { type: "limit", price: MIDDLE + sign * 100n * TICK }),
      },
    };
  });

/** Places the sized order in an engine. `moveTo` then carries the index and the whole book to another price. */
function enter({ request, bids, asks, available }, { terms }) {
  const { venue, dealer, ben } = openVenue({
    insurance: "100000",
    lending: { USDT: "1000000", SOL: "10000" },
  });
  const { symbol } = instrumentOf(request);
  const ana = venue.customer({ USDT: available });

  dealer.quote({ symbol, bids, asks });
  const entry = ana.send("placeOrder", {
    order: { subaccountId: ana.subaccountId, symbol, ...request, ...terms },
  });

  function moveTo(price) {
    const moved = (levels) =>
      levels.map(([at, lots]) => [at + price - MIDDLE, lots]);

    dealer.quote({ symbol });
    venue.setIndex(price);
    dealer.quote({ symbol, bids: moved(bids), asks: moved(asks) });
    if (request.mode === "spot") ben.spot.buyFromDealer("1", price);
  }

  return {
    ana,
    entry,
    moveTo,
    lost: () => available - parseUnits(ana.available()),
  };
}

test("the engine takes the order, and a move to its stop loses what was foretold and no more than the risk", () => {
  const property = fc.property(scenes, (scene) => {
    const sized = size(scene);
    const { ana, entry, moveTo, lost } = enter(scene, sized);
    assert.equal(entry.status, "filled");

    moveTo(sized.terms.stopLoss);

    assert.equal(ana.position?.status ?? "closed", "closed");
    // A fee gives way by a unit where margins that were rounded up have used its hold.
    assert.ok(abs(lost() - sized.loss) <= 5n);
    assert.ok(lost() <= scene.wish.risk);
  });

  fc.assert(property, RUNS);
});

test("no gap costs more than the stated most", () => {
  const property = fc.property(scenes, (scene) => {
    const sized = size(scene);
    const { moveTo, lost } = enter(scene, sized);

    moveTo(MIDDLE - scene.sign * parseUnits("45"));

    assert.ok(lost() > sized.loss);
    assert.ok(lost() <= sized.mostLoss);
  });

  fc.assert(property, { ...RUNS, numRuns: 60 });
});

test("unless it says what held it back, the size leaves less than a lot's loss of the risk unused", () => {
  const property = fc.property(scenes, (scene) => {
    const { loss, limitedBy } = size(scene);
    fc.pre(limitedBy === null);

    const widestLoss = abs(MIDDLE - scene.wish.stopLoss) + parseUnits("2");
    assert.ok(scene.wish.risk - loss < widestLoss / 1000n);
  });

  fc.assert(property, RUNS);
});
