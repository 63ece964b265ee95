import path from "node:path";
import { SECOND_MS } from "@tare/rules";
import { runner } from "node-pg-migrate";
import PQueue from "p-queue";
import pg from "pg";

const TIMEOUT_MS = 15 * SECOND_MS;
const HEARTBEAT_MS = 2 * SECOND_MS;
const LOCK_NOT_AVAILABLE = "55P03";

// A hedge must be on disk before it is sent. A copy whose machine has vanished loses its lock, but only after it has
// given up by itself.
const SESSION_SETTINGS = `
  SET tcp_keepalives_idle = 30;
  SET tcp_keepalives_interval = 10;
  SET tcp_keepalives_count = 3;
  SELECT set_config('synchronous_commit', 'on', false) WHERE current_setting('synchronous_commit') = 'off'`;

const LOCK = "hashtext('provider'), hashtext($1)";

async function migrate(dbClient) {
  await dbClient.query(`SELECT pg_advisory_lock(${LOCK})`, ["migrations"]);
  await runner({
    dbClient,
    dir: path.join(import.meta.dirname, "migrations"),
    direction: "up",
    migrationsSchema: "provider",
    createMigrationsSchema: true,
    migrationsTable: "migrations",
    singleTransaction: true,
    noLock: true,
    log() {},
  });
  await dbClient.query(`SELECT pg_advisory_unlock(${LOCK})`, ["migrations"]);
}

/** The lock of a copy that was killed takes a moment to go. */
async function lock(client, account) {
  await client.query("SET lock_timeout = '2s'");
  await client
    .query(`SELECT pg_advisory_lock(${LOCK})`, [account])
    .catch((error) => {
      throw error.code === LOCK_NOT_AVAILABLE
        ? new Error("Another tare-provider is running on this subaccount.")
        : error;
    });
  await client.query("RESET lock_timeout");
}

/**
 * One connection, which holds the account's lock, so nothing can be written once that is lost. Statements run in the
 * order given. After one has failed none runs, and `failure` rejects.
 */
export async function connectAlone(databaseUrl, account) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: "tare-provider",
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  const queue = new PQueue({ concurrency: 1 });
  const lost = new AbortController();

  const failure = new Promise((resolve, reject) => {
    lost.signal.onabort = () => reject(lost.signal.reason);
  });
  failure.catch(() => {});

  const fail = ({ message }) =>
    lost.abort(new Error(`The database failed: ${message}`));
  client.on("error", fail);

  async function run(text, values) {
    lost.signal.throwIfAborted();

    try {
      return (await client.query(text, values)).rows;
    } catch (error) {
      fail(error);
      throw lost.signal.reason;
    }
  }

  try {
    await client.connect();
    await client.query(SESSION_SETTINGS);
    await migrate(client);
    await lock(client, account);
  } catch (error) {
    await client.end();
    throw new Error(`databaseUrl: ${error.message || error.code}`);
  }

  const rows = (text, values) => queue.add(() => run(text, values));

  /** For a statement that nobody waits for. */
  const enqueue = (text, values) => rows(text, values).catch(() => {});
  const heartbeat = setInterval(enqueue, HEARTBEAT_MS, "SELECT");

  async function close() {
    clearInterval(heartbeat);
    await queue.onIdle();
    await client.end();
  }

  return { rows, enqueue, failure, close };
}
