/** Values outside React. Setting one wakes only the listeners of its own key. */
export function createKeyedStore() {
  const values = new Map();
  const listeners = new Map();

  return {
    get: (key) => values.get(key),
    all: () => [...values.values()],

    set(key, value) {
      if (value === undefined) values.delete(key);
      else values.set(key, value);

      listeners.get(key)?.forEach((listener) => listener());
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
