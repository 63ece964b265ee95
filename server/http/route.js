import { notFound, Refusal } from "@tare/rules";
import { z } from "zod";
import { presenterOf } from "../records/index.js";
import { bearerToken, holdKeyToSubaccount, requireAccess } from "./access.js";
import { addressOf } from "./address.js";
import { sendCsv, sendJson } from "./answers.js";
import { createJsonReader, readSignedParts } from "./body.js";
import { answerOnce } from "./kept-answers.js";
import { cutOffWhenStalled } from "./pace.js";
import { parseInput } from "./parse-input.js";

export const idempotencyKeySchema = z
  .string()
  .regex(/^[ -~]{1,128}$/, "idempotency_key")
  .optional();

function parsePath(schema, params) {
  const { data, error } = schema.safeParse(params);
  if (error) throw notFound("resource");
  return data;
}

/** React Native's fetch adds it to get past caches. */
const IGNORED_PARAMETER = "_";

function parseQuery(schema, request) {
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
  return schema && parseInput(schema, query);
}

/**
 * Turns a route's declaration into one Express handler.
 *
 * - `method`, `path` (`/orders/{id}`) and `summary`
 * - `access`: "public", "session", a key's scope ("read", "trade") or "operator"
 * - `params`, `query`, `body` and `response`: zod objects; or `csv: true` in place of `response`
 * - `idempotent`: reads the Idempotency-Key header
 * - `keepsAnswer`: the same for a write outside the engine, whose handler gets `commit`; see kept-answers.js
 * - `signed`: in place of `body`, gives the handler `headers` and `rawBody`
 * - `rateLimit` and `maxBodyBytes`: in place of the usual limits
 * - `atOnce`: a kind of heavy work in at-once.js; the handler gets a `signal` that fires if its caller hangs up
 * - `handler({ caller, params, query, body, idempotencyKey, address })`: gives the answer, made of records
 *   and rows as they are, which `response` then presents
 */
export function serveRoute(route, context, gates) {
  const { tokens, operators, rateLimits } = context;
  const readBody = createJsonReader(route.maxBodyBytes);
  const present = route.response && presenterOf(route.response);
  const gate = gates.get(route.atOnce);
  const isForOperators = route.access === "operator";

  // Working an address out is too slow for the routes that trade.
  const needsAddress = ["public", "session"].includes(route.access);

  async function admit(request) {
    if (route.access === "public") {
      await rateLimits.spend(
        route.rateLimit ?? "address",
        addressOf(context, request),
      );
      return undefined;
    }

    let caller;
    try {
      const token = bearerToken(request);
      if (isForOperators) return await operators.identify(token);
      caller = tokens.verify(token, () => addressOf(context, request));
    } catch (error) {
      await rateLimits.spend("address", addressOf(context, request));
      throw error;
    }

    await rateLimits.spend(route.rateLimit ?? "user", caller.userId);
    requireAccess(caller, route.access);
    return caller;
  }

  async function serve(caller, request, response, signal) {
    const call = {
      caller,
      signal,
      params: route.params && parsePath(route.params, request.params),
      query: parseQuery(route.query, request),
      body:
        route.body && parseInput(route.body, await readBody(request, response)),
      idempotencyKey:
        (route.idempotent || route.keepsAnswer) &&
        parseInput(idempotencyKeySchema, request.headers["idempotency-key"]),
      address: needsAddress ? addressOf(context, request) : undefined,
    };

    if (route.signed) {
      Object.assign(call, await readSignedParts(request, response));
    }

    if (caller?.keyId) {
      holdKeyToSubaccount(caller, call);
      // To a session a missing filter may mean every subaccount; to a key it means its own.
      if (call.query) call.query.subaccountId = caller.subaccountId;
    }

    if (route.keepsAnswer)
      return sendJson(
        response,
        await answerOnce(context, route, request, call),
      );

    const answer = isForOperators
      ? await operators.record(caller, request, () => route.handler(call))
      : await route.handler(call);
    return route.csv
      ? sendCsv(response, answer, signal).finally(
          cutOffWhenStalled(request, response),
        )
      : sendJson(response, present(answer, context));
  }

  return async (request, response) => {
    const caller = await admit(request);

    await (gate
      ? gate(caller, request, response, serve)
      : serve(caller, request, response));
  };
}
