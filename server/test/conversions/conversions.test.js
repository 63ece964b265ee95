import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  DAY_MS,
  dueTimesAround,
  HOUR_MS,
  MAX_RECURRING_BUYS,
  MINUTE_MS,
} from "@tare/rules";
import { buyingJob } from "../../features/conversions/buying.js";
import { assertResultsAddUp } from "../results/support.js";
import { outcomeOf } from "../support/index.js";
import {
  assertHas,
  fund,
  listMarket,
  place,
  setIndex,
  startTrading,
} from "../support/trading.js";

const { exchange, ben } = await startTrading({ after });
await place(ben, "sell", "90", "100");
await place(ben, "buy", "10", "99.9");

await listMarket(exchange, "SPOT_NEW_USDT", { listingPrice: "100" });
await fund(exchange, ben, { NEW: "10" });
await place(ben, "sell", "0.3", "110", { symbol: "SPOT_NEW_USDT" });
await place(ben, "sell", "5", "110.01", { symbol: "SPOT_NEW_USDT" });

const sql = (text, ...values) => exchange.context.db.rows(text, values);
const buyDue = () => exchange.context.jobs.runNow("recurring-buys");

/** The job as another process would run it. */
const buyElsewhere = () =>
  buyingJob(exchange.context).run(new AbortController().signal);

async function wait(ms, index = "100") {
  // The job's own timer may try just after the leap, on the index from before it.
  await setIndex(exchange, { SOL: index });
  exchange.clock.advance(ms);
  await setIndex(exchange, { SOL: index });

  // A try that came before the new index is made again a minute later.
  await buyDue();
  await sql(
    "UPDATE recurring_buys SET try_at = due_at WHERE due_at <= $1",
    new Date(exchange.clock.now()),
  );
  await Promise.all([buyDue(), buyElsewhere(), buyElsewhere()]);
}

/** A user's daily buy of 20 USDT. Their session does not outlast the days, so the tables are read. */
async function startBuying(t, { usdt = "1000", ...terms } = {}) {
  const user = await exchange.createUser();
  await fund(exchange, user, { USDT: usdt });
  await setIndex(exchange, { SOL: "100" });
  t.after(() => sql("DELETE FROM recurring_buys"));

  const body = {
    subaccountId: user.subaccountId,
    asset: "SOL",
    amount: "20",
    frequency: "daily",
    ...terms,
  };
  const buy = await user.post("/recurring-buys", body);
  await buyDue();

  return {
    user,
    body,
    buy,
    count: async () =>
      (await sql("SELECT id FROM conversions WHERE user_id = $1", user.id))
        .length,
    told: async () =>
      (
        await sql(
          "SELECT * FROM notices WHERE user_id = $1 AND kind LIKE 'recurring%' ORDER BY created_at",
          user.id,
        )
      ).map(({ kind, params }) => params.reasonCode ?? kind.split("_").at(-1)),
  };
}

test("a conversion is answered, made once under its key, and listed", async () => {
  const user = await exchange.createUser();
  const { subaccountId } = user;
  await fund(exchange, user, { SOL: "0.04" });

  const { items } = await user.get(
    `/conversions/small-balances?subaccountId=${subaccountId}`,
  );
  const { amount, minReceive } = items[0];
  const send = () =>
    user.post(
      "/conversions",
      { subaccountId, from: " sol", to: "usdt", amount, minReceive },
      { idempotencyKey: "once" },
    );

  const conversion = await send();
  assertHas(conversion, {
    from: "SOL",
    to: "USDT",
    spent: "0.04",
    received: "3.994002",
    fee: "0.001998",
  });
  assert.deepEqual(await send(), conversion);
  assert.deepEqual(
    (await user.get(`/conversions?subaccountId=${subaccountId}`)).items,
    [conversion],
  );
});

