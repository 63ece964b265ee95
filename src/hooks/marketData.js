import { useCallback, useMemo } from "react";

import { api, queryKeys } from "../services";
import { books, followBook } from "../services/socket/books";
import {
  ALL_SYMBOLS,
  followSummary,
  followTicker,
  isMarkOld,
  isPriceOld,
  tickers,
} from "../services/socket/tickers";
import {
  followTrades,
  liveTrades,
  mergeTrades,
} from "../services/socket/trades";
import { stopAll } from "../services/stopAll";
import { useArePricesStale } from "./clientState";
import { useStoreInView } from "./inView";
import { useRead } from "./useRead";

const NO_TICKERS = {};

const whole = (value) => value;

function followValues(values, follow, keys, repaint) {
  const stop = stopAll(
    ...keys.flatMap((key) => [follow(key), values.listen(key, repaint)]),
  );

  repaint();
  return stop;
}

/** The component repaints when `select`'s result changes. While its screen is blurred, nothing is followed for it. */
function useLiveValue(values, follow, key, select = whole) {
  const listen = useCallback(
    (repaint) =>
      key ? followValues(values, follow, [key], repaint) : undefined,
    [values, follow, key],
  );

  return useStoreInView(listen, () => {
    const value = values.get(key);
    return value && select(value);
  });
}

/** `select` must return a primitive or a part of its argument, never a new object. */
export const useTicker = (symbol, select) =>
  useLiveValue(tickers, followTicker, symbol, select);

/** What `read` makes of several markets' tickers, which it peeks at. `symbols` must keep its identity. */
export function useTickers(symbols, read) {
  const listen = useCallback(
    (repaint) => followValues(tickers, followTicker, symbols, repaint),
    [symbols],
  );

  return useStoreInView(listen, read);
}

function useIsOld(symbol, isTickerOld) {
  const isOld = useTicker(symbol, isTickerOld);

  return useArePricesStale() || isOld;
}

/** Whether this price may have moved unseen: the link is down, or its market has only just come into view. */
export const useIsPriceOld = (symbol) => useIsOld(symbol, isPriceOld);
export const useIsMarkOld = (symbol) => useIsOld(symbol, isMarkOld);

/** The same for the mark of any of these markets. `symbols` must keep its identity. */
export function useIsAnyMarkOld(symbols) {
  const isOld = useTickers(symbols, () =>
    symbols
      .map((symbol) => tickers.get(symbol))
      .filter(Boolean)
      .some(isMarkOld),
  );

  return useArePricesStale() || isOld;
}

export const useIsIndexStale = (symbol) =>
  useTicker(symbol, (ticker) => !ticker.indexFresh);

/** Every ticker by symbol, renewed every few seconds: only to rank markets by price, change or volume. */
export const useAllTickers = (select = whole) =>
  useLiveValue(tickers, followSummary, ALL_SYMBOLS, select) ??
  select(NO_TICKERS);

export const useBook = (symbol, select) =>
  useLiveValue(books, followBook, symbol, select);

export function useRecentTrades(symbol) {
  const live = useLiveValue(liveTrades, followTrades, symbol);

  const earlier = useRead(
    queryKeys.trades(symbol),
    async () => (await api.get(`/trades/${symbol}`)).items,
    { staleTime: 0 },
  );

  const data = useMemo(
    () => earlier.data && mergeTrades(live, earlier.data),
    [live, earlier.data],
  );
  return { ...earlier, data };
}

/** The current values, for an event handler whose component must not repaint with them. */
export const peekTicker = tickers.get;
export const peekBook = books.get;
