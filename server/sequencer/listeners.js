/** What is committed stays so, and a listener that fails must not keep that from the others. */
export function createCommitListeners(log) {
  const listeners = [];

  return {
    add(listener) {
      listeners.push(listener);
    },

    announce(event) {
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (err) {
          log.error({ err }, "Commit listener failed");
        }
      }
    },
  };
}
