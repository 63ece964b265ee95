import { NETWORKS } from "@tare/rules";

const nobodyBecause = (reason) => ({ accountId: null, userId: null, reason });

/**
 * Whom a payment to this exchange credits, as `{ accountId, userId }`, or the `reason` why nobody.
 * An address that was given out with no memo has one owner, whatever memo a sender adds.
 */
export async function findOwner(db, { asset, network, address, memo }) {
  const { accountId, userId, closedAt, isListed, isOurAddress } = await db.row(
    `SELECT given.account_id, subaccounts.user_id, traders.closed_at,
       EXISTS (SELECT FROM asset_networks WHERE asset = $1 AND network = $2) AS is_listed,
       EXISTS (SELECT FROM deposit_addresses WHERE network = $2 AND address = $3) AS is_our_address
     FROM (SELECT) AS always_one_row
     LEFT JOIN deposit_addresses AS given ON network = $2 AND address = $3 AND coalesce(memo, '') IN ('', $4)
     LEFT JOIN subaccounts ON subaccounts.id = given.account_id
     LEFT JOIN traders USING (user_id)
     ORDER BY memo NULLS LAST LIMIT 1`,
    [asset, network, address, memo],
  );

  if (!isOurAddress) return nobodyBecause("unknown_address");
  if (!accountId) return nobodyBecause(memo ? "unknown_memo" : "missing_memo");
  if (!isListed) return nobodyBecause("unknown_asset");
  if (closedAt) return nobodyBecause("account_closed");

  return { accountId, userId, reason: null };
}

/** The networks on which this exchange has given out an address. EVM networks share a form, but not a custody. */
export async function networksOfOurAddress(db, address) {
  const rows = await db.rows(
    `SELECT known AS network FROM unnest($1::text[]) AS known
     WHERE EXISTS (SELECT FROM deposit_addresses WHERE network = known AND address = $2 OFFSET 0)`,
    [NETWORKS, address],
  );

  return rows.map(({ network }) => network);
}
