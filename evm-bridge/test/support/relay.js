import { once } from "node:events";
import express from "express";

export const URL_SECRET = "key-0f3a9c1d77b2";

/**
 * Stands between the bridge and a node. `on(method, handler)` gives a method's calls to `handler(params, forward)`,
 * whose result or error is the answer. `forward` asks the node, with the same parameters unless it is given others.
 */
export async function startRelay(chain) {
  const handlers = new Map();

  async function answer({ body: { id, method, params } }, response) {
    const forward = (changed = params) => chain.rpc(method, ...changed);
    const handler = handlers.get(method) ?? (() => forward());

    try {
      response.json({ id, result: await handler(params, forward) });
    } catch ({ message }) {
      response.json({ id, error: { code: -32000, message } });
    }
  }

  const server = express()
    .post(`/${URL_SECRET}`, express.json(), answer)
    .listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}/${URL_SECRET}`,
    on: (method, handler) => handlers.set(method, handler),
    reset: () => handlers.clear(),
    stop: () => server.close().closeAllConnections(),
  };
}
