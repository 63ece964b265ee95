import { SECOND_MS } from "@tare/rules";
import difference from "lodash/difference";
import throttle from "lodash/throttle";

import { setConnection } from "../../store";
import { serverNow, syncServerTime } from "../api/serverTime";
import { createKeyedStore } from "../keyedStore";
import { readStored, writeStored } from "../storage";
import { askIfConnected, reconnectLater, subscribe } from "./connection";
import { createPainter } from "./painter";
import { createWatchlist } from "./watchlist";

const STORED_NAME = "tickers";
const SAVE_INTERVAL_MS = 5 * SECOND_MS;

// The server promises a message every 5 s, so silence gives away a dead link that looks open.
const LIVE_FOR_MS = 7 * SECOND_MS;
const RECONNECT_AFTER_MS = 15 * SECOND_MS;
const STALE_AFTER_MS = 30 * SECOND_MS;

// Time for a first message, so that the banner does not flash whenever the app opens.
const CONNECT_GRACE_MS = 2 * SECOND_MS;

/**
 * Each symbol's ticker, and under `ALL_SYMBOLS` a slower snapshot of them all. A ticker `isWatched` while the server
 * sends its every change. Any other is as it was last heard, and its price is from `heardAtMs`.
 */
export const tickers = createKeyedStore();
export const ALL_SYMBOLS = Symbol("all symbols");

const latest = new Map();
const timers = new Map();
let receivedAtMs = 0;
let watched = [];

// Of a market that has just been listed there may be only a summary, which is enough to rank it and no more.
function paintNow(symbols) {
  const whole = symbols.filter((symbol) => latest.get(symbol).ts);

  tickers.setAll(whole.map((symbol) => [symbol, latest.get(symbol)]));
}

const paint = createPainter(paintNow);
const symbolOf = ({ symbol }) => symbol;

// These two grow with the number of markets, so they are not done per tick.
const publishSnapshot = () =>
  tickers.set(ALL_SYMBOLS, Object.fromEntries(latest));
const save = () =>
  writeStored(STORED_NAME, { receivedAtMs, items: [...latest.values()] });

const saveSoon = throttle(save, SAVE_INTERVAL_MS);
const syncServerTimeSoon = throttle(syncServerTime, SECOND_MS, {
  trailing: false,
});

const change = (symbol, changes) =>
  latest.set(symbol, { ...latest.get(symbol), ...changes });

function accept(items, notes = { heardAtMs: Date.now() }) {
  for (const item of items) change(item.symbol, { ...item, ...notes });
  paint(items.map(symbolOf));
}

export const isPriceOld = ({ isWatched, heardAtMs = 0 }) =>
  !isWatched && Math.abs(Date.now() - heardAtMs) > LIVE_FOR_MS;

/** No summary renews a mark, so it may be as old as the socket. */
export const isMarkOld = ({ isWatched, ts }) =>
  !isWatched && serverNow() - Date.parse(ts) > LIVE_FOR_MS;

function askForWatched() {
  askIfConnected("watch", { symbols: watched }, ({ items }) => {
    for (const item of items) {
      const isWatched = watched.includes(item.symbol);

      change(item.symbol, { ...item, isWatched, heardAtMs: Date.now() });
    }
    paintNow(items.map(symbolOf));
  });
}

const watchlist = createWatchlist(() => {
  const before = watched;
  watched = watchlist.symbols();

  const dropped = difference(before, watched);
  const silenced = dropped.filter((symbol) => latest.get(symbol)?.isWatched);
  for (const symbol of silenced)
    change(symbol, { isWatched: false, heardAtMs: receivedAtMs });
  paintNow(silenced);

  if (dropped.length > 0 || watched.length > before.length) askForWatched();
});

/** Has the server send this market's ticks, until the function that it gives is called. */
export const followTicker = watchlist.watch;

function onSummary({ items }) {
  accept(items);
  publishSnapshot();
}

/** Keeps the price, change and volume of every market a few seconds old at most, which is enough to rank them. */
export const followSummary = () =>
  subscribe("summary", { onMessage: onSummary });

const markSilent = () => setConnection("arePricesLive", false);
const markStale = () => setConnection("arePricesStale", true);

function putOff(action, delayMs) {
  clearTimeout(timers.get(action));
  timers.set(action, setTimeout(action, delayMs));
}

function onMessage({ items, ts }) {
  accept(items);

  // A choked link goes on delivering, ever later. What comes late counts as silence.
  const ageMs = serverNow() - Date.parse(ts);
  if (ageMs > LIVE_FOR_MS) return;
  if (ageMs < -LIVE_FOR_MS) syncServerTimeSoon();

  receivedAtMs = Date.now();
  saveSoon();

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
  accept(stored.items, { isWatched: false });
  publishSnapshot();
}

export function followTickers() {
  // The phone's clock may have been set back since the snapshot.
  const ageMs = Math.abs(Date.now() - receivedAtMs);
  putOff(markStale, Math.max(STALE_AFTER_MS - ageMs, CONNECT_GRACE_MS));

  const unsubscribe = subscribe("watchlist", {
    onMessage,
    onJoin() {
      putOff(reconnectLater, RECONNECT_AFTER_MS);
      askForWatched();
    },
    onLeave: markSilent,
  });

  return () => {
    timers.forEach((timer) => clearTimeout(timer));
    unsubscribe();
    saveSoon.cancel();
    save();
  };
}
