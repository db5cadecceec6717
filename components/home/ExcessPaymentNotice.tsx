import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatDate, formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getCustomerBalance } from '@/domain/ledger/balances';
import { getCustomer } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import {
  discardExcessPayment,
  listExcessPayments,
  moveExcessPayment,
  type ExcessPayment,
} from '@/domain/sales/excessPayments';
import { isolateUserText } from '@/domain/text';
import { useCommit } from '@/hooks/useCommit';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

function findFirstExcess(
  ledger: Ledger,
): (ExcessPayment & { customerName: string; hasBalance: boolean }) | undefined {
  const [excess] = listExcessPayments(ledger);
  const customer = excess && getCustomer(ledger, excess.customerId);
  if (!excess || !customer) return undefined;
  return { ...excess, customerName: customer.name, hasBalance: getCustomerBalance(ledger, customer.id) > 0 };
}

/** Asks what to do with a recorded payment that does not count, one payment at a time. */
export function ExcessPaymentNotice(): ReactNode {
  const excess = useLedgerSelector(findFirstExcess);
  const commit = useCommit();
  const today = useToday();
  if (!excess) return null;

  const { payment, customerName, excessAmount, hasBalance } = excess;
  const message = t('home.excessPayment.message', {
    amount: formatInlineAmount(excessAmount),
    name: isolateUserText(customerName),
    date: formatDate(payment.date, today),
  });
  return (
    <Notice tone="warning" title={t('home.excessPayment.title')} message={message}>
      {hasBalance && (
        <Button
          label={t('home.excessPayment.move')}
          variant="outlined"
          isCompact
          onPress={() =>
            commit((ledger) => moveExcessPayment(ledger, payment.id), {
              message: t('home.excessPayment.moved'),
              canUndo: true,
            })
          }
        />
      )}
      <Button
        label={t('home.excessPayment.discard')}
        variant="outlined"
        isCompact
        onPress={() =>
          commit((ledger) => discardExcessPayment(ledger, payment.id), {
            message: t('home.excessPayment.discarded'),
            canUndo: true,
          })
        }
      />
    </Notice>
  );
}
