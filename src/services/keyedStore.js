/** Values outside React. Setting one wakes only the listeners of its own key. */
export function createKeyedStore() {
  const values = new Map();
  const listeners = new Map();

  /** A listener of several of these keys is woken once, when all are set. */
  function setAll(entries) {
    const woken = new Set();

    for (const [key, value] of entries) {
      if (value === undefined) values.delete(key);
      else values.set(key, value);

      listeners.get(key)?.forEach((listener) => woken.add(listener));
    }
    woken.forEach((listener) => listener());
  }

  return {
    get: (key) => values.get(key),
    all: () => [...values.values()],
    set: (key, value) => setAll([[key, value]]),
    setAll,

    listen(key, listener) {
      const ofKey = listeners.get(key) ?? new Set();
      listeners.set(key, ofKey.add(listener));

      return () => {
        if (ofKey.delete(listener) && ofKey.size === 0) listeners.delete(key);
      };
    },
  };
}
