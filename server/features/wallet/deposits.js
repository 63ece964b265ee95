import { z } from "zod";
import { input, output } from "../../http/index.js";
import {
  findLiveSubaccounts,
  requireDepositsAllowed,
} from "../../users/index.js";
import { depositAddressOf } from "./deposit-addresses.js";
import { historyItemRoute, historyRoute } from "./history.js";
import { destination, networkName } from "./schemas.js";

const DEPOSITS = {
  table: "deposits",
  noun: "deposit",
  subaccountColumns: "account_id",
};

export const depositRoutes = (context) => [
  {
    method: "POST",
    path: "/deposit-addresses",
    summary: "Get a subaccount's deposit address, the same each time",
    access: "read",
    body: z.object({
      subaccountId: input.id,
      asset: input.asset,
      network: networkName,
    }),
    response: z
      .object({ subaccountId: output.id, ...destination })
      .meta({ id: "DepositAddress" }),
    async handler({ caller, body: { subaccountId, asset, network } }) {
      const [subaccount] = await findLiveSubaccounts(
        context.db,
        caller.userId,
        subaccountId,
      );
      await requireDepositsAllowed(context, caller.userId);

      const address = await depositAddressOf(context, {
        accountId: subaccountId,
        subaccount,
        asset,
        network,
      });
      return { subaccountId, ...address };
    },
  },
  historyRoute(context, DEPOSITS),
  historyItemRoute(context, DEPOSITS),
];
