// ccxt's own `binance` class, unmodified, with every address of its on loopback.

import { after } from "node:test";
import { startBadLink } from "../../../dev/support/bad-link.js";
import { startBinance } from "../support/binance.js";
import { openHome } from "../support/scene.js";

const { exchange, scene } = await openHome();
after(exchange.stop);

export { exchange };

export const UNHEDGED = ["2 at 99.87", "2 at 100.24"];
export const HEDGED = ["2 at 99.77", "2 at 100.34"];

export async function begin(t, { hasKeys, staleMs, market, ...options } = {}) {
  const home = await scene(t, options);
  const pair = `${home.coin}/USDT`;
  const binance = await startBinance([pair, `${home.coin}/USDC`, "USDC/USDT"]);
  t.after(binance.stop);

  const move = (bid, ask, symbol = pair) =>
    binance.setBook(symbol, [[bid, "50"]], [[ask, "50"]]);
  move("100", "100.1");

  const keys = hasKeys && binance.keys;
  const venues = { Binance: { ...binance.settings, keys, staleMs } };
  const hedges = () =>
    binance.orders.map(({ side, executedQty }) => `${side} ${executedQty}`);

  return {
    ...home,
    pair,
    binance,
    move,
    hedges,
    settings: home.settingsFor(venues, market),
  };
}

export async function linkToTare(t, { tare }) {
  const link = await startBadLink(tare.url);
  t.after(link.stop);

  return { link, tare: { ...tare, url: link.url } };
}
