import { isRestingOrder, parseUnits, stopKind } from "@tare/rules";
import sortBy from "lodash/sortBy";
import { useMemo } from "react";

import {
  peekTicker,
  useActiveSubaccount,
  useOpenOrders,
  useOpenPositions,
} from "../../../hooks";
import { useAlerts } from "../../alerts";

// More would hide the candles. Those nearest to the price are drawn, besides the position's.
const MOST_LINES = 12;

const SIDE_COLORS = { buy: "upText", sell: "downText" };

const positionLines = ({ id, side, size, entryPrice, liquidationPrice }) => [
  {
    key: `entry:${id}`,
    kind: side,
    price: entryPrice,
    quantity: size,
    color: "muted",
  },
  {
    key: `liquidation:${id}`,
    kind: "liquidation",
    price: liquidationPrice,
    color: "warningText",
  },
];

const alertLine = ({ id, price }) => ({
  key: `alert:${id}`,
  kind: "alert",
  price,
  color: "plotViolet",
});

function orderLine(order) {
  const isResting = isRestingOrder(order);
  const field = isResting ? "price" : "triggerPrice";

  return {
    key: `order:${order.id}`,
    kind: isResting ? order.side : stopKind(order),
    side: order.side,
    isStop: !isResting,
    price: order[field],
    quantity: parseUnits(order.quantity) - parseUnits(order.filledQty),
    color: SIDE_COLORS[order.side],
    order,
    // A trailing stop's trigger follows the market, and cannot be set.
    field: order.trailDelta ? null : field,
  };
}

/** The prices in a market that matter to the active subaccount, highest first. An order's `field` is what its line stands for. */
export function useOwnLines(symbol, isWanted) {
  const { subaccountId } = useActiveSubaccount();
  const { data: positions } = useOpenPositions(subaccountId);
  const { data: orders } = useOpenOrders(subaccountId);
  const { data: alerts } = useAlerts();

  return useMemo(() => {
    if (!isWanted) return [];

    const linesOf = (rows, toLines) =>
      (rows ?? [])
        .filter((row) => row.symbol === symbol)
        .flatMap(toLines)
        .filter(({ price }) => Number(price) > 0);

    const last = Number(peekTicker(symbol)?.last);
    const nearest = sortBy(
      [...linesOf(orders, orderLine), ...linesOf(alerts, alertLine)],
      ({ price }) => Math.abs(Number(price) - last),
    ).slice(0, MOST_LINES);

    return sortBy(
      [...linesOf(positions, positionLines), ...nearest],
      ({ price }) => -Number(price),
    );
  }, [symbol, isWanted, positions, orders, alerts]);
}
