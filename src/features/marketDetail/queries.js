import { MINUTE_MS, SECOND_MS } from "@tare/rules";

import { usePagedList, useRead } from "../../hooks";
import { api } from "../../services";

const FUNDINGS_PER_PAGE = 12;

export const useFundings = (symbol) =>
  usePagedList(
    ["fundings", symbol],
    `/funding/${symbol}`,
    { limit: FUNDINGS_PER_PAGE },
    { refetchInterval: MINUTE_MS },
  );

export const useIndex = (symbol) =>
  useRead(["index", symbol], () => api.get(`/index/${symbol}`), {
    staleTime: 0,
    refetchInterval: 3 * SECOND_MS,
  });
