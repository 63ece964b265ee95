import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import { Sender, WebSocket } from "ws";
import { drain, listen } from "../../http/server.js";
import { Client } from "../../realtime/client.js";
import { serveSocketIo } from "../../realtime/socket-io.js";
import { waitFor } from "../support/wait.js";

test("engine.io sends a broadcast's frame as it is, and it says what socket.io's own would", async (t) => {
  let client;
  const server = http.createServer();
  serveSocketIo(server, {
    context: {},
    admission: { seat() {} },
    awaitTurn() {},
    serveRequests() {},
    open: (request, link) => (client = new Client("192.0.2.1", link)),
  });
  const url = await listen(server, "127.0.0.1", 0);

  const received = [];
  const socket = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket`);
  socket.on("message", (bytes, isBinary) =>
    received.push({ text: String(bytes), isBinary }),
  );
  t.after(() => socket.terminate());
  t.after(() => drain(server));

  await once(socket, "open");
  socket.send("40");
  await waitFor(() => received.length === 2);

  const { link } = client;
  const message = { name: "Zoë".repeat(100) };
  const encoded = link.encode("news", message);
  const framing = t.mock.method(Sender, "frame");

  link.write(encoded);
  link.write(encoded);
  link.send("news", message);
  await waitFor(() => received.length === 5);

  const [first, second, own] = received.slice(2);
  assert.deepEqual([first, second], [own, own]);
  assert.equal(framing.mock.callCount(), 1);
});
