import { Refusal, SECOND_MS } from "@tare/rules";
import { openSocket, whenConnected } from "../../support/socket.js";
import { sandboxRefusal } from "../refusal.js";

const ACK_TIMEOUT_MS = 30 * SECOND_MS;

/** A liquidity provider's line to the exchange: an API key, a token and a socket, as any outside firm has. */
export function createProviderConnection({ api, exchange }, { key }) {
  let socket;

  return {
    /** Says whether it had to open a new socket, which has no quotes yet. */
    async stayConnected() {
      if (socket?.connected) return false;

      const { accessToken } = await api.post("/auth/token", key);
      socket = openSocket(exchange.url, {
        auth: { token: accessToken },
        ackTimeout: ACK_TIMEOUT_MS,
      });
      await whenConnected(socket);
      return true;
    },

    async send(event, message) {
      if (!socket.connected)
        throw sandboxRefusal(
          "unavailable",
          "A provider has lost its connection. Try again.",
        );

      const answer = await socket.emitWithAck(event, message);
      if (!answer.ok) throw Refusal.from(answer);
    },

    close: () => socket?.close(),
  };
}
