import { z } from "zod";
import { input } from "../../http/index.js";
import { findAsset } from "./assets.js";
import { historyRoute } from "./history.js";
import { Transfer } from "./schemas.js";

const TRANSFERS = {
  table: "transfers",
  subaccountColumns: "from_subaccount_id, to_subaccount_id",
};

export const transferRoutes = (context) => [
  {
    method: "POST",
    path: "/transfers",
    summary: "Move funds between your subaccounts",
    access: "session",
    idempotent: true,
    body: z.object({
      fromSubaccountId: input.id,
      toSubaccountId: input.id,
      asset: input.asset,
      amount: input.positiveDecimal,
    }),
    response: Transfer,
    async handler({ caller: { userId }, body, idempotencyKey }) {
      await findAsset(context.db, body.asset);
      return context.engine.submit(
        { type: "transfer", userId, ...body },
        { idempotency: { key: idempotencyKey } },
      );
    },
  },
  historyRoute(context, TRANSFERS),
];
