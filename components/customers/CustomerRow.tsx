import { memo, type ReactNode } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroupItem } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import type { CalendarDate } from '@/domain/ledger/records';
import { useCollectionStatus } from '@/hooks/customers/useCollectionStatus';

import { AgeBadge } from './AgeBadge';
import { describePhone } from './describePhone';

interface CustomerRowProps {
  summary: CustomerSummary;
  today: CalendarDate;
  isFirst: boolean;
  isLast: boolean;
  onPress: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerRow({
  summary,
  today,
  isFirst,
  isLast,
  onPress,
}: CustomerRowProps): ReactNode {
  const { customer, balance, openSaleCount, oldestOpenDate } = summary;
  const { hasPendingSuggestion, lastReminderAge } = useCollectionStatus(customer.id, today);

  function getCaption(): string {
    if (balance === 0) return describePhone(customer);
    if (hasPendingSuggestion) return t('reminders.cautions.pending_suggestion');
    const reminder = lastReminderAge && t('reminders.reminded', { age: lastReminderAge });
    return joinCaption(
      t('common.counts.sales', { count: openSaleCount }),
      customer.phone ? reminder : t('customers.phone.missing'),
    );
  }

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={customer.name}
        subtitle={getCaption()}
        leading={<Avatar name={customer.name} tone={balance > 0 ? 'info' : 'neutral'} />}
        trailing={
          <>
            {balance > 0 && <AmountText amount={balance} />}
            <AgeBadge oldestOpenDate={oldestOpenDate} today={today} />
          </>
        }
        onPress={() => onPress(customer.id)}
      />
    </RowGroupItem>
  );
});
