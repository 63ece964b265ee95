import { Server } from "socket.io";
import { Encoder, PacketType } from "socket.io-parser";
import { toRefusal } from "../http/index.js";
import {
  HANDSHAKE_TIMEOUT_MS,
  MAX_MESSAGE_BYTES,
  MAX_UNSENT_BYTES,
} from "./client.js";

export const SOCKET_IO_PATH = "/socket.io/";

const encoder = new Encoder();

/** socket.io's own broadcast would encode again for each slice, and look each socket up by its id. */
function encode(channel, message) {
  const [packet] = encoder.encode({
    type: PacketType.EVENT,
    nsp: "/",
    data: [channel, message],
  });

  return packet;
}

function cutOffIfSlow(connection, client) {
  let unsentBytes = 0;

  connection.on("drain", () => (unsentBytes = 0));
  connection.on("packetCreate", ({ data }) => {
    if (unsentBytes > MAX_UNSENT_BYTES) client.cutOff();
    unsentBytes += data?.length ?? 0;
  });
}

/** Its `socket` is there once the handshake has come. */
const linkOf = (connection) => ({
  socket: null,
  hasHandshake: true,
  reader: connection.request.socket,
  encode,
  write: (packet) => connection.send(packet),
  cutOff: () => connection.request.socket.destroy(),

  send(channel, message) {
    this.socket.emit(channel, message);
  },

  // A client reconnects by itself unless it is told to leave.
  close(cause) {
    if (cause === "signedOut") this.socket.disconnect();
    connection.close();
  },
});

function serveEvents(socket, receive) {
  socket.onAny((op, ...given) => {
    const acknowledge =
      typeof given.at(-1) === "function" ? given.pop() : () => {};
    const [data, key] = given;

    receive({
      read: () => ({ op, data, key }),
      answer: (answer) => acknowledge({ ok: true, ...answer }),
      refuse: (refusal) => acknowledge({ ok: false, ...refusal }),
    });
  });
}

/** Gives the function that opens a socket for an upgrade. */
export function serveSocketIo(httpServer, hub) {
  const { log, rateLimits } = hub.context;
  const clientOf = new WeakMap();
  const io = new Server(httpServer, {
    path: SOCKET_IO_PATH,
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });

  async function shakeHands(client, token) {
    await hub.awaitTurn();
    if (!token) return hub.admission.seat(client, client.caller);

    try {
      await hub.credentials.authenticate(client, token);
    } catch (error) {
      await rateLimits.spend("address", client.address);
      throw error;
    }
  }

  io.engine.on("connection", (connection) => {
    const client = hub.open(connection.request, linkOf(connection));

    clientOf.set(connection, client);
    cutOffIfSlow(connection, client);
    connection.once("close", () => client.noteClosed());
  });

  io.use((socket, next) => {
    const client = clientOf.get(socket.conn);

    client.link.socket = socket;
    client.inTurn(() =>
      shakeHands(client, socket.handshake.auth.token).then(next, (error) => {
        const data = toRefusal(error, log).toJSON();
        next(Object.assign(new Error(data.reason), { data }));
      }),
    );
  });

  io.on("connection", (socket) => {
    serveEvents(socket, hub.serveRequests(clientOf.get(socket.conn)));
    socket.on("disconnect", () => socket.conn.close());
  });

  return (request, connection, head) =>
    io.engine.handleUpgrade(request, connection, head);
}
