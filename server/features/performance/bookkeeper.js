// A user's holdings are brought up to date when they are asked for, from where the last asking left them. So a day's
// end costs nothing for each user, and a user who never looks costs nothing at all.

import { max, SECOND_MS, utcDay } from "@tare/rules";
import {
  findAccounts,
  selectActivities,
  walkSpans,
} from "../../journal/index.js";
import { BOOKINGS } from "./booking.js";
import { addDays, HoldingDays } from "./holding-days.js";

/** With this many fills unbooked, a user is worked on ahead of their asking. */
const BUSY_FILLS = 500;

/** For a user who waits, so many spans share a transaction. */
const SPANS_WHEN_ASKED = 10;

/** Past this many, counting starts afresh. The busy are soon found again. */
const MAX_COUNTED_USERS = 50_000;

/** What happened before prices were kept is all booked on the day before the first that is shown. */
const dayOf = ({ id, createdAt }, start) =>
  id < start?.firstId ? addDays(start.firstDate, -1) : utcDay(createdAt);

/** Locks the user's progress, and gives nothing if another process has booked on meanwhile. */
const claim = (tx, userId, afterId, lastId) =>
  tx.row(
    `INSERT INTO holding_progress AS stored (user_id, last_id) VALUES ($1, $3)
     ON CONFLICT (user_id) DO UPDATE SET last_id = $3 WHERE stored.last_id = $2
     RETURNING last_date`,
    [userId, afterId, lastId],
  );

async function bookSpans(tx, userId, accounts, { afterId, spans }) {
  const progress = await claim(tx, userId, afterId, spans.at(-1).lastId);
  if (!progress) return false;

  let date = progress.lastDate;
  const start = await tx.row("SELECT * FROM performance_start");
  const days = await HoldingDays.load(tx, accounts.accountIds, date);
  const holdingOf = (accountId, symbol) => days.rowOf(accountId, symbol, date);

  for (const span of spans) {
    for (const activity of await selectActivities(tx, accounts, span)) {
      date = max(date, dayOf(activity, start));
      BOOKINGS[activity.kind](holdingOf, activity);
    }
  }

  await days.store(tx);
  await tx.query(
    "UPDATE holding_progress SET last_date = $2 WHERE user_id = $1",
    [userId, date],
  );
  return true;
}

/** Books up to `spanCount` spans. Gives an id below which all is then booked, and whether that is all there was. */
async function bookNext(db, userId, spanCount) {
  const accounts = await findAccounts(db, userId);
  const { accountIds, beforeId } = accounts;
  const { afterId } = await db.row(
    "SELECT coalesce(max(last_id), 0) AS after_id FROM holding_progress WHERE user_id = $1",
    [userId],
  );

  const spans = [];
  for await (const span of walkSpans(db, accountIds, { afterId, beforeId })) {
    if (spans.push(span) === spanCount) break;
  }

  const book = (tx) => bookSpans(tx, userId, accounts, { afterId, spans });
  const isDone =
    spans.length === 0 || ((await db.transaction(book)) && spans.at(-1).isLast);

  return { isDone, bookedTo: isDone ? beforeId : afterId };
}

export function createBookkeeper({ db, engine }) {
  const stepsUnderWay = new Map();
  const fillCounts = new Map();
  const busyUsers = new Set();
  let hasJob = false;

  /** Whoever asks during a user's step shares it, so one user never takes more than one connection. */
  function step(userId, spanCount) {
    if (!stepsUnderWay.has(userId)) {
      stepsUnderWay.set(
        userId,
        bookNext(db, userId, spanCount).finally(() =>
          stepsUnderWay.delete(userId),
        ),
      );
    }
    return stepsUnderWay.get(userId);
  }

  engine.onCommit(({ records }) => {
    if (!hasJob) return;
    if (fillCounts.size > MAX_COUNTED_USERS) fillCounts.clear();

    for (const { userId } of records.fills) {
      const count = ((fillCounts.get(userId) ?? 0) + 1) % BUSY_FILLS;

      fillCounts.set(userId, count);
      if (count === 0 && userId !== null) busyUsers.add(userId);
    }
  });

  return {
    /** Resolves once all of the user's records below `beforeId` are booked. */
    async catchUp(userId, beforeId) {
      let bookedTo = 0;
      while (bookedTo < beforeId)
        ({ bookedTo } = await step(userId, SPANS_WHEN_ASKED));
    },

    // One span a turn, so that it takes little from the orders beside it.
    job: {
      name: "book-holdings",
      everyMs: SECOND_MS / 2,
      besideEngine: true,
      async run() {
        hasJob = true;

        const [userId] = busyUsers;
        if (!busyUsers.delete(userId)) return;

        const { isDone } = await step(userId, 1);
        if (!isDone) busyUsers.add(userId);
      },
    },
  };
}
