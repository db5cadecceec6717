import { useCallback, useState } from 'react';

import { getMonth } from '@/domain/dates';
import type { CalendarMonth } from '@/domain/ledger/records';
import { findLatestActiveMonth, getMonthTotals, type MonthTotals } from '@/domain/sales/totals';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

interface HomeMonth {
  month: CalendarMonth;
  setMonth: (month: CalendarMonth) => void;
  totals: MonthTotals;
  /** The current month, when it is empty and an earlier month stands in for it. */
  skippedMonth: CalendarMonth | null;
}

/** Until a month is chosen, shows the latest month that has a sale or a bank line. */
export function useHomeMonth(): HomeMonth {
  const currentMonth = getMonth(useToday());
  const [selectedMonth, setMonth] = useState<CalendarMonth>();
  const { month, totals } = useLedgerSelector(
    useCallback(
      (ledger) => {
        const shownMonth =
          selectedMonth ??
          findLatestActiveMonth(ledger, ['sales', 'bankLines'], currentMonth) ??
          currentMonth;
        return { month: shownMonth, totals: getMonthTotals(ledger, shownMonth) };
      },
      [currentMonth, selectedMonth],
    ),
  );
  const skippedMonth = !selectedMonth && month !== currentMonth ? currentMonth : null;
  return { month, setMonth, totals, skippedMonth };
}
