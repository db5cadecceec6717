import { memo, type ReactNode } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroupItem } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import type { CalendarDate } from '@/domain/ledger/records';
import type { CollectionStatus } from '@/hooks/customers/useCollectionStatusGetter';

import { AgeBadge } from './AgeBadge';
import { describePhone } from './describePhone';

interface CustomerRowProps extends CustomerSummary, CollectionStatus {
  today: CalendarDate;
  isFirst: boolean;
  isLast: boolean;
  onPress: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  balance,
  openSaleCount,
  oldestOpenDate,
  hasPendingSuggestion,
  lastReminderAge,
  today,
  isFirst,
  isLast,
  onPress,
}: CustomerRowProps): ReactNode {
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
