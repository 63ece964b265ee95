// History is read in pages that lie at fixed times, so a candle is on the same page whenever the chart is opened.

export const PAGE_SIZE = 250;

export function pageOf(number) {
  "worklet";
  return Math.floor(number / PAGE_SIZE);
}

// Enough for a fling to go on while the next page is handed to the UI thread.
const SPARE_CANDLES = 100;

/** The pages to keep ready for a view of `span` candles that ends with the one numbered `position`. */
export function pagesInSight({ position, span }) {
  "worklet";
  return {
    first: pageOf(position - span - SPARE_CANDLES),
    last: pageOf(position + SPARE_CANDLES),
  };
}
