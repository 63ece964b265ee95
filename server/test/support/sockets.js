import assert from "node:assert/strict";
import { io } from "socket.io-client";
import { waitFor } from "./wait.js";

/**
 * A socket of a user, an API key or nobody, which keeps all that it receives. It ends with the exchange.
 * `messages(channel)` lists them, and `next(channel, matches?)` waits for one that it has not given yet.
 */
export async function connectSocket(exchange, owner, { headers } = {}) {
  const socket = io(exchange.url, {
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    auth: { token: owner?.freshToken() },
    extraHeaders: headers,
  });

  const received = [];
  const given = new Set();
  socket.onAny((channel, message) => received.push({ channel, message }));

  await new Promise((resolve, reject) =>
    socket.once("connect", resolve).once("connect_error", reject),
  );

  const messages = (channel) =>
    received
      .filter((each) => each.channel === channel)
      .map(({ message }) => message);
  const ask = (event, message) => socket.emitWithAck(event, message);

  return {
    socket,
    messages,
    ask,
    closed: () => waitFor(() => socket.disconnected, "the socket to close"),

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
