import { mapChanges } from '@/domain/ledger/changes';
import type { StoredRecord } from '@/domain/ledger/records';
import { selectCurrentRecords, visitBatches } from '@/domain/sync/batches';
import { isPurgeable, toTombstone } from '@/domain/sync/purge';
import type { LedgerStore } from '@/services/storage/ledgerStore';
import { createThreadYielder } from '@/services/yieldThread';

const RECORDS_PER_WRITE = 1000;

/** Writes in batches, so that the merchant's own changes do not wait for the whole ledger. */
async function rewriteRecords(
  store: LedgerStore,
  predicate: (record: StoredRecord) => boolean,
  transform: (record: StoredRecord) => StoredRecord,
): Promise<void> {
  const yieldThread = createThreadYielder();
  await visitBatches(
    store.ledger,
    { predicate, batchSize: RECORDS_PER_WRITE, yieldThread },
    async (batch) => {
      await store.commitUnstamped(({ ledger }) => ({
        changes: mapChanges(selectCurrentRecords(ledger, batch), (records) => records.map(transform)),
      }));
      await yieldThread();
    },
  );
}

export function markAllPending(store: LedgerStore): Promise<void> {
  return rewriteRecords(
    store,
    (record) => record.syncState === 'Synced',
    (record) => ({ ...record, syncState: 'Pending' }),
  );
}

/**
 * Ranks undone rows and released matches below every other version. Their ids derive from their
 * content, so those of a ledger that has never synced would otherwise delete the account's copies.
 */
export function lowerDeletionRanks(store: LedgerStore): Promise<void> {
  const { matches } = store.ledger;
  return rewriteRecords(
    store,
    (record) => record.deleted && (record.importUndone === true || matches.getStored(record.id) === record),
    (record) => ({ ...record, edited: false, updatedAt: 0 }),
  );
}

/** Removes the content of records that were deleted 30 days ago or more. */
export function purgeDeletedRecords(store: LedgerStore): Promise<void> {
  const { now } = store.createContext();
  const hasAccount = store.state.getState().sync.account !== null;
  return rewriteRecords(store, (record) => isPurgeable(record, now, hasAccount), toTombstone);
}
