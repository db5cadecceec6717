import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { BackupStatus } from '@/services/sync/backupStatus';

import { BACKUP_APPEARANCES } from './backupAppearance';

type AccountBackupStatus = Exclude<BackupStatus, 'local'>;

function getTitle(status: AccountBackupStatus, pendingCount: number): string {
  if (status === 'synced' || status === 'restoring' || status === 'unauthorized') {
    return t(`account.card.titles.${status}`);
  }
  if (pendingCount === 0) return t('account.card.titles.incomplete');
  const changes = t('account.changeCount', { count: pendingCount });
  return t(status === 'rejected' ? 'account.card.rejected' : 'account.card.waiting', { changes });
}

/** What the backup lacks, why, and what the merchant can do about it. */
export function BackupNotice({ status }: { status: AccountBackupStatus }): ReactNode {
  const pendingCount = useStore(useLedgerStore().state, ({ ledger }) => ledger.pendingCount);
  return (
    <Notice
      {...BACKUP_APPEARANCES[status]}
      title={getTitle(status, pendingCount)}
      message={t(`account.card.messages.${status}`)}
    />
  );
}
