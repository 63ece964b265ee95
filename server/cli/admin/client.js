import { Refusal, SECOND_MS } from "@tare/rules";

const TIMEOUT_MS = 30 * SECOND_MS;

/** A template tag that escapes each value as one segment of a path. */
export const path = (parts, ...values) =>
  String.raw({ raw: parts }, ...values.map(encodeURIComponent));

export function createAdminApi({ TARE_URL, TARE_OPERATOR_TOKEN }) {
  async function send(method, route, body, headers) {
    const response = await fetch(`${TARE_URL}${route}`, {
      method,
      body: JSON.stringify(body),
      headers: {
        Authorization: `Bearer ${TARE_OPERATOR_TOKEN}`,
        "Content-Type": "application/json",
        ...headers,
      },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return { isDone: response.ok, answer: await response.json() };
  }

  const request = (method) => async (route, body, headers) => {
    const { isDone, answer } = await send(method, route, body, headers).catch(
      (error) => {
        throw new Refusal("unavailable", {
          case: "admin",
          url: TARE_URL,
          cause: error.cause?.code ?? error.message,
        });
      },
    );

    if (!isDone) throw Refusal.from(answer);
    return answer;
  };

  return {
    get: (route, query) =>
      request("GET")(query ? `${route}?${new URLSearchParams(query)}` : route),
    post: request("POST"),
    put: request("PUT"),
    patch: request("PATCH"),
    delete: request("DELETE"),
  };
}
