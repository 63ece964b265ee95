import { MINUTE_MS } from "@tare/rules";
import { createClient } from "../support/api-client.js";

const RENEW_TOKEN_AFTER_MS = 10 * MINUTE_MS;

export const clientWithToken = ({ exchange }, accessToken) =>
  createClient(
    () => exchange.url,
    () => accessToken,
  );

/** A client that stays signed in however far the clock moves. `renew` gives `{ accessToken }`. */
export function lastingClient({ exchange, clock }, renew) {
  let accessToken;
  let renewAtMs = -Infinity;

  async function getToken() {
    const askedAtMs = clock.now();
    if (askedAtMs >= renewAtMs) {
      ({ accessToken } = await renew());
      renewAtMs = askedAtMs + RENEW_TOKEN_AFTER_MS;
    }
    return accessToken;
  }

  return createClient(() => exchange.url, getToken);
}