test("a rooted phone converts with a code, and both legs add up in the statement, tax file and performance", async () => {
  const symbol = "SPOT_ETH_USDT";
  await listMarket(exchange, symbol, { listingPrice: "50" });
  await fund(exchange, ben, { ETH: "10" });
  await place(ben, "sell", "10", "50", { symbol });

  const user = await exchange.createUser({
    twoFactor: true,
    device: { rooted: true },
  });
  await fund(exchange, user, { SOL: "1" });
  const { subaccountId } = user;
  const body = {
    subaccountId,
    from: "SOL",
    to: "ETH",
    amount: "1",
    minReceive: "1.99",
  };
  const buy = { subaccountId, asset: "SOL", amount: "20", frequency: "daily" };

  const needsCode = { code: "two_factor_required" };
  assertHas(await user.refused.post("/conversions", body), needsCode);
  assertHas(await user.refused.post("/recurring-buys", buy), needsCode);

  const twoFactorCode = user.currentCode();
  assertHas(await user.post("/conversions", { ...body, twoFactorCode }), {
    received: "1.996",
  });
  await assertResultsAddUp(user);
});

test("a monthly buy keeps its day, or takes the last of a shorter month", () => {
  const buy = {
    frequency: "monthly",
    createdAt: Date.parse("2027-01-31T09:00Z"),
  };
  const around = (time) =>
    Object.values(dueTimesAround(buy, Date.parse(time))).map((ms) =>
      new Date(ms).toISOString().slice(0, 16),
    );

  assert.deepEqual(around("2027-02-28T09:00Z"), [
    "2027-02-28T09:00",
    "2027-03-31T09:00",
  ]);
  assert.deepEqual(around("2032-02-29T08:59Z"), [
    "2032-01-31T09:00",
    "2032-02-29T09:00",
  ]);
});

test("it buys at once and each day, once, and makes up nothing in a burst", async (t) => {
  const { user, count, told } = await startBuying(t);
  const { items } = await user.get("/notices?kind=recurring_buy_made");
  assert.equal(items[0].body, "You bought 0.199 SOL for 19.90995 USDT.");

  await wait(DAY_MS - HOUR_MS);
  assert.equal(await count(), 1);
  await wait(HOUR_MS);
  assert.equal(await count(), 2);
  await wait(5 * DAY_MS);
  assert.equal(await count(), 3);

  await wait(DAY_MS + 13 * HOUR_MS);
  assert.deepEqual(await told(), ["made", "made", "made", "buy_missed"]);
});

test("a crash between a buy and its notice buys nothing twice, even after its key has expired", async (t) => {
  const { count, told } = await startBuying(t, { frequency: "weekly" });
  await sql("DELETE FROM notices WHERE kind LIKE 'recurring%'");
  await sql("DELETE FROM idempotency_keys");
  await sql("UPDATE recurring_buys SET due_at = created_at, tries = 1");

  await wait(MINUTE_MS);
  assert.deepEqual([await count(), await told()], [1, ["made"]]);
});

test("a crash after a buy that lasts until the next one loses neither", async (t) => {
  const { count, told } = await startBuying(t);
  await sql("DELETE FROM notices WHERE kind LIKE 'recurring%'");
  await sql("UPDATE recurring_buys SET due_at = created_at, tries = 1");

  await wait(DAY_MS + MINUTE_MS);
  assert.deepEqual([await count(), await told()], [2, ["made", "made"]]);
});

test("a lack of funds, a lock and a freeze each skip it, and its user is told", async (t) => {
  const { user, count, told } = await startBuying(t, { usdt: "5" });
  const { items } = await user.get("/notices?kind=recurring_buy_skipped");
  assert.match(items[0].body, /less than 20 USDT to spend. .* due on 2\d{3}-/);
  await fund(exchange, user, { USDT: "100" });

  await sql("UPDATE users SET locked_at = now() WHERE id = $1", user.id);
  await wait(DAY_MS);
  await sql("UPDATE users SET locked_at = NULL WHERE id = $1", user.id);

  const freeze = { type: "freezeUser", userId: user.id, frozen: true };
  await exchange.context.engine.submit(freeze);
  await wait(DAY_MS);

  assert.deepEqual(
    [await count(), await told()],
    [0, ["insufficient_funds", "account_locked", "account_frozen"]],
  );
});

