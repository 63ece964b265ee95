import { DAY_MS, divideDown, MINUTE_MS } from "@tare/rules";

const MINUTES_A_DAY = DAY_MS / MINUTE_MS;

/**
 * SQL for the `samples` and `price_sum` of a market's 24 hours, from SQL expressions. The price of a minute is that of
 * the last trade before its end or, before the first trade, `priceBefore`.
 */
export const sumMinutePrices = ({ symbol, startsAt, priceBefore }) => `
  SELECT count(price) AS samples, sum(price) AS price_sum
  FROM generate_series(1, ${MINUTES_A_DAY}) AS minute,
    LATERAL (
      SELECT coalesce(max(price), ${priceBefore}) AS price
      FROM (
        SELECT price FROM fills
        WHERE symbol = ${symbol} AND liquidity = 'taker' AND ts < ${startsAt} + minute * interval '1 minute'
        ORDER BY ts DESC, id DESC LIMIT 1
      ) AS last_trade
    ) AS sample`;

/** The time-weighted price of the last 24 hours, or null if the market had no price for some of them. */
export async function dayAveragePrice({ db, clock }, { symbol, listingPrice }) {
  const { samples, priceSum } = await db.row(
    sumMinutePrices({
      symbol: "$1",
      startsAt: "$2::timestamptz",
      priceBefore: "$3",
    }),
    [symbol, new Date(clock.now() - DAY_MS), listingPrice],
  );

  return samples === MINUTES_A_DAY
    ? divideDown(priceSum, BigInt(samples))
    : null;
}
