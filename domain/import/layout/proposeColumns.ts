import type { ImportKind } from '../../ledger/records';
import { parsePhone } from '../../phones';
import { createAmountTokenizer, readAmount, UNDECIDED_STYLE, type AmountToken } from '../cells/amounts';
import { findCurrency } from '../cells/currency';
import { isDateCell } from '../cells/dates';
import { findDirectionMark } from '../cells/direction';
import { hasDigit } from '../cells/texts';
import { findPaymentMethod } from '../rows/rowWords';
import { getCellText, type Cell, type Sheet } from '../workbook';
import { AMOUNT_FIELDS, FIELDS_BY_KIND, getNameColumn, type ColumnMap, type ImportField } from './fields';
import { matchHeader, PRICE_RANK, type HeaderMatch } from './headerWords';
import { sampleColumns, type ColumnSample } from './samples';

const TEXT_FIELDS: readonly ImportField[] = ['payerName', 'customerName'];
/** «الاسم» outranks «كود الزبون». Among dates and phones, unknown words only decide a tie. */
const UNKNOWN_WORD_PENALTIES: Partial<Record<ImportField, number>> = {
  customerName: 2,
  date: 0.5,
  phone: 0.5,
};

const LETTERS = /[a-z\u05d0-\u05ea\u0621-\u064a\ufb50-\ufefc]{2}/i;

interface Column extends ColumnSample {
  header: HeaderMatch | null;
}

interface CellReaders {
  isDate: (cell: Cell) => boolean;
  tokenizeAmount: (cell: Cell) => AmountToken;
}

function getShare(cells: readonly Cell[], isOfType: (cell: Cell) => boolean): number {
  return cells.length === 0 ? 0 : cells.filter(isOfType).length / cells.length;
}

function isText(cell: Cell): boolean {
  return typeof cell === 'string' && LETTERS.test(cell);
}

function isDirection(cell: Cell): boolean {
  return typeof cell === 'string' && !hasDigit(cell) && findDirectionMark(cell) !== null;
}

function isMethod(cell: Cell): boolean {
  return findPaymentMethod(getCellText(cell)) !== null;
}

/** False if the cells contradict the header. The share is low because footers and typing errors count. */
function canHoldField({ cells }: Column, field: ImportField, readers: CellReaders): boolean {
  if (cells.length === 0) return field !== 'direction';
  if (field === 'date') return getShare(cells, readers.isDate) >= 0.25;
  if (field === 'direction') return getShare(cells, isDirection) > 0;
  if (TEXT_FIELDS.includes(field)) return getShare(cells, isText) >= 0.25;
  if (field === 'documentType') return getShare(cells, isMethod) < 0.75;
  if (field === 'method') return getShare(cells, isText) > 0;
  if (!AMOUNT_FIELDS.includes(field)) return true;
  return getShare(cells, (cell) => readers.tokenizeAmount(cell) !== 'invalid' && !isDirection(cell)) >= 0.25;
}

/** Lower is better: a filled column, then one in shekels, then the header's own rank. */
function rankColumn({ cells, label, header }: Column, field: ImportField): number {
  const isForeign = AMOUNT_FIELDS.includes(field) && findCurrency(label) === 'foreign';
  const isEmpty = field === 'payerText' ? !cells.some(isText) : cells.length === 0 && field !== 'credit';
  const unknownWordPenalty = header?.hasUnknownWords ? (UNKNOWN_WORD_PENALTIES[field] ?? 0) : 0;
  return (isForeign ? 100 : 0) + (isEmpty ? 10 : 0) + (header?.rank ?? 0) + unknownWordPenalty;
}

/** True if each cell of `column`, but for a footer, exceeds the one above it by the cell of `amounts` beside it. */
function isRunningTotal(column: Column, amounts: Column, { tokenizeAmount }: CellReaders): boolean {
  const [totals = [], values = []] = [column, amounts].map(({ cells }) =>
    cells.map((cell) => Number(readAmount(tokenizeAmount(cell), UNDECIDED_STYLE))),
  );
  const stepCount = totals.filter(
    (total, index) => total - (totals[index - 1] ?? NaN) === values[index],
  ).length;
  return stepCount >= Math.max(2, totals.length - 2);
}

