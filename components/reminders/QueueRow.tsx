import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { RowGroupItem } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { Tone } from '@/core/theme/tokens';
import type { QueueItem, QueueItemStatus } from '@/domain/reminders/reminderQueue';

const STATUS_TONES: Record<QueueItemStatus | 'next', Tone> = {
  next: 'info',
  waiting: 'neutral',
  reminded: 'success',
  paid: 'success',
  skipped: 'warning',
  no_phone: 'warning',
};

interface QueueRowProps extends QueueItem {
  isNext: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** Opens the customer, where a number that WhatsApp did not know can be switched to the other prefix. */
export const QueueRow = memo(function QueueRow({
  summary,
  status,
  isNext,
  isFirst,
  isLast,
}: QueueRowProps): ReactNode {
  const navigation = useNavigation();
  const { customer, balance } = summary;
  const shownStatus = isNext ? 'next' : status;
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={customer.name}
        subtitle={formatInlineAmount(balance)}
        leading={<Avatar name={customer.name} />}
        trailing={
          <Badge label={t(`reminders.queue.statuses.${shownStatus}`)} tone={STATUS_TONES[shownStatus]} />
        }
        onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      />
    </RowGroupItem>
  );
});
