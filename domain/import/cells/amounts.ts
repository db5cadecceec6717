import { memoize } from '../../collections';
import type { Agorot } from '../../ledger/records';
import { normalizeDigits, removeInvisibleMarks } from '../../text';
import { splitWords } from '../../words';
import type { Cell } from '../workbook';
import { findCurrency, type Currency } from './currency';
import { findDirection } from './direction';

export type DecimalSeparator = '.' | ',';

/** `undecided`: no cell shows the separator. `mixed`: cells disagree. */
export type DecimalStyle = DecimalSeparator | 'undecided' | 'mixed';

/** An amount's text, split into parts but not yet read, since that needs the column's separator. */
export interface AmountText {
  /** ASCII digits with their separators. */
  digits: string;
  isNegative: boolean;
  /** True if a sign or a CR or DR mark states the direction. */
  isSigned: boolean;
  currency: Currency | null;
}

export type AmountToken = number | AmountText | 'empty' | 'invalid';

const MAXIMUM_TEXT_LENGTH = 60;
const PLAIN_NUMBER = /^\d[\d.,]*\d$|^\d$/;
const AMOUNT_PARTS = /^(\D*?)((?:\d|[.,٫](?=\d))(?:[\d.,٫' ]*\d)?)(\D*)$/;
const SCIENTIFIC_NUMBER = /^-?\d(?:\.\d+)?e[+-]?\d{1,2}$/i;
const PLACEHOLDER = /^(?:[\s\-_.*/₪]*|n\/?a|null|nil|none)$/i;
const MINUS_SIGNS = /[\u2010-\u2015\u2212\ufe63\uff0d]/g;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,' ])\d{3})(?:\1\d{3})*$/;
/** `1,250` and `1.250` are thousands under one convention and decimals under the other. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const CURRENCY_QUALIFIERS = new Set(['جديد', 'اسرائيلي', 'اردني', 'امريكي', 'us', 'new', 'ج']);

/** Reads what surrounds the digits. Null if it holds a word that could change the amount, as «ألف» does. */
function readAffixes(affixes: string): Omit<AmountText, 'digits'> | null {
  const currency = findCurrency(affixes);
  const words = splitWords(affixes);
  const direction = words.map(findDirection).find(Boolean);
  const hasUnknownWord = words.some(
    (word) => !findDirection(word) && !findCurrency(word) && !(currency && isCurrencyPart(word)),
  );
  if (hasUnknownWord || /%|^[^\u05d0-\u05ea]*"/.test(affixes)) return null;
  const isNegative = affixes.includes('-') || /\( \)|\([^)]* [^(]*\)/.test(affixes) || direction === 'debit';
  return { isNegative, isSigned: isNegative || affixes.includes('+') || Boolean(direction), currency };
}

function isCurrencyPart(word: string): boolean {
  return word.length === 1 || CURRENCY_QUALIFIERS.has(word);
}

/** Returns a function that splits amount cells. It caches the few affixes that a file repeats. */
export function createAmountTokenizer(): (cell: Cell) => AmountToken {
  const readCachedAffixes = memoize(readAffixes);
  return (cell) => {
    if (cell === undefined) return 'empty';
    if (typeof cell === 'number') return Number.isFinite(cell) ? cell : 'invalid';
    if (PLAIN_NUMBER.test(cell)) return { digits: cell, isNegative: false, isSigned: false, currency: null };

    const text = normalizeDigits(removeInvisibleMarks(cell))
      .replace(MINUS_SIGNS, '-')
      .replace(/[٬’]/g, "'")
      .replace(/،/g, ',')
      .replace(/\s+/g, ' ')
      .trim();
    if (text.length > MAXIMUM_TEXT_LENGTH) return 'invalid';
    if (PLACEHOLDER.test(text)) return 'empty';
    if (SCIENTIFIC_NUMBER.test(text)) return Number(text);
    // The full stop of an abbreviation, as in «ش.200», is not a decimal point.
    const [, prefix = '', digits, suffix = ''] =
      AMOUNT_PARTS.exec(text.replace(/([a-z\u0621-\u064a])\.(?=\d)/i, '$1. ')) ?? [];
    const affixes = digits ? readCachedAffixes(`${prefix} ${suffix}`) : null;
    return digits && affixes ? { digits, ...affixes } : 'invalid';
  };
}

/** The decimal separator that `digits` must be using, if only one reading is valid. */
function inferDecimalSeparator(digits: string): DecimalSeparator | null {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex < 0 || AMBIGUOUS_NUMBER.test(digits)) return null;
  const separator = digits[lastIndex] === '.' ? '.' : ',';
  if (digits.indexOf(separator) === lastIndex) return separator;
  return separator === '.' ? ',' : '.';
}

/** Adds one cell's evidence to the style of its column. */
export function updateDecimalStyle(style: DecimalStyle, token: AmountToken): DecimalStyle {
  if (typeof token !== 'object' || token.digits.includes('٫')) return style;
  const separator = inferDecimalSeparator(token.digits);
  if (!separator || separator === style || readDigits(token.digits, separator) === null) return style;
  return style === 'undecided' ? separator : 'mixed';
}

function readDigits(digits: string, separator: string): Agorot | null {
  const [integer = '', fraction = '', extraPart] = digits.split(separator);
  if (extraPart !== undefined || !/^\d*$/.test(fraction)) return null;
  const isUngrouped = /^\d*$/.test(integer);
  if (!isUngrouped && !GROUPED_INTEGER.test(integer)) return null;
  const shekels = Number(isUngrouped ? integer : integer.replace(/\D/g, ''));
  return shekels * 100 + Math.round(Number(`${fraction.padEnd(2, '0').slice(0, 2)}.${fraction.slice(2)}`));
}

function chooseSeparator(digits: string, style: DecimalStyle): string | null {
  if (digits.includes('٫')) return '٫';
  if (!AMBIGUOUS_NUMBER.test(digits)) return inferDecimalSeparator(digits) ?? '.';
  if (style === 'undecided' || style === 'mixed')
    return style === 'undecided' && digits.includes(',') ? '.' : null;
  // Shekels have two decimals, so a third one that is not zero suggests a thousands separator.
  return digits.includes(style) && !digits.endsWith('0') ? null : style;
}

/** The signed amount, rounded to agorot as Excel displays it. */
export function readAmount(
  token: AmountToken,
  style: DecimalStyle,
): Agorot | 'empty' | 'invalid' | 'ambiguous' {
  if (typeof token === 'string') return token;
  if (typeof token === 'number') {
    // The margin keeps 1.005, which is stored as 1.00499…, from rounding down.
    return Math.sign(token) * Math.round(Math.abs(token) * 100 + 1e-6);
  }
  const separator = chooseSeparator(token.digits, style);
  if (separator === null) return 'ambiguous';
  const magnitude = readDigits(token.digits, separator);
  if (magnitude === null) return 'invalid';
  return token.isNegative ? -magnitude : magnitude;
}
