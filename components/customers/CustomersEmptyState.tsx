import type { ReactNode } from 'react';

import { AddSalesButtons } from '@/components/sales/AddSalesButtons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/core/i18n/translate';
import type { CustomerFilter } from '@/domain/customers/customerSummaries';

export function NoCustomers(): ReactNode {
  return (
    <EmptyState
      icon="people-outline"
      title={t('customers.empty.title')}
      message={t('customers.empty.message')}
    >
      <AddSalesButtons />
    </EmptyState>
  );
}

interface NoListedCustomersProps {
  filter: CustomerFilter;
  isSearching: boolean;
  /** The customers that the search finds under any filter. */
  matchCount: number;
  onShowAll: () => void;
  onClearSearch: () => void;
}

/** There are customers, but the search or the filter leaves none. */
export function NoListedCustomers({
  filter,
  isSearching,
  matchCount,
  onShowAll,
  onClearSearch,
}: NoListedCustomersProps): ReactNode {
  if (matchCount === 0) {
    return (
      <EmptyState icon="search-outline" tone="neutral" title={t('customers.empty.noMatch')}>
        <Button label={t('customers.empty.clearSearch')} variant="outlined" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  if (isSearching) {
    return (
      <EmptyState icon="search-outline" tone="neutral" title={t('customers.empty.noMatchInFilter')}>
        <Button
          label={t('customers.empty.showAllMatches', { count: matchCount })}
          variant="outlined"
          onPress={onShowAll}
        />
      </EmptyState>
    );
  }
  const isAllPaid = filter === 'unpaid';
  return (
    <EmptyState
      icon={isAllPaid ? 'checkmark-done-outline' : 'time-outline'}
      tone={isAllPaid ? 'success' : 'neutral'}
      title={t(isAllPaid ? 'customers.empty.unpaid' : 'customers.empty.paid')}
    >
      <Button label={t('customers.empty.showAll')} variant="outlined" onPress={onShowAll} />
    </EmptyState>
  );
}
