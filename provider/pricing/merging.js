import { ONE, compare, multiplyDown, multiplyUp } from "@tare/rules";

/** A bid lowered by that rate, or an ask raised. */
export const widen = (price, side, rate) =>
  side === "bids"
    ? multiplyDown(price, ONE - rate)
    : multiplyUp(price, ONE + rate);

/** One side of several books, best first by the price after each venue's fee. A level knows its `book`. */
export function mergeSide(books, side) {
  const direction = side === "bids" ? -1 : 1;

  return books
    .flatMap((book) =>
      book[side].map(({ price, size }) => ({
        price: widen(price, side, book.listing.fee),
        size,
        book,
      })),
    )
    .sort((one, other) => direction * compare(one.price, other.price));
}

/** The last level that an order for `quantity` would reach, unless there is not that much. */
export function levelAt(levels, quantity) {
  let total = 0n;

  return levels.find(({ size }) => (total += size) >= quantity);
}
