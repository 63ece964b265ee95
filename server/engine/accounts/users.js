import { findTrader } from "../lookup.js";
import { cancelBecause } from "../orders/lifecycle.js";
import { createSubaccount } from "./subaccounts.js";
import { Trader } from "./trader.js";

/** Gives the user's main subaccount, making it the first time. */
export function openAccount(state, { userId }) {
  if (state.traders.has(userId))
    return findTrader(state, userId).main.toRecord();

  const trader = new Trader({ userId, stakeAccountId: state.newId() });
  state.traders.set(userId, trader);
  state.changes.touch(trader);

  return createSubaccount(state, { userId, name: "Main" });
}

/** A frozen user keeps only the ways to lower risk: cancelling, closing, stops on positions and adding margin. */
export function freezeUser(state, { userId, frozen }) {
  const trader = findTrader(state, userId);
  trader.frozen = frozen;
  state.changes.touch(trader);

  if (frozen) cancelFrozenOrders(state, trader);

  return trader.toRecord();
}

function cancelFrozenOrders(state, { userId, subaccounts }) {
  const orders = subaccounts
    .flatMap((subaccount) => subaccount.openOrdersAndQuotes())
    .filter(({ reduceOnly }) => !reduceOnly);
  for (const order of orders)
    cancelBecause(state, order, "account_frozen", { case: "order" });

  if (orders.some(({ isQuote }) => !isQuote))
    state.notify({ userId, kind: "orders_frozen", topic: "risk", params: {} });
}
