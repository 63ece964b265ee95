import {
  MAX_OPEN_ORDERS,
  Refusal,
  attempt,
  holdAsset,
  planOrder,
} from "@tare/rules";
import { requireAvailable } from "../accounts/ledger.js";
import {
  findMarket,
  findOpenOrder,
  findSubaccount,
  requireNotFrozen,
} from "../lookup.js";
import {
  endOrder,
  lendableBalance,
  listOrder,
  touchOrder,
} from "./lifecycle.js";
import { executeOrder } from "./matching.js";
import { Order, positionIn } from "./order.js";

/** Plans an order by the rules, and checks that the user and the lending account can pay for it. */
export function planFundedOrder(state, subaccount, market, request) {
  const { instrument } = market;
  const position = positionIn(subaccount, market, request.mode);
  const plan = planOrder(request, market, subaccount.trader.tier, position);
  const balance = subaccount.balanceOf(holdAsset(plan, instrument));

  requireAvailable(balance, plan.hold, "quantity");
  if (plan.loanHold > 0n)
    requireLoan(
      lendableBalance(state, instrument, plan.side === "buy"),
      plan.loanHold,
    );
  requireCountable(market, plan);

  return plan;
}

export function requireLoan({ available, asset }, amount) {
  if (amount <= available) return;

  throw new Refusal("loan_unavailable", { asset });
}

/** The book counts what rests in it in Numbers, which are exact only so far. */
export function requireCountable(market, plan) {
  if (plan.timeInForce === "ioc") return;

  const priceTicks = market.toTicks(plan.limitPrice);
  const levelLots =
    market.book.sideOf(plan.side === "buy").lotsAt(priceTicks) +
    market.toLots(plan.remaining);

  if (Math.max(priceTicks, levelLots) > Number.MAX_SAFE_INTEGER) {
    throw new Refusal("order_too_large");
  }
}

export function requireRoomForOrder({ orders }) {
  if (orders.size < MAX_OPEN_ORDERS) return;

  throw new Refusal("open_order_limit", { most: MAX_OPEN_ORDERS });
}

export function armStop(state, stop) {
  listOrder(state, stop);
  stop.market.stopsFor(stop.mode).set(stop);
  touchOrder(state, stop);
}

function place(state, command, request) {
  const subaccount = findSubaccount(state, command, request.subaccountId);
  const market = findMarket(state, request.symbol);
  requireNotFrozen(subaccount.trader);

  const plan = planFundedOrder(state, subaccount, market, request);
  if (plan.trigger !== null || plan.timeInForce !== "ioc")
    requireRoomForOrder(subaccount);

  const order = new Order(state.newId(), subaccount, market, plan, state.now);
  order.clientOrderId = request.clientOrderId ?? null;

  if (plan.trigger === null) executeOrder(state, order, plan);
  else armStop(state, order);

  return state.changes.answerWith(order);
}

function cancel(state, order) {
  endOrder(state, order, "cancelled");

  return state.changes.answerWith(order);
}

export const placeOrder = (state, command) =>
  place(state, command, command.order);

export const cancelOrder = (state, command) =>
  cancel(state, findOpenOrder(state, command, command.orderId));

export function cancelAllOrders(state, command) {
  const { orders } = findSubaccount(state, command, command.subaccountId);
  const onlyMarket = command.symbol ? findMarket(state, command.symbol) : null;

  return [...orders]
    .filter(({ market }) => onlyMarket === null || market === onlyMarket)
    .map((order) => cancel(state, order));
}

/** Cancels go first, so that the new orders can use the funds that they free. */
export function batchOrders(state, command) {
  const outcomeOf = (action) => {
    const { result, refusal } = attempt(action);

    return refusal ? { error: refusal.toJSON() } : { order: result };
  };

  return {
    cancel: command.cancel.map((id) =>
      outcomeOf(() => cancel(state, findOpenOrder(state, command, id))),
    ),
    place: command.place.map((request) =>
      outcomeOf(() => place(state, command, request)),
    ),
  };
}
