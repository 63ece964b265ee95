// Nothing that has traded can be undone, so both legs of a conversion are planned on the fills that are certain.
// They then run in the same step, ahead of the stops that they set off.

import {
  COLLATERAL,
  MODES,
  Refusal,
  planConversion,
  symbolOf,
} from "@tare/rules";
import { requireSpendable } from "../accounts/ledger.js";
import { findSubaccount, requireNotFrozen } from "../lookup.js";
import { offersOnPaper } from "../orders/fill-or-kill.js";
import { setHolds } from "../orders/lifecycle.js";
import { meet } from "../orders/matching.js";
import { Order } from "../orders/order.js";

function marketOf(state, asset) {
  const market = state.markets.get(symbolOf("spot", asset));

  if (!market) throw new Refusal("unknown_asset", { case: "market", asset });
  if (market.risk.isRefitting) throw new Refusal("market_halted");
  if (market.isOpen && market.line.isBusy) throw new Refusal("market_busy");

  return market;
}

export function planInBooks(state, subaccount, request) {
  const firstMetIn = new Map();

  function* offersIn(market, terms) {
    for (const offer of offersOnPaper(state, subaccount, market, terms)) {
      const { trader, limits } = offer.maker.subaccount;
      const { hasPositions } = MODES[offer.maker.mode];
      state.stepsLeft -= 1;

      // What a maker loses in the sale may bring them to their loss limit before the purchase. Whether
      // that subaccount trades there then decides what the position cap leaves for their others.
      if (limits && hasPositions && !firstMetIn.has(trader))
        firstMetIn.set(trader, market);

      const isSure =
        !hasPositions || (firstMetIn.get(trader) ?? market) === market;
      yield isSure ? offer : { price: offer.price, take: () => 0n };
    }
  }

  requireNotFrozen(subaccount.trader);
  requireSpendable(subaccount, request.from, request.amount);

  return planConversion(request, {
    tier: subaccount.trader.tier,
    available: subaccount.balanceOf(request.from).available,
    marketOf: (asset) => marketOf(state, asset),
    offersIn,
  });
}

const paidBy = ({ filledNotional, fee }) => filledNotional + fee;

/**
 * An order's usual hold is for its price limit, which someone who spends all they have cannot cover. This one holds
 * what is left of `funds`, anew for each fill.
 */
function trade(state, subaccount, { market, plan }, funds) {
  const order = new Order(state.newId(), subaccount, market, plan, state.now);
  order.origin = "conversion";
  order.heldQuantity = 0n;

  while (order.isOpen) {
    const maker = market.book.nextMatch(order);
    const hold = order.isBuy ? funds - paidBy(order) : order.remaining;
    setHolds(state, order, { hold, loanHold: 0n });

    if (maker === null || meet(state, maker, order) !== null)
      throw new Error(`A conversion fell short in ${market.symbol}`);
  }

  return order;
}

export function convert(state, command, request = command) {
  const subaccount = findSubaccount(state, command, command.subaccountId);
  const planned = planInBooks(state, subaccount, request);
  const { from, to, amount } = request;

  let funds = from === COLLATERAL ? amount : 0n;
  const orders = planned.legs.map((leg) => {
    const order = trade(state, subaccount, leg, funds);
    funds += order.isBuy ? -paidBy(order) : order.filledNotional - order.fee;

    return order;
  });
  const fee = orders.reduce((sum, order) => sum + order.fee, 0n);

  const record = {
    id: state.newId(),
    userId: subaccount.customerId,
    subaccountId: subaccount.id,
    fromAsset: from,
    toAsset: to,
    spent: from === COLLATERAL ? amount - funds : planned.spent,
    received: to === COLLATERAL ? funds : planned.received,
    leftover: orders.length === 2 ? funds : 0n,
    fee,
    sellOrderId: orders.find(({ isBuy }) => !isBuy)?.id ?? null,
    buyOrderId: orders.find(({ isBuy }) => isBuy)?.id ?? null,
    recurringBuyId: request.recurringBuyId ?? null,
    createdAt: state.now,
  };
  state.changes.records.conversions.push(record);

  return record;
}
