import { formatUnits } from "@tare/rules";
import { formatTime } from "../../formats.js";
import {
  Balance,
  Deposit,
  Subaccount,
  Transfer,
  Withdrawal,
} from "./schemas.js";

function toAnswer(name, value) {
  if (typeof value === "bigint") return formatUnits(value);
  if (typeof value !== "number") return value;
  if (name.endsWith("At")) return formatTime(value);

  return name === "id" || name.endsWith("Id") ? String(value) : value;
}

/** Gives the fields that `schema` names, in the API's form, from an engine's record and from its stored row alike. */
export function presenterOf(schema) {
  const names = Object.keys(schema.shape);

  return (record) =>
    Object.fromEntries(
      names.map((name) => [name, toAnswer(name, record[name])]),
    );
}

const inSubaccount = (present) => (record) =>
  present({ ...record, subaccountId: record.accountId });

export const presentBalance = inSubaccount(presenterOf(Balance));
export const presentDeposit = inSubaccount(presenterOf(Deposit));
export const presentSubaccount = presenterOf(Subaccount);
export const presentTransfer = presenterOf(Transfer);
export const presentWithdrawal = presenterOf(Withdrawal);
