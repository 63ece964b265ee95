import { once } from "node:events";
import express from "express";
import { createAccounts } from "./accounts.js";
import { createPriceAlerts } from "./alerts.js";
import { createCandleRoutes } from "./candles.js";
import { createFaults, HttpRefusal } from "./faults.js";
import { FIXED_ANSWERS } from "./fixtures/index.js";
import { createKeys } from "./keys.js";
import { createInbox } from "./notices.js";
import { createOrderRoutes } from "./orders.js";
import { createSockets } from "./sockets.js";
import { solvencyRoutes } from "./solvency.js";

const PUBLIC_PATH =
  /^\/(time|health|exchange|settings|assets|instruments|tickers|book|trades|candles|funding|index|solvency(?!\/proof)|auth\/(?!2fa|logout|password\/ch))/;

const fixedRoutes = Object.fromEntries(
  Object.entries(FIXED_ANSWERS).map(([route, answer]) => [route, () => answer]),
);

function sendRefusal(error, request, response, next) {
  if (error instanceof HttpRefusal)
    response.status(error.status).json(error.body);
  else next(error);
}

/**
 * The exchange's API as the app sees it, from fixtures, with switches to make it misbehave.
 * `ownRoutes`, as in `{ "GET /fills": ({ query }) => answer }`, take the place of fixtures.
 */
export async function startFakeServer({ port = 0, ownRoutes } = {}) {
  const calls = [];
  let clockOffsetMs = 0;
  let rewrite = (answer) => answer;
  const now = () => Date.now() + clockOffsetMs;
  const tellTime = () => ({ now: new Date(now()).toISOString() });

  const accounts = createAccounts(now);
  const inbox = createInbox();
  const alerts = createPriceAlerts();
  const faults = createFaults();
  const keys = createKeys();
  const app = express().use(express.json({ limit: "20mb" }));

  const routes = {
    ...fixedRoutes,
    ...accounts.routes,
    ...inbox.routes,
    ...alerts.routes,
    ...createCandleRoutes(now),
    ...createOrderRoutes(),
    ...keys.routes,
    ...solvencyRoutes,
    "GET /time": tellTime,
    "GET /health": tellTime,
    ...ownRoutes,
  };

  for (const [route, answerTo] of Object.entries(routes)) {
    const [method, path] = route.split(" ");

    app[method.toLowerCase()](path, async (request, response) => {
      const { params, query, body } = request;
      const accessToken = request.get("Authorization")?.replace("Bearer ", "");
      const idempotencyKey = request.get("Idempotency-Key");

      const call = { route, params, query, body, accessToken, idempotencyKey };
      calls.push({ ...call, appVersion: request.get("Tare-App-Version") });

      const user = PUBLIC_PATH.test(path) ? null : accounts.userOf(accessToken);
      const answer = () =>
        keys.answerOnce(
          idempotencyKey,
          () => answerTo({ ...call, user }) ?? {},
        );
      const sent = await faults.faultOf(route)(answer, request);
      response.send(rewrite(sent ?? {}));
    });
  }

  const httpServer = app.use(sendRefusal).listen(port, "127.0.0.1");
  const sockets = createSockets(httpServer, {
    routes,
    now,
    admit: (token) =>
      faults.faultOf("handshake")(() => token && accounts.userOf(token)),
    log: (call) => calls.push(call),
  });
  await once(httpServer, "listening");

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    ...accounts.switches,
    ...alerts.switches,
    ...faults.switches,
    ...inbox.switches,
    ...sockets.switches,

    /** Every answer passes through `change` from now on. */
    rewriteAnswers(change) {
      rewrite = change;
    },

    moveClock(byMs) {
      clockOffsetMs += byMs;
    },

    /** What has arrived for "POST /orders", "subscribe watchlist" and so on, oldest first. */
    callsTo: (route) => calls.filter((call) => call.route === route),

    async stop() {
      const closed = sockets.close();
      httpServer.closeAllConnections();
      await closed;
    },
  };
}
