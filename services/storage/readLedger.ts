import { create } from 'superstruct';

import { createLedger, loadRecords, type Ledger } from '@/domain/ledger/ledger';
import { TABLE_NAMES, type StoredRecord } from '@/domain/ledger/records';
import type { KeyValueStorage } from '@/services/adapters/types';
import { createThreadYielder } from '@/services/yieldThread';

import { StorageError } from './storageError';
import {
  FORMAT_VERSION,
  INDEX_KEY,
  LEDGER_KEY_PREFIX,
  listShardKeys,
  storageIndexSchema,
  type StorageIndex,
} from './storageIndex';

/** Bounds the text that is in memory at once. */
const SHARDS_PER_READ = 32;

/** Returns null only if storage holds no ledger at all. */
export async function readIndex(storage: KeyValueStorage): Promise<StorageIndex | null> {
  const text = (await storage.multiGet([INDEX_KEY]))[0]?.[1];
  if (text === null || text === undefined) {
    const hasLedgerKeys = (await storage.getAllKeys()).some((key) => key.startsWith(LEDGER_KEY_PREFIX));
    if (hasLedgerKeys)
      throw new StorageError('read_failed', `Ledger keys exist, but ${INDEX_KEY} has no value`);
    return null;
  }
  const index = JSON.parse(text) as { formatVersion: number };
  if (index.formatVersion > FORMAT_VERSION) {
    throw new StorageError('newer_format', `formatVersion ${index.formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  return create(index, storageIndexSchema);
}

function parseShard(key: string, text: string | null | undefined): StoredRecord[] {
  const records: unknown = text ? JSON.parse(text) : null;
  if (!Array.isArray(records))
    throw new StorageError('read_failed', `Shard ${key} is missing or is not an array`);
  return records as StoredRecord[];
}

export async function readLedger(storage: KeyValueStorage, index: StorageIndex): Promise<Ledger> {
  const ledger = createLedger();
  const yieldThread = createThreadYielder();
  for (const tableName of TABLE_NAMES) {
    const shardKeys = listShardKeys(index, tableName);
    for (let start = 0; start < shardKeys.length; start += SHARDS_PER_READ) {
      const keys = shardKeys.slice(start, start + SHARDS_PER_READ);
      const textsByKey = new Map(await storage.multiGet(keys));
      for (const key of keys) {
        loadRecords(ledger, tableName, parseShard(key, textsByKey.get(key)));
        await yieldThread();
      }
    }
  }
  // Home's first render reads these, and would build them in one block.
  await ledger.sales.buildIndexes(yieldThread);
  await ledger.bankLines.buildIndexes(yieldThread);
  return ledger;
}
