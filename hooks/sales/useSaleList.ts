import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { TabParamList } from '@/core/routes';
import { getMonth } from '@/domain/dates';
import type { Ledger } from '@/domain/ledger/ledger';
import type { CalendarMonth } from '@/domain/ledger/records';
import { filterSales, listMonthSales, type SaleFilter, type SaleList } from '@/domain/sales/saleList';
import { findLatestActiveMonth } from '@/domain/sales/totals';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

type SalesParams = TabParamList['Sales'];

const NO_FILTER: SaleFilter = { query: '', status: null, method: null };

interface SaleListState {
  month: CalendarMonth;
  setMonth: (month: CalendarMonth) => void;
  filter: SaleFilter;
  updateFilter: (changes: Partial<SaleFilter>) => void;
  clearFilter: () => void;
  list: SaleList;
  /** The filter that `list` was derived with. Its query lags behind typing. */
  listFilter: SaleFilter;
}

/** A link sets the filter, except that returning from a sale keeps a filter that still lists it. */
function selectFilter(ledger: Ledger, params: SalesParams, currentFilter: SaleFilter): SaleFilter {
  const savedSale = params?.savedSaleId ? ledger.sales.get(params.savedSaleId) : undefined;
  const isListed = savedSale && filterSales(ledger, [savedSale], currentFilter).days.length > 0;
  return isListed ? currentFilter : { ...NO_FILTER, status: params?.status ?? null };
}

/** Until a month is chosen, lists the latest month that has sales. */
export function useSaleList(params: SalesParams): SaleListState {
  const store = useLedgerStore();
  const currentMonth = getMonth(useToday());
  const [appliedParams, setAppliedParams] = useState(params);
  const [selectedMonth, setMonth] = useState(params?.month);
  const [filter, setFilter] = useState(() => selectFilter(store.ledger, params, NO_FILTER));
  if (params !== appliedParams) {
    setAppliedParams(params);
    setMonth(params?.month);
    setFilter(selectFilter(store.ledger, params, filter));
  }

  const { month, sales } = useLedgerSelector(
    useCallback(
      (ledger) => {
        const shownMonth =
          selectedMonth ?? findLatestActiveMonth(ledger, ['sales'], currentMonth) ?? currentMonth;
        return { month: shownMonth, sales: listMonthSales(ledger, shownMonth) };
      },
      [currentMonth, selectedMonth],
    ),
  );
  const { status, method } = filter;
  const query = useDeferredValue(filter.query);
  const listFilter = useMemo(() => ({ query, status, method }), [method, query, status]);
  const list = useLedgerSelector(
    useCallback((ledger) => filterSales(ledger, sales, listFilter), [listFilter, sales]),
  );

  return {
    month,
    setMonth,
    filter,
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
    clearFilter: useCallback(() => setFilter(NO_FILTER), []),
    list,
    listFilter,
  };
}
