import type { ImportBatch, ImportKind } from '../../ledger/records';
import { isDateCell } from '../cells/dates';
import { isBlankRow, listRowTexts, type Cell, type Sheet, type Workbook } from '../workbook';
import { FIELDS_BY_KIND, listMissingFields, type TableLayout } from './fields';
import { countHeaderRoles, getHeaderSignature, hasDataCell, listHeaderLabels } from './header';
import { proposeColumns } from './proposeColumns';
import { sampleDataRows } from './samples';
import { findTableCurrency } from './titles';

/** How many rows of a sheet, not counting blank ones, can precede its header. */
const HEADER_SEARCH_ROW_COUNT = 100;
const MAXIMUM_CANDIDATE_COUNT = 12;

export interface TableSource {
  workbook: Workbook;
  kind: ImportKind;
  /** The latest earlier import of this kind for each header signature. */
  rememberedBatches: ReadonlyMap<string, ImportBatch>;
}

export function getSheet(workbook: Workbook, sheetIndex: number): Sheet {
  const sheet = workbook.sheets[sheetIndex];
  if (!sheet) throw new RangeError(`sheetIndex ${sheetIndex} is not below ${workbook.sheets.length}`);
  return sheet;
}

export function findRememberedBatch(
  { workbook, kind, rememberedBatches }: TableSource,
  sheetIndex: number,
  headerRowIndex: number,
): ImportBatch | undefined {
  if (rememberedBatches.size === 0) return undefined;
  const labels = listHeaderLabels(getSheet(workbook, sheetIndex), headerRowIndex, kind);
  return labels.length > 0 ? rememberedBatches.get(getHeaderSignature(labels)) : undefined;
}

/** The layout for a given header row: the mapping remembered for that header, or else a proposed one. */
export function proposeLayoutAt(
  source: TableSource,
  sheetIndex: number,
  headerRowIndex: number,
): TableLayout {
  const { workbook, kind } = source;
  const columnMap =
    findRememberedBatch(source, sheetIndex, headerRowIndex)?.columnMap ??
    proposeColumns(getSheet(workbook, sheetIndex), headerRowIndex, kind, workbook.isDate1904);
  return { sheetIndex, headerRowIndex, columnMap };
}

/** The indexes of the rows that can be a header. */
export function listLeadingRowIndexes(sheet: Sheet): number[] {
  const rowIndexes: number[] = [];
  for (let index = 0; index < sheet.rows.length && rowIndexes.length < HEADER_SEARCH_ROW_COUNT; index++) {
    if (!isBlankRow(sheet.rows[index] ?? [])) rowIndexes.push(index);
  }
  return rowIndexes;
}

/** For a header in unknown words: the nearest row without data above the first row that looks like a transaction. */
function findHeaderByCells(sheet: Sheet, rowIndexes: number[], isDate1904: boolean): number {
  const isDate = (cell: Cell): boolean => isDateCell(cell, isDate1904);
  const position = rowIndexes.findIndex((rowIndex) => {
    const row = sheet.rows[rowIndex] ?? [];
    return (
      listRowTexts(row).length >= 3 && row.some(isDate) && hasDataCell(row.filter((cell) => !isDate(cell)))
    );
  });
  if (position < 0) return rowIndexes[0] ?? -1;
  return (
    rowIndexes
      .slice(0, position)
      .reverse()
      .find((rowIndex) => !hasDataCell(sheet.rows[rowIndex] ?? [])) ?? -1
  );
}

function isComplete(kind: ImportKind, { columnMap }: TableLayout): boolean {
  return listMissingFields(kind, columnMap).length === 0;
}

/** Any required field outweighs all the optional ones. */
function scoreLayout(kind: ImportKind, { columnMap }: TableLayout): number {
  return (
    Object.keys(columnMap).length - FIELDS_BY_KIND[kind].length * listMissingFields(kind, columnMap).length
  );
}

/**
 * The first header that names every required field, or else the one that names the most. A later
 * header replaces it only as its second row, or below a summary of one row.
 */
export function proposeSheetLayout(source: TableSource, sheetIndex: number): TableLayout {
  const { workbook, kind } = source;
  const sheet = getSheet(workbook, sheetIndex);
  const rowIndexes = listLeadingRowIndexes(sheet);

  let bestLayout: TableLayout | undefined;
  let dataRowCount = 0;
  let candidateCount = 0;
  for (const rowIndex of rowIndexes) {
    const row = sheet.rows[rowIndex] ?? [];
    if (hasDataCell(row)) {
      dataRowCount += 1;
      if (bestLayout && dataRowCount > 1 && isComplete(kind, bestLayout)) break;
    } else if (countHeaderRoles(row, kind) >= 2 || findRememberedBatch(source, sheetIndex, rowIndex)) {
      const layout = proposeLayoutAt(source, sheetIndex, rowIndex);
      const gain = bestLayout ? scoreLayout(kind, layout) - scoreLayout(kind, bestLayout) : 1;
      if (gain > 0 || (gain === 0 && dataRowCount === 0)) [bestLayout, dataRowCount] = [layout, 0];
      if (++candidateCount === MAXIMUM_CANDIDATE_COUNT) break;
    }
  }
  if (bestLayout && isComplete(kind, bestLayout)) return bestLayout;
  const layoutByCells = proposeLayoutAt(
    source,
    sheetIndex,
    findHeaderByCells(sheet, rowIndexes, workbook.isDate1904),
  );
  return bestLayout && scoreLayout(kind, bestLayout) > scoreLayout(kind, layoutByCells)
    ? bestLayout
    : layoutByCells;
}

export function hasImportableTable({ workbook, kind }: TableSource, layout: TableLayout): boolean {
  const sheet = getSheet(workbook, layout.sheetIndex);
  return isComplete(kind, layout) && sampleDataRows(sheet, layout.headerRowIndex).length > 0;
}

/** Prefers an importable table, then a visible sheet, then shekels, then the sheet with the most rows. */
export function chooseLayout(source: TableSource, layouts: readonly TableLayout[]): TableLayout | undefined {
  const scoredLayouts = layouts.map((layout) => {
    const sheet = getSheet(source.workbook, layout.sheetIndex);
    const preferences = [
      hasImportableTable(source, layout),
      !sheet.isHidden,
      findTableCurrency(sheet, layout, source.kind) !== 'foreign',
    ];
    const score = preferences.reduce((sum, isMet) => 2 * sum + Number(isMet), 0);
    return { layout, score, rowCount: sheet.rows.length - layout.headerRowIndex };
  });
  return scoredLayouts.sort(
    (first, second) => second.score - first.score || second.rowCount - first.rowCount,
  )[0]?.layout;
}
