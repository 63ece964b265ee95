import { noop } from "@tanstack/react-query";

import { queryClient } from "./queryClient";

// react-query lets such a read go on, and then takes its answer for fresh.
const outlivesInvalidation = (query) =>
  query.state.data === undefined || !query.isActive();

/** Has the reads under `queryKey`, or all, made again: at once where a screen shows them, else when one does. */
export function markChanged(queryKey) {
  const overtaken = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: "fetching",
    predicate: outlivesInvalidation,
  });

  for (const query of overtaken) {
    const markAgain = () =>
      queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    query.promise.then(markAgain, noop);
  }
  queryClient.invalidateQueries({ queryKey });
}
