import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CustomerList } from '@/components/customers/CustomerList';
import { NoCustomers, NoListedCustomers } from '@/components/customers/CustomersEmptyState';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { CUSTOMER_FILTERS } from '@/domain/customers/customerSummaries';
import { useCustomerList } from '@/hooks/customers/useCustomerList';

export function CustomersScreen(): ReactNode {
  const navigation = useNavigation();
  const { customerCount, outstandingAmount, query, setQuery, listedQuery, filter, setFilter, lists } =
    useCustomerList();
  const isOwed = outstandingAmount > 0;
  const hasRows = lists[filter].length > 0;

  if (customerCount === 0) {
    return (
      <Screen title={t('common.tabs.customers')}>
        <NoCustomers />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('common.tabs.customers')}
      subtitle={
        isOwed ? t('customers.outstanding', { amount: formatInlineAmount(outstandingAmount) }) : undefined
      }
      actions={
        isOwed && (
          <Button
            label={t('common.actions.remind')}
            icon="logo-whatsapp"
            variant="tinted"
            tone="success"
            isCompact
            onPress={() => navigation.navigate('Reminders')}
          />
        )
      }
      toolbar={
        <>
          <SearchField placeholder={t('customers.search')} value={query} onChangeText={setQuery} />
          <ChipRow>
            {CUSTOMER_FILTERS.map((value) => (
              <Chip
                key={value}
                label={t(`customers.filters.${value}`)}
                count={lists[value].length}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        </>
      }
      hasList={hasRows}
    >
      {hasRows ? (
        <CustomerList summaries={lists[filter]} scrollKey={`${filter} ${listedQuery}`} />
      ) : (
        <NoListedCustomers
          filter={filter}
          isSearching={listedQuery !== ''}
          matchCount={lists.all.length}
          onShowAll={() => setFilter('all')}
          onClearSearch={() => setQuery('')}
        />
      )}
    </Screen>
  );
}
