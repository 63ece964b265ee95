import { formatUnits } from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../engine/index.js";
import { followFeed, lastAppliedEventId } from "./feed.js";

// The custody account mirrors all that the ledger owes. A custodian may deduct a withdrawal before it reports the
// end of it, so those in flight are allowed for.
const COMPARE = `
  INSERT INTO custody_balances (asset, owed, in_flight, held, checked_at)
  SELECT asset, -available, in_flight, coalesce(($2::jsonb ->> asset)::numeric, 0), $3
  FROM balances,
    LATERAL (
      SELECT coalesce(sum(amount), 0) AS in_flight FROM withdrawals
      WHERE status = 'processing' AND withdrawals.asset = balances.asset
    ) AS sent
  WHERE account_id = $1
  ON CONFLICT (asset) DO UPDATE
  SET owed = excluded.owed, in_flight = excluded.in_flight, held = excluded.held, checked_at = excluded.checked_at
  RETURNING *`;

async function pauseWithdrawals(
  { db, alertOperator },
  { asset, owed, inFlight, held, shortfall },
) {
  await db.query(
    "UPDATE assets SET withdrawals_paused = true WHERE asset = $1",
    [asset],
  );
  await alertOperator({
    kind: "custody_shortfall",
    subject: `Custody is short of ${asset}`,
    text: [
      `The ledger owes ${formatUnits(owed)} ${asset}, of which ${formatUnits(inFlight)} is being withdrawn. The custodian holds ${formatUnits(held)}, which is ${formatUnits(shortfall)} too little.`,
      `Withdrawals of ${asset} are paused. Once this is put right: tare admin withdrawals resume ${asset}`,
    ].join("\n\n"),
  });
}

/** Reads the custodian's balances, and applies its events up to the one that they follow. */
async function catchUp(context) {
  const { balances, cursor } = await context.custody.getBalances();
  await followFeed(context, cursor);

  const held = Object.entries(balances).map(([asset, units]) => [
    asset,
    formatUnits(units),
  ]);
  return { held: Object.fromEntries(held), cursor };
}

async function pinToEvent(tx, cursor) {
  await tx.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ");

  const applied = await lastAppliedEventId(tx);
  if (applied !== cursor)
    throw new Error(
      `The balances are those of event ${cursor}, but the feed is at ${applied}`,
    );
}

/**
 * Runs `work(tx, held)` in a transaction of `db` that sees the tables as they were after the same event as `held`, the
 * custodian's balances in decimal strings. The feed waits only until the transaction has that view.
 */
export async function pinToCustody(context, db, work) {
  let outcome;

  await context.custody.inTurn(async () => {
    const { held, cursor } = await catchUp(context);

    await new Promise((endTurn, fail) => {
      outcome = db.transaction(async (tx) => {
        await pinToEvent(tx, cursor);
        endTurn();

        return work(tx, held);
      });
      outcome.catch(fail);
    });
  });

  return outcome;
}

/** Compares the ledger with the custodian's balances, as both were after the same event. */
export async function reconcile(context) {
  const { db, clock } = context;
  const { held, cursor } = await catchUp(context);

  const results = await db.transaction(async (tx) => {
    await pinToEvent(tx, cursor);

    return tx.rows(COMPARE, [
      HOUSE_ACCOUNT_IDS.custody,
      held,
      new Date(clock.now()),
    ]);
  });

  for (const result of results) {
    if (result.shortfall > 0n) await pauseWithdrawals(context, result);
  }
}
