import { randomUUID } from "node:crypto";
import { once } from "node:events";
import express from "express";
import { openBooks } from "./books.js";
import { bridgeRoutes } from "./bridge.js";
import { openJournal } from "./journal.js";
import { createWebhooks } from "./webhooks.js";

const passOn = (request, response, next) => next();

/** A custodian with imaginary coins, behind the bridge API of docs/custody.md. */
export async function startCustodian({ directory, port = 0 } = {}) {
  const token = randomUUID();
  const webhooks = createWebhooks();
  const books = openBooks(openJournal(directory), webhooks.nudge);
  let interceptor = passOn;

  const server = express()
    .use((request, response, next) => interceptor(request, response, next))
    .use(bridgeRoutes(books, token))
    .listen(port, "127.0.0.1");
  await once(server, "listening");

  return {
    ...books.controls,
    sendWebhooksTo: webhooks.sendTo,

    environment: {
      CUSTODY_URL: `http://127.0.0.1:${server.address().port}`,
      CUSTODY_TOKEN: token,
      CUSTODY_WEBHOOK_SECRET: webhooks.secret,
    },

    /** Puts an Express middleware before the bridge, to make it fail or stall. Without one, the bridge is well again. */
    intercept(middleware = passOn) {
      interceptor = middleware;
    },

    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
