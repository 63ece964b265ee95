import { once } from "node:events";
import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

/**
 * Serves a built app on loopback. Every other request, sockets too, goes on to `apiUrl`: one build then
 * works with any server, and the server needs no CORS.
 */
export async function serveBrowserApp({ appDir, apiUrl, port = 0 }) {
  const proxy = createProxyMiddleware({
    target: apiUrl,
    // A phone sees a dead server as a broken connection, not as a gateway's error page.
    on: { error: (_error, request) => request.socket.destroy() },
  });

  const server = express()
    .use(express.static(appDir), proxy)
    .listen(port, "127.0.0.1");
  server.on("upgrade", proxy.upgrade);

  // closeAllConnections would leave WebSockets open.
  const sockets = new Set();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });

  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, "close");
    },
  };
}
