import type { Result } from './result';
import { normalizeDigits, removeInvisibleMarks } from './text';

export type PhonePrefix = '+970' | '+972';

const PREFIX_LENGTH = 4;
/** A number copied from the contacts app can hold typographic hyphens. */
const SEPARATORS = /[\s\-\u2010-\u2015\u2212.()/]/g;
/** An optional country code, an optional trunk zero, then a mobile number or a landline. */
const PHONE_NUMBER = /^(?:(?:\+|00)?(97[02]))?(0?)(5\d{8}|[23489]\d{7})$/;
/** Jawwal (059), Ooredoo (056) and Palestinian landlines exist under both country codes. */
const DUAL_PREFIX_NUMBER = /^(5[69]|[2489]2)/;

/** Normalizes a typed or imported number to E.164. Spreadsheets drop a mobile number's leading zero. */
export function parsePhone(text: string): Result<string, 'empty' | 'invalid'> {
  const compact = normalizeDigits(removeInvisibleMarks(text)).replace(SEPARATORS, '');
  if (compact === '') return { ok: false, error: 'empty' };

  const [, countryCode, trunkPrefix, nationalNumber] = PHONE_NUMBER.exec(compact) ?? [];
  if (!nationalNumber) return { ok: false, error: 'invalid' };
  // Eight bare digits are more likely a mistyped mobile number than a landline.
  if (!countryCode && !trunkPrefix && !nationalNumber.startsWith('5')) return { ok: false, error: 'invalid' };

  const prefix = DUAL_PREFIX_NUMBER.test(nationalNumber) ? `+${countryCode ?? '970'}` : '+972';
  return { ok: true, value: prefix + nationalNumber };
}

/** The part that identifies a line under either country code. `phone` is in E.164. */
export function getNationalNumber(phone: string): string {
  return phone.slice(PREFIX_LENGTH);
}

export function getPhonePrefix(phone: string): PhonePrefix {
  return phone.startsWith('+972') ? '+972' : '+970';
}

export function canSwitchPhonePrefix(phone: string): boolean {
  return DUAL_PREFIX_NUMBER.test(getNationalNumber(phone));
}

/** Returns `phone` unchanged if it is valid under +972 only. */
export function setPhonePrefix(phone: string, prefix: PhonePrefix): string {
  return canSwitchPhonePrefix(phone) ? prefix + getNationalNumber(phone) : phone;
}

/** Formats `+970599000001` as `+970 59 900 0001`. */
export function formatPhone(phone: string): string {
  return `${getPhonePrefix(phone)} ${phone.slice(PREFIX_LENGTH, -7)} ${phone.slice(-7, -4)} ${phone.slice(-4)}`;
}
