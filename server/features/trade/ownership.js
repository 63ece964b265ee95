import { notFound, requireKeyCovers } from "../../http/index.js";
import { selectRecords } from "../../sequencer/index.js";

/** Someone else's is "not found", so that ids reveal nothing. A deleted subaccount keeps its history, so it passes. */
export async function requireOwnSubaccount(
  { db },
  caller,
  subaccountId,
  thing = "subaccount",
) {
  const isOwn = await db.row(
    "SELECT FROM subaccounts WHERE id = $1 AND user_id = $2",
    [subaccountId, caller.userId],
  );
  if (!isOwn) throw notFound(thing);

  requireKeyCovers(caller, subaccountId);
}

/** The stored record of one of the caller's own; `thing` is "order" or "position". */
export async function loadOwn(context, caller, thing, id) {
  const [record] = await selectRecords(
    context.db,
    `${thing}s`,
    "WHERE id = $1",
    [id],
  );
  if (!record) throw notFound(thing);

  await requireOwnSubaccount(context, caller, record.subaccountId, thing);
  return record;
}
