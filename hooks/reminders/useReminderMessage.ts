import { useCallback } from 'react';

import { t } from '@/core/i18n/translate';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import type { Ledger } from '@/domain/ledger/ledger';
import { getSettings } from '@/domain/ledger/merchant';
import { getReminderValues } from '@/domain/reminders/reminders';
import { fillReminderTemplate, type ReminderValues } from '@/domain/reminders/reminderTemplate';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

export function buildReminderMessage(ledger: Ledger, values: ReminderValues): string {
  return fillReminderTemplate(getSettings(ledger).reminderTemplate ?? t('reminders.defaultTemplate'), values);
}

export function useReminderMessage(summary: CustomerSummary): string {
  const today = useToday();
  return useLedgerSelector(
    useCallback(
      (ledger: Ledger) => buildReminderMessage(ledger, getReminderValues(summary, today)),
      [summary, today],
    ),
  );
}
