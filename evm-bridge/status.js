const SILENT_AFTER_SECONDS = 300;

/** For each network: what troubles it, and the figures that `/metrics` shows. */
export async function readStatus(db, networks) {
  const rows = await db.rows(
    `SELECT network, halts, problems, coalesce(passed_at > now() - make_interval(secs => $2), false) AS is_followed,
       tip.number AS block_number, tip.time_seconds AS block_time_seconds, open_withdrawals, oldest_withdrawal_seconds,
       (SELECT count(*) FROM evm_bridge.spare_addresses WHERE network = known.network) AS spare_addresses,
       (SELECT count(*) FROM evm_bridge.transactions
        WHERE network = known.network AND NOT is_final AND block_number IS NULL) AS unmined_transactions
     FROM evm_bridge.networks AS known,
       LATERAL (
         SELECT number, time_seconds FROM evm_bridge.blocks WHERE network = known.network ORDER BY number DESC LIMIT 1
       ) AS tip,
       LATERAL (
         SELECT count(*) AS open_withdrawals,
           coalesce(extract(epoch FROM now() - min(created_at)), 0)::bigint AS oldest_withdrawal_seconds
         FROM evm_bridge.withdrawals WHERE network = known.network AND (status = 'processing' OR due_at IS NOT NULL)
       ) AS open
     WHERE network = ANY($1) ORDER BY network`,
    [networks.map(({ name }) => name), SILENT_AFTER_SECONDS],
  );

  return rows.map(({ halts, problems, isFollowed, ...figures }) => ({
    ...figures,
    isHalted: halts.length > 0,
    problems: [
      ...halts.map((reason) => `Halted. ${reason}`),
      ...(isFollowed ? problems : ["No copy of the bridge is following it."]),
    ],
  }));
}

export const listWaitingWithdrawals = (db) =>
  db.rows(
    `SELECT id, request, problem FROM evm_bridge.withdrawals
     WHERE due_at IS NOT NULL OR problem IS NOT NULL ORDER BY created_at`,
  );
