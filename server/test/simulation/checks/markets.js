import { sumOf, UNIT } from "./arithmetic.js";
import { ensure } from "./violation.js";

/** The mark is the index plus an average over this long, of samples that are each within half a percent. */
const AVERAGED_MS = 150_000;
const LARGEST_SAMPLE = 0.005;

/** The notices from which a holder learns that their part in a market is over. */
const ENDINGS = [
  "market_delisted",
  "position_settled",
  "liquidation",
  "deleverage",
];

/**
 * The mark can be only as far from the index as the time with a narrow spread has let it get. These are bounds, not
 * money, so they are floats.
 */
export function markCheck({ markets }) {
  /** By market: the largest index so far, and the spans of time in which its spread may have been sampled as narrow. */
  const histories = new Map();

  return ({ command, levels, nowMs }) => {
    if (command.type !== "publishIndex" && command.type !== "tick") return;

    for (const market of markets.values()) {
      const { markPrice, indexPrice } = market.prices;
      if (market.instrument.type !== "perp" || !markPrice) continue;
      if (!histories.has(market))
        histories.set(market, { highest: 0, spans: [], sampledAt: nowMs });

      const history = histories.get(market);
      const [bid, ask] = [
        market.levels.buy[0]?.price,
        market.levels.sell[0]?.price,
      ].map(Number);

      // The new mark may have ended the quotes that were sampled.
      const wasNarrow =
        ask - bid <= 0.011 * history.highest ||
        levels.some(({ symbol }) => symbol === market.symbol);
      if (wasNarrow && nowMs > history.sampledAt)
        history.spans.push({
          lengthMs: nowMs - history.sampledAt,
          endMs: nowMs,
        });

      history.sampledAt = nowMs;
      history.highest = Math.max(history.highest, Number(indexPrice));
      while (history.spans[0]?.endMs < nowMs - 2 * AVERAGED_MS)
        history.spans.shift();
      if (!market.mark || markPrice === indexPrice) continue;

      const narrowMs = history.spans.reduce(
        (sum, { lengthMs }) => sum + lengthMs,
        0,
      );
      const reach = (history.highest * LARGEST_SAMPLE * narrowMs) / AVERAGED_MS;
      ensure(
        Math.abs(Number(markPrice - indexPrice)) <= reach + 1,
        "the mark cannot be pushed cheaply",
        {
          ...market.prices,
          narrowMs,
        },
      );
    }
  };
}

function checkCap(exchange, market, { userId }) {
  const atMark = (usd) => (usd * UNIT) / market.prices.markPrice;
  const raisedCap = atMark(exchange.tables.positionCaps.get(userId)?.cap ?? 0n);
  const cap =
    market.instrument.maxPositionSize ??
    atMark(exchange.setting("positionCapUsd"));
  const held = sumOf([...market.positions.values()], (position) =>
    position.userId === userId ? position.size : 0n,
  );

  ensure(
    held <= cap || held <= raisedCap,
    "no user's positions grow beyond the cap",
    { userId, held, cap },
  );
}

export const openingCheck =
  (exchange) =>
  ({ records, earlier, trades, nowMs }) => {
    for (const position of records.positions) {
      const { id, userId, subaccountId, symbol, size } = position;
      if (userId === null || size <= (earlier.get(id)?.size ?? 0n)) continue;

      const market = exchange.markets.get(symbol);
      checkCap(exchange, market, position);

      const isByQuote = trades.some(
        ({ order }) =>
          order.subaccountId === subaccountId && order.origin === "quote",
      );

      ensure(
        isByQuote || market.isFreshAt(nowMs),
        "no customer adds leverage while the index is stale",
        position,
      );
      ensure(
        isByQuote || !market.instrument.delistAt,
        "a closing market's positions only shrink",
        position,
      );
    }
    for (const { fill, market } of trades)
      ensure(
        market.trades ||
          (["settlement", "takeover", "deleverage"].includes(fill.liquidity) &&
            market.instrument.status === "delisted"),
        "a halted market does not trade",
        fill,
      );
  };

export function delistingCheck({ markets }, counts) {
  /** By delisted market, the users who had an order or a position in it and have not been told. */
  const untold = new Map();

  return ({ records, trades, isIdle }) => {
    for (const { symbol, status } of records.instruments) {
      if (status !== "delisted" || untold.has(symbol)) continue;

      const { orders, positions } = markets.get(symbol);
      const userIds = [...orders.values(), ...positions.values()].map(
        ({ userId }) => userId,
      );
      untold.set(symbol, new Set(userIds.filter(Boolean)));
      counts.delistings += 1;
    }
    if (untold.size === 0) return;

    for (const { userId, kind, params } of records.notices) {
      if (ENDINGS.includes(kind)) untold.get(params.symbol)?.delete(userId);
    }
    for (const { symbol, userId, status, reasonCode } of records.orders) {
      if (status === "cancelled" && reasonCode !== "market_delisted")
        untold.get(symbol)?.delete(userId);
    }
    for (const { fill, market } of trades) {
      ensure(
        fill.liquidity !== "settlement" ||
          fill.price === market.instrument.settlementPrice,
        "a market's positions settle at one price",
        fill,
      );
    }

    for (const [symbol, users] of untold) {
      const { instrument, orders, positions, levels } = markets.get(symbol);
      if (!isIdle && instrument.status === "delisted") continue;

      untold.delete(symbol);
      const left =
        orders.size + positions.size + levels.buy.length + levels.sell.length;

      ensure(
        left + users.size === 0,
        "a delisted market is emptied, and its holders are told",
        { users, orders, positions, levels },
      );
    }
  };
}
