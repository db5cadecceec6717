import { useCallback } from 'react';

import { t } from '@/core/i18n/translate';
import { toCalendarDate } from '@/domain/dates';
import type { Ledger } from '@/domain/ledger/ledger';
import type { CalendarDate } from '@/domain/ledger/records';
import { getLastRemindedAt } from '@/domain/reminders/reminders';
import { getCustomerIdsWithSuggestions } from '@/domain/review/suggestions';
import { getAgeInDays } from '@/domain/sales/ageBands';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

export interface CollectionStatus {
  hasPendingSuggestion: boolean;
  /** How long ago the last reminder was, in words. Null if there was none. */
  lastReminderAge: string | null;
}

/** One subscription serves every row of a list. */
export function useCollectionStatusGetter(today: CalendarDate): (customerId: string) => CollectionStatus {
  return useLedgerSelector(
    useCallback(
      (ledger: Ledger) => (customerId: string) => {
        const lastRemindedAt = getLastRemindedAt(ledger, customerId);
        return {
          hasPendingSuggestion: getCustomerIdsWithSuggestions(ledger).has(customerId),
          lastReminderAge:
            lastRemindedAt === null
              ? null
              : t('common.counts.daysAgo', { count: getAgeInDays(toCalendarDate(lastRemindedAt), today) }),
        };
      },
      [today],
    ),
  );
}
