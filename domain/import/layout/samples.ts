import type { ImportKind } from '../../ledger/records';
import { hasDigit } from '../cells/texts';
import { isBlankCell, type Cell, type Row, type Sheet } from '../workbook';
import { listHeaderLabels } from './header';

const SAMPLE_ROW_COUNT = 40;

export interface ColumnSample {
  index: number;
  label: string;
  /** The cells of `sampleDataRows` that are not blank. */
  cells: Cell[];
}

/** The first rows below the header that hold a date or a number. */
export function sampleDataRows(sheet: Sheet, headerRowIndex: number): Row[] {
  return sheet.rows
    .slice(headerRowIndex + 1, headerRowIndex + 1 + 5 * SAMPLE_ROW_COUNT)
    .filter((row) => hasDigit(row.join()))
    .slice(0, SAMPLE_ROW_COUNT);
}

export function sampleColumns(sheet: Sheet, headerRowIndex: number, kind: ImportKind): ColumnSample[] {
  const labels = listHeaderLabels(sheet, headerRowIndex, kind);
  const rows = sampleDataRows(sheet, headerRowIndex);
  const columnCount = Math.max(labels.length, ...rows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    label: labels[index] ?? '',
    cells: rows.map((row) => row[index]).filter((cell) => !isBlankCell(cell)),
  }));
}
