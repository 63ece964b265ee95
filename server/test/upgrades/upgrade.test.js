import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import {
  authenticatorCode,
  codeInMail,
} from "../../../dev/support/customer.js";
import { audit } from "../../audit/index.js";
import { migrate } from "../../database/migrate.js";
import { openDatabase } from "../../database/pool.js";
import { createLog } from "../../log.js";
import { assertResultsAddUp } from "../results/support.js";
import { createTestDatabase, PASSWORD, waitFor } from "../support/index.js";
import {
  assertHas,
  orderOf,
  PERP,
  place,
  setIndex,
} from "../support/trading.js";
import { balanceOf, fundHouse, listed } from "../wallet/support.js";
import {
  FORMATS,
  keptFile,
  readFacts,
  restoreDump,
  serveKept,
} from "./dumps.js";

const REOPENING_MS = 5000;

async function selectEveryRow(db) {
  const tables = await db.rows(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );

  return Promise.all(
    tables.map(({ name }) =>
      db.row(
        `SELECT '${name}' AS name, jsonb_agg(stored)::text AS rows FROM ${name} stored`,
      ),
    ),
  );
}

async function findLostRows(db, { name, rows }, moved = {}) {
  const { from = name, columns = {} } = moved;
  if (from === null) return [];

  const oldValues = Object.entries(columns).map(
    ([column, sql]) => `'${column}', ${sql ?? `before -> '${column}'`}`,
  );
  const lost = await db.rows(
    `SELECT before::text FROM jsonb_array_elements($1) before
     WHERE NOT EXISTS (
       SELECT FROM ${from} stored WHERE (to_jsonb(stored) || jsonb_build_object(${oldValues})) @> before
     )`,
    [rows],
  );
  return lost.map(({ before }) => `${name}: ${before}`);
}

/** `actual` without the fields that `earlier` did not have yet. */
function inShapeOf(earlier, actual) {
  if (!(earlier instanceof Object && actual instanceof Object)) return actual;
  if (Array.isArray(actual))
    return actual.map((item, at) => inShapeOf(earlier[at], item));

  return Object.fromEntries(
    Object.keys(earlier).map((name) => [
      name,
      inShapeOf(earlier[name], actual[name]),
    ]),
  );
}

async function assertSameAnswers(client, answers) {
  for (const [path, earlier] of Object.entries(answers)) {
    const answer = await client.get(path);

    // Markets come in no set order.
    if (path === "/instruments") {
      for (const { items } of [earlier, answer])
        items.sort((a, b) => a.symbol.localeCompare(b.symbol));
    }

    // A statement now also shows what margins gained and lost, and files a trade under the user's own order.
    if (path.startsWith("/ledger")) {
      answer.items = answer.items.filter(({ amount }) => amount !== "0");
      for (const entry of [...earlier.items, ...answer.items])
        if (entry.cause === "trade") delete entry.referenceId;
    }
    assert.deepEqual([path, inShapeOf(earlier, answer)], [path, earlier]);
  }
}

const idsIn = (answer) => JSON.stringify(answer).match(/"id":"\d+"/g);

function castOf(exchange, facts) {
  const { tokens } = exchange.context;

  const cast = {};
  for (const [name, user] of Object.entries(facts.users)) {
    const caller = tokens.verify(user.accessToken);
    cast[name] = { ...user, ...exchange.client(() => tokens.issue(caller)) };
  }
  return cast;
}

async function testMigration(format, database) {
  const { MOVED } = await import(keptFile(format, "moved.js"));
  const log = createLog({ LOG_LEVEL: "silent" });
  const db = openDatabase({ DATABASE_URL: database.url }, log);

  try {
    const tables = await selectEveryRow(db);
    await migrate(db, log);

    const lost = await Promise.all(
      tables.map((table) => findLostRows(db, table, MOVED[table.name])),
    );
    assert.deepEqual(lost.flat(), []);
    assert.deepEqual((await audit(db)).problems, []);
  } finally {
    await db.close();
  }
}

