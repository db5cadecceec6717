import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import type { ResultsTab } from '@/domain/review/results';
import type { ResultsState } from '@/hooks/review/useResults';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** The tabs that hold work, in the order that clears a month fastest. */
const WORK_TABS = ['suggested', 'unmatchedLines', 'unmatchedSales'] as const;

interface ResultsEmptyStateProps {
  state: ResultsState;
  onSelectTab: (tab: ResultsTab) => void;
}

/** Leads to the next thing to do: the next tab with work, a statement to import, or the debtors. */
function NextStepButton({ state, onSelectTab }: ResultsEmptyStateProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { matched, suggested, unmatchedLines, ignoredLines } = state.results;
  if ([matched, suggested, unmatchedLines, ignoredLines].every((rows) => rows.length === 0)) {
    return (
      <Button
        label={t('common.actions.importStatement')}
        icon="document-attach-outline"
        onPress={() => navigation.navigate('Import', { kind: 'Bank' })}
      />
    );
  }
  const nextTab = WORK_TABS.find((tab) => state.results[tab].length > 0);
  if (nextTab) {
    const openNextTab = (): void => {
      state.setLineFilter('unmatchedLines');
      onSelectTab(nextTab);
    };
    return <Button label={t(`review.results.continueWith.${nextTab}`)} onPress={openNextTab} />;
  }
  return (
    <Button
      label={t('review.results.showCustomers')}
      icon="people-outline"
      onPress={() => navigation.popTo('Tabs', { screen: 'Customers' })}
    />
  );
}

export function ResultsEmptyState(props: ResultsEmptyStateProps): ReactNode {
  const { listName, isSearching, setQuery } = props.state;
  if (isSearching) {
    return (
      <EmptyState icon="search-outline" tone="neutral" title={t('common.noResults')}>
        <Button label={t('review.showAll')} variant="outlined" onPress={() => setQuery(null)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={listName === 'matched' ? 'git-compare-outline' : 'checkmark-done-outline'}
      tone={listName === 'matched' ? 'info' : 'success'}
      title={t(`review.results.empty.${listName}`)}
    >
      <NextStepButton {...props} />
    </EmptyState>
  );
}
