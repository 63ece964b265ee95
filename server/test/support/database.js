import { randomUUID } from "node:crypto";
import pg from "pg";
import { startPostgres } from "../../../dev/postgres.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";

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

async function administer(statement) {
  const client = new pg.Client(await testClusterUrl());
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase() {
  const name = `tare_${randomUUID().replaceAll("-", "")}`;
  await administer(`CREATE DATABASE ${name}`);

  return {
    url: new URL(name, await testClusterUrl()).href,
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
