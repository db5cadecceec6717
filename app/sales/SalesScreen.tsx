import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { NewSaleButton } from '@/components/sales/NewSaleButton';
import { SaleDayList } from '@/components/sales/SaleDayList';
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
        scrollKey={JSON.stringify([month, listFilter])}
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
