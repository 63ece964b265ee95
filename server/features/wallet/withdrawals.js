import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { historyItemRoute, historyRoute } from "./history.js";
import { assetCode, destination, networkName, Withdrawal } from "./schemas.js";
import { requestWithdrawal } from "./withdrawal-request.js";

const RECENT_ADDRESSES = 5;
const RECENT_WITHDRAWALS = 100;

const WITHDRAWALS = {
  table: "withdrawals",
  noun: "withdrawal",
  subaccountColumns: "subaccount_id",
};

const WithdrawalRequest = z.object({
  subaccountId: input.id,
  asset: assetCode,
  network: networkName,
  address: input.text(256),
  memo: input.text(256).nullish(),
  amount: input.positiveDecimal,
  maxFee: input.decimal.optional(),
  twoFactorCode: input.optionalCode,
});

const RecentAddress = z
  .object({ ...destination, lastUsedAt: output.time })
  .omit({ asset: true });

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
    summary: "Withdraw to an outside address; the fee is added to the amount",
    access: "session",
    idempotent: true,
    body: WithdrawalRequest,
    response: Withdrawal,
    async handler({ caller: { userId }, body, idempotencyKey }) {
      const { twoFactorCode: code, ...request } = body;
      return requestWithdrawal(context, {
        userId,
        request,
        code,
        idempotencyKey,
      });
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
