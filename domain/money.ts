import { LIMITS } from './ledger/limits';
import type { Agorot } from './ledger/records';
import type { Result } from './result';
import { formatCount, normalizeDigits, removeInvisibleMarks } from './text';

export type AmountError = 'empty' | 'not_a_number' | 'too_many_decimals' | 'not_positive' | 'too_large';

const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^(-?)(\d*)(?:[.,](\d*))?$/;

/** Formats 125000 as `1,250.00`. */
export function formatDecimal(amount: Agorot): string {
  const magnitude = Math.abs(amount);
  const shekels = formatCount(Math.floor(magnitude / 100));
  return `${amount < 0 ? '-' : ''}${shekels}.${String(magnitude % 100).padStart(2, '0')}`;
}

/** Formats 125000 as `₪ 1,250.00`, with a no-break space. */
export function formatAmount(amount: Agorot): string {
  return `₪\u00a0${formatDecimal(amount)}`;
}

/** Formats an amount for editing: 125000 as `1250`, 7550 as `75.50`. */
export function formatAmountInput(amount: Agorot): string {
  return formatDecimal(amount).replaceAll(',', '').replace(/\.00$/, '');
}

/**
 * Parses a typed amount. A comma before groups of three digits separates thousands; any other
 * comma is the decimal key of the phone's keypad.
 */
export function parseAmountInput(
  text: string,
  { minimum = 1, maximum = LIMITS.saleAmount }: { minimum?: Agorot; maximum?: Agorot } = {},
): Result<Agorot, AmountError> {
  const typed = normalizeDigits(removeInvisibleMarks(text))
    .replaceAll('₪', '')
    .replaceAll('٫', '.')
    .replace(/[٬،]/g, ',')
    .trim();
  if (typed === '') return { ok: false, error: 'empty' };

  const ungrouped = GROUPED_THOUSANDS.test(typed) ? typed.replaceAll(',', '') : typed;
  const [, sign, shekels = '', fraction = ''] = DECIMAL_NUMBER.exec(ungrouped) ?? [];
  if (shekels === '' && fraction === '') return { ok: false, error: 'not_a_number' };
  if (fraction.length > 2) return { ok: false, error: 'too_many_decimals' };

  const amount = Number(shekels) * 100 + Number(fraction.padEnd(2, '0'));
  if (sign === '-' || amount < minimum) return { ok: false, error: 'not_positive' };
  if (amount > maximum) return { ok: false, error: 'too_large' };
  return { ok: true, value: amount };
}
