import { tokenize } from '../../names/tokenize';
import { getNationalNumber, parsePhone } from '../../phones';
import { normalizeDigits } from '../../text';
import { getWordRole } from './vocabulary';

/** A mobile number with its country code or leading zero. Bare digits are more often a reference. */
const MOBILE_NUMBER = /(?:^|\D)((?:(?:\+|00)?97[02][ -]?0?|0)5\d(?:[ -]?\d){7})(?!\d)/g;
const MOBILE_NUMBER_HINT = /[02][ -]?5|[\u0660-\u06f9]/;
/** The end of a text that labels the next number as an account's. */
const ACCOUNT_LABEL =
  /(?:حساب\S{0,2}|\b(?:account|acct?|a\/c|iban))[\s.:#/-]*(?:(?:رقم|no|number)[\s.:#/-]*)?$/i;
const FIELD_SEPARATOR = /[\d/|,،;\n-]/;
const TRAILING_SEPARATORS = /[\s/|-]+$/;

/** True if «إلى» or the like directly precedes the number, or is the last introduction in its field. */
function isRecipientNumber(precedingText: string): boolean {
  const field = precedingText.replace(TRAILING_SEPARATORS, '').split(FIELD_SEPARATOR).at(-1) ?? '';
  const roles = tokenize(field).map(({ word }) => getWordRole(word));
  const isInField = !FIELD_SEPARATOR.test(precedingText.trimEnd().slice(-1));
  const introductions = (isInField ? roles : roles.slice(-1)).filter((role) => role && role !== 'filler');
  return introductions.at(-1) === 'recipient';
}

/** The national numbers of the mobile phones in `text` that may be the payer's, in order. */
export function listPayerPhoneNumbers(text: string): string[] {
  const numbers: string[] = [];
  if (!MOBILE_NUMBER_HINT.test(text)) return numbers;
  const normalizedText = normalizeDigits(text);
  for (const { 0: match, 1: digits = '', index } of normalizedText.matchAll(MOBILE_NUMBER)) {
    const precedingText = normalizedText.slice(0, index + match.length - digits.length);
    if (ACCOUNT_LABEL.test(precedingText) || isRecipientNumber(precedingText)) continue;
    const phone = parsePhone(digits);
    if (phone.ok) numbers.push(getNationalNumber(phone.value));
  }
  return numbers;
}
