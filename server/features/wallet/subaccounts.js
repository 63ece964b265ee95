import { normalizeName, notFound, subaccountNameProblem } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import { endSubaccountKeys } from "../../users/index.js";
import { Subaccount } from "./schemas.js";

const Naming = z.object({
  name: input.ruled(subaccountNameProblem, normalizeName),
});

/** The user's subaccounts, deleted ones too, main first; or only the one that `subaccountId` names. */
export async function findSubaccounts(db, userId, subaccountId = null) {
  const subaccounts = await db.rows(
    "SELECT * FROM subaccounts WHERE user_id = $1 AND ($2::bigint IS NULL OR id = $2) ORDER BY id",
    [userId, subaccountId],
  );
  if (subaccounts.length === 0) throw notFound("subaccount");

  return subaccounts;
}

export async function findLiveSubaccounts(db, userId, subaccountId) {
  const subaccounts = await findSubaccounts(db, userId, subaccountId);
  const live = subaccounts.filter(({ deletedAt }) => !deletedAt);
  if (live.length === 0) throw notFound("subaccount");

  return live;
}

export function subaccountRoutes(context) {
  const { db, engine } = context;

  return [
    {
      method: "GET",
      path: "/subaccounts",
      summary: "List your subaccounts, main first",
      access: "read",
      response: output.list(Subaccount),
      async handler({ caller }) {
        const subaccounts = await findLiveSubaccounts(
          db,
          caller.userId,
          caller.subaccountId,
        );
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
      handler: ({ caller: { userId }, body, idempotencyKey }) =>
        engine.submit(
          { type: "createSubaccount", userId, ...body },
          { idempotency: { key: idempotencyKey } },
        ),
    },
    {
      method: "PATCH",
      path: "/subaccounts/{id}",
      summary: "Rename a subaccount",
      access: "session",
      params: idParams,
      body: Naming,
      response: Subaccount,
      handler: ({ caller: { userId }, params: { id }, body }) =>
        engine.submit({
          type: "renameSubaccount",
          userId,
          subaccountId: id,
          ...body,
        }),
    },
    {
      method: "DELETE",
      path: "/subaccounts/{id}",
      summary: "Delete an empty subaccount and end its API keys",
      access: "session",
      params: idParams,
      response: Subaccount,
      async handler({ caller: { userId }, params: { id: subaccountId } }) {
        const deleted = await engine.submit({
          type: "deleteSubaccount",
          userId,
          subaccountId,
        });
        await endSubaccountKeys(context, { userId, subaccountId });
        return deleted;
      },
    },
  ];
}
