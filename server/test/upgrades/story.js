// Leaves an exchange with something of every kind in it, much of it half done.

import { DAY_MS, HOUR_MS } from "@tare/rules";
import { IDENTITY, mailedCode, PASSWORD } from "../support/index.js";
import {
  listMarket,
  listSolMarkets,
  orderOf,
  place,
  setIndex,
  SPOT,
} from "../support/trading.js";
import {
  createHolder,
  createWithdrawer,
  depositAddress,
  fundHouse,
  listAssets,
  syncCustody,
  withdraw,
  withdrawalOf,
} from "../wallet/support.js";

const FUNDS = { USDT: "100000", SOL: "500" };
const PERP_10X = { mode: "perp", leverage: 10 };

async function openForBusiness(exchange) {
  await listAssets(exchange);
  await listSolMarkets(exchange);
  await listMarket(exchange, "SPOT_TARE_USDT", { listingPrice: "0.25" });
  await exchange.operator.put("/admin/settings/stakingApr", { value: "0.07" });

  await fundHouse(exchange, "lending", FUNDS);
  await fundHouse(exchange, "insurance", { USDT: "5000" });
  // Enough for the first day's rewards alone.
  await fundHouse(exchange, "rewards", { TARE: "3", USDT: "1" });
  await setIndex(exchange, { SOL: "100" });
}

async function createCast(exchange) {
  const staker = await createWithdrawer(exchange, FUNDS, {
    email: "staker@example.com",
    staked: "12000",
  });
  const trader = await createHolder(exchange, FUNDS, {
    email: "trader@example.com",
    referralCode: staker.referralCode,
  });
  const dealer = await createHolder(exchange, FUNDS, {
    email: "dealer@example.com",
  });

  return { staker, trader, dealer };
}

async function buyFrom(dealer, buyer, quantity, price, terms = {}) {
  await place(
    dealer,
    "sell",
    quantity,
    price,
    terms.mode === "perp" && { mode: "perp" },
  );
  return place(buyer, "buy", quantity, price, terms);
}

async function openPosition(user, mode) {
  const { items } = await user.get(
    `/positions?subaccountId=${user.subaccountId}`,
  );
  return items.find((position) => position.mode === mode);
}

/** The perpetual is sold in the book. The margin long finds no bid, and stays with the insurance account. */
async function liquidate(exchange, { trader, dealer }) {
  await buyFrom(dealer, trader, "4", "100", { mode: "margin", leverage: 5 });
  await buyFrom(dealer, trader, "3", "100", { mode: "perp", leverage: 5 });
  await place(dealer, "buy", "3", "80.2", { mode: "perp" });
  await setIndex(exchange, { SOL: "80" });
}

async function letTimePass(exchange, durationMs) {
  exchange.clock.advance(durationMs);
  await setIndex(exchange, { SOL: "80" });
  await exchange.runDueWork();
}

async function leavePositions(exchange, { trader, dealer }) {
  await buyFrom(dealer, trader, "10", "80", PERP_10X);
  await buyFrom(dealer, trader, "6", "80", { mode: "margin", leverage: 3 });
  await letTimePass(exchange, 9 * HOUR_MS);

  const perp = await openPosition(trader, "perp");
  await place(dealer, "buy", "2", "80.5", { mode: "perp" });
  await trader.post(`/positions/${perp.id}/close`, { quantity: "2" });
  await trader.post(`/positions/${perp.id}/stops`, {
    type: "trailing_stop",
    trailDelta: "5",
  });

  const margin = await openPosition(trader, "margin");
  await trader.post(`/positions/${margin.id}/stops`, {
    type: "stop",
    triggerPrice: "60",
  });
}

/** The trailing stop is left with a peak of 82, and so a trigger of 77.9. */
async function raiseThePeak(exchange, { staker, dealer }) {
  for (const price of ["82", "80"]) {
    await setIndex(exchange, { SOL: price });
    await buyFrom(dealer, staker, "1", price, PERP_10X);
  }
}

async function leaveOrders({ staker, trader, dealer }) {
  const cancelled = await place(trader, "buy", "1", "50");
  await trader.delete(`/orders/${cancelled.id}`);
  await place(trader, "buy", "1", "51", { timeInForce: "ioc" });

  await place(dealer, "sell", "5", "81");
  await place(staker, "buy", "2", "81");
  await place(trader, "buy", "2", "55", { mode: "margin", leverage: 3 });
  await place(trader, "buy", "1", "60", PERP_10X);
  await place(trader, "sell", "3", null, { type: "stop", triggerPrice: "65" });
}

