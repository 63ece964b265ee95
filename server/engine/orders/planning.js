import {
  MAX_OPEN_ORDERS,
  Refusal,
  TIMES_IN_FORCE,
  holdAsset,
  isBeyond,
  isGiven,
  isImmediate,
  nothingWithin,
  planOrder,
} from "@tare/rules";
import { requireAvailable } from "../accounts/ledger.js";
import { admitOrder } from "../risk/guards.js";
import { lendableBalance } from "./lifecycle.js";
import { positionIn } from "./order.js";

/** A subaccount with all the open orders that it may have can still close and take, also when that means queueing. */
const SPARE_PLACES_IN_LINE = 20;

/** Plans an order by the rules, and checks that the user and the lending account can pay for it. */
export function planFundedOrder(state, subaccount, market, request) {
  const { instrument } = market;
  const position = request.isQuote
    ? null
    : positionIn(subaccount, market, request.mode);
  const plan = planOrder(request, market, subaccount.trader.tier, position);
  const balance = subaccount.balanceOf(holdAsset(plan, instrument));

  admitOrder(subaccount, market, plan, request);
  requireAvailable(balance, plan.hold, "quantity");
  if (plan.loanHold > 0n)
    requireLoan(
      lendableBalance(state, instrument, plan.side === "buy"),
      plan.loanHold,
    );

  return plan;
}

export function requireLoan({ available, asset }, amount) {
  if (amount <= available) return;

  throw new Refusal("loan_unavailable", { asset });
}

/** The book counts what rests in it in Numbers, which are exact only so far. */
export function requireCountable(order) {
  const { market, isBuy, priceTicks, remainingLots } = order;
  if (!TIMES_IN_FORCE[order.timeInForce].rests) return;

  const levelLots =
    market.book.sideOf(isBuy).lotsAt(priceTicks) + remainingLots;
  if (Math.max(priceTicks, levelLots) > Number.MAX_SAFE_INTEGER)
    throw new Refusal("order_too_large");
}

export function requireRoomForOrder({ orders }, market, plan) {
  if (orders.size < MAX_OPEN_ORDERS) return;

  const endsAtItsTurn = plan.trigger === null && isImmediate(plan);
  const mayQueue = orders.size < MAX_OPEN_ORDERS + SPARE_PLACES_IN_LINE;
  if (endsAtItsTurn && (mayQueue || !market.line.isBusy)) return;

  throw new Refusal("open_order_limit", { most: MAX_OPEN_ORDERS });
}

/** An order with a confirmed limit changes nothing unless it can trade, and its owner's orders do not count. */
export function requireCounterparty({ trader }, { book }, plan, worstPrice) {
  if (!isGiven(worstPrice)) return;

  for (const { first } of book.sideOf(plan.side === "sell").bestFirst()) {
    if (isBeyond(first.limitPrice, plan.limitPrice, plan.side)) break;

    for (let maker = first; maker !== null; maker = maker.next) {
      if (maker.subaccount.trader !== trader) return;
    }
  }

  throw nothingWithin(worstPrice);
}
