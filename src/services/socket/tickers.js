import { SECOND_MS } from "@tare/rules";
import throttle from "lodash/throttle";

import { setConnection } from "../../store";
import { serverNow, syncServerTime } from "../api/serverTime";
import { createKeyedStore } from "../keyedStore";
import { readStored, writeStored } from "../storage";
import { reconnectLater, subscribe } from "./connection";
import { createPainter } from "./painter";

const STORED_NAME = "tickers";
const SNAPSHOT_INTERVAL_MS = 5 * SECOND_MS;

// The server promises a message every 5 s, so silence gives away a dead link that looks open.
const LIVE_FOR_MS = 7 * SECOND_MS;
const RECONNECT_AFTER_MS = 15 * SECOND_MS;
const STALE_AFTER_MS = 30 * SECOND_MS;

// Time for a first message, so that the banner does not flash whenever the app opens.
const CONNECT_GRACE_MS = 2 * SECOND_MS;

/** Each symbol's ticker, and under `ALL_SYMBOLS` a slower snapshot of them all. */
export const tickers = createKeyedStore();
export const ALL_SYMBOLS = Symbol("all symbols");

const latest = new Map();
const timers = new Map();
let receivedAtMs = 0;

const paint = createPainter((symbol) =>
  tickers.set(symbol, latest.get(symbol)),
);

const publishSnapshot = () =>
  tickers.set(ALL_SYMBOLS, Object.fromEntries(latest));

function takeSnapshot() {
  publishSnapshot();
  writeStored(STORED_NAME, { receivedAtMs, items: [...latest.values()] });
}

// The only work that grows with the number of markets, so it is not done per tick.
const takeSnapshotSoon = throttle(takeSnapshot, SNAPSHOT_INTERVAL_MS);
const syncServerTimeSoon = throttle(syncServerTime, SECOND_MS, {
  trailing: false,
});

function accept(items) {
  for (const item of items) latest.set(item.symbol, item);
  paint(items.map((item) => item.symbol));
}

const markSilent = () => setConnection("arePricesLive", false);
const markStale = () => setConnection("arePricesStale", true);

function putOff(action, delayMs) {
  clearTimeout(timers.get(action));
  timers.set(action, setTimeout(action, delayMs));
}

function onMessage({ items }) {
  accept(items);

  // A choked link goes on delivering, ever later. What comes late counts as silence.
  const ageMs = items.length > 0 ? serverNow() - Date.parse(items[0].ts) : 0;
  if (ageMs > LIVE_FOR_MS) return;
  if (ageMs < -LIVE_FOR_MS) syncServerTimeSoon();

  receivedAtMs = Date.now();
  takeSnapshotSoon();

  setConnection("arePricesLive", true);
  setConnection("arePricesStale", false);
  putOff(markSilent, LIVE_FOR_MS);
  putOff(reconnectLater, RECONNECT_AFTER_MS);
  putOff(markStale, STALE_AFTER_MS);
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
  putOff(markStale, Math.max(STALE_AFTER_MS - ageMs, CONNECT_GRACE_MS));

  const unsubscribe = subscribe("ticker", {
    onMessage,
    onJoin: () => putOff(reconnectLater, RECONNECT_AFTER_MS),
    onLeave: markSilent,
  });

  return () => {
    timers.forEach((timer) => clearTimeout(timer));
    unsubscribe();
    takeSnapshotSoon.cancel();
    takeSnapshot();
  };
}
