// The fund's positions and the prices that matter to them.

import { isBetter } from "../observer.js";
import { bankruptcyPrice, signed } from "./arithmetic.js";

/** The price at which the position that an order closes has nothing left. The fund takes one over at that price. */
export function breakEvenOf({ positionId }, { earlier, records }) {
  const before = earlier.get(positionId);
  const after = records.positions.find(({ id }) => id === positionId);
  if (!before) return after.entryPrice;

  const funding = after.fundingPaid - before.fundingPaid;
  return bankruptcyPrice({ ...before, margin: before.margin - funding });
}

/** The worst that the fund may accept: the bankruptcy price or half a percent beyond the mark, whichever is worse. */
export function fundsLimit(side, breakEven, mark) {
  const nearMark = mark + signed({ side }, mark / 200n);

  return isBetter(side, breakEven, nearMark) ? breakEven : nearMark;
}

export const fundsPositions = ({ positions }) =>
  [...positions.values()].filter(({ userId }) => userId === null);
