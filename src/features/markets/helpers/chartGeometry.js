// Prices become Numbers here only to find their pixels. Every figure that is shown stays exact.

import { formatUnits, max, min, parseUnits, roundUpTo } from "@tare/rules";

const TIME_AXIS_HEIGHT = 22;
const PRICE_PADDING = 16;
const VOLUME_SHARE = 0.16;
const BODY_SHARE = 0.7;

// A young market's few candles keep a usual width, and a flat one still gets an axis.
const MIN_SLOTS = 60;
const MIN_SPAN_TICKS = 6n;
const MAX_GRID_GAPS = 6n;

function priceBounds(candles, tick) {
  const lowest = candles.map(({ low }) => parseUnits(low)).reduce(min);
  const highest = candles.map(({ high }) => parseUnits(high)).reduce(max);
  const padding = max(0n, MIN_SPAN_TICKS * tick - (highest - lowest)) / 2n;

  return { low: max(0n, lowest - padding), high: highest + padding };
}

/** The smallest step of 1, 2, 5, 10, 20 … ticks that leaves the grid uncrowded. */
function gridStep(span, scale) {
  const step = [scale, 2n * scale, 5n * scale].find(
    (each) => each * MAX_GRID_GAPS >= span,
  );
  return step ?? gridStep(span, 10n * scale);
}

function gridPrices({ low, high }, tick) {
  const step = gridStep(high - low, tick);
  const prices = [];

  for (let price = roundUpTo(low, step); price <= high; price += step) {
    prices.push(formatUnits(price));
  }
  return prices;
}

/** Where things go in a plot `width` wide, in a chart `height` high. The newest candle is at the right. */
export function layOut({ candles, tickSize, width, height }) {
  const tick = parseUnits(tickSize);
  const bounds = priceBounds(candles, tick);
  const high = Number(formatUnits(bounds.high));
  const span = Number(formatUnits(bounds.high - bounds.low));

  const floor = height - TIME_AXIS_HEIGHT;
  const volumeHeight = floor * VOLUME_SHARE;
  const priceHeight = floor - volumeHeight - 2 * PRICE_PADDING;
  const topVolume = Math.max(...candles.map(({ volume }) => Number(volume)));

  const slot = width / (Math.max(candles.length, MIN_SLOTS) + 1);
  const firstX = width - candles.length * slot;
  const lastIndex = candles.length - 1;

  return {
    width,
    floor,
    bodyWidth: slot * BODY_SHARE,
    gridPrices: gridPrices(bounds, tick),
    xOf: (index) => firstX + index * slot,
    yOf: (price) =>
      PRICE_PADDING + ((high - Number(price)) / span) * priceHeight,
    barHeightOf: (volume) =>
      topVolume > 0 ? (Number(volume) / topVolume) * volumeHeight : 0,
    indexAt: (x) =>
      Math.min(Math.max(Math.round((x - firstX) / slot), 0), lastIndex),
  };
}

export const candleDirection = ({ open, close }) =>
  parseUnits(close) >= parseUnits(open) ? "up" : "down";

const upright = (x, top, length) =>
  `M${x.toFixed(1)} ${top.toFixed(1)}v${length.toFixed(1)}`;

/** All candles as six stroked paths, since a native view for each would be slow to update. */
export function candlePaths(candles, { xOf, yOf, barHeightOf, floor }) {
  const paths = {
    up: { wicks: "", bodies: "", volumes: "" },
    down: { wicks: "", bodies: "", volumes: "" },
  };

  candles.forEach((candle, index) => {
    const x = xOf(index);
    const [open, high, low, close] = [
      candle.open,
      candle.high,
      candle.low,
      candle.close,
    ].map(yOf);
    const bodyHeight = Math.max(Math.abs(open - close), 1);
    const barHeight = barHeightOf(candle.volume);
    const own = paths[candleDirection(candle)];

    own.wicks += upright(x, high, low - high);
    own.bodies += upright(x, (open + close - bodyHeight) / 2, bodyHeight);
    own.volumes += upright(x, floor - barHeight, barHeight);
  });

  return paths;
}
