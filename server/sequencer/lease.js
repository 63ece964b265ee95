// The right to write: an advisory lock, the connection that holds it, and the epoch raised under it.

import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@tare/rules";
import { isOutage } from "../database/outages.js";
import { SILENCE_LIMIT_MS } from "../database/pool.js";
import { ENGINE_LOCK, requireCurrentTables } from "../database/version.js";
import { batchKeysOf } from "./batch-keys.js";
import { batchStatement, isFencedOut } from "./batch-statement.js";

const HEARTBEAT_MS = SECOND_MS / 2;

const SESSION_SETTINGS = `SET idle_session_timeout = ${SILENCE_LIMIT_MS}`;

/** Whether a write failed for a reason that has nothing to do with its commands. */
export const isLeaseLost = (error) => isOutage(error) || isFencedOut(error);

async function reserveConnection(pool) {
  const client = await pool.connect();

  return {
    query: (statement, values) => client.query(statement, values),
    configure: () => client.query(SESSION_SETTINGS),
    giveBack: () => client.release(),
    close: () => client.end().finally(() => client.release(true)),
  };
}

/** A pool of one has none to spare. It may replace its connection at any time, so nothing is prepared on it. */
const shareConnection = (pool) => ({
  query: (statement, values) =>
    pool.query(
      statement.name ? { ...statement, name: undefined } : statement,
      values,
    ),
  configure() {},
  giveBack() {},
  // If this fails, the lock has gone with its connection.
  close: () => pool.query("SELECT pg_advisory_unlock_all()").catch(() => {}),
});

// Raising the epoch waits for a batch that is still committing, so what is loaded afterwards is final.
async function lockAndRaiseEpoch(connection) {
  const lock = await connection.query(
    "SELECT pg_try_advisory_lock($1) AS held",
    [ENGINE_LOCK],
  );
  if (!lock.rows[0].held) return null;

  await connection.configure();
  await requireCurrentTables(connection);
  const { rows } = await connection.query(
    `UPDATE engine_state SET epoch = epoch + 1
     RETURNING epoch, sequence, next_id AS "nextId"`,
  );
  return rows[0];
}

/** Gives null while another process has the lease. While `isFollowed()`, its batches also store their keys. */
export async function takeLease({ db }, isFollowed) {
  const connection =
    db.pool.options.max > 1
      ? await reserveConnection(db.pool)
      : shareConnection(db.pool);

  const fence = await lockAndRaiseEpoch(connection).catch((error) => {
    connection.close();
    throw error;
  });
  if (!fence) connection.giveBack();

  return fence && createLease(connection, fence, isFollowed);
}

function createLease(
  { query, close },
  { epoch, sequence, nextId: firstId },
  isFollowed,
) {
  const leaseId = randomUUID();
  let heardAtMs = performance.now();
  let keyedSequence = null;

  async function send({ name, text, values }) {
    await query({ name, text, values, query_timeout: SILENCE_LIMIT_MS });
    heardAtMs = performance.now();
  }

  // A standby begins at a batch with keys, so an idle engine writes one for it.
  function addKeys(records) {
    const isEmpty = Object.values(records).every(({ length }) => length === 0);
    if (isEmpty && keyedSequence === sequence) return;

    keyedSequence = sequence + 1;
    records.batchKeys.push(batchKeysOf(records, leaseId, keyedSequence));
  }

  async function write(records, nextId) {
    if (isFollowed()) addKeys(records);
    const statement = batchStatement(records, { epoch, sequence, nextId });

    if (statement) {
      await send(statement);
      sequence += 1;

      // Left with pg, they would outlive the young generation.
      statement.values.length = 0;
    } else if (performance.now() - heardAtMs > HEARTBEAT_MS) {
      await send({ text: "SELECT 1" });
    }
  }

  return { epoch, firstId, query, write, release: close };
}