for (const format of FORMATS) {
  test(`a database of ${format}`, async (t) => {
    const facts = readFacts(format, "exchange");
    const database = await createTestDatabase();
    await restoreDump(format, "exchange", database.url);

    await t.test("keeps every record through the migrations", () =>
      testMigration(format, database),
    );

    const exchange = await serveKept(format, database);
    const cast = castOf(exchange, facts);
    const { api, clock, custodian } = exchange;
    const { staker, trader, dealer } = cast;
    t.after(() => exchange.stop());

    async function letTimePass(durationMs, indexPrice = "80") {
      clock.advance(durationMs);
      await setIndex(exchange, { SOL: indexPrice });
      await exchange.runDueWork();
    }

    await t.test("gives the answers that it gave then", async () => {
      clock.advance(REOPENING_MS);
      await exchange.context.engine.submit({ type: "tick" });

      await assertSameAnswers(exchange.operator, facts.answers);
      assert.deepEqual((await exchange.operator.get("/admin/me")).roles, [
        "owner",
      ]);
      for (const user of Object.values(cast))
        await assertSameAnswers(user, user.answers);
    });

    await t.test("has whole tax files and statements", async () => {
      for (const user of [staker, dealer]) await assertResultsAddUp(user);

      const { taxRows, entries } = await assertResultsAddUp(trader);
      const losses = taxRows
        .filter(({ Description }) => Description.startsWith("liquidation"))
        .map((row) => row["Sent Amount"]);
      const causes = entries.filter(({ pnl }) => pnl).map(({ cause }) => cause);

      assert.deepEqual(losses.sort(), ["60.00", "80.00"]);
      assert.deepEqual(
        new Set(causes),
        new Set(["funding", "interest", "liquidation", "realized_pnl"]),
      );
    });

    await t.test("values no day from before prices were kept", async () => {
      const { items, unknownBefore } = await dealer.get("/portfolio/history");

      assert.equal(unknownBefore, "2027-01-09");
      assert.deepEqual(
        items.map(({ date, netDepositsUsd }) => [date, netDepositsUsd]),
        [["2027-01-09", "0"]],
      );
    });

    await t.test("does not apply a repeated write again", async () => {
      for (const { email, path, body, answer, ...key } of facts.repeatable) {
        const sender = Object.values(cast).find((user) => user.email === email);
        const before = await sender.get("/balances");
        const repeated = await sender.post(path, body, key);

        assert.deepEqual(idsIn(repeated), idsIn(answer));
        assert.deepEqual(await sender.get("/balances"), before);
      }
    });

    await t.test("knows every password, code, session and key", async () => {
      const { email, password, refreshToken, recoveryCodes } = staker;
      const code = authenticatorCode(staker.twoFactorSecret, clock.now());

      for (const twoFactorCode of [code, recoveryCodes[0]])
        await api.post("/auth/login", { email, password, twoFactorCode });
      await api.post("/auth/refresh", { refreshToken });
      await api.post("/auth/token", facts.key);

      const { user } = await api.post("/auth/verify-email", facts.signUp);
      assert.equal(user.email, facts.signUp.email);
    });

    await t.test("sends the mail and the notices that waited", async () => {
      const mailAbout = (subject, { email }) =>
        waitFor(() =>
          exchange.mailCatcher
            .messages(email)
            .find((mail) => subject.test(mail.subject)),
        );
      await letTimePass(2 * MINUTE_MS);

      assert.match((await mailAbout(/stop/i, trader)).subject, /SOL/);
      assert.match((await mailAbout(/stop/i, staker)).text, /too far/);
      await api.post("/auth/password/reset", {
        email: dealer.email,
        code: codeInMail(await mailAbout(/reset/i, dealer)),
        newPassword: `new ${PASSWORD}`,
      });
    });

    await t.test("ends what the custodian had begun, once", async () => {
      custodian.mineBlock();
      custodian.setWithdrawalMode("complete");
      await letTimePass(MINUTE_MS);

      assert.deepEqual(await balanceOf(trader, "BTC"), ["0.5", "0"]);
      assert.deepEqual(
        await listed(staker, "/withdrawals?limit=2", "amount", "status"),
        [
          ["750", "completed"],
          ["60000", "pending"],
        ],
      );
      assert.deepEqual(
        custodian.withdrawals().map(({ amount }) => amount),
        ["100", "100", "750"],
      );
    });

    await t.test(
      "fills the rest of an order that was partly filled",
      async () => {
        const order = await place(staker, "buy", "4", "81", {
          timeInForce: "ioc",
        });

        assertHas(order, { filledQty: "3", averagePrice: "81" });
      },
    );

    await t.test(
      "sells what the insurance account had taken over",
      async () => {
        const { id } = await place(staker, "buy", "5", "80");
        await letTimePass(MINUTE_MS);

        assertHas(await staker.delete(`/orders/${id}`), { filledQty: "4" });
      },
    );

    await t.test("fires the trailing stop 5% below its old peak", async () => {
      const { id } = await place(staker, "buy", "8", "77.5", { mode: "perp" });

      for (const [indexPrice, filledQty] of [
        ["77.91", "0"],
        ["77.9", "8"],
      ]) {
        await letTimePass(MINUTE_MS, indexPrice);
        assertHas(await staker.get(`/orders/${id}`), { filledQty });
      }
    });

    await t.test(
      "pays the rewards that were due, and ends the cooldown",
      async () => {
        await fundHouse(exchange, "rewards", { TARE: "4.22410958" });
        await letTimePass(MINUTE_MS);
        assert.deepEqual(await balanceOf(staker, "TARE"), ["7.22410958", "0"]);

        await letTimePass(5 * DAY_MS);
        assert.deepEqual(await balanceOf(staker, "TARE"), [
          "507.22410958",
          "0",
        ]);
      },
    );

    await t.test("passes the audit after all that, and a restart", async () => {
      await exchange.restart();

      assert.deepEqual((await audit(exchange.db)).problems, []);
      for (const user of Object.values(cast)) await assertResultsAddUp(user);
    });
  });
}

test("a market that release 1.0 had halted, with a position above its cap, resumes and lets it shrink", async (t) => {
  const [format] = FORMATS;
  const database = await createTestDatabase();
  await restoreDump(format, "exchange", database.url);

  const db = openDatabase(
    { DATABASE_URL: database.url },
    createLog({ LOG_LEVEL: "silent" }),
  );
  await db.query(
    "UPDATE instruments SET status = 'halted', max_position_size = 5 WHERE type = 'perp'",
  );
  await db.close();

  const exchange = await serveKept(format, database);
  t.after(() => exchange.stop());

  const { dealer, staker } = castOf(exchange, readFacts(format, "exchange"));
  const sell = () =>
    dealer.refused.post(
      "/orders",
      orderOf(dealer, "sell", "1", "81", { mode: "perp" }),
    );
  await setIndex(exchange, { SOL: "80" });
  assertHas(await sell(), { code: "market_halted" });

  await exchange.operator.post(`/admin/instruments/${PERP}/resume`);
  await place(staker, "sell", "1", "80", { mode: "perp" });

  assertHas(await sell(), { code: "position_too_large" });
  assertHas(await place(dealer, "buy", "1", "80", { mode: "perp" }), {
    status: "filled",
  });
});
