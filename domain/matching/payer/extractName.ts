import { listBankSpellings } from '../../banks/recognizeBank';
import { LIMITS } from '../../ledger/limits';
import { compareNames, FULL_NAME_LENGTH, removeTitle, type CustomerName } from '../../names/compareNames';
import type { NameIndex } from '../../names/nameIndex';
import { isFamilyShaped, type NameWord } from '../../names/nameWord';
import type { Token } from '../../names/tokenize';
import { listPhrases, toPhrase } from '../../words';
import type { Description, Phrase } from './description';
import { reorderFamilyFirstNames } from './familyFirst';
import { removeWording, type Wording } from './wording';

export interface PayerName {
  words: NameWord[];
  /** In the statement's own spelling. */
  spelling: string;
  /** True if another phrase of the description could be the payer instead, or the word order is a guess. */
  hasAlternative: boolean;
  /** True if it follows «من» or the like, or holds a word of some customer's name. Otherwise it may be wording. */
  isLikelyName: boolean;
  /**
   * The alias key, then the keys that the same description gives where less wording is known.
   * Empty for a single word, which many people share.
   */
  keys: string[];
}

interface ExtractionModel {
  wording: Wording;
  nameIndex: NameIndex;
  businessName: CustomerName;
}

/** The words of the banks' and wallets' names, without their article. */
const BANK_NAME_WORDS = new Set(listBankSpellings([]).flatMap(({ phrase }) => phrase.split(' ')));
/** Words that stand where a description has no payer. Some are names too, so only a whole phrase counts. */
const CHANNEL_WORDS = new Set(
  listPhrases(
    'اي|براق|نظام|شركة|تسوية|نقاط|البيع|وكيل|معتمد|ويسترن|يونيون|غير|معروف|متوفر|لا|يوجد|' +
      'settlement|batch|system|agent|western|union|not|provided|available|unknown',
  ),
);

interface Candidate extends Phrase {
  /** How many of its words some customer's name holds. */
  knownWordCount: number;
  /** True if it follows «من» or the like, and holds a name. */
  isIntroduced: boolean;
  isCustomerName: boolean;
}

function createCandidate(phrase: Phrase, nameIndex: NameIndex): Candidate {
  const words = removeTitle(phrase.words);
  const knownWordCount = words.filter((word) => nameIndex.isKnownWord(word)).length;
  return {
    tokens: phrase.tokens,
    introduction: phrase.introduction,
    isGlued: phrase.isGlued,
    isReordered: phrase.isReordered,
    words,
    start: phrase.start + phrase.words.length - words.length,
    knownWordCount,
    isIntroduced: phrase.introduction === 'origin' && words.length > 1 && knownWordCount > 0,
    isCustomerName: knownWordCount > 1 && nameIndex.findIds(words).size > 0,
  };
}

function isMerchant({ introduction, start, words }: Phrase, businessName: CustomerName): boolean {
  if (introduction === 'origin') return false;
  if (introduction === 'recipient' && start === 0) return true;
  const { relation } = compareNames(words, businessName);
  return relation === 'same' || relation === 'sound';
}

/** Leaves out the memos, unless only a memo holds a name. */
function removeMemos(candidates: Candidate[]): Candidate[] {
  const others = candidates.filter(({ introduction }) => introduction !== 'memo');
  const hasName = others.some(({ words, knownWordCount }) => words.length > 1 || knownWordCount > 0);
  return hasName ? others : candidates.filter((other) => others.includes(other) || other.knownWordCount > 0);
}

/** The likeliest payer first. */
function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.isIntroduced) - Number(first.isIntroduced) ||
    Number(second.isCustomerName) - Number(first.isCustomerName) ||
    Number(second.words.length > 1) - Number(first.words.length > 1) ||
    second.knownWordCount - first.knownWordCount ||
    Number(second.introduction === 'origin') - Number(first.introduction === 'origin')
  );
}

/** Even the phrase after «من» may be a bank's name, so another that looks like a person's still counts. */
function isPossiblePayer({ words, knownWordCount }: Candidate, best: Candidate): boolean {
  if (words.length < 2) return false;
  return !best.isIntroduced || (!best.isCustomerName && (knownWordCount > 0 || words.some(isFamilyShaped)));
}

