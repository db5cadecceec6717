import { memo, type ReactNode } from 'react';

import { AgeBadge } from '@/components/customers/AgeBadge';
import { describePhone } from '@/components/customers/describePhone';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { RowGroupItem } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/core/i18n/translate';
import type { CalendarDate, Customer } from '@/domain/ledger/records';
import type { ReminderCandidate } from '@/hooks/reminders/useReminderSelection';

interface CandidateRowProps extends ReminderCandidate {
  today: CalendarDate;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (customerId: string, isSelected: boolean) => void;
  onAddPhone: (customer: Customer) => void;
}

/** A checkbox, or for a customer with no phone a button that adds one. */
export const CandidateRow = memo(function CandidateRow(props: CandidateRowProps): ReactNode {
  const { summary, caution, isSelected, today, isFirst, isLast, onSelect, onAddPhone } = props;
  const { customer, balance, oldestOpenDate } = summary;
  const hasPhone = caution !== 'no_phone';
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        role={hasPhone ? 'checkbox' : 'button'}
        aria-checked={hasPhone ? isSelected : undefined}
        title={customer.name}
        subtitle={
          caution ? (
            <AppText variant="caption" color={hasPhone ? 'warning' : 'primary'}>
              {t(`reminders.cautions.${caution}`)}
            </AppText>
          ) : (
            describePhone(customer)
          )
        }
        leading={
          hasPhone ? (
            <Checkbox isChecked={isSelected} />
          ) : (
            <Icon name="add-circle-outline" size={24} color="primary" />
          )
        }
        trailing={
          <>
            <AmountText amount={balance} />
            <AgeBadge oldestOpenDate={oldestOpenDate} today={today} />
          </>
        }
        onPress={() => (hasPhone ? onSelect(customer.id, !isSelected) : onAddPhone(customer))}
      />
    </RowGroupItem>
  );
});
