import {
  CANDLE_INTERVALS,
  candleNumber,
  candleStart,
  HOUR_MS,
  MINUTE_MS,
} from "@tare/rules";
import { z } from "zod";
import { input, output, pageSize, toList } from "../../http/index.js";
import { quietCandle, STORED_MINUTES } from "../../market-data/candles.js";
import { Candle, symbolParams } from "./schemas.js";

const DEFAULT_LIMIT = 500;
const MAX_LIMIT = 1000;

const RANGES = {
  "1H": { lengthMs: MINUTE_MS, limit: 60 },
  "1D": { lengthMs: 15 * MINUTE_MS, limit: 96 },
  "1W": { lengthMs: 2 * HOUR_MS, limit: 84 },
  "1M": { lengthMs: 8 * HOUR_MS, limit: 90 },
};

/** The longest stored candles that add up to one of this length. */
const partMinutes = (lengthMs) =>
  STORED_MINUTES.findLast((minutes) => lengthMs % (minutes * MINUTE_MS) === 0);

/** The numbers of the first and the last candle to give: counted from `from` if there is one, or else back from `to`. */
async function findSpan(db, { symbol, lengthMs, from, to, limit }, nowMs) {
  const numberAt = (timeMs) => candleNumber(timeMs, lengthMs);
  const last = numberAt(Math.min(nowMs, (to ?? Infinity) - 1));
  if (from === undefined) return { first: last - limit + 1, last };

  const { since } = await db.row(
    "SELECT min(time) AS since FROM candles WHERE symbol = $1 AND minutes = $2",
    [symbol, partMinutes(lengthMs)],
  );
  const first = Math.max(numberAt(from - 1) + 1, numberAt(since ?? from));

  return { first, last: Math.min(last, first + limit - 1) };
}

/** Those of the span that had trades, led by the latest before it, for its close. */
function selectTraded(db, { symbol, lengthMs }, { first, last }) {
  const startOf = (number) => new Date(candleStart(number, lengthMs));

  return db.rows(
    `SELECT date_bin($5::float8 * interval '1 millisecond', time, $3) AS time,
            (array_agg(open ORDER BY time))[1] AS open,
            max(high) AS high,
            min(low) AS low,
            (array_agg(close ORDER BY time DESC))[1] AS close,
            sum(volume) AS volume
     FROM candles
     WHERE symbol = $1 AND minutes = $2 AND time < $4
       AND time >= coalesce((SELECT max(time) FROM candles WHERE symbol = $1 AND minutes = $2 AND time < $3), $3)
     GROUP BY 1 ORDER BY 1`,
    [
      symbol,
      partMinutes(lengthMs),
      startOf(first),
      startOf(last + 1),
      lengthMs,
    ],
  );
}

/** Those before the market's first trade are left out. */
async function listCandles(db, wanted, nowMs) {
  const { lengthMs } = wanted;
  const { first, last } = await findSpan(db, wanted, nowMs);
  if (first > last) return [];

  const traded = await selectTraded(db, wanted, { first, last });
  const byTime = new Map(traded.map((candle) => [candle.time, candle]));

  const candles = [];
  let latest = traded.find(({ time }) => time < candleStart(first, lengthMs));
  for (let number = first; number <= last; number += 1) {
    const time = candleStart(number, lengthMs);

    latest = byTime.get(time) ?? (latest && quietCandle(time, latest));
    if (latest) candles.push(latest);
  }

  return candles;
}

/** A market's last two candles, and the id of the last trade that they include. */
export const readLatestCandles = ({ db, clock }, { symbol, lengthMs }) =>
  db.transaction(async (tx) => {
    await tx.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ");

    const last = await tx.row(
      "SELECT id, ts FROM fills WHERE symbol = $1 AND liquidity = 'taker' ORDER BY ts DESC, id DESC LIMIT 1",
      [symbol],
    );
    // The engine's clock may be ahead of this machine's.
    const nowMs = Math.max(clock.now(), last?.ts ?? 0);

    return {
      candles: await listCandles(tx, { symbol, lengthMs, limit: 2 }, nowMs),
      lastTradeId: last?.id ?? 0,
    };
  });

export const candleRoutes = (context) => [
  {
    method: "GET",
    path: "/candles/{symbol}",
    summary: "List a market's candles, oldest first",
    access: "public",
    params: symbolParams,
    query: z
      .object({
        range: z.enum(Object.keys(RANGES)).optional(),
        interval: z.enum(Object.keys(CANDLE_INTERVALS)).optional(),
        from: input.time.optional(),
        to: input.time.optional(),
        limit: pageSize(MAX_LIMIT).optional(),
      })
      .refine(({ range, interval }) => !(range && interval), {
        error: "range_or_interval",
        path: ["interval"],
      })
      .refine(({ from, to }) => !(to < from), {
        error: "before_from",
        path: ["to"],
      }),
    response: output.list(Candle),

    async handler({ params, query: { range = "1D", interval, ...bounds } }) {
      const { symbol } = context.markets.find(params.symbol).instrument;
      const usual = interval
        ? { lengthMs: CANDLE_INTERVALS[interval], limit: DEFAULT_LIMIT }
        : RANGES[range];

      return toList(
        await listCandles(
          context.db,
          { symbol, ...usual, ...bounds },
          context.clock.now(),
        ),
      );
    },
  },
];
