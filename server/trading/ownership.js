// Someone else's things are "not found", so that ids reveal nothing. A deleted subaccount keeps its history.

import { notFound } from "@tare/rules";
import { requireKeyCovers } from "../http/index.js";
import { selectRecords } from "../records/index.js";

export async function requireOwnSubaccount({ db }, caller, subaccountId) {
  const isOwn = await db.row(
    "SELECT FROM subaccounts WHERE id = $1 AND user_id = $2",
    [subaccountId, caller.userId],
  );
  if (!isOwn) throw notFound("subaccount");

  requireKeyCovers(caller, subaccountId);
}

/** The stored record of one of the caller's own; `thing` is "order" or "position". */
export async function loadOwn({ db }, caller, thing, id) {
  const [record] = await selectRecords(
    db,
    `${thing}s`,
    "WHERE id = $1 AND (SELECT user_id FROM subaccounts WHERE id = subaccount_id) = $2",
    [id, caller.userId],
  );
  if (!record) throw notFound(thing);

  requireKeyCovers(caller, record.subaccountId);
  return record;
}
