import { getCustomerSummary, type CustomerSummary } from '../customers/customerSummaries';
import { resolveCustomerId } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import type { Timestamp } from '../ledger/records';
import { getLastRemindedAt } from './reminders';

/**
 * A batch of reminders. It holds the merchant's decisions only: who was reminded and who has paid
 * are read from the ledger, so the queue cannot disagree with it after the app is killed.
 */
export interface ReminderQueue {
  customerIds: string[];
  skippedIds: string[];
  startedAt: Timestamp;
}

export type QueueItemStatus = 'waiting' | 'reminded' | 'skipped' | 'paid' | 'no_phone';

export interface QueueItem {
  summary: CustomerSummary;
  status: QueueItemStatus;
}

export function skipCustomer(queue: ReminderQueue, customerId: string): ReminderQueue {
  return { ...queue, skippedIds: [...queue.skippedIds, customerId] };
}

function resolveCustomerIds(ledger: Ledger, customerIds: readonly string[]): Set<string> {
  return new Set(customerIds.map((id) => resolveCustomerId(ledger, id)));
}

/** The queue's customers in order, once each after merges. The first `waiting` one is next. */
export function listQueueItems(ledger: Ledger, queue: ReminderQueue): QueueItem[] {
  const skippedIds = resolveCustomerIds(ledger, queue.skippedIds);

  function getStatus({ customer, balance }: CustomerSummary): QueueItemStatus {
    const lastRemindedAt = getLastRemindedAt(ledger, customer.id);
    if (lastRemindedAt !== null && lastRemindedAt >= queue.startedAt) return 'reminded';
    if (balance === 0) return 'paid';
    if (skippedIds.has(customer.id)) return 'skipped';
    return customer.phone ? 'waiting' : 'no_phone';
  }

  return [...resolveCustomerIds(ledger, queue.customerIds)].flatMap((customerId) => {
    const summary = getCustomerSummary(ledger, customerId);
    return summary ? [{ summary, status: getStatus(summary) }] : [];
  });
}
