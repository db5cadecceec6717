import { memoize } from '../collections';
import { getConsonants, getSoundKey, simplifyLatin } from './sounds';

/** One part of a name. A compound such as «عبد الله» or ABU SALEM is one word. */
export interface NameWord {
  /** Folded, with the parts of a compound joined. */
  text: string;
  isArabic: boolean;
  /** «ابو» or «عبد» if the word starts with one, in either script. */
  prefix: '' | 'ابو' | 'عبد';
  /** What follows the prefix and the article. */
  root: string;
  hasArticle: boolean;
  /** Equal for words that differ only in the article or in an interchangeable letter. */
  stem: string;
  /** The consonants of `root`. */
  consonants: string;
  soundKey: string;
}

const ARABIC_LETTER = /[\u0621-\u06d3]/;
/** A root keeps at least two letters, or three in Latin letters, so ALI and ABDO stay whole. */
const ARABIC_WORD = /^(ابو|عبد)?(ال)?(.{2,})$/;
const LATIN_WORD = /^(?:(abou|ab[ou])|(abe?d))?([aeu]l)?(.{3,})$/;

function splitArabicWord(text: string): Pick<NameWord, 'prefix' | 'root' | 'hasArticle'> {
  const [, prefix = '', article, root = text] = ARABIC_WORD.exec(text) ?? [];
  return {
    prefix: prefix as NameWord['prefix'],
    root: root.replaceAll('ؤ', 'و').replaceAll('ئ', 'ي').replaceAll('وو', 'و').replace(/ا$/, 'ه'),
    hasArticle: article !== undefined,
  };
}

function splitLatinWord(text: string): Pick<NameWord, 'prefix' | 'root' | 'hasArticle'> {
  const [, abu, abd, article, root = text] = LATIN_WORD.exec(simplifyLatin(text)) ?? [];
  return { prefix: abu ? 'ابو' : abd ? 'عبد' : '', root, hasArticle: article !== undefined };
}

/** `text` is folded. Equal texts give the same object, so words can be compared and cached by identity. */
export const getNameWord = memoize((text: string): NameWord => {
  const isArabic = ARABIC_LETTER.test(text);
  const { prefix, root, hasArticle } = isArabic ? splitArabicWord(text) : splitLatinWord(text);
  const consonants = getConsonants(root, isArabic);
  const soundKey = getSoundKey(getConsonants(prefix, true) + consonants);
  return { text, isArabic, prefix, root, hasArticle, stem: prefix + root, consonants, soundKey };
});

/** Given names that only look as if they had the article or «ابو». */
const FAMILY_SHAPED_GIVEN_NAME =
  /^(?:الياس|الهام|الاء|الين|الفت|الحسن|الحسين|العبد|ابوبكر|[ae]labe?d|el[iy]as|elham|ab[ou]+bak.?r)$/;

/** True for a word with the article or «ابو», which a father's or grandfather's name does not have. */
export function isFamilyShaped({ prefix, hasArticle, text }: NameWord): boolean {
  return (prefix === 'ابو' || (prefix === '' && hasArticle)) && !FAMILY_SHAPED_GIVEN_NAME.test(text);
}
