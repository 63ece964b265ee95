import { DAY_MS, MINUTE_MS, symbolOf, TOKEN, utcDay } from "@tare/rules";
import { ENTRY_MAKERS, priceBeforeTrading } from "./entries.js";
import { addNewFills } from "./fill-totals.js";
import { payDueRewards } from "./payment.js";
import { reviewNotice } from "./rewards.js";

export const CREDITS_JOB = "daily-credits";

const CREDIT_DELAY_MS = 5 * MINUTE_MS;
const DAYS_PER_TRANSACTION = 30;

// Until a kind has been credited once, it starts from the first day on which anything could be earned.
const NEXT_DAY = `coalesce(
  last_date + 1,
  least(
    (SELECT (min(created_at) AT TIME ZONE 'UTC')::date FROM stake_changes),
    (SELECT min(date) FROM fill_totals),
    $1
  )
)`;

/** Entries and progress are committed together, under the progress row's lock. False once no day is left. */
const enterNextDays = ({ db, markets, notices }, kind, lastFinishedDay) =>
  db.transaction(async (tx) => {
    const due = await tx.row(
      `SELECT ${NEXT_DAY} AS first_day, least($1, ${NEXT_DAY} + $3::int - 1) AS last_day
       FROM reward_progress WHERE kind = $2 AND (last_date IS NULL OR last_date < $1) FOR UPDATE`,
      [lastFinishedDay, kind, DAYS_PER_TRANSACTION],
    );
    if (!due) return false;

    await ENTRY_MAKERS[kind](tx, [due.firstDay, due.lastDay], markets);
    const held = await tx.rows(
      "SELECT * FROM rewards WHERE status = 'under_review' AND kind = $1 AND date >= $2",
      [kind, due.firstDay],
    );
    await notices.send(
      held.map((rebate) => reviewNotice("rebate_held", rebate)),
      tx,
    );

    await tx.query(
      "UPDATE reward_progress SET last_date = $2 WHERE kind = $1",
      [kind, due.lastDay],
    );
    return due.lastDay < lastFinishedDay;
  });

async function reportMissingPrice({ db, alertOperator }) {
  if (!(await db.row("SELECT FROM fill_totals WHERE rebates > 0 LIMIT 1")))
    return;

  await alertOperator({
    kind: "rebates_unpriced",
    subject: `Trade rebates wait for a ${TOKEN} price`,
    text: `They will be paid once ${symbolOf("spot", TOKEN)} has a listing price or a trade.`,
  });
}

async function enterFinishedDays(context) {
  const { db, clock, engine, markets } = context;
  const lastFinishedDay = utcDay(clock.now() - CREDIT_DELAY_MS - DAY_MS);

  const behind = await db.rows(
    "SELECT kind FROM reward_progress WHERE last_date IS NULL OR last_date < $1",
    [lastFinishedDay],
  );
  const ready = behind.filter(
    ({ kind }) => kind !== "trade_rebate" || priceBeforeTrading(markets),
  );
  if (ready.length < behind.length) await reportMissingPrice(context);
  if (ready.length === 0) return;

  // The answer to a command proves that every fill and stake of those days is committed.
  await engine.submit({ type: "tick" });
  await addNewFills(db);

  for (const { kind } of ready) {
    let hasMore = true;
    while (hasMore)
      hasMore = await enterNextDays(context, kind, lastFinishedDay);
  }
}

async function reportReviews({ db, alertOperator }) {
  const { count } = await db.row(
    "SELECT count(*) FROM rewards WHERE status = 'under_review'",
  );
  if (count === 0) return;

  await alertOperator({
    kind: "rebate_review",
    subject: "Rebates wait for review",
    text: `Rebates above a review threshold: ${count}. See them with: tare admin rebates list`,
  });
}

/** May run at any time, any number of times, and be killed at any point: it does whatever is still due. */
export async function runDailyCredits(context) {
  await enterFinishedDays(context);
  await payDueRewards(context);
  await reportReviews(context);
}
