import { memoize } from '../../collections';
import { FULL_NAME_LENGTH } from '../../names/compareNames';
import { isFamilyShaped, type NameWord } from '../../names/nameWord';
import { tokenize, type Token } from '../../names/tokenize';
import { getNationalNumber, parsePhone } from '../../phones';
import { normalizeDigits } from '../../text';
import { getWordRole, type WordRole } from './vocabulary';

/** Consecutive words that could be a name: no banking word, number or punctuation is among them. */
export interface Phrase {
  tokens: Token[];
  /** The role of the banking word before it. */
  introduction: WordRole | null;
  /** The words that are not known to be wording. The first is that of `tokens[start]`. */
  words: NameWord[];
  start: number;
}

export interface Description {
  phrases: Phrase[];
  mentionsCash: boolean;
}

export interface SplitText {
  description: Description;
  /** National numbers. */
  phoneNumbers: string[];
  /** Equal for texts that differ only in numbers other than phone numbers. */
  key: string;
}

/** A mobile number with its country code or leading zero. Bare digits are more often a reference. */
const MOBILE_NUMBER = /(?:^|\D)((?:(?:\+|00)?97[02][ -]?0?|0)5\d(?:[ -]?\d){7})(?!\d)/g;
const MOBILE_NUMBER_HINT = /[02][ -]?5|[\u0660-\u06f9]/;
/** Abbreviations such as B/O and A/C, whose letters would otherwise pass for initials. */
const SLASHED_ABBREVIATION = /\b[a-z]\/[a-z]\b/gi;

/** The national numbers of the mobile phones in `text`, in order. */
function listPhoneNumbers(text: string): string[] {
  const numbers: string[] = [];
  if (!MOBILE_NUMBER_HINT.test(text)) return numbers;
  for (const [, digits = ''] of normalizeDigits(text).matchAll(MOBILE_NUMBER)) {
    const phone = parsePhone(digits);
    if (phone.ok) numbers.push(getNationalNumber(phone.value));
  }
  return numbers;
}

/** Descriptions that differ only in their numbers have the same words. */
function maskNumbers(text: string): string {
  return text.replace(/[\d\u0660-\u0669]+/g, '0');
}

function createPhrase(tokens: Token[], introduction: WordRole | null): Phrase {
  return { tokens, introduction, words: tokens.map((token) => token.word), start: 0 };
}

/** A name ends with its family name, so what follows one is a memo or another name. */
function splitAfterFamilyName(tokens: Token[], introduction: WordRole | null): Phrase[] {
  const isFamilyName = (token: Token | undefined): boolean =>
    token !== undefined && isFamilyShaped(token.word);
  const end = tokens.findIndex(
    (token, index) => index > 1 && isFamilyName(tokens[index - 1]) && !isFamilyName(token),
  );
  // Four words are most likely one name, unless they are two short ones.
  const isOneName = tokens.length === FULL_NAME_LENGTH && !(end === 2 && isFamilyName(tokens.at(-1)));
  if (end < 0 || isOneName) return [createPhrase(tokens, introduction)];
  return [createPhrase(tokens.slice(0, end), introduction), ...splitAfterFamilyName(tokens.slice(end), null)];
}

function expandAbbreviation(abbreviation: string): string {
  return abbreviation.toLowerCase() === 'b/o' ? 'by' : '/';
}

/** Splits a bank description at its banking words, numbers and punctuation. */
function parseDescription(text: string): Description {
  const runs: Pick<Phrase, 'tokens' | 'introduction'>[] = [];
  let runTokens: Token[] | null = null;
  let introduction: WordRole | null = null;
  let mentionsCash = false;
  for (const token of tokenize(text.replace(SLASHED_ABBREVIATION, expandAbbreviation))) {
    const role = getWordRole(token.word);
    if (role) {
      // «من حساب» still introduces the payer, but "to account" may be followed by either party.
      if (role !== 'filler' || introduction !== 'origin') introduction = role;
      mentionsCash ||= role === 'cash';
      runTokens = null;
    } else if (runTokens && !token.startsSegment) {
      runTokens.push(token);
    } else {
      runTokens = [token];
      runs.push({ tokens: runTokens, introduction });
      introduction = null;
    }
  }
  return { phrases: runs.flatMap((run) => splitAfterFamilyName(run.tokens, run.introduction)), mentionsCash };
}

/** Returns a caching parser of bank descriptions. Texts with one `key` give the same object. */
export function createTextSplitter(): (payerText: string) => SplitText {
  const parse = memoize(parseDescription);
  const textsByKey = new Map<string, SplitText>();
  return memoize((payerText: string) => {
    const maskedText = maskNumbers(payerText);
    const phoneNumbers = listPhoneNumbers(payerText);
    const key = maskedText + phoneNumbers.join();
    const text = textsByKey.get(key) ?? { description: parse(maskedText), phoneNumbers, key };
    textsByKey.set(key, text);
    return text;
  });
}
