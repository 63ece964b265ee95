import { after } from "node:test";
import {
  fund,
  orderOf,
  place,
  setIndex,
  startTrading,
} from "../../support/trading.js";

export const { exchange, ana, ben } = await startTrading({ after });

export const bid = (price = "96") => orderOf({}, "buy", "1", price);

export async function createBot(connect, options) {
  const user = await exchange.createUser({ twoFactor: true });
  await fund(exchange, user, { USDT: "100", SOL: "10" });
  const key = await exchange.createApiKey(user, options);

  return { user, key, ...(await connect(exchange, key)) };
}

export async function letTimePass(durationMs) {
  exchange.clock.advance(durationMs);
  await setIndex(exchange, { SOL: "100" });
}

export async function trade(quantity, price) {
  await place(ben, "sell", quantity, price);
  await place(ana, "buy", quantity, price);
}
