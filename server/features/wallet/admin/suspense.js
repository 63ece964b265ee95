import { notFound } from "@tare/rules";
import { z } from "zod";
import { idParams, output, queueRoute } from "../../../http/index.js";
import { findAsset } from "../assets.js";
import { takeGuard } from "../../../sequencer/index.js";
import { destination } from "../schemas.js";
import { payeeId } from "./house.js";

const HeldDeposit = z.object({
  id: output.id,
  ...destination,
  amount: output.decimal,
  txHash: z.string(),
  status: z.enum(["held", "completed"]),
  reason: z.string().nullable(),
  createdAt: output.time,
});

async function resolveDeposit(context, depositId, accountId) {
  const { db, engine } = context;
  const checkpoint = await takeGuard(db, "suspense");

  const held = await db.row(
    "SELECT * FROM deposits WHERE id = $1 AND status = 'held'",
    [depositId],
  );
  if (!held) throw notFound("deposit in suspense");
  await findAsset(db, held.asset);

  const credited = await engine.submit({
    type: "resolveDeposit",
    deposit: held,
    accountId,
    checkpoint,
  });

  return credited;
}

export const suspenseRoutes = (context) => [
  queueRoute(context, {
    path: "/admin/deposits",
    summary: "List the deposits in suspense",
    schema: HeldDeposit,
    select: "SELECT * FROM deposits WHERE status = 'held'",
  }),
  {
    method: "POST",
    path: "/admin/deposits/{id}/resolve",
    summary: "Credit a deposit in suspense to a subaccount or a house account",
    access: "operator",
    params: idParams,
    body: z.object({ to: payeeId }),
    response: HeldDeposit,
    handler: ({ params, body }) => resolveDeposit(context, params.id, body.to),
  },
];
