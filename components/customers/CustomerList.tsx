import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { LIST_PROPS } from '@/components/ui/Screen';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import { useToday } from '@/hooks/useToday';

import { CustomerRow } from './CustomerRow';

interface CustomerListProps {
  summaries: readonly CustomerSummary[];
  /** The list returns to its top when this changes. */
  scrollKey: string;
}

export const CustomerList = memo(function CustomerList({
  summaries,
  scrollKey,
}: CustomerListProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const listRef = useRef<FlatList<CustomerSummary>>(null);
  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('Customer', { customerId }),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  return (
    <FlatList
      {...LIST_PROPS}
      ref={listRef}
      data={summaries}
      keyExtractor={({ customer }) => customer.id}
      renderItem={({ item, index }) => (
        <CustomerRow
          summary={item}
          today={today}
          isFirst={index === 0}
          isLast={index === summaries.length - 1}
          onPress={openCustomer}
        />
      )}
    />
  );
});
