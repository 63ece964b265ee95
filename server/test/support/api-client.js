import assert from "node:assert/strict";
import { output } from "../../http/index.js";

const METHODS = ["get", "post", "put", "patch", "delete"];

const matchesPath = (route, pathname) =>
  new RegExp(`^${route.path.replace(/\{\w+\}/g, "[^/]+")}$`).test(pathname);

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

/**
 * `get(path)`, `post(path, body, { idempotencyKey, headers })` and so on give the body of a success and
 * fail on anything else. The same methods under `refused` give `{ status, code, reason, field }` and fail
 * on a success. `request` gives `{ status, headers, body }`. Every answer is held to its route's schema.
 */
export function createApiClient(exchange, token) {
  async function request(method, path, body, { idempotencyKey, headers } = {}) {
    const url = new URL(path, exchange.url);
    const response = await fetch(url, {
      method,
      body: JSON.stringify(body),
      headers: {
        "Content-Type": "application/json",
        ...(token && {
          Authorization: `Bearer ${typeof token === "function" ? token() : token}`,
        }),
        ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
        ...headers,
      },
    });

    const route = exchange.routes.find(
      (each) => each.method === method && matchesPath(each, url.pathname),
    );
    const answer = await (response.ok && route?.csv
      ? response.text()
      : response.json());

    const schema = response.ok ? route?.response : output.error;
    if (schema) assertFits(schema, answer, `The answer to ${method} ${path}`);
    return { status: response.status, headers: response.headers, body: answer };
  }

  const expecting =
    (success) =>
    (method) =>
    async (path, ...rest) => {
      const { status, body } = await request(
        method.toUpperCase(),
        path,
        ...rest,
      );
      assert.equal(
        status === 200,
        success,
        `${method} ${path} gave ${status} ${JSON.stringify(body)}`,
      );
      return success ? body : { status, ...body };
    };
  const methodsOf = (create) =>
    Object.fromEntries(METHODS.map((method) => [method, create(method)]));

  return {
    request,
    ...methodsOf(expecting(true)),
    refused: methodsOf(expecting(false)),
  };
}
