import type { LedgerState } from '@/services/storage/ledgerStore';

import type { SyncFailure, SyncState } from './syncEngine';

/** `restoring` lasts until the first sync after sign-in has finished. */
export type BackupStatus = 'local' | SyncFailure | 'restoring' | 'pending' | 'rejected' | 'synced';

/** The one state that the badge and the account card show. */
export function getBackupStatus(
  { ledger, sync }: LedgerState,
  { failure, rejectedRecords }: SyncState,
): BackupStatus {
  if (!sync.account) return 'local';
  const isComplete = ledger.pendingCount === 0 && sync.lastSyncedAt !== null;
  // An unreachable server does not make a complete backup less complete.
  if (isComplete && (failure === 'network' || failure === 'server')) return 'synced';
  if (failure) return failure;
  if (ledger.pendingCount > rejectedRecords.size) return 'pending';
  if (rejectedRecords.size > 0) return 'rejected';
  return isComplete ? 'synced' : 'restoring';
}
