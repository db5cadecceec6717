import { useCallback, useDeferredValue, useState } from 'react';

import { listPeriodMonths, type Period } from '@/domain/dates';
import type { Ledger } from '@/domain/ledger/ledger';
import { preparePayerReaders } from '@/domain/matching/payer/payerReader';
import {
  countSuggestionsInOtherMonths,
  getInitialTab,
  getResults,
  type MonthCount,
  type Results,
  type ResultsTab,
} from '@/domain/review/results';
import { searchResults } from '@/domain/review/reviewSearch';
import { selectStrongSuggestions } from '@/domain/review/suggestionActions';
import type { Suggestion } from '@/domain/review/suggestions';

import { useLedgerSelector } from '../useLedgerSelector';
import { usePreparation, type Preparation } from './usePreparation';

export const LINE_FILTERS = ['unmatchedLines', 'leftoverLines', 'ignoredLines'] as const;

export type LineFilter = (typeof LINE_FILTERS)[number];

export interface ResultsState {
  /** Narrowed by the search. */
  results: Results;
  /** The strong ones among `results.suggested`. */
  strongSuggestions: Suggestion[];
  otherMonths: MonthCount[];
  /** The period has Unmatched lines, and none that is matched or suggested. */
  hasOnlyUnmatchedLines: boolean;
  /** False until the cards can name their payers without blocking the thread. */
  isPrepared: boolean;
  tab: ResultsTab;
  /** The list that the tab shows: the last tab has three. It follows `tab` after the tap has painted. */
  listName: keyof Results;
  /** Null while the search field is closed. */
  query: string | null;
  isSearching: boolean;
  setQuery: (query: string | null) => void;
  setLineFilter: (filter: LineFilter) => void;
}

/** Without `requestedTab`, the tab is chosen once and stays when its last row is cleared. */
export function useResults(period: Period, requestedTab: ResultsTab | undefined): ResultsState {
  const [query, setQuery] = useState<string | null>(null);
  const [lineFilter, setLineFilter] = useState<LineFilter>('unmatchedLines');
  const searchText = useDeferredValue(query?.trim() ?? '');

  const { allResults, otherMonths } = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => ({
        allResults: getResults(ledger, period),
        otherMonths: countSuggestionsInOtherMonths(ledger, period),
      }),
      [period],
    ),
  );
  const { results, strongSuggestions } = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => {
        const foundResults = searchResults(ledger, allResults, searchText);
        return {
          results: foundResults,
          strongSuggestions: selectStrongSuggestions(ledger, foundResults.suggested),
        };
      },
      [allResults, searchText],
    ),
  );
  const isPrepared = usePreparation(
    useCallback<Preparation>(
      (ledger, context) => preparePayerReaders(ledger, listPeriodMonths(period), context),
      [period],
    ),
  );
  const [initialTab] = useState(() => getInitialTab(allResults));
  const tab = requestedTab ?? initialTab;
  const listName = useDeferredValue(tab === 'unmatchedLines' ? lineFilter : tab);

  return {
    results,
    strongSuggestions,
    otherMonths,
    hasOnlyUnmatchedLines:
      allResults.unmatchedLines.length > 0 && allResults.matched.length + allResults.suggested.length === 0,
    isPrepared,
    tab,
    listName,
    query,
    isSearching: searchText !== '',
    setQuery,
    setLineFilter,
  };
}
