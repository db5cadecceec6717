import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactNode } from 'react';

import { RecyclingList } from '@/components/ui/RecyclingList';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import { useCollectionStatusGetter } from '@/hooks/customers/useCollectionStatusGetter';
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
  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('Customer', { customerId }),
    [navigation],
  );
  const getCollectionStatus = useCollectionStatusGetter(today);

  return (
    <RecyclingList
      items={summaries}
      scrollKey={scrollKey}
      renderItem={({ item, index }) => (
        <CustomerRow
          {...item}
          {...getCollectionStatus(item.customer.id)}
          today={today}
          isFirst={index === 0}
          isLast={index === summaries.length - 1}
          onPress={openCustomer}
        />
      )}
    />
  );
});
