import { FULL_NAME_LENGTH } from '../../names/compareNames';
import type { NameIndex } from '../../names/nameIndex';
import { isFamilyShaped } from '../../names/nameWord';
import type { Phrase } from './description';

const COMMA_GAP = /^ ?[,،] ?$/;

/** True if `family` is one word that looks like a family name, and a comma and a given name follow it. */
function isFamilyFirst(family: Phrase, rest: Phrase, nameIndex: NameIndex): boolean {
  const [familyWord] = family.words;
  const [given] = rest.tokens;
  if (!familyWord || !given || family.tokens.length > 1 || !COMMA_GAP.test(given.gap)) return false;
  return (
    rest.introduction === null &&
    rest.words.length === rest.tokens.length &&
    rest.words.length < FULL_NAME_LENGTH &&
    given.word.isArabic === familyWord.isArabic &&
    !rest.words.some(isFamilyShaped) &&
    (isFamilyShaped(familyWord) || nameIndex.isKnownWord(familyWord))
  );
}

/** Joins the two phrases of "KHALIL, AHMAD" into one that starts with the given name. */
export function reorderFamilyFirstNames(phrases: Phrase[], nameIndex: NameIndex): Phrase[] {
  const reordered: Phrase[] = [];
  for (const phrase of phrases) {
    const family = reordered.at(-1);
    if (family && isFamilyFirst(family, phrase, nameIndex)) {
      reordered[reordered.length - 1] = {
        ...family,
        tokens: [...phrase.tokens, ...family.tokens],
        words: [...phrase.words, ...family.words],
        isReordered: true,
      };
    } else {
      reordered.push(phrase);
    }
  }
  return reordered;
}
