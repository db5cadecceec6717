import { useState, type ReactNode } from 'react';

import { METHOD_OPTIONS } from '@/components/sales/methodOptions';
import { AmountInput } from '@/components/ui/AmountInput';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { Agorot, PaymentMethod, Sale } from '@/domain/ledger/records';
import { formatAmountInput, parseAmountInput, type AmountError } from '@/domain/money';
import { recordCustomerPayment, recordSalePayment } from '@/domain/sales/payments';
import { useCommit } from '@/hooks/useCommit';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useToday } from '@/hooks/useToday';

interface PaymentSheetProps {
  customerId: string;
  /** Pays this sale only, in place of the customer's oldest sales. */
  sale?: Sale;
  /** What remains of `sale`, or else the customer's balance. */
  balance: Agorot;
  onClose: () => void;
}

/** The sheet's texts for a customer's balance, and for one sale. */
type TextScope = 'customers.payment' | 'sales.payment';

function describeError(scope: TextScope, error: AmountError): string {
  return t(error === 'too_large' ? `${scope}.exceedsBalance` : `common.amountErrors.${error}`);
}

function describeOutcome(scope: TextScope, remainingAmount: Agorot): string {
  if (remainingAmount === 0) return t(`${scope}.settlesBalance`);
  return t(`${scope}.leavesBalance`, { amount: formatInlineAmount(remainingAmount) });
}

/** Records a full or part payment. The amount starts as the whole balance. */
export function PaymentSheet({ customerId, sale, balance, onClose }: PaymentSheetProps): ReactNode {
  const commit = useCommit();
  const confirmDiscard = useConfirmDiscard();
  const today = useToday();
  const [initialText] = useState(() => formatAmountInput(balance));
  const [amountText, setAmountText] = useState(initialText);
  const [method, setMethod] = useState<PaymentMethod>(sale?.method === 'Wallet' ? 'Wallet' : 'Cash');
  const [date, setDate] = useState(today);
  const amount = parseAmountInput(amountText, { maximum: balance });
  const scope = sale ? 'sales.payment' : 'customers.payment';

  async function savePayment(): Promise<void> {
    if (!amount.ok) return;
    const input = { amount: amount.value, method, date };
    const message = t('customers.payment.recorded', { amount: formatInlineAmount(amount.value) });
    const result = await commit(
      (ledger, context) =>
        sale
          ? recordSalePayment(ledger, { ...input, saleId: sale.id }, context)
          : recordCustomerPayment(ledger, { ...input, customerId }, context),
      {
        message,
        canUndo: true,
      },
    );
    if (result) onClose();
  }

  async function requestClose(): Promise<void> {
    if (amountText === initialText || amountText === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('customers.payment.record')}
      subtitle={t(`${scope}.subtitle`, { amount: formatInlineAmount(balance) })}
      onClose={requestClose}
      footer={<Button label={t('customers.payment.save')} isDisabled={!amount.ok} onPress={savePayment} />}
    >
      <AmountInput
        label={t('customers.payment.amount')}
        value={amountText}
        onChangeText={setAmountText}
        selectTextOnFocus
        hint={amount.ok ? describeOutcome(scope, balance - amount.value) : undefined}
        error={amount.ok ? null : describeError(scope, amount.error)}
      />
      <Field
        label={t('common.fields.method')}
        hint={method === 'Bank' ? t('customers.payment.bankHint') : undefined}
      >
        <SegmentedControl
          label={t('common.fields.method')}
          options={METHOD_OPTIONS}
          value={method}
          onChange={setMethod}
        />
      </Field>
      <DateField label={t('customers.payment.date')} value={date} onChange={setDate} maximumDate={today} />
    </Sheet>
  );
}
