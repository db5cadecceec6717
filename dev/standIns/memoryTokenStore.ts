import type { TokenStore } from '@/services/adapters/types';

/** The keychain in memory. `items` holds its content. */
export function createMemoryTokenStore(items = new Map<string, string>()): TokenStore {
  return {
    read: async (key) => items.get(key) ?? null,
    write: async (key, value) => void items.set(key, value),
    remove: async (key) => void items.delete(key),
  };
}
