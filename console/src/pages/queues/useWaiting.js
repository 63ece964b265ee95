import { POLL_MS, useRead, useOverview } from "../../api/queries.js";
import { t } from "../../texts.js";

const MOST_SHOWN = 99;

export const formatWaiting = (count) =>
  count > MOST_SHOWN ? t("queues:many", { most: MOST_SHOWN }) : count;

/** How many things wait in each queue, by its page's name. */
export function useWaiting() {
  const approvals = useRead(
    "/admin/approvals",
    { status: "waiting", limit: MOST_SHOWN + 1 },
    { refetchInterval: POLL_MS },
  );

  return {
    ...useOverview().data?.queues,
    approvals: approvals.data?.items.length,
  };
}
