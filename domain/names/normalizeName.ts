import { LIMITS } from '../ledger/limits';
import { normalizeDigits, removeInvisibleMarks, truncateText } from '../text';

const DIACRITICS_AND_TATWEEL = /[\u0610-\u061a\u064b-\u065f\u0670\u0640]/g;
const LETTER_VARIANTS = /[أإآٱةىیکھ]/g;
const CANONICAL_LETTERS: Record<string, string> = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ھ: 'ه',
};
/** `\b` does not see Arabic letters, so tokens are delimited by spaces. */
const NOISE_WORDS = /(?:^| )(?:حواله|transfer|from)(?= |$)/g;
/** «عبد» and «ابو» are written with or without a space before the next word. */
const COMPOUND_PREFIXES = /(^| )(عبد(?= ال)|ابو) /g;

/** Folds spelling variants, letter case, digits and spacing. Every word is kept. */
export function foldText(text: string): string {
  return normalizeDigits(removeInvisibleMarks(text.normalize('NFKC')))
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(LETTER_VARIANTS, (letter) => CANONICAL_LETTERS[letter] ?? letter)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * The form in which names and bank descriptions are stored, compared and searched. Row hashes
 * cover this output, so a change to it makes rows that were imported earlier look new.
 */
export function normalizeName(name: string): string {
  const text = foldText(name).replace(NOISE_WORDS, '').replace(COMPOUND_PREFIXES, '$1$2').trim();
  return truncateText(text, LIMITS.normalizedTextLength);
}
