import { MINUTE_MS, periodStart } from "@tare/rules";
import maxBy from "lodash/maxBy";
import { useMemo, useState } from "react";

import { useAllTickers } from "../../../hooks";
import { pickMovers } from "../helpers/movers";

function minuteOf(tickers) {
  const newest = maxBy(Object.values(tickers), "heardAtMs");

  return newest && periodStart(newest.heardAtMs, MINUTE_MS);
}

/** Picked once a minute, so that cards do not swap under a thumb, and few sparklines are fetched. */
export function useMovers(instruments) {
  const tickers = useAllTickers();
  const minute = useMemo(() => minuteOf(tickers), [tickers]);
  const [picked, setPicked] = useState({ movers: [] });

  if (picked.instruments !== instruments || picked.minute !== minute) {
    const movers = pickMovers(instruments, tickers);
    setPicked({ instruments, minute, movers });
  }
  return picked.movers;
}
