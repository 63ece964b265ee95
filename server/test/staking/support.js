import { listMarket, listSolMarkets, place } from "../support/trading.js";
import { fundHouse, listed, openExchange } from "../wallet/support.js";

export const TOKEN_MARKET = "SPOT_TARE_USDT";

/** SOL's markets, TARE listed at 0.25, and a funded rewards account. */
export async function openStakingExchange({
  rewards = { TARE: "1000000", USDT: "1000" },
  ...options
} = {}) {
  const exchange = await openExchange(options);

  await listSolMarkets(exchange);
  await listMarket(exchange, TOKEN_MARKET, {
    tickSize: "0.0001",
    lotSize: "0.01",
    listingPrice: "0.25",
  });
  await fundHouse(exchange, "rewards", rewards);
  return exchange;
}

export async function runCreditsAt({ clock, context }, time) {
  clock.moveTo(time);
  await context.jobs.runNow("daily-credits");
}

/** The seller makes, and the buyer takes. */
export async function trade(seller, buyer, quantity, price, terms) {
  await place(seller, "sell", quantity, price, terms);
  await place(buyer, "buy", quantity, price, terms);
}

export const rewardsOf = (user, kind) =>
  listed(user, `/rewards?kind=${kind}`, "date", "amount", "status");
