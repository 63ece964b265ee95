import { formatUnits, notFound } from "@tare/rules";
import { z } from "zod";
import { idParams, output, queueRoute } from "../../../http/index.js";
import { findAsset } from "../assets.js";
import { takeGuard } from "../../../sequencer/index.js";
import { destination } from "../schemas.js";
import { findPayee, payeeId } from "./house.js";

const HeldDeposit = z.object({
  id: output.id,
  ...destination,
  amount: output.decimal,
  txHash: z.string(),
  status: z.enum(["held", "completed"]),
  reason: z.string().nullable(),
  createdAt: output.time,
});

const HELD_WITH_OWNERS = `
  SELECT id, asset, network, address, memo, amount, tx_hash, status, reason, created_at, owner.*
  FROM deposits LEFT JOIN LATERAL (
    SELECT user_id, (SELECT email FROM users WHERE id = user_id), id AS subaccount_id FROM subaccounts
    WHERE id = coalesce(deposits.account_id, (
      SELECT account_id FROM deposit_addresses
      WHERE network = deposits.network AND address = deposits.address AND coalesce(memo, '') = coalesce(deposits.memo, '')
    ))
  ) AS owner ON true
  WHERE status = 'held'`;

async function findHeld(db, depositId) {
  const held = await db.row(
    "SELECT * FROM deposits WHERE id = $1 AND status = 'held'",
    [depositId],
  );
  if (!held) throw notFound("deposit in suspense");
  await findAsset(db, held.asset);
  return held;
}

async function describeCredit(db, { params, body }) {
  const payee = await findPayee(db, body.to);
  if (!payee) return undefined;

  const { userId, email, subaccountId } = payee;
  const { id, asset, amount, txHash } = await findHeld(db, params.id);
  return {
    kind: "deposit_credit",
    params: {
      depositId: String(id),
      asset,
      amount,
      txHash,
      email,
      subaccountId,
    },
    summary: `Credit ${formatUnits(amount)} ${asset} from suspense to ${email}`,
    userId,
  };
}

async function resolveDeposit(
  { db, engine },
  { params, body, idempotencyKey },
) {
  const checkpoint = await takeGuard(db, "suspense");
  const deposit = await findHeld(db, params.id);

  return engine.submit(
    { type: "resolveDeposit", deposit, accountId: body.to, checkpoint },
    { idempotency: { key: idempotencyKey, request: { params, body } } },
  );
}

export const suspenseRoutes = (context) => [
  queueRoute(context, {
    path: "/admin/deposits",
    summary: "List the deposits in suspense",
    roles: ["support", "compliance", "treasury"],
    schema: HeldDeposit.extend({
      userId: output.uuid.nullable().describe("Whose address it came to"),
      email: z.string().nullable(),
      subaccountId: output.id.nullable(),
    }),
    select: HELD_WITH_OWNERS,
  }),
  {
    method: "POST",
    path: "/admin/deposits/{id}/resolve",
    summary: "Credit a deposit in suspense to a subaccount or a house account",
    access: "operator",
    roles: ["treasury"],
    idempotent: true,
    alerts: true,
    secondOperator: (call) => describeCredit(context.db, call),
    params: idParams,
    body: z.object({ to: payeeId }),
    response: HeldDeposit,
    handler: (call) => resolveDeposit(context, call),
  },
];
