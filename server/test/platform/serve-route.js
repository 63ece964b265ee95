import { z } from "zod";
import { callApi } from "../../../dev/support/api-client.js";
import { createPlaceTaker } from "../../http/places.js";
import { createRateLimits } from "../../http/rate-limits.js";
import { createApiServer, drain, listen } from "../../http/server.js";
import { createLog } from "../../log.js";
import { createTestClock } from "../support/index.js";

const CALLERS = {
  ana: { userId: "ana", sessionId: "phone" },
  bo: { userId: "bo", sessionId: "tablet" },
  cy: { userId: "cy", sessionId: "watch" },
  readKey: { userId: "ana", keyId: "key", subaccountId: 7, scopes: ["read"] },
};

/** Serves one route on the real HTTP front. A token here is the name of one of the callers above. */
export async function serve(t, declaration, changedConfig) {
  const route = {
    method: "POST",
    path: "/it",
    access: "public",
    response: z.looseObject({}),
    handler() {},
    ...declaration,
  };
  const config = {
    CORS_ORIGINS: [],
    PROXY_HOPS: 0,
    LOG_LEVEL: "silent",
    ...changedConfig,
  };
  const alerts = new Set();
  const context = {
    config,
    clock: createTestClock(),
    log: createLog(config),
    alertOperator: ({ kind }) => alerts.add(kind),
    tokens: { verify: (name) => CALLERS[name] },
  };

  const server = createApiServer([route], {
    ...context,
    takePlace: createPlaceTaker(),
    rateLimits: createRateLimits(context),
  });
  const url = await listen(server, "127.0.0.1", 0);
  t.after(() => drain(server));

  const send = ({ path = "/it", as, ...options } = {}) =>
    callApi(url + path, { method: route.method, token: as, ...options });

  return { send, server, url, alerts };
}
