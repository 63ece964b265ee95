/** The wallet's parts of the `account` channel. API keys hear only those that name a subaccount. */
export const ACCOUNT_PARTS = {
  balances: {
    table: "balances",
    subaccountOf: ({ accountId }) => accountId,
  },
  deposits: {
    table: "deposits",
    subaccountOf: ({ accountId }) => accountId,
  },
  withdrawals: {
    table: "withdrawals",
    subaccountOf: ({ subaccountId }) => subaccountId,
  },
  transfers: { table: "transfers" },
  subaccounts: { table: "subaccounts" },
};
