import { useCallback, type ReactNode } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { METHOD_ICONS, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, formatInlineAmount, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getBankName } from '@/domain/banks/banks';
import type { Sale } from '@/domain/ledger/records';
import { listSettlements, type Settlement } from '@/domain/ledger/settlements';
import { summarizeSale } from '@/domain/sales/saleList';
import { isolateUserText } from '@/domain/text';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { SALE_STATUS_TONES } from './tones';

function describeSettlement(settlement: Settlement): { title: string; icon: IconName; detail?: string } {
  switch (settlement.kind) {
    case 'payment': {
      const { method } = settlement.payment;
      return { title: t(`statement.entries.payments.${method}`), icon: METHOD_ICONS[method] };
    }
    case 'transfer':
      return {
        title: joinCaption(t('statement.entries.transfer'), getBankName(settlement.bankLine)),
        icon: METHOD_ICONS.Bank,
        detail: isolateUserText(settlement.bankLine.payerText),
      };
    case 'writeOff':
      return { title: t('statement.entries.writeOff'), icon: 'remove-circle-outline' };
  }
}

function SettlementRow({ settlement }: { settlement: Settlement }): ReactNode {
  const { title, icon, detail } = describeSettlement(settlement);
  return (
    <ListRow
      title={title}
      subtitle={joinCaption(formatDate(settlement.date, useToday()), detail)}
      leading={<IconTile icon={icon} tone="success" />}
      trailing={<AmountText amount={settlement.amount} color="success" />}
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
      </RowGroup>
    </Field>
  );
}
