import { useTicker } from "../../../hooks";

const markOf = (ticker) => ticker.markPrice;

/** The live mark, or the one that came with the position until a ticker has arrived. Null if the market has none. */
export const useMarkPrice = (position) =>
  useTicker(position.symbol, markOf) ?? position.markPrice;
