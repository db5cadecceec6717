import { getTable, type ChangeSet, type Ledger } from './ledger';
import {
  TABLE_NAMES,
  type CalendarDate,
  type RecordMetadata,
  type StoredRecord,
  type TableName,
  type Timestamp,
} from './records';

/** What an action needs from outside the ledger. */
export interface ActionContext {
  now: Timestamp;
  today: CalendarDate;
  createId: () => string;
  /** SHA-256 of each text, in hex. */
  hashTexts: (texts: readonly string[]) => Promise<string[]>;
  /** Yields the thread once its time slice has passed. `forEachYielding` awaits it between batches. */
  yieldThread: () => Promise<void>;
}

/** Whether the merchant decided a change, or an import or matching run derived it. */
export type ChangeOrigin = 'edit' | 'automatic';

/** The metadata of a record that has not been committed yet. */
export function createMetadata(id: string): RecordMetadata {
  return { id, updatedAt: 0, edited: false, deleted: false, syncState: 'Pending' };
}

export function markDeleted<Row extends RecordMetadata>(record: Row): Row {
  return { ...record, deleted: true };
}

/** Transforms the records of each table in `changes`. `transform` must keep the table's type. */
export function mapChanges(
  changes: ChangeSet,
  transform: (records: StoredRecord[], tableName: TableName) => StoredRecord[],
): ChangeSet {
  const entries = TABLE_NAMES.flatMap((tableName) => {
    const records = changes[tableName];
    return records?.length ? [[tableName, transform(records, tableName)]] : [];
  });
  return Object.fromEntries(entries) as ChangeSet;
}

/** Concatenates change sets. Of two versions of one record, the later one applies. */
export function mergeChanges(...changeSets: ChangeSet[]): ChangeSet {
  const entries = TABLE_NAMES.map((tableName) => [
    tableName,
    changeSets.flatMap((changes): StoredRecord[] => changes[tableName] ?? []),
  ]);
  return Object.fromEntries(entries) as ChangeSet;
}

export function isEmptyChangeSet(changes: ChangeSet): boolean {
  return TABLE_NAMES.every((tableName) => !changes[tableName]?.length);
}

/** A suggestion is derived even when an edit writes it, so it must not outrank another phone's decision. */
function isSuggestion(record: StoredRecord): boolean {
  return 'state' in record && record.state === 'Suggested';
}

/** Makes each record Pending and ranks it above the version that it replaces. */
export function stampChanges(
  ledger: Ledger,
  changes: ChangeSet,
  now: Timestamp,
  origin: ChangeOrigin,
): ChangeSet {
  return mapChanges(changes, (records, tableName) => {
    const table = getTable(ledger, tableName);
    return records.map((record) => {
      const previous = table.getStored(record.id);
      return {
        ...record,
        updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now,
        edited: (origin === 'edit' && !isSuggestion(record)) || previous?.edited === true,
        syncState: 'Pending',
      };
    });
  });
}

/** The change set that reverts `changes`. Call it before `changes` is applied. */
export function invertChanges(ledger: Ledger, changes: ChangeSet): ChangeSet {
  return mapChanges(changes, (records, tableName) => {
    const table = getTable(ledger, tableName);
    return records.map((record) => table.getStored(record.id) ?? markDeleted(record));
  });
}

/** True if no record of the stamped `changes` has been changed again since. */
export function isLatestChange(ledger: Ledger, changes: ChangeSet): boolean {
  return TABLE_NAMES.every((tableName) => {
    const records: StoredRecord[] = changes[tableName] ?? [];
    return records.every(({ id, updatedAt }) => ledger[tableName].getStored(id)?.updatedAt === updatedAt);
  });
}
