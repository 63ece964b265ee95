import assert from "node:assert/strict";
import { once } from "node:events";
import { WebSocket } from "ws";
import { connectSocket, listeningTo } from "./sockets.js";
import { waitFor } from "./wait.js";

/** The same as `connectSocket`, on `/ws`. `frames` has all that it received, and `closed()` gives the close code. */
export async function connectPlainSocket(exchange, owner, options) {
  const socket = new WebSocket(`${exchange.url}/ws`, options);
  const frames = [];
  const waiting = new Map();
  let closeCode;

  socket.on("message", (bytes, isBinary) => {
    assert.ok(!isBinary);
    frames.push(JSON.parse(bytes));
    waiting.get(frames.at(-1).id)?.(frames.at(-1));
  });
  socket.on("close", (code) => (closeCode = code));
  await once(socket, "open");
  socket.on("error", () => {});

  /** Gives the answer in socket.io's shape. */
  async function ask(op, message, key) {
    const { id, data, ...outcome } = await new Promise((resolve) => {
      waiting.set(waiting.size + 1, resolve);
      socket.send(JSON.stringify({ id: waiting.size, op, key, data: message }));
    });

    return { ...outcome, ...data };
  }

  if (owner) {
    const answer = await ask("authenticate", owner.freshToken());
    if (!answer.ok)
      throw Object.assign(new Error(answer.reason), { data: answer });
  }

  return {
    socket,
    frames,
    closed: () => waitFor(() => closeCode, "the socket to close"),
    ...listeningTo(frames, ask),
  };
}

export const TRANSPORTS = Object.entries({
  "socket.io": connectSocket,
  "/ws": connectPlainSocket,
});
