import { SECOND_MS } from "@tare/rules";

import { daysIn, firstOfLastDays } from "../../helpers/days";
import { useRead } from "../../hooks";
import { api, queryKeys, serverNow } from "../../services";

/** How many days each has, today included. */
export const PERIODS = { week: 7, month: 30, year: 365, all: undefined };

const FOLLOWS_PRICES = { refetchInterval: 8 * SECOND_MS };

const startOf = (period) =>
  PERIODS[period] && firstOfLastDays(PERIODS[period], serverNow());

/** Oldest first. */
async function readDays(query) {
  const { items, unknownBefore } = await api.get("/portfolio/history", query);

  return { days: items.reverse(), unknownBefore };
}

/** Asked together, so that both are at the same prices. */
async function readResults(query) {
  const [history, split] = await Promise.all([
    readDays(query),
    api.get("/portfolio/pnl", query),
  ]);

  return { ...history, split };
}

export const useRecentDays = () =>
  useRead(
    queryKeys.performance("recent"),
    () => readDays({ from: startOf("month") }),
    FOLLOWS_PRICES,
  );

export const useDaysOfMonth = (month, subaccountId) =>
  useRead(queryKeys.performance("days", month, subaccountId), () =>
    readDays({ from: month, to: daysIn(month).at(-1), subaccountId }),
  );

export const useResults = (period, subaccountId) =>
  useRead(
    queryKeys.performance(period, subaccountId),
    () => readResults({ from: startOf(period), subaccountId }),
    FOLLOWS_PRICES,
  );

export const useResultsOfDay = (date, subaccountId) =>
  useRead(
    ["resultsOfDay", date, subaccountId],
    () => readResults({ from: date, to: date, subaccountId }),
    { gcTime: 0 },
  );

export const useCosts = (subaccountId) =>
  useRead(
    queryKeys.performance("costs", subaccountId),
    () => api.getAll("/portfolio/costs", { subaccountId }),
    FOLLOWS_PRICES,
  );
