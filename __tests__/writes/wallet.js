import { listed, withCode } from "./steps";

const TRON = {
  network: "tron",
  address: "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
};

const HOLDER = {
  user: { balances: { USDT: "500", TARE: "500" }, kyc: true, twoFactor: true },
};

const staked = async (user) => (await user.get("/stake")).staked;

const withdrawalOf = (user, amount) =>
  withCode(user, {
    ...TRON,
    subaccountId: user.subaccountId,
    asset: "USDT",
    amount,
  });

const BOOK = { ...HOLDER, read: listed("/address-book", "name") };

const entryOf = (user) => withCode(user, { ...TRON, name: "Cold" });
const save = async (user) => user.post("/address-book", await entryOf(user)());

export const WALLET_WRITES = {
  sendWithdrawal: {
    ...HOLDER,
    given: (user) => withdrawalOf(user, "20"),
    read: listed("/withdrawals", "amount"),
    after: ["20"],
  },
  cancelWithdrawal: {
    user: { ...HOLDER.user, balances: { USDT: "70000" } },
    given: async (user) =>
      user.post("/withdrawals", await withdrawalOf(user, "60000")()),
    read: listed("/withdrawals", "reasonCode"),
    after: ["withdrawal_cancelled"],
  },
  saveAddress: { ...BOOK, given: entryOf, after: ["Cold"] },
  renameAddress: {
    ...BOOK,
    given: async (user) => ({ id: (await save(user)).id, name: "Safe" }),
    after: ["Safe"],
  },
  removeAddress: { ...BOOK, given: save, after: [] },
  setAllowlist: {
    ...HOLDER,
    async given(user) {
      await user.put("/allowlist", { enabled: true });
      return withCode(user, { enabled: false });
    },
    read: async (user) => Boolean((await user.get("/allowlist")).endsAt),
    after: true,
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
