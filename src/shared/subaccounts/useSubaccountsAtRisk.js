import { SECOND_MS } from "@tare/rules";

import { useRead } from "../../hooks";
import { api, queryKeys } from "../../services";

const RECHECK_MS = 10 * SECOND_MS;

const OPTIONS = {
  // A warning comes by socket, but nothing tells of a price that recovers or falls again.
  refetchInterval: ({ state }) => state.data?.length > 0 && RECHECK_MS,
  select: (warnings) =>
    warnings.filter(({ atRisk }) => atRisk).map((each) => each.subaccountId),
};

/** The ids of the subaccounts in which a position has lost half its margin. */
export const useSubaccountsAtRisk = () =>
  useRead(
    queryKeys.marginWarnings(),
    () => api.getAll("/margin-warnings"),
    OPTIONS,
  ).data ?? [];
