import { SECOND_MS } from "@tare/rules";
import { jwtDecode } from "jwt-decode";

import { RequestFailure } from "../api/ApiError";
import { send } from "../api/http";
import { serverNow } from "../api/serverTime";
import { expireSession } from "./session";
import { getTokens, setTokens } from "./tokens";

const RENEW_EARLY_MS = 30 * SECOND_MS;

let renewal = null;

const sessionOver = () => new RequestFailure(401, "session_expired");

async function renew(session) {
  const { refreshToken } = session;
  const isCurrent = () => getTokens() === session;

  try {
    const pair = await send("POST", "/auth/refresh", {
      body: { refreshToken },
    });
    if (!isCurrent()) throw sessionOver();

    await setTokens({ ...session, ...pair });
    return pair.accessToken;
  } catch (error) {
    // A timeout, a rate limit or an outage says nothing against the session.
    if (error.status !== 401) throw error;

    if (isCurrent()) await expireSession(error.code);
    throw sessionOver();
  }
}

/** A token to replace `staleToken`. However many callers ask at once, the server is asked once. */
export async function renewedAccessToken(staleToken) {
  const session = getTokens();

  // A request that one user made is never repeated in the name of the next.
  if (session?.userId !== jwtDecode(staleToken).sub) throw sessionOver();
  if (session.accessToken !== staleToken) return session.accessToken;

  renewal ??= renew(session).finally(() => {
    renewal = null;
  });
  return renewal;
}

/** The access token, renewed if it is about to expire; undefined when signed out. */
export async function validAccessToken() {
  const accessToken = getTokens()?.accessToken;
  if (!accessToken) return undefined;

  const leftMs = jwtDecode(accessToken).exp * SECOND_MS - serverNow();
  return leftMs > RENEW_EARLY_MS
    ? accessToken
    : renewedAccessToken(accessToken);
}

/** Renews the token in time even while no request is made. Returns the function that stops it. */
export function keepTokenValid() {
  // A renewal that fails is tried again by the next check or request.
  const check = () => validAccessToken().catch(() => {});

  const timer = setInterval(check, RENEW_EARLY_MS / 2);
  return () => clearInterval(timer);
}
