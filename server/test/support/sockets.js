import assert from "node:assert/strict";
import { openSocket, whenConnected } from "../../../dev/support/socket.js";
import { waitFor } from "./wait.js";

const RECONNECT_MS = 50;

/** A bare socket that reconnects at once, with a fresh token, until the test ends. */
export function stayConnected(t, url, owner) {
  const socket = openSocket(url, {
    reconnection: true,
    reconnectionDelay: RECONNECT_MS,
    reconnectionDelayMax: RECONNECT_MS,
    auth: (give) => give({ token: owner?.freshToken() }),
  });
  t.after(() => socket.close());

  return socket;
}

/** `messages(channel)` lists what was received, and `next(channel, matches?)` waits for one that it has not given yet. */
export function listeningTo(received, ask) {
  const given = new Set();
  const messages = (channel) =>
    received.filter((each) => each.channel === channel).map(({ data }) => data);

  return {
    messages,
    ask,

    async subscribe(...channels) {
      for (const channel of channels)
        assert.deepEqual(await ask("subscribe", channel), { ok: true });
    },

    async next(channel, matches = () => true) {
      const message = await waitFor(
        () =>
          messages(channel).find((each) => !given.has(each) && matches(each)),
        `a message on ${channel}: ${matches}`,
      );

      given.add(message);
      return message;
    },
  };
}

/** A socket of a user, an API key or nobody, which keeps all that it receives. It ends with the exchange. */
export async function connectSocket(exchange, owner, { headers } = {}) {
  const socket = openSocket(exchange.url, {
    auth: { token: owner?.freshToken() },
    extraHeaders: headers,
  });

  const received = [];
  socket.onAny((channel, data) => received.push({ channel, data }));

  await whenConnected(socket);

  return {
    socket,
    closed: () => waitFor(() => socket.disconnected, "the socket to close"),
    ...listeningTo(received, (...sent) => socket.emitWithAck(...sent)),
  };
}
