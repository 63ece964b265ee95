import { randomBytes, randomUUID } from "node:crypto";
import { Webhook } from "standardwebhooks";

const BODY = JSON.stringify({ type: "events.available" });

/** Events of one moment share a webhook. A lost one is not sent again, since the exchange also polls. */
export function createWebhooks() {
  const secret = `whsec_${randomBytes(32).toString("base64")}`;
  let exchangeUrl;
  let scheduled;

  function send() {
    const id = randomUUID();
    const sentAt = new Date();
    const headers = {
      "Content-Type": "application/json",
      "webhook-id": id,
      "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
      "webhook-signature": new Webhook(secret).sign(id, sentAt, BODY),
    };

    fetch(`${exchangeUrl}/webhooks/custody`, {
      method: "POST",
      headers,
      body: BODY,
    })
      .then((response) => response.arrayBuffer())
      .catch(() => {});
  }

  return {
    secret,

    sendTo(url) {
      exchangeUrl = url;
    },

    nudge() {
      clearImmediate(scheduled);
      if (exchangeUrl) scheduled = setImmediate(send);
    },
  };
}
