import { memoize } from '../../collections';
import { forEachYielding, type Yielder } from '../../iteration';
import type { ImportKind } from '../../ledger/records';
import { normalizeName } from '../../names/normalizeName';
import { createAmountTokenizer, type AmountToken } from '../cells/amounts';
import type { Currency } from '../cells/currency';
import { hasReading, readDateCell, removeTime, type DateReadings } from '../cells/dates';
import { joinTexts, readText } from '../cells/texts';
import { getAmountColumn, getNameColumn, type ColumnMap, type TableLayout } from '../layout/fields';
import { countHeaderRoles, hasDataCell, listHeaderLabels } from '../layout/header';
import { matchHeader } from '../layout/headerWords';
import {
  findHeaderCurrency,
  findLabelledCurrency,
  findMentionedCurrency,
  findTableCurrency,
  listTitleRows,
} from '../layout/titles';
import {
  getCell,
  getCellText,
  isBlankCell,
  listRowTexts,
  type Cell,
  type Row,
  type Sheet,
} from '../workbook';
import { joinDescriptionLines, type DescriptionLines } from './descriptionLines';
import { createRowFormatter } from './formattedAmounts';
import { createMergedCellFiller } from './mergedCells';
import { isFooterText, isSummaryText } from './rowWords';

/** A row of the table that holds a date or an amount, with the other lines of its description joined. */
export interface Entry {
  rowNumber: number;
  row: Row;
  name: string;
  /** True if an adjacent description line can belong to this entry or to its neighbor. */
  hasAmbiguousName: boolean;
  dateCell: Cell;
  dateReadings: DateReadings;
  amount: AmountToken;
  debit: AmountToken;
  /** The account's currency at this row. The row's own cells can still state another. */
  isForeignAccount: boolean;
  /** Set if the row's position in the table already rules it out. */
  defect: 'summary_row' | 'other_table' | 'reversed_columns' | null;
}

export interface EntryOptions {
  kind: ImportKind;
  isDate1904: boolean;
  fillsBlankDates: boolean;
  /** `normalizeName`, cached. */
  normalize: (text: string) => string;
}

/** A name this short is a dash or two. */
const PLACEHOLDER_LENGTH = 2;

/** A statement can have both a payer column and a description, and a sales sheet a family name column. */
function readName(row: Row, columnMap: ColumnMap): string {
  const name = readText(getCell(row, getNameColumn(columnMap)));
  if (columnMap.familyName !== undefined) return joinTexts(name, ' ', readText(row[columnMap.familyName]));
  if (columnMap.payerName === undefined) return name;
  const payerName = readText(row[columnMap.payerName]);
  return name.includes(payerName) ? name : joinTexts(payerName, ' - ', name);
}

function isNonzeroNumber(token: AmountToken): boolean {
  return typeof token === 'object' ? /[1-9]/.test(token.digits) : typeof token === 'number' && token !== 0;
}

function isSummaryRow(row: Row): boolean {
  return listRowTexts(row).some((text) => isSummaryText(normalizeName(text)));
}

