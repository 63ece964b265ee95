import { DAY_MS, HOUR_MS } from "@tare/rules";
import { createActor } from "./actor.js";
import { fillQueues, washTrade } from "./queues.js";

export const STORY_MS = 4 * DAY_MS;

const FAVOURITES = ["SPOT_BTC_USDT", "PERP_ETH_USDT", "SPOT_SOL_USDT"];

const LOGINS = {
  newcomer: {
    email: "newcomer@example.com",
    shows: "No funds yet, and the checklist",
  },
  trader: {
    email: "trader@example.com",
    shows: "Positions with stops, alerts, limits and history",
  },
  staker: {
    email: "staker@example.com",
    shows: "Tier 2, rewards, invitees and a weekly buy; has 2FA",
  },
};

async function createCast(sandbox) {
  const staker = await createActor(sandbox, {
    email: LOGINS.staker.email,
    balances: { USDT: "30000", TARE: "15000" },
    kyc: true,
    twoFactor: true,
  });
  const { referralCode } = staker;
  const trader = await createActor(sandbox, {
    email: LOGINS.trader.email,
    balances: { USDT: "40000", BTC: "0.12", TARE: "2000" },
    kyc: true,
    referralCode,
  });

  return { staker, trader, referralCode };
}

async function positionPath(trader, symbol) {
  const { items } = await trader.get(
    `/positions?state=open&subaccountId=${trader.subaccountId}`,
  );
  return `/positions/${items.find((position) => position.symbol === symbol).id}`;
}

async function setAsideSavings(trader) {
  const savings = await trader.post("/subaccounts", { name: "Long term" });

  await trader.post("/transfers", {
    fromSubaccountId: trader.subaccountId,
    toSubaccountId: savings.id,
    asset: "USDT",
    amount: "6000",
  });
  await trader.order("buy", "spot", "PAXG", 2500, { subaccountId: savings.id });
  await trader.put(`/subaccounts/${savings.id}/limits`, { maxLeverage: 2 });
}

/** The sale sets off a price alert, and leaves a balance too small for an order. */
async function tryLink(trader) {
  await trader.order("buy", "spot", "LINK", 900);
  await trader.setAlert("LINK");
  await trader.order("sell", "spot", "LINK", 896);
}

async function startSaving({ exchange }, staker) {
  const { subaccountId } = staker;

  await staker.post("/conversions", {
    subaccountId,
    from: "USDT",
    to: "TARE",
    amount: "250",
    minReceive: "1",
  });
  await staker.post("/recurring-buys", {
    subaccountId,
    asset: "BTC",
    amount: "100",
    frequency: "weekly",
  });
  await exchange.context.jobs.runNow("recurring-buys");
}

async function leaveOrders(trader) {
  await trader.order("buy", "spot", "BTC", 1500, {
    priceFactor: 0.96,
    takeProfit: trader.priceOf("BTC", 1.08),
    stopLoss: trader.priceOf("BTC", 0.92),
  });
  await trader.order("sell", "spot", "ETH", 1200, { priceFactor: 1.06 });
  await trader.post(`${await positionPath(trader, "PERP_BTC_USDT")}/stops`, {
    type: "trailing_stop",
    trailDelta: "4",
  });

  // An alert takes its direction from the market's last trade, which would be days old.
  await trader.order("buy", "spot", "BTC", 500);
  for (const factor of [1.05, 0.94]) await trader.setAlert("BTC", factor);
}

/** Gives the test logins a past, through the public API. `goTo(ms)` moves clock and prices to that long before today. */
export async function playStory(sandbox, goTo) {
  await goTo(STORY_MS);
  const { staker, trader, referralCode } = await createCast(sandbox);
  await staker.post("/stake", { amount: "12500" });
  await staker.saveOwnWallet("Hardware wallet");
  await staker.order("buy", "spot", "BTC", 9000);
  await trader.put(`/subaccounts/${trader.subaccountId}/limits`, {
    dailyLoss: "3000",
  });
  await trader.order("buy", "spot", "ETH", 5200);
  await trader.order("buy", "perp", "SOL", 4000, { leverage: 2 });

  await goTo(2 * DAY_MS + 5 * HOUR_MS);
  await staker.order("buy", "spot", "ETH", 7000);
  await staker.withdraw("750");
  await startSaving(sandbox, staker);
  await trader.post(`${await positionPath(trader, "PERP_SOL_USDT")}/close`);
  await setAsideSavings(trader);
  await washTrade(sandbox);

  await goTo(DAY_MS + HOUR_MS);
  for (const veteran of [staker, trader])
    await veteran.post("/notices/read", {});
  await staker.order("buy", "spot", "SOL", 4000);
  await staker.post("/unstake", { amount: "500" });
  await tryLink(trader);

  await goTo(3 * HOUR_MS);
  await trader.order("buy", "perp", "BTC", 16_000, { leverage: 10 });
  await trader.order("sell", "perp", "ETH", 6000, {
    leverage: 5,
    takeProfit: trader.priceOf("ETH", 0.85),
    stopLoss: trader.priceOf("ETH", 1.1),
  });
  await trader.order("buy", "margin", "SOL", 3000, { leverage: 3 });

  await goTo(0);
  await fillQueues(sandbox);
  await leaveOrders(trader);
  for (const symbol of FAVOURITES) await trader.put(`/favourites/${symbol}`);
  const newcomer = await createActor(sandbox, {
    email: LOGINS.newcomer.email,
    referralCode,
  });

  for (const veteran of [staker, trader])
    await veteran.patch("/me", { onboardingDone: true });
  for (const actor of [staker, trader, newcomer])
    await actor.post("/auth/logout");
  sandbox.memory.save({
    logins: [
      LOGINS.newcomer,
      LOGINS.trader,
      { ...LOGINS.staker, twoFactorSecret: staker.twoFactorSecret },
    ],
  });
}
