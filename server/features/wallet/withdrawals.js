import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import { findOwnItem, historyItemRoute, historyRoute } from "./history.js";
import { networkName, place, typedPlace, Withdrawal } from "./schemas.js";
import {
  checkRoute,
  previewWithdrawal,
  requestWithdrawal,
} from "./withdrawal-request.js";

const RECENT_ADDRESSES = 5;
const RECENT_WITHDRAWALS = 100;

const WITHDRAWALS = {
  table: "withdrawals",
  noun: "withdrawal",
  subaccountColumns: "subaccount_id",
};

const Route = z.object({ asset: input.asset, ...typedPlace });
const Payment = Route.extend({
  subaccountId: input.id,
  amount: input.positiveDecimal,
});

// The order of its fields is part of what a repeat under an idempotency key is compared by.
const WithdrawalRequest = z.object({
  subaccountId: input.id,
  ...Payment.shape,
  maxFee: input.decimal.optional(),
  twoFactorCode: input.optionalCode,
});

const Destination = z.object({
  ...place,
  internal: Withdrawal.shape.internal,
  name: z.string().nullable().describe("In your address book"),
  isFirst: z.boolean().describe("No withdrawal of yours has reached it yet"),
  doubt: z
    .enum(["typed_without_checksum", "network_without_checksum", "off_curve"])
    .nullable()
    .describe("Why the address may hold a typing mistake"),
});

const Preview = Destination.extend(
  Withdrawal.pick({ fee: true, free: true, underReview: true }).shape,
);

const RecentAddress = z.object({ ...place, lastUsedAt: output.time });

const selectRecentAddresses = (db, userId, network) =>
  db.rows(
    `SELECT network, address, memo, max(created_at) AS last_used_at
     FROM (
       SELECT * FROM withdrawals
       WHERE user_id = $1 AND network = $2 AND status = 'completed'
       ORDER BY id DESC LIMIT $3
     ) AS recent
     GROUP BY network, address, memo
     ORDER BY max(id) DESC LIMIT $4`,
    [userId, network, RECENT_WITHDRAWALS, RECENT_ADDRESSES],
  );

export const withdrawalRoutes = (context) => [
  {
    method: "POST",
    path: "/withdrawals",
    summary: "Withdraw to an address; the fee is added to the amount",
    access: "session",
    idempotent: true,
    body: WithdrawalRequest,
    response: Withdrawal,
    async handler({ caller: { userId, sessionId }, body, idempotencyKey }) {
      const { twoFactorCode: code, ...request } = body;
      return requestWithdrawal(context, {
        userId,
        sessionId,
        request,
        code,
        idempotencyKey,
      });
    },
  },
  {
    method: "POST",
    path: "/withdrawals/destination",
    summary: "Check where a withdrawal would go, before its amount is known",
    access: "session",
    body: Route,
    response: Destination,
    async handler({ caller, body }) {
      const { destination } = await checkRoute(context, caller.userId, body);
      return destination;
    },
  },
  {
    method: "POST",
    path: "/withdrawals/preview",
    summary: "Check a withdrawal and show its terms, without making it",
    access: "session",
    rateLimit: "heavy",
    body: Payment,
    response: Preview,
    handler: ({ caller, body }) =>
      previewWithdrawal(context, caller.userId, body),
  },
  {
    method: "DELETE",
    path: "/withdrawals/{id}",
    summary: "Cancel a withdrawal that has not gone to the custodian",
    access: "session",
    idempotent: true,
    params: idParams,
    response: Withdrawal,
    async handler({ caller, params: { id }, idempotencyKey }) {
      await findOwnItem(context.db, caller, WITHDRAWALS, id);
      return context.engine.submit(
        {
          type: "cancelWithdrawal",
          userId: caller.userId,
          withdrawalId: id,
          reasonCode: "withdrawal_cancelled",
        },
        { idempotency: { key: idempotencyKey } },
      );
    },
  },
  historyRoute(context, WITHDRAWALS),
  historyItemRoute(context, WITHDRAWALS),
  {
    method: "GET",
    path: "/withdrawal-addresses",
    summary: "List the addresses on a network that you last withdrew to",
    access: "session",
    query: z.object({ network: networkName }),
    response: output.list(RecentAddress),
    handler: ({ caller, query }) =>
      selectRecentAddresses(context.db, caller.userId, query.network).then(
        toList,
      ),
  },
];
