import {
  formatUnits,
  max,
  parseUnits,
  ratioUp,
  roundDownTo,
  roundUpTo,
} from "@tare/rules";
import { noise, scale, toUnits } from "./chance.js";

const LEVELS_A_SIDE = 24;
const RESTLESS_LEVELS = 4;
const SLOT_WIDTH_RATE = 0.00005;
const SMALLEST_ORDER_USD = 12;

/** The quantity, in whole lots, that is worth about `usd` and clears the minimum notional. */
export const quantityWorth = (coin, usd, price) =>
  formatUnits(
    roundUpTo(
      ratioUp(toUnits(Math.max(usd, SMALLEST_ORDER_USD)), price),
      parseUnits(coin.market.lot),
    ),
  );

/**
 * All providers' levels in one market, best first, with bids under `low` and asks over `high`. Prices are cut into
 * fixed slots with one level each, so that deep levels stay put while the top of the book moves.
 */
export function drawBook(coin, type, low, high) {
  const tick = parseUnits(coin.market.tick);
  const slotWidth = max(
    tick,
    roundDownTo(scale(parseUnits(coin.market.price), SLOT_WIDTH_RATE), tick),
  );
  const seedOf = (slot) => Number(slot) + (type === "perp" ? 0.5 : 0);

  function drawSide(edge, direction) {
    const levels = [];

    for (
      let slot = edge / slotWidth;
      slot > 0n && levels.length < LEVELS_A_SIDE;
      slot += direction
    ) {
      const price =
        slot * slotWidth +
        roundDownTo(scale(slotWidth - 1n, noise(seedOf(slot))), tick);
      const isOnThisSide = direction > 0n ? price > edge : price <= edge;
      if (!isOnThisSide) continue;

      const luck =
        levels.length < RESTLESS_LEVELS
          ? Math.random() * 0.7
          : noise(-seedOf(slot));
      levels.push([
        formatUnits(price),
        quantityWorth(coin, coin.activity.tradeUsd * 25 ** luck, price),
      ]);
    }
    return levels;
  }

  return { bids: drawSide(low, -1n), asks: drawSide(high, 1n) };
}
