import assert from "node:assert/strict";
import { test } from "node:test";
import pg from "pg";
import { migrate } from "../../database/migrate.js";
import {
  createTestDatabase,
  OPERATOR_EMAIL,
  outcomeOf,
  runTare,
  startExchange,
  waitFor,
} from "../support/index.js";
import { readMetrics } from "../support/processes.js";
import { assertHas, orderOf, place, startTrading } from "../support/trading.js";

const MONITORED = { env: { METRICS_PORT: "0", LOG_LEVEL: "silent" } };

/** The database's administrator, whose own session is untouched by the defaults that they set. */
async function administer(t, { environment }) {
  const client = new pg.Client(environment.DATABASE_URL).on("error", () => {});
  await client.connect();
  t.after(() => client.end());

  return {
    query: (statement) => client.query(statement),

    async setDefaults(settings) {
      for (const [name, value] of Object.entries(settings))
        await client.query(
          `ALTER DATABASE ${client.database} SET ${name} = '${value}'`,
        );

      await client.query(
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()`,
      );
    },
  };
}

const failingChecks = async ({ metricsUrl }) =>
  (await (await fetch(`${metricsUrl}/ready`)).json()).failing;

const OUTAGES = {
  "read-only transaction": {
    begin: (admin) =>
      admin.setDefaults({ default_transaction_read_only: "on" }),
    end: (admin) => admin.setDefaults({ default_transaction_read_only: "off" }),
  },

  "statement timeout": {
    async begin(admin) {
      await admin.setDefaults({ statement_timeout: "300ms" });
      await admin.query("BEGIN; LOCK orders IN SHARE MODE");
    },
    async end(admin) {
      await admin.query("ROLLBACK");
      await admin.setDefaults({ statement_timeout: "0" });
    },
  },

  // As on a full disk, where the engine still loads since that takes no new page.
  "No space left on device": {
    begin: (admin) =>
      admin.query(
        `CREATE FUNCTION be_full() RETURNS trigger LANGUAGE plpgsql AS $$
           BEGIN RAISE disk_full USING MESSAGE = 'No space left on device'; END $$;
         CREATE TRIGGER is_full BEFORE INSERT ON orders EXECUTE FUNCTION be_full()`,
      ),
    end: (admin) => admin.query("DROP FUNCTION be_full CASCADE"),
  },
};

test("a database that refuses to write", { concurrency: true }, (t) =>
  Promise.all(
    Object.entries(OUTAGES).map(([message, { begin, end }]) =>
      t.test(
        `with "${message}" is an outage, which is alerted and ends by itself`,
        async (t) => {
          const { exchange, ana } = await startTrading(t, MONITORED);
          const admin = await administer(t, exchange);
          const outcomes = new Set();

          async function order() {
            const body = orderOf(ana, "buy", "1", "99");
            outcomes.add(
              await outcomeOf(
                ana.request("POST", "/orders", body, {
                  idempotencyKey: "once",
                }),
              ),
            );
          }

          await begin(admin);
          await waitFor(async () => {
            await order();
            return exchange.mailCatcher
              .messages(OPERATOR_EMAIL)
              .some(({ text }) => text.includes(message));
          });
          assert.ok((await failingChecks(exchange)).includes("writes"));

          await end(admin);
          await waitFor(() => order().then(() => outcomes.has("200")));
          await waitFor(
            async () => (await failingChecks(exchange)).length === 0,
          );

          assert.deepEqual([...outcomes], ["503 unavailable", "200"]);
          assert.equal((await admin.query("TABLE orders")).rowCount, 1);
          assertHas(await readMetrics(exchange.metricsUrl), {
            'tare_alerts_total{kind="command_set_aside"}': 0,
          });
        },
      ),
    ),
  ),
);

test("a database's own defaults change nothing", async (t) => {
  const { exchange, ana } = await startTrading(t, MONITORED);
  const admin = await administer(t, exchange);
  await admin.setDefaults({
    DateStyle: "SQL, DMY",
    TimeZone: "Asia/Kathmandu",
    default_transaction_isolation: "serializable",
    synchronous_commit: "off",
  });
  await exchange.restart();

  const newcomer = await exchange.createUser();
  const createdAt = "2027-01-06T12:00:00.000Z";
  const { id } = await place(ana, "buy", "1", "99");

  assertHas(await newcomer.get("/me"), { createdAt });
  assertHas(await ana.get(`/orders/${id}`), { createdAt });
  assert.deepEqual(await exchange.db.row("SHOW synchronous_commit"), {
    synchronousCommit: "on",
  });
});

test("tables are not changed under a running engine, and those of a newer release are refused", async (t) => {
  const exchange = await startExchange(MONITORED);
  const { db, context, environment } = exchange;
  t.after(() => exchange.stop());

  await db.query("DELETE FROM migrations WHERE name = '011_platform'");
  await assert.rejects(
    migrate(db, context.log),
    /older release is still running/,
  );

  await db.query(
    "INSERT INTO migrations (name, run_on) VALUES ('011_platform', now()), ('999_later', now())",
  );
  assert.deepEqual(await failingChecks(exchange), ["database"]);

  const runs = await Promise.all(
    ["serve", "migrate", "audit"].map((command) =>
      runTare([command], environment),
    ),
  );
  for (const { exitCode, stderr } of runs) {
    assert.equal(exitCode, 1);
    assert.match(stderr, /newer release .* 999_later/);
  }
});

test("a database that cannot store every name is refused", async (t) => {
  const database = await createTestDatabase(
    "template0 ENCODING LATIN1 LOCALE 'C'",
  );
  t.after(() => database.drop());

  const { exitCode, stderr } = await runTare(["migrate"], {
    DATABASE_URL: database.url,
  });
  assert.equal(exitCode, 1);
  assert.match(stderr, /DATABASE_URL is in LATIN1/);
});

test("sessions that are not ours, as autovacuum's, write steadily too", async (t) => {
  const { exchange } = await startTrading(t);
  const admin = await administer(t, exchange);
  const { rows } = await admin.query("SHOW backend_flush_after");

  assert.deepEqual(rows, [{ backend_flush_after: "256kB" }]);
});
