/** An AsyncStorage over the Map `rows`. */
export function createMemoryStorage(rows) {
  return {
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    setItem: jest.fn(async (key, text) => void rows.set(key, text)),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => rows.delete(key))),
  };
}
