import { MINUTE_MS, Refusal } from "@tare/rules";

const METHODS = ["get", "post", "put", "patch", "delete"];
const RENEW_TOKEN_AFTER_MS = 10 * MINUTE_MS;

/** `get(path)`, `post(path, body)` and so on give the answer's body, or throw its Refusal with the `status`. */
export function createClient(getUrl, getToken = () => undefined) {
  async function request(method, path, body) {
    const token = await getToken();
    const response = await fetch(getUrl() + path, {
      method: method.toUpperCase(),
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });

    const answer = await response.json();
    if (response.ok) return answer;

    throw Object.assign(new Refusal(answer.code, answer.reason, answer.field), {
      status: response.status,
    });
  }

  return Object.fromEntries(
    METHODS.map((method) => [
      method,
      (path, body) => request(method, path, body),
    ]),
  );
}

/** A `getToken` that stays valid however far the clock moves. `renew` gives `{ accessToken }`. */
export function keepToken(clock, renew) {
  let accessToken;
  let renewAtMs = -Infinity;

  return async () => {
    const askedAtMs = clock.now();
    if (askedAtMs >= renewAtMs) {
      ({ accessToken } = await renew());
      renewAtMs = askedAtMs + RENEW_TOKEN_AFTER_MS;
    }
    return accessToken;
  };
}
