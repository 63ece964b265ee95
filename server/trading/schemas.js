import { TRIGGER_DIRECTIONS } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../http/index.js";
import { TABLES } from "../records/index.js";
import { ENDED_STATUSES, historyQuery } from "./histories.js";

export const Order = TABLES.orders.schema;
export const Fill = TABLES.fills.schema;

/** For each of several requests, the order that came of it or its refusal. */
export const Outcome = z.union([
  z.object({ order: Order }),
  z.object({ error: output.error }),
]);

export const stateQuery = (table) =>
  z.object({
    subaccountId: input.id,
    state: z
      .enum(["open", "closed"])
      .optional()
      .describe("Open, if left out. The open ones come in one page"),
    ...historyQuery(table),
  });

export const EndedStatus = z.enum(ENDED_STATUSES);

export const ClientOrderId = input.text(64).min(1);

export const rootedFields = { twoFactorCode: input.optionalCode };

export const triggerFields = {
  triggerPrice: input.positiveDecimal.nullish(),
  trailDelta: input.positiveDecimal.nullish(),
};

/** What the user saw when they confirmed, which holds however late the request arrives. */
export const confirmedFields = {
  worstPrice: input.positiveDecimal
    .nullish()
    .describe("A market order has no fill beyond it"),
  triggerDirection: z
    .enum(TRIGGER_DIRECTIONS)
    .nullish()
    .describe("Refuses a stop if the price has already passed its trigger"),
};
