/** AsyncStorage over a Map. `before` sees each operation first, and can make it fail. */
export function memoryStorage(items = new Map(), before = (_operation, _key) => undefined) {
  const operations = {
    getAllKeys: () => [...items.keys()],
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
  };
  const guarded = Object.entries(operations).map(([name, operation]) => [
    name,
    async (key, value) => {
      await before(name, key);
      return operation(key, value);
    },
  ]);
  return Object.fromEntries(guarded);
}
