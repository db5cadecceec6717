import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { BankLine, Sale } from '@/domain/ledger/records';
import { listSettlements } from '@/domain/ledger/settlements';
import { ignoreBankLines, restoreBankLine } from '@/domain/review/ignoreActions';
import { unlinkBankLines, unlinkMatches } from '@/domain/review/linkActions';
import type { LinkSource } from '@/domain/review/linkSelection';
import { acknowledgeConflicts } from '@/domain/review/settlementConflicts';
import { confirmSuggestions, rejectSuggestion } from '@/domain/review/suggestionActions';
import type { Suggestion } from '@/domain/review/suggestions';
import { cancelSale, classifySale, type ClassificationInput } from '@/domain/sales/saleActions';
import type { Commit, LedgerAction } from '@/services/storage/ledgerStore';

import { useCommit } from '../useCommit';

type CommitResult = Promise<Commit | null>;

/** Each action that changes the ledger takes effect at once and offers undo in the toast. */
export interface ReviewActions {
  confirmSuggestions: (suggestions: readonly Suggestion[]) => CommitResult;
  rejectSuggestion: (suggestion: Suggestion) => CommitResult;
  unlinkLine: (line: BankLine) => CommitResult;
  unlinkMatch: (matchId: string) => CommitResult;
  /** Unlinks the line and opens the manual link for it. */
  relinkLine: (line: BankLine) => Promise<void>;
  ignoreLines: (lines: readonly BankLine[]) => CommitResult;
  restoreLine: (line: BankLine) => CommitResult;
  classifySale: (input: ClassificationInput) => CommitResult;
  /** Asks first if the sale has payments or transfers. */
  cancelSale: (sale: Sale) => CommitResult;
  acknowledgeConflicts: (matchIds: readonly string[]) => CommitResult;
  openLink: (source: LinkSource) => void;
}

export function useReviewActions(): ReviewActions {
  const navigation = useNavigation();
  const store = useLedgerStore();
  const commit = useCommit();
  const requestConfirmation = useConfirm();

  return useMemo(() => {
    const commitWithUndo = (message: string, action: LedgerAction): CommitResult =>
      commit(action, { message, canUndo: true });
    const openLink = (source: LinkSource): void => navigation.navigate('Link', source);
    const unlinkLine = (line: BankLine): CommitResult =>
      commitWithUndo(t('review.done.unlinked'), (ledger, context) =>
        unlinkBankLines(ledger, [line.id], context),
      );
    const confirmCancellation = (): Promise<boolean> =>
      requestConfirmation({
        title: t('review.classify.cancelTitle'),
        message: t('review.classify.cancelMessage'),
        confirmLabel: t('sales.cancel.confirm'),
        cancelLabel: t('sales.keep'),
        isDestructive: true,
      });

    return {
      openLink,
      unlinkLine,
      confirmSuggestions: (suggestions) =>
        commitWithUndo(t('review.done.confirmed', { count: suggestions.length }), (ledger, context) =>
          confirmSuggestions(ledger, suggestions, context),
        ),
      rejectSuggestion: (suggestion) =>
        commitWithUndo(t('review.done.rejected'), (ledger, context) =>
          rejectSuggestion(ledger, suggestion, context),
        ),
      unlinkMatch: (matchId) =>
        commitWithUndo(t('review.done.unlinked'), (ledger, context) =>
          unlinkMatches(ledger, [matchId], context),
        ),
      async relinkLine(line) {
        if (await unlinkLine(line)) openLink({ kind: 'line', id: line.id });
      },
      ignoreLines: (lines) =>
        commitWithUndo(t('review.done.ignored', { count: lines.length }), (ledger) =>
          ignoreBankLines(
            ledger,
            lines.map(({ id }) => id),
          ),
        ),
      restoreLine: (line) =>
        commitWithUndo(t('review.done.restored'), (ledger) => restoreBankLine(ledger, line.id)),
      classifySale: (input) =>
        commitWithUndo(
          t('review.done.classified', { method: t(`common.methods.${input.method}`) }),
          (ledger, context) => classifySale(ledger, input, context),
        ),
      async cancelSale(sale) {
        if (listSettlements(store.ledger, sale).length > 0 && !(await confirmCancellation())) return null;
        return commitWithUndo(t('sales.cancel.done'), (ledger) => cancelSale(ledger, sale.id));
      },
      acknowledgeConflicts: (matchIds) =>
        commitWithUndo(t('review.done.acknowledged'), (ledger) => acknowledgeConflicts(ledger, matchIds)),
    };
  }, [commit, navigation, requestConfirmation, store]);
}
