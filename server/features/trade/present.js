import { formatUnits, ratioDown, renderRefusal } from "@tare/rules";
import { formatDecimal, formatId, formatTime } from "../../formats.js";

export const formatAveragePrice = (notional, quantity) =>
  quantity === 0n ? null : formatUnits(ratioDown(notional, quantity));

export const presentOrder = (order) => ({
  id: String(order.id),
  clientOrderId: order.clientOrderId,
  subaccountId: String(order.subaccountId),
  positionId: formatId(order.positionId),
  symbol: order.symbol,
  mode: order.mode,
  side: order.side,
  type: order.type,
  timeInForce: order.timeInForce,
  price: formatDecimal(order.price),
  triggerPrice: formatDecimal(order.triggerPrice),
  triggerDirection: order.triggerDirection,
  trailDelta: formatDecimal(order.trailDelta),
  quantity: formatUnits(order.quantity),
  filledQty: formatUnits(order.filledQty),
  averagePrice: formatAveragePrice(order.filledNotional, order.filledQty),
  fee: formatUnits(order.fee),
  leverage: order.leverage,
  reduceOnly: order.reduceOnly,
  status: order.status,
  reasonCode: order.reasonCode,
  reason:
    order.reasonCode &&
    renderRefusal({ code: order.reasonCode, params: order.reasonParams }),
  origin: order.origin,
  createdAt: formatTime(order.createdAt),
  updatedAt: formatTime(order.updatedAt),
  triggeredAt: formatTime(order.triggeredAt),
});

export const presentFill = (fill) => ({
  id: String(fill.id),
  orderId: String(fill.orderId),
  subaccountId: String(fill.subaccountId),
  symbol: fill.symbol,
  mode: fill.mode,
  side: fill.side,
  liquidity: fill.liquidity,
  price: formatUnits(fill.price),
  qty: formatUnits(fill.qty),
  fee: formatUnits(fill.fee),
  feeAsset: fill.feeAsset,
  rebate: formatUnits(fill.rebate),
  realizedPnl: formatUnits(fill.realizedPnl),
  ts: formatTime(fill.ts),
});
