import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { LIST_PROPS } from '@/components/ui/Screen';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import { useToday } from '@/hooks/useToday';

import { CustomerRow } from './CustomerRow';

const NO_ROWS: readonly CustomerSummary[] = [];

interface CustomerListProps {
  summaries: readonly CustomerSummary[];
  /** The list returns to its top when this changes. */
  scrollKey: string;
}

/** The rows render at low priority, so that a tap on the tab or a filter paints first. */
export const CustomerList = memo(function CustomerList({
  summaries,
  scrollKey,
}: CustomerListProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const listRef = useRef<FlatList<CustomerSummary>>(null);
  const isScrolled = useRef(false);
  const rows = useDeferredValue(summaries, NO_ROWS);
  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('Customer', { customerId }),
    [navigation],
  );

  useEffect(() => {
    if (isScrolled.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  return (
    <FlatList
      {...LIST_PROPS}
      ref={listRef}
      data={rows}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
      }}
      // Keyed by index, so that a keystroke updates the mounted rows and mounts no new ones.
      keyExtractor={(_summary, index) => String(index)}
      renderItem={({ item, index }) => (
        <CustomerRow
          summary={item}
          today={today}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          onPress={openCustomer}
        />
      )}
    />
  );
});
