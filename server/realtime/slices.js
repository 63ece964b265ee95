/** A slice grows with the backlog, so that the backlog cannot grow without end. */
const SLICES_PER_BACKLOG = 200;

/**
 * Gives `inSlices(items, serve)`, which takes the list over and serves its items, a slice in each turn of the event
 * loop. Lists are served in the order given.
 */
export function createSlicer(minSlice) {
  const queue = [];
  let backlog = 0;

  function serveSlice() {
    let allowance = Math.max(minSlice, Math.ceil(backlog / SLICES_PER_BACKLOG));

    while (allowance > 0 && queue.length > 0) {
      const { items, serve } = queue[0];
      const slice = items.splice(-allowance);
      for (const item of slice) serve(item);

      allowance -= slice.length;
      backlog -= slice.length;
      if (items.length === 0) queue.shift();
    }

    if (backlog > 0) setImmediate(serveSlice);
  }

  return (items, serve) => {
    if (items.length === 0) return;
    if (backlog === 0) setImmediate(serveSlice);

    queue.push({ items, serve });
    backlog += items.length;
  };
}
