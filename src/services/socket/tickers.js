import { SECOND_MS } from "@tare/rules";

import { connectionChanged, store } from "../../store";
import { createKeyedStore } from "../keyedStore";
import { readStored, writeStored } from "../storage";
import { throttle } from "../throttle";
import { subscribe } from "./connection";
import { createPainter } from "./painter";

const STORED_NAME = "tickers";
const STALE_AFTER_MS = 30 * SECOND_MS;
const SNAPSHOT_INTERVAL_MS = 5 * SECOND_MS;

// Time for a first message, so that the banner does not flash whenever the app opens.
const CONNECT_GRACE_MS = 2 * SECOND_MS;

/** Each symbol's ticker, and under `ALL_SYMBOLS` a slower snapshot of them all. */
export const tickers = createKeyedStore();
export const ALL_SYMBOLS = Symbol("all symbols");

const latest = new Map();
let receivedAtMs = 0;
let staleTimer = null;

const paint = createPainter((symbol) =>
  tickers.set(symbol, latest.get(symbol)),
);

const publishSnapshot = () =>
  tickers.set(ALL_SYMBOLS, Object.fromEntries(latest));

// The only work that grows with the number of markets, so it is not done per tick.
const takeSnapshot = throttle(() => {
  publishSnapshot();
  writeStored(STORED_NAME, { receivedAtMs, items: [...latest.values()] });
}, SNAPSHOT_INTERVAL_MS);

function accept(items) {
  for (const item of items) latest.set(item.symbol, item);
  paint(items.map((item) => item.symbol));
}

function setStale(arePricesStale) {
  // Even an action that changes nothing would run through every reducer.
  if (store.getState().connection.arePricesStale === arePricesStale) return;
  store.dispatch(connectionChanged({ arePricesStale }));
}

function markStaleIn(delayMs) {
  clearTimeout(staleTimer);
  staleTimer = setTimeout(() => setStale(true), delayMs);
}

function onMessage({ items }) {
  receivedAtMs = Date.now();
  accept(items);
  takeSnapshot();

  setStale(false);
  markStaleIn(STALE_AFTER_MS);
}

export async function restoreTickers() {
  const stored = await readStored(STORED_NAME);
  if (!stored) return;

  receivedAtMs = stored.receivedAtMs;
  accept(stored.items);
  publishSnapshot();
}

export function followTickers() {
  // The phone's clock may have been set back since the snapshot.
  const ageMs = Math.abs(Date.now() - receivedAtMs);
  markStaleIn(Math.max(STALE_AFTER_MS - ageMs, CONNECT_GRACE_MS));

  const unsubscribe = subscribe("ticker", { onMessage });

  return () => {
    clearTimeout(staleTimer);
    unsubscribe();
    takeSnapshot.flush();
  };
}
