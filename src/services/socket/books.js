import { parseUnits } from "@tare/rules";

import { createKeyedStore } from "../keyedStore";
import { resubscribe, subscribe } from "./connection";
import { createPainter } from "./painter";

/** Each symbol's last painted `{ bids, asks }`: `[price, size]` strings, best first. */
export const books = createKeyedStore();

const replicas = new Map();

const lowestFirst = (a, b) => (a.priceUnits < b.priceUnits ? -1 : 1);

const levelsOf = (side) =>
  [...side.values()].sort(lowestFirst).map(({ level }) => level);

const paint = createPainter((symbol) => {
  const { bids, asks } = replicas.get(symbol);
  books.set(symbol, { bids: levelsOf(bids).reverse(), asks: levelsOf(asks) });
});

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
  let awaitsSnapshot = true;

  function onSnapshot(snapshot) {
    const { epoch } = snapshot;
    awaitsSnapshot = false;
    replicas.set(symbol, { epoch, bids: new Map(), asks: new Map() });
    apply(symbol, snapshot);
  }

  function onDelta(delta) {
    if (awaitsSnapshot) return;
    const { epoch, seq } = replicas.get(symbol);

    if (delta.epoch !== epoch || delta.seq > seq + 1) {
      awaitsSnapshot = true;
      resubscribe(channel);
    } else if (delta.seq === seq + 1) {
      apply(symbol, delta);
    }
  }

  return subscribe(channel, {
    onMessage: (message) =>
      message.type === "snapshot" ? onSnapshot(message) : onDelta(message),
  });
}
