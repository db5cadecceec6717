import { memoize } from '../../collections';
import type { Agorot } from '../../ledger/records';
import { normalizeDashes, normalizeDigits, removeInvisibleMarks } from '../../text';
import { splitWords } from '../../words';
import type { Cell } from '../workbook';
import { findCurrency, type Currency } from './currency';
import { findDirection } from './direction';

export type DecimalSeparator = '.' | ',';

/** What a column's cells show about how it writes decimals. */
export interface DecimalStyle {
  /** `undecided`: no cell shows it. `mixed`: cells disagree. */
  separator: DecimalSeparator | 'undecided' | 'mixed';
  /** Systems that also hold dinars write shekels as `200.000`. */
  hasThreeDecimals: boolean;
}

export const UNDECIDED_STYLE: DecimalStyle = { separator: 'undecided', hasThreeDecimals: false };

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
const SCIENTIFIC_NUMBER = /^-?(?=\.?\d)\d*[.,]?\d*e[+-]?\d{1,2}$/i;
const PLACEHOLDER = /^(?:[\s\-_.*/₪]*|n\/?a|null|nil|none)$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,' ])\d{3})(?:\1\d{3})*$/;
/** `1,250` and `1.250` are thousands under one convention and decimals under the other. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Affixes are joined by `#`, which stands for the digits. */
const BRACKETED_DIGITS = /\([^()]*#[^()]*\)/;
const UNKNOWN_SYMBOL = /[^a-z\u05d0-\u05ea\u0621-\u0652 #'().,+*-]/i;
const CURRENCY_QUALIFIERS = new Set(['جديد', 'اسرائيلي', 'اردني', 'امريكي', 'us', 'new', 'ج']);

/** Single letters are parts of abbreviations such as «ش.ج» and ש"ח. */
function isCurrencyPart(word: string): boolean {
  return word.length === 1 || CURRENCY_QUALIFIERS.has(word);
}

/** Reads what surrounds the digits. Null if it holds anything that could change the amount, as «ألف» does. */
function readAffixes(affixes: string): Omit<AmountText, 'digits'> | null {
  const currency = findCurrency(affixes);
  const words = splitWords(affixes);
  const direction = words.map(findDirection).find(Boolean);
  const hasUnknownWord = words.some(
    (word) => !findDirection(word) && !findCurrency(word) && !(currency && isCurrencyPart(word)),
  );
  if (hasUnknownWord || (!currency && UNKNOWN_SYMBOL.test(affixes))) return null;
  const isNegative = affixes.includes('-') || BRACKETED_DIGITS.test(affixes) || direction === 'debit';
  return { isNegative, isSigned: isNegative || affixes.includes('+') || Boolean(direction), currency };
}

/** Returns a function that splits amount cells. It caches the few affixes that a file repeats. */
export function createAmountTokenizer(): (cell: Cell) => AmountToken {
  const readCachedAffixes = memoize(readAffixes);
  return (cell) => {
    if (cell === undefined) return 'empty';
    if (typeof cell === 'number') return Math.abs(cell) < Number.MAX_SAFE_INTEGER ? cell : 'invalid';
    if (cell.length <= MAXIMUM_TEXT_LENGTH && PLAIN_NUMBER.test(cell))
      return { digits: cell, isNegative: false, isSigned: false, currency: null };

    const text = normalizeDashes(normalizeDigits(removeInvisibleMarks(cell.normalize('NFKC'))))
      .replace(/[٬’]/g, "'")
      .replace(/،/g, ',')
      .replace(/\s+/g, ' ')
      .trim();
    if (PLACEHOLDER.test(text)) return 'empty';
    if (text.length > MAXIMUM_TEXT_LENGTH) return 'invalid';
    if (SCIENTIFIC_NUMBER.test(text)) return Number(text.replace(',', '.'));
    // The full stop of an abbreviation, as in «ش.200», is not a decimal point.
    const [, prefix = '', digits, suffix = ''] =
      AMOUNT_PARTS.exec(text.replace(/([a-z\u0621-\u064a])\.(?=\d)/i, '$1. ')) ?? [];
    const affixes = digits ? readCachedAffixes(`${prefix}#${suffix}`) : null;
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
  const { digits } = token;
  const separator = inferDecimalSeparator(digits);
  const hasThreeDecimals = style.hasThreeDecimals || digits[digits.length - 4] === separator;
  const isNew = separator !== style.separator || hasThreeDecimals !== style.hasThreeDecimals;
  if (!separator || !isNew || readDigits(digits, separator) === null) return style;
  const isConsistent = style.separator === 'undecided' || style.separator === separator;
  return { separator: isConsistent ? separator : 'mixed', hasThreeDecimals };
}

function readDigits(digits: string, separator: string): Agorot | null {
  const [integer = '', fraction = '', extraPart] = digits.split(separator);
  if (extraPart !== undefined || !/^\d*$/.test(fraction)) return null;
  const isUngrouped = /^\d*$/.test(integer);
  if (!isUngrouped && !GROUPED_INTEGER.test(integer)) return null;
  const shekels = Number(isUngrouped ? integer : integer.replace(/\D/g, ''));
  return shekels * 100 + Math.round(Number(`${fraction.padEnd(2, '0').slice(0, 2)}.${fraction.slice(2)}`));
}

function chooseSeparator(digits: string, { separator, hasThreeDecimals }: DecimalStyle): string | null {
  if (digits.includes('٫')) return '٫';
  if (!AMBIGUOUS_NUMBER.test(digits)) return inferDecimalSeparator(digits) ?? '.';
  if (separator === 'undecided') return digits.includes(',') ? '.' : null;
  if (separator === 'mixed') return null;
  return digits.includes(separator) && !hasThreeDecimals ? null : separator;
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
