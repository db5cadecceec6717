import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/core/i18n/translate';
import { getMonth, getMonthPeriod } from '@/domain/dates';
import { resolveCustomerId } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import type { BankLine } from '@/domain/ledger/records';
import { getCustomerIdsWithSuggestions, getPendingSuggestions } from '@/domain/review/suggestions';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

function findSuggestedLine(ledger: Ledger, customerId: string): BankLine | undefined {
  if (!getCustomerIdsWithSuggestions(ledger).has(customerId)) return undefined;
  return [...getPendingSuggestions(ledger).values()].find(({ sales }) =>
    sales.some((sale) => resolveCustomerId(ledger, sale.customerId) === customerId),
  )?.line;
}

/** Says that the customer may already have paid. Renders nothing unless a suggestion names them. */
export function SuggestionNotice({ customerId }: { customerId: string }): ReactNode {
  const navigation = useNavigation();
  const line = useLedgerSelector(
    useCallback((ledger: Ledger) => findSuggestedLine(ledger, customerId), [customerId]),
  );
  if (!line) return null;

  return (
    <Notice tone="warning" icon="sparkles-outline" message={t('customers.detail.pendingSuggestion')}>
      <Button
        label={t('customers.detail.reviewSuggestion')}
        variant="outlined"
        isCompact
        onPress={() =>
          navigation.navigate('Results', {
            period: getMonthPeriod(getMonth(line.date)),
            tab: 'suggested',
            bankLineId: line.id,
          })
        }
      />
    </Notice>
  );
}
