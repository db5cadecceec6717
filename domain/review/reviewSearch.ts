import { createCustomerFilter } from '../customers/customerSearch';
import { getCustomer } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import type { Agorot, BankLine, Sale } from '../ledger/records';
import { parseAmountInput } from '../money';
import { normalizeName } from '../names/normalizeName';
import type { Results } from './results';

/** A shorter number would be found in most phone and account numbers, so it means an amount. */
const SHORT_NUMBER = /^\d{1,4}$/;

export interface ReviewFilter {
  acceptsSale: (sale: Sale) => boolean;
  acceptsLine: (line: BankLine) => boolean;
}

/** `15` finds ₪15.50 and ₪150.00, so that the list narrows as the amount is typed. */
function createAmountFilter(normalizedQuery: string): (amount: Agorot) => boolean {
  const parsed = parseAmountInput(normalizedQuery);
  if (!parsed.ok) return () => false;
  return (amount) => amount === parsed.value || String(amount / 100).startsWith(normalizedQuery);
}

/** Finds sales and bank lines by name, phone, description, amount or reference. Null for an empty `query`. */
export function createReviewFilter(ledger: Ledger, query: string): ReviewFilter | null {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return null;
  const words = normalizedQuery.split(' ');
  const isShortNumber = SHORT_NUMBER.test(normalizedQuery);
  const acceptsAmount = createAmountFilter(normalizedQuery);
  const acceptsCustomer = createCustomerFilter(query);
  const acceptsReference = (reference: string | null): boolean =>
    isShortNumber ? reference === normalizedQuery : !!reference?.toLowerCase().includes(normalizedQuery);

  return {
    acceptsSale({ amount, reference, customerId }) {
      if (acceptsAmount(amount) || acceptsReference(reference)) return true;
      const customer = isShortNumber ? undefined : getCustomer(ledger, customerId);
      return customer !== undefined && acceptsCustomer(customer);
    },
    acceptsLine({ amount, reference, normalizedPayer }) {
      if (acceptsAmount(amount) || acceptsReference(reference)) return true;
      return !isShortNumber && words.every((word) => normalizedPayer.includes(word));
    },
  };
}

/** A matched line or a suggestion is found through the line or through any of its sales. */
export function searchResults(ledger: Ledger, results: Results, query: string): Results {
  const filter = createReviewFilter(ledger, query);
  if (!filter) return results;
  const { acceptsLine, acceptsSale } = filter;
  const acceptsMatchedLine = (line: BankLine): boolean =>
    acceptsLine(line) ||
    ledger.matches.listBy('bankLineId', line.id).some(({ state, saleId }) => {
      const sale = state === 'Confirmed' ? ledger.sales.get(saleId) : undefined;
      return sale !== undefined && acceptsSale(sale);
    });
  return {
    matched: results.matched.filter(acceptsMatchedLine),
    suggested: results.suggested.filter(({ line, sales }) => acceptsLine(line) || sales.some(acceptsSale)),
    unmatchedSales: results.unmatchedSales.filter(acceptsSale),
    unmatchedLines: results.unmatchedLines.filter(acceptsLine),
    ignoredLines: results.ignoredLines.filter(acceptsLine),
    leftoverLines: results.leftoverLines.filter(acceptsMatchedLine),
  };
}
