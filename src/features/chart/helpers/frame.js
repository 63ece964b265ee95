// A frame says where candles and prices lie at one moment of a gesture. It is made anew on the UI thread for each.

import { clamp } from "react-native-reanimated";

/** The room between the latest candle and the price axis. */
export const END_GAP = 10;

const MIN_SPAN_TICKS = 8;
const FLAT_SPAN = 0.02;
const APPROACH = 0.12;
const MIN_HEIGHT_TO_STRETCH = 150;
const MIN_GRID_GAP = 24;
const MOST_GRID_GAPS = 9;

export function xOf(frame, number) {
  "worklet";
  return frame.endX - (frame.position - number) * frame.slot;
}

export function yOf(frame, price) {
  "worklet";
  return frame.top + (frame.high - price) * frame.pointsPerPrice;
}

/** The candle nearest to `x`. */
export function numberAt(frame, x) {
  "worklet";
  const number = Math.round(frame.position + (x - frame.endX) / frame.slot);
  return clamp(number, frame.first, frame.last);
}

/** The price at `y`, as a whole number of ticks. */
export function ticksAt(frame, y) {
  "worklet";
  const price = frame.high - (y - frame.top) / frame.pointsPerPrice;
  return Math.max(1, Math.round(price / frame.tick));
}

/**
 * The lowest and highest of the columns' values in view. One that nears an edge counts more and more, so that the scale
 * glides as the user pans.
 */
export function extentOf(columns, from, { position, span }) {
  "worklet";
  const start = position - span;
  const reach = span * APPROACH;
  let low = Infinity;
  let high = -Infinity;

  function take(number, weight) {
    let least = low;
    let most = high;

    for (let at = 0; at < columns.length; at += 1) {
      const value = columns[at][number - from];
      if (value < least) least = value;
      if (value > most) most = value;
    }

    low = weight < 1 ? low + (least - low) * weight : least;
    high = weight < 1 ? high + (most - high) * weight : most;
  }

  for (let n = Math.ceil(start); n <= position + 1; n += 1) take(n, 1);
  for (let n = Math.ceil(start) - 1; n > start - reach; n -= 1)
    take(n, 1 - (start - n) / reach);
  for (let n = Math.floor(position) + 2; n < position + 1 + reach; n += 1)
    take(n, 1 - (n - position - 1) / reach);

  return low <= high ? { low, high } : null;
}

/** A flat or nearly flat price still gets an axis. */
function withRoom({ low, high }, tick) {
  "worklet";
  const least = Math.max(
    MIN_SPAN_TICKS * tick,
    high - low < tick / 2 ? high * FLAT_SPAN : 0,
  );
  const padding = Math.max(0, least - (high - low)) / 2;

  return { low: low - padding, high: high + padding };
}

/** The scale stretches by up to half to take in the user's lines, and lets go of one gradually. */
function withLines({ low, high }, prices) {
  "worklet";
  const stretch = (gaps) =>
    Math.max(0, ...gaps.map((gap) => Math.min(gap, high - low - gap)));

  return {
    low: low - stretch(prices.map((price) => low - price)),
    high: high + stretch(prices.map((price) => price - high)),
  };
}

/** `view` is `{ position, span }`: the number of the candle at the right, and how many fit. Neither need be whole. */
export function frameOf(
  { series, layout, style, tick, lastPrice, linePrices, earliest, latest },
  view,
) {
  "worklet";
  const { plotWidth, top, bottom } = layout;
  const slot = (plotWidth - END_GAP) / view.span;

  const columns = [
    ...(style === "line" ? [series.close] : [series.low, series.high]),
    ...series.studies.flatMap(({ onPrice, lines }) => (onPrice ? lines : [])),
  ];
  const extent = extentOf(columns, series.from, view) ?? {
    low: lastPrice,
    high: lastPrice,
  };
  const { low, high } = withLines(
    withRoom(extent, tick),
    bottom - top < MIN_HEIGHT_TO_STRETCH ? [] : linePrices,
  );

  return {
    ...view,
    slot,
    endX: plotWidth - END_GAP - slot / 2,
    first: Math.max(earliest, Math.floor(view.position - view.span)),
    last: Math.min(latest, Math.ceil(view.position + END_GAP / slot + 0.5)),
    top,
    bottom,
    high,
    pointsPerPrice: (bottom - top) / (high - low),
    tick,
    lastPrice,
    latest,
  };
}

/** The grid's prices in ticks, at the smallest step of 1, 2, 5, 10, 20 … that leaves it uncrowded. */
export function gridTicks(frame) {
  "worklet";
  const gap = Math.max(
    MIN_GRID_GAP,
    (frame.bottom - frame.top) / MOST_GRID_GAPS,
  );
  const least = Math.max(1, gap / frame.pointsPerPrice / frame.tick);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * [1, 2, 5, 10].find((factor) => factor * power >= least);

  // One more at each end is ready to slide in.
  const lowest = Math.max(1, Math.floor(ticksAt(frame, frame.bottom) / step));
  const highest = Math.ceil(ticksAt(frame, frame.top) / step);

  return Array.from(
    { length: highest - lowest + 1 },
    (_, at) => (lowest + at) * step,
  );
}
