import { MAX_SUBACCOUNTS, Refusal } from "@tare/rules";
import { dropLimits } from "../limits/limits.js";
import { findSubaccount, findTrader } from "../lookup.js";
import { dropCancelTimer } from "../orders/cancel-timers.js";
import { Subaccount } from "./account.js";

export function addSubaccount(state, trader, record) {
  const subaccount = new Subaccount(trader, record);

  // A push would keep room for sixteen more.
  trader.subaccounts = trader.subaccounts.concat([subaccount]);
  state.subaccounts.set(subaccount.id, subaccount);

  return subaccount;
}

export function createSubaccount(state, { userId, name }) {
  const trader = findTrader(state, userId);

  if (trader.subaccounts.length >= MAX_SUBACCOUNTS) {
    throw new Refusal("subaccount_limit", { most: MAX_SUBACCOUNTS });
  }
  requireFreeName(trader.subaccounts, name);

  const isMain = trader.subaccounts.length === 0;
  const subaccount = addSubaccount(state, trader, {
    id: state.newId(),
    name,
    isMain,
    createdAt: state.now,
  });
  state.changes.touch(subaccount);

  return subaccount.toRecord();
}

export function renameSubaccount(state, command) {
  const subaccount = findSubaccount(state, command, command.subaccountId);
  const others = subaccount.trader.subaccounts.filter(
    (other) => other !== subaccount,
  );
  requireFreeName(others, command.name);

  subaccount.name = command.name;
  state.changes.touch(subaccount);

  return subaccount.toRecord();
}

export function deleteSubaccount(state, command) {
  const subaccount = findSubaccount(state, command, command.subaccountId);

  if (subaccount.isMain) throw new Refusal("main_subaccount");
  requireEmpty(subaccount);
  removeSubaccount(state, subaccount);

  return subaccount.toRecord();
}

export function unlistSubaccount(state, subaccount) {
  const { trader } = subaccount;

  trader.subaccounts = trader.subaccounts.filter(
    (other) => other !== subaccount,
  );
  state.subaccounts.delete(subaccount.id);
}

export function removeSubaccount(state, subaccount) {
  unlistSubaccount(state, subaccount);
  dropLimits(state, subaccount);
  dropCancelTimer(state, subaccount);
  subaccount.deletedAt = state.now;
  state.changes.touch(subaccount);
}

const stillHas = ({ name }, contents) =>
  new Refusal("subaccount_not_empty", { case: contents, name });

export function requireEmpty(subaccount) {
  requireIdle(subaccount);
  if (subaccount.balances.some(({ available }) => available > 0n))
    throw stillHas(subaccount, "funds");
}

export function requireIdle(subaccount) {
  if (subaccount.positions.length > 0) throw stillHas(subaccount, "positions");
  if (subaccount.openOrdersAndQuotes().length > 0)
    throw stillHas(subaccount, "orders");
  if (subaccount.balances.some(({ locked }) => locked > 0n))
    throw stillHas(subaccount, "withdrawal");
}

/** Two subaccounts with one name could not be told apart on a transfer. */
function requireFreeName(subaccounts, name) {
  if (
    subaccounts.some((other) => other.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new Refusal("name_taken", {}, "name");
  }
}
