import { compareStrings } from '../collections';
import { listCustomers } from '../ledger/customerIdentity';
import { memoizeByRevision, type Ledger } from '../ledger/ledger';
import type { Customer } from '../ledger/records';
import { normalizeName } from '../names/normalizeName';
import { getNationalNumber } from '../phones';

const PHONE_QUERY = /^\+?[\d\s\-().]+$/;
const COUNTRY_CODE = /^(?:(?:\+|00)(?:97[02]?|9)?|97[02](?=0?5))0?/;

/** The digits to look for in a number's local form, or null if `normalizedQuery` is not a number. */
function getPhoneFragment(normalizedQuery: string): string | null {
  if (!PHONE_QUERY.test(normalizedQuery)) return null;
  return normalizedQuery.replace(/[^\d+]/g, '').replace(COUNTRY_CODE, '0') || null;
}

/**
 * Accepts a customer whose name contains every word of `query`, in any order and any spelling, or
 * whose phone contains its digits. An empty `query` accepts everyone.
 */
export function createCustomerFilter(query: string): (customer: Customer) => boolean {
  const normalizedQuery = normalizeName(query);
  const words = normalizedQuery.split(' ');
  const phoneFragment = getPhoneFragment(normalizedQuery);
  return ({ normalizedName, phone }) => {
    if (phoneFragment && phone && `0${getNationalNumber(phone)}`.includes(phoneFragment)) return true;
    for (const word of words) if (!normalizedName.includes(word)) return false;
    return true;
  };
}

function compareCustomersByName(first: Customer, second: Customer): number {
  return compareStrings(first.normalizedName, second.normalizedName) || compareStrings(first.id, second.id);
}

export const listCustomersByName = memoizeByRevision(
  (ledger): readonly Customer[] => listCustomers(ledger).sort(compareCustomersByName),
  'customers',
);

/** The customers that `query` finds, for a picker: names that start with it first, each group by name. */
export function searchCustomers(ledger: Ledger, query: string): Customer[] {
  const normalizedQuery = normalizeName(query);
  const customers = listCustomersByName(ledger).filter(createCustomerFilter(query));
  return [
    ...customers.filter(({ normalizedName }) => normalizedName.startsWith(normalizedQuery)),
    ...customers.filter(({ normalizedName }) => !normalizedName.startsWith(normalizedQuery)),
  ];
}
