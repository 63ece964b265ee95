import { Refusal, SECOND_MS } from "@tare/rules";
import { io } from "socket.io-client";

const ACK_TIMEOUT_MS = 30 * SECOND_MS;

const connect = (url, token) =>
  new Promise((resolve, reject) => {
    const socket = io(url, {
      transports: ["websocket"],
      auth: { token },
      forceNew: true,
      reconnection: false,
      ackTimeout: ACK_TIMEOUT_MS,
    });
    socket.once("connect", () => resolve(socket));
    socket.once("connect_error", reject);
  });

/** A liquidity provider's line to the exchange: an API key, a token and a socket, as any outside firm has. */
export function createProviderConnection({ api, exchange }, { key }) {
  let socket;

  return {
    /** Says whether it had to open a new socket, which has no quotes yet. */
    async stayConnected() {
      if (socket?.connected) return false;

      const { accessToken } = await api.post("/auth/token", key);
      socket = await connect(exchange.url, accessToken);
      return true;
    },

    async send(event, message) {
      if (!socket.connected)
        throw new Refusal(
          "unavailable",
          "A provider has lost its connection. Try again.",
        );

      const { ok, code, reason, field } = await socket.emitWithAck(
        event,
        message,
      );
      if (!ok) throw new Refusal(code, reason, field);
    },

    close: () => socket?.close(),
  };
}
