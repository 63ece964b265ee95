import { previewOrder } from "@tare/rules";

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

const asText = (preview) =>
  JSON.stringify(preview, (name, value) =>
    typeof value === "bigint" ? String(value) : value,
  );

/** What `request` would do, or null without one. Its caller repaints only when the market changes the answer. */
export function useLivePreview(instrument, request, funds) {
  const peekMarket = usePeekMarket(instrument);
  const preview = () => request && previewOrder(request, peekMarket(), funds);
  const summary = () => asText(preview());

  useTicker(instrument.symbol, summary);
  useBook(instrument.symbol, summary);

  return preview();
}
