import { notFound, Refusal } from "@tare/rules";
import { OPERATOR_ACCOUNTS } from "../accounts/house.js";
import { requireSpendable } from "../accounts/ledger.js";
import { findSubaccount, requireNotFrozen } from "../lookup.js";
import { moveAtPrice } from "../valuation.js";

export function transfer(state, command) {
  const { userId, fromSubaccountId, toSubaccountId, asset, amount } = command;
  const from = findSubaccount(state, command, fromSubaccountId);
  const to = findSubaccount(state, command, toSubaccountId);
  requireNotFrozen(from.trader);

  const id = moveBetween(state, from, to, command, "transfer");
  const record = {
    id,
    userId,
    fromSubaccountId,
    toSubaccountId,
    asset,
    amount,
    createdAt: state.now,
  };
  state.changes.records.transfers.push(record);

  return record;
}

/** Moves the operator's own money to another house account or, to take it out, to a subaccount. */
export function moveHouseFunds(state, command) {
  const from = operatorAccount(state, command.fromAccountId);
  const to = payableAccount(state, command.toAccountId);
  if (!from || !to) throw notFound("account");

  return { id: moveBetween(state, from, to, command, "house_transfer") };
}

const operatorAccount = (state, accountId) =>
  OPERATOR_ACCOUNTS.map((name) => state.house[name]).find(
    ({ id }) => id === accountId,
  );

/** The live subaccount or operator's account with this id, if there is one. */
export const payableAccount = (state, accountId) =>
  state.subaccounts.get(accountId) ?? operatorAccount(state, accountId);

function moveBetween(state, from, to, { asset, amount }, cause) {
  if (from === to) throw new Refusal("same_subaccount", {}, "toSubaccountId");
  requireSpendable(from, asset, amount);

  const referenceId = state.newId();
  moveAtPrice(state, { from, to, asset, amount, cause, referenceId });

  return referenceId;
}
