import { MAX_UNREAD_COUNT } from "@tare/rules";
import { useEffect } from "react";

import { usePagedList, useRead } from "../../hooks";
import { api, markRead, queryKeys } from "../../services";

/** `filter` may hold `unread`, `topic` and `kind`. */
export const useNotices = (filter) =>
  usePagedList(queryKeys.notices(filter), "/notices", filter);

/** The options of a text that counts them: `count`, and a `context` where counting has stopped. */
export function useUnread() {
  const { data } = useRead(queryKeys.unreadNotices(), () =>
    api.get("/notices/unread"),
  );
  const count = data?.count ?? 0;

  return { count, context: count < MAX_UNREAD_COUNT ? "" : "capped" };
}

export function useUnreadLiquidations() {
  const { data = [] } = useNotices({ unread: true, kind: "liquidation" });

  return data.filter(({ read }) => !read);
}

/** Whichever way led to a receipt, its notice has then been read. */
export function useMarkLiquidationRead(positionId) {
  const id = useUnreadLiquidations().find(
    ({ params }) => params.positionId === positionId,
  )?.id;

  useEffect(() => {
    if (id) markRead({ ids: [id] });
  }, [id]);
}
