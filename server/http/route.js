import { Refusal } from "@tare/rules";
import { presenterOf } from "../records/index.js";
import { bearerToken, requireAccess } from "./access.js";
import { addressOf } from "./address.js";
import { sendCsv, sendJson } from "./answers.js";
import { createJsonReader, readSignedParts } from "./body.js";
import { createCallParser } from "./calls.js";
import { answerOnce } from "./kept-answers.js";
import { cutOffWhenStalled } from "./pace.js";
import { spendRequest } from "./rate-limits.js";

/** React Native's fetch adds it to get past caches. */
const IGNORED_PARAMETER = "_";

function readQuery(schema, request) {
  if (!schema && !request.url.includes("?")) return undefined;

  const { query } = request;
  delete query[IGNORED_PARAMETER];

  for (const name in query) {
    if (!schema || !Object.hasOwn(schema.shape, name))
      throw new Refusal(
        "invalid_request",
        { case: "unknown_parameter", name },
        name,
      );
  }
  return query;
}

export function createInputReader(route) {
  const readBody = createJsonReader(route.maxBodyBytes);

  return async (request, response) => ({
    params: request.params,
    query: readQuery(route.query, request),
    body: route.body && (await readBody(request, response)),
    key: request.headers["idempotency-key"],
  });
}

/**
 * Turns a route's declaration into one Express handler.
 *
 * - `method`, `path` (`/orders/{id}`) and `summary`
 * - `access`: "public", "session" or a key's scope ("read", "trade"); for operators, see operator-route.js
 * - `params`, `query`, `body` and `response`: zod objects; or `csv: true` in place of `response`
 * - `idempotent`: reads the Idempotency-Key header
 * - `op`: its name on the sockets. For writes to keep their order, its handler must submit before it waits for anything
 * - `keepsAnswer`: the same for a write outside the engine, whose handler gets `commit`; see kept-answers.js
 * - `signed`: in place of `body`, gives the handler `headers` and `rawBody`
 * - `rateLimit` and `maxBodyBytes`: in place of the usual limits
 * - `atOnce`: a kind of heavy work in at-once.js; the handler gets a `signal` that fires if its caller hangs up
 * - `handler({ caller, params, query, body, idempotencyKey, address })`: gives the answer, made of records
 *   and rows as they are, which `response` then presents
 */
export function serveRoute(route, context, gates) {
  const { tokens, rateLimits } = context;
  const readInput = createInputReader(route);
  const parseCall = createCallParser(route);
  const present = route.response && presenterOf(route.response);
  const gate = gates.get(route.atOnce);

  // Working an address out is too slow for the routes that trade.
  const needsAddress = ["public", "session"].includes(route.access);

  async function admit(request, response) {
    const spend = (name, key) => spendRequest(rateLimits, response, name, key);

    if (route.access === "public") {
      await spend(route.rateLimit ?? "address", addressOf(context, request));
      return undefined;
    }

    let caller;
    try {
      const token = bearerToken(request);
      caller = tokens.verify(token, () => addressOf(context, request));
    } catch (error) {
      await spend("address", addressOf(context, request));
      throw error;
    }

    await spend(route.rateLimit ?? "user", caller.userId);
    requireAccess(caller, route.access);
    return caller;
  }

  async function serve(caller, request, response, signal) {
    const call = parseCall(caller, await readInput(request, response));

    call.signal = signal;
    if (needsAddress) call.address = addressOf(context, request);
    if (route.signed)
      Object.assign(call, await readSignedParts(request, response));

    if (route.keepsAnswer)
      return sendJson(
        response,
        await answerOnce(context, route, request, call),
      );

    const answer = await route.handler(call);
    return route.csv
      ? sendCsv(response, answer, signal).finally(
          cutOffWhenStalled(request, response),
        )
      : sendJson(response, present(answer, context));
  }

  return async (request, response) => {
    const caller = await admit(request, response);

    await (gate
      ? gate(caller, request, response, serve)
      : serve(caller, request, response));
  };
}
