// Loading is most of a command's time. `fetch` and `@tare/rules` would double it, so a request uses neither.

import { once } from "node:events";
import { json } from "node:stream/consumers";

const TIMEOUT_MS = 30_000;

/** A template tag that escapes each value as one segment of a path. */
export const path = (parts, ...values) =>
  String.raw({ raw: parts }, ...values.map(encodeURIComponent));

const loadRefusal = async () => (await import("@tare/rules")).Refusal;

export function createAdminApi({ TARE_URL, TARE_OPERATOR_TOKEN }) {
  async function send(method, route, body, headers) {
    const { request } = await (TARE_URL.startsWith("https:")
      ? import("node:https")
      : import("node:http"));
    const sent = request(`${TARE_URL}${route}`, {
      method,
      headers: {
        Authorization: `Bearer ${TARE_OPERATOR_TOKEN}`,
        "Content-Type": "application/json",
        ...headers,
      },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });

    // A failure after the answer has begun also ends the reading of it, and is reported from there.
    sent.on("error", () => {});

    const [response] = await once(sent.end(JSON.stringify(body)), "response");
    return { isDone: response.statusCode < 300, answer: await json(response) };
  }

  const call = (method) => async (route, body, headers) => {
    const { isDone, answer } = await send(method, route, body, headers).catch(
      async (error) => {
        const Refusal = await loadRefusal();

        throw new Refusal("unavailable", {
          case: "admin",
          url: TARE_URL,
          cause: error.cause?.message ?? error.code ?? error.message,
        });
      },
    );

    if (!isDone) throw (await loadRefusal()).from(answer);
    return answer;
  };

  return {
    get: (route, query) =>
      call("GET")(query ? `${route}?${new URLSearchParams(query)}` : route),
    post: call("POST"),
    put: call("PUT"),
    patch: call("PATCH"),
    delete: call("DELETE"),
  };
}
