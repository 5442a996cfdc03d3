/** An in-memory MMKV instance. Writes throw while `isFull` is set. */
export function createMemoryStorage(storedPairs = []) {
  const values = new Map(storedPairs);
  const listeners = new Set();
  return {
    values,
    isFull: false,
    getString: (key) => values.get(key),
    // MMKV does not list keys in insertion order.
    getAllKeys: () => [...values.keys()].reverse(),
    set(key, value) {
      if (this.isFull) throw new Error("No space left on device");
      values.set(key, value);
      listeners.forEach((listener) => listener(key));
    },
    remove(key) {
      values.delete(key);
      listeners.forEach((listener) => listener(key));
    },
    addOnValueChangedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
