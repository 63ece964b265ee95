import { SECOND_MS } from "@tare/rules";
import { Server } from "socket.io";
import { createAdmission } from "./admission.js";
import { parser } from "./broadcast.js";
import { createCredentialWatch } from "./credentials.js";
import { createMarketChannels } from "./market-channels.js";
import { isProvider, providerHandlers } from "./providers.js";
import { serveRequests } from "./requests.js";
import { subscriptionHandlers } from "./subscriptions.js";
import { createUserChannels } from "./user-channels.js";

export const MAX_MESSAGE_BYTES = 32 * 1024;
const MAX_UNSENT_BYTES = 1024 * 1024;
const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;

// A polite close would wait for the very reader that has stopped.
const cutOff = (connection) => connection.request.socket.destroy();

function cutOffIfSlow(connection) {
  let unsentBytes = 0;

  connection.on("drain", () => (unsentBytes = 0));
  connection.on("packetCreate", ({ data }) => {
    if (unsentBytes > MAX_UNSENT_BYTES) cutOff(connection);
    unsentBytes += data?.length ?? 0;
  });
}

/** Serves socket.io on the HTTP server's port. */
export function serveRealtime(httpServer, context, features) {
  const { markets } = context;
  const admission = createAdmission(context);
  let isStopping = false;

  const io = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    parser,
    // A socket that opened after the others were closed would keep the server from ever stopping.
    allowRequest: (request, decide) =>
      decide(
        null,
        !isStopping && admission.hasRoom(request, io.engine.clientsCount),
      ),
  });

  const watchCredential = createCredentialWatch(context);
  const userChannels = createUserChannels(context, features);
  const marketChannels = createMarketChannels(context, io);

  const join = (channel, socket) =>
    userChannels.get(channel)?.(socket) ?? marketChannels.join(channel, socket);

  io.engine.on("connection", cutOffIfSlow).on("connection", admission.onOpened);
  io.use(admission.middleware);

  io.on("connection", (socket) => {
    const rateLimit = isProvider(socket.data.caller)
      ? "providerMessages"
      : "socketMessages";

    serveRequests(context, socket, rateLimit, {
      ...subscriptionHandlers(socket, join),
      ...providerHandlers(context, socket),
      authenticate: watchCredential(socket),
    });
    socket.on("disconnect", () => socket.conn.close());
  });

  const connections = () => Object.values(io.engine.clients);

  // Messages may have been lost. Closed this way, socket.io clients reconnect by themselves and start afresh.
  markets.onReload(() =>
    connections().forEach((connection) => connection.close()),
  );

  return {
    countSockets: () => io.engine.clientsCount,

    stop() {
      isStopping = true;

      for (const connection of connections()) {
        connection.close(true);
        cutOff(connection);
      }
    },
  };
}
