import { formatPhone, getNationalNumber, parsePhone } from '../phones';
import type { Result } from '../result';
import { isolateLeftToRight, normalizeDigits, removeInvisibleMarks } from '../text';

export type IdentityKind = 'phone' | 'email';

export const CODE_LENGTH = 6;

const MAXIMUM_EMAIL_LENGTH = 254;
/** Catches typing mistakes. The server has the full rule. */
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`);

function parseEmail(text: string): Result<string, 'empty' | 'invalid'> {
  const address = normalizeDigits(removeInvisibleMarks(text)).trim().toLowerCase();
  if (address === '') return { ok: false, error: 'empty' };
  const isValid = address.length <= MAXIMUM_EMAIL_LENGTH && EMAIL_ADDRESS.test(address);
  return isValid ? { ok: true, value: address } : { ok: false, error: 'invalid' };
}

/** A sign-in identity is an e-mail address or a mobile number. A landline cannot receive a code. */
export function parseIdentity(kind: IdentityKind, text: string): Result<string, 'empty' | 'invalid'> {
  if (kind === 'email') return parseEmail(text);
  const phone = parsePhone(text);
  return phone.ok && !getNationalNumber(phone.value).startsWith('5')
    ? { ok: false, error: 'invalid' }
    : phone;
}

export function getIdentityKind(identity: string): IdentityKind {
  return identity.includes('@') ? 'email' : 'phone';
}

/** Display only: the text carries direction marks. */
export function formatIdentity(identity: string): string {
  return isolateLeftToRight(getIdentityKind(identity) === 'email' ? identity : formatPhone(identity));
}

/** The digits of a typed code, or the code within a pasted message. */
export function extractCode(text: string): string {
  const normalizedText = normalizeDigits(text);
  return WHOLE_CODE.exec(normalizedText)?.[1] ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
