import { Refusal, holdsBaseAsset, isProtectiveStop } from "@tare/rules";
import {
  findMarket,
  findOpenOrder,
  findSubaccount,
  requireNotFrozen,
} from "../lookup.js";
import { protectCoins } from "../stops/arming.js";
import { armStop } from "../stops/firing.js";
import { followCancel } from "../stops/pairs.js";
import { endOrder } from "./lifecycle.js";
import { Order } from "./order.js";
import {
  planFundedOrder,
  requireCountable,
  requireCounterparty,
  requireRoomForOrder,
} from "./planning.js";
import { sendOrder } from "./turns.js";

/** An id that only repeats the idempotency key is never refused: a batch's orders share theirs, and a key may be reused. */
function requireFreeClientId({ orders }, { clientOrderId, hasOwnId }) {
  if (hasOwnId && orders.hasClientId(clientOrderId))
    throw new Refusal("duplicate_client_order_id", {}, "clientOrderId");
}

export function placeOrder(state, command, request = command.order) {
  const subaccount = findSubaccount(state, command, request.subaccountId);
  const market = findMarket(state, request.symbol);
  if (!request.reduceOnly) requireNotFrozen(subaccount.trader);
  requireFreeClientId(subaccount, request);

  const plan = planFundedOrder(state, subaccount, market, request);
  requireRoomForOrder(subaccount, market, plan);
  requireCounterparty(subaccount, market, plan, request.worstPrice);

  const order = new Order(state.nextId, subaccount, market, plan, state.now);
  requireCountable(order);

  // Only now, since a refusal must not even use up an id.
  state.newId();
  order.clientOrderId = request.clientOrderId ?? null;

  if (plan.trigger === null) sendOrder(state, order, plan);
  else armStop(state, order);

  if (order.bracket !== null && order.isOpen && holdsBaseAsset(order))
    protectCoins(state, order, order.remaining);

  return state.changes.answerWith(order);
}

function cancel(state, order) {
  endOrder(state, order, "cancelled");

  return state.changes.answerWith(order);
}

export function cancelOrder(state, command, orderId = command.orderId) {
  const order = findOpenOrder(state, command, orderId);
  if (order.bracket !== null) followCancel(state, order);

  return cancel(state, order);
}

/** It needs no slices, since a subaccount's orders are limited. */
export function cancelAllOrders(state, command) {
  const { orders } = findSubaccount(state, command, command.subaccountId);
  const onlyMarket = command.symbol ? findMarket(state, command.symbol) : null;

  return [...orders]
    .filter(({ market }) => onlyMarket === null || market === onlyMarket)
    .filter(
      ({ clientOrderId }) =>
        clientOrderId === (command.clientOrderId ?? clientOrderId),
    )
    .filter(
      (order) =>
        !(command.keepStops && isProtectiveStop(order, order.position)),
    )
    .map((order) => cancel(state, order));
}
