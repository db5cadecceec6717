import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/core/i18n/translate';
import { summarizePlan } from '@/domain/import/plan/planImport';
import { getOtherKind, isLikelyOtherKind } from '@/domain/import/review';
import { isolateUserText } from '@/domain/text';
import type { ImportReview } from '@/hooks/imports/importReview';
import type { ImportFlow } from '@/hooks/imports/useImportFlow';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { MappingCard } from './MappingCard';
import { ProbableDuplicatesSheet } from './ProbableDuplicatesSheet';
import { RefusalNotice } from './RefusalNotice';
import { ReviewNotices, type ReviewSheetName } from './ReviewNotices';
import { AccountStrip, ImportTiles } from './ReviewSummary';
import { RowPreview } from './RowPreview';
import { SettingSheet } from './SettingSheet';
import { SkippedRowList } from './SkippedRowList';
import { StepIndicator } from './StepIndicator';

const NO_ROW_NUMBERS: ReadonlySet<number> = new Set();

export function ReviewStep({ flow, review }: { flow: ImportFlow; review: ImportReview }): ReactNode {
  const { source, settings, plan } = review;
  const [sheetName, setSheetName] = useState<ReviewSheetName | null>(null);
  // A choice of rows belongs to one plan: other settings make other rows probable duplicates.
  const [choice, setChoice] = useState({ plan, rowNumbers: NO_ROW_NUMBERS });
  const forcedRowNumbers = choice.plan === plan ? choice.rowNumbers : NO_ROW_NUMBERS;
  const summary = useMemo(
    () => (plan.ok ? summarizePlan(plan.value, forcedRowNumbers) : null),
    [plan, forcedRowNumbers],
  );
  const isOtherKind = useMemo(() => isLikelyOtherKind(source, settings), [source, settings]);
  const otherKind = getOtherKind(source.kind);

  function goBack(): void {
    if (!flow.isBusy) flow.restart();
  }

  function openSheet(name: ReviewSheetName): void {
    if (!flow.isBusy) setSheetName(name);
  }

  function renderSheet(name: ReviewSheetName): ReactNode {
    const onClose = (): void => setSheetName(null);
    if (name === 'skippedRows') {
      return (
        <Sheet hasList title={t('imports.review.skipped')} onClose={onClose}>
          <SkippedRowList isInSheet skippedRows={summary?.skippedRows ?? []} />
        </Sheet>
      );
    }
    if (name !== 'probableDuplicates')
      return <SettingSheet name={name} flow={flow} review={review} onClose={onClose} />;
    return (
      plan.ok && (
        <ProbableDuplicatesSheet
          plan={plan.value}
          forcedRowNumbers={forcedRowNumbers}
          onChange={(rowNumbers) => setChoice({ plan, rowNumbers })}
          onClose={onClose}
        />
      )
    );
  }

  useAndroidBack(goBack);

  return (
    <Screen
      title={t(`imports.titles.${source.kind}`)}
      subtitle={isolateUserText(review.fileName)}
      onBack={goBack}
      toolbar={<StepIndicator stepName="review" />}
      footer={
        <Button
          label={
            summary
              ? t(`imports.review.confirm${source.kind}`, { count: summary.importedRows.length })
              : t('imports.review.confirmBlocked')
          }
          variant={isOtherKind ? 'outlined' : 'filled'}
          isDisabled={!summary}
          isLoading={flow.isBusy}
          onPress={() => flow.confirmImport(review, forcedRowNumbers)}
        />
      }
    >
      {isOtherKind && (
        <Notice tone="warning" message={t(`imports.notices.otherKind.${otherKind}`)}>
          <Button
            isCompact
            label={t(`imports.notices.switchKind.${otherKind}`)}
            isDisabled={flow.isBusy}
            onPress={() => flow.changeKind(review, otherKind)}
          />
        </Notice>
      )}
      {plan.ok ? (
        <AccountStrip review={review} onChangeBank={() => openSheet('fileBank')} />
      ) : (
        !isOtherKind && <RefusalNotice refusal={plan.error} />
      )}
      {summary && (
        <ImportTiles kind={source.kind} summary={summary} onShowSkipped={() => openSheet('skippedRows')} />
      )}
      <ReviewNotices
        review={review}
        onOpenSheet={openSheet}
        onChangeSettings={(changes) => !flow.isBusy && flow.changeSettings(review, changes)}
      />
      <SectionTitle title={t('imports.review.columns')} />
      <MappingCard review={review} onEdit={openSheet} />
      <RowPreview review={review} summary={summary} />
      {sheetName && renderSheet(sheetName)}
    </Screen>
  );
}
