import { useSelector } from "react-redux";

import { useIsOnline } from "./clientState";
import { useBook, useTicker } from "./marketData";

/**
 * Why this phone's prices are not good enough to trade on: "offline", "silent" or, for an order that takes its price
 * from the book, "noBook". Null if they are. A halt and a stale index are the market's, and the rules refuse for those.
 */
export function useTradingBlock(symbol, { needsBook }) {
  const isOnline = useIsOnline();
  const arePricesLive = useSelector((state) => state.connection.arePricesLive);
  const isWatched = useTicker(symbol, (ticker) => ticker.isWatched);
  const isBookLive = useBook(needsBook && symbol, (book) => book.isLive);

  if (!isOnline) return "offline";
  if (!arePricesLive || (symbol && !isWatched)) return "silent";
  return needsBook && !isBookLive ? "noBook" : null;
}
