import { useState, type ReactNode } from 'react';

import { AmountInput } from '@/components/ui/AmountInput';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { METHOD_ICONS } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { Agorot, PaymentMethod } from '@/domain/ledger/records';
import { formatAmountInput, parseAmountInput, type AmountError } from '@/domain/money';
import { recordCustomerPayment } from '@/domain/sales/payments';
import { useCommit } from '@/hooks/useCommit';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useToday } from '@/hooks/useToday';

const METHOD_OPTIONS = (['Cash', 'Bank', 'Wallet'] as const).map((method) => ({
  value: method,
  label: t(`common.methods.${method}`),
  icon: METHOD_ICONS[method],
}));

interface PaymentSheetProps {
  customerId: string;
  balance: Agorot;
  onClose: () => void;
}

function describeError(error: AmountError): string {
  return t(error === 'too_large' ? 'customers.payment.exceedsBalance' : `common.amountErrors.${error}`);
}

function describeOutcome(remainingAmount: Agorot): string {
  if (remainingAmount === 0) return t('customers.payment.settlesBalance');
  return t('customers.payment.leavesBalance', { amount: formatInlineAmount(remainingAmount) });
}

/** Records a full or part payment. The amount starts as the whole balance. */
export function PaymentSheet({ customerId, balance, onClose }: PaymentSheetProps): ReactNode {
  const commit = useCommit();
  const confirmDiscard = useConfirmDiscard();
  const today = useToday();
  const [initialText] = useState(() => formatAmountInput(balance));
  const [amountText, setAmountText] = useState(initialText);
  const [method, setMethod] = useState<PaymentMethod>('Cash');
  const [date, setDate] = useState(today);
  const amount = parseAmountInput(amountText, { maximum: balance });

  async function savePayment(): Promise<void> {
    if (!amount.ok) return;
    const input = { customerId, amount: amount.value, method, date };
    const message = t('customers.payment.recorded', { amount: formatInlineAmount(amount.value) });
    const result = await commit((ledger, context) => recordCustomerPayment(ledger, input, context), {
      message,
      canUndo: true,
    });
    if (result) onClose();
  }

  async function requestClose(): Promise<void> {
    if (amountText === initialText || amountText === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('customers.payment.record')}
      subtitle={t('customers.payment.subtitle', { amount: formatInlineAmount(balance) })}
      onClose={requestClose}
      footer={<Button label={t('customers.payment.save')} isDisabled={!amount.ok} onPress={savePayment} />}
    >
      <AmountInput
        label={t('customers.payment.amount')}
        value={amountText}
        onChangeText={setAmountText}
        selectTextOnFocus
        hint={amount.ok ? describeOutcome(balance - amount.value) : undefined}
        error={amount.ok ? null : describeError(amount.error)}
      />
      <Field
        label={t('customers.payment.method')}
        hint={method === 'Bank' ? t('customers.payment.bankHint') : undefined}
      >
        <SegmentedControl
          label={t('customers.payment.method')}
          options={METHOD_OPTIONS}
          value={method}
          onChange={setMethod}
        />
      </Field>
      <DateField label={t('customers.payment.date')} value={date} onChange={setDate} maximumDate={today} />
    </Sheet>
  );
}
