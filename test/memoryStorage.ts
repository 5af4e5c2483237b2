import type { KeyValueStorage } from '../src/services/types';

export function createMemoryStorage() {
  const values = new Map<string, string>();

  const storage = {
    getAllKeys: jest.fn(() => Promise.resolve([...values.keys()])),
    multiGet: jest.fn((keys: readonly string[]) =>
      Promise.resolve(keys.map(key => [key, values.get(key) ?? null] as const)),
    ),
    setItem: jest.fn((key: string, value: string) => {
      values.set(key, value);
      return Promise.resolve();
    }),
    multiRemove: jest.fn((keys: readonly string[]) => {
      keys.forEach(key => values.delete(key));
      return Promise.resolve();
    }),
  } satisfies KeyValueStorage;

  return { ...storage, values };
}
