import assert from "node:assert/strict";
import { test } from "node:test";
import { audit } from "../../audit/index.js";
import { runTare } from "../support/index.js";
import { place, startTrading } from "../support/trading.js";

// Each statement adds $1 to a figure, so that the damage can be undone.
const DAMAGE = [
  [
    "balances SET available = available + $1 WHERE account_id = 2",
    /^The balances of USDT sum to 1, not to zero/,
  ],
  [
    "balances SET available = available + $1 WHERE account_id = 3",
    /^Account 3 has 10001 USDT, but its ledger entries sum to 10000/,
  ],
  [
    "balances SET available = available - 1000 * $1 WHERE asset = 'SOL'",
    /is overdrawn: -90\d SOL/,
  ],
  [
    "orders SET hold = hold + $1 WHERE is_open AND mode = 'spot'",
    /has 2 SOL locked, but its open holds sum to 3/,
  ],
  [
    "orders SET loan_hold = loan_hold + $1 WHERE is_open AND mode = 'margin'",
    /^Account 4 has 72 USDT locked, but its open holds sum to 73/,
  ],
  ["fills SET qty = qty + $1", /has filled 1, but its fills sum to 2/],
  [
    "traders SET staked = staked + $1",
    /has 1 TARE staked or unstaking, but their stake account holds 0/,
  ],
  [
    "positions SET size = size + $1 WHERE side = 'long'",
    /^PERP_SOL_USDT has 2 long, but 1 short/,
  ],
  [
    "positions SET cost = cost + $1 WHERE side = 'short'",
    /^The clearing account has 0 USDT, but .+ is 1/,
  ],
  [
    "positions SET loan = loan + $1 WHERE mode = 'margin'",
    /^Positions owe 81 USDT, but 80 is out on loan/,
  ],
  [
    "positions SET margin = margin + $1",
    /has a margin of 21, but its account holds 20/,
  ],
];

async function startWithOpenBusiness(t) {
  const { exchange, ana, ben } = await startTrading(t);

  for (const mode of ["margin", "perp"]) {
    await place(ben, "sell", "1", "100", { mode, leverage: 5 });
    await place(ana, "buy", "1", "100", { mode, leverage: 5 });
  }
  await place(ana, "buy", "1", "90", { mode: "margin", leverage: 5 });
  await place(ben, "sell", "2", "110");

  const { items } = await ana.get(
    `/positions?subaccountId=${ana.subaccountId}`,
  );
  await ana.post(`/positions/${items[0].id}/stops`, {
    type: "stop",
    triggerPrice: "95",
  });

  return exchange;
}

test("the audit passes sound books and names each kind of damage", async (t) => {
  const { db } = await startWithOpenBusiness(t);

  async function assertFinds(expected) {
    const { problems } = await audit(db);
    assert.ok(
      problems.some((problem) => expected.test(problem)),
      `${expected} is not among:\n${problems.join("\n")}`,
    );
  }

  for (const [update, expected] of DAMAGE) {
    await db.query(`UPDATE ${update}`, [1]);
    await assertFinds(expected);

    await db.query(`UPDATE ${update}`, [-1]);
    assert.deepEqual(await audit(db), { ok: true, problems: [] });
  }

  await db.query("UPDATE positions SET status = 'closed'");
  await assertFinds(/is closed, but still has a size, margin, loan or funds/);
  await assertFinds(/is closed, but its stop \d+ is still open/);
});

test("tare audit exits with 1 on a problem", async (t) => {
  const { db, environment } = await startWithOpenBusiness(t);
  const run = (...options) =>
    runTare(["audit", ...options], { DATABASE_URL: environment.DATABASE_URL });

  assert.deepEqual(await run(), {
    exitCode: 0,
    stdout: "No problems found.\n",
    stderr: "",
  });

  await db.query("UPDATE positions SET size = 2 WHERE side = 'long'");
  const { exitCode, stdout } = await run("--json");

  assert.equal(exitCode, 1);
  assert.deepEqual(JSON.parse(stdout), {
    ok: false,
    problems: ["PERP_SOL_USDT has 2 long, but 1 short."],
  });
});

test("a list of problems that is cut short says so", async (t) => {
  const { db } = await startWithOpenBusiness(t);
  await db.query(
    `INSERT INTO balances (account_id, asset, available, locked)
     SELECT 2, 'COIN' || number, -1, 1 FROM generate_series(1, 150) AS number`,
  );

  const { problems } = await audit(db);

  assert.equal(problems.length, 101);
  assert.equal(problems.at(-1), "There are more problems of that kind.");
});
