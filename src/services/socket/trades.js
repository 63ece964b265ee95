import { createKeyedStore } from "../keyedStore";
import { subscribe } from "./connection";
import { createPainter } from "./painter";

const MAX_TRADES = 50;

/** Each symbol's latest trades from the socket, newest first. */
export const liveTrades = createKeyedStore();

const received = new Map();

const paint = createPainter((symbols) =>
  symbols.forEach((symbol) => liveTrades.set(symbol, received.get(symbol))),
);

/** The latest trades of two lists that may overlap, newest first. */
export function mergeTrades(newer = [], older = []) {
  const byId = new Map([...newer, ...older].map((trade) => [trade.id, trade]));

  return [...byId.values()]
    .sort((a, b) => Date.parse(b.ts) - Date.parse(a.ts))
    .slice(0, MAX_TRADES);
}

export const followTrades = (symbol) =>
  subscribe(`trades:${symbol}`, {
    onMessage({ items }) {
      received.set(symbol, mergeTrades(items, received.get(symbol)));
      paint([symbol]);
    },
  });
