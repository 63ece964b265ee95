import { usePagedList, useRead } from "../../hooks";
import { api, queryKeys } from "../../services";

export const useRewards = (kind) =>
  usePagedList(queryKeys.rewards(kind), "/rewards", { kind });

export const useRewardTotals = () =>
  useRead(queryKeys.rewards("totals"), () => api.get("/rewards/totals"));

export const useSavings = () =>
  useRead(queryKeys.stake("savings"), () => api.get("/stake/savings"));
