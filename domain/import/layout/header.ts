import { LIMITS } from '../../ledger/limits';
import type { ImportKind } from '../../ledger/records';

import { toPhrase } from '../../words';
import { createAmountTokenizer } from '../cells/amounts';
import { findTextDates, isDateCell } from '../cells/dates';
import { hasDigit } from '../cells/texts';
import { getCellText, type Row, type Sheet } from '../workbook';
import { matchHeader } from './headerWords';

function isDataText(text: string): boolean {
  if (!hasDigit(text)) return false;
  return (
    typeof createAmountTokenizer()(text) !== 'string' ||
    isDateCell(text, false) ||
    findTextDates(text).length > 0
  );
}

/** True if `row` holds a date or an amount, as no header does. */
export function hasDataCell(row: Row): boolean {
  return row.some((cell) => typeof cell === 'number' || (cell !== undefined && isDataText(cell)));
}

/** The number of different roles that the cells of `row` name. */
export function countHeaderRoles(row: Row, kind: ImportKind): number {
  const roles = row.map((cell) =>
    typeof cell === 'string' ? matchHeader(cell.trim(), kind)?.role : undefined,
  );
  return new Set(roles.filter(Boolean)).size;
}

/** Each column's label. In a header of two rows, the upper row labels the columns that the lower omits. */
export function listHeaderLabels(sheet: Sheet, headerRowIndex: number, kind: ImportKind): string[] {
  const row = sheet.rows[headerRowIndex] ?? [];
  const rowAbove = sheet.rows[headerRowIndex - 1] ?? [];
  const upperRow = !hasDataCell(rowAbove) && countHeaderRoles(rowAbove, kind) >= 2 ? rowAbove : [];
  const labels = Array.from(
    { length: Math.max(row.length, upperRow.length) },
    (_, columnIndex) => getCellText(row[columnIndex]) || getCellText(upperRow[columnIndex]),
  );
  while (labels.at(-1) === '') labels.pop();
  return labels;
}

/** Identifies a header whatever its letter case, punctuation and title rows. Empty if it has no text. */
export function getHeaderSignature(labels: readonly string[]): string {
  return labels.map(toPhrase).join('|').slice(0, LIMITS.headerSignatureLength);
}
