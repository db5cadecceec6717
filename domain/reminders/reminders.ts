import { getCustomerSummary, type CustomerSummary } from '../customers/customerSummaries';
import { MILLISECONDS_PER_DAY } from '../dates';
import { compareSalesByAge, groupOpenSalesByCustomer } from '../ledger/balances';
import { createMetadata, type ActionContext } from '../ledger/changes';
import { listCustomerIds } from '../ledger/customerIdentity';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { LIMITS } from '../ledger/limits';
import type { CalendarDate, Timestamp } from '../ledger/records';
import type { Result } from '../result';
import { getLeftoverLinesByCustomer } from '../review/results';
import { getCustomerIdsWithSuggestions } from '../review/suggestions';
import { getAgeInDays } from '../sales/ageBands';
import type { ReminderValues } from './reminderTemplate';

/** A reminder as it would be sent now. It is never stored, since the balance can change. */
export interface ReminderDraft extends ReminderValues {
  customerId: string;
  phone: string;
  /** The oldest Open sales, up to the record's limit. */
  saleIds: string[];
}

/** Why a customer who owes money is not selected for a batch by default. */
export type ReminderCaution = 'no_phone' | 'pending_suggestion' | 'leftover_transfer' | 'recently_reminded';

export function getReminderValues(
  { customer, balance, oldestOpenDate }: CustomerSummary,
  today: CalendarDate,
): ReminderValues {
  return { name: customer.name, amount: balance, days: getAgeInDays(oldestOpenDate ?? today, today) };
}

export function prepareReminder(
  ledger: Ledger,
  customerId: string,
  today: CalendarDate,
): Result<ReminderDraft, 'paid' | 'no_phone'> {
  const summary = getCustomerSummary(ledger, customerId);
  if (!summary || summary.balance === 0) return { ok: false, error: 'paid' };
  const { id, phone } = summary.customer;
  if (!phone) return { ok: false, error: 'no_phone' };

  const saleIds = [...(groupOpenSalesByCustomer(ledger).get(id) ?? [])]
    .sort(compareSalesByAge)
    .slice(0, LIMITS.reminderSaleCount)
    .map((sale) => sale.id);
  return { ok: true, value: { ...getReminderValues(summary, today), customerId: id, phone, saleIds } };
}

/** Call it only after WhatsApp has opened with the draft's message. */
export function recordReminder(
  { customerId, saleIds, amount }: ReminderDraft,
  context: ActionContext,
): ChangeSet {
  return {
    reminders: [{ ...createMetadata(context.createId()), customerId, saleIds, amount, sentAt: context.now }],
  };
}

/** Includes reminders to the customers who were merged into this one. */
export function getLastRemindedAt(ledger: Ledger, customerId: string): Timestamp | null {
  let lastRemindedAt: Timestamp | null = null;
  for (const id of listCustomerIds(ledger, customerId)) {
    for (const { sentAt } of ledger.reminders.listBy('customerId', id)) {
      if (lastRemindedAt === null || sentAt > lastRemindedAt) lastRemindedAt = sentAt;
    }
  }
  return lastRemindedAt;
}

export function isRecentlyReminded(ledger: Ledger, customerId: string, now: Timestamp): boolean {
  const lastRemindedAt = getLastRemindedAt(ledger, customerId);
  return lastRemindedAt !== null && now - lastRemindedAt < MILLISECONDS_PER_DAY;
}

export function getReminderCaution(
  ledger: Ledger,
  { customer }: CustomerSummary,
  now: Timestamp,
): ReminderCaution | null {
  if (!customer.phone) return 'no_phone';
  if (getCustomerIdsWithSuggestions(ledger).has(customer.id)) return 'pending_suggestion';
  if (getLeftoverLinesByCustomer(ledger).has(customer.id)) return 'leftover_transfer';
  return isRecentlyReminded(ledger, customer.id, now) ? 'recently_reminded' : null;
}