/** The best of a field's `candidates`. Undefined if only the merchant can tell which of two holds the money. */
function chooseColumn(candidates: Column[], field: ImportField, readers: CellReaders): Column | undefined {
  const [best, runnerUp] = candidates;
  if (!best || !runnerUp || (field !== 'amount' && field !== 'credit')) return best;
  if (isRunningTotal(best, runnerUp, readers)) return runnerUp;
  const isDoubtful = field === 'amount' && best.header?.hasUnknownWords && runnerUp.cells.length > 0;
  return isDoubtful || rankColumn(best, field) === rankColumn(runnerUp, field) ? undefined : best;
}

function removeMisleadingColumns(columnMap: ColumnMap, columns: Column[]): void {
  if (columnMap.credit !== undefined) {
    delete columnMap.amount;
    delete columnMap.direction;
  }
  const countValues = (index = -1): number => new Set(columns[index]?.cells).size;
  // One name beside different descriptions is the account holder's.
  const isHolder =
    columns[columnMap.payerName ?? -1]?.header?.rank !== 0 && countValues(columnMap.payerName) === 1;
  if (isHolder && countValues(columnMap.payerText) > 1) delete columnMap.payerName;
  // A price beside quantities may or may not include them, which only the merchant knows.
  const hasQuantities = columns.some(
    ({ header, cells }) => header?.role === 'quantity' && cells.some((cell) => Number(cell) !== 1),
  );
  if (hasQuantities && columns[columnMap.amount ?? -1]?.header?.rank === PRICE_RANK) delete columnMap.amount;
}

function findOnlyColumn(columns: Column[], isOfType: (cell: Cell) => boolean): number | undefined {
  const matches = columns.filter(({ cells }) => getShare(cells, isOfType) >= 0.75);
  return matches.length === 1 ? matches[0]?.index : undefined;
}

/**
 * Maps what the header leaves open, where only one column fits. The amount is never guessed, since
 * debits, credits and balances look alike.
 */
function completeFromCells(
  columnMap: ColumnMap,
  columns: Column[],
  kind: ImportKind,
  readers: CellReaders,
): void {
  const assign = (field: ImportField, candidates: Column[], isOfType: (cell: Cell) => boolean): void => {
    const unmapped = candidates.filter(({ index }) => !Object.values(columnMap).includes(index));
    const columnIndex = columnMap[field] ?? findOnlyColumn(unmapped, isOfType);
    if (columnIndex !== undefined) columnMap[field] = columnIndex;
  };
  const unnamedColumns = columns.filter(({ header }) => header === null);
  assign('date', unnamedColumns, readers.isDate);
  assign(
    'currency',
    unnamedColumns,
    (cell) => /^\D{1,6}$/.test(getCellText(cell)) && !!findCurrency(String(cell)),
  );
  if (kind === 'Bank' && columnMap.amount !== undefined) assign('direction', columns, isDirection);
  if (kind === 'Sales') {
    assign('phone', unnamedColumns, (cell) => parsePhone(getCellText(cell)).ok);
    assign(
      'method',
      columns.filter(({ header }) => !header || header.role === 'documentType'),
      isMethod,
    );
  }
  if (getNameColumn(columnMap) !== undefined) return;
  if (kind === 'Sales') assign('customerName', unnamedColumns, isText);
  else
    assign(
      'payerText',
      columns.filter(({ header }) => !header || header.role === 'direction'),
      isText,
    );
}

/** Proposes a mapping from the header's words, checked against the cells below it. */
export function proposeColumns(
  sheet: Sheet,
  headerRowIndex: number,
  kind: ImportKind,
  isDate1904: boolean,
): ColumnMap {
  const columns = sampleColumns(sheet, headerRowIndex, kind).map((column): Column => ({
    ...column,
    header: matchHeader(column.label, kind),
  }));
  const readers: CellReaders = {
    isDate: (cell) => isDateCell(cell, isDate1904),
    tokenizeAmount: createAmountTokenizer(),
  };

  const columnMap: ColumnMap = {};
  for (const field of FIELDS_BY_KIND[kind]) {
    const candidates = columns
      .filter((column) => column.header?.role === field && canHoldField(column, field, readers))
      .sort((first, second) => rankColumn(first, field) - rankColumn(second, field));
    const best = chooseColumn(candidates, field, readers);
    if (!best) continue;
    columnMap[field] = best.index;
    // Either of two description columns may hold the payer. A column of payer names replaces this.
    const [, runnerUp] = candidates;
    if (field === 'payerText' && runnerUp && rankColumn(runnerUp, field) === 0)
      columnMap.payerName = runnerUp.index;
  }
  removeMisleadingColumns(columnMap, columns);
  completeFromCells(columnMap, columns, kind, readers);
  return columnMap;
}
