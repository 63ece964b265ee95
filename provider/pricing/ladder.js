import {
  ONE,
  clamp,
  holdAsset,
  holdFor,
  max,
  min,
  notionalOf,
  ratioDown,
  roundDownTo,
  roundPrice,
  tighterLimit,
} from "@tare/rules";
import { levelAt, mergeSide, widen } from "./merging.js";

const SIDES = {
  bids: { side: "buy", sign: 1n, opposite: "asks" },
  asks: { side: "sell", sign: -1n, opposite: "bids" },
};

export const NO_LADDER = { bids: [], asks: [] };

export const totalOf = (levels, field = "size") =>
  levels.reduce((sum, level) => sum + level[field], 0n);

/**
 * The most that one side may offer. The ladder in the book can still fill whole while its successor is on the way, so
 * the two together must fit. An open hedge counts as filled or not, whichever is worse.
 */
function roomFor(name, { market, inventory, hedging, offered }) {
  const { sign } = SIDES[name];
  const left = market.maxInventory - sign * inventory - max(sign * hedging, 0n);

  return min(left / 2n, left - offered[name]);
}

/** Gives the price at which to quote the coin that lies `depth` deep, unless the venues have too few. */
function createPricer(name, situation) {
  const { market, terms, books, priced, inventory, justTaken } = situation;
  const { side, sign, opposite } = SIDES[name];
  const { markup, maxInventory, isHedged } = market;
  const levels = mergeSide(priced, name);

  // Where venues cross each other one of them is late, so no bid counts above any ask.
  const bound = books
    .map((book) => book[opposite][0].price)
    .reduce((one, other) => tighterLimit(one, other, side));

  // The best levels go to the hedges of earlier fills. With no hedges, leaning sheds the inventory instead.
  const held = clamp(sign * inventory, -maxInventory, maxInventory);
  const taken = isHedged ? max(held, 0n) + justTaken[name] : 0n;
  const lean = isHedged ? 0n : (markup * held) / maxInventory;

  return (depth) => {
    const level = levelAt(levels, taken + depth);
    if (!level) return undefined;

    const outside = tighterLimit(level.price, bound, side);
    const net = widen(outside, name, markup + lean);
    const beforeFee =
      sign * ratioDown(sign * net, ONE + sign * terms.makerFeeRate);

    return roundPrice(beforeFee, side, terms.tickSize);
  };
}

/**
 * The `bids` and `asks` to quote, each `{ price, size, cost }`, where `cost` is the USDT that it holds. It takes:
 *
 * - `market`: its settings; `terms`: Tare's tick, lot, minimum and fees
 * - `books`: all that are trusted; `priced`: those whose depth counts
 * - `inventory`, and by how much the open hedge would change it, as `hedging`
 * - `justTaken`: what hedges have taken from each side, which the books may still show
 * - `offered`: the size of each side that may be in the book now; `funds`: what may be held, by asset
 */
export function buildLadder(situation) {
  const { market, terms } = situation;
  const funds = { ...situation.funds };
  const ladder = { bids: [], asks: [] };

  const adders = Object.entries(ladder).map(([name, levels]) => {
    const { type: mode, leverage } = market;
    const order = { mode, leverage, side: SIDES[name].side };
    const asset = holdAsset(order, market);
    const room = roomFor(name, situation);
    const priceAt = createPricer(name, situation);

    return (fullSize) => {
      const wanted = min(fullSize, room - totalOf(levels));
      const price = wanted > 0n && priceAt(totalOf(levels) + wanted);
      if (!price) return;

      const covered = ratioDown(
        funds[asset],
        holdFor(order, ONE, price, terms),
      );
      const size = roundDownTo(min(wanted, covered), terms.lotSize);
      if (size <= 0n || notionalOf(size, price) < terms.minNotional) return;

      const hold = holdFor(order, size, price, terms);
      funds[asset] -= hold;
      levels.push({ price, size, cost: asset === market.quote ? hold : 0n });
    };
  });

  // The sides take turns, since a perpetual's draw on the same funds.
  for (const size of market.sizes) for (const add of adders) add(size);
  return ladder;
}
