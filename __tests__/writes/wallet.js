import { listed, withCode } from "./steps";

const TRON = {
  network: "tron",
  address: "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
};

const HOLDER = {
  user: { balances: { USDT: "500", TARE: "500" }, kyc: true, twoFactor: true },
};

const staked = async (user) => (await user.get("/stake")).staked;

const withdrawalOf = (user) =>
  withCode(user, {
    ...TRON,
    subaccountId: user.subaccountId,
    asset: "USDT",
    amount: "20",
  });

export const WALLET_WRITES = {
  sendWithdrawal: {
    ...HOLDER,
    given: withdrawalOf,
    read: listed("/withdrawals", "amount"),
    after: ["20"],
  },
  sendTransfer: {
    ...HOLDER,
    given: async (user) => ({
      fromSubaccountId: user.subaccountId,
      toSubaccountId: (await user.post("/subaccounts", { name: "Hedge" })).id,
      asset: "USDT",
      amount: "20",
    }),
    read: listed("/transfers", "amount"),
    after: ["20"],
  },
  sendStake: {
    ...HOLDER,
    given: () => ({ amount: "100" }),
    read: staked,
    after: "100",
  },
  sendUnstake: {
    ...HOLDER,
    given: (user) =>
      user.post("/stake", { amount: "500" }).then(() => ({ amount: "100" })),
    read: staked,
    after: "400",
  },
};
