import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { NewSaleButton } from '@/components/sales/NewSaleButton';
import { SaleDayList, type SaleListItem } from '@/components/sales/SaleDayList';
import { MethodFilter, StatusFilter } from '@/components/sales/SaleFilters';
import { NoResults, NoSales } from '@/components/sales/SalesEmptyState';
import { MonthSwitcher } from '@/components/ui/MonthSwitcher';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/core/i18n/translate';
import type { TabParamList } from '@/core/routes';
import { useSaleList } from '@/hooks/sales/useSaleList';

export function SalesScreen({ route }: BottomTabScreenProps<TabParamList, 'Sales'>): ReactNode {
  const { month, setMonth, filter, updateFilter, clearFilter, list, listFilter } = useSaleList(route.params);
  const listRef = useRef<FlatList<SaleListItem>>(null);
  useScrollToTop(listRef);
  const isFiltered = Object.values(listFilter).some(Boolean);

  return (
    <Screen
      title={t('common.tabs.sales')}
      actions={<MethodFilter value={filter.method} onChange={(method) => updateFilter({ method })} />}
      toolbar={
        <>
          <MonthSwitcher month={month} onChange={setMonth} />
          <SearchField
            placeholder={t('sales.list.search')}
            value={filter.query}
            onChangeText={(query) => updateFilter({ query })}
          />
          <StatusFilter
            value={filter.status}
            counts={list.countsByStatus}
            onChange={(status) => updateFilter({ status })}
          />
        </>
      }
      hasList
    >
      <SaleDayList
        // A new list starts at the top and mounts one screen of rows, not the old list's whole window.
        key={JSON.stringify([month, listFilter])}
        ref={listRef}
        days={list.days}
        emptyState={
          isFiltered ? (
            <NoResults filter={listFilter} onClearFilter={clearFilter} onSelectMonth={setMonth} />
          ) : (
            <NoSales />
          )
        }
      />
      {list.days.length > 0 && <NewSaleButton />}
    </Screen>
  );
}
