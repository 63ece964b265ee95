import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useSyncExternalStore } from "react";

import { api, queryKeys } from "../services";
import { books, followBook } from "../services/socket/books";
import { ALL_SYMBOLS, tickers } from "../services/socket/tickers";
import {
  followTrades,
  liveTrades,
  mergeTrades,
} from "../services/socket/trades";
import { useRead } from "./useRead";

const NO_TICKERS = {};

const whole = (value) => value;

/** The component repaints when `select`'s result changes, and never while its screen is blurred. */
function useLiveValue(values, key, select = whole) {
  const isFocused = useIsFocused();

  const listen = useCallback(
    (repaint) => (isFocused ? values.listen(key, repaint) : () => {}),
    [values, key, isFocused],
  );

  return useSyncExternalStore(listen, () => {
    const value = values.get(key);
    return value && select(value);
  });
}

function useChannel(follow, symbol) {
  const isFocused = useIsFocused();

  useEffect(
    () => (isFocused && symbol ? follow(symbol) : undefined),
    [follow, symbol, isFocused],
  );
}

/** `select` must return a primitive or a part of its argument, never a new object. */
export const useTicker = (symbol, select) =>
  useLiveValue(tickers, symbol, select);

export const useIsIndexStale = (symbol) =>
  useTicker(symbol, (ticker) => !ticker.indexFresh);

/** Every ticker by symbol, renewed every few seconds: for sorting and totals. */
export const useAllTickers = () =>
  useLiveValue(tickers, ALL_SYMBOLS) ?? NO_TICKERS;

export function useBook(symbol, select) {
  useChannel(followBook, symbol);
  return useLiveValue(books, symbol, select);
}

export function useRecentTrades(symbol) {
  useChannel(followTrades, symbol);
  const live = useLiveValue(liveTrades, symbol);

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
