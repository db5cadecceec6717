import { memoize } from '../../collections';
import type { ImportKind } from '../../ledger/records';
import { normalizeName } from '../../names/normalizeName';
import { createAmountTokenizer, type AmountToken } from '../cells/amounts';
import { readDateCell, removeTime, type DateReadings } from '../cells/dates';
import { getAmountColumn, getNameColumn, type ColumnMap, type TableLayout } from '../layout/fields';
import { countHeaderRoles, hasDataCell, listHeaderLabels } from '../layout/header';
import { matchHeader } from '../layout/headerWords';
import { findHeaderCurrency, findStatedCurrency, findTableCurrency } from '../layout/titles';
import { visitInSlices, type Yielder } from '../slices';
import {
  getCell,
  getCellText,
  isBlankCell,
  isBlankRow,
  listRowTexts,
  type Cell,
  type Row,
  type Sheet,
} from '../workbook';
import { createMergedCellFiller } from './mergedCells';
import { isFooterText, isSummaryText } from './rowWords';

/** A row of the table that holds a date or an amount, with the wrapped lines below it joined. */
export interface Entry {
  rowNumber: number;
  row: Row;
  name: string;
  dateCell: Cell;
  dateReadings: DateReadings;
  amount: AmountToken;
  debit: AmountToken;
  /** The account's currency at this row. The row's own cells can still state another. */
  isForeignAccount: boolean;
  /** Set if the row's place in the table already rules it out. */
  defect: 'summary_row' | 'other_table' | null;
}

export interface EntryOptions {
  kind: ImportKind;
  isDate1904: boolean;
  /** `normalizeName`, cached. */
  normalize: (text: string) => string;
}

/** A statement can have both a payer column and a description. */
function readName(row: Row, columnMap: ColumnMap): string {
  const name = getCellText(getCell(row, getNameColumn(columnMap)));
  if (columnMap.payerName === undefined) return name;
  const payerName = getCellText(row[columnMap.payerName]);
  return name.includes(payerName) ? name : [payerName, name].filter(Boolean).join(' - ');
}

function isSummaryRow(row: Row): boolean {
  return listRowTexts(row).some((text) => isSummaryText(normalizeName(text)));
}

/** Walks a table from top to bottom, telling transactions from the rows between them. */
class EntryCollector {
  readonly entries: Entry[] = [];
  /** The entry that a wrapped line would continue. */
  private openEntry: Entry | null = null;
  private isForeignAccount: boolean;
  private isOtherTable = false;
  private readonly headerLabels: string[];
  private readonly tokenizeAmount = createAmountTokenizer();
  private readonly readDate: (cell: Cell) => DateReadings;
  private readonly fillMergedCells: (row: Row, rowIndex: number) => Row;

  constructor(
    sheet: Sheet,
    private readonly layout: TableLayout,
    private readonly options: EntryOptions,
  ) {
    this.isForeignAccount = findTableCurrency(sheet, layout, options.kind) === 'foreign';
    this.headerLabels = listHeaderLabels(sheet, layout.headerRowIndex, options.kind);
    this.readDate = memoize((cell: Cell) => readDateCell(cell, options.isDate1904));
    this.fillMergedCells = createMergedCellFiller(sheet, layout.columnMap);
  }

  addRow(ownRow: Row, rowIndex: number): void {
    const { columnMap } = this.layout;
    const amount = this.tokenizeAmount(getCell(ownRow, getAmountColumn(columnMap)));
    const debit = this.tokenizeAmount(getCell(ownRow, columnMap.debit));
    const hasNumber = typeof amount !== 'string' || typeof debit !== 'string';
    const row = hasNumber || amount === 'invalid' ? this.fillMergedCells(ownRow, rowIndex) : ownRow;
    const dateCell = removeTime(getCell(row, columnMap.date));
    const dateReadings = this.readDate(dateCell);
    const hasDate = dateReadings.dayFirst !== null || dateReadings.monthFirst !== null;
    const name = readName(row, columnMap);
    if (!hasDate && !hasNumber && this.readInterveningRow(ownRow, name, amount)) return;

    const isSummary =
      hasDate && name !== '' ? isSummaryText(this.options.normalize(name)) : isSummaryRow(row);
    const entry: Entry = {
      rowNumber: rowIndex + 1,
      row,
      name,
      dateCell,
      dateReadings,
      amount,
      debit,
      isForeignAccount: this.isForeignAccount,
      defect: isSummary ? 'summary_row' : this.isOtherTable ? 'other_table' : null,
    };
    this.entries.push(entry);
    this.openEntry = isSummary ? null : entry;
  }

  /** Handles a row with no date and no number. Returns false if it must be listed as skipped. */
  private readInterveningRow(row: Row, name: string, amount: AmountToken): boolean {
    if (isBlankRow(row)) {
      this.openEntry = null;
      return true;
    }
    const { kind } = this.options;
    if (!hasDataCell(row) && countHeaderRoles(row, kind) >= 2) {
      this.readRepeatedHeader(row);
      return true;
    }
    if (name !== '' && amount === 'invalid' && !isSummaryRow(row)) return false;

    const hasDateText = !isBlankCell(getCell(row, this.layout.columnMap.date));
    const isRemark = isFooterText(listRowTexts(row).join(' ')) || isSummaryRow(row);
    if (kind === 'Sales' && name !== '' && !isRemark && listRowTexts(row).length > 1) return false;
    const isWrappedLine = kind === 'Bank' && name !== '' && !hasDateText && !isRemark;
    if (isWrappedLine && this.openEntry) {
      this.openEntry.name = `${this.openEntry.name} ${name}`.trim();
      return true;
    }
    const currency = findStatedCurrency(row);
    if (currency) this.isForeignAccount = currency === 'foreign';
    if (isSummaryRow(row)) this.openEntry = null;
    return true;
  }

  /** A header that moves the date, the name or the amount starts a table that the mapping does not fit. */
  private readRepeatedHeader(row: Row): void {
    const { columnMap } = this.layout;
    const getRole = (label: string): string | undefined => matchHeader(label, this.options.kind)?.role;
    const columnIndexes = [columnMap.date, getNameColumn(columnMap), getAmountColumn(columnMap)];
    this.isOtherTable = columnIndexes.some((columnIndex = 0) => {
      const [role, expectedRole] = [getCellText(row[columnIndex]), this.headerLabels[columnIndex] ?? ''].map(
        getRole,
      );
      return role !== undefined && expectedRole !== undefined && role !== expectedRole;
    });
    const currency = findHeaderCurrency(row, this.layout);
    if (currency) this.isForeignAccount = currency === 'foreign';
  }
}

export async function collectEntries(
  sheet: Sheet,
  layout: TableLayout,
  options: EntryOptions,
  yielder: Yielder,
): Promise<Entry[]> {
  const collector = new EntryCollector(sheet, layout, options);
  await visitInSlices(sheet.rows, yielder, (row, rowIndex) => {
    if (rowIndex > layout.headerRowIndex) collector.addRow(row, rowIndex);
  });
  return collector.entries;
}
