import { t } from '@/core/i18n/translate';
import type { Ledger } from '@/domain/ledger/ledger';
import { getSettings } from '@/domain/ledger/merchant';
import { fillReminderTemplate, type ReminderValues } from '@/domain/reminders/reminderTemplate';

export function buildReminderMessage(ledger: Ledger, values: ReminderValues): string {
  return fillReminderTemplate(getSettings(ledger).reminderTemplate ?? t('reminders.defaultTemplate'), values);
}
