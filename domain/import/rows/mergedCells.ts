import type { ColumnMap, ImportField } from '../layout/fields';
import { isBlankCell, type MergedRange, type Row, type Sheet } from '../workbook';

/** A merged amount is one amount, so it is not repeated for each of its rows. */
const UNSHARED_FIELDS: readonly string[] = ['credit', 'debit', 'amount', 'balance'] satisfies ImportField[];

/**
 * Returns a function that gives a row the value of each merged range that covers it from above.
 * Call it with ascending row indexes.
 */
export function createMergedCellFiller(
  sheet: Sheet,
  columnMap: ColumnMap,
): (row: Row, rowIndex: number) => Row {
  const sharedColumns = Object.entries(columnMap)
    .filter(([field]) => !UNSHARED_FIELDS.includes(field))
    .map(([, columnIndex]) => columnIndex);
  const upcomingRanges = sheet.mergedRanges
    .filter((range) => range.endRow > range.startRow && sharedColumns.includes(range.startColumn))
    .sort((first, second) => second.startRow - first.startRow);
  if (upcomingRanges.length === 0) return (row) => row;

  const rangeByColumn = new Map<number, MergedRange>();
  return (row, rowIndex) => {
    for (
      let range = upcomingRanges.at(-1);
      range && range.startRow < rowIndex;
      range = upcomingRanges.at(-1)
    ) {
      rangeByColumn.set(range.startColumn, range);
      upcomingRanges.pop();
    }
    const filledRow = [...row];
    rangeByColumn.forEach(({ startRow, endRow }, columnIndex) => {
      if (endRow >= rowIndex && isBlankCell(row[columnIndex])) {
        filledRow[columnIndex] = sheet.rows[startRow]?.[columnIndex];
      }
    });
    return filledRow;
  };
}
