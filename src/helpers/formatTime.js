import { SECOND_MS } from "@tare/rules";
import i18next from "i18next";
import moment from "moment";

// Times are ISO strings or milliseconds, and show in the phone's time zone.

const patternOf = (name) => i18next.t(`dates:${name}`);
const formatter = (name) => (time) => moment(time).format(patternOf(name));

/** `2027` */
export const formatYear = formatter("year");

/** `Jan` */
export const formatMonthName = formatter("monthName");

/** `Jan 2027` */
export const formatMonth = formatter("month");

/** `7 Jan 2027`. A plain `YYYY-MM-DD` day stays the same day in every zone. */
export const formatDate = formatter("date");

/** `7 Jan` */
export const formatDayOfYear = formatter("dayOfYear");

/** `18:49` */
export const formatMinute = formatter("minute");

/** `18:49:24` */
export const formatTime = formatter("second");

/** `7 Jan 2027, 18:49` */
export const formatDateTime = formatter("dateAndMinute");

/** `7 Jan 2027, 18:49:24` */
export const formatExactTime = formatter("dateAndSecond");

/** `14:59`, or `07:14:59` with `{ withHours }`. */
export const formatCountdown = (seconds, { withHours } = {}) =>
  moment
    .utc(seconds * SECOND_MS)
    .format(patternOf(withHours ? "hoursLeft" : "minutesLeft"));
