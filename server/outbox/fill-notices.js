import { MINUTE_MS } from "@tare/rules";

/** Enough for a person. A program that trades faster would pay a row for each order, and bury its own warnings. */
export const FILL_NOTICES_A_MINUTE = 10;

const OWN_ORIGINS = ["user", "close"];

// A liquidation, a deleverage and the firing of a stop each have a notice of their own.
const isWorthTelling = (order, fill) =>
  OWN_ORIGINS.includes(order.origin) &&
  (order.triggeredAt === null || fill.liquidity === "maker");

// Ids come from one counter, so a fill's is free for its notice.
const noticeAt = ({ id, userId, subaccountId, ts }, kind, screen, params) => ({
  id,
  userId,
  kind,
  topic: "fills",
  screen,
  params: { subaccountId, ...params },
  createdAt: ts,
});

// An order that sweeps ten levels is one event to its owner.
function noticeOfOrder({ order, fills }) {
  const quantity = fills.reduce((sum, { qty }) => sum + qty, 0n);
  const worth = fills.reduce((sum, { price, qty }) => sum + price * qty, 0n);
  const kind =
    order.status === "filled" ? "order_filled" : "order_partly_filled";

  return noticeAt(fills[0], kind, "OrderDetail", {
    orderId: order.id,
    symbol: order.symbol,
    side: order.side,
    quantity,
    averagePrice: worth / quantity,
  });
}

/** Gives the function that adds to a batch's records the notices of its fills. */
export function createFillNotices() {
  const countsBySubaccount = new Map();
  let minute;

  return ({ fills, orders, notices }) => {
    if (fills.length === 0) return;

    if (Math.floor(fills[0].ts / MINUTE_MS) !== minute) {
      minute = Math.floor(fills[0].ts / MINUTE_MS);
      countsBySubaccount.clear();
    }

    const told = new Map();
    const overflows = [];
    let ordersById;

    for (const fill of fills) {
      if (told.has(fill.orderId)) {
        told.get(fill.orderId).fills.push(fill);
        continue;
      }

      const count = countsBySubaccount.get(fill.subaccountId) ?? 0;
      if (count > FILL_NOTICES_A_MINUTE || !fill.userId) continue;

      ordersById ??= new Map(orders.map((order) => [order.id, order]));
      const order = ordersById.get(fill.orderId);
      if (!isWorthTelling(order, fill)) continue;

      countsBySubaccount.set(fill.subaccountId, count + 1);
      if (count < FILL_NOTICES_A_MINUTE)
        told.set(order.id, { order, fills: [fill] });
      else
        overflows.push(
          noticeAt(fill, "many_fills", "Positions", { tab: "trades" }),
        );
    }

    for (const each of told.values()) notices.push(noticeOfOrder(each));
    for (const notice of overflows) notices.push(notice);
  };
}
