/** Stops parts in the reverse of the order in which they were started. One that fails does not hold up the rest. */
export function createShutdown() {
  const parts = [];
  let stopping;

  async function stopAll() {
    while (parts.length > 0) {
      try {
        await parts.pop().stop();
      } catch (error) {
        console.error(error);
      }
    }
  }

  return {
    add(part) {
      parts.push(part);
      return part;
    },

    run: () => (stopping ??= stopAll()),
  };
}
