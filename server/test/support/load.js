import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { callApi } from "../../../dev/support/api-client.js";
import { audit } from "../../audit/index.js";
import { orderOf } from "./trading.js";
import { waitFor } from "./wait.js";

const TIMEOUT_MS = 15_000;
const RETRY_MS = 25;
/** The pauses grow, or a long outage would keep a core busy with refusals. */
const TRIES_PER_PACE = 20;
// While a test waits for something else, such as a process to start, traffic at full speed would only slow that down.
const FULL_SPEED_MS = 1000;
const IDLE_PAUSE_MS = 400;
const SIDES = ["buy", "sell"];
const PRICES = ["99.98", "100.01", "100", "99.99", "100.02"];

/** The nth of an endless series of resting and crossing orders. */
export function nthOrder(users, number, terms) {
  const user = users[number % users.length];
  const side = SIDES[Math.floor(number / users.length) % SIDES.length];
  const price = PRICES[number % PRICES.length];

  return {
    user,
    key: randomUUID(),
    path: "/orders",
    body: orderOf(user, side, "0.2", price, terms),
  };
}

/** Gives `{ status, answer }`, or `{}` if no answer came. */
async function tryToSend(url, { user, key, path, body }) {
  try {
    const { status, body: answer } = await callApi(url + path, {
      method: "POST",
      json: body,
      token: user.freshToken(),
      idempotencyKey: key,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });

    return { status, answer };
  } catch {
    return {};
  }
}

/**
 * Clients that send what `nextRequest(number)` gives, `{ user, key, path, body, givesUp? }`, at full speed during an
 * `accepts` and just after it. While an outcome is unknown they repeat the request under its key, at the next of
 * `urls`, unless it `givesUp`.
 *
 * Each request gains its `tries`, their `statuses`, its `answer` and its `outcome`: "accepted", "refused" or "unknown".
 */
export function startLoad(
  t,
  {
    urls,
    users,
    clients = 8,
    nextRequest = (number) => nthOrder(users, number),
  },
) {
  const requests = [];
  let startedCount = 0;
  let endedCount = 0;
  let acceptedCount = 0;
  let isSending = true;
  let isRetrying = true;
  let wantedAtMs = performance.now();

  async function sendUntilKnown(request, number) {
    while (isRetrying) {
      request.tries += 1;
      const url = urls[(number + request.tries) % urls.length];
      const { status, answer } = await tryToSend(url, request);
      request.statuses.push(status);

      if (status < 500) {
        request.answer = answer;
        request.outcome = status === 200 ? "accepted" : "refused";
      }
      if (request.answer || request.givesUp) return;
      await delay(RETRY_MS * Math.ceil(request.tries / TRIES_PER_PACE));
    }
  }

  async function sendNext() {
    const number = startedCount++;
    const request = {
      ...(await nextRequest(number)),
      outcome: "unknown",
      tries: 0,
      statuses: [],
    };
    requests.push(request);

    await sendUntilKnown(request, number);
    if (request.outcome === "accepted") acceptedCount += 1;
    endedCount += 1;
  }

  const running = Array.from({ length: clients }, async () => {
    while (isSending) {
      await sendNext();
      if (performance.now() - wantedAtMs > FULL_SPEED_MS)
        await delay(IDLE_PAUSE_MS);
    }
  });

  /** Leaves the unknown outcomes unknown. */
  async function abandon() {
    isSending = false;
    isRetrying = false;
    await Promise.all(running);

    return requests;
  }
  t.after(abandon);

  return {
    requests,
    abandon,

    /** Waits until `count` more requests have been accepted. */
    accepts(count) {
      const target = acceptedCount + count;

      return waitFor(() => {
        wantedAtMs = performance.now();
        return acceptedCount >= target;
      }, "requests to be accepted");
    },

    /** Sends nothing new, and waits until every outcome is known or given up. */
    async finish() {
      isSending = false;
      await waitFor(() => endedCount === startedCount);

      return abandon();
    },
  };
}

/**
 * An accepted request is stored once, a refused one never, an unknown one once at most, and the audit is clean.
 * Only an order shows its key, so a transfer or withdrawal must have an amount of its own, named in its key.
 */
export async function assertNothingLostOrDoubled(db, requests) {
  const stored = await db.rows(
    `SELECT key, array_agg(id::text) AS ids
     FROM (
       SELECT id, client_order_id AS key FROM orders
       UNION ALL SELECT id, 'transfer ' || trim_scale(amount) FROM transfers
       UNION ALL SELECT id, 'withdrawal ' || trim_scale(amount) FROM withdrawals
     ) AS effects
     GROUP BY key`,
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
