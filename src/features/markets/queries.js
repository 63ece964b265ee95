import { MINUTE_MS } from "@tare/rules";

import { useRead } from "../../hooks";
import { queryKeys } from "../../services";
import {
  readDayOfCandles,
  readFavourites,
  readHasDeposited,
  readHasTraded,
} from "./api";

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
