import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { DAY_MS, HOUR_MS, MINUTE_MS, ONE, periodStart } from "@tare/rules";
import { openDatabase } from "../../database/pool.js";
import { formatTime } from "../../formats.js";
import { takeSnapshot } from "./snapshot.js";

const HASHING_THREAD = new URL("hashing-thread.js", import.meta.url);
const LEAVES_PER_BATCH = 4096;
const HISTORY_MS = 90 * DAY_MS;

// A held cursor needs no open transaction, which would keep PostgreSQL from clearing up behind the engine.
const declareBatches = (snapshotId) => `
  DECLARE batches CURSOR WITH HOLD FOR
  SELECT asset, string_agg(encode(owner, 'hex') || ' ' || trunc(amount * ${ONE}), ',' ORDER BY place) AS leaves
  FROM solvency_holdings, LATERAL (VALUES (even_place), (odd_place)) AS leaf (place)
  WHERE snapshot_id = ${snapshotId}
  GROUP BY asset, place / ${LEAVES_PER_BATCH} ORDER BY asset, place / ${LEAVES_PER_BATCH}`;

const INSERT_TILES = `
  INSERT INTO solvency_tiles (snapshot_id, asset, tier, place, nodes)
  SELECT $1, $2, tier, place, decode(hex, 'hex') FROM json_to_recordset($3) AS (tier integer, place integer, hex text)`;

async function buildTrees(db, { id, secret, takenAt }, signal) {
  await db.query(declareBatches(id));

  const thread = new Worker(HASHING_THREAD, {
    workerData: { secret, takenAt: formatTime(takenAt) },
  });
  const failure = new AbortController();
  thread.on("error", (error) => failure.abort(error));

  async function hashAndStore({ asset, leaves }) {
    signal.throwIfAborted();
    thread.postMessage({ asset, leaves });
    const [{ tiles, root }] = await once(thread, "message", {
      signal: failure.signal,
    });

    await db.query(INSERT_TILES, [id, asset, tiles]);
    return root;
  }

  try {
    let batch = await db.row("FETCH batches");

    while (batch) {
      const { asset } = batch;
      await hashAndStore(batch);
      batch = await db.row("FETCH batches");
      if (batch?.asset === asset) continue;

      const root = await hashAndStore({ asset });
      await db.query(
        "UPDATE solvency_totals SET root = $3, liabilities = $4 WHERE snapshot_id = $1 AND asset = $2",
        [id, asset, root.hash, root.sum],
      );
    }
  } finally {
    await thread.terminate();
    await db.query("CLOSE ALL");
  }
}

/** Leaves the newest published snapshot its trees. An unfinished one loses its row, so it can never be published. */
const discardTrees = (db, nowMs) =>
  db.query(
    `WITH newest AS (SELECT coalesce(max(id), 0) AS id FROM solvency_snapshots WHERE is_published),
     dropped AS (
       DELETE FROM solvency_snapshots WHERE id <> (TABLE newest) AND (NOT is_published OR taken_at < $1) RETURNING id
     ),
     erased AS (
       UPDATE solvency_snapshots SET secret = NULL
       WHERE id < (TABLE newest) AND secret IS NOT NULL AND id NOT IN (TABLE dropped)
     ),
     holdings AS (
       DELETE FROM solvency_holdings WHERE snapshot_id < (TABLE newest) OR snapshot_id = ANY (ARRAY (TABLE dropped))
     )
     DELETE FROM solvency_tiles WHERE snapshot_id < (TABLE newest) OR snapshot_id = ANY (ARRAY (TABLE dropped))`,
    [new Date(nowMs - HISTORY_MS)],
  );

/** An hour that was missed stays missed, since its balances are gone. An exchange without money has nothing to prove. */
const isDue = ({ db, clock }) =>
  db.row(
    `SELECT true WHERE EXISTS (SELECT FROM balances)
       AND NOT EXISTS (SELECT FROM solvency_snapshots WHERE is_published AND taken_at >= $1)`,
    [new Date(periodStart(clock.now(), HOUR_MS))],
  );

async function publish(context, signal) {
  const { config, clock, log } = context;

  // The cursor needs one connection throughout. A pool of one is that, and its database may allow no second.
  const db =
    context.db.pool.options.max > 1
      ? openDatabase({ ...config, DATABASE_POOL_SIZE: 1 }, log)
      : context.db;

  try {
    await discardTrees(db, clock.now());
    const snapshot = await takeSnapshot(context, db);
    if (!snapshot) return;

    await buildTrees(db, snapshot, signal);
    await db.query(
      "UPDATE solvency_snapshots SET is_published = true WHERE id = $1",
      [snapshot.id],
    );
    await discardTrees(db, clock.now());
  } finally {
    if (db !== context.db) await db.close();
  }
}

export const publishingJob = (context) => ({
  name: "solvency",
  everyMs: MINUTE_MS,
  besideEngine: true,
  async run(signal) {
    if (await isDue(context)) await publish(context, signal);
  },
});
