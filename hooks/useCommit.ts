import { useCallback } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { isEmptyChangeSet, type ChangeOrigin } from '@/domain/ledger/changes';
import type { Commit, LedgerAction } from '@/services/storage/ledgerStore';

import { useReportError } from './useReportError';

interface CommitOptions {
  origin?: ChangeOrigin;
  /** Shown in a toast, with a light vibration, once the change is stored. */
  message?: string;
  /** Adds an undo button to that toast. */
  canUndo?: boolean;
}

/** Resolves to null if the change was not stored, after telling the merchant so. */
export type CommitAction = (action: LedgerAction, options?: CommitOptions) => Promise<Commit | null>;

export function useCommit(): CommitAction {
  const store = useLedgerStore();
  const { haptics } = useAdapters();
  const showToast = useShowToast();
  const reportError = useReportError();

  return useCallback(
    async (action, { origin, message, canUndo } = {}) => {
      function undoCommit(commit: Commit): Promise<void> {
        return store.undo(commit).then((isUndone) => {
          showToast({
            message: t(isUndone ? 'common.undone' : 'common.errors.undoOutdated'),
            isError: !isUndone,
          });
        }, reportError);
      }

      try {
        const commit = await store.commit(action, origin);
        if (message && !isEmptyChangeSet(commit.changes)) {
          haptics.signalSuccess();
          const undoAction = { label: t('common.undo'), onPress: () => undoCommit(commit) };
          showToast({ message, action: canUndo ? undoAction : undefined });
        }
        return commit;
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    [haptics, reportError, showToast, store],
  );
}
