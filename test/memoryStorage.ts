/** AsyncStorage in memory. `failIn` counts down the writes left before one fails, as a full disk or a kill would. */
export function memoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const write = change => async given => {
    if (storage.failIn-- <= 0) {
      throw new Error('The disk is full.');
    }
    change(given);
  };
  const storage = {
    values,
    failIn: Infinity,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setMany: write(given =>
      Object.entries(given).forEach(([key, value]) => values.set(key, value)),
    ),
    removeMany: write(keys => keys.forEach(key => values.delete(key))),
  };
  return storage;
}
