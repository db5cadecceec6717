import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { KeyValueStorage } from '@/services/adapters/types';

/** AsyncStorage as one file per key in `directory`, which is created if missing. */
export function createDirectoryStorage(directory: string): KeyValueStorage {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string): string => join(directory, encodeURIComponent(key));
  return {
    getAllKeys: async () => readdirSync(directory).map(decodeURIComponent),
    multiGet: async (keys) =>
      keys.map((key) => [key, existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeFileSync(getPath(key), value)),
    multiRemove: async (keys) => keys.forEach((key) => rmSync(getPath(key), { force: true })),
  };
}
