import type { RecordMetadata } from '../ledger/records';

export type RecordVersion = Pick<RecordMetadata, 'edited' | 'updatedAt'>;

/** Positive if `first` outranks `second`. The server ranks two versions of a record the same way. */
export function compareVersions(first: RecordVersion, second: RecordVersion): number {
  return (
    Number(first.edited) - Number(second.edited) ||
    first.updatedAt - second.updatedAt ||
    Number('purged' in first) - Number('purged' in second)
  );
}

/** The server's version wins a tie. A tie with a Synced record is that same record, so nothing is written. */
export function shouldApplyPulled(pulled: RecordVersion, local: RecordMetadata | undefined): boolean {
  if (!local) return true;
  const order = compareVersions(pulled, local);
  return order > 0 || (order === 0 && local.syncState === 'Pending');
}
