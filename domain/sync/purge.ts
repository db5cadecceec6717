import { MILLISECONDS_PER_DAY } from '../dates';
import { isTombstone, type RecordMetadata, type Timestamp, type Tombstone } from '../ledger/records';

const RETENTION_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

/** With an account, a deletion keeps its content until the server has it. */
export function isPurgeable(record: RecordMetadata, now: Timestamp, hasAccount: boolean): boolean {
  return (
    record.deleted &&
    !isTombstone(record) &&
    now - record.updatedAt >= RETENTION_MILLISECONDS &&
    (record.syncState === 'Synced' || !hasAccount)
  );
}

export function toTombstone({ id, updatedAt, edited, syncState, importUndone }: RecordMetadata): Tombstone {
  return {
    id,
    updatedAt,
    edited,
    syncState,
    deleted: true,
    purged: true,
    ...(importUndone && { importUndone }),
  };
}
