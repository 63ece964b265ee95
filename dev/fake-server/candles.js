import { CANDLE_INTERVALS, candleNumber, candleStart } from "@tare/rules";
import { listOf } from "./fixtures/common.js";

const WICK_CENTS = 15;

// Waves that end at the fixtures' price of 100.
const centsAt = (age) =>
  10_000 + Math.round(180 * Math.sin(age / 17) + 60 * Math.sin(age / 2.3));

function figuresAt(age) {
  const [open, close] = [centsAt(age + 1), centsAt(age)];

  return {
    open: String(open / 100),
    high: String((Math.max(open, close) + WICK_CENTS) / 100),
    low: String((Math.min(open, close) - WICK_CENTS) / 100),
    close: String(close / 100),
    volume: String(250 + (Math.abs(age * 37) % 200)),
  };
}

/** Each market starts with `count` candles of any interval, and gains more as the clock, `now`, runs on. */
export function createCandleRoutes(now, count = 30) {
  const startMs = now();

  function listCandles({ query: { interval = "15m", from, to, limit = 500 } }) {
    const lengthMs = CANDLE_INTERVALS[interval];
    const numberAt = (timeMs) => candleNumber(timeMs, lengthMs);

    const last = numberAt(Math.min(now(), to ? Date.parse(to) - 1 : Infinity));
    const first = Math.max(
      numberAt(startMs) - count + 1,
      from ? numberAt(Date.parse(from)) : last - limit + 1,
    );

    const candles = Array.from({ length: last - first + 1 }, (_, at) => ({
      time: new Date(candleStart(first + at, lengthMs)).toISOString(),
      ...figuresAt(numberAt(startMs) - first - at),
    }));
    return listOf(...candles);
  }

  return { "GET /candles/:symbol": listCandles };
}
