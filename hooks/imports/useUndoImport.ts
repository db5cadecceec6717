import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { getUndoImpact, undoImport, type UndoImpact } from '@/domain/import/history';
import type { ImportBatch, ImportKind } from '@/domain/ledger/records';
import { useCommit } from '@/hooks/useCommit';

function formatRecordCount(kind: ImportKind, count: number): string {
  return t(kind === 'Bank' ? 'common.counts.transfers' : 'common.counts.sales', { count });
}

function describeImpact(
  kind: ImportKind,
  { recordCount, confirmedMatchCount, paymentCount }: UndoImpact,
): string {
  if (recordCount === 0) return t('imports.history.undoNothing');
  return [
    t('imports.history.undoRecords', { records: formatRecordCount(kind, recordCount) }),
    confirmedMatchCount > 0 && t(`imports.history.undoMatches.${kind}`, { count: confirmedMatchCount }),
    paymentCount > 0 && t('imports.history.undoPayments', { count: paymentCount }),
    t('imports.history.undoRestore'),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns a function that says what undoing a batch removes, and undoes it if the merchant agrees. */
export function useUndoImport(): (batch: ImportBatch) => Promise<void> {
  const store = useLedgerStore();
  const requestConfirmation = useConfirm();
  const commit = useCommit();
  return async (batch) => {
    const isConfirmed = await requestConfirmation({
      title: t('imports.history.undoTitle'),
      message: describeImpact(batch.kind, getUndoImpact(store.ledger, batch)),
      confirmLabel: t('imports.history.undoConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commit((ledger, context) => undoImport(ledger, batch.id, context), {
      message: t('imports.history.undone'),
    });
  };
}
