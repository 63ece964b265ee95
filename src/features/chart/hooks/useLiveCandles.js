import {
  candleNumber,
  candleStart,
  formatUnits,
  max,
  min,
  parseUnits,
} from "@tare/rules";
import { useState } from "react";

import { useTicker } from "../../../hooks";

const closedAt = (candle, price) => ({
  ...candle,
  high: formatUnits(max(parseUnits(candle.high), parseUnits(price))),
  low: formatUnits(min(parseUnits(candle.low), parseUnits(price))),
  close: price,
});

/** A tick moves the last candle or starts the next. One from any other time is left to the next read. */
function withTick(candles, { price, now, lengthMs }) {
  const last = candles.at(-1);
  if (!price || !last) return candles;

  const age = now - candleNumber(Date.parse(last.time), lengthMs);
  if (age === 0) return [...candles.slice(0, -1), closedAt(last, price)];
  if (age !== 1) return candles;

  const open = last.close;
  const time = new Date(candleStart(now, lengthMs)).toISOString();
  return [
    ...candles,
    closedAt({ time, open, high: open, low: open, volume: "0" }, price),
  ];
}

/** The last candle that was `read` and any after it, carried forward by every tick since. `now` numbers the present one. */
export function useLiveCandles(symbol, read, { now, lengthMs }) {
  const price = useTicker(symbol, (ticker) => ticker.isWatched && ticker.last);
  const [shown, setShown] = useState({ candles: [] });

  if (read === shown.read && price === shown.price && now === shown.now)
    return shown.candles;

  const before = read === shown.read ? shown.candles : [read].filter(Boolean);
  const candles = withTick(before, { price, now, lengthMs });
  setShown({ read, price, now, candles });

  return candles;
}
