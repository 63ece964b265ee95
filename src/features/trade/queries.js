import { SECOND_MS } from "@tare/rules";

import { useRead } from "../../hooks";
import { queryKeys } from "../../services";
import { readHasHadPosition, readLimits } from "./api";

// The day's loss follows the marks and a loosening the clock. The socket tells of neither.
const LIMITS_REFRESH_MS = 5 * SECOND_MS;

const whileChanging = ({ state }) =>
  state.data?.dailyLoss || state.data?.pending ? LIMITS_REFRESH_MS : false;

export const useLimits = (subaccountId, options) =>
  useRead(queryKeys.limits(subaccountId), () => readLimits(subaccountId), {
    enabled: Boolean(subaccountId),
    refetchInterval: whileChanging,
    ...options,
  });

/** For a screen that shows the day's loss even while there is no limit. */
export const useLiveLimits = (subaccountId) =>
  useLimits(subaccountId, { staleTime: 0, refetchInterval: LIMITS_REFRESH_MS });

export const useHasHadPosition = (options) =>
  useRead(["hasHadPosition"], readHasHadPosition, {
    staleTime: "static",
    ...options,
  });
