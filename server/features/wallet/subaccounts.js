import { normalizeName, subaccountNameProblem } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import {
  endSubaccountKeys,
  findLiveSubaccounts,
  findSubaccounts,
} from "../../users/index.js";
import { Subaccount } from "./schemas.js";

const Naming = z.object({
  name: input.ruled(subaccountNameProblem, normalizeName),
});

export function subaccountRoutes(context) {
  const { db, engine } = context;

  const submit = (type, { caller: { userId }, params, body, idempotencyKey }) =>
    engine.submit(
      { type, userId, subaccountId: params?.id, ...body },
      { idempotency: { key: idempotencyKey } },
    );

  return [
    {
      method: "GET",
      path: "/subaccounts",
      summary: "List your subaccounts, main first",
      access: "read",
      query: z.object({
        deleted: z.stringbool().optional().describe("Also the deleted ones"),
      }),
      response: output.list(Subaccount),
      async handler({ caller, query }) {
        const find = query.deleted ? findSubaccounts : findLiveSubaccounts;
        const subaccounts = await find(db, caller.userId, caller.subaccountId);
        return toList(subaccounts);
      },
    },
    {
      method: "POST",
      path: "/subaccounts",
      summary: "Create a subaccount",
      access: "session",
      idempotent: true,
      body: Naming,
      response: Subaccount,
      handler: (call) => submit("createSubaccount", call),
    },
    {
      method: "PATCH",
      path: "/subaccounts/{id}",
      summary: "Rename a subaccount",
      access: "session",
      idempotent: true,
      params: idParams,
      body: Naming,
      response: Subaccount,
      handler: (call) => submit("renameSubaccount", call),
    },
    {
      method: "DELETE",
      path: "/subaccounts/{id}",
      summary: "Delete an empty subaccount and end its API keys",
      access: "session",
      idempotent: true,
      params: idParams,
      response: Subaccount,
      async handler(call) {
        const deleted = await submit("deleteSubaccount", call);
        await endSubaccountKeys(context, {
          userId: deleted.userId,
          subaccountId: deleted.id,
        });
        return deleted;
      },
    },
  ];
}
