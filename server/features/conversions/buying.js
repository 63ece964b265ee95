// Makes the recurring buys that are due. A buy is claimed for a minute, converted under a key of its own, and then
// moved on together with its notice. Whoever claims it after a crash finds the conversion, and only moves it on.

import {
  COLLATERAL,
  dueTimesAround,
  FAIR_ABOVE_AVERAGE,
  FAIR_ABOVE_INDEX,
  MINUTE_MS,
  multiplyDown,
  ONE,
  periodStart,
  Refusal,
  SECOND_MS,
  statusOf,
  symbolOf,
} from "@tare/rules";
import { dayAveragePrice } from "../../market-data/average-price.js";
import { accountLocked } from "../../users/index.js";

/** So many are before the engine at once. */
const BUYS_PER_TURN = 20;

/** A minute apart. */
const MOST_TRIES = 60;

// After any other refusal, such as that of a busy server, it is not known whether the buy was made.
const MAY_PASS = ["market_busy", "market_halted", "no_fair_price"];
const SKIPPING = [
  ...MAY_PASS,
  "account_frozen",
  "account_locked",
  "below_min_notional",
  "buy_missed",
  "country_blocked",
  "insufficient_funds",
  "market_closing",
];

const CLAIM = `
  WITH due AS MATERIALIZED (
    SELECT id FROM recurring_buys WHERE try_at <= $1 ORDER BY try_at LIMIT ${BUYS_PER_TURN} FOR UPDATE SKIP LOCKED
  )
  UPDATE recurring_buys AS buy SET try_at = $2, tries = tries + 1
  FROM due WHERE buy.id = due.id
  RETURNING buy.*,
    (SELECT locked_at IS NOT NULL FROM users WHERE id = buy.user_id) AS is_locked,
    (SELECT deleted_at IS NOT NULL FROM subaccounts WHERE id = buy.subaccount_id) AS is_orphan`;

const SETTLE = `
  WITH changes AS (
    SELECT * FROM unnest($1::bigint[], $2::timestamptz[], $3::timestamptz[], $4::text[], $5::timestamptz[])
      AS change (buy_id, claimed_due_at, next, outcome, at)
  ),
  moved AS (
    UPDATE recurring_buys
    SET due_at = next, try_at = next, tries = 0, last_outcome = coalesce(outcome, last_outcome), last_at = coalesce(at, last_at)
    FROM changes WHERE id = buy_id AND due_at = claimed_due_at AND next IS NOT NULL
    RETURNING id
  ),
  ended AS (
    DELETE FROM recurring_buys USING changes WHERE id = buy_id AND due_at = claimed_due_at AND next IS NULL
    RETURNING id
  )
  SELECT id FROM moved UNION ALL SELECT id FROM ended`;

/** A day's average takes 1,440 look-ups, so it serves for a minute. */
function createAverages(context) {
  const averages = new Map();

  return (instrument) => {
    const minute = periodStart(context.clock.now(), MINUTE_MS);
    const key = `${instrument.symbol} ${minute}`;
    if (!averages.has(key))
      averages.set(key, dayAveragePrice(context, instrument));

    return averages.get(key);
  };
}

/** The most that a coin may cost while nobody is watching, or null if nothing says what it is worth. */
async function fairLimitOf({ instrument, prices }, averageOf) {
  const above = (price, rate) => price && multiplyDown(price, ONE + rate);

  if (prices.indexPrice === null)
    return above(await averageOf(instrument), FAIR_ABOVE_AVERAGE);

  return prices.indexFresh ? above(prices.indexPrice, FAIR_ABOVE_INDEX) : null;
}

