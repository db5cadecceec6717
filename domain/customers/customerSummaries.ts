import { groupOpenSalesByCustomer, sumRemainingAmounts } from '../ledger/balances';
import { getCustomer } from '../ledger/customerIdentity';
import { memoizeByRevision, type Ledger } from '../ledger/ledger';
import type { Agorot, CalendarDate, Customer } from '../ledger/records';
import { createCustomerFilter, listCustomersByName } from './customerSearch';

export const CUSTOMER_FILTERS = ['unpaid', 'paid', 'all'] as const;

export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

export interface CustomerSummary {
  customer: Customer;
  balance: Agorot;
  openSaleCount: number;
  /** The date of the oldest Open sale. Null when the balance is zero. */
  oldestOpenDate: CalendarDate | null;
}

export type CustomerLists = Record<CustomerFilter, readonly CustomerSummary[]>;

function summarizeCustomer(ledger: Ledger, customer: Customer): CustomerSummary {
  const openSales = groupOpenSalesByCustomer(ledger).get(customer.id);
  if (!openSales) return { customer, balance: 0, openSaleCount: 0, oldestOpenDate: null };

  let oldestOpenDate: CalendarDate | null = null;
  for (const { date } of openSales) {
    if (oldestOpenDate === null || date < oldestOpenDate) oldestOpenDate = date;
  }
  const balance = sumRemainingAmounts(ledger, openSales);
  return { customer, balance, openSaleCount: openSales.length, oldestOpenDate };
}

/** The summary of the customer that `customerId` refers to after merges. */
export function getCustomerSummary(ledger: Ledger, customerId: string): CustomerSummary | undefined {
  const customer = getCustomer(ledger, customerId);
  return customer && summarizeCustomer(ledger, customer);
}

/** Highest balance first, then by name. Paid sales add no cost. */
export const getCustomerLists = memoizeByRevision((ledger): CustomerLists => {
  const summaries = listCustomersByName(ledger).map((customer) => summarizeCustomer(ledger, customer));
  const unpaid = summaries
    .filter(({ balance }) => balance > 0)
    .sort((first, second) => second.balance - first.balance);
  const paid = summaries.filter(({ balance }) => balance === 0);
  return { unpaid, paid, all: unpaid.concat(paid) };
});

export function searchCustomerLists(ledger: Ledger, query: string): CustomerLists {
  const lists = getCustomerLists(ledger);
  if (query.trim() === '') return lists;

  const acceptsCustomer = createCustomerFilter(query);
  const unpaid = lists.unpaid.filter(({ customer }) => acceptsCustomer(customer));
  const paid = lists.paid.filter(({ customer }) => acceptsCustomer(customer));
  return { unpaid, paid, all: unpaid.concat(paid) };
}
