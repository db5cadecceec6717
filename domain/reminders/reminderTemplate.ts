import type { Agorot } from '../ledger/records';
import { formatAmount } from '../money';

export const REMINDER_PLACEHOLDERS = ['{name}', '{amount}', '{days}'] as const;

export interface ReminderValues {
  name: string;
  /** The customer's balance. */
  amount: Agorot;
  /** The age of the oldest Open sale. */
  days: number;
}

const PLACEHOLDER = /\{(name|amount|days)\}/g;

/** Fills `template` in one pass, so a placeholder or a `$&` inside a value stays as it is. */
export function fillReminderTemplate(template: string, { name, amount, days }: ReminderValues): string {
  const texts = { name, amount: formatAmount(amount), days: String(days) };
  return template.replace(PLACEHOLDER, (_placeholder, key: keyof ReminderValues) => texts[key]);
}
