import { memoize } from '../../collections';
import { FULL_NAME_LENGTH } from '../../names/compareNames';
import { isFamilyShaped, type NameWord } from '../../names/nameWord';
import { joinFamilyName, tokenize, type Token } from '../../names/tokenize';
import { listPayerPhoneNumbers } from './phoneNumbers';
import { getWordRole, type WordRole } from './vocabulary';

/** Consecutive words that could be a name: no banking word, number or punctuation is among them. */
export interface Phrase {
  tokens: Token[];
  /** The role of the banking word before it. */
  introduction: WordRole | null;
  /** The words that are not known to be wording. The first is that of `tokens[start]`. */
  words: NameWord[];
  start: number;
  /** True if only digits that touch it separate it from the next phrase, whose given name it may be. */
  isGlued: boolean;
  /** True if its last word stood first, before a comma. That word may also be a town or another person. */
  isReordered: boolean;
}

export interface Description {
  phrases: Phrase[];
  mentionsCash: boolean;
  /** True for a returned or reversed transfer, which has no payer. */
  isReversal: boolean;
}

type WordRun = Pick<Phrase, 'tokens' | 'introduction' | 'isGlued'>;

export interface SplitText {
  description: Description;
  /** National numbers. */
  phoneNumbers: string[];
  /** Equal for texts that differ only in numbers other than phone numbers. */
  key: string;
}

/** Abbreviations such as B/O and A/C, whose letters would otherwise pass for initials. */
const SLASHED_ABBREVIATION = /\b[a-z]\/[a-z]\b/gi;
/** In a longer Latin word, a full stop more likely ends a sentence. */
const MAXIMUM_ABBREVIATION_LENGTH = 4;
const FULL_STOP_GAP = /^\. ?$/;
const DIGITS_GAP = /^\d+ ?$/;
/** The last letters of a code that ends a gap, as in FT0RAMI and RAMI0. */
const CODE_LETTERS = /([a-z]{3,})\d* $/i;
const VOWEL = /[aeiouy]/i;

/** Descriptions that differ only in their numbers have the same words. */
function maskNumbers(text: string): string {
  return text.replace(/[\d\u0660-\u0669]+/g, '0');
}

function createPhrase({ tokens, introduction, isGlued }: WordRun): Phrase {
  return {
    tokens,
    introduction,
    isGlued,
    isReordered: false,
    words: tokens.map((token) => token.word),
    start: 0,
  };
}

/** A name ends with its family name, so what follows one is a memo or another name. */
function splitAfterFamilyName(run: WordRun): Phrase[] {
  const { tokens } = run;
  const isFamilyName = (token: Token | undefined): boolean =>
    token !== undefined && isFamilyShaped(token.word);
  const end = tokens.findIndex(
    (token, index) => index > 1 && isFamilyName(tokens[index - 1]) && !isFamilyName(token),
  );
  // Four words are most likely one name, unless they are two short ones.
  const isOneName = tokens.length === FULL_NAME_LENGTH && !(end === 2 && isFamilyName(tokens.at(-1)));
  if (end < 0 || isOneName) return [createPhrase(run)];
  return [
    createPhrase({ ...run, tokens: tokens.slice(0, end), isGlued: false }),
    ...splitAfterFamilyName({ ...run, tokens: tokens.slice(end), introduction: null }),
  ];
}

function expandAbbreviation(abbreviation: string): string {
  return abbreviation.toLowerCase() === 'b/o' ? 'by' : '/';
}

/** True if a full stop before `token` abbreviates the last word of `tokens`, as in "Mohd. Ahmad". */
function followsAbbreviation(tokens: Token[], token: Token): boolean {
  const previous = tokens.at(-1)?.word;
  if (previous?.isArabic !== token.word.isArabic || !FULL_STOP_GAP.test(token.gap)) return false;
  return tokens.length === 1 || (!previous.isArabic && previous.text.length <= MAXIMUM_ABBREVIATION_LENGTH);
}

/** The letters of the code before `token`, if they could be a name in its script. */
function listCodeTokens({ gap, word }: Token): Token[] {
  const [, letters = ''] = CODE_LETTERS.exec(gap) ?? [];
  if (word.isArabic || !VOWEL.test(letters)) return [];
  return tokenize(letters).filter((token) => !getWordRole(token.word));
}

/** Splits a bank description at its banking words, numbers and punctuation. */
function parseDescription(text: string): Description {
  const runs: WordRun[] = [];
  let run: WordRun | null = null;
  let introduction: WordRole | null = null;
  let mentionsCash = false;
  for (const token of tokenize(text.replace(SLASHED_ABBREVIATION, expandAbbreviation))) {
    const role = getWordRole(token.word);
    if (role === 'reversal') return { phrases: [], mentionsCash, isReversal: true };
    if (role) {
      // «من حساب» still introduces the payer, but "to account" may be followed by either party.
      if (role !== 'filler' || introduction !== 'origin') introduction = role;
      mentionsCash ||= role === 'cash';
      run = null;
    } else if (run && (!token.startsSegment || followsAbbreviation(run.tokens, token))) {
      run.tokens.push(token);
    } else {
      if (run?.tokens[0]?.word.isArabic === token.word.isArabic) run.isGlued = DIGITS_GAP.test(token.gap);
      const codeTokens = listCodeTokens(token);
      if (codeTokens.length > 0) runs.push({ tokens: codeTokens, introduction, isGlued: true });
      run = { tokens: [token], introduction, isGlued: false };
      runs.push(run);
      introduction = null;
    }
  }
  const phrases = runs.flatMap((other) =>
    splitAfterFamilyName({ ...other, tokens: joinFamilyName(other.tokens) }),
  );
  return { phrases, mentionsCash, isReversal: false };
}

/** Returns a caching parser of bank descriptions. Texts with one `key` give the same object. */
export function createTextSplitter(): (payerText: string) => SplitText {
  const parse = memoize(parseDescription);
  const textsByKey = new Map<string, SplitText>();
  return memoize((payerText: string) => {
    const maskedText = maskNumbers(payerText);
    const description = parse(maskedText);
    const phoneNumbers = description.isReversal ? [] : listPayerPhoneNumbers(payerText);
    const key = maskedText + phoneNumbers.join();
    const text = textsByKey.get(key) ?? { description, phoneNumbers, key };
    textsByKey.set(key, text);
    return text;
  });
}
