import { LIMITS } from '../ledger/limits';
import type { Agorot } from '../ledger/records';
import { parseAmountInput, type AmountError } from '../money';
import { REMINDER_PLACEHOLDERS } from '../reminders/reminderTemplate';
import type { Result } from '../result';
import { normalizeDigits, parseRequiredText, removeInvisibleMarks } from '../text';

export type TemplateError = 'empty' | 'too_long' | 'unknown_placeholder';

/** An empty field means no tolerance. */
export function parseTolerance(text: string): Result<Agorot, AmountError> {
  return parseAmountInput(text.trim() || '0', { minimum: 0, maximum: LIMITS.amountTolerance });
}

export function parseDateWindow(text: string): Result<number, 'out_of_range'> {
  const digits = normalizeDigits(removeInvisibleMarks(text)).trim();
  const isValid = /^\d+$/.test(digits) && Number(digits) <= LIMITS.dateWindowDays;
  return isValid ? { ok: true, value: Number(digits) } : { ok: false, error: 'out_of_range' };
}

/** Refuses a mistyped placeholder, which would otherwise reach every customer as it is. */
export function parseReminderTemplate(text: string): Result<string, TemplateError> {
  const template = parseRequiredText(text, LIMITS.reminderTemplateLength);
  if (!template.ok) return template;
  const literalText = REMINDER_PLACEHOLDERS.reduce(
    (rest, placeholder) => rest.replaceAll(placeholder, ''),
    template.value,
  );
  return /[{}]/.test(literalText) ? { ok: false, error: 'unknown_placeholder' } : template;
}
