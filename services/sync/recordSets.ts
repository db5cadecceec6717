import { mapChanges } from '@/domain/ledger/changes';
import type { ChangeSet, Ledger } from '@/domain/ledger/ledger';
import { TABLE_NAMES, type StoredRecord, type TableName } from '@/domain/ledger/records';
import { shouldApplyPulled } from '@/domain/sync/ranking';
import type { Schemas } from '@/services/api/apiClient';

/** Records that the server refused, each with its table. */
export type RejectedRecords = ReadonlyMap<StoredRecord, TableName>;

/** `JSON.stringify` omits the undefined `syncState`. */
export function toRecordSet(batch: ChangeSet): Schemas['RecordSet'] {
  const entries = Object.entries(batch).map(([tableName, records]) => [
    tableName,
    records.map((record) => ({ ...record, syncState: undefined })),
  ]);
  return Object.fromEntries(entries) as Schemas['RecordSet'];
}

/** Marks a response's records Synced in place, which saves a copy of each. */
function toSyncedChanges(recordSet: Schemas['RecordSet']): ChangeSet {
  // The type checker proves here that the API's records and the ledger's have the same fields.
  const changes: { [Name in TableName]?: WithoutSyncState<StoredRecord<Name>>[] } = recordSet;
  for (const tableName of TABLE_NAMES) {
    for (const record of changes[tableName] ?? []) (record as StoredRecord).syncState = 'Synced';
  }
  return changes as ChangeSet;
}

type WithoutSyncState<Row> = Row extends unknown ? Omit<Row, 'syncState'> : never;

export function selectPulledChanges(ledger: Ledger, recordSet: Schemas['RecordSet']): ChangeSet {
  return mapChanges(toSyncedChanges(recordSet), (records, tableName) =>
    records.filter((record) => shouldApplyPulled(record, ledger[tableName].getStored(record.id))),
  );
}

/** Gives each of `sentRecords` its Synced version, or lists it as rejected if the server has none. */
export function resolvePushedRecords(
  sentRecords: ChangeSet,
  response: Schemas['PushResponse'],
): { changes: ChangeSet; rejectedRecords: RejectedRecords } {
  const returnedRecords = toSyncedChanges(response.records);
  const rejectedRecords = new Map<StoredRecord, TableName>();
  const changes = mapChanges(sentRecords, (records, tableName) => {
    const acceptedIds = new Set(
      response.results
        .filter(({ table, status }) => table === tableName && status === 'accepted')
        .map(({ id }) => id),
    );
    const serverVersions: StoredRecord[] = returnedRecords[tableName] ?? [];
    const serverVersionsById = new Map(serverVersions.map((record) => [record.id, record]));
    const syncedRecords: StoredRecord[] = [];
    for (const record of records) {
      const serverVersion = serverVersionsById.get(record.id);
      if (serverVersion) syncedRecords.push(serverVersion);
      else if (acceptedIds.has(record.id)) syncedRecords.push({ ...record, syncState: 'Synced' });
      else rejectedRecords.set(record, tableName);
    }
    return syncedRecords;
  });
  return { changes, rejectedRecords };
}
