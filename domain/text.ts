import type { Result } from './result';

const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const THOUSANDS_POSITIONS = /\B(?=(\d{3})+$)/g;
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;
const NUL_OR_SURROGATE = /[\u0000\ud800-\udfff]/;
const UNSTORABLE_CHARACTERS = /([\ud800-\udbff][\udc00-\udfff])|[\u0000\ud800-\udfff]/g;

/** Converts Arabic-Indic and Persian digits to ASCII. Both ranges start at a multiple of 16. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Converts typographic hyphens, dashes and the minus sign to the ASCII hyphen. */
export function normalizeDashes(text: string): string {
  return text.replace(TYPOGRAPHIC_DASHES, '-');
}

/** Removes bidirectional and zero-width marks, which pasted and exported text often carries. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** The server refuses a record that holds a NUL or half of a surrogate pair. */
export function removeUnstorableCharacters(text: string): string {
  return NUL_OR_SURROGATE.test(text) ? text.replace(UNSTORABLE_CHARACTERS, '$1') : text;
}

/** Cleans and trims typed text. Null if nothing is left. */
export function parseOptionalText(text: string, maximumLength: number): Result<string | null, 'too_long'> {
  const value = removeUnstorableCharacters(text).trim();
  return value.length > maximumLength ? { ok: false, error: 'too_long' } : { ok: true, value: value || null };
}

export function parseRequiredText(text: string, maximumLength: number): Result<string, 'empty' | 'too_long'> {
  const result = parseOptionalText(text, maximumLength);
  if (!result.ok) return result;
  return result.value === null ? { ok: false, error: 'empty' } : { ok: true, value: result.value };
}

/** Keeps an amount or a phone number in left-to-right order inside Arabic text. Display only. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps a user's text, in either script, from reordering the sentence around it. Display only. */
export function isolateUserText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** At most `maximumLength` code units, without splitting a surrogate pair. */
export function truncateText(text: string, maximumLength: number): string {
  if (text.length <= maximumLength) return text;
  return text.slice(0, maximumLength).replace(/[\ud800-\udbff]$/, '');
}

/** Formats the integer 20000 as `20,000`. */
export function formatCount(count: number): string {
  return String(count).replace(THOUSANDS_POSITIONS, ',');
}
