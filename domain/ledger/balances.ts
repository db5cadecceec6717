import { compareStrings, groupBy, sumBy } from '../collections';
import { sumAllocation, type Allocation } from './conflicts';
import { listCustomerIds, resolveCustomerId } from './customerIdentity';
import { memoizeByRevision, type Ledger } from './ledger';
import type { Agorot, BankLine, BankLineStatus, Match, Sale, SaleStatus } from './records';

/** The sale's amount less payments, allocations and write-offs. Zero for a cancelled sale. */
export function getRemainingAmount(ledger: Ledger, saleId: string): Agorot {
  return Math.max(0, ledger.saleNetAmounts.get(saleId) + (ledger.conflicts.saleRefunds.get(saleId) ?? 0));
}

export function getSaleStatus(ledger: Ledger, sale: Sale): SaleStatus {
  if (sale.cancelled) return 'Cancelled';
  return getRemainingAmount(ledger, sale.id) > 0 ? 'Open' : 'Paid';
}

/** The part of a bank line that pays no sale yet. */
export function getUnallocatedAmount(ledger: Ledger, bankLineId: string): Agorot {
  return ledger.bankLineNetAmounts.get(bankLineId) + (ledger.conflicts.bankLineRefunds.get(bankLineId) ?? 0);
}

export function getBankLineStatus(ledger: Ledger, line: BankLine): BankLineStatus {
  if (getUnallocatedAmount(ledger, line.id) < line.amount) return 'Matched';
  return line.ignored ? 'Ignored' : 'Unmatched';
}

/** What counts of a confirmed match: its stored amounts, unless a conflict reduced them. */
export function getAllocation(ledger: Ledger, match: Match): Allocation {
  return ledger.conflicts.allocations.get(match.id) ?? match;
}

/** True for a confirmed match that settles some of its sale. */
export function isEffectiveMatch(ledger: Ledger, match: Match): boolean {
  return match.state === 'Confirmed' && sumAllocation(getAllocation(ledger, match)) > 0;
}

/** Oldest first, in the same order on every phone. */
export function compareSalesByAge(first: Sale, second: Sale): number {
  return (
    compareStrings(first.date, second.date) ||
    first.createdAt - second.createdAt ||
    compareStrings(first.id, second.id)
  );
}

/** Every Open sale, unordered. The cost depends on the Open sales only. */
export const listOpenSales = memoizeByRevision((ledger): readonly Sale[] => {
  const saleIds = new Set([
    ...ledger.saleNetAmounts.amountsById.keys(),
    ...ledger.conflicts.saleRefunds.keys(),
  ]);
  const openSales: Sale[] = [];
  for (const saleId of saleIds) {
    const sale = ledger.sales.get(saleId);
    if (sale && getRemainingAmount(ledger, saleId) > 0) openSales.push(sale);
  }
  return openSales;
});

/** Every bank line with an unallocated amount, unordered. The cost depends on those lines only. */
export function listUnallocatedLines(ledger: Ledger): BankLine[] {
  const lineIds = new Set([
    ...ledger.bankLineNetAmounts.amountsById.keys(),
    ...ledger.conflicts.bankLineRefunds.keys(),
  ]);
  return [...lineIds].flatMap(
    (id) => (getUnallocatedAmount(ledger, id) > 0 && ledger.bankLines.get(id)) || [],
  );
}

/** Open sales, unordered, by the id of the customer who owes them after merges. */
export const groupOpenSalesByCustomer = memoizeByRevision((ledger): ReadonlyMap<string, readonly Sale[]> =>
  groupBy(listOpenSales(ledger), (sale) => resolveCustomerId(ledger, sale.customerId)),
);

/** The sales of a customer and of the customers merged into them, in any status, oldest first. */
export function listCustomerSales(ledger: Ledger, customerId: string): Sale[] {
  return listCustomerIds(ledger, customerId)
    .flatMap((id) => ledger.sales.listBy('customerId', id))
    .sort(compareSalesByAge);
}

export function sumRemainingAmounts(ledger: Ledger, sales: Iterable<Sale>): Agorot {
  return sumBy(sales, (sale) => getRemainingAmount(ledger, sale.id));
}

export function getCustomerBalance(ledger: Ledger, customerId: string): Agorot {
  return sumRemainingAmounts(ledger, listCustomerSales(ledger, customerId));
}
