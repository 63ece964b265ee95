import { z } from "zod";
import { formatTime } from "../../formats.js";
import { input, output, paging, toPage } from "../../http/index.js";
import { pageOfPeriod } from "../../periods.js";
import { selectRecords } from "../../records/index.js";
import { Funding, Trade, symbolParams } from "./schemas.js";

async function listTrades({ db }, symbol, { from, to, limit, cursor }) {
  const before = Date.parse(cursor[0]) < to ? cursor : [new Date(to), 0];
  const fills = await selectRecords(
    db,
    "fills",
    `WHERE symbol = $1 AND liquidity = 'taker' AND (ts, id) < ($2, $3) AND ts >= $5
     ORDER BY ts DESC, id DESC LIMIT $4`,
    [symbol, ...before, limit + 1, new Date(from)],
  );

  return toPage(fills, limit, ({ ts, id }) => [formatTime(ts), id]);
}

const listFundings = ({ db }, symbol, query) =>
  pageOfPeriod(db, query, {
    rows: "fundings WHERE symbol = $1",
    owner: symbol,
    time: "funded_at",
  });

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
      query: z.object({
        ...input.period,
        ...paging({
          start: ["infinity", 0],
          position: z.tuple([
            output.time.refine((time) => Date.parse(time) >= 0),
            z.int(),
          ]),
        }),
      }),
      ...listOf(Trade, listTrades),
    },
    {
      path: "/funding/{symbol}",
      summary: "List a perpetual's funding rates, newest first",
      query: z.object({ ...input.period, ...paging() }),
      ...listOf(Funding, listFundings),
    },
  ];
}
