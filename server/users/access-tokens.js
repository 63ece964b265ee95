import { keyAddressTest, MINUTE_MS, Refusal, SECOND_MS } from "@tare/rules";
import { createSigner, createVerifier } from "fast-jwt";
import { tokenSecretsOf } from "../secrets.js";

const LIFETIME_MS = 15 * MINUTE_MS;
// Covers a token issued while its session was ending, and clocks that differ between machines.
const LEEWAY_MS = MINUTE_MS;
const REMEMBER_ENDED_MS = LIFETIME_MS + LEEWAY_MS;
const CACHED_TOKENS = 20_000;
const ENDED_TOPIC = "credentials-ended";

export const sessionOver = () =>
  new Refusal("unauthorized", { case: "session_over" });

const addressTests = new WeakMap();

/** Refuses a key that lists addresses, unless `readAddress()` is among them. */
export function requireListedAddress({ addresses }, readAddress) {
  if (!addresses?.length) return;

  if (!addressTests.has(addresses))
    addressTests.set(addresses, keyAddressTest(addresses));

  const address = readAddress();
  if (!addressTests.get(addresses)(address))
    throw new Refusal("forbidden", { case: "key_address", address });
}

// fast-jwt's own cache hashes the token at every use, which is a twelfth of an order's cost. That would hide nothing
// here: whoever can read this memory finds the signing key in it.
function createClaimsReader(keys) {
  const claimsByToken = new Map();
  // Expiry is judged at each use, by our clock.
  const [verify, verifyPrevious] = keys.map((key) =>
    createVerifier({ key, algorithms: ["HS256"], ignoreExpiration: true }),
  );

  function verifyByEither(token) {
    try {
      return verify(token);
    } catch (error) {
      if (!verifyPrevious) throw error;
      return verifyPrevious(token);
    }
  }

  function verifyAndKeep(token) {
    const claims = verifyByEither(token);

    if (claimsByToken.size >= CACHED_TOKENS) claimsByToken.clear();
    claimsByToken.set(token, claims);
    return claims;
  }

  return (token) => claimsByToken.get(token) ?? verifyAndKeep(token);
}

/**
 * A token carries its caller, so checking one needs no SQL: `{ userId, sessionId, rooted }` for a session,
 * `{ userId, keyId, subaccountId, scopes, addresses }` for an API key. Each process remembers the sessions and keys
 * that have ended for as long as their tokens could live.
 */
export function createAccessTokens({ config, clock, db, bus }) {
  const keys = tokenSecretsOf(config);
  const sign = createSigner({ key: keys[0], algorithm: "HS256" });
  const readClaims = createClaimsReader(keys);

  const endedAtMs = new Map();
  const listeners = [];
  let loadedAtMs = -Infinity;

  function remember(ids) {
    const news = ids.filter((id) => !endedAtMs.has(id));
    if (news.length === 0) return;

    for (const id of news) endedAtMs.set(id, clock.now());
    for (const listener of listeners) listener(news);
  }
  bus.subscribe(ENDED_TOPIC, remember);

  return {
    issue(caller) {
      const iat = Math.floor(clock.now() / SECOND_MS);
      return sign({
        sub: caller.userId,
        iat,
        exp: iat + LIFETIME_MS / SECOND_MS,
        caller,
      });
    },

    verify(token, readAddress) {
      let claims;
      try {
        claims = readClaims(token);
      } catch {
        throw sessionOver();
      }

      const { caller, exp } = claims;
      if (
        clock.now() >= exp * SECOND_MS ||
        endedAtMs.has(caller.sessionId ?? caller.keyId)
      )
        throw sessionOver();

      requireListedAddress(caller, readAddress);
      return caller;
    },

    /** Stops the tokens of these session or key ids, in every process. */
    announceEnded: (ids) => bus.publish(ENDED_TOPIC, ids),

    onEnded: (listener) => listeners.push(listener),

    /** Runs at start, and then regularly in case an announcement was lost. */
    async loadEnded() {
      const nowMs = clock.now();
      const forgetBeforeMs = nowMs - REMEMBER_ENDED_MS;
      const sinceMs = Math.max(forgetBeforeMs, loadedAtMs - LEEWAY_MS);
      const ended = await db.rows(
        `SELECT id FROM sessions WHERE ended_at > $1
         UNION ALL
         SELECT id FROM api_keys WHERE ended_at > $1`,
        [new Date(sinceMs)],
      );

      loadedAtMs = nowMs;
      remember(ended.map(({ id }) => id));
      for (const [id, timeMs] of endedAtMs) {
        if (timeMs < forgetBeforeMs) endedAtMs.delete(id);
      }
    },
  };
}
