import { Refusal, SECOND_MS } from "@tare/rules";

import { t } from "../texts.js";

const TOKEN_KEY = "tare.console.csrf";
const READ_TIMEOUT_MS = 30 * SECOND_MS;
// A list of addresses may be 16 MB.
const WRITE_TIMEOUT_MS = 120 * SECOND_MS;

/** The exchange did not say whether it did what was asked. */
export class NoAnswer extends Error {
  constructor() {
    super(t("shell:noAnswer"));
  }
}

/** A session is its cookie and this token together. Only pages of this origin can read or send the token. */
export const keepToken = (token) => localStorage.setItem(TOKEN_KEY, token);

/** Calls back when another tab signs in or out. */
export const onTokenChange = (listener) =>
  addEventListener("storage", ({ key }) => key === TOKEN_KEY && listener());

/** Params that the path names go into it, and the others into the query. */
export function toUrl(path, params = {}) {
  const query = new URLSearchParams(
    Object.entries(params).filter(
      ([name, value]) => value && !path.includes(`{${name}}`),
    ),
  );
  const filled = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(params[name]),
  );

  return query.size > 0 ? `${filled}?${query}` : filled;
}

async function exchange(method, url, body, key) {
  const response = await fetch(url, {
    method,
    headers: {
      "X-CSRF-Token": localStorage.getItem(TOKEN_KEY) ?? "",
      ...(body && { "Content-Type": "application/json" }),
      ...(key && { "Idempotency-Key": key }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(
      method === "GET" ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
    ),
  });

  return { status: response.status, answer: await response.json() };
}

/** `route` is written as the server declares it: `POST /admin/users/{user}/freeze`. It throws a Refusal or NoAnswer. */
export async function call(route, { params, body, key } = {}) {
  const [method, path] = route.split(" ");
  const { status, answer } = await exchange(
    method,
    toUrl(path, params),
    body,
    key,
  ).catch(() => ({}));

  if (status === 200) return answer;
  throw status < 500 ? Refusal.from(answer) : new NoAnswer();
}
