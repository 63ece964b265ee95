import { Refusal } from "@tare/rules";

const METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"];

/** One call of a JSON API. Gives `{ status, headers, body }`, whatever the status. */
export async function callApi(
  url,
  { token, idempotencyKey, json, headers, ...fetchOptions } = {},
) {
  const response = await fetch(url, {
    body: JSON.stringify(json),
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
      ...headers,
    },
    ...fetchOptions,
  });

  const isJson = response.headers.get("Content-Type")?.includes("json");
  const body = await (isJson ? response.json() : response.text());
  return { status: response.status, headers: response.headers, body };
}

/** Makes `get(path)`, `post(path, body)` and so on of `send(method, path, body)`. */
export const methodsOf = (send) =>
  Object.fromEntries(
    METHODS.map((method) => [
      method.toLowerCase(),
      (...given) => send(method, ...given),
    ]),
  );

/** Its methods give the answer's body, or throw its Refusal with the `status`. */
export const createClient = (getUrl, getToken) =>
  methodsOf(async (method, path, json) => {
    const token = await getToken?.();
    const { status, body } = await callApi(getUrl() + path, {
      method,
      token,
      json,
    });
    if (status === 200) return body;

    throw Object.assign(Refusal.from(body), { status });
  });
