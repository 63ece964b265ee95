import {
  MAX_OPEN_ORDERS,
  Refusal,
  TIMES_IN_FORCE,
  holdAsset,
  isFillOrKill,
  isGiven,
  isImmediate,
  onlyOwnOrdersWithin,
  planOrder,
} from "@tare/rules";
import { requireAvailable } from "../accounts/ledger.js";
import { limitsOn } from "../limits/limits.js";
import { admitOrder } from "../risk/guards.js";
import { makersWithin, requireWholeFill } from "./fill-or-kill.js";
import { NO_HOLDS, lendableBalance } from "./lifecycle.js";
import { positionIn } from "./order.js";

/** A subaccount with all the open orders that it may have can still close and take, also when that means queueing. */
const SPARE_PLACES_IN_LINE = 20;

/** Plans an order by the rules, and checks that the user and the lending account can pay for it. */
export function planFundedOrder(state, subaccount, market, request) {
  const position = request.isQuote
    ? null
    : positionIn(subaccount, market, request.mode);
  const { tier } = subaccount.trader;
  const limits = limitsOn(state, subaccount);
  const plan = planOrder(request, market, tier, position, limits);

  admitOrder(subaccount, market, plan, request);
  requireCovered(state, subaccount, market, plan);
  if (isFillOrKill(plan)) requireWholeFill(state, subaccount, market, plan);

  return plan;
}

/** `freed` has the `hold` and `loanHold` that will be given back first. */
export function requireCovered(
  state,
  subaccount,
  { instrument },
  plan,
  freed = NO_HOLDS,
  field = "quantity",
) {
  const { asset, available } = subaccount.balanceOf(
    holdAsset(plan, instrument),
  );

  if (plan.hold > available)
    requireAvailable(
      { asset, available: available + freed.hold },
      plan.hold,
      field,
    );
  if (plan.loanHold > freed.loanHold)
    requireLoan(
      lendableBalance(state, instrument, plan.side === "buy"),
      plan.loanHold - freed.loanHold,
    );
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

/** An entry needs room for its stops too. They are armed even if that room has gone by then. */
export function requireRoomForOrder({ orders }, market, plan) {
  const stops = plan.bracket
    ? Object.values(plan.bracket).filter(isGiven).length
    : 0;
  if (orders.size + stops < MAX_OPEN_ORDERS) return;

  const endsAtItsTurn =
    stops === 0 && plan.trigger === null && isImmediate(plan);
  const mayQueue = orders.size < MAX_OPEN_ORDERS + SPARE_PLACES_IN_LINE;
  if (endsAtItsTurn && (mayQueue || !market.line.isBusy)) return;

  throw new Refusal("open_order_limit", { most: MAX_OPEN_ORDERS });
}

/** An order with a confirmed limit changes nothing unless it can trade, and its owner's orders do not count. */
export function requireCounterparty({ trader }, market, plan, worstPrice) {
  if (!isGiven(worstPrice)) return;

  for (const maker of makersWithin(market, plan)) {
    if (maker.subaccount.trader !== trader) return;
  }

  throw onlyOwnOrdersWithin(worstPrice);
}
