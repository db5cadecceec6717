import { useCallback, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatMonth } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { CalendarMonth } from '@/domain/ledger/records';
import { findLatestResultMonth, type SaleFilter } from '@/domain/sales/saleList';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { AddSalesButtons } from './AddSalesButtons';

/** For a month without sales. */
export function NoSales(): ReactNode {
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('sales.list.emptyTitle')}
      message={t('sales.list.emptyMessage')}
    >
      <AddSalesButtons />
    </EmptyState>
  );
}

interface NoResultsProps {
  filter: SaleFilter;
  onClearFilter: () => void;
  onSelectMonth: (month: CalendarMonth) => void;
}

/** For a filter that lists nothing. It leads to another month if the search has results there. */
export function NoResults({ filter, onClearFilter, onSelectMonth }: NoResultsProps): ReactNode {
  const resultMonth = useLedgerSelector(
    useCallback((ledger) => findLatestResultMonth(ledger, filter), [filter]),
  );
  return (
    <EmptyState icon="search-outline" tone="neutral" title={t('sales.list.noResults')}>
      {resultMonth && (
        <Button
          label={t('sales.list.showMonth', { month: formatMonth(resultMonth) })}
          onPress={() => onSelectMonth(resultMonth)}
        />
      )}
      <Button label={t('sales.list.clearFilter')} variant="outlined" onPress={onClearFilter} />
    </EmptyState>
  );
}
