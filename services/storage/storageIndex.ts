import * as struct from 'superstruct';

import { createRecord } from '@/domain/collections';
import { TABLE_NAMES, type TableName } from '@/domain/ledger/records';

export const FORMAT_VERSION = 1;
export const LEDGER_KEY_PREFIX = 'wislat/ledger/';
export const INDEX_KEY = `${LEDGER_KEY_PREFIX}index`;

const syncMetadataSchema = struct.object({
  /** The account that this phone's data belongs to, or null before sign-in. */
  account: struct.nullable(struct.object({ merchantId: struct.string(), identity: struct.string() })),
  /** True once the merchant has chosen to use the app without an account. */
  hasSkippedSignIn: struct.boolean(),
  /** The server's opaque position in the account's changes. */
  cursor: struct.nullable(struct.string()),
  /** The phone's time at the end of the last complete sync. */
  lastSyncedAt: struct.nullable(struct.number()),
  /** Server time less phone time, in milliseconds. */
  clockOffset: struct.number(),
});

export const storageIndexSchema = struct.object({
  formatVersion: struct.literal(FORMAT_VERSION),
  /** Increases with every write. A shard's key holds the generation that wrote it. */
  generation: struct.number(),
  /** Per table: the generation of each shard. */
  shards: struct.object(createRecord(TABLE_NAMES, () => struct.array(struct.number()))),
  sync: syncMetadataSchema,
});

/** Stored in the index, so that a pulled page and its cursor are written together. */
export type SyncMetadata = struct.Infer<typeof syncMetadataSchema>;
export type StorageIndex = struct.Infer<typeof storageIndexSchema>;

export function createEmptyIndex(generation: number): StorageIndex {
  return {
    formatVersion: FORMAT_VERSION,
    generation,
    shards: createRecord(TABLE_NAMES, () => []),
    sync: { account: null, hasSkippedSignIn: false, cursor: null, lastSyncedAt: null, clockOffset: 0 },
  };
}

export function getShardKey(tableName: TableName, shardIndex: number, generation: number): string {
  return `${LEDGER_KEY_PREFIX}${tableName}/${shardIndex}/${generation}`;
}

export function listShardKeys(index: StorageIndex, tableName: TableName): string[] {
  return index.shards[tableName].map((generation, shardIndex) =>
    getShardKey(tableName, shardIndex, generation),
  );
}
