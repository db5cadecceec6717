import { compareWords, isSameWord } from './compareWords';
import { isFamilyShaped, type NameWord } from './nameWord';
import { joinFamilyName, tokenize } from './tokenize';

/** A customer's name as the merchant typed it. */
export interface CustomerName {
  /** Undefined for a kunya: «ابو سالم» does not say what its bearer is called. */
  given: NameWord | undefined;
  /** The father's name, the family name and any label that the merchant added, in order. */
  rest: NameWord[];
}

/** How a payer's name relates to a customer's, from the strongest to the weakest. */
export type NameRelation =
  /** The given and family names agree in one spelling, and nothing contradicts. */
  | 'same'
  /** The same, by sound. */
  | 'sound'
  /** The given and family names agree but for a typo, or the customer's name has further words. */
  | 'similar'
  /** All of the customer's name agrees, but it lacks the family name. */
  | 'given'
  /** The family name of a customer saved under a kunya agrees. */
  | 'kunya'
  /** The family name agrees, and the customer's given name is the payer's father's or is one letter off. */
  | 'closeRelative'
  | 'family'
  /** The family names are one letter apart. */
  | 'similarFamily'
  /** The given name agrees, and the family name or the father's name contradicts. */
  | 'namesake'
  | 'none';

export interface NameComparison {
  relation: NameRelation;
  /** The customer's words that agree. The rarer they are, the more the relation means. */
  sharedWords: NameWord[];
}

/** Given, father's, grandfather's and family name. */
export const FULL_NAME_LENGTH = 4;

const NO_RELATION: NameComparison = { relation: 'none', sharedWords: [] };
const MOTHER_KUNYAS = new Set(['ام', 'um', 'umm', 'om', 'omm']);
const TITLES = new Set(
  'الحاج الحاجه الحج الحجه الشيخ الدكتور الدكتوره دكتور دكتوره الاستاذ الاستاذه استاذ المهندس المهندسه السيد السيده د م ا dr mr mrs ms eng'.split(
    ' ',
  ),
);

/** What follows one of these is someone else's name: «محمد من طرف المصري». */
const RELATION_WORDS = new Set('طرف جار جاره صاحب صاحبه صديق صديقه قريب قريبه نسيب زوج عند'.split(' '));

/** Drops a leading title, which banks and merchants add to only some names. */
export function removeTitle(words: NameWord[]): NameWord[] {
  return words.length > 2 && TITLES.has(words[0]?.text ?? '') ? words.slice(1) : words;
}

export function parseCustomerName(name: string): CustomerName {
  const [first, ...rest] = removeTitle(joinFamilyName(tokenize(name)).map((token) => token.word));
  if (!first) return { given: undefined, rest };
  if (MOTHER_KUNYAS.has(first.text)) return { given: undefined, rest: rest.slice(1) };
  // Alone, «ابو سالم» may also be a family name.
  if (first.prefix === 'ابو') return { given: undefined, rest: rest.length > 0 ? rest : [first] };
  return { given: first, rest };
}

function isInitialOf(initial: NameWord, word: NameWord): boolean {
  return (
    initial.text.length === 1 && (initial.isArabic !== word.isArabic || word.text.startsWith(initial.text))
  );
}

/** Compares the names between the given and the family name. A name that either side omits is no conflict. */
function compareMiddleNames(payerNames: NameWord[], customerNames: NameWord[]): NameRelation {
  let relation: NameRelation = 'same';
  for (const [index, customerName] of customerNames.entries()) {
    const payerName = payerNames[index];
    if (!payerName) break;
    const agreement = compareWords(payerName, customerName);
    if (agreement === 'same' || agreement === 'sound') continue;
    const isPlausible =
      agreement === 'near' ||
      isInitialOf(payerName, customerName) ||
      payerNames.some((otherName) => isSameWord(otherName, customerName));
    if (!isPlausible) return 'namesake';
    relation = 'similar';
  }
  return relation;
}

/** True if the payer's last word ends a two-word family name, as in «السيد عمر», whose first word `rest` lacks. */
function hasLongerFamilyName(payer: NameWord[], rest: NameWord[]): boolean {
  const [first, second] = payer.slice(1).slice(-2);
  if (!first || !second || !isFamilyShaped(first) || isFamilyShaped(second)) return false;
  return !rest.some((word) => isSameWord(word, first));
}

