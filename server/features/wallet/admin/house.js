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

/** Where an operator can send money. */
export const payeeId = z.union([operatorAccountId, input.id], "payee");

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
    response: output.list(HouseBalance),
    handler: () => selectHouseBalances(context.db).then(toList),
  },
  {
    method: "POST",
    path: "/admin/house/{account}/deposit-addresses",
    summary: "Get the address that funds a house account",
    access: "operator",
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
    idempotent: true,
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
