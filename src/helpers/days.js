import moment from "moment";

// A day is `YYYY-MM-DD` in UTC, and a month is named by its first day.

const toDay = (time) => time.format("YYYY-MM-DD");

export const monthOf = (day) => toDay(moment.utc(day).startOf("month"));

export const addMonths = (month, count) =>
  toDay(moment.utc(month).add(count, "months"));

export const daysIn = (month) =>
  Array.from({ length: moment.utc(month).daysInMonth() }, (_, index) =>
    toDay(moment.utc(month).add(index, "days")),
  );

/** Monday is 0. */
export const weekdayOf = (day) => moment.utc(day).isoWeekday() - 1;

/** The first of the `count` days that end with that of `nowMs`. */
export const firstOfLastDays = (count, nowMs) =>
  toDay(moment.utc(nowMs).subtract(count - 1, "days"));
