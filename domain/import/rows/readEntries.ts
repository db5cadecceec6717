import { memoize } from '../../collections';
import type { Period } from '../../dates';
import { forEachYielding, type Yielder } from '../../iteration';
import type { Agorot, CalendarDate } from '../../ledger/records';
import { readAmount, UNDECIDED_STYLE, type DecimalStyle } from '../cells/amounts';
import { readCurrencyCell } from '../cells/currency';
import { getAmountColumn, type TableLayout } from '../layout/fields';
import { getCell, getCellText, isBlankCell, isBlankRow, type Cell, type Sheet } from '../workbook';
import type { Entry } from './collectEntries';
import { readEntryDate, type DateFormat } from './columnFormats';
import type { SkippedRow, SkipReason } from './parsedRows';
import type { RowReader } from './rowReaders';

export interface EntryFormat {
  sheet: Sheet;
  layout: TableLayout;
  dateFormat: DateFormat;
  decimalStyle: DecimalStyle;
}

export interface ReadRows<Row> {
  rows: Row[];
  skippedRows: SkippedRow[];
  /** The first and last date of the table's transactions, debits included. */
  period: Period | null;
}

/** Returns a test for rows of separated text that have more cells than the header, as `1,250` unquoted makes. */
function createShiftedRowTest(
  entries: readonly Entry[],
  { sheet, layout }: EntryFormat,
): (entry: Entry) => boolean {
  const cellCount = sheet.rows[layout.headerRowIndex]?.length;
  if (!sheet.isDelimited || cellCount === undefined) return () => false;
  const hasTrailingSeparators = entries.every(({ row, defect }) => defect || row.length > cellCount);
  return ({ row }) => row.length > cellCount && !(hasTrailingSeparators && isBlankRow(row.slice(cellCount)));
}

/** Returns a test of an entry's currency. A statement nearer to the amount outranks a more general one. */
function createForeignTest({ columnMap }: TableLayout): (entry: Entry) => boolean {
  const readCurrency = memoize((cell: Cell) => readCurrencyCell(getCellText(cell)));
  return ({ row, amount, isForeignAccount }) => {
    const amountCurrency = typeof amount === 'object' ? amount.currency : null;
    const currency = amountCurrency ?? readCurrency(getCell(row, columnMap.currency));
    return currency ? currency === 'foreign' : isForeignAccount;
  };
}

function explainMissingAmount(entry: Entry, amount: ReturnType<typeof readAmount>): SkipReason {
  if (amount === 'invalid') return 'invalid_amount';
  if (amount === 'ambiguous') return 'ambiguous_amount';
  if (entry.debit !== 'empty' && readAmount(entry.debit, UNDECIDED_STYLE) !== 0) return 'debit';
  return amount === 'empty' ? 'missing_amount' : 'zero_amount';
}

function describeSkippedRow(entry: Entry, reason: SkipReason, format: EntryFormat): SkippedRow {
  const amount = readAmount(entry.amount, format.decimalStyle);
  const debit = readAmount(entry.debit, format.decimalStyle);
  const isParsed = reason !== 'foreign_currency' && reason !== 'extra_cells';
  const parsedAmount: Agorot | string =
    (reason === 'debit' || reason === 'reversed_columns') && !(typeof amount === 'number' && amount)
      ? debit
      : amount;
  const date = readEntryDate(entry, format.dateFormat);
  return {
    rowNumber: entry.rowNumber,
    reason,
    name: entry.name,
    amount:
      isParsed && typeof parsedAmount === 'number'
        ? parsedAmount
        : getCellText(getCell(entry.row, getAmountColumn(format.layout.columnMap))),
    date,
    dateText: date ? undefined : getCellText(entry.dateCell),
  };
}

/** Makes each entry either a row to import or a skipped row with its reason. */
export async function readEntries<Row extends object>(
  entries: readonly Entry[],
  format: EntryFormat,
  readRow: RowReader<Row>,
  yielder: Yielder,
): Promise<ReadRows<Row>> {
  const isShifted = createShiftedRowTest(entries, format);
  const isForeign = createForeignTest(format.layout);
  const readEntry = (entry: Entry, date: CalendarDate | null): Row | SkipReason => {
    if (entry.defect) return entry.defect;
    if (isShifted(entry)) return 'extra_cells';
    const amount = readAmount(entry.amount, format.decimalStyle);
    const hasAmount = amount !== 'empty' && amount !== 0;
    if (hasAmount && isForeign(entry)) return 'foreign_currency';
    if (typeof amount !== 'number' || amount === 0) return explainMissingAmount(entry, amount);
    if (date === null) return isBlankCell(entry.dateCell) ? 'missing_date' : 'invalid_date';
    return readRow(entry, date, amount);
  };

  const result: ReadRows<Row> = { rows: [], skippedRows: [], period: null };
  await forEachYielding(entries, yielder, (entry) => {
    const date = readEntryDate(entry, format.dateFormat);
    const outcome = readEntry(entry, date);
    if (typeof outcome === 'string') result.skippedRows.push(describeSkippedRow(entry, outcome, format));
    else result.rows.push(outcome);

    if (date === null || entry.defect || outcome === 'missing_amount' || outcome === 'foreign_currency')
      return;
    result.period ??= { startDate: date, endDate: date };
    if (date < result.period.startDate) result.period.startDate = date;
    if (date > result.period.endDate) result.period.endDate = date;
  });
  return result;
}
