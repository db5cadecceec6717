import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { formatDate, formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { sumBy } from '@/domain/collections';
import { getMonth, getMonthPeriod } from '@/domain/dates';
import type { Payment } from '@/domain/ledger/records';
import { listPaymentGroup, removePayment } from '@/domain/sales/payments';
import type { StatementEntry } from '@/domain/statement/statement';
import { useCommit } from '@/hooks/useCommit';

/** A sale opens its form, a transfer its sheet in Results, and a payment offers its removal. */
export function useOpenEntry(): (entry: Pick<StatementEntry, 'source' | 'date'>) => void {
  const navigation = useNavigation();
  const store = useLedgerStore();
  const requestConfirmation = useConfirm();
  const commit = useCommit();

  return useCallback(
    ({ source, date }) => {
      async function confirmRemoval(payment: Payment): Promise<void> {
        const amount = sumBy(listPaymentGroup(store.ledger, payment.id), (part) => part.amount);
        const isConfirmed = await requestConfirmation({
          title: t('customers.payment.removeTitle'),
          message: t('customers.payment.removeMessage', {
            amount: formatInlineAmount(amount),
            date: formatDate(date),
          }),
          confirmLabel: t('customers.payment.remove'),
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await commit((ledger) => removePayment(ledger, payment.id), {
          message: t('customers.payment.removed'),
          canUndo: true,
        });
      }

      if (source.kind === 'sale') navigation.navigate('SaleForm', { saleId: source.sale.id });
      else if (source.kind === 'payment') void confirmRemoval(source.payment);
      else {
        const bankLineId = source.kind === 'transfer' ? source.bankLine.id : undefined;
        navigation.navigate('Results', {
          period: getMonthPeriod(getMonth(date)),
          tab: 'matched',
          bankLineId,
        });
      }
    },
    [commit, navigation, requestConfirmation, store],
  );
}
