import { MODES } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output } from "../../http/index.js";
import { submitAsCaller } from "../../trading/index.js";

const limitFields = {
  dailyLoss: output.decimal.nullable().describe("In USDT"),
  maxLeverage: z.int().nullable(),
};

const Limits = z
  .object({
    subaccountId: output.id,
    ...limitFields,
    lossToday: output.decimal,
    lossLeft: output.decimal.nullable(),
    lockedUntil: output.time
      .nullable()
      .describe("Set once the day's loss has reached the limit"),
    pending: z
      .object({ ...limitFields, appliesAt: output.time })
      .nullable()
      .describe("The looser limits that were asked for"),
    raisedPositionCap: output.decimal
      .nullable()
      .describe("In USDT, if the operator has raised the user's position cap"),
  })
  .meta({ id: "PersonalLimits" });

export function limitRoutes(context) {
  const route = (type) => ({
    path: "/subaccounts/{id}/limits",
    params: idParams,
    response: Limits,
    handler: (call) =>
      submitAsCaller(context, call, type, {
        subaccountId: call.params.id,
        ...call.body,
      }),
  });

  return [
    {
      ...route("readLimits"),
      method: "GET",
      summary: "Show a subaccount's personal limits and today's loss",
      access: "read",
    },
    {
      ...route("setLimits"),
      method: "PUT",
      summary: "Tighten personal limits now, or loosen them in 24 hours",
      access: "session",
      idempotent: true,
      body: z.strictObject({
        dailyLoss: input.positiveDecimal.nullish(),
        maxLeverage: z.int().min(1).max(MODES.perp.maxLeverage).nullish(),
      }),
    },
  ];
}
