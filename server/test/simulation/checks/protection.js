// What becomes of a stop once the exchange has accepted it.

import { isBetter } from "../observer.js";
import { bankruptcyPrice, signed, UNIT } from "./arithmetic.js";
import { isResting } from "./books.js";
import { ensure } from "./violation.js";

const RULE =
  "an accepted stop ends filled, still trying, or with its owner told why not";

const OWNERS_COMMANDS = ["cancelOrder", "cancelAllOrders", "setStops"];
const ENDED_BY_ITS_PAIR = ["other_filled", "stop_loss_fired"];
const FOR_WANT_OF_A_PRICE = [
  "no_liquidity",
  "price_out_of_band",
  "beyond_bankruptcy",
];

/** By the reason for which all of a user's orders end: the one notice that tells of it. */
const NOTICES_OF_MANY = {
  liquidation: "liquidation",
  account_frozen: "orders_frozen",
  cancel_after: "orders_timed_out",
  loss_limit_reached: "loss_limit_reached",
  leverage_too_high: "orders_over_ceiling",
};

const positionBehind = (positions, { subaccountId, symbol }) =>
  [...positions].find(
    (held) => held.subaccountId === subaccountId && held.symbol === symbol,
  );

const isTakeProfit = ({ type, price, side, triggerDirection }) =>
  type === "stop" &&
  price === null &&
  (side === "sell") === (triggerDirection === "rising");

/** Whether anything waits within 1% of the mark for an order on this side. */
const hasDepth = (market, side) =>
  market
    .levelsFor(side)
    .some(
      ({ price }) =>
        signed({ side }, price - market.mark) <= market.mark / 100n,
    );

function checkOwnerKnows(stop, { command, records }) {
  const isOwnDoing =
    OWNERS_COMMANDS.includes(command.type) ||
    command.cancel?.some((id) => id === stop.id || id === stop.entryId);
  const endedPositions = records.positions.filter(
    ({ status }) => status !== "open",
  );
  const hasNothingLeftToProtect =
    ENDED_BY_ITS_PAIR.includes(stop.reasonCode) ||
    (stop.reduceOnly && positionBehind(endedPositions, stop));
  const explainsIt = ({ kind, params }) =>
    (params.orderId === stop.id && params.reasonCode) ||
    kind === NOTICES_OF_MANY[stop.reasonCode];
  const isTold = records.notices.some(
    (notice) => notice.userId === stop.userId && explainsIt(notice),
  );

  ensure(isOwnDoing || hasNothingLeftToProtect || isTold, RULE, stop);
}

export function protectionCheck(exchange, counts) {
  /** By market, after the exchange has emptied its book: until when stops wait, and the sides that still lack depth. */
  const reopenings = new Map();

  /** The markets that have had a mark since their listing. A first one reopens nothing. */
  const marked = new Set();
  const unsettled = new Set();

  const bestInBand = (market, side) => {
    const price = market.levelsFor(side)[0]?.price;

    return price && !isBetter(side, price, exchange.bandEdge(market, side))
      ? price
      : null;
  };

  function noteReopenings({ records, remarked, nowMs }) {
    for (const { market, markBefore } of remarked) {
      if (markBefore === null && marked.has(market)) {
        const untilMs = nowMs + exchange.settingMs("reopeningSeconds");
        reopenings.set(market, { untilMs, sides: ["buy", "sell"] });
      }
      marked.add(market);
    }
    for (const { symbol, status } of records.instruments) {
      if (status === "delisted") marked.delete(exchange.markets.get(symbol));
    }
    for (const [market, reopening] of reopenings) {
      if (nowMs >= reopening.untilMs || !market.mark) reopenings.delete(market);
      else
        reopening.sides = reopening.sides.filter(
          (side) => !hasDepth(market, side),
        );
    }
  }

  function checkGaveUpRightly(stop, { records, levels }) {
    if (!FOR_WANT_OF_A_PRICE.includes(stop.reasonCode)) return;

    const wasMeantToTryOnce = stop.price !== null && stop.timeInForce === "ioc";
    ensure(
      !stop.reduceOnly || wasMeantToTryOnce,
      "a reduce-only stop keeps trying",
      stop,
    );

    // Depth may have come and gone within the command. Its owner's own quotes show only in the levels.
    const metAnOrder =
      records.orders.some(
        ({ symbol, side }) => symbol === stop.symbol && side !== stop.side,
      ) ||
      levels.some(
        ({ symbol, bids, asks }) =>
          symbol === stop.symbol &&
          (stop.side === "buy" ? asks : bids).length > 0,
      );
    ensure(
      stop.filledQty > 0n ||
        metAnOrder ||
        !reopenings
          .get(exchange.markets.get(stop.symbol))
          ?.sides.includes(stop.side),
      "nothing is fired into a book that the exchange emptied",
      stop,
    );
  }

  function checkTakeProfit({ fill, order }, { earlier }) {
    const { id, side, triggerPrice } = order;
    const slippage =
      (triggerPrice * exchange.setting("marketSlippageRate")) / UNIT;

    // One that goes on from an earlier slice keeps its limit, whatever the setting is now.
    const limit =
      earlier.get(id)?.stage === "trading"
        ? earlier.get(id).worstPrice
        : triggerPrice + signed(order, slippage);

    ensure(
      !isBetter(side, fill.price, limit),
      "a take-profit trades only near its trigger",
      { fill, order },
    );
  }

  /** One that is still trying has nothing to trade with, in the band and short of its position's bankruptcy. */
  function checkStillTrying(market) {
    if (
      !market.mark ||
      exchange.tables.marketRisks.get(market.symbol)?.reopensAt
    )
      return;

    for (const stop of market.orders.values()) {
      if (stop.triggeredAt === null || !stop.reduceOnly || isResting(stop))
        continue;

      const best = bestInBand(market, stop.side);
      const isInReach = (limit) =>
        limit === null || isBetter(stop.side, limit, best);
      const position = positionBehind(market.positions.values(), stop);

      ensure(
        !best ||
          !isInReach(stop.price) ||
          !isInReach(bankruptcyPrice(position)),
        RULE,
        { stop, best, position },
      );
      counts.stopsStillTrying += 1;
    }
  }

  return (commit) => {
    const { records, levels, trades, remarked, isIdle } = commit;
    noteReopenings(commit);

    for (const order of records.orders) {
      if (
        order.triggerPrice !== null &&
        ["cancelled", "rejected"].includes(order.status)
      ) {
        checkGaveUpRightly(order, commit);

        // The end of a market has a check of its own.
        if (order.reasonCode !== "market_delisted")
          checkOwnerKnows(order, commit);
      }
    }
    for (const trade of trades)
      if (isTakeProfit(trade.order)) checkTakeProfit(trade, commit);

    for (const { market } of remarked) unsettled.add(market);
    for (const { symbol } of levels)
      unsettled.add(exchange.markets.get(symbol));
    if (!isIdle || unsettled.size === 0) return;

    unsettled.forEach(checkStillTrying);
    unsettled.clear();
  };
}
