// Follows the stored trades, so the engine knows nothing of alerts and a crash loses none. A span is the trades of one
// market that have not been watched yet. Watching one twice does no harm, since firing an alert deletes it.

import { MINUTE_MS } from "@tare/rules";

const WATCH_EVERY_MS = 500;

/** How many of a market's alerts fire before the other markets get their turn. */
export const ALERTS_PER_TURN = 500;

/** Ids put trades in order, but their index is by time, and the next engine's clock may be behind the last one's. */
const CLOCK_SLACK = `interval '${MINUTE_MS} ms'`;

// The engine commits its ids in order, so no trade can appear below the last one that this sees. Without the upper
// bounds PostgreSQL would plan for a ninth of all fills, and in time compile the query at each run.
const SELECT_SPANS = `
  SELECT symbol, span.*,
    high >= (SELECT min(price) FROM price_alerts WHERE symbol = watched.symbol AND direction = 'rising')
      OR low <= (SELECT max(price) FROM price_alerts WHERE symbol = watched.symbol AND direction = 'falling')
      AS reaches_alerts
  FROM watched_trades watched, LATERAL (
    SELECT min(id) AS first_id, max(id) AS last_id, min(ts) AS first_ts, max(ts) AS last_ts,
      min(price) AS low, max(price) AS high
    FROM fills
    WHERE symbol = watched.symbol AND liquidity = 'taker'
      AND ts BETWEEN watched.last_ts - ${CLOCK_SLACK} AND 'infinity'
      AND id > watched.last_id AND id < (SELECT next_id FROM engine_state)
    HAVING count(*) > 0
  ) span
  WHERE symbol <> ALL($1)`;

/** For an alert that was set after the span began, only the later trades count. */
const selectReached = ({ direction, reaches, extreme }) => `
  SELECT id FROM price_alerts alert
  WHERE symbol = $1 AND direction = '${direction}' AND ${extreme} ${reaches} price
    AND (from_fill_id <= $2 OR EXISTS (
      SELECT FROM fills
      WHERE symbol = $1 AND liquidity = 'taker' AND ts BETWEEN $3 AND $4
        AND fills.id >= alert.from_fill_id AND fills.price ${reaches} alert.price
    ))
  ORDER BY price LIMIT ${ALERTS_PER_TURN}`;

// Its owner, or another process, may take one meanwhile. That one's row has no user.
const FIRE_REACHED = `
  WITH reached AS (
    (${selectReached({ direction: "rising", reaches: ">=", extreme: "$5" })})
    UNION ALL
    (${selectReached({ direction: "falling", reaches: "<=", extreme: "$6" })})
  ),
  fired AS (DELETE FROM price_alerts WHERE id = ANY(ARRAY(SELECT id FROM reached)) RETURNING *)
  SELECT id, user_id, symbol, price, direction FROM reached LEFT JOIN fired USING (id)`;

const noticeOf = ({ id, userId, symbol, price, direction }) => ({
  userId,
  kind: "price_alert",
  topic: "prices",
  screen: "MarketDetail",
  params: { alertId: id, symbol, price, direction },
});

/** Says whether the span may reach more. */
const fireSome = ({ db, notices }, span) =>
  db.transaction(async (tx) => {
    const reached = await tx.rows(FIRE_REACHED, [
      span.symbol,
      span.firstId,
      new Date(span.firstTs),
      new Date(span.lastTs),
      span.high,
      span.low,
    ]);
    const fired = reached.filter(({ userId }) => userId);
    await notices.send(fired.map(noticeOf), tx);

    return reached.length >= ALERTS_PER_TURN;
  });

const markWatched = (db, spans) =>
  db.query(
    `UPDATE watched_trades watched SET last_id = span.last_id, last_ts = span.last_ts
     FROM unnest($1::text[], $2::bigint[], $3::timestamptz[]) AS span (symbol, last_id, last_ts)
     WHERE watched.symbol = span.symbol`,
    [
      spans.map(({ symbol }) => symbol),
      spans.map(({ lastId }) => lastId),
      spans.map(({ lastTs }) => new Date(lastTs)),
    ],
  );

async function fireReached(context, signal) {
  const { db } = context;
  const spans = new Map();

  do {
    signal.throwIfAborted();
    for (const span of await db.rows(SELECT_SPANS, [[...spans.keys()]]))
      spans.set(span.symbol, span);

    const finished = [];
    for (const span of spans.values()) {
      if (span.reachesAlerts && (await fireSome(context, span))) continue;

      finished.push(span);
      spans.delete(span.symbol);
    }
    if (finished.length > 0) await markWatched(db, finished);
  } while (spans.size > 0);
}

// The order keeps the planner on the index, whatever it believes of the market's share of the alerts.
const SELECT_DELISTED = `
  SELECT symbol FROM instruments
  WHERE status = 'delisted'
    AND (SELECT true FROM price_alerts WHERE symbol = instruments.symbol ORDER BY direction, price LIMIT 1)`;

// An owner's alerts in a market end together, so that they are told once.
const END_SOME = `
  WITH ended AS (
    DELETE FROM price_alerts WHERE symbol = $1 AND user_id = ANY(ARRAY(
      SELECT user_id FROM price_alerts WHERE symbol = $1 ORDER BY direction, price LIMIT ${ALERTS_PER_TURN}
    ))
    RETURNING user_id, symbol
  )
  SELECT DISTINCT * FROM ended`;

const endingOf = ({ userId, symbol }) => ({
  userId,
  kind: "price_alerts_ended",
  topic: "prices",
  screen: "PriceAlerts",
  params: { symbol },
});

/** Says whether it found any. */
const endSome = ({ db, notices }, symbol) =>
  db.transaction(async (tx) => {
    const ended = await tx.rows(END_SOME, [symbol]);
    await notices.send(ended.map(endingOf), tx);

    return ended.length > 0;
  });

async function watch(context, signal) {
  // Read first, so that their last trades still count.
  const delisted = await context.db.rows(SELECT_DELISTED);
  await fireReached(context, signal);

  for (const { symbol } of delisted) {
    // Live markets do not wait for a crowd to be told.
    while (await endSome(context, symbol)) await fireReached(context, signal);
  }
}

export const watchingJob = (context) => ({
  name: "price-alerts",
  everyMs: WATCH_EVERY_MS,
  besideEngine: true,
  run: (signal) => watch(context, signal),
});