async function leaveAccounts(exchange, { trader }) {
  await trader.put(`/favourites/${SPOT}`);
  await trader.patch("/me", { notifications: { funds: { mail: false } } });
  await trader.post("/kyc", IDENTITY);

  const leaver = await exchange.createUser({ kyc: true });
  await leaver.delete("/me", { password: PASSWORD });
}

async function leaveDeposits(exchange, { trader }) {
  const { custodian } = exchange;
  const [bitcoin, xrp] = [
    await depositAddress(trader, "BTC"),
    await depositAddress(trader, "XRP"),
  ];

  custodian.deposit({ ...bitcoin, amount: "0.5", blocksToConfirm: 1 });
  custodian.deposit({ ...xrp, memo: null, amount: "30" });
  custodian.emit("deposit.updated", { amount: "many" });
  await syncCustody(exchange);
}

/** One has completed, one failed, one waits for review, and the custodian has paid the last without a word. */
async function leaveWithdrawals(exchange, { staker }) {
  const { custodian } = exchange;

  for (const mode of ["complete", "fail"]) {
    custodian.setWithdrawalMode(mode);
    await withdraw(staker, "100");
    await syncCustody(exchange);
  }
  await withdraw(staker, "60000");

  custodian.setWithdrawalMode("hang");
  custodian.intercept((request, response, next) => {
    if (request.method === "PUT") response.json = () => response.destroy();
    next();
  });
  const repeatable = await sendWithKey(
    staker,
    "/withdrawals",
    withdrawalOf(staker, "750"),
  );
  await syncCustody(exchange);
  return repeatable;
}

/** A write whose answer may have been lost, so that its sender repeats it after the upgrade. */
async function sendWithKey(user, path, body) {
  const idempotencyKey = `before the upgrade: ${path}`;
  const answer = await user.post(path, body, { idempotencyKey });

  return { email: user.email, path, body, idempotencyKey, answer };
}

async function leaveRepeatableWrites({ trader }) {
  const savings = await trader.post("/subaccounts", { name: "Épargne" });

  return [
    await sendWithKey(trader, "/orders", orderOf(trader, "buy", "1", "52")),
    await sendWithKey(trader, "/orders/batch", {
      place: [
        orderOf(trader, "buy", "1", "53"),
        orderOf(trader, "buy", "0.001", "53"),
      ],
    }),
    await sendWithKey(trader, "/transfers", {
      fromSubaccountId: trader.subaccountId,
      toSubaccountId: savings.id,
      asset: "USDT",
      amount: "6000",
    }),
  ];
}

async function leaveSignUp(exchange) {
  const credentials = { email: "newcomer@example.com", password: PASSWORD };
  await exchange.api.post("/auth/signup", { ...credentials, country: "PT" });

  return {
    ...credentials,
    code: await mailedCode(exchange, credentials.email),
  };
}

/** With the mail server down and the jobs stopped, a stop fills, another is rejected, and a code is asked for. */
async function leaveUnsentNews(exchange, { staker, trader, dealer }) {
  await exchange.mailCatcher.stop();
  await exchange.context.jobs.stop();

  const stop = { type: "stop", triggerPrice: "80.5" };
  await place(trader, "sell", "1", null, stop);
  await place(staker, "sell", "1", "70", stop);
  await place(dealer, "buy", "2", "80.5");
  await place(staker, "sell", "1", "80.5");

  await exchange.api.post("/auth/password/forgot", { email: dealer.email });
}

/** Gives the `cast` as API clients, and what only they know: a `key`, a `signUp` and `repeatable` writes. */
export async function playStory(exchange) {
  await openForBusiness(exchange);
  const cast = await createCast(exchange);
  const { staker, trader, dealer } = cast;

  await buyFrom(dealer, staker, "20", "100");
  await buyFrom(dealer, trader, "5", "100");
  await liquidate(exchange, cast);
  await letTimePass(exchange, 3 * DAY_MS);

  await staker.post("/unstake", { amount: "500" });
  await leavePositions(exchange, cast);
  await raiseThePeak(exchange, cast);
  await leaveOrders(cast);
  await leaveAccounts(exchange, cast);
  await leaveDeposits(exchange, cast);

  const { id: keyId, secret } = await exchange.createApiKey(staker);
  const repeatable = [
    ...(await leaveRepeatableWrites(cast)),
    await leaveWithdrawals(exchange, cast),
  ];
  const signUp = await leaveSignUp(exchange);
  await exchange.runDueWork();
  await leaveUnsentNews(exchange, cast);

  return { cast, key: { keyId, secret }, signUp, repeatable };
}
