import { foldText } from './names/normalizeName';

/** Everything other than digits and Latin, Hebrew and Arabic letters. */
const WORD_SEPARATORS = /[^0-9a-z\u00e0-\u00ff\u05d0-\u05ea\u0621-\u064a\u0671-\u06d3]+/;
/** «ال» before at least two more letters. */
const DEFINITE_ARTICLE = /^ال(?=..)/;

/** The words of `text`, folded and without the definite article, for lookup in a vocabulary. */
export function splitWords(text: string): string[] {
  return foldText(text)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '')
    .map((word) => word.replace(DEFINITE_ARTICLE, ''));
}

/** `splitWords` joined by single spaces. */
export function toPhrase(text: string): string {
  return splitWords(text).join(' ');
}

/** Turns a `|`-separated vocabulary into phrases. */
export function listPhrases(vocabulary: string): string[] {
  return vocabulary.split('|').map(toPhrase);
}

/** True if `part` occurs in `phrase` as whole words. */
export function containsPhrase(phrase: string, part: string): boolean {
  return ` ${phrase} `.includes(` ${part} `);
}

/** True if one of `phrases` occurs in `text` as whole words. */
export function hasAnyPhrase(text: string, phrases: readonly string[]): boolean {
  const phrase = toPhrase(text);
  return phrases.some((part) => containsPhrase(phrase, part));
}
