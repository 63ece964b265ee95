import { Server } from "socket.io";
import { TICK_SCRIPT } from "./fixtures/markets.js";
import { createTickers } from "./tickers.js";

/** `log` is given each subscription and its end, as in `subscribe ticker`. */
export function createSockets(httpServer, { routes, now, admit, log }) {
  let isOpen = true;
  let sendsSnapshots = true;
  let ticksPlayed = 0;

  const io = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    allowRequest: (request, decide) => decide(null, isOpen),
  });

  const tickers = createTickers(io, { routes, now });

  function firstMessageOf(channel) {
    if (channel.startsWith("book:"))
      return { type: "snapshot", ...routes["GET /book/:symbol"]() };
    return tickers.firstMessages[channel]?.();
  }

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      admit(token);
      next();
    } catch (refusal) {
      next(Object.assign(refusal, { data: refusal.body }));
    }
  });

  io.on("connection", (socket) => {
    socket.on("authenticate", (accessToken) =>
      log({ route: "authenticate", accessToken }),
    );

    socket.on("subscribe", (channel, acknowledge) => {
      log({ route: `subscribe ${channel}` });
      socket.join(channel);
      acknowledge?.({ ok: true });

      const message = firstMessageOf(channel);
      if (message && sendsSnapshots) socket.emit(channel, message);
    });

    socket.on("watch", ({ symbols }, acknowledge) => {
      const added = tickers.watch(socket, symbols);

      log({ route: "watch", symbols });
      acknowledge({ ok: true, ...added });
    });

    socket.on("unsubscribe", (channel, acknowledge) => {
      log({ route: `unsubscribe ${channel}` });
      socket.leave(channel);
      acknowledge?.({ ok: true });
    });
  });

  /** What is sent as `ticker` moves those markets, and reaches each socket that watches them. */
  function emit(channel, message) {
    if (channel === "ticker") tickers.move(message.items);
    else io.to(channel).emit(channel, message);
  }

  const switches = {
    emit,

    /** Plays the next tick of the script, which repeats. */
    tick() {
      emit("ticker", { items: TICK_SCRIPT[ticksPlayed % TICK_SCRIPT.length] });
      ticksPlayed += 1;
    },

    /** New subscribers get no first message, other than one sent with `emit`. */
    withholdSnapshots() {
      sendsSnapshots = false;
    },

    /** Drops every socket, and refuses new ones until `openSockets`. */
    closeSockets() {
      isOpen = false;
      io.disconnectSockets(true);
    },

    openSockets() {
      isOpen = true;
    },
  };

  function close() {
    tickers.stop();
    return io.close();
  }

  return { switches, close };
}
