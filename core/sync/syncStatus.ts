import { useStore } from 'zustand';

import { useAccountMode, useAccountService } from '@/core/auth/AuthProvider';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { StoredRecord } from '@/domain/ledger/records';
import { getBackupStatus, type BackupStatus } from '@/services/sync/backupStatus';

type RecordSyncStatus = 'pending' | 'rejected' | 'synced';

export function useBackupStatus(): BackupStatus {
  const syncState = useStore(useAccountService().syncEngine.state);
  return useStore(useLedgerStore().state, (ledgerState) => getBackupStatus(ledgerState, syncState));
}

/** Null without an account, where nothing waits for a sync. */
export function useRecordSyncStatus(record: StoredRecord): RecordSyncStatus | null {
  const isSignedIn = useAccountMode() === 'signedIn';
  const isRejected = useStore(useAccountService().syncEngine.state, (state) =>
    state.rejectedRecords.has(record),
  );
  if (!isSignedIn) return null;
  if (isRejected) return 'rejected';
  return record.syncState === 'Synced' ? 'synced' : 'pending';
}
