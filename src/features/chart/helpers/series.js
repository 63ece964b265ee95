// Prices become Numbers here, to be drawn and averaged. A candle's own figures are shown from its decimal strings.

import memoize from "lodash/memoize";
import range from "lodash/range";

import { INDICATORS, isOnPrice, lookbackOf } from "./indicators";
import { PAGE_SIZE, pageOf } from "./pages";

/** Gives a function from closes to a study's lines. If only the last close has moved, or more follow, it goes on. */
export function createTracer({ name, periods }) {
  const { start, colors } = INDICATORS[name];
  let traced = [];
  let lines;
  let take;

  return (closes) => {
    const last = traced.length - 1;
    const goesOn =
      last >= 0 &&
      last < closes.length &&
      traced.every((close, at) => at === last || close === closes[at]);

    if (!goesOn) {
      take = start(periods);
      lines = colors.map(() => []);
    }

    for (let at = goesOn ? last : 0; at < closes.length; at += 1) {
      const values = take(closes[at], goesOn && at === last);
      lines.forEach((line, index) => (line[at] = values[index] ?? NaN));
    }

    traced = closes;
    return lines;
  };
}

const blankColumn = (from, to) =>
  new Float64Array(Math.max(0, to - from)).fill(NaN);

const columnOf = (history, field, from, to) =>
  blankColumn(from, to).map((_, at) =>
    Number(history.candleAt(from + at)?.[field]),
  );

/**
 * Each page's values are worked out from the same candles before it, and not until those have been read. So they are
 * the same however the user got there, and however much more history is loaded.
 */
function linesOf(study, tracerOf, history) {
  const { from, to } = history;
  const lines = INDICATORS[study.name].colors.map(() => blankColumn(from, to));
  if (lines.length === 0) return lines;

  for (const pageStart of range(from, to, PAGE_SIZE)) {
    const wanted = pageStart - lookbackOf(study);
    if (!range(pageOf(wanted), pageOf(pageStart)).every(history.isRead))
      continue;

    const start = Math.max(wanted, history.earliest);
    const closes = columnOf(
      history,
      "close",
      start,
      Math.min(pageStart + PAGE_SIZE, to),
    );
    if (closes.length === 0 || closes.includes(NaN)) continue;

    const first = Math.max(start, pageStart);
    tracerOf(pageStart)(closes).forEach((values, index) =>
      lines[index].set(values.slice(first - start), first - from),
    );
  }

  return lines;
}

/**
 * Gives a function that turns the part of a history that is in sight into columns, which cross to the UI thread as plain
 * bytes. A column starts at the candle numbered `from`, and holds NaN where there is no value.
 */
export function createSeriesMaker(studies) {
  const tracers = studies.map((study) => memoize(() => createTracer(study)));

  return (history) => {
    const column = (field) =>
      columnOf(history, field, history.from, history.to);

    return {
      from: history.from,
      open: column("open"),
      high: column("high"),
      low: column("low"),
      close: column("close"),
      volume: column("volume"),
      studies: studies.map((study, at) => ({
        name: study.name,
        onPrice: isOnPrice(study),
        lines: linesOf(study, tracers[at], history),
      })),
    };
  };
}
