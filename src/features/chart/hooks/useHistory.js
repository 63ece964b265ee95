import { CANDLE_INTERVALS, candleNumber } from "@tare/rules";
import range from "lodash/range";
import union from "lodash/union";
import { useMemo, useState } from "react";

import { useTicker } from "../../../hooks";
import { serverNow } from "../../../services";
import { lookbackOf } from "../helpers/indicators";
import { PAGE_SIZE, pageOf, pagesInSight } from "../helpers/pages";
import { useCandlePages } from "../queries";
import { useLiveCandles } from "./useLiveCandles";

function joinPages({ pages, live, lengthMs, firstPage, lastPage }) {
  const numberOf = ({ time }) => candleNumber(Date.parse(time), lengthMs);
  const starts = new Map(
    Object.entries(pages)
      .filter(([, { data }]) => data?.candles.length > 0)
      .map(([page, { data }]) => [Number(page), numberOf(data.candles[0])]),
  );
  const firstLive = numberOf(live[0]);
  const latest = firstLive + live.length - 1;

  return {
    lengthMs,
    earliest: Math.min(...starts.values()),
    latest,
    from: firstPage * PAGE_SIZE,
    to: Math.min((lastPage + 1) * PAGE_SIZE, latest + 1),
    isRead: (page) => pages[page]?.data !== undefined,

    candleAt(number) {
      if (number >= firstLive) return live[number - firstLive];

      const page = pageOf(number);
      return pages[page]?.data?.candles[number - starts.get(page)];
    },
  };
}

/**
 * A market's candles around the view, which starts on the latest `count` and tells of its moves through `onSight`.
 *
 * The query's data is null before the first trade. Otherwise `candleAt` gives a candle by its number, `earliest` and
 * `latest` number the ends of what is read, and those `from` up to `to` are to be drawn.
 */
export function useHistory({ symbol, interval, count, studies }) {
  const lengthMs = CANDLE_INTERVALS[interval];
  const now =
    useTicker(symbol, ({ isWatched, ts }) =>
      isWatched ? candleNumber(Date.parse(ts), lengthMs) : undefined,
    ) ?? candleNumber(serverNow(), lengthMs);
  const currentPage = pageOf(now);

  const [sight, onSight] = useState(null);
  const { first, last } = sight ?? pagesInSight({ position: now, span: count });
  const firstPage = Math.min(first, currentPage);
  const lastPage = Math.min(last, currentPage);

  // At least one page is read ahead of a pan.
  const lookback = Math.max(1, ...studies.map(lookbackOf));
  const pages = useCandlePages(
    { symbol, interval, currentPage },
    union(
      [currentPage, currentPage - 1],
      range(pageOf(firstPage * PAGE_SIZE - lookback), lastPage + 1),
    ),
  );

  const current = pages[currentPage];
  const previous = pages[currentPage - 1];

  // When a new page begins, the one before carries the chart until it is read.
  const isUpToDate = current.data || previous.data?.isFinal === false;
  const lastRead = isUpToDate
    ? (current.data?.candles.at(-1) ?? previous.data?.candles.at(-1))
    : undefined;
  const live = useLiveCandles(symbol, lastRead, { now, lengthMs });

  const history = useMemo(
    () =>
      live.length > 0
        ? joinPages({ pages, live, lengthMs, firstPage, lastPage })
        : null,
    [pages, live, lengthMs, firstPage, lastPage],
  );

  return {
    query: { ...current, data: isUpToDate ? history : undefined },
    onSight,
  };
}
