import type { ChangeSet, Ledger } from '@/domain/ledger/ledger';
import type { StoredRecord, TableName } from '@/domain/ledger/records';

/**
 * Part of the storage format. With every field at its limit, a shard stays under the 2 MB that
 * Android can read back from one value.
 */
export const RECORDS_PER_SHARD = 200;

/** The content, after `changes`, of each shard of `tableName` that `changes` touches, by shard index. */
export function buildChangedShards(
  ledger: Ledger,
  changes: ChangeSet,
  tableName: TableName,
): Map<number, StoredRecord[]> {
  const table = ledger[tableName];
  const shards = new Map<number, StoredRecord[]>();
  const newRowIndexes = new Map<string, number>();

  for (const record of changes[tableName] ?? []) {
    let rowIndex = table.getRowIndex(record.id) ?? newRowIndexes.get(record.id);
    if (rowIndex === undefined) {
      rowIndex = table.stored.length + newRowIndexes.size;
      newRowIndexes.set(record.id, rowIndex);
    }
    const shardIndex = Math.floor(rowIndex / RECORDS_PER_SHARD);
    const shardStart = shardIndex * RECORDS_PER_SHARD;
    let shard = shards.get(shardIndex);
    if (!shard) {
      shard = table.stored.slice(shardStart, shardStart + RECORDS_PER_SHARD);
      shards.set(shardIndex, shard);
    }
    shard[rowIndex - shardStart] = record;
  }
  return shards;
}
