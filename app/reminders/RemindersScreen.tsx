import type { ReactNode } from 'react';

import { ReminderProgress } from '@/components/reminders/ReminderProgress';
import { ReminderSelection } from '@/components/reminders/ReminderSelection';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';
import { useReminderQueue } from '@/hooks/reminders/useReminderQueue';

export function RemindersScreen(): ReactNode {
  const { isLoading, items, startQueue, skipItem, endQueue } = useReminderQueue();
  if (isLoading) return <Screen title={t('reminders.title')}>{null}</Screen>;
  if (!items) return <ReminderSelection onStart={startQueue} />;
  return <ReminderProgress items={items} onSkip={skipItem} onEnd={endQueue} />;
}