async function convert(context, buy, averageOf) {
  const { id, userId, subaccountId, asset, amount, dueAt } = buy;
  const market = context.markets.find(symbolOf("spot", asset));
  const { refusesAll } = statusOf(market.instrument);
  if (refusesAll) throw new Refusal(refusesAll);

  const worstPrice = await fairLimitOf(market, averageOf);
  if (worstPrice === null) throw new Refusal("no_fair_price");

  const command = {
    type: "convert",
    userId,
    subaccountId,
    from: COLLATERAL,
    to: asset,
    amount,
    worstPrice,
    recurringBuyId: id,
  };
  // No request can carry a key with a line break.
  const idempotency = { key: `recurring\n${id}:${dueAt}`, request: { id } };

  return context.engine.submit(command, { idempotency }).catch((error) => {
    throw error.code === "no_liquidity" ? new Refusal("no_fair_price") : error;
  });
}

/** What is to become of a claimed buy, or null if it is to be tried again. Without a `next` time, it ends. */
async function tryBuy(context, buy, averageOf) {
  const earlier =
    buy.tries > 1 &&
    (await context.db.row(
      "SELECT * FROM conversions WHERE recurring_buy_id = $1 AND created_at >= $2",
      [buy.id, new Date(buy.dueAt)],
    ));

  // One made before a crash is moved on as of then, since the next may have fallen due meanwhile.
  const now = earlier ? earlier.createdAt : context.clock.now();
  const { lastAt, nextAt } = dueTimesAround(buy, Math.max(now, buy.dueAt));
  const next = new Date(nextAt);

  const outcome = (name, notice) => ({
    next,
    outcome: name,
    at: new Date(now),
    notice,
  });
  const made = ({ spent, received }) =>
    outcome("made", {
      kind: "recurring_buy_made",
      topic: "fills",
      params: { spent, received },
    });

  if (earlier) return made(earlier);
  if (buy.isOrphan) return {};
  if (buy.paused) return { next };

  try {
    if (buy.isLocked) throw accountLocked(context);
    if (now - lastAt > nextAt - now) throw new Refusal("buy_missed");

    return made(await convert(context, buy, averageOf));
  } catch (error) {
    const { code: reasonCode, params: reasonParams } = error;

    if (reasonCode === "market_delisted")
      return { notice: { kind: "recurring_buy_ended" } };
    if (!SKIPPING.includes(reasonCode)) throw error;
    if (MAY_PASS.includes(reasonCode) && buy.tries < MOST_TRIES) return null;

    return outcome("skipped", {
      kind: "recurring_buy_skipped",
      params: { amount: buy.amount, nextAt: next, reasonCode, reasonParams },
    });
  }
}

const noticeOf = ({ buy: { userId, subaccountId, asset }, notice }) => ({
  userId,
  topic: "funds",
  screen: "RecurringBuys",
  ...notice,
  params: { subaccountId, asset, ...notice.params },
});

/** Changes the rows that no other process has moved on, and tells only their users. */
const settle = ({ db, notices }, changes) =>
  db.transaction(async (tx) => {
    const settled = await tx.rows(SETTLE, [
      changes.map(({ buy }) => buy.id),
      changes.map(({ buy }) => new Date(buy.dueAt)),
      ...["next", "outcome", "at"].map((field) =>
        changes.map((change) => change[field]),
      ),
    ]);
    const told = changes.filter(
      ({ buy, notice }) => notice && settled.some(({ id }) => id === buy.id),
    );

    await notices.send(told.map(noticeOf), tx);
  });

async function takeTurn(context, averageOf) {
  const now = context.clock.now();
  const buys = await context.db.rows(CLAIM, [
    new Date(now),
    new Date(now + MINUTE_MS),
  ]);

  const tried = await Promise.all(
    buys.map((buy) =>
      tryBuy(context, buy, averageOf).then(
        (change) => change && { buy, ...change },
        (err) =>
          void context.log.error({ err, id: buy.id }, "Recurring buy failed"),
      ),
    ),
  );
  const changes = tried.filter(Boolean);
  if (changes.length > 0) await settle(context, changes);

  return buys.length;
}

export const buyingJob = (context) => ({
  name: "recurring-buys",
  everyMs: 2 * SECOND_MS,
  besideEngine: true,
  async run(signal) {
    const averageOf = createAverages(context);

    while ((await takeTurn(context, averageOf)) === BUYS_PER_TURN)
      signal.throwIfAborted();
  },
});
