import {
  peekBook,
  peekTicker,
  useBook,
  useSettings,
  useTicker,
} from "../../../hooks";
import { toRulesMarket } from "../helpers/rulesInput";

/**
 * The rules' `market`, live. Its caller repaints with every tick and book delta, so it suits a small cell or
 * an open sheet. With no instrument it gives null and follows nothing.
 */
export function useLiveMarket(instrument) {
  const { data: settings } = useSettings();
  const ticker = useTicker(instrument?.symbol);
  const book = useBook(instrument?.symbol);

  return instrument
    ? toRulesMarket({ instrument, settings, ticker, book })
    : null;
}

/** A function that gives the rules' `market` as it is now, for a caller that must not repaint with it. */
export function usePeekMarket(instrument) {
  const { data: settings } = useSettings();
  const { symbol } = instrument;

  return () =>
    toRulesMarket({
      instrument,
      settings,
      ticker: peekTicker(symbol),
      book: peekBook(symbol),
    });
}

const markOf = (ticker) => ticker.markPrice;

/** The live mark, or the one that came with the position until a ticker has arrived. Null if the market has none. */
export const useMarkPrice = (position) =>
  useTicker(position.symbol, markOf) ?? position.markPrice;

/** Repaints its caller only when a tick or a book delta changes what `summarize()` gives. */
export function useRepaintWith({ symbol }, summarize) {
  useTicker(symbol, summarize);
  useBook(symbol, summarize);
}
