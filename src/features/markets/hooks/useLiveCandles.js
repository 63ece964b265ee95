import {
  formatUnits,
  max,
  min,
  MINUTE_MS,
  parseUnits,
  periodStart,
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
function withTick(candles, price, timeMs) {
  if (!price || candles.length < 2) return candles;

  const last = candles.at(-1);
  const lastMs = Date.parse(last.time);
  const periodMs = lastMs - Date.parse(candles.at(-2).time);
  const startMs = periodStart(timeMs, periodMs);

  if (startMs === lastMs)
    return [...candles.slice(0, -1), closedAt(last, price)];
  if (startMs !== lastMs + periodMs) return candles;

  const open = last.close;
  const next = {
    time: new Date(startMs).toISOString(),
    open,
    high: open,
    low: open,
    volume: "0",
  };
  return [...candles.slice(1), closedAt(next, price)];
}

/** The server's `history` of candles, carried forward by every tick since. */
export function useLiveCandles(symbol, history) {
  const price = useTicker(symbol, (ticker) => ticker.last);
  const minuteMs = useTicker(symbol, ({ ts }) =>
    periodStart(Date.parse(ts), MINUTE_MS),
  );
  const [shown, setShown] = useState({ history, candles: history });

  const isNewHistory = history !== shown.history;
  if (isNewHistory || price !== shown.price || minuteMs !== shown.minuteMs) {
    const candles = withTick(
      isNewHistory ? history : shown.candles,
      price,
      minuteMs,
    );
    setShown({ history, price, minuteMs, candles });
  }

  return shown.candles;
}
