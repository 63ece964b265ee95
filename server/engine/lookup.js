// Finds what a command names. Someone else's things are "not found", so that ids reveal nothing.

import { notFound, Refusal, usdPrice } from "@tare/rules";

export function findTrader(state, userId) {
  const trader = state.traders.get(userId);
  if (!trader) throw notFound("account");

  return trader;
}

export function findMarket(state, symbol) {
  const market = state.markets.get(symbol);
  if (!market) throw notFound("market", "symbol");

  return market;
}

export const usdPriceOf = ({ markets }, asset) =>
  usdPrice(asset, (symbol) => markets.get(symbol)?.describePrices());

/** A command that came with an API key has the key's `keySubaccountId`. */
function checkOwner(subaccount, { userId, keySubaccountId }, what) {
  if (!subaccount || subaccount.customerId !== userId) throw notFound(what);

  if (keySubaccountId && keySubaccountId !== subaccount.id) {
    throw new Refusal("forbidden", { case: "other_subaccount" });
  }
}

export function findSubaccount(state, command, subaccountId) {
  const subaccount = state.subaccounts.get(subaccountId);
  checkOwner(subaccount, command, "subaccount");

  return subaccount;
}

export function findOpenOrder(state, command, orderId) {
  const order = state.orders.get(orderId);
  checkOwner(order?.subaccount, command, "order");

  return order;
}

export function findOpenPosition(state, command) {
  const position = state.positions.get(command.positionId);
  checkOwner(position?.subaccount, command, "position");

  return position;
}

/** A blocked country freezes its users. */
export function requireNotFrozen({ frozen, isBlocked }) {
  if (frozen) throw new Refusal("account_frozen");
  if (isBlocked) throw new Refusal("country_blocked");
}
