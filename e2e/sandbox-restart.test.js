import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { createClient } from "../dev/support/api-client.js";
import { createTestDatabase } from "../server/test/support/database.js";
import { startSandbox, waitFor } from "./support/index.js";

const holds = (sandbox, file) =>
  existsSync(path.join(sandbox.directory, "tare-state", file));

async function assertSurvivesKill(sandbox) {
  await sandbox.setPrices({ SOL: "123.45" });
  await sandbox.moveClock("2027-02-01T09:00:00Z");
  const { accessToken } = await sandbox.createUser({
    balances: { USDT: "500" },
  });
  await sandbox.api.post("/auth/signup", {
    email: "late@example.com",
    password: "long enough 123",
    country: "PT",
  });
  const code = await sandbox.mailedCode("late@example.com");

  await sandbox.restart("SIGKILL");

  const balances = await createClient(
    () => sandbox.urls.api,
    () => accessToken,
  ).get("/balances");
  const tickers = await sandbox.api.get("/tickers");
  const { indexPrice, indexFresh } = tickers.items.find(
    ({ symbol }) => symbol === "PERP_SOL_USDT",
  );

  assert.equal(balances.items[0].available, "500");
  assert.deepEqual([indexPrice, indexFresh], ["123.45", true]);
  assert.match((await sandbox.api.get("/time")).now, /^2027-02-01T09:/);
  assert.equal(await sandbox.mailedCode("late@example.com"), code);
  assert.deepEqual(await sandbox.control.get("/audit"), {
    ok: true,
    problems: [],
  });
}

async function start(t, env) {
  const sandbox = await startSandbox({
    now: "2027-01-06T12:00:00Z",
    ownsDatabase: true,
    env,
  });
  t.after(() => sandbox.stop());
  return sandbox;
}

test("data, tokens, prices, mail and clock survive kill -9, which leaves no PostgreSQL behind", async (t) => {
  const sandbox = await start(t);
  await assertSurvivesKill(sandbox);
  assert.equal(holds(sandbox, "postgres/postmaster.pid"), true);

  await sandbox.end("SIGKILL");
  await waitFor(() => !holds(sandbox, "postgres/postmaster.pid"));
});

test("they survive on PGlite too", async (t) => {
  const sandbox = await start(t, { SANDBOX_DATABASE: "pglite" });

  await assertSurvivesKill(sandbox);
  assert.deepEqual(
    [holds(sandbox, "pglite"), holds(sandbox, "postgres")],
    [true, false],
  );

  // The proof's job has to share the one connection.
  assert.match((await sandbox.api.get("/solvency")).takenAt, /^2027-02-01T09:/);
});

test("and in the database that DATABASE_URL names, which no other folder may take", async (t) => {
  const database = await createTestDatabase();
  const env = { DATABASE_URL: database.url };
  const sandbox = await start(t, env);
  t.after(() => database.drop());

  await assertSurvivesKill(sandbox);
  assert.equal(holds(sandbox, "postgres"), false);

  await sandbox.end("SIGTERM");
  await assert.rejects(
    startSandbox({ ownsDatabase: true, env }),
    /this data folder did not set up/,
  );
});
