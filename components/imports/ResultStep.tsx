import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { formatPeriod } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { extendToWholeMonths } from '@/domain/dates';
import type { ImportSummary } from '@/domain/import/plan/planImport';
import { getOtherKind, hasRecordsInPeriod } from '@/domain/import/review';
import type { Ledger } from '@/domain/ledger/ledger';
import { formatCount, isolateUserText } from '@/domain/text';
import { getSheetName } from '@/hooks/imports/importReview';
import type { ImportFlow, ImportStep } from '@/hooks/imports/useImportFlow';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { describeSkippedRows } from './describeSkippedRows';
import { KIND_ICONS } from './kindIcons';
import { SkippedRowList } from './SkippedRowList';
import { StepIndicator } from './StepIndicator';

function ResultCard({ summary, caption }: { summary: ImportSummary; caption: string | null }): ReactNode {
  const { importedRows, importedTotal, skippedRows } = summary;
  const hasImported = importedRows.length > 0;
  return (
    <Card style={styles.card}>
      <IconTile
        icon={hasImported ? 'checkmark-done' : 'copy-outline'}
        tone={hasImported ? 'success' : 'info'}
        size={64}
      />
      <Column aria-live="polite">
        <AppText variant="heading" isCentered>
          {t(hasImported ? 'imports.result.title' : 'imports.result.nothingNew')}
        </AppText>
        <AppText color="muted" isCentered>
          {t('imports.result.summary', {
            imported: formatCount(importedRows.length),
            skipped: formatCount(skippedRows.length),
          })}
        </AppText>
        {skippedRows.length > 0 && (
          <AppText variant="caption" color="muted" isCentered>
            {describeSkippedRows(skippedRows)}
          </AppText>
        )}
      </Column>
      {hasImported && (
        <Column style={styles.total}>
          <AmountText amount={importedTotal} variant="hero" isCentered />
          <AppText variant="caption" color="muted" isCentered>
            {caption}
          </AppText>
        </Column>
      )}
    </Card>
  );
}

interface ResultStepProps {
  flow: ImportFlow;
  step: Extract<ImportStep, { name: 'result' }>;
}

export function ResultStep({
  flow,
  step: { review, summary, period: filePeriod },
}: ResultStepProps): ReactNode {
  const navigation = useNavigation();
  const otherKind = getOtherKind(flow.kind);
  // A statement's first transfers pay for sales from days before.
  const period = useMemo(() => filePeriod && extendToWholeMonths(filePeriod), [filePeriod]);
  const canReconcile = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => period !== null && hasRecordsInPeriod(ledger, otherKind, period),
      [otherKind, period],
    ),
  );
  const [nextSheetIndex] = review.importableSheetIndexes;

  // Transfers can pay the sales of earlier months, but sales cannot be matched without a statement.
  const reconcileButton = period && (canReconcile || flow.kind === 'Bank') && (
    <Button
      variant={canReconcile ? 'filled' : 'outlined'}
      icon="git-compare-outline"
      label={t('common.actions.reconcile')}
      onPress={() => navigation.dispatch(StackActions.replace('Reconcile', { period, startsRun: true }))}
      style={styles.button}
    />
  );

  return (
    <Screen
      hasList
      title={t(`imports.titles.${flow.kind}`)}
      subtitle={isolateUserText(review.fileName)}
      toolbar={<StepIndicator stepName="result" />}
      footer={
        <Column gap="sm">
          {!canReconcile && (
            <Button
              icon={KIND_ICONS[otherKind]}
              label={t(`imports.result.importOther.${otherKind}`)}
              onPress={() => flow.restart(otherKind)}
            />
          )}
          <Row>
            {reconcileButton}
            <Button
              variant="outlined"
              label={t('common.done')}
              onPress={() => navigation.goBack()}
              style={styles.button}
            />
          </Row>
        </Column>
      }
    >
      <SkippedRowList
        skippedRows={summary.skippedRows}
        header={
          <Column gap="md">
            <ResultCard summary={summary} caption={filePeriod && formatPeriod(filePeriod)} />
            <Notice
              message={t(canReconcile ? 'imports.result.ready' : `imports.result.otherMissing.${otherKind}`)}
            />
            {nextSheetIndex !== undefined && (
              <Button
                variant="tinted"
                icon="layers-outline"
                label={t('imports.result.nextSheet', {
                  name: isolateUserText(getSheetName(review, nextSheetIndex)),
                })}
                isLoading={flow.isBusy}
                onPress={() => flow.changeSheet(review, nextSheetIndex)}
              />
            )}
            {summary.skippedRows.length > 0 && <SectionTitle title={t('imports.result.skippedRows')} />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  total: { alignSelf: 'stretch' },
  button: { flex: 1 },
});
