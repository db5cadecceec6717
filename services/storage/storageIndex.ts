import * as z from 'zod/mini';

import { TABLE_NAMES, type TableName } from '@/domain/ledger/records';

export const FORMAT_VERSION = 1;
export const LEDGER_KEY_PREFIX = 'wislat/ledger/';
export const INDEX_KEY = `${LEDGER_KEY_PREFIX}index`;

const syncMetadataSchema = z.object({
  /** The account that this phone's data belongs to, or null before sign-in. */
  account: z.nullable(z.object({ merchantId: z.string(), identity: z.string() })),
  /** True once the merchant has chosen to use the app without an account. */
  hasSkippedSignIn: z.boolean(),
  /** The server's opaque position in the account's changes. */
  cursor: z.nullable(z.string()),
  /** The phone's time at the end of the last complete sync. */
  lastSyncedAt: z.nullable(z.number()),
  /** Server time less phone time, in milliseconds. */
  clockOffset: z.number(),
});

export const storageIndexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** Increases with every write. A shard's key holds the generation that wrote it. */
  generation: z.number(),
  /** Per table: the generation of each shard. */
  shards: z.record(z.enum(TABLE_NAMES), z.array(z.number())),
  sync: syncMetadataSchema,
});

/** Stored in the index, so that a pulled page and its cursor are written together. */
export type SyncMetadata = z.infer<typeof syncMetadataSchema>;
export type StorageIndex = z.infer<typeof storageIndexSchema>;

export function createEmptyIndex(generation: number): StorageIndex {
  const shards = Object.fromEntries(TABLE_NAMES.map((tableName): [string, number[]] => [tableName, []]));
  return {
    formatVersion: FORMAT_VERSION,
    generation,
    shards: shards as StorageIndex['shards'],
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
