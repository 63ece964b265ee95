import { useIsFocused } from "@react-navigation/native";
import { useQueries } from "@tanstack/react-query";
import { CANDLE_INTERVALS, candleStart, SECOND_MS } from "@tare/rules";
import { useEffect } from "react";

import { queryClient, queryKeys } from "../../services";
import { readCandles, readFills } from "./api";
import { totalFills } from "./helpers/fills";
import { PAGE_SIZE } from "./helpers/pages";

// Ticks move the price between reads, but only a read brings the volume.
const POLL_MS = 15 * SECOND_MS;

// Unlike the latest pages, these are not kept for offline use, and no news renews them.
const OLDER_PAGES = "olderChartPages";

const pageStart = (page, lengthMs) => candleStart(page * PAGE_SIZE, lengthMs);

function candlePageQuery({ symbol, interval, currentPage }, page) {
  const startOf = (each) => pageStart(each, CANDLE_INTERVALS[interval]);
  const queryKey =
    page < currentPage - 1
      ? [OLDER_PAGES, symbol, interval, page]
      : queryKeys.candles(symbol, interval, page);

  async function queryFn() {
    const known = queryClient.getQueryData(queryKey)?.candles ?? [];

    // A trade may reach a candle a moment after the next has begun, so the last two are read again.
    const fromMs =
      known.length > 1 ? Date.parse(known.at(-2).time) : startOf(page);
    const latest = await readCandles(symbol, {
      interval,
      fromMs,
      toMs: startOf(page + 1),
    });

    return {
      candles: [...known.slice(0, -2), ...latest],
      isFinal: page < currentPage,
    };
  }

  return {
    queryKey,
    queryFn,
    staleTime: ({ state }) => (state.data?.isFinal ? "static" : 0),
    refetchInterval: ({ state }) => !state.data?.isFinal && POLL_MS,
  };
}

/** The query of each of the `pages`, by its number. Its data is `{ candles, isFinal }`. */
export function useCandlePages(source, pages) {
  useEffect(
    () => () =>
      queryClient.removeQueries({ queryKey: [OLDER_PAGES], type: "inactive" }),
    [],
  );

  return useQueries({
    queries: pages.map((page) => candlePageQuery(source, page)),
    subscribed: useIsFocused(),
    combine: (queries) =>
      Object.fromEntries(
        queries.map(({ data, isPaused, isError, error, refetch }, at) => [
          pages[at],
          { data, isPaused, isError, error, refetch },
        ]),
      ),
  });
}

function fillPageQuery({ subaccountId, symbol, lengthMs, currentPage }, page) {
  const liveKey = queryKeys.fills(
    subaccountId,
    "chart",
    symbol,
    lengthMs,
    page,
  );
  const span = {
    subaccountId,
    fromMs: pageStart(page, lengthMs),
    toMs: pageStart(page + 1, lengthMs),
  };

  return {
    queryKey: page < currentPage ? [OLDER_PAGES, ...liveKey] : liveKey,
    queryFn: async () => totalFills(await readFills(symbol, span), lengthMs),
  };
}

const joinData = (queries) => queries.flatMap(({ data }) => data ?? []);

/** A subaccount's totals for each candle on these `pages`, as far as they have been read. */
export const useFillPages = (source, pages) =>
  useQueries({
    queries: pages.map((page) => fillPageQuery(source, page)),
    subscribed: useIsFocused(),
    combine: joinData,
  });
