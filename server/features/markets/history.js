import { MINUTE_MS, periodStart } from "@tare/rules";
import { z } from "zod";
import { formatTime } from "../../formats.js";
import { output, paging, toList, toPage } from "../../http/index.js";
import { CANDLE_RANGES } from "../../market-data/candles.js";
import { selectRecords } from "../../records/index.js";
import { Candle, Funding, Trade, symbolParams } from "./schemas.js";

async function listTrades({ db }, symbol, { limit, cursor }) {
  const fills = await selectRecords(
    db,
    "fills",
    `WHERE symbol = $1 AND liquidity = 'taker' AND (ts, id) < ($2, $3)
     ORDER BY ts DESC, id DESC LIMIT $4`,
    [symbol, ...cursor, limit + 1],
  );

  return toPage(fills, limit, ({ ts, id }) => [formatTime(ts), id]);
}

const quietCandle = (time, { close }) => ({
  time,
  open: close,
  high: close,
  low: close,
  close,
  volume: 0n,
});

/** A period without trades repeats the last close. Those before the market's first trade are left out. */
async function listCandles({ db, clock }, symbol, { range }) {
  const { minutes, count } = CANDLE_RANGES[range];
  const lengthMs = minutes * MINUTE_MS;
  const firstMs = periodStart(clock.now(), lengthMs) - (count - 1) * lengthMs;
  const times = Array.from(
    { length: count },
    (_, at) => firstMs + at * lengthMs,
  );

  const newestFirst = await selectRecords(
    db,
    "candles",
    `WHERE symbol = $1 AND minutes = $2 AND time <= $3
     ORDER BY time DESC LIMIT $4`,
    [symbol, minutes, new Date(times.at(-1)), count],
  );
  const stored = new Map(newestFirst.map((candle) => [candle.time, candle]));

  const candles = [];
  let latest = newestFirst.find(({ time }) => time < times[0]);
  for (const time of times) {
    latest = stored.get(time) ?? (latest && quietCandle(time, latest));
    if (latest) candles.push(latest);
  }

  return toList(candles);
}

async function listFundings({ db }, symbol, { limit, cursor }) {
  const fundings = await selectRecords(
    db,
    "fundings",
    "WHERE symbol = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
    [symbol, cursor, limit + 1],
  );

  return toPage(fundings, limit);
}

export function historyRoutes(context) {
  const listOf = (item, list) => ({
    method: "GET",
    access: "public",
    params: symbolParams,
    response: output.list(item),
    handler({ params, query }) {
      const { instrument } = context.markets.find(params.symbol);

      return list(context, instrument.symbol, query);
    },
  });

  return [
    {
      path: "/trades/{symbol}",
      summary: "List a market's trades, newest first",
      query: z.object(
        paging({
          start: ["infinity", 0],
          position: z.tuple([
            output.time.refine((time) => Date.parse(time) >= 0),
            z.int(),
          ]),
        }),
      ),
      ...listOf(Trade, listTrades),
    },
    {
      path: "/candles/{symbol}",
      summary: "List a market's candles, oldest first",
      query: z.object({
        range: z.enum(Object.keys(CANDLE_RANGES)).default("1D"),
      }),
      ...listOf(Candle, listCandles),
    },
    {
      path: "/funding/{symbol}",
      summary: "List a perpetual's funding rates, newest first",
      query: z.object(paging()),
      ...listOf(Funding, listFundings),
    },
  ];
}
