import { parseUnits } from "@tare/rules";

import { createKeyedStore } from "../keyedStore";
import { resubscribe, subscribe } from "./connection";
import { createPainter } from "./painter";

/** Each symbol's last painted `{ bids, asks, isLive }`. Levels are `[price, size]` strings, best first. */
export const books = createKeyedStore();

const replicas = new Map();

const lowestFirst = (a, b) => (a.priceUnits < b.priceUnits ? -1 : 1);

const levelsOf = (side) =>
  [...side.values()].sort(lowestFirst).map(({ level }) => level);

function paintNow(symbol) {
  const { bids, asks, isLive } = replicas.get(symbol);

  books.set(symbol, {
    bids: levelsOf(bids).reverse(),
    asks: levelsOf(asks),
    isLive,
  });
}

const paint = createPainter((symbols) => symbols.forEach(paintNow));

function applyLevels(side, levels) {
  for (const level of levels) {
    const [price, size] = level;

    if (size === "0") side.delete(price);
    else side.set(price, { level, priceUnits: parseUnits(price) });
  }
}

function apply(symbol, { seq, bids, asks }) {
  const replica = replicas.get(symbol);
  replica.seq = seq;
  applyLevels(replica.bids, bids);
  applyLevels(replica.asks, asks);

  paint([symbol]);
}

export function followBook(symbol) {
  const channel = `book:${symbol}`;

  function onSnapshot(snapshot) {
    replicas.set(symbol, {
      epoch: snapshot.epoch,
      bids: new Map(),
      asks: new Map(),
      isLive: true,
    });
    apply(symbol, snapshot);
  }

  // The book stays on screen until the next snapshot, but nothing is priced from it.
  function onLeave() {
    if (!replicas.has(symbol)) return;

    replicas.get(symbol).isLive = false;

    const painted = books.get(symbol);
    if (painted) books.set(symbol, { ...painted, isLive: false });
  }

  function onDelta(delta) {
    const { epoch, seq, isLive } = replicas.get(symbol) ?? {};
    if (!isLive) return;

    if (delta.epoch !== epoch || delta.seq > seq + 1) {
      resubscribe(channel);
    } else if (delta.seq === seq + 1) {
      apply(symbol, delta);
    }
  }

  return subscribe(channel, {
    onLeave,
    onMessage: (message) =>
      message.type === "snapshot" ? onSnapshot(message) : onDelta(message),
  });
}
