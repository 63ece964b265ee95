import { ONE, divideDown, divideUp, multiplyDown } from "@tare/rules";
import { flawOf } from "../pricing/screening.js";
import { describeListing } from "./listing.js";
import { toUnits } from "./numbers.js";

const MAX_LEVELS = 200;

/** For each side, the fraction that turns the venue's price into Tare's currency. */
const AT_PAR = { bids: [ONE, ONE], asks: [ONE, ONE] };

/** ccxt's book in coins and in Tare's currency, down to `depth` coins. Prices round away from the middle. */
export function convertBook(book, { contractSize, depth, rates = AT_PAR }) {
  function convert(side, divide) {
    const [times, over] = rates[side];
    const levels = [];
    let total = 0n;

    for (const [venuePrice, amount] of book[side]) {
      const price = divide(toUnits(venuePrice, divide) * times, over);
      const size = multiplyDown(toUnits(amount), contractSize);

      if (price > 0n && size > 0n) levels.push({ price, size, venuePrice });
      total += size;
      if (total > depth || levels.length === MAX_LEVELS) break;
    }
    return levels;
  }

  return { bids: convert("bids", divideDown), asks: convert("asks", divideUp) };
}

/** What a sale brings must be sold in turn, and what a purchase costs must be bought. */
export function ratesOf({ bids: [bid], asks: [ask] }, { isInverse }) {
  return isInverse
    ? { bids: [ONE, ask.price], asks: [ONE, bid.price] }
    : { bids: [bid.price, ONE], asks: [ask.price, ONE] };
}

/** One venue's book for one of Tare's markets. `read()` gives its `bids` and `asks`, or its `problem`. */
export function createSource(venue, symbol, market, onMove) {
  const { sizes = [], maxInventory = 0n, tolerance } = market;
  const depth = sizes.reduce((sum, size) => sum + size, maxInventory);
  let listing;
  let feed;
  let rateFeed;

  venue.whenMarketsLoad(() => {
    listing = describeListing(venue, symbol, market);
    feed = venue.feedOf(listing.symbol).on("move", onMove);
    if (listing.rate)
      rateFeed = venue.feedOf(listing.rate.symbol).on("move", onMove);
  });

  function readRates() {
    const { book, problem } = rateFeed.read();
    const top = book && convertBook(book, { contractSize: ONE, depth: 0n });
    const flaw = problem ?? flawOf(top, tolerance);

    return flaw
      ? { problem: `It has no rate from ${rateFeed.symbol}. ${flaw}` }
      : { rates: ratesOf(top, listing.rate) };
  }

  function readLevels() {
    if (venue.problem) return { problem: venue.problem };

    const { book, rates, problem } = {
      ...(rateFeed && readRates()),
      ...feed.read(),
    };
    return problem
      ? { problem }
      : convertBook(book, { ...listing, depth, rates });
  }

  return {
    read() {
      try {
        return { venue, listing, ...readLevels() };
      } catch {
        return { venue, problem: "Its book has a level that is no number." };
      }
    },
  };
}
