import { stayConnected } from "../../support/sockets.js";
import { PERP, SPOT } from "../../support/trading.js";

const PUBLISH_EVERY_MS = 1000;
const WATCHED = ["orders", "account", `trades:${SPOT}`, `trades:${PERP}`];

/** Leveraged orders need a fresh index, also after each restart. */
export function keepPublishingIndex(t, url, provider) {
  const socket = stayConnected(t, url, provider);
  const publish = () =>
    socket.connected && socket.emit("index", { prices: { SOL: "100" } });

  socket.on("connect", publish);
  const timer = setInterval(publish, PUBLISH_EVERY_MS);
  t.after(() => clearInterval(timer));
}

/** Adds all that is broadcast to a user to `messages`, across restarts. */
export function keepListening(t, url, user, messages) {
  const socket = stayConnected(t, url, user);

  socket.onAny((channel, message) => messages.push(message));
  socket.on("connect", () => {
    for (const channel of WATCHED) socket.emit("subscribe", channel);
  });
}
