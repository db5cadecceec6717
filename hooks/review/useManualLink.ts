import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';

import { t } from '@/core/i18n/translate';
import type { Ledger } from '@/domain/ledger/ledger';
import { linkBankLines } from '@/domain/review/linkActions';
import { getLinkChoices, searchCandidates, type LinkItem } from '@/domain/review/linkCandidates';
import { previewLink, type LinkPreview, type LinkSource } from '@/domain/review/linkSelection';

import { useCommit } from '../useCommit';
import { useLedgerSelector } from '../useLedgerSelector';
import { getPartyName } from './usePartyNames';

interface LinkView {
  /** Null if the source has nothing left to link. */
  sourceItem: LinkItem | null;
  /** The source's customer or payer. */
  sourceName?: string;
  /** Best first, narrowed by the search. A selected candidate is always listed. */
  candidates: LinkItem[];
  selectedIds: string[];
  preview: LinkPreview;
}

interface ManualLink extends LinkView {
  query: string;
  setQuery: (query: string) => void;
  toggleCandidate: (id: string) => void;
  submitLink: () => Promise<void>;
}

export function useManualLink(source: LinkSource): ManualLink {
  const navigation = useNavigation();
  const commit = useCommit();
  const [query, setQuery] = useState('');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  // The link changes the ledger before the screen has slid away, so the screen keeps its last view.
  const [submittedView, setSubmittedView] = useState<LinkView | null>(null);
  const searchText = useDeferredValue(query);

  const choices = useLedgerSelector(
    useCallback((ledger: Ledger) => getLinkChoices(ledger, source), [source]),
  );
  const currentView = useLedgerSelector(
    useCallback(
      (ledger: Ledger): LinkView => {
        const selectedIds = chosenIds.filter((id) =>
          choices.candidates.some(({ record }) => record.id === id),
        );
        return {
          sourceItem: choices.sourceItem,
          sourceName: choices.sourceItem ? getPartyName(ledger, choices.sourceItem.record) : undefined,
          candidates: searchCandidates(ledger, choices.candidates, searchText, selectedIds),
          selectedIds,
          preview: previewLink(ledger, source, selectedIds),
        };
      },
      [choices, chosenIds, searchText, source],
    ),
  );

  const toggleCandidate = useCallback((id: string) => {
    setChosenIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }, []);

  async function submitLink(): Promise<void> {
    setSubmittedView(currentView);
    const result = await commit(
      (ledger, context) => linkBankLines(ledger, currentView.preview.links, context),
      {
        message: t('review.done.linked'),
        canUndo: true,
      },
    );
    if (!result) setSubmittedView(null);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return { ...(submittedView ?? currentView), query, setQuery, toggleCandidate, submitLink };
}