test("it waits for a price within 2% of the index, and gives up after an hour", async (t) => {
  const { told } = await startBuying(t);

  await wait(DAY_MS, "98");
  assert.deepEqual(await told(), ["made"]);
  await wait(MINUTE_MS, "98.1");
  assert.deepEqual(await told(), ["made", "made"]);

  await wait(DAY_MS, "98");
  await sql("UPDATE recurring_buys SET tries = 59");
  await wait(MINUTE_MS, "98");
  assert.deepEqual(await told(), ["made", "made", "no_fair_price"]);
});

test("without an index it pays at most 10% above the day's average, and it ends with its market", async (t) => {
  const { user, body, count, told } = await startBuying(t, { asset: "NEW" });
  await user.post("/recurring-buys", body);
  await buyDue();
  assert.equal(await count(), 1);

  await exchange.operator.post("/admin/instruments/SPOT_NEW_USDT/delist", {
    now: true,
  });
  await exchange.context.engine.submit({ type: "finishWork" });
  await wait(DAY_MS);
  assert.deepEqual(await told(), ["made", "ended", "ended"]);
  assert.deepEqual(await sql("SELECT id FROM recurring_buys"), []);
});

test("one that is paused or deleted, or whose subaccount is, buys nothing", async (t) => {
  const { user, body, buy, count } = await startBuying(t);
  const second = await user.post("/recurring-buys", body);
  const spare = await user.post("/subaccounts", { name: "Spare" });
  await user.post("/recurring-buys", { ...body, subaccountId: spare.id });
  await buyDue();

  await user.patch(`/recurring-buys/${buy.id}`, { paused: true });
  await user.delete(`/recurring-buys/${second.id}`);
  await user.delete(`/subaccounts/${spare.id}`);
  const { items } = await user.get("/recurring-buys");
  assert.deepEqual(
    items.map(({ id, paused, lastOutcome }) => [id, paused, lastOutcome]),
    [[buy.id, true, "made"]],
  );

  await wait(DAY_MS + MINUTE_MS);
  assert.equal(await count(), 2);
  assert.equal((await sql("SELECT id FROM recurring_buys")).length, 1);
});

test("buys that fall due together each get their own outcome, once", async (t) => {
  const { user, buy, count, told } = await startBuying(t);
  await sql(
    `INSERT INTO recurring_buys (user_id, subaccount_id, asset, amount, frequency, paused, due_at, try_at, created_at)
     SELECT user_id, subaccount_id, asset, (ARRAY[20, 5000, 20])[n % 3 + 1], frequency, n % 3 = 2, due_at, try_at, created_at
     FROM recurring_buys, generate_series(1, 29) AS n WHERE id = $1`,
    buy.id,
  );

  await wait(DAY_MS);
  assert.deepEqual([await count(), (await told()).length], [11, 21]);
  assert.deepEqual(
    await sql(
      `SELECT paused, last_outcome, count(*) FROM recurring_buys
       WHERE user_id = $1 AND due_at > $2 AND tries = 0 GROUP BY 1, 2 ORDER BY 1, 2`,
      user.id,
      new Date(exchange.clock.now()),
    ),
    [
      { paused: false, lastOutcome: "made", count: 10 },
      { paused: false, lastOutcome: "skipped", count: 10 },
      { paused: true, lastOutcome: null, count: 10 },
    ],
  );
});

test("their size and number are limited", async (t) => {
  const { user, body } = await startBuying(t);
  const attempt = (changes) =>
    outcomeOf(user.request("POST", "/recurring-buys", { ...body, ...changes }));

  assert.match(await attempt({ amount: "9" }), /^422 below_min_notional/);
  assert.match(await attempt({ asset: "USDT" }), /^422 unknown_asset/);

  for (let made = 1; made < MAX_RECURRING_BUYS; made += 1)
    await user.post("/recurring-buys", body);
  assert.match(await attempt(), /^422 too_many_recurring_buys/);
});
