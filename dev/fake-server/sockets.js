import { clearInterval, setInterval } from "node:timers";
import { SECOND_MS } from "@tare/rules";
import { Server } from "socket.io";
import { TICK_SCRIPT } from "./fixtures/markets.js";

const HEARTBEAT_MS = 4 * SECOND_MS;

function firstMessageOf(channel, routes) {
  if (channel === "ticker") return routes["GET /tickers"]();
  if (channel.startsWith("book:"))
    return { type: "snapshot", ...routes["GET /book/:symbol"]() };
  return null;
}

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

  // The app does not trade on a tick that seems to have been long on its way.
  function stamp(channel, message) {
    if (channel !== "ticker") return message;

    const ts = new Date(now()).toISOString();
    return { items: message.items.map((item) => ({ ...item, ts })) };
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

      const message = firstMessageOf(channel, routes);
      if (message && sendsSnapshots)
        socket.emit(channel, stamp(channel, message));
    });

    socket.on("unsubscribe", (channel, acknowledge) => {
      log({ route: `unsubscribe ${channel}` });
      socket.leave(channel);
      acknowledge?.({ ok: true });
    });
  });

  function emit(channel, message) {
    io.to(channel).emit(channel, stamp(channel, message));
  }

  const heartbeat = setInterval(emit, HEARTBEAT_MS, "ticker", { items: [] });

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
    clearInterval(heartbeat);
    return io.close();
  }

  return { switches, close };
}
