import {
  DAY_MS,
  formatUnits,
  HOUR_MS,
  max,
  MINUTE_MS,
  multiplyDown,
  parseUnits,
  periodStart,
  roundDownTo,
} from "@tare/rules";
import { rollUpCandles } from "@tare/server/market-data/candles.js";
import { storeRecords } from "@tare/server/records/index.js";
import { COINS, instrumentsOf } from "../listings.js";
import { quantityWorth } from "../market/book.js";
import { bellCurve, scale } from "../market/chance.js";
import { msBetweenTrades } from "../market/pace.js";

// Older stretches appear only on coarser charts.
const STRETCHES = [
  { agoMs: 180 * DAY_MS, stepMs: 8 * HOUR_MS },
  { agoMs: 31 * DAY_MS, stepMs: 2 * HOUR_MS },
  { agoMs: 7 * DAY_MS, stepMs: 15 * MINUTE_MS },
  { agoMs: DAY_MS + HOUR_MS, stepMs: MINUTE_MS },
];
const MOVES_A_STEP = 6;
const SHARED_WEIGHT = 0.6;
const OWN_WEIGHT = 0.8;
const VOLATILITY_PERSISTENCE = 0.9;

/** What all coins share in each step, newest first: price moves, and a volatility that has busy and quiet spells. */
function drawSteps(endMs) {
  const steps = [];
  let logVolatility = 0;

  for (
    let time = periodStart(endMs - STRETCHES[0].agoMs, DAY_MS);
    time <= endMs;
    time += steps[0].stepMs
  ) {
    const { stepMs } =
      STRETCHES.findLast(({ agoMs }) => endMs - time <= agoMs) ?? STRETCHES[0];

    logVolatility = VOLATILITY_PERSISTENCE * logVolatility + 0.15 * bellCurve();
    steps.unshift({
      time,
      stepMs,
      volatility: Math.exp(logVolatility),
      drifts: Array.from({ length: MOVES_A_STEP }, bellCurve),
    });
  }
  return steps;
}

/** Walks back from the live price, so that the chart ends there. Gives candles oldest first. */
function drawCandles(coin, livePrice, steps) {
  const tick = parseUnits(coin.market.tick);
  const toPrice = (level) =>
    max(tick, roundDownTo(scale(livePrice, Math.exp(level)), tick));
  let level = 0;

  function drawCandle({ time, stepMs, volatility, drifts }) {
    const reach =
      volatility *
      coin.activity.dailyMove *
      Math.sqrt(stepMs / MOVES_A_STEP / DAY_MS);
    const levels = [level];
    for (const drift of drifts) {
      level += reach * (SHARED_WEIGHT * drift + OWN_WEIGHT * bellCurve());
      levels.unshift(level);
    }

    return {
      time,
      open: toPrice(levels[0]),
      high: toPrice(Math.max(...levels)),
      low: toPrice(Math.min(...levels)),
      close: toPrice(levels.at(-1)),
      usualUsd:
        (volatility * coin.activity.tradeUsd * stepMs) / msBetweenTrades(coin),
    };
  }

  return steps.map(drawCandle).reverse();
}

function withVolume(coin, symbol, { usualUsd, ...candle }) {
  const volume = parseUnits(
    quantityWorth(coin, usualUsd * Math.exp(0.4 * bellCurve()), candle.close),
  );
  return {
    ...candle,
    symbol,
    volume,
    quoteVolume: multiplyDown(volume, candle.close),
  };
}

/** An invented half year of prices that ends at `endMs` on `livePrices`. */
export function drawHistory(livePrices, endMs) {
  const steps = drawSteps(endMs);
  const stepsMs = new Map(steps.map(({ time, stepMs }) => [time, stepMs]));
  const charts = COINS.map((coin) => ({
    coin,
    candles: drawCandles(coin, parseUnits(livePrices[coin.asset]), steps),
  }));

  const isDrawnFinelyEnough = ({ time, minutes }) =>
    stepsMs.get(time) <= minutes * MINUTE_MS;

  return {
    pricesAt(timeMs) {
      const closeAt = (candles) =>
        formatUnits(candles.findLast(({ time }) => time <= timeMs).close);
      return Object.fromEntries(
        charts.map(({ coin, candles }) => [coin.asset, closeAt(candles)]),
      );
    },

    async replaceCandles(db) {
      const parts = charts.flatMap(({ coin, candles }) =>
        instrumentsOf(coin).flatMap(({ symbol }) =>
          candles.map((candle) => withVolume(coin, symbol, candle)),
        ),
      );

      await db.query("DELETE FROM candles");
      await storeRecords(
        db,
        "candles",
        rollUpCandles(parts).filter(isDrawnFinelyEnough),
      );
    },
  };
}
