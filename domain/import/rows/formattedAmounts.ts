import { createAmountFormatter } from '../cells/numberFormats';
import { AMOUNT_FIELDS, type ColumnMap } from '../layout/fields';
import type { Row, Sheet } from '../workbook';

/** Returns a function that applies the number formats of a row's amount cells. Other cells stay as stored. */
export function createRowFormatter(
  { numberFormats }: Sheet,
  columnMap: ColumnMap,
  isDate1904: boolean,
): (row: Row, rowIndex: number) => Row {
  const formatAmount = createAmountFormatter(isDate1904);
  const amountColumns = AMOUNT_FIELDS.flatMap((field) => columnMap[field] ?? []);
  return (storedRow, rowIndex) => {
    let row = storedRow;
    for (const columnIndex of amountColumns) {
      const value = row[columnIndex];
      const format = numberFormats?.[columnIndex]?.[rowIndex];
      if (typeof value !== 'number' || format === undefined) continue;
      const formattedCell = formatAmount(value, format);
      if (formattedCell !== value)
        row = row.map((cell, index) => (index === columnIndex ? formattedCell : cell));
    }
    return row;
  };
}
