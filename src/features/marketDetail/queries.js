import { MINUTE_MS } from "@tare/rules";

import { usePagedList } from "../../hooks";

const FUNDINGS_PER_PAGE = 12;

export const useFundings = (symbol) =>
  usePagedList(
    ["fundings", symbol],
    `/funding/${symbol}`,
    { limit: FUNDINGS_PER_PAGE },
    { refetchInterval: MINUTE_MS },
  );
