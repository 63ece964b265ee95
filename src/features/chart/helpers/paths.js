// All that is in view as a few SVG paths, made on the UI thread. Their unit is the screen's pixel, which keeps edges sharp.

import { extentOf, xOf, yOf } from "./frame";

const BODY_SHARE = 0.72;
const MIN_BODY_HEIGHT = 1.5;
const MARK_SIZE = 4.5;
const MARK_GAP = 4;

function nearestOdd(width) {
  "worklet";
  return 2 * Math.floor(width / 2) + 1;
}

/** Shapes over the candles in view. A `scale` takes a value to its height in points. */
function createPen(series, frame, ratio) {
  "worklet";
  const toPixels = (points) => Math.round(points * ratio);
  const xAt = (at) => toPixels(xOf(frame, series.from + at));

  function placesWith(column) {
    const places = [];
    for (let n = frame.first; n <= frame.last; n += 1) {
      if (Number.isFinite(column[n - series.from]))
        places.push(n - series.from);
    }
    return places;
  }

  const pointsOf = (column, scale) =>
    placesWith(column).map((at) => `${xAt(at)} ${toPixels(scale(column[at]))}`);

  const join = (points) =>
    points.length > 0 ? `M${points[0]}L${points.join(" ")}` : "";

  return {
    bodyWidth: nearestOdd(frame.slot * ratio * BODY_SHARE),
    wickWidth: nearestOdd(Math.min(0.9, frame.slot * BODY_SHARE) * ratio),

    line: (column, scale) => join(pointsOf(column, scale)),

    /** A stub at the latest value, of which a round cap makes a dot. */
    head: (column, scale) =>
      frame.last === frame.latest
        ? pointsOf(column, scale)
            .slice(-1)
            .map((point) => `M${point}h1`)
            .join("")
        : "",

    /** The area between two lines, each a `[column, scale]`. */
    between: (upper, lower) =>
      join([...pointsOf(...upper), ...pointsOf(...lower).reverse()]),

    /** A bar from `base(at)` to each of the column's values, as `{ up, down }`. One of no length needs `leastPoints`. */
    bars({ column, base, isUp, scale, width, leastPoints = 0 }) {
      const paths = { up: "", down: "" };

      for (const at of placesWith(column)) {
        if (leastPoints === 0 && column[at] === base(at)) continue;

        const start = toPixels(scale(base(at)));
        const end = toPixels(scale(column[at]));
        const length = Math.max(
          1,
          toPixels(leastPoints),
          Math.abs(end - start),
        );

        paths[isUp(at) ? "up" : "down"] +=
          `M${xAt(at) - (width - 1) / 2} ${Math.min(start, end)}h${width}v${length}h-${width}z`;
      }
      return paths;
    },

    /** A triangle that points at `y`, from below if `direction` is 1 and from above if it is -1. */
    arrow(at, y, direction) {
      const half = toPixels(MARK_SIZE);
      const length = direction * toPixels(1.6 * MARK_SIZE);

      return `M${xAt(at)} ${toPixels(y + direction * MARK_GAP)}l${half} ${length}h${-2 * half}z`;
    },
  };
}

export function paneScale({ top, bottom }, low, high) {
  "worklet";
  return (value) => bottom - ((value - low) / (high - low)) * (bottom - top);
}

/** Each path by its name. `marks` are the `{ number, side }` of the user's fills. */
export function drawPaths({ series, layout, style, marks, ratio }, frame) {
  "worklet";
  const { from, open, high, low, close, volume } = series;
  const pen = createPen(series, frame, ratio);
  const priceScale = (price) => yOf(frame, price);
  const isRising = (at) => close[at] >= open[at];
  const paths = {};

  function addBars(name, bars) {
    const { up, down } = pen.bars({
      base: () => 0,
      isUp: isRising,
      width: pen.bodyWidth,
      ...bars,
    });
    paths[`${name}.up`] = up;
    paths[`${name}.down`] = down;
  }

  function addLines(name, lines, scale) {
    lines.forEach(
      (line, at) => (paths[`${name}.${at}`] = pen.line(line, scale)),
    );
  }

  const drawers = {
    bollinger(lines) {
      paths.band = pen.between([lines[0], priceScale], [lines[2], priceScale]);
    },
    volume(_, pane) {
      const most = extentOf([volume], from, frame)?.high || 1;
      addBars("volume", { column: volume, scale: paneScale(pane, 0, most) });
    },
    rsi: (lines, pane) => addLines("rsi", lines, paneScale(pane, 0, 100)),
    macd(lines, pane) {
      const extent = extentOf(lines, from, frame) ?? { low: 0, high: 0 };
      const least = frame.tick / 10;
      const inner = { top: pane.top, bottom: pane.bottom - MARK_GAP };
      const scale = paneScale(
        inner,
        Math.min(extent.low, -least),
        Math.max(extent.high, least),
      );

      addLines("macd", lines.slice(0, 2), scale);
      addBars("macd", {
        column: lines[2],
        isUp: (at) => lines[2][at] >= 0,
        scale,
      });
    },
  };

  if (style === "line") {
    paths.line = pen.line(close, priceScale);
    paths.head = pen.head(close, priceScale);
    paths.area = pen.between(
      [close, priceScale],
      [close, () => layout.priceFloor],
    );
  } else {
    addBars("wicks", {
      column: high,
      base: (at) => low[at],
      scale: priceScale,
      width: pen.wickWidth,
    });
    addBars("bodies", {
      column: close,
      base: (at) => open[at],
      leastPoints: MIN_BODY_HEIGHT,
      scale: priceScale,
    });
  }

  for (const { name, onPrice, lines } of series.studies) {
    if (onPrice) addLines(name, lines, priceScale);
    drawers[name]?.(lines, layout.panes[name]);
  }

  function drawMarks(side, column, direction) {
    return marks
      .filter(
        (mark) =>
          mark.side === side &&
          mark.number >= frame.first &&
          mark.number <= frame.last,
      )
      .map(({ number }) => number - from)
      .filter((at) => Number.isFinite(column[at]))
      .map((at) => pen.arrow(at, priceScale(column[at]), direction))
      .join("");
  }

  paths["marks.up"] = drawMarks("buy", style === "line" ? close : low, 1);
  paths["marks.down"] = drawMarks("sell", style === "line" ? close : high, -1);

  return paths;
}
