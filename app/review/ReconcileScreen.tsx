import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState, type ReactNode } from 'react';

import { OtherMonths } from '@/components/review/OtherMonths';
import { PeriodPicker } from '@/components/review/PeriodPicker';
import { ResultsLink } from '@/components/review/ResultsLink';
import { RunGuide } from '@/components/review/RunGuide';
import { RunProgress } from '@/components/review/RunProgress';
import { RunSummary } from '@/components/review/RunSummary';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { formatMonth, formatPeriod } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { getMonth, getMonthPeriod, type Period } from '@/domain/dates';
import type { Ledger } from '@/domain/ledger/ledger';
import { getRunPreview } from '@/domain/review/runPreview';
import { useMatchingRun } from '@/hooks/review/useMatchingRun';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

export function ReconcileScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Reconcile'>): ReactNode {
  const today = useToday();
  const [currentMonthPeriod] = useState(() => getMonthPeriod(getMonth(today)));
  const period = route.params?.period ?? currentMonthPeriod;
  const preview = useLedgerSelector(useCallback((ledger: Ledger) => getRunPreview(ledger, period), [period]));
  const { runProgress, startRun } = useMatchingRun(route.params?.startsRun ? period : null);
  const selectPeriod = (newPeriod: Period): void => navigation.setParams({ period: newPeriod });

  if (runProgress) {
    return (
      <Screen title={t('review.reconcile.title')}>
        <RunProgress percent={runProgress.percent} periodLabel={formatPeriod(runProgress.period, today)} />
      </Screen>
    );
  }

  // A statement usually arrives after its month has ended, so the button follows the waiting lines.
  const waitingMonth = preview.unmatchedLineCount === 0 ? preview.otherMonths[0]?.month : undefined;
  // While the button runs another month, only this row leads to the period's unmatched sales.
  const hasResults = preview.lineCount > preview.unmatchedLineCount || waitingMonth !== undefined;
  const footer = (
    <Button
      label={
        waitingMonth
          ? t('review.reconcile.runMonth', { month: formatMonth(waitingMonth) })
          : t('common.actions.reconcile')
      }
      icon="git-compare-outline"
      onPress={() => startRun(waitingMonth ? getMonthPeriod(waitingMonth) : period)}
    />
  );
  return (
    <Screen title={t('review.reconcile.title')} subtitle={t('review.reconcile.subtitle')} footer={footer}>
      <PeriodPicker period={period} onChange={selectPeriod} />
      <RunSummary preview={preview} />
      {hasResults && (
        <ResultsLink preview={preview} onPress={() => navigation.replace('Results', { period })} />
      )}
      <OtherMonths period={period} preview={preview} onSelect={selectPeriod} />
      {preview.unmatchedLineCount > 0 && preview.openSaleCount > 0 && <RunGuide />}
    </Screen>
  );
}
