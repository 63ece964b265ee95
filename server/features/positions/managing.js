import { MAX_POSITIONS_CLOSED, Refusal } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import {
  Order,
  Outcome,
  confirmedFields,
  ifNotLive,
  loadOwn,
  outcomesUpToDate,
  rootedFields,
  submitAsCaller,
  submitTrade,
  triggerFields,
  upToDate,
  withLatestPeaks,
} from "../../trading/index.js";
import { Position } from "./schemas.js";

const ON_POSITION = {
  method: "POST",
  access: "trade",
  idempotent: true,
  params: idParams,
};

export function manageRoutes(context) {
  function act(submit, call, type, fields) {
    const positionId = call.params.id;

    async function refuseEnded() {
      const { status } = await loadOwn(
        context,
        call.caller,
        "position",
        positionId,
      );
      throw new Refusal(
        "position_not_open",
        status === "liquidated" ? { case: status } : {},
      );
    }

    return submit(context, call, type, { positionId, ...fields }).catch(
      ifNotLive(refuseEnded),
    );
  }

  const sendOrder = async (call, type, fields) =>
    upToDate(
      context,
      await act(submitTrade, call, type, {
        ...fields,
        clientOrderId: call.idempotencyKey,
      }),
    );

  return [
    {
      ...ON_POSITION,
      path: "/positions/{id}/close",
      summary: "Close a position or part of it, at market or at a limit",
      body: z.strictObject({
        quantity: input.positiveDecimal.nullish(),
        price: input.positiveDecimal
          .nullish()
          .describe("Makes it a reduce-only limit order that rests"),
        worstPrice: confirmedFields.worstPrice,
        ...rootedFields,
      }),
      response: Order,
      handler(call) {
        const { twoFactorCode, ...terms } = call.body;

        return sendOrder(call, "closePosition", terms);
      },
    },
    {
      ...ON_POSITION,
      path: "/positions/{id}/reverse",
      summary:
        "Close a position and open the opposite one at market, all or nothing",
      body: z.strictObject({
        size: input.positiveDecimal
          .nullish()
          .describe("Refuses it if the position is no longer of this size"),
        leverage: z
          .int()
          .min(1)
          .optional()
          .describe("The position's own, if left out"),
        worstPrice: confirmedFields.worstPrice,
        ...rootedFields,
      }),
      response: z.object({ closed: Order, opened: Order }),
      async handler(call) {
        const { twoFactorCode, ...terms } = call.body;
        const [closed, opened] = await act(
          submitTrade,
          call,
          "reversePosition",
          {
            ...terms,
            clientOrderId: call.idempotencyKey,
          },
        );

        return { closed, opened };
      },
    },
    {
      method: "POST",
      path: "/positions/close",
      summary: "Close several positions at market, with an outcome for each",
      access: "trade",
      idempotent: true,
      body: z.strictObject({
        positions: z
          .array(
            z.strictObject({
              id: input.id,
              worstPrice: confirmedFields.worstPrice,
            }),
          )
          .min(1)
          .max(MAX_POSITIONS_CLOSED),
        ...rootedFields,
      }),
      response: output.list(Outcome),
      async handler(call) {
        const { positions } = call.body;
        const outcomes = await submitTrade(context, call, "closePositions", {
          positions,
        });

        return toList(await outcomesUpToDate(context, outcomes));
      },
    },
    {
      ...ON_POSITION,
      path: "/positions/{id}/margin",
      summary: "Add margin or, with a negative amount, remove it",
      body: z.object({ amount: input.signedDecimal }),
      response: Position,
      handler: (call) => act(submitAsCaller, call, "changeMargin", call.body),
    },
    {
      ...ON_POSITION,
      path: "/positions/{id}/stops",
      summary: "Set a position's stop-loss, take-profit or trailing stop",
      body: z.strictObject({
        type: z.enum(["stop", "trailing_stop"]),
        ...triggerFields,
        triggerDirection: confirmedFields.triggerDirection,
        ...rootedFields,
      }),
      response: Order,
      handler(call) {
        const { twoFactorCode, ...stop } = call.body;

        return sendOrder(call, "attachStop", { stop });
      },
    },
    {
      ...ON_POSITION,
      method: "PUT",
      path: "/positions/{id}/stops",
      summary:
        "Set several of a position's stops, all or none. Null removes one",
      body: z.strictObject({
        stopLoss: input.positiveDecimal.nullish(),
        takeProfit: input.positiveDecimal.nullish(),
        trailDelta: triggerFields.trailDelta,
        ...rootedFields,
      }),
      response: output.list(Order),
      async handler(call) {
        const { twoFactorCode, ...changes } = call.body;
        const stops = await act(submitTrade, call, "setStops", changes);

        return toList(await withLatestPeaks(context.db, stops));
      },
    },
  ];
}
