import { useCallback, useDeferredValue, useState } from 'react';

import { sumBy } from '@/domain/collections';
import {
  getCustomerLists,
  searchCustomerLists,
  type CustomerFilter,
  type CustomerLists,
} from '@/domain/customers/customerSummaries';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Agorot } from '@/domain/ledger/records';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

interface CustomerListState {
  customerCount: number;
  outstandingAmount: Agorot;
  query: string;
  setQuery: (query: string) => void;
  /** The query that `lists` answers. It follows `query` once the keystroke has painted. */
  listedQuery: string;
  filter: CustomerFilter;
  setFilter: (filter: CustomerFilter) => void;
  lists: CustomerLists;
}

function getTotals(ledger: Ledger): Pick<CustomerListState, 'customerCount' | 'outstandingAmount'> {
  const { all, unpaid } = getCustomerLists(ledger);
  return { customerCount: all.length, outstandingAmount: sumBy(unpaid, ({ balance }) => balance) };
}

/** Until the merchant picks a filter, the list shows who has not paid and a search covers everyone. */
export function useCustomerList(): CustomerListState {
  const [query, setQuery] = useState('');
  const [chosenFilter, setFilter] = useState<CustomerFilter | null>(null);
  const listedQuery = useDeferredValue(query.trim());
  const totals = useLedgerSelector(getTotals);
  const lists = useLedgerSelector(
    useCallback((ledger: Ledger) => searchCustomerLists(ledger, listedQuery), [listedQuery]),
  );
  const filter = chosenFilter ?? (listedQuery === '' && totals.outstandingAmount > 0 ? 'unpaid' : 'all');
  return { ...totals, query, setQuery, listedQuery, filter, setFilter, lists };
}
