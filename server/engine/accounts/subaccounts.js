import { MAX_SUBACCOUNTS, Refusal } from "@tare/rules";
import { findSubaccount, findTrader } from "../lookup.js";
import { Subaccount } from "./account.js";

export function addSubaccount(state, trader, record) {
  const subaccount = new Subaccount(trader, record);

  trader.subaccounts.push(subaccount);
  state.subaccounts.set(subaccount.id, subaccount);

  return subaccount;
}

export function createSubaccount(state, { userId, name }) {
  const trader = findTrader(state, userId);

  if (trader.subaccounts.length >= MAX_SUBACCOUNTS) {
    throw new Refusal(
      "subaccount_limit",
      `You have reached the limit of ${MAX_SUBACCOUNTS} subaccounts, main included.`,
    );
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

  if (subaccount.isMain)
    throw new Refusal(
      "main_subaccount",
      "The main subaccount cannot be deleted.",
    );
  requireEmpty(subaccount);
  removeSubaccount(state, subaccount);

  return subaccount.toRecord();
}

export function removeSubaccount(state, subaccount) {
  const { trader } = subaccount;

  trader.subaccounts = trader.subaccounts.filter(
    (other) => other !== subaccount,
  );
  state.subaccounts.delete(subaccount.id);
  subaccount.deletedAt = state.now;
  state.changes.touch(subaccount);
}

export function requireEmpty(subaccount) {
  const contents = whatRemainsIn(subaccount);

  if (contents)
    throw new Refusal(
      "subaccount_not_empty",
      `"${subaccount.name}" still has ${contents}.`,
    );
}

function whatRemainsIn(subaccount) {
  const balances = [...subaccount.balances.values()];

  if (subaccount.positions.size > 0) return "open positions";
  if (subaccount.openOrdersAndQuotes().length > 0) return "open orders";
  if (balances.some(({ locked }) => locked > 0n))
    return "a withdrawal under way";
  if (balances.some(({ available }) => available > 0n)) return "funds";

  return null;
}

/** Two subaccounts with one name could not be told apart on a transfer. */
function requireFreeName(subaccounts, name) {
  if (
    subaccounts.some((other) => other.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new Refusal(
      "name_taken",
      "You already have a subaccount with that name.",
      "name",
    );
  }
}
