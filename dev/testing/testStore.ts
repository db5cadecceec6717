import { hash } from 'node:crypto';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { nodeCryptography } from '@/dev/standIns/nodeCryptography';
import { toLocalDate } from '@/domain/dates';
import type { ActionContext } from '@/domain/ledger/changes';
import { deriveIdFromHash } from '@/domain/ledger/ids';
import type { ChangeSet } from '@/domain/ledger/ledger';
import type { Clock, Cryptography, KeyValueStorage } from '@/services/adapters/types';
import { getAccountMode } from '@/services/auth/accountMode';
import { LedgerStore, type LedgerStoreAdapters } from '@/services/storage/ledgerStore';

export const TEST_TODAY = '2026-03-28';

let idCount = 0;

/** The same sequence of UUIDs in every run. */
export function createTestId(): string {
  idCount += 1;
  return deriveIdFromHash(hash('sha256', `test-id-${idCount}`));
}

export const testCryptography: Cryptography = { ...nodeCryptography, createId: createTestId };

/** Starts at noon of `TEST_TODAY` and advances by a millisecond on each reading. */
export function createTestClock(): Clock {
  let time = toLocalDate(TEST_TODAY).getTime();
  return { getTime: () => time++ };
}

const contextClock = createTestClock();

export function createTestContext(overrides: Partial<ActionContext> = {}): ActionContext {
  return {
    now: contextClock.getTime(),
    today: TEST_TODAY,
    createId: createTestId,
    hashTexts: testCryptography.hashTexts,
    yieldThread: async () => {},
    ...overrides,
  };
}

export function openTestStore(overrides: Partial<LedgerStoreAdapters> = {}): Promise<LedgerStore> {
  return LedgerStore.open({
    storage: new MemoryStorage(),
    clock: createTestClock(),
    cryptography: testCryptography,
    ...overrides,
  });
}

/** Stores "use without account", so that the app opens on Home. Storage that a test has damaged stays as it is. */
export async function storeSkippedSignIn(storage: KeyValueStorage): Promise<void> {
  const store = await openTestStore({ storage }).catch(() => null);
  if (!store || getAccountMode(store.state.getState()) !== 'signedOut') return;
  await store.commitUnstamped(({ sync }) => ({ changes: {}, sync: { ...sync, hasSkippedSignIn: true } }));
}

export async function openSeededStore(changes: ChangeSet): Promise<LedgerStore> {
  const store = await openTestStore();
  await store.commit(() => changes, 'automatic');
  return store;
}
