import { formatUnits, max, parseUnits, roundDownTo } from "@tare/rules";
import { COINS } from "../listings.js";
import { bellCurve, scale } from "./chance.js";

const STEP_SHARE_OF_DAILY_MOVE = 0.004;
const PULL_TO_ANCHOR = 0.005;

/** Prices in the outside world. Each wanders around its anchor: the price that was last set, which is remembered. */
export function createPrices(memory, isLively) {
  const listed = isLively
    ? Object.fromEntries(
        COINS.map(({ asset, market }) => [asset, market.price]),
      )
    : {};
  const anchors = { ...listed, ...memory.saved.prices };
  const current = { ...anchors };

  return {
    /** Decimal strings by asset. */
    current,

    of: (coin) => parseUnits(current[coin.asset]),

    set(prices) {
      memory.save({ prices: { ...memory.saved.prices, ...prices } });
      Object.assign(anchors, prices);
      Object.assign(current, prices);
    },

    wander({ asset, market, activity }) {
      const tick = parseUnits(market.tick);
      const pull =
        PULL_TO_ANCHOR *
        Math.log(Number(anchors[asset]) / Number(current[asset]));
      const push = STEP_SHARE_OF_DAILY_MOVE * activity.dailyMove * bellCurve();

      // Rounding at a random point within the tick lets steps smaller than a tick add up.
      const moved =
        scale(parseUnits(current[asset]), 1 + pull + push) +
        scale(tick, Math.random());
      current[asset] = formatUnits(max(tick, roundDownTo(moved, tick)));
    },
  };
}
