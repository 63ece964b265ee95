import { hash, randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import pg from "pg";
import { startPostgres } from "../../../dev/postgres.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { migrate } from "../../database/migrate.js";

const MIGRATIONS = new URL("../../database/migrations/", import.meta.url);

let clusterUrl = process.env.TEST_POSTGRES_URL;

async function startOwnCluster() {
  const directory = temporaryFolder("test");
  const cluster = await startPostgres({ directory, durable: false });

  cluster.unref();
  process.once("beforeExit", () => cluster.stop({ immediate: true }));
  return cluster.url;
}

/** The run's shared cluster; without one, a cluster that lives as long as this process. */
export const testClusterUrl = () => (clusterUrl ??= startOwnCluster());

const urlOf = async (name) => new URL(name, await testClusterUrl()).href;

async function administer(work) {
  const client = new pg.Client(await testClusterUrl());
  await client.connect();
  await work(client).finally(() => client.end());
}

async function copyOf(template) {
  const name = `tare_${randomUUID().replaceAll("-", "")}`;
  await administer((client) =>
    client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`),
  );

  return {
    name,
    url: await urlOf(name),
    drop: () =>
      administer((client) =>
        client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
      ),
  };
}

export const createTestDatabase = (template = "template1") => copyOf(template);

/** A copy of the database that `make()` gives. The first test to ask with these `inputs` makes it for all. */
export async function copyOfShared(inputs, make) {
  const name = `shared_${hash("sha1", JSON.stringify(inputs))}`;

  await administer(async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [name]);
    const found = await client.query(
      "SELECT FROM pg_database WHERE datname = $1",
      [name],
    );
    if (found.rowCount > 0) return;

    const draft = await make();
    await client.query(`ALTER DATABASE ${draft.name} RENAME TO ${name}`);
  });
  return copyOf(name);
}

async function migrateNewDatabase() {
  const database = await createTestDatabase();
  const pool = new pg.Pool({ connectionString: database.url });

  await migrate({ pool }, { debug() {} }).finally(() => pool.end());
  return database;
}

/** Its template goes by the migrations' text, so a lasting cluster has no stale one. */
export const createMigratedDatabase = () =>
  copyOfShared(
    readdirSync(MIGRATIONS).map((file) => [
      file,
      readFileSync(new URL(file, MIGRATIONS), "utf8"),
    ]),
    migrateNewDatabase,
  );
