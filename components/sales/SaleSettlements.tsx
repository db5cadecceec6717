import { useCallback, useState, type ReactNode } from 'react';

import { PaymentSheet } from '@/components/customers/PaymentSheet';
import { AmountText } from '@/components/ui/AmountText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { METHOD_ICONS, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, formatInlineAmount, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { Sale } from '@/domain/ledger/records';
import { listSettlements, type Settlement } from '@/domain/ledger/settlements';
import { summarizeSale } from '@/domain/sales/saleList';
import { isolateUserText } from '@/domain/text';
import { describeEntry } from '@/hooks/statement/statementTexts';
import { useOpenEntry } from '@/hooks/statement/useOpenEntry';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { SALE_STATUS_TONES } from './tones';

function getSettlementIcon(settlement: Settlement): IconName {
  if (settlement.kind === 'writeOff') return 'remove-circle-outline';
  return METHOD_ICONS[settlement.kind === 'payment' ? settlement.payment.method : 'Bank'];
}

/** Reads and opens like the same entry of the customer's statement. */
function SettlementRow({ settlement }: { settlement: Settlement }): ReactNode {
  const openEntry = useOpenEntry();
  const today = useToday();
  const entry = { source: settlement, date: settlement.date };
  const payerText = settlement.kind === 'transfer' && isolateUserText(settlement.bankLine.payerText);
  return (
    <ListRow
      title={describeEntry(entry)}
      subtitle={joinCaption(formatDate(settlement.date, today), payerText)}
      leading={<IconTile icon={getSettlementIcon(settlement)} tone="success" />}
      trailing={<AmountText amount={settlement.amount} color="success" />}
      onPress={() => openEntry(entry)}
    />
  );
}

/** How much of a stored sale was paid, and how. */
export function SaleSettlements({ sale }: { sale: Sale }): ReactNode {
  const { status, remainingAmount, settlements } = useLedgerSelector(
    useCallback(
      (ledger) => ({ ...summarizeSale(ledger, sale), settlements: listSettlements(ledger, sale) }),
      [sale],
    ),
  );
  const [isRecordingPayment, setIsRecordingPayment] = useState(false);
  const openTitle =
    settlements.length > 0
      ? t('sales.remaining', { amount: formatInlineAmount(remainingAmount) })
      : t('sales.settlements.unpaid');
  return (
    <Field label={t('sales.settlements.title')}>
      <RowGroup>
        <ListRow
          title={status === 'Paid' ? t('sales.settlements.paid') : openTitle}
          trailing={<Badge label={t(`common.saleStatuses.${status}`)} tone={SALE_STATUS_TONES[status]} />}
        />
        {settlements.map((settlement) => (
          <SettlementRow
            key={
              settlement.kind === 'payment' ? settlement.payment.id : settlement.kind + settlement.match.id
            }
            settlement={settlement}
          />
        ))}
        {status === 'Open' && (
          <Button
            label={t('customers.payment.record')}
            icon="cash-outline"
            variant="text"
            onPress={() => setIsRecordingPayment(true)}
          />
        )}
      </RowGroup>
      {isRecordingPayment && (
        <PaymentSheet
          customerId={sale.customerId}
          sale={sale}
          balance={remainingAmount}
          onClose={() => setIsRecordingPayment(false)}
        />
      )}
    </Field>
  );
}
