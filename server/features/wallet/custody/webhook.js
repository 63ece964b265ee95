import { Refusal } from "@tare/rules";
import { Webhook } from "standardwebhooks";
import { output } from "../../../http/index.js";

export const NUDGE_TOPIC = "custody-nudged";

export function webhookRoutes({ config, bus }) {
  const webhook = new Webhook(config.CUSTODY_WEBHOOK_SECRET);

  function requireSignature(rawBody, headers) {
    try {
      webhook.verify(rawBody, headers, { jsonParse: false });
    } catch (error) {
      throw new Refusal("unauthorized", {
        case: "webhook",
        detail: error.message,
      });
    }
  }

  return [
    {
      method: "POST",
      path: "/webhooks/custody",
      summary:
        "Have the custodian's events read now; signed as a Standard Webhook",
      access: "public",
      signed: true,
      response: output.nothing,
      handler({ rawBody, headers }) {
        requireSignature(rawBody, headers);
        bus.publish(NUDGE_TOPIC, {});
      },
    },
  ];
}
