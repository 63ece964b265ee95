// The periods that a history can be narrowed to. They are whole days in the phone's time zone, as its rows' times are.

import moment from "moment";

export const RECENT_DAYS = { today: 1, week: 7, month: 30 };

/** The start of each calendar month from now back to that of `since`. */
export function monthsSince(since, nowMs) {
  const thisMonth = moment(nowMs).startOf("month");
  const count = 1 + thisMonth.diff(moment(since).startOf("month"), "months");

  return Array.from({ length: count }, (_, ago) =>
    thisMonth.clone().subtract(ago, "months").toISOString(),
  );
}

/** `period` is a name of `RECENT_DAYS`, the start of a month, or null. */
export function boundsOf(period, nowMs) {
  if (period === null) return {};
  if (!(period in RECENT_DAYS))
    return { from: period, to: moment(period).add(1, "month").toISOString() };

  const from = moment(nowMs).subtract(RECENT_DAYS[period] - 1, "days");
  return { from: from.startOf("day").toISOString() };
}
