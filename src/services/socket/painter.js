import throttle from "lodash/throttle";

const PAINT_INTERVAL_MS = 250;

/** Returns a function that takes the symbols that changed, and has `paint` draw them together, at most four times a second. */
export function createPainter(paint) {
  const changed = new Set();

  const paintChanged = throttle(() => {
    paint([...changed]);
    changed.clear();
  }, PAINT_INTERVAL_MS);

  return (symbols) => {
    symbols.forEach((symbol) => changed.add(symbol));
    paintChanged();
  };
}
