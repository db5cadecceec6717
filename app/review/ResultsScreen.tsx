import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CountTiles } from '@/components/review/CountTiles';
import { ResultsEmptyState } from '@/components/review/ResultsEmptyState';
import { ResultsList } from '@/components/review/ResultsList';
import { ResultsListHeader } from '@/components/review/ResultsListHeader';
import { ReviewSheetHost } from '@/components/review/ReviewSheetHost';
import { Spinner } from '@/components/review/Spinner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { formatPeriod } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { getMonthPeriod } from '@/domain/dates';
import type { ResultsTab } from '@/domain/review/results';
import { useResults, type ResultsState } from '@/hooks/review/useResults';
import { useReviewActions, type ReviewActions } from '@/hooks/review/useReviewActions';
import { useReviewSheet } from '@/hooks/review/useReviewSheet';

/** The action on all listed rows, if the list has one. */
function renderBulkButton(state: ResultsState, actions: ReviewActions): ReactNode {
  const { listName, strongSuggestions, results, isSearching } = state;
  if (listName === 'suggested' && strongSuggestions.length > 0) {
    return (
      <Button
        label={t('review.results.confirmStrong', { count: strongSuggestions.length })}
        icon="checkmark-done-outline"
        variant="tinted"
        onPress={() => actions.confirmSuggestions(strongSuggestions)}
      />
    );
  }
  if (listName === 'unmatchedLines' && isSearching && results.unmatchedLines.length > 1) {
    return (
      <Button
        label={t('review.results.ignoreFound', { count: results.unmatchedLines.length })}
        icon="eye-off-outline"
        variant="outlined"
        onPress={() => actions.ignoreLines(results.unmatchedLines)}
      />
    );
  }
  return null;
}

export function ResultsScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Results'>): ReactNode {
  const { period, isAfterRun } = route.params;
  const state = useResults(period, route.params.tab);
  const actions = useReviewActions();
  const [sheet, showSheet] = useReviewSheet(route.params.bankLineId);
  const { results, tab, listName, query, setQuery } = state;
  const selectTab = (newTab: ResultsTab): void => navigation.setParams({ tab: newTab });
  const openReconcile = (startsRun: boolean): void => navigation.replace('Reconcile', { period, startsRun });
  // Home opens Results for a statement that was never matched, too.
  const isRunDue = !isAfterRun && state.hasOnlyUnmatchedLines;

  function renderNextStepButton(): ReactNode {
    if (isRunDue) {
      return (
        <Button
          label={t('common.actions.reconcile')}
          icon="git-compare-outline"
          onPress={() => openReconcile(true)}
        />
      );
    }
    if (listName !== 'unmatchedSales' || results.unmatchedSales.length === 0) return null;
    return (
      <Button
        label={t('review.results.remindDebtors')}
        icon="logo-whatsapp"
        variant="tinted"
        tone="success"
        onPress={() => navigation.navigate('Reminders')}
      />
    );
  }

  return (
    <Screen
      title={t('review.results.title')}
      subtitle={formatPeriod(period)}
      hasList
      actions={
        <>
          <IconButton
            icon={query === null ? 'search-outline' : 'close'}
            size={22}
            label={t(query === null ? 'review.results.search' : 'review.results.closeSearch')}
            onPress={() => setQuery(query === null ? '' : null)}
          />
          <IconButton
            icon="git-compare-outline"
            size={22}
            label={t('review.results.runAgain')}
            onPress={() => openReconcile(false)}
          />
        </>
      }
      toolbar={
        <>
          <CountTiles results={results} selectedTab={tab} onSelect={selectTab} />
          {query !== null && (
            <SearchField
              placeholder={t('review.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
              autoFocus
            />
          )}
        </>
      }
      footer={renderBulkButton(state, actions) ?? renderNextStepButton()}
    >
      {state.isPrepared ? (
        <ResultsList
          results={results}
          listName={listName}
          actions={actions}
          showSheet={showSheet}
          header={
            <ResultsListHeader
              state={state}
              onShowConflicts={() => showSheet({ kind: 'conflicts' })}
              onSelectMonth={(month) =>
                navigation.setParams({ period: getMonthPeriod(month), tab: 'suggested' })
              }
            />
          }
          emptyState={<ResultsEmptyState state={state} onSelectTab={selectTab} />}
        />
      ) : (
        <Spinner />
      )}
      {sheet && <ReviewSheetHost sheet={sheet} actions={actions} showSheet={showSheet} />}
    </Screen>
  );
}
