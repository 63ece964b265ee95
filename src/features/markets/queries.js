import { MINUTE_MS, SECOND_MS } from "@tare/rules";

import { useRead } from "../../hooks";
import { queryKeys } from "../../services";
import {
  readCandles,
  readDayOfCandles,
  readFavourites,
  readHasDeposited,
  readHasTraded,
} from "./api";

// Ticks move the price between reads, but only a read brings the volume.
const KEEP_CURRENT = { staleTime: 0, refetchInterval: 15 * SECOND_MS };

export const useCandles = (symbol, range) =>
  useRead(
    queryKeys.candles(symbol, range),
    () => readCandles(symbol, range),
    KEEP_CURRENT,
  );

/** The starred symbols. */
export const useFavourites = (options) =>
  useRead(queryKeys.favourites(), readFavourites, options);

export const useDayOfCandles = (symbol) =>
  useRead(
    queryKeys.candles(symbol, "sparkline"),
    () => readDayOfCandles(symbol),
    { staleTime: 5 * MINUTE_MS, refetchInterval: 5 * MINUTE_MS },
  );

export const useHasDeposited = (options) =>
  useRead(queryKeys.deposits("any"), readHasDeposited, options);

export const useHasTraded = (options) =>
  useRead(queryKeys.fills("any"), readHasTraded, options);
