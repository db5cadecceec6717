import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/core/i18n/translate';
import type { Tone } from '@/core/theme/tokens';
import { countDaysBetween } from '@/domain/dates';
import type { ParsedTable } from '@/domain/import/parseTable';
import {
  listCustomersGainingPhone,
  listProbableDuplicates,
  type ImportPlan,
} from '@/domain/import/plan/planImport';
import { isRoutineSkip } from '@/domain/import/rows/parsedRows';
import type { ImportSettings } from '@/domain/import/settings';
import { isolateUserText } from '@/domain/text';
import { getSheetName, type ImportReview } from '@/hooks/imports/importReview';

import type { SettingName } from './SettingSheet';

export type ReviewSheetName = SettingName | 'skippedRows' | 'probableDuplicates';

interface ReviewNotice {
  tone: Tone;
  title?: string;
  message: string;
  /** Opens a sheet, or applies settings at once. */
  action?: { label: string; target: ReviewSheetName | Partial<ImportSettings> };
}

const LISTED_ROW_COUNT = 5;
/** Dates from one month that are read in the wrong order spread over more days than this. */
const USUAL_PERIOD_DAY_COUNT = 58;

function formatRowNumbers(rowNumbers: readonly number[]): string {
  if (rowNumbers.length === 1) return t('imports.rowNumber', { number: rowNumbers[0] ?? '' });
  const numbers = rowNumbers.slice(0, LISTED_ROW_COUNT).join(t('imports.notices.listSeparator'));
  return t(`imports.notices.${rowNumbers.length > LISTED_ROW_COUNT ? 'longRowList' : 'rowList'}`, {
    numbers,
  });
}

function getDateNotice({ dateFormat, period, settings }: ParsedTable): ReviewNotice | false {
  if (dateFormat.hasSwappedSerials) return { tone: 'info', message: t('imports.notices.swappedDates') };
  if (settings.dateOrder !== null) return false;
  const action = { label: t('imports.notices.changeDateOrder'), target: 'dateOrder' } as const;
  if (dateFormat.order !== 'dayFirst') {
    const order = t(`imports.mapping.${dateFormat.order}`);
    return { tone: 'info', message: t('imports.notices.dateOrder', { order }), action };
  }
  const isScattered =
    period !== null && countDaysBetween(period.startDate, period.endDate) > USUAL_PERIOD_DAY_COUNT;
  return (
    dateFormat.isAmbiguous &&
    isScattered && { tone: 'warning', message: t('imports.notices.scatteredDates'), action }
  );
}

function listRowNotices(plan: ImportPlan): (ReviewNotice | false)[] {
  const { skippedRows, settings } = plan.table;
  const problemRows = skippedRows.filter(({ reason }) => !isRoutineSkip(reason));
  const ambiguousCount = problemRows.filter(({ reason }) => reason === 'ambiguous_amount').length;
  const probableCount = listProbableDuplicates(plan).length;
  const isRepeated =
    plan.checkedRows.length > 0 && plan.checkedRows.every(({ status }) => status === 'duplicate');
  return [
    isRepeated && { tone: 'info', message: t('imports.notices.allDuplicates') },
    ambiguousCount > 0 && {
      tone: 'warning',
      message: t('imports.notices.ambiguousAmounts'),
      action: { label: t('imports.notices.chooseSeparator'), target: 'decimalSeparator' },
    },
    !settings.fillsBlankDates &&
      problemRows.some(({ reason }) => reason === 'missing_date') && {
        tone: 'warning',
        message: t('imports.notices.missingDates'),
        action: { label: t('imports.notices.fillDates'), target: { fillsBlankDates: true } },
      },
    problemRows.length > ambiguousCount && {
      tone: 'warning',
      title: t('imports.notices.problemsTitle', { count: problemRows.length - ambiguousCount }),
      message: t('imports.notices.problems'),
      action: { label: t('imports.review.showSkipped'), target: 'skippedRows' },
    },
    probableCount > 0 && {
      tone: 'warning',
      title: t('imports.notices.probableTitle', { rows: t('imports.rowCount', { count: probableCount }) }),
      message: t('imports.notices.probable'),
      action: { label: t('imports.notices.chooseProbable'), target: 'probableDuplicates' },
    },
  ];
}

function listCustomerNotices(plan: ImportPlan): (ReviewNotice | false)[] {
  const { kind, settings, warnings } = plan.table;
  const phoneCount = listCustomersGainingPhone(plan).length;
  const getRowNotice = (
    key: 'invalidPhones' | 'unknownMethods',
    rowNumbers: number[],
  ): ReviewNotice | false =>
    rowNumbers.length > 0 && {
      tone: 'info',
      message: t(`imports.notices.${key}`, { rows: formatRowNumbers(rowNumbers) }),
    };
  return [
    kind === 'Sales' &&
      settings.columnMap.phone === undefined && { tone: 'info', message: t('imports.notices.noPhones') },
    getRowNotice('invalidPhones', warnings.invalidPhoneRowNumbers),
    getRowNotice('unknownMethods', warnings.unknownMethodRowNumbers),
    phoneCount > 0 && { tone: 'success', message: t('imports.notices.addedPhones', { count: phoneCount }) },
  ];
}

function listNotices(review: ImportReview): ReviewNotice[] {
  const { plan, settings, importableSheetIndexes } = review;
  const notices: (ReviewNotice | false)[] = [
    importableSheetIndexes.some((index) => index !== settings.sheetIndex) && {
      tone: 'info',
      message: t('imports.notices.otherSheets', {
        name: isolateUserText(getSheetName(review, settings.sheetIndex)),
      }),
      action: { label: t('imports.notices.changeSheet'), target: 'sheet' },
    },
    ...(plan.ok
      ? [getDateNotice(plan.value.table), ...listRowNotices(plan.value), ...listCustomerNotices(plan.value)]
      : []),
  ];
  return notices.filter((notice) => notice !== false);
}

interface ReviewNoticesProps {
  review: ImportReview;
  onOpenSheet: (name: ReviewSheetName) => void;
  onChangeSettings: (changes: Partial<ImportSettings>) => unknown;
}

/** Each assumption that the import makes and each thing that it leaves out, with a way to change it. */
export function ReviewNotices({ review, onOpenSheet, onChangeSettings }: ReviewNoticesProps): ReactNode {
  const notices = useMemo(() => listNotices(review), [review]);
  return notices.map(({ action, ...notice }) => (
    <Notice key={notice.message} {...notice}>
      {action && (
        <Button
          isCompact
          variant="outlined"
          label={action.label}
          onPress={() =>
            typeof action.target === 'string' ? onOpenSheet(action.target) : onChangeSettings(action.target)
          }
        />
      )}
    </Notice>
  ));
}
