import { SECOND_MS } from "@tare/rules";
import { Webhook } from "standardwebhooks";
import { NEWEST_EVENT_ID } from "../events.js";

const BODY = "{}";
const TIMEOUT_MS = 5 * SECOND_MS;

/** Gives a function that tells the exchange if there are new events. A lost webhook is not repeated: it also polls. */
export function createNudge({ config: { webhook }, db, log }) {
  let toldId;

  async function post(id) {
    const now = new Date();
    const response = await fetch(webhook.url, {
      method: "POST",
      body: BODY,
      headers: {
        "Content-Type": "application/json",
        "webhook-id": id,
        "webhook-timestamp": Math.floor(now / SECOND_MS),
        "webhook-signature": new Webhook(webhook.secret).sign(id, now, BODY),
      },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });

    await response.body?.cancel();
    if (!response.ok) throw new Error(`It answered ${response.status}`);
  }

  return async function nudge() {
    const newest = webhook && (await db.row(NEWEST_EVENT_ID));
    if (!newest || newest.id === toldId) return;

    toldId = newest.id;
    post(toldId).catch(({ message }) =>
      log.warn({ reason: message }, "The exchange took no webhook"),
    );
  };
}
