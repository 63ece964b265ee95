import path from "node:path";
import { SECOND_MS } from "@tare/rules";
import { runner } from "node-pg-migrate";
import pg from "pg";

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

// A signed transaction must be on disk before it is sent, and a frozen copy of the bridge must lose its locks.
const SESSION_SETTINGS = `
  SET default_transaction_isolation = 'read committed';
  SET jit = off;
  SET idle_in_transaction_session_timeout = '20s';
  SET idle_session_timeout = '5min';
  SELECT set_config('synchronous_commit', 'on', false) WHERE current_setting('synchronous_commit') = 'off'`;

const LOCK = "hashtext('evm_bridge'), hashtext($1)";

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);

const camelCase = (name) =>
  name.replace(/_(.)/g, (match, letter) => letter.toUpperCase());

const toRecord = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [camelCase(name), value]),
  );

/** For `jsonb_to_recordset`, which reads a number in a string exactly. */
export const toJson = (records) =>
  JSON.stringify(records, (key, value) =>
    typeof value === "bigint" ? String(value) : value,
  );

function queriesOn(connection) {
  const rows = async (text, values) =>
    (await connection.query(text, values)).rows.map(toRecord);

  return { rows, row: async (text, values) => (await rows(text, values))[0] };
}

function sessionOn(client) {
  const session = {
    ...queriesOn(client),

    /** Until the transaction ends. */
    lock: (name) =>
      client.query(`SELECT pg_advisory_xact_lock(${LOCK})`, [name]),

    async transaction(work) {
      await client.query("BEGIN");
      try {
        const result = await work(session);
        await client.query("COMMIT");
        return result;
      } catch (error) {
        await client.query("ROLLBACK");
        throw error;
      }
    },
  };
  return session;
}

/** A `numeric` is read as a BigInt, and a `bigint` as a Number. */
export function openDatabase({ databaseUrl, databasePoolSize }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onConnect: (client) => client.query(SESSION_SETTINGS),
    keepAlive: true,
    types,
  });

  // Unheard, a dropped connection would end the process. One in use also fails its next query.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  /** After a failure the connection is closed, and its locks go with it. */
  async function withClient(work) {
    const client = await pool.connect();
    try {
      const result = await work(client);
      client.release();
      return result;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  const withLock = (lockFunction, name, work) =>
    withClient(async (client) => {
      const { rows } = await client.query(
        `SELECT ${lockFunction}(${LOCK}) AS held`,
        [name],
      );
      if (rows[0].held === false) return undefined;

      const result = await work(client);
      await client.query(`SELECT pg_advisory_unlock(${LOCK})`, [name]);
      return result;
    });

  const turnBy = (lockFunction) => (network, work) =>
    withLock(lockFunction, network, (client) => work(sessionOn(client)));

  return {
    ...queriesOn(pool),
    transaction: (work) =>
      withClient((client) => sessionOn(client).transaction(work)),

    // One process at a time works on a network. It writes on the connection that holds the lock, so it cannot write
    // once it has lost it.
    awaitTurn: turnBy("pg_advisory_lock"),
    tryTurn: turnBy("pg_try_advisory_lock"),

    migrate: () =>
      withLock("pg_advisory_lock", "migrations", (dbClient) =>
        runner({
          dbClient,
          dir: path.join(import.meta.dirname, "migrations"),
          direction: "up",
          migrationsSchema: "evm_bridge",
          createMigrationsSchema: true,
          migrationsTable: "migrations",
          singleTransaction: true,
          noLock: true,
          log() {},
        }),
      ),

    close: () => pool.end(),
  };
}
