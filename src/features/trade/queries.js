import { SECOND_MS } from "@tare/rules";

import { useRead } from "../../hooks";
import { queryKeys } from "../../services";
import { readHasHadPosition, readLimits } from "./api";

// The day's loss follows the marks and a loosening the clock. The socket tells of neither.
const whileChanging = ({ state }) =>
  state.data?.dailyLoss || state.data?.pending ? 5 * SECOND_MS : false;

export const limitsKey = (subaccountId) =>
  queryKeys.subaccounts("limits", subaccountId);

export const useLimits = (subaccountId, options) =>
  useRead(limitsKey(subaccountId), () => readLimits(subaccountId), {
    enabled: Boolean(subaccountId),
    refetchInterval: whileChanging,
    ...options,
  });

export const useHasHadPosition = (options) =>
  useRead(["hasHadPosition"], readHasHadPosition, {
    staleTime: "static",
    ...options,
  });
