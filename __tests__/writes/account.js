import { IDENTITY } from "../../dev/support/customer";
import { listed, ofMe, signsIn, withCode } from "./steps";

const NAMING = { read: listed("/subaccounts", "name") };
const KEYS = { user: { twoFactor: true }, read: listed("/api-keys", "name") };

const ALERT = { symbol: "SPOT_SOL_USDT", price: "110" };
const ALERTS = { read: listed("/alerts", "price") };

const addHedge = (user) => user.post("/subaccounts", { name: "Hedge" });

const keyOf = (user) =>
  withCode(user, {
    subaccountId: user.subaccountId,
    name: "Bot",
    scopes: ["read"],
  });

const tablets = async (user) =>
  (await user.get("/sessions")).items.filter(
    ({ device }) => device.name === "Tablet",
  );

export const ACCOUNT_WRITES = {
  createSubaccount: {
    ...NAMING,
    given: () => ({ name: "Hedge" }),
    after: ["Main", "Hedge"],
  },
  renameSubaccount: {
    ...NAMING,
    given: (user) => ({ id: user.subaccountId, name: "Savings" }),
    after: ["Savings"],
  },
  deleteSubaccount: { ...NAMING, given: addHedge, after: ["Main"] },
  createApiKey: {
    ...KEYS,
    given: keyOf,
    after: ["Bot"],
    answer: { secret: expect.any(String) },
  },
  deleteApiKey: {
    ...KEYS,
    given: async (user) => user.post("/api-keys", await keyOf(user)()),
    after: [],
  },
  setAlert: { ...ALERTS, given: () => ALERT, after: ["110"] },
  deleteAlert: {
    ...ALERTS,
    given: (user) => user.post("/alerts", ALERT),
    after: [],
  },
  signOutSession: {
    async given(user, sandbox) {
      await signsIn({ device: { name: "Tablet" } })(user, sandbox);
      return (await tablets(user))[0];
    },
    read: async (user) => (await tablets(user)).length,
    after: 0,
  },
  submitIdentity: {
    given: () => IDENTITY,
    read: ofMe("kycStatus"),
    after: "pending",
  },
  setPhrase: {
    given: ({ password }) => ({ password, phrase: "Blue kettle" }),
    read: ofMe("hasAntiPhishingPhrase"),
    after: true,
  },
  lockAccount: {
    given: () => ({}),
    read: signsIn(),
    after: false,
    endsSession: "account_locked",
  },
  closeAccount: {
    given: ({ password }) => ({ password }),
    read: signsIn(),
    after: false,
    endsSession: "account_closed",
  },
  changeNotifications: {
    isRepeatable: true,
    given: () => ({ fills: { inApp: false } }),
    read: async (user) => (await user.get("/me")).notifications.fills.inApp,
    after: false,
  },
  finishOnboarding: {
    isRepeatable: true,
    read: ofMe("onboardingDone"),
    after: true,
  },
};
