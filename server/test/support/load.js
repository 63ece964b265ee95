import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { audit } from "../../audit/index.js";
import { orderOf } from "./trading.js";
import { waitFor } from "./wait.js";

const TIMEOUT_MS = 15_000;
const RETRY_MS = 25;
const SIDES = ["buy", "sell"];
const PRICES = ["99.98", "100.01", "100", "99.99", "100.02"];

/** Gives the answer's body, or nothing if the order may or may not have been placed. */
async function tryToPlace(url, user, { key, order }) {
  try {
    const response = await fetch(`${url}/orders`, {
      method: "POST",
      body: JSON.stringify(order),
      headers: {
        Authorization: `Bearer ${user.freshToken()}`,
        "Content-Type": "application/json",
        "Idempotency-Key": key,
      },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.json();

    return response.status < 500 ? body : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Clients that place resting and crossing orders without pause. While an outcome is unknown they repeat the order
 * under its key, at the next of `urls`. A request is `{ key, order, outcome, tries, answer }`, and
 * its outcome "accepted", "refused" or "unknown".
 */
export function startLoad(t, { urls, users, clients = 8 }) {
  const requests = [];
  let acceptedCount = 0;
  let isPlacing = true;
  let isRetrying = true;

  async function placeNext() {
    const number = requests.length;
    const user = users[number % users.length];
    const side = SIDES[Math.floor(number / users.length) % SIDES.length];
    const request = {
      key: randomUUID(),
      order: orderOf(user, side, "0.2", PRICES[number % PRICES.length]),
      outcome: "unknown",
      tries: 0,
    };
    requests.push(request);

    while (!request.answer) {
      if (!isRetrying) return;
      if (request.tries > 0) await delay(RETRY_MS);

      request.tries += 1;
      const url = urls[(number + request.tries) % urls.length];
      request.answer = await tryToPlace(url, user, request);
    }

    request.outcome = request.answer.id ? "accepted" : "refused";
    if (request.outcome === "accepted") acceptedCount += 1;
  }

  const running = Array.from({ length: clients }, async () => {
    while (isPlacing) await placeNext();
  });

  /** Leaves the unknown outcomes unknown. */
  async function abandon() {
    isPlacing = false;
    isRetrying = false;
    await Promise.all(running);

    return requests;
  }
  t.after(abandon);

  return {
    requests,
    abandon,

    /** Waits until `count` more orders have been accepted. */
    accepts(count) {
      const target = acceptedCount + count;

      return waitFor(() => acceptedCount >= target, "orders to be accepted");
    },

    /** Places no more orders, and waits until every outcome is known. */
    async finish() {
      isPlacing = false;
      await waitFor(() => requests.every(({ answer }) => answer));

      return abandon();
    },
  };
}

/** An accepted order is stored once, a refused one never, an unknown one once at most, and the audit is clean. */
export async function assertNothingLostOrDoubled(db, requests) {
  const stored = await db.rows(
    "SELECT client_order_id AS key, array_agg(id::text) AS ids FROM orders GROUP BY 1",
  );
  const idsByKey = new Map(stored.map(({ key, ids }) => [key, ids]));

  for (const { key, outcome, answer } of requests) {
    const ids = idsByKey.get(key) ?? [];
    const expected = {
      accepted: [answer?.id],
      refused: [],
      unknown: ids.slice(0, 1),
    };

    assert.deepEqual(
      { key, outcome, ids },
      { key, outcome, ids: expected[outcome] },
    );
  }

  assert.deepEqual(await audit(db), { ok: true, problems: [] });
}
