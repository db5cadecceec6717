import { compareStrings } from '../collections';
import type { Ledger } from './ledger';
import type { Customer } from './records';

/**
 * Follows merges to the surviving customer's id. If two phones merged customers into each other,
 * the smallest id of the cycle survives.
 */
export function resolveCustomerId(ledger: Ledger, customerId: string): string {
  if (!ledger.customers.get(customerId)?.mergedIntoId) return customerId;
  const visitedIds: string[] = [];
  let id = customerId;
  while (!visitedIds.includes(id)) {
    const targetId = ledger.customers.get(id)?.mergedIntoId;
    if (!targetId || !ledger.customers.get(targetId)) return id;
    visitedIds.push(id);
    id = targetId;
  }
  return visitedIds.slice(visitedIds.indexOf(id)).sort(compareStrings)[0] ?? id;
}

/** The customer that `customerId` refers to after merges. Undefined until a sync has delivered it. */
export function getCustomer(ledger: Ledger, customerId: string): Customer | undefined {
  return ledger.customers.get(resolveCustomerId(ledger, customerId));
}

/** The customers that were not merged away. */
export function listCustomers(ledger: Ledger): Customer[] {
  return ledger.customers
    .list()
    .filter(({ id, mergedIntoId }) => mergedIntoId === null || resolveCustomerId(ledger, id) === id);
}

/** The surviving customer's id, followed by the ids of the customers merged into it. */
export function listCustomerIds(ledger: Ledger, customerId: string): string[] {
  const ids = new Set([resolveCustomerId(ledger, customerId)]);
  for (const id of ids) {
    for (const mergedCustomer of ledger.customers.listBy('mergedIntoId', id)) ids.add(mergedCustomer.id);
  }
  return [...ids];
}
