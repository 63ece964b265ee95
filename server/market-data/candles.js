// A candle is `{ symbol, minutes, time, open, high, low, close, volume, quoteVolume }`.

import { MINUTE_MS, max, min, multiplyDown, periodStart } from "@tare/rules";

/** The lengths that every trade is written to. Other intervals are added up from these when they are read. */
export const STORED_MINUTES = [1, 15, 120, 480];

export const isPublicTrade = (fill) => fill.liquidity === "taker";

export function extendCandle(candle, part) {
  candle.high = max(candle.high, part.high);
  candle.low = min(candle.low, part.low);
  candle.close = part.close;
  candle.volume += part.volume;
  candle.quoteVolume += part.quoteVolume;
}

function gather(parts, minutes) {
  const candles = [];
  const latestBySymbol = new Map();

  for (const part of parts) {
    const time = periodStart(part.time, minutes * MINUTE_MS);
    const candle = latestBySymbol.get(part.symbol);

    if (candle?.time === time) {
      extendCandle(candle, part);
    } else {
      candles.push({ ...part, minutes, time });
      latestBySymbol.set(part.symbol, candles.at(-1));
    }
  }

  return candles;
}

/** Candles of every stored length, from short ones that come oldest first. */
export function rollUpCandles(parts) {
  const byMinute = gather(parts, 1);

  return STORED_MINUTES.flatMap((minutes) => gather(byMinute, minutes));
}

/** A period without trades repeats the last close. */
export const quietCandle = (time, { close }) => ({
  time,
  open: close,
  high: close,
  low: close,
  close,
  volume: 0n,
});

export const candleOfTrade = ({ symbol, ts, price, qty }) => ({
  symbol,
  minutes: 0,
  time: ts,
  open: price,
  high: price,
  low: price,
  close: price,
  volume: qty,
  quoteVolume: multiplyDown(price, qty),
});

export const candlesOfFills = (fills) =>
  rollUpCandles(fills.filter(isPublicTrade).map(candleOfTrade));
