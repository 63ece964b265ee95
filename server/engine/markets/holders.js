// Walks over all who have something in a market, in steps. Only a delisting or a change of terms needs to, so
// trading keeps no list of them.

import { LOOKS_PER_STEP, dutyOfSteps } from "../lanes.js";
import { changeRisk } from "../risk/market-risk.js";

function* eachSubaccount(state, stepsFor) {
  let looks = 0;

  for (const subaccount of state.subaccounts.values()) {
    yield* stepsFor(subaccount);

    looks += 1 + subaccount.orders.size;
    if (looks < LOOKS_PER_STEP) continue;

    looks = 0;
    yield;
  }
}

/** Steps that call `visit` with each of the market's open orders and stops. */
export const eachOrder = (state, market, visit) =>
  eachSubaccount(state, function* visitOrders({ orders }) {
    for (const order of orders) {
      if (order.market === market && order.isOpen) yield visit(order);
    }
  });

function isHolder(subaccount, market) {
  const coins = market.paysFunding
    ? null
    : subaccount.findBalance(market.instrument.base);

  return (
    subaccount.hasPositionIn(market) ||
    coins?.available > 0n ||
    [...subaccount.orders].some((order) => order.market === market)
  );
}

/** Has the market's holders sent a notice of this kind. It replaces one that is still going out. */
export function announce(state, market, kind) {
  changeRisk(state, market, { announcement: kind, announcedTo: 0 });
  market.jobs.delete(tellHolders);
}

function* tellHolders(state, market) {
  const { risk, symbol } = market;
  const { delistAt, settlementPrice } = market.instrument;
  const params = {
    symbol,
    delistAt: delistAt && new Date(delistAt).toISOString(),
    price: settlementPrice,
  };

  yield* eachSubaccount(state, function* tell(subaccount) {
    const { id, customerId } = subaccount;
    if (id <= risk.announcedTo || !isHolder(subaccount, market)) return;

    state.notify({
      userId: customerId,
      kind: risk.announcement,
      topic: "risk",
      screen: subaccount.hasPositionIn(market) ? "Positions" : null,
      params: { subaccountId: id, ...params },
    });
    yield changeRisk(state, market, { announcedTo: id });
  });

  changeRisk(state, market, { announcement: null });
}

export const announceNext = dutyOfSteps(
  ({ risk }) => risk.announcement !== null,
  tellHolders,
);
