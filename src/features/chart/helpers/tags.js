import { TOUCH_TARGET } from "../../../theme";
import { yOf } from "./frame";
import { PRICE_PADDING } from "./layout";

export const TAG_HEIGHT = 18;

const TAG_PITCH = TAG_HEIGHT + 2;
const FAR_TAG_WIDTH = 156;

// From the end of the scale: out to the middle of a far tag, and in to that of the nearest other.
const FAR_OFFSET = PRICE_PADDING / 2;
const INSET = TAG_HEIGHT - FAR_OFFSET;

/**
 * Where the tags of lines at these `prices`, highest first, stand clear of each other: `{ x, y, beyond }`. Lines
 * `beyond` the scale, `up` or `down`, have their tags side by side at that edge. Those that do not fit there get null,
 * and those for which `vital` is true get their room first.
 */
export function placeTags(prices, frame, plotWidth, vital = []) {
  "worklet";
  const { top, bottom } = frame;
  const ys = prices.map((price) => Math.round(yOf(frame, price)));

  const lines = ys.map((_, at) => at);

  function farPlaces(nearestFirst, y, beyond) {
    const ranked = [
      ...nearestFirst.filter((at) => vital[at]),
      ...nearestFirst.filter((at) => !vital[at]),
    ];

    return nearestFirst.map((at) => {
      const x = ranked.indexOf(at) * FAR_TAG_WIDTH;

      return x + FAR_TAG_WIDTH <= plotWidth ? { x, y, beyond } : null;
    });
  }

  const near = ys.filter((y) => y >= top && y <= bottom);
  const pitch = Math.min(TAG_PITCH, (bottom - top - 2 * INSET) / near.length);
  near.forEach((y, at) => {
    near[at] = Math.max(y, at === 0 ? top + INSET : near[at - 1] + pitch);
  });

  return [
    ...farPlaces(
      lines.filter((at) => ys[at] < top).reverse(),
      top - FAR_OFFSET,
      "up",
    ).reverse(),
    ...near.map((y, at) => ({
      x: 0,
      y: Math.min(y, bottom - INSET - (near.length - 1 - at) * pitch),
      beyond: null,
    })),
    ...farPlaces(
      lines.filter((at) => ys[at] > bottom),
      bottom + FAR_OFFSET,
      "down",
    ),
  ];
}

/** How each placed tag looks. One that `isStacked` under another must leave the room above it to that one's touches. */
export function describePlaces(places) {
  "worklet";
  return places.map((place, at) => {
    const isJustAbove = (other) =>
      other?.x === place.x && place.y - other.y < TOUCH_TARGET;

    return (
      place && {
        beyond: place.beyond,
        isStacked: places.slice(0, at).some(isJustAbove),
      }
    );
  });
}
