export function createQueue() {
  const starters = [];

  return {
    /** Calls `start` once all who came earlier have left, and returns the way to leave. */
    join(start) {
      starters.push(start);
      if (starters.length === 1) start();

      return () => {
        const place = starters.indexOf(start);
        starters.splice(place, 1);
        if (place === 0) starters[0]?.();
      };
    },
  };
}
