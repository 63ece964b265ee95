import { abs, compare, max, min, parseUnits } from "@tare/rules";

import { isOnOffer } from "./marketStatus";

const MOST_MOVERS = 6;

/** The markets that have moved furthest in 24 hours, up or down. A short list has none: it shows them all anyway. */
export function pickMovers(instruments, tickers) {
  if (instruments.length <= MOST_MOVERS) return [];

  return instruments
    .filter(isOnOffer)
    .map((instrument) => ({
      instrument,
      move: abs(parseUnits(tickers[instrument.symbol]?.change24h ?? "0")),
    }))
    .filter(({ move }) => move > 0n)
    .sort((a, b) => compare(b.move, a.move))
    .slice(0, MOST_MOVERS)
    .map(({ instrument }) => instrument);
}

/** The `[x, y]` of the first open and of each close, filling a box. A flat price runs along its middle. */
export function sparklinePoints(candles, { width, height }) {
  if (candles.length === 0) return [];

  const prices = [candles[0].open, ...candles.map(({ close }) => close)].map(
    parseUnits,
  );
  const high = prices.reduce(max);
  const span = Number(high - prices.reduce(min));

  return prices.map((price, index) => [
    (width * index) / candles.length,
    span === 0 ? height / 2 : (height * Number(high - price)) / span,
  ]);
}