/** Walks a table from top to bottom, telling transactions from the rows between them. */
class EntryCollector {
  readonly entries: Entry[] = [];
  readonly lineGroups: DescriptionLines[] = [];
  /** The description lines since the last entry. */
  private openLines: DescriptionLines | null = null;
  /** The entry that a wrapped line would continue. */
  private openEntry: Entry | null = null;
  private isForeignAccount: boolean;
  private isOtherTable = false;
  private lastDateCell: Cell;
  private readonly headerLabels: string[];
  /** A statement laid out for printing repeats its titles on each page. */
  private readonly titleTexts: Set<string>;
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
    this.titleTexts = new Set(
      listTitleRows(sheet, layout.headerRowIndex).map((row) => listRowTexts(row).join(' ')),
    );
    this.readDate = memoize((cell: Cell) => readDateCell(cell, options.isDate1904));
    this.fillMergedCells = createMergedCellFiller(sheet, layout.columnMap);
  }

  addRow(ownRow: Row, rowIndex: number): void {
    const { columnMap } = this.layout;
    const amount = this.tokenizeAmount(getCell(ownRow, getAmountColumn(columnMap)));
    const debit = this.tokenizeAmount(getCell(ownRow, columnMap.debit));
    const hasNumber = isNonzeroNumber(amount) || isNonzeroNumber(debit);
    const row = hasNumber || amount === 'invalid' ? this.fillMergedCells(ownRow, rowIndex) : ownRow;
    const ownDateCell = removeTime(getCell(row, columnMap.date));
    const takesDateAbove = this.options.fillsBlankDates && hasNumber && isBlankCell(ownDateCell);
    const dateCell = takesDateAbove ? this.lastDateCell : ownDateCell;
    const dateReadings = this.readDate(dateCell);
    const hasDate = hasReading(dateReadings);
    const name = readName(row, columnMap);
    if (hasDate || (hasNumber && !isBlankCell(dateCell))) this.lastDateCell = dateCell;
    const isTransaction = hasNumber || (hasDate && (name !== '' || amount === 'invalid'));
    if (!isTransaction && this.readInterveningRow(ownRow, name, amount)) return;

    const hasOwnDateAndName = hasDate && !takesDateAbove && name.length > PLACEHOLDER_LENGTH;
    const isSummary = hasOwnDateAndName ? isSummaryText(this.options.normalize(name)) : isSummaryRow(row);
    const entry: Entry = {
      rowNumber: rowIndex + 1,
      row,
      name,
      hasAmbiguousName: false,
      dateCell,
      dateReadings,
      amount,
      debit,
      isForeignAccount: this.isForeignAccount,
      defect: isSummary ? 'summary_row' : this.isOtherTable ? 'other_table' : null,
    };
    this.entries.push(entry);
    // A merged cell that starts in the row above has already given its text to this row.
    if (row !== ownRow && name === this.openLines?.text && readName(ownRow, columnMap) === '')
      this.openLines = null;
    this.closeLines(isSummary ? null : entry);
  }

  /** Ends the open description lines at `entry`. Null stands for a blank row, a summary or the table's end. */
  closeLines(entry: Entry | null): void {
    if (this.openLines && (this.openEntry || entry))
      this.lineGroups.push({ ...this.openLines, entryBelow: entry });
    this.openLines = null;
    this.openEntry = entry;
  }

  /** Handles a row that is not a transaction. Returns false if it must be listed as skipped. */
  private readInterveningRow(row: Row, name: string, amount: AmountToken): boolean {
    const { kind } = this.options;
    const texts = listRowTexts(row);
    if (texts.length === 0) {
      this.closeLines(null);
      return true;
    }
    const labelledCurrency = findLabelledCurrency(row);
    this.updateCurrency(labelledCurrency);
    if (labelledCurrency) return true;
    const isWrappedLine = name !== '' && isBlankCell(getCell(row, this.layout.columnMap.date));
    if (!isWrappedLine && !hasDataCell(row) && countHeaderRoles(row, kind) >= 2) {
      this.readRepeatedHeader(row);
      return true;
    }

    const text = texts.join(' ');
    if (this.titleTexts.has(text) || isFooterText(text)) return true;
    if (isSummaryRow(row)) {
      this.closeLines(null);
      return true;
    }
    if (name !== '' && (kind === 'Sales' || amount === 'invalid')) return false;
    const canNameCurrency = kind === 'Bank' && !(isWrappedLine && this.openEntry);
    const mentionedCurrency = canNameCurrency ? findMentionedCurrency(row) : null;
    this.updateCurrency(mentionedCurrency);
    if (isWrappedLine && !mentionedCurrency) {
      this.openLines ??= { text: '', entryAbove: this.openEntry, entryBelow: null };
      this.openLines.text = joinTexts(this.openLines.text, ' ', name);
    }
    return true;
  }

  private updateCurrency(currency: Currency | null): void {
    if (currency) this.isForeignAccount = currency === 'foreign';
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
    this.updateCurrency(findHeaderCurrency(row, this.layout));
  }
}

export async function collectEntries(
  sheet: Sheet,
  layout: TableLayout,
  options: EntryOptions,
  yielder: Yielder,
): Promise<Entry[]> {
  const collector = new EntryCollector(sheet, layout, options);
  const formatRow = createRowFormatter(sheet, layout.columnMap, options.isDate1904);
  await forEachYielding(sheet.rows, yielder, (row, rowIndex) => {
    if (rowIndex > layout.headerRowIndex) collector.addRow(formatRow(row, rowIndex), rowIndex);
  });
  collector.closeLines(null);
  await joinDescriptionLines(collector.lineGroups, collector.entries, yielder);
  return collector.entries;
}
