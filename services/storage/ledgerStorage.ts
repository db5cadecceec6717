import type { ChangeSet, Ledger } from '@/domain/ledger/ledger';
import { TABLE_NAMES } from '@/domain/ledger/records';
import type { KeyValueStorage } from '@/services/adapters/types';
import { createThreadYielder } from '@/services/yieldThread';

import { readIndex, readLedger } from './readLedger';
import { buildChangedShards } from './shards';
import { StorageError } from './storageError';
import {
  createEmptyIndex,
  getShardKey,
  INDEX_KEY,
  LEDGER_KEY_PREFIX,
  listShardKeys,
  type StorageIndex,
  type SyncMetadata,
} from './storageIndex';

/**
 * Persists a ledger atomically: changed shards go under new keys, then one write of the index
 * switches to them, then the replaced keys are removed. Calls must not overlap.
 */
export class LedgerStorage {
  /** Never reused, even after a failed write, which may have reached the disk. */
  private lastGeneration: number;

  private constructor(
    private readonly storage: KeyValueStorage,
    private index: StorageIndex,
  ) {
    this.lastGeneration = index.generation;
  }

  /** Throws a `StorageError`, and writes nothing, if any part of the ledger cannot be read. */
  static async open(storage: KeyValueStorage): Promise<{ ledgerStorage: LedgerStorage; ledger: Ledger }> {
    try {
      const index = (await readIndex(storage)) ?? createEmptyIndex(0);
      const ledger = await readLedger(storage, index);
      const ledgerStorage = new LedgerStorage(storage, index);
      if (index.generation > 0) await ledgerStorage.removeUnreferencedKeys().catch(deferCleanup);
      return { ledgerStorage, ledger };
    } catch (cause) {
      throw cause instanceof StorageError
        ? cause
        : new StorageError('read_failed', 'Ledger read failed', { cause });
    }
  }

  get syncMetadata(): SyncMetadata {
    return this.index.sync;
  }

  /** Stores `changes`, which have not been applied to `ledger` yet, together with `sync`. */
  async write(ledger: Ledger, changes: ChangeSet, sync: SyncMetadata): Promise<void> {
    try {
      // An index precedes the first shard, so that shards without an index always mean damage.
      if (this.index.generation === 0) await this.writeIndex(createEmptyIndex(++this.lastGeneration));
      const generation = ++this.lastGeneration;
      const { shards, replacedKeys } = await this.writeShards(ledger, changes, generation);
      await this.writeIndex({ ...this.index, generation, shards, sync });
      if (replacedKeys.length > 0) await this.storage.multiRemove(replacedKeys).catch(deferCleanup);
    } catch (cause) {
      throw new StorageError('write_failed', `Ledger write failed at generation ${this.lastGeneration}`, {
        cause,
      });
    }
  }

  /** Empties the ledger. */
  async clear(): Promise<void> {
    try {
      await this.writeIndex(createEmptyIndex(++this.lastGeneration));
    } catch (cause) {
      throw new StorageError('write_failed', `Writing an empty ${INDEX_KEY} failed`, { cause });
    }
    await this.removeUnreferencedKeys().catch(deferCleanup);
  }

  private async writeIndex(index: StorageIndex): Promise<void> {
    await this.storage.multiSet([[INDEX_KEY, JSON.stringify(index)]]);
    this.index = index;
  }

  private async writeShards(
    ledger: Ledger,
    changes: ChangeSet,
    generation: number,
  ): Promise<{ shards: StorageIndex['shards']; replacedKeys: string[] }> {
    const shards = { ...this.index.shards };
    const replacedKeys: string[] = [];
    const writtenKeys: string[] = [];
    const yieldThread = createThreadYielder();
    try {
      for (const tableName of TABLE_NAMES) {
        if (!changes[tableName]?.length) continue;
        const generations = [...shards[tableName]];
        shards[tableName] = generations;
        for (const [shardIndex, records] of buildChangedShards(ledger, changes, tableName)) {
          const previousGeneration = generations[shardIndex];
          if (previousGeneration) replacedKeys.push(getShardKey(tableName, shardIndex, previousGeneration));
          generations[shardIndex] = generation;
          const key = getShardKey(tableName, shardIndex, generation);
          writtenKeys.push(key);
          await this.storage.multiSet([[key, JSON.stringify(records)]]);
          await yieldThread();
        }
      }
    } catch (error) {
      // On a full disk, this returns the space that the partial write took.
      if (writtenKeys.length > 0) await this.storage.multiRemove(writtenKeys).catch(deferCleanup);
      throw error;
    }
    return { shards, replacedKeys };
  }

  private async removeUnreferencedKeys(): Promise<void> {
    const referencedKeys = new Set([
      INDEX_KEY,
      ...TABLE_NAMES.flatMap((name) => listShardKeys(this.index, name)),
    ]);
    const keys = (await this.storage.getAllKeys()).filter(
      (key) => key.startsWith(LEDGER_KEY_PREFIX) && !referencedKeys.has(key),
    );
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}

/** A failed removal leaves only unreferenced keys, which the next `open` removes. */
function deferCleanup(): void {}
