import { formatUnits, notFound } from "@tare/rules";
import { z } from "zod";
import { selectHouseBalances } from "../../../audit/house-balances.js";
import { HOUSE_ACCOUNT_IDS, OPERATOR_ACCOUNTS } from "../../../engine/index.js";
import { input, output, toList } from "../../../http/index.js";
import { depositAddressOf } from "../deposit-addresses.js";
import { destination, networkName } from "../schemas.js";

const operatorAccount = z.enum(OPERATOR_ACCOUNTS);
const operatorAccountId = operatorAccount.transform(
  (name) => HOUSE_ACCOUNT_IDS[name],
);

const houseNameOf = (accountId) =>
  OPERATOR_ACCOUNTS.find((name) => HOUSE_ACCOUNT_IDS[name] === accountId);

/** Where an operator can send money. */
export const payeeId = z.union([operatorAccountId, input.id], "payee");

/** The customer that a `payeeId` belongs to, or undefined for a house account. */
export async function findPayee(db, accountId) {
  if (houseNameOf(accountId)) return undefined;

  const payee = await db.row(
    `SELECT user_id, email, subaccounts.id::text AS subaccount_id FROM subaccounts JOIN users ON users.id = user_id
     WHERE subaccounts.id = $1 AND deleted_at IS NULL`,
    [accountId],
  );
  if (!payee) throw notFound("account", "to");
  return payee;
}

async function describePayment(db, { from, to, asset, amount }) {
  const payee = await findPayee(db, to);
  if (!payee) return undefined;

  const { userId, email, subaccountId } = payee;
  return {
    kind: "house_transfer",
    params: { from: houseNameOf(from), asset, amount, email, subaccountId },
    summary: `Move ${formatUnits(amount)} ${asset} from ${houseNameOf(from)} to ${email}`,
    userId,
  };
}

const HouseBalance = z.object({
  account: z.string(),
  asset: z.string(),
  available: output.decimal,
  locked: output.decimal,
});

export const houseRoutes = (context) => [
  {
    method: "GET",
    path: "/admin/house",
    summary: "List the balances of the house accounts",
    access: "operator",
    roles: ["treasury"],
    response: output.list(HouseBalance),
    handler: () => selectHouseBalances(context.db).then(toList),
  },
  {
    method: "POST",
    path: "/admin/house/{account}/deposit-addresses",
    summary: "Get the address that funds a house account",
    access: "operator",
    roles: ["treasury"],
    params: z.object({ account: operatorAccount }),
    body: z.object({ asset: input.asset, network: networkName }),
    response: z.object({ account: operatorAccount, ...destination }),
    async handler({ params: { account }, body }) {
      const address = await depositAddressOf(context, {
        accountId: HOUSE_ACCOUNT_IDS[account],
        ...body,
      });
      return { account, ...address };
    },
  },
  {
    method: "POST",
    path: "/admin/house/transfers",
    summary:
      "Move the house's own money to another house account or to a subaccount",
    access: "operator",
    roles: ["treasury"],
    idempotent: true,
    alerts: true,
    secondOperator: ({ body }) => describePayment(context.db, body),
    body: z.object({
      from: operatorAccountId,
      to: payeeId,
      asset: input.asset,
      amount: input.positiveDecimal,
    }),
    response: z.object({ id: output.id }),
    async handler({ body: { from, to, asset, amount }, idempotencyKey }) {
      const { id } = await context.engine.submit(
        {
          type: "moveHouseFunds",
          fromAccountId: from,
          toAccountId: to,
          asset,
          amount,
        },
        { idempotency: { key: idempotencyKey } },
      );
      return { id: String(id) };
    },
  },
];
