import type { KeyValueStorage } from '@/services/adapters/types';

/** Storage keys outside the ledger that hold the merchant's data start with this. */
export const ACCOUNT_KEY_PREFIX = 'wislat/account/';

export async function removeAccountKeys(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  if (keys.length > 0) await storage.multiRemove(keys);
}
