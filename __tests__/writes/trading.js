const SPOT = "SPOT_SOL_USDT";
const PERP = "PERP_SOL_USDT";

const TRADER = { user: { balances: { USDT: "1000" } } };
const BID = { symbol: SPOT, side: "buy", quantity: "1", price: "97" };

const listed = (path, field) => async (user) => {
  const { items } = await user.get(
    `${path}?subaccountId=${user.subaccountId}&state=open`,
  );
  return items.map((item) => item[field]);
};

/** A long of 1 SOL at 100, with a margin of 10. Gives its id. */
async function openLong(user, sandbox) {
  const maker = await sandbox.createUser(TRADER.user);
  const order = { symbol: PERP, quantity: "1", price: "100", leverage: 10 };
  await maker.order({ ...order, side: "sell" });
  await user.order({ ...order, side: "buy" });

  const [id] = await listed("/positions", "id")(user);
  return { id, maker };
}

const STARRING = {
  isRepeatable: true,
  read: async (user) =>
    (await user.get("/favourites")).items.map(({ symbol }) => symbol),
};

export const TRADING_WRITES = {
  placeOrder: {
    ...TRADER,
    given: ({ subaccountId }) => ({
      ...BID,
      subaccountId,
      mode: "spot",
      type: "limit",
    }),
    read: listed("/orders", "price"),
    after: ["97"],
  },
  cancelOrder: {
    ...TRADER,
    given: async (user) => (await user.order(BID)).id,
    read: listed("/orders", "price"),
    after: [],
  },
  cancelAllOrders: {
    ...TRADER,
    async given(user) {
      const { subaccountId } = await user.order(BID);
      return { subaccountId, symbol: SPOT, keepStops: true };
    },
    read: listed("/orders", "price"),
    after: [],
  },
  saveLimits: {
    given: ({ subaccountId }) => ({ subaccountId, dailyLoss: "50" }),
    read: async (user) =>
      (await user.get(`/subaccounts/${user.subaccountId}/limits`)).dailyLoss,
    after: "50",
  },
  editOrder: {
    ...TRADER,
    async given(user) {
      const { id } = await user.order({
        ...BID,
        type: "stop",
        triggerPrice: "97",
      });
      return { id, triggerPrice: "96" };
    },
    read: listed("/orders", "triggerPrice"),
    after: ["96"],
  },
  setStops: {
    ...TRADER,
    async given(user, sandbox) {
      const { id } = await openLong(user, sandbox);
      return { id, stopLoss: "95" };
    },
    read: listed("/orders", "triggerPrice"),
    after: ["95"],
  },
  changeMargin: {
    ...TRADER,
    async given(user, sandbox) {
      const { id } = await openLong(user, sandbox);
      return { id, amount: "5" };
    },
    read: listed("/positions", "margin"),
    after: ["15"],
  },
  closePosition: {
    ...TRADER,
    async given(user, sandbox) {
      const { id, maker } = await openLong(user, sandbox);
      await maker.order({ ...BID, symbol: PERP, price: "99", leverage: 10 });
      return { id, quantity: "0.25" };
    },
    read: listed("/positions", "size"),
    after: ["0.75"],
  },
  closePositions: {
    ...TRADER,
    async given(user, sandbox) {
      const { id, maker } = await openLong(user, sandbox);
      await maker.order({ ...BID, symbol: PERP, price: "99", leverage: 10 });
      return { positions: [{ id }] };
    },
    read: listed("/positions", "size"),
    after: [],
  },
  reversePosition: {
    ...TRADER,
    async given(user, sandbox) {
      const { id, maker } = await openLong(user, sandbox);
      await maker.order({ ...BID, symbol: PERP, price: "99", quantity: "4" });
      return { id, size: "1" };
    },
    read: listed("/positions", "side"),
    after: ["short"],
  },
  addFavourite: { ...STARRING, given: () => SPOT, after: [SPOT] },
  removeFavourite: {
    ...STARRING,
    given: (user) => user.put(`/favourites/${SPOT}`).then(() => SPOT),
    after: [],
  },
};
