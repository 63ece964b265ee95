import { addressOf } from "../http/index.js";
import { createAdmission } from "./admission.js";
import { Client } from "./client.js";
import { createCredentials } from "./credentials.js";
import { createMarketChannels, MARKET_CHANNELS } from "./market-channels.js";
import { listOperations } from "./operations.js";
import { servePlainSocket } from "./plain-socket.js";
import { serveRequests } from "./requests.js";
import { createSlicer } from "./slices.js";
import { serveSocketIo, SOCKET_IO_PATH } from "./socket-io.js";
import { queueUpgrades } from "./upgrades.js";
import { createUserChannels, describeUserChannels } from "./user-channels.js";

const operationsOf = (features) =>
  listOperations(features.flatMap(({ routes }) => routes));

/** The declarations, as `[name, declaration]`, for the API's description. */
export const describeRealtime = (features) => ({
  operations: [...operationsOf(features)],
  channels: [
    ...Object.entries(MARKET_CHANNELS),
    ...describeUserChannels(features),
  ],
});

/** Serves socket.io and the plain WebSocket on the HTTP server's port. */
export function serveRealtime(httpServer, context, features) {
  const admission = createAdmission(context);
  const credentials = createCredentials(context, admission);
  const userChannels = createUserChannels(context, credentials, features);
  const marketChannels = createMarketChannels(context);
  const clients = new Set();
  const inSlices = createSlicer(1);
  let isStopping = false;

  /** All that does not depend on the transport. */
  const hub = {
    context,
    admission,
    credentials,
    operations: operationsOf(features),
    serveRequests: (client) => serveRequests(hub, client),

    join: (channel, client) =>
      userChannels.get(channel)?.(client) ??
      marketChannels.join(channel, client),
    watch: marketChannels.watch,

    isStopping: () => isStopping,

    /** Handshakes and snapshots take turns, so that an order waits for only a few of a crowd's. */
    awaitTurn: () => new Promise((goOn) => inSlices([null], goOn)),

    open(request, link) {
      const client = new Client(addressOf(context, request), link);

      clients.add(client);
      client.once("close", () => clients.delete(client));
      admission.onOpened(client);

      return client;
    },
  };

  const openSocketIo = serveSocketIo(httpServer, hub);
  const openPlainSocket = servePlainSocket(hub);
  const open = (request, ...upgrade) =>
    request.url.startsWith(SOCKET_IO_PATH)
      ? openSocketIo(request, ...upgrade)
      : openPlainSocket(request, ...upgrade);

  // In place of socket.io's own listener.
  httpServer.removeAllListeners("upgrade");
  httpServer.on("upgrade", queueUpgrades(hub, open));

  // Messages may have been lost, so clients must start afresh.
  context.markets.onReload(() => {
    for (const client of clients) client.close("restart");
  });

  return {
    countSockets: () => clients.size,

    stop() {
      isStopping = true;

      for (const client of clients) {
        client.close("restart");
        client.cutOff();
      }
    },
  };
}
