import {
  presentBalance,
  presentDeposit,
  presentSubaccount,
  presentTransfer,
  presentWithdrawal,
} from "./present.js";

/** The wallet's parts of the `account` channel. API keys hear only those that name a subaccount. */
export const ACCOUNT_PARTS = {
  balances: {
    table: "balances",
    present: presentBalance,
    subaccountOf: ({ accountId }) => accountId,
  },
  deposits: {
    table: "deposits",
    present: presentDeposit,
    subaccountOf: ({ accountId }) => accountId,
  },
  withdrawals: {
    table: "withdrawals",
    present: presentWithdrawal,
    subaccountOf: ({ subaccountId }) => subaccountId,
  },
  transfers: { table: "transfers", present: presentTransfer },
  subaccounts: { table: "subaccounts", present: presentSubaccount },
};