/**
 * True if `other` may be the payer, or the start of the payer's name, although the ledger hardly
 * knows it. No given name has the article, and a memo comes after the payer.
 */
function isUnknownAlternative(
  { words, introduction, knownWordCount }: Candidate,
  precedesBest: boolean,
): boolean {
  const [firstWord] = words;
  if (!firstWord || isFamilyShaped(firstWord) || BANK_NAME_WORDS.has(firstWord.text)) return false;
  return introduction === 'origin' || (precedesBest && (knownWordCount > 0 || words.some(isFamilyShaped)));
}

function hasAlternative(best: Candidate, candidates: Candidate[], guesses: Candidate[]): boolean {
  const bestIndex = candidates.indexOf(best);
  if (candidates[bestIndex - 1]?.isGlued && best.words.length < FULL_NAME_LENGTH) return true;
  if (best.isIntroduced) return false;
  return candidates.some(
    (other, index) =>
      other !== best &&
      ((guesses.includes(other) && other.knownWordCount > 0) ||
        isUnknownAlternative(other, index < bestIndex)),
  );
}

function toKey(tokens: readonly Token[]): string {
  return tokens
    .map(({ word }) => word.text)
    .join(' ')
    .slice(0, LIMITS.normalizedTextLength);
}

function listTokens({ tokens, start, words }: Phrase): Token[] {
  return tokens.slice(start, start + words.length);
}

function getSpelling(phrase: Phrase): string {
  return listTokens(phrase)
    .map((token) => token.spelling)
    .join(' ');
}

/** The phrase's key with none, some or all of the removed wording put back. */
function listWiderKeys({ tokens, start, words }: Phrase): string[] {
  const keys: string[] = [];
  for (let first = start; first >= 0; first -= 1) {
    for (let end = start + words.length; end <= tokens.length; end += 1)
      keys.push(toKey(tokens.slice(first, end)));
  }
  return keys;
}

/** The key of a guess holds every phrase that could be the payer, so the merchant's name is never learned alone. */
function getGuessKey(phrases: readonly Phrase[]): string {
  return toKey(phrases.filter(({ words }) => words.length > 1).flatMap(listTokens));
}

function listKeys(best: Phrase, guesses: Phrase[], allPhrases: Phrase[]): string[] {
  if (best.words.length < 2) return [];
  const keys = [...(guesses.length > 1 ? [getGuessKey(guesses)] : []), ...listWiderKeys(best)];
  if (allPhrases.length > 1)
    keys.push(
      getGuessKey(
        allPhrases.filter(({ introduction }) => introduction !== 'recipient' && introduction !== 'memo'),
      ),
    );
  return keys.length > 1 ? [...new Set(keys)] : keys;
}

/** True for a bank, a wallet or a payment system, whose text the transfers of all payers share. */
function isChannel({ words, isCustomerName }: Candidate): boolean {
  const isChannelWord = (phrase: string): boolean => BANK_NAME_WORDS.has(phrase) || CHANNEL_WORDS.has(phrase);
  return !isCustomerName && words.every(({ text }) => isChannelWord(toPhrase(text)));
}

/** Null if the description names no payer. */
export function extractName(
  { phrases, mentionsCash }: Description,
  model: ExtractionModel,
): PayerName | null {
  const candidates = removeMemos(
    reorderFamilyFirstNames(removeWording(phrases, model.wording), model.nameIndex)
      .filter((phrase) => !isMerchant(phrase, model.businessName))
      .map((phrase) => createCandidate(phrase, model.nameIndex)),
  );
  const [best] = candidates.length > 1 ? [...candidates].sort(compareCandidates) : candidates;
  if (!best || candidates.every(isChannel)) return null;
  if (mentionsCash && best.introduction !== 'origin' && best.knownWordCount < 2) return null;

  const guesses = candidates.filter((other) => other === best || isPossiblePayer(other, best));
  return {
    words: best.words,
    spelling: best.isCustomerName ? getSpelling(best) : guesses.map(getSpelling).join(' / '),
    hasAlternative: best.isReordered || hasAlternative(best, candidates, guesses),
    isLikelyName: best.introduction === 'origin' || best.knownWordCount > 0,
    keys: listKeys(best, guesses, phrases),
  };
}
