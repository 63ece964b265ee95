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

  const network = firstNetworkOf(sandbox, "USDT");
  const toOwnWallet = () => ({
    network,
    address: OUTSIDE_ADDRESSES[network],
    twoFactorCode: authenticatorCode(user.twoFactorSecret, sandbox.clock.now()),
  });

  /** `factor` times the price, on the market's tick. */
  const priceOf = (asset, factor = 1) =>
    formatUnits(
      roundDownTo(
        scale(parseUnits(sandbox.market.prices[asset]), factor),
        parseUnits(findAsset(asset).market.tick),
      ),
    );

  /** An order worth `usd`: at market, or a limit order at `priceFactor` times the price. */
  function order(side, mode, asset, usd, { priceFactor, ...more } = {}) {
    const price = priceOf(asset, priceFactor);

    return api.post("/orders", {
      subaccountId: user.subaccountId,
      symbol: symbolOf(mode === "perp" ? "perp" : "spot", asset),
      mode,
      side,
      quantity: quantityWorth(findAsset(asset), usd, parseUnits(price)),
      ...(priceFactor ? { type: "limit", price } : { type: "market" }),
      ...more,
    });
  }

  const setAlert = (asset, priceFactor) =>
    api.post("/alerts", {
      symbol: symbolOf("spot", asset),
      price: priceOf(asset, priceFactor),
    });

  const saveOwnWallet = (name) =>
    api.post("/address-book", { name, ...toOwnWallet() });

  async function withdraw(usdt) {
    await api.post("/withdrawals", {
      subaccountId: user.subaccountId,
      asset: "USDT",
      amount: usdt,
      ...toOwnWallet(),
    });
    await catchUpWithCustody(sandbox);
  }

  return { ...user, ...api, priceOf, order, setAlert, saveOwnWallet, withdraw };
}
