import assert from "node:assert/strict";
import { callApi, methodsOf } from "../../../dev/support/api-client.js";
import { output } from "../../http/index.js";

const matchesPath = (route, pathname) =>
  new RegExp(`^${route.path.replace(/\{\w+\}/g, "[^/]+")}$`).test(pathname);

/** On the port that serves the path. */
export const urlAt = ({ url, adminUrl }, path) =>
  new URL(path, path.startsWith("/admin/") ? adminUrl : url);

function assertFits(schema, body, label) {
  const { data, error } = schema.safeParse(body);
  assert.ok(
    !error,
    `${label} broke its schema: ${error?.message}\n${JSON.stringify(body)}`,
  );
  assert.deepEqual(
    body,
    data,
    `${label} has fields that its schema does not name`,
  );
}

function assertHasText({ code, params, reason }) {
  assert.ok(
    reason !== code && !/\{\{|undefined/.test(reason),
    `${code} ${JSON.stringify(params)} has no whole text: ${reason}`,
  );
}

/**
 * `get(path)`, `post(path, body, { idempotencyKey, headers })` and so on give the body of a success and
 * fail on anything else. The same methods under `refused` give `{ status, code, reason, field }` and fail
 * on a success. `request` gives `{ status, headers, body }`. Every answer is held to its route's schema.
 */
export function createApiClient(exchange, token) {
  async function request(method, path, json, options) {
    const url = urlAt(exchange, path);
    const answer = await callApi(url, {
      ...options,
      method,
      json,
      token: typeof token === "function" ? token() : token,
    });

    const route = exchange.routes.find(
      (each) => each.method === method && matchesPath(each, url.pathname),
    );
    const schema = answer.status === 200 ? route?.response : output.error;
    if (schema)
      assertFits(schema, answer.body, `The answer to ${method} ${path}`);
    if (answer.status !== 200) assertHasText(answer.body);
    return answer;
  }

  const expecting = (success) =>
    methodsOf(async (method, path, ...rest) => {
      const { status, body } = await request(method, path, ...rest);
      assert.equal(
        status === 200,
        success,
        `${method} ${path} gave ${status} ${JSON.stringify(body)}`,
      );
      return success ? body : { status, ...body };
    });

  return { request, ...expecting(true), refused: expecting(false) };
}
