import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/core/i18n/translate';
import { getMonth, getMonthPeriod } from '@/domain/dates';
import { groupOpenSalesByCustomer } from '@/domain/ledger/balances';
import { resolveCustomerId } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import type { BankLine } from '@/domain/ledger/records';
import { getLeftoverLinesByCustomer } from '@/domain/review/results';
import { getCustomerIdsWithSuggestions, getPendingSuggestions } from '@/domain/review/suggestions';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

function findSuggestedLine(ledger: Ledger, customerId: string): BankLine | undefined {
  if (!getCustomerIdsWithSuggestions(ledger).has(customerId)) return undefined;
  return [...getPendingSuggestions(ledger).values()].find(({ sales }) =>
    sales.some((sale) => resolveCustomerId(ledger, sale.customerId) === customerId),
  )?.line;
}

function findWaitingTransfer(
  ledger: Ledger,
  customerId: string,
): { line: BankLine; tab: 'suggested' | 'matched' } | undefined {
  const suggestedLine = findSuggestedLine(ledger, customerId);
  if (suggestedLine) return { line: suggestedLine, tab: 'suggested' };
  if (!groupOpenSalesByCustomer(ledger).has(customerId)) return undefined;
  const leftoverLine = getLeftoverLinesByCustomer(ledger).get(customerId);
  return leftoverLine && { line: leftoverLine, tab: 'matched' };
}

/** Says that the customer may already have paid: a suggestion names them, or their transfer has a leftover. */
export function WaitingTransferNotice({ customerId }: { customerId: string }): ReactNode {
  const navigation = useNavigation();
  const transfer = useLedgerSelector(
    useCallback((ledger: Ledger) => findWaitingTransfer(ledger, customerId), [customerId]),
  );
  if (!transfer) return null;

  const { line, tab } = transfer;
  const isSuggested = tab === 'suggested';
  return (
    <Notice
      tone="warning"
      icon="sparkles-outline"
      message={t(isSuggested ? 'customers.detail.pendingSuggestion' : 'customers.detail.leftover')}
    >
      <Button
        label={t(isSuggested ? 'customers.detail.reviewSuggestion' : 'customers.detail.reviewLeftover')}
        variant="outlined"
        isCompact
        onPress={() =>
          navigation.navigate('Results', {
            period: getMonthPeriod(getMonth(line.date)),
            tab,
            bankLineId: line.id,
          })
        }
      />
    </Notice>
  );
}
