// A book is `{ venue, listing, bids, asks }`, with the best `{ price, size }` first, or `{ venue, problem }`.

import { abs, compare, multiplyDown } from "@tare/rules";

const midOf = ({ bids, asks }) => (bids[0].price + asks[0].price) / 2n;

function medianOf(books) {
  const mids = books.map(midOf).sort(compare);

  return (mids[(mids.length - 1) >> 1] + mids[mids.length >> 1]) / 2n;
}

const isNear = (price, centre, tolerance) =>
  abs(price - centre) <= multiplyDown(centre, tolerance);

/** What is wrong with a book by itself. */
export function flawOf(book, tolerance) {
  const [[bid], [ask]] = [book.bids, book.asks];

  if (!bid || !ask) return "A side of its book is empty.";
  if (bid.price >= ask.price) return "Its book is crossed.";
  if (!isNear(bid.price, midOf(book), tolerance))
    return "Its spread is too wide.";
}

/** Gives the `books` to trust, the median `price` of those, and why each other venue is `dropped`, by its name. */
export function screenBooks(all, tolerance) {
  const dropped = new Map();

  const keep = (books, objectionTo) =>
    books.filter((book) => {
      const objection = objectionTo(book);

      if (objection) dropped.set(book.venue.name, objection);
      return !objection;
    });

  const sound = keep(all, (book) => book.problem ?? flawOf(book, tolerance));
  if (sound.length === 0) return { books: [], dropped };

  // Without a majority, nothing says which of them is wrong.
  const median = medianOf(sound);
  const agrees = (book) => isNear(midOf(book), median, tolerance);
  if (2 * sound.filter(agrees).length <= sound.length)
    return { books: keep(sound, () => "The venues disagree."), dropped };

  const books = keep(
    sound,
    (book) => !agrees(book) && "Its price is far from the others'.",
  );
  return { books, dropped, price: medianOf(books) };
}
