import { presenterOf } from "../../formats.js";
import {
  Balance,
  Deposit,
  Subaccount,
  Transfer,
  Withdrawal,
} from "./schemas.js";

const inSubaccount = (present) => (record) =>
  present({ ...record, subaccountId: record.accountId });

export const presentBalance = inSubaccount(presenterOf(Balance));
export const presentDeposit = inSubaccount(presenterOf(Deposit));
export const presentSubaccount = presenterOf(Subaccount);
export const presentTransfer = presenterOf(Transfer);
export const presentWithdrawal = presenterOf(Withdrawal);
