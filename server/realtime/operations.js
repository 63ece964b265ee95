// What a socket can be asked, on either transport. An operation has:
//
// - `summary`, and `access`: "public" or a key's scope
// - `input` and `response`: the schemas of its data and of its answer, where it has them
// - `rateLimit`: in place of the one on messages
// - `runsAlone`: it takes turns with other sockets', and the socket's next request waits for its answer
// - `handler(hub, { client, caller, data, key })`: parses the data, and gives the presented answer

import { z } from "zod";
import { formatTime } from "../formats.js";
import { createCallParser, output, parseInput } from "../http/index.js";
import { presenterOf } from "../records/index.js";
import { PROVIDER_OPERATIONS } from "./providers.js";
import { SUBSCRIPTION_OPERATIONS } from "./subscriptions.js";
import { WATCHLIST_OPERATIONS } from "./watchlists.js";

const SOCKET_OPERATIONS = {
  authenticate: {
    summary:
      "Show an access token, and later a fresh one of the same key or session",
    access: "public",
    input: z.string().meta({ example: "<access token>" }),
    runsAlone: true,
    handler: ({ credentials }, { client, data }) =>
      credentials.authenticate(client, data),
  },
  ping: {
    summary: "Check that the link is alive",
    access: "public",
    response: z.object({ time: output.time }),
    handler: ({ context }) => ({ time: formatTime(context.clock.now()) }),
  },
};

const NO_FIELDS = z.object({});

/** A route that names an `op`. Its data has the `id` of the route's path beside the fields of its body or query. */
function operationOfRoute(route) {
  const { summary, access, params = NO_FIELDS, response } = route;
  const parseCall = createCallParser(route);
  const present = presenterOf(response);

  function split(data, key) {
    // In a path, a wrong id is only "not found".
    parseInput(params, data);
    if (!route.params) return { query: data, body: data, key };

    const { id, ...fields } = data;
    return { params: { id }, query: fields, body: fields, key };
  }

  return {
    summary,
    access,
    rateLimit: route.rateLimit ?? "user",
    input: params.extend((route.body ?? route.query ?? NO_FIELDS).shape),
    response,
    handler: ({ context }, { caller, data = {}, key }) =>
      route
        .handler(parseCall(caller, split(data, key ?? undefined)))
        .then((answer) => present(answer, context)),
  };
}

/** By name. */
export const listOperations = (routes) =>
  new Map([
    ...Object.entries({
      ...SOCKET_OPERATIONS,
      ...SUBSCRIPTION_OPERATIONS,
      ...WATCHLIST_OPERATIONS,
    }),
    ...routes
      .filter(({ op }) => op)
      .map((route) => [route.op, operationOfRoute(route)]),
    ...Object.entries(PROVIDER_OPERATIONS),
  ]);
