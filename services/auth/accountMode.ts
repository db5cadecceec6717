import type { Ledger } from '@/domain/ledger/ledger';
import { TABLE_NAMES } from '@/domain/ledger/records';
import type { LedgerState } from '@/services/storage/ledgerStore';

/** `signedOut` shows only Sign-in. `local` is the app without an account. */
export type AccountMode = 'signedOut' | 'local' | 'signedIn';

export function hasRecords(ledger: Ledger): boolean {
  return TABLE_NAMES.some((tableName) => ledger[tableName].stored.length > 0);
}

/** The mode follows from the ledger alone, so it changes in the same write as the data. */
export function getAccountMode({ ledger, sync }: LedgerState): AccountMode {
  if (sync.account) return 'signedIn';
  return sync.hasSkippedSignIn || hasRecords(ledger) ? 'local' : 'signedOut';
}
