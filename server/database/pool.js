import { SECOND_MS } from "@tare/rules";
import pg from "pg";
import { parsers, readRows, toParameter } from "../records/index.js";
import { isOutage } from "./outages.js";

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

/** How long each end waits for the other. PostgreSQL then frees the locks of a frozen or unreachable process. */
export const SILENCE_LIMIT_MS = 20 * SECOND_MS;

// What the exchange relies on, whatever the database's defaults. A pooler would refuse these as start-up parameters.
// Without backend_flush_after, the pages that a session writes reach the disk in bursts, behind which commits wait.
const SESSION_SETTINGS = `
  SET DateStyle = 'ISO, MDY';
  SET IntervalStyle = postgres;
  SET TimeZone = UTC;
  SET standard_conforming_strings = on;
  SET jit = off;
  SET backend_flush_after = '256kB';
  SET default_transaction_isolation = 'read committed';
  SET idle_in_transaction_session_timeout = ${SILENCE_LIMIT_MS};
  SELECT set_config('synchronous_commit', 'on', false) WHERE current_setting('synchronous_commit') = 'off'`;

const queriesOn = (connection) => ({
  query: (statement, values) =>
    connection.query(statement, toParameter(values)),
  rows: (text, values) => readRows(connection, text, values),
  row: async (text, values) => (await readRows(connection, text, values))[0],
});

/**
 * `rows` and `row` give records; `query` gives pg's own result. The pool may hold a single connection,
 * so a transaction waits for nothing but its own statements.
 */
export function openDatabase(config, log) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onConnect: (client) => client.query(SESSION_SETTINGS),
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_LIMIT_MS,
    types: parsers,
  });

  // Unheard, a dropped connection would end the process. One in use also fails its next query.
  pool.on("error", (err) => log.warn({ err }, "Idle database connection lost"));
  pool.on("connect", (client) => client.on("error", () => {}));

  async function transaction(work) {
    const client = await pool.connect();
    const followUps = [];
    let result;

    try {
      await client.query("BEGIN");
      result = await work({
        ...queriesOn(client),
        afterCommit: (action) => followUps.push(action),
      });

      const { command } = await client.query("COMMIT");
      if (command !== "COMMIT")
        throw new Error(
          "The transaction was rolled back after a swallowed error",
        );
      client.release();
    } catch (error) {
      // After an outage the connection is closed, since a new one may reach a server that works.
      await client
        .query("ROLLBACK")
        .then(() => client.release(isOutage(error)), client.release);
      throw error;
    }

    for (const action of followUps) await action();
    return result;
  }

  return {
    ...queriesOn(pool),
    afterCommit: (action) => action(),
    transaction,
    pool,
    close: () => pool.end(),
  };
}
