import { clearInterval, setInterval } from "node:timers";
import { SECOND_MS } from "@tare/rules";

const HEARTBEAT_MS = 4 * SECOND_MS;

const summaryOf = ({ symbol, last, change24h, volume24h }) => ({
  symbol,
  last,
  change24h,
  volume24h,
});

/** The `watchlist` and `summary` channels. A market stands as in `GET /tickers` until it is moved. */
export function createTickers(io, { routes, now }) {
  let bySymbol;

  const known = () =>
    (bySymbol ??= new Map(
      routes["GET /tickers"]().items.map((item) => [item.symbol, item]),
    ));
  const all = () => [...known().values()];
  const watches = (socket, { symbol }) => socket.data.watched?.has(symbol);

  // The app does not trade on a tick that seems to have been long on its way.
  function stamp(items) {
    const ts = new Date(now()).toISOString();
    return { ts, items: items.map((item) => ({ ...item, ts })) };
  }

  function move(items) {
    for (const item of items) known().set(item.symbol, item);

    for (const socket of io.of("/").sockets.values()) {
      const own = items.filter((item) => watches(socket, item));
      if (socket.rooms.has("watchlist")) socket.emit("watchlist", stamp(own));
    }
  }

  function watch(socket, symbols) {
    const unwatched = all().filter((item) => !watches(socket, item));
    socket.data.watched = new Set(symbols);

    return stamp(unwatched.filter((item) => watches(socket, item)));
  }

  const firstMessages = {
    watchlist: () => stamp(all()),
    summary: () => ({ items: all().map(summaryOf) }),
  };

  const heartbeat = setInterval(() => {
    move([]);
    io.to("summary").emit("summary", firstMessages.summary());
  }, HEARTBEAT_MS);

  return { firstMessages, move, watch, stop: () => clearInterval(heartbeat) };
}
