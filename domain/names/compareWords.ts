import { memoize } from '../collections';
import type { NameWord } from './nameWord';
import { buildSpellingPattern, removeDoubledLetters, simplifyLatin } from './sounds';

/**
 * - `same`: one spelling, apart from the article.
 * - `sound`: one name in the other script, or in another Latin spelling.
 * - `near`: one letter apart. That may be a typo or a different name.
 */
type WordAgreement = 'same' | 'sound' | 'near' | 'none';

/** Longer words are no names. The limit also bounds the backtracking of spelling patterns. */
const MAXIMUM_WORD_LENGTH = 20;
/** In a shorter word, one changed letter usually gives another name. */
const MINIMUM_TYPO_LENGTH = 4;
const MINIMUM_TYPO_CONSONANT_COUNT = 3;

const PREFIX_PATTERNS = { '': '', ابو: 'ab(?:ou|[ou])l?', عبد: 'abe?d[aeiou]{0,2}' };
/** The article loses its L before some consonants, as in ESSAYED. */
const ARTICLE_PATTERN = '(?:[aeiu]l|[ae])?';
const ADDED_ARTICLE_PATTERN = '(?:[aeu]l|[ae](?=l))?';

const getSpellingPattern = memoize(({ prefix, root, hasArticle }: NameWord): RegExp => {
  const articlePattern = hasArticle ? ARTICLE_PATTERN : ADDED_ARTICLE_PATTERN;
  return new RegExp(
    `^${PREFIX_PATTERNS[prefix]}${articlePattern}${buildSpellingPattern(root, hasArticle || prefix === 'ابو')}$`,
  );
});

const getUndoubledText = memoize(({ text }: NameWord): string =>
  simplifyLatin(text).replace(/([^aeiouy])\1+/g, '$1'),
);

/** The vowel before the last consonant and the ending, which tell related names apart. */
const getLatinEnding = memoize(({ root }: NameWord): string => {
  const letters = removeDoubledLetters(root.replace(/ee|y/g, 'i').replace(/([aeiou])h$/, '$1'));
  const [, vowel = '', ending = ''] = /([aeiou]?)[^aeiou]+([aeiou]*)$/.exec(letters) ?? [];
  return `${vowel} ${ending}`.replaceAll('e', 'a').replaceAll('o', 'u');
});

function hasSameSound(first: NameWord, second: NameWord): boolean {
  if (first.soundKey !== second.soundKey || (first.isArabic && second.isArabic)) return false;
  if (first.isArabic) return getSpellingPattern(first).test(getUndoubledText(second));
  if (second.isArabic) return getSpellingPattern(second).test(getUndoubledText(first));
  return (
    first.consonants !== '' &&
    first.prefix === second.prefix &&
    first.consonants === second.consonants &&
    getLatinEnding(first) === getLatinEnding(second)
  );
}

/** True if at most one insertion, deletion, substitution or transposition separates the texts. */
function isWithinOneEdit(first: string, second: string): boolean {
  if (first.length < second.length) return isWithinOneEdit(second, first);
  if (first.length - second.length > 1) return false;
  let index = 0;
  while (index < second.length && first[index] === second[index]) index += 1;
  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  const editEnd = index + (isTransposition ? 2 : 1);
  return first.slice(editEnd) === second.slice(editEnd);
}

function isNear(first: NameWord, second: NameWord): boolean {
  if (first.isArabic && second.isArabic) {
    return (
      Math.max(first.text.length, second.text.length) >= MINIMUM_TYPO_LENGTH &&
      (isWithinOneEdit(first.stem, second.stem) || isWithinOneEdit(first.text, second.text))
    );
  }
  if (first.prefix !== second.prefix || first.consonants === '') return false;
  // Without its vowels a word is short, and one edit of its first letters would reach many other names.
  const isShort = Math.min(first.consonants.length, second.consonants.length) < MINIMUM_TYPO_CONSONANT_COUNT;
  if (isShort && first.consonants[0] !== second.consonants[0]) return false;
  return isWithinOneEdit(first.consonants, second.consonants);
}

export function compareWords(first: NameWord, second: NameWord): WordAgreement {
  if (first.stem === second.stem) return 'same';
  if (first.text.length > MAXIMUM_WORD_LENGTH || second.text.length > MAXIMUM_WORD_LENGTH) return 'none';
  if (hasSameSound(first, second)) return 'sound';
  return isNear(first, second) ? 'near' : 'none';
}

/** True if the words are one name, in either script. */
export function isSameWord(first: NameWord, second: NameWord): boolean {
  if (first.stem === second.stem) return true;
  return first.soundKey === second.soundKey && compareWords(first, second) === 'sound';
}
