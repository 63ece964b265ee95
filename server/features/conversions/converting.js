import { MAX_BATCH_CONVERSIONS } from "@tare/rules";
import { z } from "zod";
import { input, output, paging, toList } from "../../http/index.js";
import { pageOfPeriod } from "../../periods.js";
import { TABLES } from "../../records/index.js";
import {
  requireOwnSubaccount,
  rootedFields,
  submitAsCaller,
  submitTrade,
} from "../../trading/index.js";

const Conversion = TABLES.conversions.schema;

const NewConversion = z.strictObject({
  from: input.asset,
  to: input.asset,
  amount: input.positiveDecimal.describe("The most of `from` to spend"),
  minReceive: input.decimal.describe("The least of `to`, after fees"),
});

const SmallBalance = z.object({
  from: z.string(),
  to: z.string(),
  amount: output.decimal,
  spent: output.decimal.optional(),
  received: output.decimal.optional(),
  minReceive: output.decimal.optional(),
  fee: output.decimal.optional(),
  cost: output.decimal
    .optional()
    .describe("The fee, and what is lost against the mid price"),
  error: output.error.optional().describe("In place of the figures"),
});

async function listConversions(context, { caller, query }) {
  await requireOwnSubaccount(context, caller, query.subaccountId);

  return pageOfPeriod(context.db, query, {
    rows: "conversions WHERE subaccount_id = $1",
    owner: query.subaccountId,
  });
}

function submitBody(context, call, type) {
  const { twoFactorCode, ...fields } = call.body;

  return submitTrade(context, call, type, fields);
}

export const conversionRoutes = (context) => [
  {
    method: "POST",
    path: "/conversions",
    summary: "Convert one asset to another through the books, all or nothing",
    access: "trade",
    idempotent: true,
    body: NewConversion.extend({ subaccountId: input.id, ...rootedFields }),
    response: Conversion,
    handler: (call) => submitBody(context, call, "convert"),
  },
  {
    method: "POST",
    path: "/conversions/batch",
    summary: "Make several conversions, each all or nothing by itself",
    access: "trade",
    idempotent: true,
    body: z.strictObject({
      subaccountId: input.id,
      conversions: z.array(NewConversion).min(1).max(MAX_BATCH_CONVERSIONS),
      ...rootedFields,
    }),
    response: output.list(
      z.union([
        z.object({ conversion: Conversion }),
        z.object({ error: output.error }),
      ]),
    ),
    handler: (call) => submitBody(context, call, "convertEach").then(toList),
  },
  {
    method: "GET",
    path: "/conversions",
    summary: "List a subaccount's conversions, newest first",
    access: "read",
    query: z.object({ subaccountId: input.id, ...input.period, ...paging() }),
    response: output.list(Conversion),
    handler: (call) => listConversions(context, call),
  },
  {
    method: "GET",
    path: "/conversions/small-balances",
    summary: "Preview the sale of the balances that are too small for an order",
    access: "read",
    query: z.object({ subaccountId: input.id }),
    response: output.list(SmallBalance),
    handler: (call) =>
      submitAsCaller(context, call, "previewSmallBalances", call.query).then(
        toList,
      ),
  },
];
