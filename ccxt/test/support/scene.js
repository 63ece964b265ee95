import { Tare } from "@tare/ccxt";
import { startBadLink } from "../../../dev/support/bad-link.js";
import {
  fund,
  listMarket,
  place,
  setIndex,
} from "../../../server/test/support/trading.js";
import { openExchange } from "../../../server/test/wallet/support.js";

/** One exchange for a file. Each `scene(t)` has a coin of its own at 100, and a new user with a `bot`. */
export async function openScenes(options) {
  const exchange = await openExchange(options);
  const rival = await exchange.addUser();
  let coinCount = 0;

  async function scene(t, { coin = `C${++coinCount}`, terms, ...config } = {}) {
    const ids = { spot: `SPOT_${coin}_USDT`, perp: `PERP_${coin}_USDT` };
    await listMarket(exchange, ids.spot, { maxLeverage: 5, ...terms });
    await listMarket(exchange, ids.perp, { maxLeverage: 20 });

    const user = await exchange.addUser({ twoFactor: true, kyc: true });
    const key = await exchange.createApiKey(user);
    for (const owner of [user, rival, "lending", "insurance"])
      await fund(exchange, owner, { USDT: "10000", [coin]: "100" });

    const setPrice = (price) => setIndex(exchange, { [coin]: price });
    await setPrice("100");

    const link = await startBadLink(exchange.url);
    const login = { url: link.url, apiKey: key.id, secret: key.secret };
    const bot = new Tare({ ...login, ...config });
    t.after(() => bot.close().finally(link.stop));

    return {
      bot,
      user,
      key,
      login,
      link,
      coin,
      ids,
      setPrice,
      spot: `${coin}/USDT`,
      swap: `${coin}/USDT:USDT`,

      /** Somebody else's order. */
      other: (side, quantity, price, mode = "spot") =>
        place(rival, side, quantity, price, { mode, symbol: ids[mode] }),
    };
  }

  return { exchange, scene };
}

/** Calls `watch()` until what it gives passes the test. */
export async function watchUntil(watch, passes) {
  for (;;) {
    const news = await watch();
    if (passes(news)) return news;
  }
}

export const fieldOf = (items, name) => items.map((item) => item[name]);
