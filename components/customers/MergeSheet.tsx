import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { RowGroupItem } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { LIST_PROPS } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/core/i18n/translate';
import { searchCustomers } from '@/domain/customers/customerSearch';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Customer } from '@/domain/ledger/records';
import { isolateUserText } from '@/domain/text';
import { useMergeCustomers } from '@/hooks/customers/useMergeCustomers';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { describePhone } from './describePhone';

/** Picks the customer that `customer` is merged into. */
export function MergeSheet({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactNode {
  const mergeCustomers = useMergeCustomers();
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  const candidates = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => searchCustomers(ledger, listedQuery).filter(({ id }) => id !== customer.id),
      [customer.id, listedQuery],
    ),
  );

  async function mergeInto(survivor: Customer): Promise<void> {
    if (await mergeCustomers(customer, survivor)) onClose();
  }

  return (
    <Sheet
      title={t('customers.merge.title')}
      subtitle={t('customers.merge.subtitle', { name: isolateUserText(customer.name) })}
      onClose={onClose}
      hasList
    >
      <SearchField placeholder={t('customers.search')} value={query} onChangeText={setQuery} />
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={undefined}
        data={candidates}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === candidates.length - 1}>
            <ListRow
              title={item.name}
              subtitle={describePhone(item)}
              leading={<Avatar name={item.name} />}
              onPress={() => mergeInto(item)}
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t(listedQuery ? 'customers.empty.noMatch' : 'customers.merge.noOthers')}
          />
        }
      />
    </Sheet>
  );
}
