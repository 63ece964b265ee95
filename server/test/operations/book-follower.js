import { stayConnected } from "../support/sockets.js";

/** Keeps a copy of a book with no more wit than to subscribe at each connection. `gaps` lists deltas out of turn. */
export function followBook(t, url, symbol) {
  const channel = `book:${symbol}`;
  const socket = stayConnected(t, url);

  const sides = { bids: new Map(), asks: new Map() };
  const gaps = [];
  let latest = {};

  socket.on("connect", () => socket.emit("subscribe", channel));
  socket.on(channel, (message) => {
    const { type, epoch, seq, ts } = message;
    const isNext = epoch === latest.epoch && seq === latest.seq + 1;
    if (type === "delta" && !isNext) gaps.push({ after: latest, epoch, seq });
    latest = { epoch, seq, ts };

    for (const [side, sizes] of Object.entries(sides)) {
      if (type === "snapshot") sizes.clear();

      for (const [price, size] of message[side]) {
        if (size === "0") sizes.delete(price);
        else sizes.set(price, size);
      }
    }
  });

  return {
    gaps,
    book: () => ({
      ...latest,
      bids: [...sides.bids].sort(([a], [b]) => b - a),
      asks: [...sides.asks].sort(([a], [b]) => a - b),
    }),
  };
}
