import { randomUUID } from "node:crypto";
import { NetworkError, RateLimitExceeded } from "ccxt";

const FIRST_PAUSE_MS = 100;
const LONGEST_PAUSE_MS = 2000;

const isUnanswered = (error) =>
  error instanceof NetworkError && !(error instanceof RateLimitExceeded);

/** Asking closes the key, so a copy of the write that is still on its way can no longer be applied. */
const isSurelyUnapplied = (exchange, key) =>
  exchange.requestOnce("outcomes", "POST", { key }).then(
    ({ applied }) => !applied,
    () => false,
  );

// A new error, since a dropped socket gives the same one to every request on it.
const stillUnknown = (cause, idempotencyKey) =>
  Object.assign(
    new cause.constructor(
      `${cause.message}. The outcome is unknown: repeat the call with params.idempotencyKey "${idempotencyKey}"`,
    ),
    { cause, idempotencyKey },
  );

/**
 * Repeats `send(key)` until the write's outcome is known. After one try has left a doubt, the refusal of a later one
 * says nothing about it, and so is believed only once the exchange confirms that none was applied.
 */
export async function writeOnce(exchange, send, key = randomUUID()) {
  const { closings, options } = exchange;
  const isClosed = () => exchange.closings !== closings;
  const giveUpAtMs = performance.now() + options.retryWritesForMs;
  let pauseMs = FIRST_PAUSE_MS;
  let doubt = null;

  do {
    try {
      return await send(key);
    } catch (error) {
      if (isUnanswered(error) || (isClosed() && !error.refusal)) {
        doubt = error;
      } else {
        if (error.refusal?.code === "internal_error") doubt = error;
        if (!doubt || (await isSurelyUnapplied(exchange, key))) throw error;
      }
    }
    if (isClosed() || performance.now() + pauseMs > giveUpAtMs) break;

    await exchange.sleep(pauseMs);
    pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
  } while (!isClosed());

  throw stillUnknown(doubt, key);
}
