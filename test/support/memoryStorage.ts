import type { KeyValueStorage, TokenStorage } from '../../src/platform/storage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  const storage = createMemoryStorage();
  return {
    getToken: () => storage.getItem('token'),
    setToken: token => storage.setItem('token', token),
    removeToken: () => storage.removeItem('token'),
  };
}
