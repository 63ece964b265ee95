import { TRIGGER_DIRECTIONS } from "@tare/rules";
import { z } from "zod";
import { input, paging } from "../http/index.js";
import { TABLES } from "../records/index.js";

export const Order = TABLES.orders.schema;
export const Fill = TABLES.fills.schema;

export const stateQuery = z.object({
  subaccountId: input.id,
  state: z
    .enum(["open", "closed"])
    .default("open")
    .describe("The open ones come in one page"),
  ...paging(),
});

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
