import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { startPostgres } from "../../../dev/postgres.js";

let clusterUrl = process.env.TEST_POSTGRES_URL;

async function startOwnCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), "tare-test-"));
  const cluster = await startPostgres({ directory, durable: false });

  cluster.unref();
  process.once("exit", () => cluster.stop({ immediate: true }));
  process.once("beforeExit", async () => {
    await cluster.stop({ immediate: true });
    await rm(directory, { recursive: true });
  });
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
