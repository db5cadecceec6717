import { removeUnstorableCharacters } from '../text';

/** Text exactly as the file has it, a number (dates included), or nothing. */
export type Cell = string | number | undefined;

export type Row = readonly Cell[];

/** Zero-based and inclusive. */
export interface MergedRange {
  startRow: number;
  endRow: number;
  startColumn: number;
  endColumn: number;
}

export interface Sheet {
  name: string;
  isHidden: boolean;
  /** Read from separated text, where a stray separator shifts the rest of a row. */
  isDelimited: boolean;
  /** Index 0 is the sheet's row 1, and index 0 of a row is column A. */
  rows: readonly Row[];
  mergedRanges: readonly MergedRange[];
  /** The Excel formats of numeric cells, other than General, by column index and then row index. */
  numberFormats?: readonly (readonly (string | undefined)[] | undefined)[];
}

export interface Workbook {
  sheets: readonly Sheet[];
  /** Serial dates count from 1904, as in workbooks from old versions of Excel for Mac. */
  isDate1904: boolean;
}

/** Spaces, control characters, and bidirectional and zero-width marks only. */
const BLANK_TEXT = /^[\s\u0000-\u001f\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]*$/;

export function isBlankCell(cell: Cell): boolean {
  return cell === undefined || (typeof cell === 'string' && BLANK_TEXT.test(cell));
}

export function isBlankRow(row: Row): boolean {
  return row.every(isBlankCell);
}

export function getCellText(cell: Cell): string {
  if (typeof cell !== 'string') return cell === undefined ? '' : String(cell);
  if (BLANK_TEXT.test(cell)) return '';
  return removeUnstorableCharacters(cell).trim();
}

/** The cell of an optional column. */
export function getCell(row: Row, columnIndex: number | undefined): Cell {
  return columnIndex === undefined ? undefined : row[columnIndex];
}

/** The texts of the cells that are not blank. */
export function listRowTexts(row: Row): string[] {
  return row.map(getCellText).filter((text) => text !== '');
}
