import partition from "lodash/partition";

import { isOnPrice } from "./indicators";

export const LEGEND_ROW_HEIGHT = 15;
export const FLAG_HEIGHT = 18;
export const FLAG_PADDING = 4;
export const TIME_FLAG_WIDTH = 124;
export const PRICE_PADDING = 24;

const TIME_AXIS_HEIGHT = 22;
const DIGIT_WIDTH = 6.8;
const MAX_PANE_HEIGHT = 100;

// The price gets at least as much room as this many of the panes below it.
const PRICE_SHARES = 4;

/**
 * Divides a chart between its axes, the price and a pane for each study below it. Prices run from `top` to `bottom`, in
 * a pane that ends at `priceFloor`; the last pane ends at `floor`.
 */
export function layOut({ width, height, priceLength, studies }) {
  const [overlays, below] = partition(studies, isOnPrice);
  const floor = height - TIME_AXIS_HEIGHT;
  const paneHeight = Math.min(
    MAX_PANE_HEIGHT,
    Math.round(floor / (PRICE_SHARES + below.length)),
  );
  const priceFloor = floor - below.length * paneHeight;

  return {
    width,
    plotWidth: width - Math.ceil(priceLength * DIGIT_WIDTH) - 3 * FLAG_PADDING,
    top: overlays.length * LEGEND_ROW_HEIGHT + PRICE_PADDING,
    bottom: priceFloor - PRICE_PADDING,
    priceFloor,
    floor,
    panes: Object.fromEntries(
      below.map(({ name }, at) => {
        const edge = priceFloor + at * paneHeight;
        return [
          name,
          {
            edge,
            top: edge + LEGEND_ROW_HEIGHT + 3,
            bottom: edge + paneHeight,
          },
        ];
      }),
    ),
  };
}
