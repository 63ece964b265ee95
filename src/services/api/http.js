import { SECOND_MS } from "@tare/rules";
import i18next from "i18next";

import { API_URL } from "../config";
import { ApiError } from "./ApiError";

export const TIMEOUT_MS = 15 * SECOND_MS;

function urlOf(path, query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);

  return API_URL + path + (pairs.length > 0 ? `?${pairs.join("&")}` : "");
}

const headersOf = ({ body, accessToken, idempotencyKey }) => ({
  ...(body && { "Content-Type": "application/json" }),
  ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
});

const noAnswer = (code) =>
  new ApiError(0, { code, reason: i18next.t(`status:request.${code}`) });

async function answerOf(response, asText) {
  if (response.ok) return asText ? response.text() : response.json();

  // An error without a code is a proxy's, and says nothing of what the exchange did.
  const refusal = await response.json();
  if (!refusal.code) throw noAnswer("unreachable");
  throw new ApiError(response.status, refusal);
}

/** One request. It resolves with the answer's body or rejects with an ApiError. */
export async function send(method, path, options = {}) {
  const url = urlOf(path, options.query);
  const body = JSON.stringify(options.body);

  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);

  try {
    const response = await fetch(url, {
      method,
      headers: headersOf(options),
      body,
      signal: deadline.signal,
    });
    return await answerOf(response, options.asText);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw noAnswer(deadline.signal.aborted ? "timeout" : "unreachable");
  } finally {
    clearTimeout(timer);
  }
}
