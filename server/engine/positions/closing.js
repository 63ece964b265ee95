import { closingSide, isGiven, planOrder } from "@tare/rules";
import { findOpenPosition } from "../lookup.js";
import { NO_ID, Order, closingOrder } from "../orders/order.js";
import {
  requireCountable,
  requireCounterparty,
  requireRoomForOrder,
} from "../orders/planning.js";
import { sendOrder } from "../orders/turns.js";
import { admitOrder } from "../risk/guards.js";

/** Plans an order that closes the whole position, unless `terms` has a quantity. It needs no funds. */
export function planClose(position, terms) {
  const request = {
    mode: position.mode,
    side: closingSide(position),
    ...terms,
    quantity: terms.quantity ?? position.size,
    reduceOnly: true,
    usesWholeBand: true,
  };

  const { subaccount, market } = position;
  const plan = planOrder(request, market, subaccount.trader.tier, position);
  admitOrder(subaccount, market, plan, request);

  return plan;
}

/** An order that the exchange itself makes to close a position. No rule can refuse it. */
export function forcedOrder(state, position, origin, limitPrice, quantity) {
  const plan = {
    mode: position.mode,
    side: closingSide(position),
    type: "market",
    timeInForce: "ioc",
    leverage: position.leverage,
    reduceOnly: true,
    price: null,
    limitPrice,
    trigger: null,
    remaining: quantity,
    heldQuantity: 0n,
  };

  return closingOrder(state, position, plan, origin);
}

/** At market or, with a `price`, by a limit order that rests. */
export function closePosition(state, command) {
  const position = findOpenPosition(state, command);
  const { subaccount, market } = position;
  const { quantity, price, worstPrice } = command;

  const type = isGiven(price) ? "limit" : "market";
  const plan = planClose(position, { type, quantity, price, worstPrice });
  requireRoomForOrder(subaccount, market, plan);
  requireCounterparty(subaccount, market, plan, worstPrice);
  requireCountable(new Order(NO_ID, subaccount, market, plan, state.now));

  const order = closingOrder(state, position, plan, "close");
  order.clientOrderId = command.clientOrderId ?? null;
  sendOrder(state, order, plan);

  return order.toRecord();
}
