import { lastingClient } from "../clients.js";
import { instrumentsOf } from "../listings.js";
import { quantityWorth } from "./book.js";
import { bellCurve, pick } from "./chance.js";

const TREND_FOLLOWING = 0.75;

/** Gives a function that has a simulated trader send a market order to each of a coin's markets. */
export function createTraders(sandbox) {
  const traders = sandbox.memory.saved.traders.map(({ key, subaccountId }) => ({
    subaccountId,
    api: lastingClient(sandbox, () => sandbox.api.post("/auth/token", key)),
  }));

  return async function trade(coin, price, isRising) {
    for (const { symbol, type } of instrumentsOf(coin)) {
      const { api, subaccountId } = pick(traders);
      const followsTrend = Math.random() < TREND_FOLLOWING;
      const order = {
        subaccountId,
        symbol,
        mode: type,
        type: "market",
        side: followsTrend === isRising ? "buy" : "sell",
        quantity: quantityWorth(
          coin,
          coin.activity.tradeUsd * Math.exp(bellCurve() - 0.5),
          price,
        ),
      };

      await api
        .post("/orders", order)
        .catch((err) =>
          sandbox.log.info({ err, symbol }, "Simulated order refused"),
        );
    }
  };
}
