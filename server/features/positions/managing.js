import { Refusal } from "@tare/rules";
import { z } from "zod";
import { idParams, input } from "../../http/index.js";
import {
  Order,
  confirmedFields,
  ifNotLive,
  loadOwn,
  rootedFields,
  submitAsCaller,
  submitTrade,
  triggerFields,
  upToDate,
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
      summary: "Close a position at market, or part of it",
      body: z.strictObject({
        quantity: input.positiveDecimal.nullish(),
        worstPrice: confirmedFields.worstPrice,
        ...rootedFields,
      }),
      response: Order,
      handler(call) {
        const { quantity, worstPrice } = call.body;

        return sendOrder(call, "closePosition", { quantity, worstPrice });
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
  ];
}
