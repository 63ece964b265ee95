/** Values outside React. Setting one wakes only the listeners of its own key. */
export function createKeyedStore() {
  const values = new Map();
  const listeners = new Map();

  return {
    get: (key) => values.get(key),
    all: () => [...values.values()],

    /** Takes a key and its value, or a Map of many. A listener of several of them is woken once, when all are set. */
    set(...change) {
      const entries = change[0] instanceof Map ? change[0] : [change];
      const woken = new Set();

      for (const [key, value] of entries) {
        if (value === undefined) values.delete(key);
        else values.set(key, value);

        listeners.get(key)?.forEach((listener) => woken.add(listener));
      }
      woken.forEach((listener) => listener());
    },

    listen(key, listener) {
      const ofKey = listeners.get(key) ?? new Set();
      listeners.set(key, ofKey.add(listener));

      return () => {
        if (ofKey.delete(listener) && ofKey.size === 0) listeners.delete(key);
      };
    },
  };
}
