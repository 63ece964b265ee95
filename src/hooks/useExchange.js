import {
  isDecimal,
  MINUTE_MS,
  parseUnits,
  STATED_LIMITS,
  TIERS,
} from "@tare/rules";
import { compare } from "compare-versions";
import mapValues from "lodash/mapValues";

import { api, appVersion, queryKeys } from "../services";
import { useRead } from "./useRead";

const inUnits = (figures) =>
  mapValues(figures, (value) =>
    typeof value === "string" && isDecimal(value) ? parseUnits(value) : value,
  );

const withLookups = (exchange) => ({
  ...exchange,
  tierAt: (level) => exchange.tiers.findLast((tier) => tier.level <= level),
  tierFor: (staked) =>
    exchange.tiers.findLast((tier) => tier.minStake <= staked),
});

const AS_BUILT = withLookups({ tiers: TIERS, limits: STATED_LIMITS });

const READING = {
  staleTime: 10 * MINUTE_MS,
  select: (exchange) =>
    withLookups({
      ...exchange,
      tiers: exchange.tiers.map(inUnits),
      limits: { ...STATED_LIMITS, ...inUnits(exchange.limits) },
      isAppOutdated: compare(appVersion(), exchange.app.minVersion, "<"),
    }),
};

/**
 * What the server says of itself, with amounts in units: `tiers`, `limits` and the rest of `GET /exchange`. Until it
 * has answered once, the tiers and limits are those that the app was built with.
 */
export const useExchange = () =>
  useRead(queryKeys.exchange(), () => api.get("/exchange"), READING).data ??
  AS_BUILT;
