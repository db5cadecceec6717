import { mapChanges } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { TABLE_NAMES, type StoredRecord, type TableName } from '../ledger/records';

/**
 * The records that satisfy `predicate`, at most `batchSize` at a time, in one pass over the ledger.
 * Storage order puts referenced records first, and keeps each batch within few shards. The ledger
 * may change between batches.
 */
export function* iterateBatches(
  ledger: Ledger,
  predicate: (record: StoredRecord) => boolean,
  batchSize: number,
): Generator<ChangeSet> {
  let batch: Partial<Record<TableName, StoredRecord[]>> = {};
  let recordCount = 0;
  for (const tableName of TABLE_NAMES) {
    const records: readonly StoredRecord[] = ledger[tableName].stored;
    for (let rowIndex = 0; rowIndex < records.length; rowIndex += 1) {
      const record = records[rowIndex];
      if (!record || !predicate(record)) continue;
      (batch[tableName] ??= []).push(record);
      recordCount += 1;
      if (recordCount < batchSize) continue;
      yield batch as ChangeSet;
      batch = {};
      recordCount = 0;
    }
  }
  if (recordCount > 0) yield batch as ChangeSet;
}

/** Records are immutable, so any change to `record` has replaced the object. */
export function isCurrentRecord(ledger: Ledger, tableName: TableName, record: StoredRecord): boolean {
  return ledger[tableName].getStored(record.id) === record;
}

/** The records of `batch` that have not changed since it was read from `ledger`. */
export function selectCurrentRecords(ledger: Ledger, batch: ChangeSet): ChangeSet {
  return mapChanges(batch, (records, tableName) =>
    records.filter((record) => isCurrentRecord(ledger, tableName, record)),
  );
}
