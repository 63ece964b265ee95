import { SECOND_MS } from "@tare/rules";
import moment from "moment";

// Times are ISO strings or milliseconds, and show in the phone's time zone.

/** `7 Jan 2027`. A plain `YYYY-MM-DD` day stays the same day in every zone. */
export const formatDate = (time) => moment(time).format("D MMM YYYY");

/** `18:49:24` */
export const formatTime = (time) => moment(time).format("HH:mm:ss");

/** `7 Jan 2027, 18:49` */
export const formatDateTime = (time) =>
  moment(time).format("D MMM YYYY, HH:mm");

/** `7 Jan 2027, 18:49:24` */
export const formatExactTime = (time) =>
  moment(time).format("D MMM YYYY, HH:mm:ss");

/** `14:59`, or `07:14:59` with `{ withHours }`. */
export const formatCountdown = (seconds, { withHours } = {}) =>
  moment.utc(seconds * SECOND_MS).format(withHours ? "HH:mm:ss" : "m:ss");
