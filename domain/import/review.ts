import { groupBy } from '../collections';
import type { Period } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { listInPeriod } from '../ledger/periods';
import type { ImportKind } from '../ledger/records';
import { listMissingFields } from './layout/fields';
import { getSheet, proposeSheetLayout } from './layout/findTable';
import { listHeaderLabels } from './layout/header';
import { matchHeader } from './layout/headerWords';
import { sampleColumns } from './layout/samples';
import type { ImportSummary } from './plan/planImport';
import { isRoutineSkip, type SkippedRow, type SkipReason } from './rows/parsedRows';
import type { ImportSettings, ImportSource } from './settings';
import type { Cell } from './workbook';

export const PREVIEW_ROW_COUNT = 20;

/** A row as the review and the result list it. `reason` is absent for a row that is imported. */
export interface ListedRow extends Omit<SkippedRow, 'reason'> {
  reason?: SkipReason;
}

export interface ColumnDescription {
  index: number;
  label: string;
  /** The first cells that are not blank. */
  samples: Cell[];
}

/** The table's first rows, imported and skipped alike. */
export function listPreviewRows({ importedRows, skippedRows }: ImportSummary): ListedRow[] {
  const rows: ListedRow[] = [
    ...importedRows.slice(0, PREVIEW_ROW_COUNT).map(({ row }) => row),
    ...skippedRows.slice(0, PREVIEW_ROW_COUNT),
  ];
  return rows.sort((first, second) => first.rowNumber - second.rowNumber).slice(0, PREVIEW_ROW_COUNT);
}

/** The reasons that need attention come first, and then the most frequent. */
export function groupSkippedRows(skippedRows: readonly SkippedRow[]): [SkipReason, SkippedRow[]][] {
  return [...groupBy(skippedRows, ({ reason }) => reason)].sort(
    ([firstReason, firstRows], [secondReason, secondRows]) =>
      Number(isRoutineSkip(firstReason)) - Number(isRoutineSkip(secondReason)) ||
      secondRows.length - firstRows.length,
  );
}

/** The columns that have a header or a value, for the merchant to choose from. */
export function describeColumns(
  { workbook, kind }: ImportSource,
  settings: ImportSettings,
): ColumnDescription[] {
  const sheet = getSheet(workbook, settings.sheetIndex);
  return sampleColumns(sheet, settings.headerRowIndex, kind)
    .map(({ index, label, cells }) => ({ index, label, samples: cells.slice(0, 2) }))
    .filter(({ label, samples }) => label !== '' || samples.length > 0);
}

export function getOtherKind(kind: ImportKind): ImportKind {
  return kind === 'Bank' ? 'Sales' : 'Bank';
}

/** A sales sheet imported as a statement would mark every sale in it as paid, so the review asks. */
export function isLikelyOtherKind(
  source: ImportSource,
  { sheetIndex, headerRowIndex, columnMap }: ImportSettings,
): boolean {
  const kind = getOtherKind(source.kind);
  const otherMap = proposeSheetLayout(
    { ...source, kind, rememberedBatches: new Map() },
    sheetIndex,
  ).columnMap;
  if (listMissingFields(kind, otherMap).length > 0) return false;
  if (listMissingFields(source.kind, columnMap).length > 0) return true;
  const [bankMap, salesMap] = kind === 'Bank' ? [otherMap, columnMap] : [columnMap, otherMap];
  const hasBankColumns = [bankMap.credit, bankMap.debit, bankMap.direction].some(
    (index) => index !== undefined,
  );
  if (kind === 'Bank') return hasBankColumns;
  const labels = listHeaderLabels(getSheet(source.workbook, sheetIndex), headerRowIndex, 'Bank');
  // A statement's own terms, such as «المرسل» and «البيان», have the first rank. «الاسم» does not.
  const namesPayer = matchHeader(labels[salesMap.customerName ?? -1] ?? '', 'Bank')?.rank === 0;
  return !hasBankColumns && bankMap.balance === undefined && !namesPayer;
}

export function hasRecordsInPeriod(ledger: Ledger, kind: ImportKind, period: Period): boolean {
  return (
    (kind === 'Bank' ? listInPeriod(ledger.bankLines, period) : listInPeriod(ledger.sales, period)).length > 0
  );
}

/** A merchant with no sales starts with those. After that, the usual import is a statement. */
export function getDefaultKind(ledger: Ledger): ImportKind {
  return ledger.sales.stored.some(({ deleted }) => !deleted) ? 'Bank' : 'Sales';
}
