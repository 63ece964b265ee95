import { useState } from "react";

import { useList } from "../../api/queries.js";

/**
 * Which item of a list is on screen. Only the operator changes that, by moving or deciding. One that leaves the list
 * meanwhile stays on screen as `isGone`, so that a key which was meant for it cannot reach its neighbour.
 */
export function useQueue(path, params) {
  const list = useList(path, params);
  const [chosen, choose] = useState(null);
  const [decidedIds, setDecidedIds] = useState([]);

  const items = (list.data ?? []).filter(({ id }) => !decidedIds.includes(id));
  if (!chosen && items.length > 0) choose(items[0]);

  const place = items.findIndex(({ id }) => id === chosen?.id);
  const isGone = place < 0;

  function move(step) {
    if (isGone) return choose(items[0] ?? null);

    if (place + step >= items.length - 1 && list.hasNextPage)
      list.fetchNextPage();
    choose(items[place + step] ?? chosen);
  }

  function leaveDecided() {
    setDecidedIds((ids) => [...ids, chosen.id]);
    choose(items[place + 1] ?? items[place - 1] ?? null);
  }

  return {
    list,
    items,
    current: items[place] ?? chosen,
    isGone,
    choose,
    move,
    leaveDecided,
  };
}
