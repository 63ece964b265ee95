import { endBarredOrders } from "../limits/reviews.js";
import { findTrader } from "../lookup.js";
import { cancelBecause } from "../orders/lifecycle.js";
import { createSubaccount } from "./subaccounts.js";
import { Trader } from "./trader.js";

/** Gives the user's main subaccount, making it the first time. */
export function openAccount(state, { userId, country }) {
  if (state.traders.has(userId))
    return findTrader(state, userId).main.toRecord();

  const trader = new Trader(
    { userId, country, stakeAccountId: state.newId() },
    state.compliance,
  );
  state.traders.set(userId, trader);
  state.changes.touch(trader);

  return createSubaccount(state, { userId, name: "Main" });
}

/** A frozen user keeps only the ways to lower risk: cancelling, closing, stops on positions and adding margin. */
export function freezeUser(state, { userId, frozen }) {
  const trader = findTrader(state, userId);
  trader.frozen = frozen;
  state.changes.touch(trader);

  if (frozen && cancelOpeningOrders(state, trader, "account_frozen"))
    state.notify({ userId, kind: "orders_frozen", topic: "risk", params: {} });

  return trader.toRecord();
}

/** Says whether any was more than a quote. */
function cancelOpeningOrders(state, { subaccounts }, reasonCode) {
  const orders = subaccounts
    .flatMap((subaccount) => subaccount.openOrdersAndQuotes())
    .filter(({ reduceOnly }) => !reduceOnly);
  for (const order of orders)
    cancelBecause(state, order, reasonCode, { case: "order" });

  return orders.some(({ isQuote }) => !isQuote);
}

/** Binds every user at once. The orders that it bars end when they are met, or at their owner's `setStanding`. */
export function setCompliance(state, { changes }) {
  state.compliance.set({ ...changes, revision: state.newId() });
  state.changes.touch(state.compliance);

  return state.compliance.toRecord();
}

/** Stores a user's country and whether they are verified, ends the orders that the rules bar, and tells the user. */
export function setStanding(state, { userId, country, isVerified }) {
  const trader = state.traders.get(userId);
  if (!trader) return null;

  const tell = (kind, topic, screen) =>
    state.notify({ userId, kind, topic, screen, params: {} });

  trader.country = country;
  trader.isVerified = isVerified;
  state.changes.touch(trader);

  if (trader.isBlocked) {
    cancelOpeningOrders(state, trader, "country_blocked");
    if (!trader.knowsOfBlock) tell("country_blocked", "security", "Positions");
  } else if (trader.knowsOfBlock) {
    tell("country_unblocked", "security");
  }
  trader.knowsOfBlock = trader.isBlocked;

  if (trader.needsIdentityForLeverage) {
    const ended = trader.subaccounts.map((own) => endBarredOrders(state, own));
    if (ended.includes(true)) tell("orders_need_identity", "risk", "Identity");
  }

  return null;
}
