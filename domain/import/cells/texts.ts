import { LIMITS } from '../../ledger/limits';
import { foldText } from '../../names/normalizeName';
import { removeInvisibleMarks, truncateText } from '../../text';
import { getCellText, type Cell } from '../workbook';

/** Excel keeps 15 digits of a number. */
const MAXIMUM_EXACT_NUMBER = 1e15;
/** A placeholder, or a long number that Excel has rounded to `1.23457E+19`. */
const ABSENT_REFERENCE = /^(?:[-–_.0]*|n\/a|null|\d[.,]\d+e\+\d+)$/i;
const PLAIN_REFERENCE = /^[A-Za-z1-9][\w-]*$/;

export function readText(cell: Cell): string {
  return truncateText(getCellText(cell), LIMITS.payerTextLength);
}

export function joinTexts(first: string, separator: string, second: string): string {
  return readText(first === '' || second === '' ? first + second : first + separator + second);
}

export function readOptionalText(cell: Cell, maximumLength: number): string | null {
  return cell === undefined ? null : truncateText(getCellText(cell), maximumLength) || null;
}

/** Null if the cell is a placeholder, or a number whose digits Excel has lost. */
export function readReference(cell: Cell): string | null {
  if (cell === undefined || (typeof cell === 'number' && cell >= MAXIMUM_EXACT_NUMBER)) return null;
  const rawText = String(cell);
  const text = PLAIN_REFERENCE.test(rawText)
    ? rawText
    : removeInvisibleMarks(getCellText(cell)).trim().replace(/^'/, '');
  return ABSENT_REFERENCE.test(text) ? null : truncateText(text, LIMITS.referenceLength);
}

/** The form in which references are hashed and compared. Saving a file in Excel drops leading zeros. */
export function normalizeReference(reference: string | null): string {
  if (reference === null) return '';
  return PLAIN_REFERENCE.test(reference) ? reference.toLowerCase() : foldText(reference).replace(/^0+/, '');
}

export function hasDigit(text: string): boolean {
  return /[\d٠-٩۰-۹]/.test(text);
}
