import type {Storage} from '../../src/device/Device';

export function createMemoryStorage(entries = new Map<string, string>()): Storage {
  return {
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async setMany(values) {
      for (const [key, value] of Object.entries(values)) entries.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}
