import { notFound } from "@tare/rules";

/** The user's subaccounts, deleted ones too, main first; or only the one that `subaccountId` names. */
export async function findSubaccounts(db, userId, subaccountId = null) {
  const subaccounts = await db.rows(
    "SELECT * FROM subaccounts WHERE user_id = $1 AND ($2::bigint IS NULL OR id = $2) ORDER BY id",
    [userId, subaccountId],
  );
  if (subaccounts.length === 0) throw notFound("subaccount");

  return subaccounts;
}

/** A closed account has none. */
export async function findLiveSubaccounts(db, userId, subaccountId) {
  const subaccounts = await findSubaccounts(db, userId, subaccountId);
  const live = subaccounts.filter(({ deletedAt }) => !deletedAt);
  if (subaccountId && live.length === 0) throw notFound("subaccount");

  return live;
}
