import { listed } from "./steps";

const PAYER = { user: { balances: { USDT: "500" } } };
const CONVERSION = {
  from: "USDT",
  to: "ETH",
  amount: "31",
  minReceive: "0.01",
};

const CONVERTING = {
  ...PAYER,
  read: (user) =>
    listed(`/conversions?subaccountId=${user.subaccountId}`, "to")(user),
  after: ["ETH"],
};

async function offerEther(sandbox) {
  const maker = await sandbox.createUser({ balances: { ETH: "1" } });
  const ask = { side: "sell", quantity: "1", price: "3000" };

  await maker.order({ symbol: "SPOT_ETH_USDT", ...ask });
}

const BUYING = { ...PAYER, read: listed("/recurring-buys", "paused") };

const buyOf = ({ subaccountId }) => ({
  subaccountId,
  asset: "ETH",
  amount: "20",
  frequency: "weekly",
});
const startBuying = (user) => user.post("/recurring-buys", buyOf(user));

export const CONVERT_WRITES = {
  sendConversion: {
    ...CONVERTING,
    async given({ subaccountId }, sandbox) {
      await offerEther(sandbox);
      return { subaccountId, ...CONVERSION };
    },
  },
  sendConversions: {
    ...CONVERTING,
    async given({ subaccountId }, sandbox) {
      await offerEther(sandbox);
      return { subaccountId, conversions: [CONVERSION] };
    },
  },
  startRecurringBuy: { ...BUYING, given: buyOf, after: [false] },
  changeRecurringBuy: {
    ...BUYING,
    given: async (user) => ({ id: (await startBuying(user)).id, paused: true }),
    after: [true],
  },
  deleteRecurringBuy: { ...BUYING, given: startBuying, after: [] },
};
