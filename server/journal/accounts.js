import { findSubaccounts } from "../users/index.js";

/**
 * All of a user's accounts, with the stake and deleted subaccounts, or the one subaccount named. Every record below
 * `beforeId` is committed, and names no account of theirs that is newer than this list.
 */
export async function findAccounts(db, userId, subaccountId) {
  const { beforeId, stakeAccountId } = await db.row(
    "SELECT next_id AS before_id, stake_account_id FROM engine_state LEFT JOIN traders ON user_id = $1",
    [userId],
  );
  const subaccounts = await findSubaccounts(db, userId, subaccountId);
  const subaccountIds = subaccounts.map(({ id }) => id);

  return {
    subaccounts,
    subaccountIds,
    isWholeUser: !subaccountId,
    accountIds: subaccountId
      ? subaccountIds
      : [...subaccountIds, stakeAccountId],
    beforeId,
  };
}