/** `payer` starts with the customer's given name and has at least one more word. */
function compareAfterGivenName(payer: NameWord[], given: NameWord, rest: NameWord[]): NameComparison {
  const payerFamily = payer.at(-1) ?? given;
  const agreements = rest.map((word) => compareWords(payerFamily, word));
  const agreeingIndex = agreements.findLastIndex(
    (agreement) => agreement === 'same' || agreement === 'sound',
  );
  const familyIndex = agreeingIndex >= 0 ? agreeingIndex : agreements.indexOf('near');
  const family = rest[familyIndex];
  const laterWords = rest.filter((word) =>
    payer.some((other, index) => index > 0 && isSameWord(other, word)),
  );
  if (!family || (agreeingIndex < 0 && laterWords.length === rest.length)) {
    const relation = laterWords.length === rest.length ? 'given' : 'namesake';
    return { relation, sharedWords: [given, ...laterWords] };
  }

  const middleRelation = compareMiddleNames(payer.slice(1, -1), rest.slice(0, familyIndex));
  const isOthersFamily =
    rest.slice(0, familyIndex).some(({ text }) => RELATION_WORDS.has(text)) ||
    hasLongerFamilyName(payer, rest);
  if (middleRelation === 'namesake' || isOthersFamily) return { relation: 'family', sharedWords: [family] };
  const sharedWords = [given, family];
  // Only labels, such as a town, follow a family name.
  const isFamilyName = familyIndex === rest.length - 1 || isFamilyShaped(family);
  if (middleRelation === 'similar' || agreeingIndex < 0 || !isFamilyName) {
    return { relation: 'similar', sharedWords };
  }
  const isSameSpelling = payer[0]?.stem === given.stem && agreements[familyIndex] === 'same';
  return { relation: isSameSpelling ? 'same' : 'sound', sharedWords };
}

/** The last word or, where unknown wording makes a name too long, any word after the first. */
export function listFamilyWords(payer: readonly NameWord[]): NameWord[] {
  return payer.slice(payer.length > FULL_NAME_LENGTH ? 1 : -1);
}

/** `payer` does not start with the customer's given name. */
function compareRelative(payer: NameWord[], { given, rest }: CustomerName): NameComparison {
  const [payerGiven] = payer;
  const payerFamily = payer.at(-1);
  const family = rest.find((word) => listFamilyWords(payer).some((other) => isSameWord(other, word)));
  if (!payerGiven || !payerFamily) return NO_RELATION;
  if (!family) {
    const similarFamily = rest.find((word) => compareWords(payerFamily, word) === 'near');
    return similarFamily ? { relation: 'similarFamily', sharedWords: [similarFamily] } : NO_RELATION;
  }
  if (!given) return { relation: 'kunya', sharedWords: [family] };
  const isClose =
    compareWords(payerGiven, given) === 'near' || payer.slice(1, -1).some((word) => isSameWord(word, given));
  return isClose
    ? { relation: 'closeRelative', sharedWords: [given, family] }
    : { relation: 'family', sharedWords: [family] };
}

/**
 * Banks print the given, father's, grandfather's and family names, or only the first and last.
 * Words are compared by position, since a son's name contains his father's.
 */
export function compareNames(payer: NameWord[], customer: CustomerName): NameComparison {
  const { given, rest } = customer;
  const [payerGiven] = payer;
  if (!payerGiven || !given || !isSameWord(payerGiven, given)) return compareRelative(payer, customer);
  if (payer.length > 1) return compareAfterGivenName(payer, given, rest);
  const isIdentical = rest.length === 0 && payerGiven.stem === given.stem;
  return { relation: isIdentical ? 'same' : 'given', sharedWords: [given] };
}

/** A quick test that passes names whose given or family names agree, and few others. */
export function sharesSound(payer: readonly NameWord[], { given, rest }: CustomerName): boolean {
  const familyKey = payer[payer.length - 1]?.soundKey;
  if (given && given.soundKey === payer[0]?.soundKey) return true;
  for (const word of rest) if (word.soundKey === familyKey) return true;
  return payer.length > FULL_NAME_LENGTH;
}
