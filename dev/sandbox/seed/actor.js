import { formatUnits, parseUnits, roundDownTo, symbolOf } from "@tare/rules";
import { authenticatorCode } from "../../support/customer.js";
import { lastingClient } from "../clients.js";
import { catchUpWithCustody, firstNetworkOf } from "../custody.js";
import { findAsset } from "../listings.js";
import { quantityWorth } from "../market/book.js";
import { scale } from "../market/chance.js";
import { createUser } from "../users.js";

const OUTSIDE_ADDRESSES = {
  tron: "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
  ethereum: "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed",
};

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

  async function withdraw(usdt) {
    const network = firstNetworkOf(sandbox, "USDT");

    await api.post("/withdrawals", {
      subaccountId: user.subaccountId,
      asset: "USDT",
      network,
      address: OUTSIDE_ADDRESSES[network],
      amount: usdt,
      twoFactorCode: authenticatorCode(
        user.twoFactorSecret,
        sandbox.clock.now(),
      ),
    });
    await catchUpWithCustody(sandbox);
  }

  return { ...user, ...api, order, withdraw };
}
