import { Refusal } from "@tare/rules";
import { z } from "zod";
import { input } from "../../http/index.js";
import {
  Outcome,
  outcomesUpToDate,
  rootedFields,
  submitAsCaller,
  submitTrade,
} from "../../trading/index.js";
import { loadCancelled } from "./cancelling.js";
import { NewOrder, orderRequest } from "./placing.js";

const MAX_BATCH_ITEMS = 20;

const listOf = (item) => z.array(item).max(MAX_BATCH_ITEMS).default([]);

const Batch = z
  .strictObject({
    cancel: listOf(input.id),
    place: listOf(NewOrder),
    ...rootedFields,
  })
  .refine(
    ({ cancel, place }) => cancel.length + place.length <= MAX_BATCH_ITEMS,
    { error: "batch_size", params: { most: MAX_BATCH_ITEMS } },
  );

const Outcomes = z.array(Outcome);

async function outcomeOfEnded(context, caller, orderId) {
  try {
    return { order: await loadCancelled(context, caller, orderId) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    return { error: error.toJSON() };
  }
}

async function runBatch(context, call) {
  const { caller, body } = call;
  const place = body.place.map((order) => orderRequest(order, call));
  const submit = place.length > 0 ? submitTrade : submitAsCaller;

  const outcomes = await submit(context, call, "batchOrders", {
    cancel: body.cancel,
    place,
  });
  const cancelled = await Promise.all(
    outcomes.cancel.map((outcome, at) =>
      outcome.error?.code === "not_found"
        ? outcomeOfEnded(context, caller, body.cancel[at])
        : outcome,
    ),
  );
  const placed = await outcomesUpToDate(context, outcomes.place);

  return { cancel: cancelled, place: placed };
}

export const batchRoute = (context) => ({
  method: "POST",
  path: "/orders/batch",
  op: "batch",
  summary: "Cancel and then place several orders, with an outcome for each",
  access: "trade",
  idempotent: true,
  body: z.compile(Batch, { strict: true }),
  response: z.object({ cancel: Outcomes, place: Outcomes }),
  handler: (call) => runBatch(context, call),
});
