import type { Yielder } from '../iteration';
import { mapChanges } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { TABLE_NAMES, type StoredRecord, type TableName } from '../ledger/records';

const ROWS_PER_YIELD = 5000;

interface BatchOptions extends Yielder {
  predicate: (record: StoredRecord) => boolean;
  batchSize: number;
}

/**
 * Visits the records that satisfy `predicate`, at most `batchSize` at a time, in one pass over the
 * ledger. Storage order puts referenced records first, and keeps each batch within few shards.
 * The ledger may change during the pass.
 */
export async function visitBatches(
  ledger: Ledger,
  { predicate, batchSize, yieldThread }: BatchOptions,
  visit: (batch: ChangeSet) => Promise<void>,
): Promise<void> {
  let batch: Partial<Record<TableName, StoredRecord[]>> = {};
  let recordCount = 0;
  for (const tableName of TABLE_NAMES) {
    const rows: readonly StoredRecord[] = ledger[tableName].stored;
    for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_YIELD) {
      await yieldThread();
      for (const record of rows.slice(startIndex, startIndex + ROWS_PER_YIELD).filter(predicate)) {
        (batch[tableName] ??= []).push(record);
        recordCount += 1;
        if (recordCount < batchSize) continue;
        await visit(batch as ChangeSet);
        batch = {};
        recordCount = 0;
      }
    }
  }
  if (recordCount > 0) await visit(batch as ChangeSet);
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
