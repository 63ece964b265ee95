import { formatUnits, parseUnits, roundDownTo, symbolOf } from "@tare/rules";
import { lastingClient } from "../clients.js";
import { findAsset } from "../listings.js";
import { quantityWorth } from "../market/book.js";
import { scale } from "../market/chance.js";
import { createUser } from "../users.js";

/** A new user, as an API client that stays signed in while the days go by. */
export async function createActor(sandbox, options) {
  const user = await createUser(sandbox, options);
  let { refreshToken } = user;

  async function refresh() {
    const tokens = await sandbox.api.post("/auth/refresh", { refreshToken });
    refreshToken = tokens.refreshToken;
    return tokens;
  }
  const api = lastingClient(sandbox, refresh);

  /** An order worth `usd`: at market, or a limit order at `priceFactor` times the price. */
  function order(side, mode, asset, usd, { priceFactor, ...more } = {}) {
    const coin = findAsset(asset);
    const price = roundDownTo(
      scale(parseUnits(sandbox.market.prices[asset]), priceFactor ?? 1),
      parseUnits(coin.market.tick),
    );

    return api.post("/orders", {
      subaccountId: user.subaccountId,
      symbol: symbolOf(mode === "perp" ? "perp" : "spot", asset),
      mode,
      side,
      quantity: quantityWorth(coin, usd, price),
      ...(priceFactor
        ? { type: "limit", price: formatUnits(price) }
        : { type: "market" }),
      ...more,
    });
  }

  return { ...user, ...api, order };
}
