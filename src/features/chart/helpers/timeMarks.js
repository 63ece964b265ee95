import {
  candleNumber,
  candleStart,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from "@tare/rules";
import moment from "moment";

import {
  formatDate,
  formatDateTime,
  formatDayOfYear,
  formatMinute,
  formatMonthName,
  formatYear,
} from "../../../helpers/formatTime";

const FORMATS = {
  minute: formatMinute,
  day: formatDayOfYear,
  month: formatMonthName,
  year: formatYear,
};

const MIN_GAP = 62;
const MONTH_MS = 30 * DAY_MS;

const STEPS_MS = [
  ...[5, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 3, 6, 12].map((hours) => hours * HOUR_MS),
  ...[1, 2, 4, 7, 14].map((days) => days * DAY_MS),
  ...[1, 3, 6, 12, 24].map((months) => months * MONTH_MS),
];

/** How far apart the time axis is marked, and between which candles. It changes only once in each step of a pan. */
export function markedSpan({ position, span, slot }, lengthMs) {
  "worklet";
  const leastMs = (MIN_GAP / slot) * lengthMs;
  const stepMs =
    STEPS_MS.find((each) => each >= leastMs) ?? STEPS_MS[STEPS_MS.length - 1];
  const step = Math.ceil(stepMs / lengthMs);

  return {
    stepMs,
    first: (Math.floor((position - span) / step) - 1) * step,
    last: (Math.ceil(position / step) + 1) * step,
  };
}

// Days and weeks are the exchange's, in UTC. Shorter candles show in the phone's zone.
const isInUtc = (lengthMs) => lengthMs >= DAY_MS;

/** A candle's start in full, or only one `unit` of it. */
export function formatCandleTime(number, lengthMs, unit) {
  const timeMs = candleStart(number, lengthMs);

  return isInUtc(lengthMs)
    ? (FORMATS[unit] ?? formatDate)(moment.utc(timeMs))
    : (FORMATS[unit] ?? formatDateTime)(timeMs);
}

/** A date whose UTC fields read as the candle's start does on screen. */
function clockOf(number, lengthMs) {
  const start = new Date(candleStart(number, lengthMs));
  if (isInUtc(lengthMs)) return start;

  return new Date(start.getTime() - start.getTimezoneOffset() * MINUTE_MS);
}

function stepsUntil(clock, stepMs) {
  if (stepMs < MONTH_MS) return candleNumber(clock.getTime(), stepMs);

  const months = clock.getUTCFullYear() * 12 + clock.getUTCMonth();
  return Math.floor(months / (stepMs / MONTH_MS));
}

function unitOf(clock, before, stepMs) {
  if (stepMs >= MONTH_MS) return clock.getUTCMonth() === 0 ? "year" : "month";
  return clock.getUTCDate() === before.getUTCDate() ? "minute" : "day";
}

/** The candles that begin a step, each with the largest `unit` that it should name. */
export function timeMarks({ stepMs, first, last }, lengthMs) {
  const marks = [];
  let before = clockOf(first - 1, lengthMs);

  for (let number = first; number <= last; number += 1) {
    const clock = clockOf(number, lengthMs);

    if (stepsUntil(clock, stepMs) !== stepsUntil(before, stepMs))
      marks.push({ number, unit: unitOf(clock, before, stepMs) });
    before = clock;
  }

  return marks;
}
