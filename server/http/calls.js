// Makes a handler's `call` of what a caller has sent, by request or over a socket.

import { notFound } from "@tare/rules";
import { z } from "zod";
import { unwrap } from "../records/index.js";
import { holdKeyToSubaccount } from "./access.js";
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

/** Gives a function that puts an id into unparsed input wherever the schema has a `subaccountId`; null if it has none. */
function subaccountFiller(schema) {
  const { element, shape = {} } = unwrap(schema);
  const fillItem = element && subaccountFiller(element);
  if (fillItem)
    return (items, id) =>
      Array.isArray(items) && items.forEach((item) => fillItem(item, id));

  const inner = Object.entries(shape)
    .map(([name, field]) => ({ name, fill: subaccountFiller(field) }))
    .filter(({ fill }) => fill);
  if (!shape.subaccountId && inner.length === 0) return null;

  return (fields, id) => {
    if (typeof fields !== "object" || fields === null) return;

    if (shape.subaccountId) fields.subaccountId ??= String(id);
    for (const { name, fill } of inner) fill(fields[name], id);
  };
}

function createFieldsParser(schema) {
  if (!schema) return () => undefined;
  const fillSubaccount = subaccountFiller(schema);

  return (caller, fields) => {
    if (caller?.keyId) fillSubaccount?.(fields, caller.subaccountId);

    return parseInput(schema, fields);
  };
}

export function createCallParser(route) {
  const parseQuery = createFieldsParser(route.query);
  const parseBody = createFieldsParser(route.body);
  const takesKey = route.idempotent || route.keepsAnswer;

  return (caller, { params, query, body, key }) => {
    const call = {
      caller: undefined,
      params: route.params && parsePath(route.params, params),
      query: parseQuery(caller, query),
      body: parseBody(caller, body),
      idempotencyKey: takesKey && parseInput(idempotencyKeySchema, key),
    };

    if (caller?.keyId) {
      holdKeyToSubaccount(caller, call);
      // To a session a missing filter may mean every subaccount; to a key it means its own.
      if (call.query) call.query.subaccountId = caller.subaccountId;
    }

    call.caller = caller;
    return call;
  };
}
