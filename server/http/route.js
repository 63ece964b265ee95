import { notFound } from "@tare/rules";
import { z } from "zod";
import { presenterOf } from "../records/index.js";
import { bearerToken, holdKeyToSubaccount, requireAccess } from "./access.js";
import { sendCsv, sendJson } from "./answers.js";
import { createJsonReader, readSignedParts } from "./body.js";
import { parseInput } from "./parse-input.js";

export const idempotencyKeySchema = z
  .string()
  .regex(
    /^[ -~]{1,128}$/,
    "The Idempotency-Key header needs 1 to 128 printable ASCII characters.",
  )
  .optional();

function parsePath(schema, params) {
  const { data, error } = schema.safeParse(params);
  if (error) throw notFound("resource");
  return data;
}

/**
 * Turns a route's declaration into one Express handler.
 *
 * - `method`, `path` (`/orders/{id}`) and `summary`
 * - `access`: "public", "session", a key's scope ("read", "trade") or "operator"
 * - `params`, `query`, `body` and `response`: zod objects; or `csv: true` in place of `response`
 * - `idempotent`: reads the Idempotency-Key header
 * - `signed`: in place of `body`, gives the handler `headers` and `rawBody`
 * - `rateLimit` and `maxBodyBytes`: in place of the usual limits
 * - `handler({ caller, params, query, body, idempotencyKey, address })`: gives the answer, made of records
 *   and rows as they are, which `response` then presents
 */
export function serveRoute(route, context) {
  const { tokens, operators, rateLimits } = context;
  const readBody = createJsonReader(route.maxBodyBytes);
  const present = route.response && presenterOf(route.response);
  const isForOperators = route.access === "operator";

  // Working an address out is too slow for the routes that trade.
  const needsAddress = ["public", "session"].includes(route.access);

  async function admit(request) {
    if (route.access === "public") {
      await rateLimits.spend(route.rateLimit ?? "address", request.ip);
      return undefined;
    }

    let caller;
    try {
      const token = bearerToken(request);
      if (isForOperators) return await operators.identify(token);
      caller = tokens.verify(token, () => request.ip);
    } catch (error) {
      await rateLimits.spend("address", request.ip);
      throw error;
    }

    await rateLimits.spend(route.rateLimit ?? "user", caller.userId);
    requireAccess(caller, route.access);
    return caller;
  }

  return async (request, response) => {
    const caller = await admit(request);
    const call = {
      caller,
      params: route.params && parsePath(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body:
        route.body && parseInput(route.body, await readBody(request, response)),
      idempotencyKey:
        route.idempotent &&
        parseInput(idempotencyKeySchema, request.headers["idempotency-key"]),
      address: needsAddress ? request.ip : undefined,
    };

    if (route.signed) {
      Object.assign(call, await readSignedParts(request, response));
    }

    if (caller?.keyId) {
      holdKeyToSubaccount(caller, call);
      // To a session a missing filter may mean every subaccount; to a key it means its own.
      if (call.query) call.query.subaccountId = caller.subaccountId;
    }

    const answer = isForOperators
      ? await operators.record(caller, request, () => route.handler(call))
      : await route.handler(call);
    return route.csv
      ? sendCsv(response, answer)
      : sendJson(response, present(answer, context));
  };
}
