import { useCallback, useMemo, useState } from 'react';

import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { getCustomerLists, type CustomerSummary } from '@/domain/customers/customerSummaries';
import type { Ledger } from '@/domain/ledger/ledger';
import { getReminderCaution, type ReminderCaution } from '@/domain/reminders/reminders';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

export interface ReminderCandidate {
  summary: CustomerSummary;
  caution: ReminderCaution | null;
  isSelected: boolean;
}

interface ReminderSelection {
  candidates: ReminderCandidate[];
  setIsSelected: (customerId: string, isSelected: boolean) => void;
  /** Selecting all leaves out the customers with a caution: each takes a tap of their own. */
  setAreAllSelected: (areAllSelected: boolean) => void;
}

/** Only the merchant's own taps are state, so the default follows a new phone number or suggestion. */
export function useReminderSelection(): ReminderSelection {
  const store = useLedgerStore();
  const [isSelectedByDefault, setIsSelectedByDefault] = useState(true);
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const debtors = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => {
        const { now } = store.createContext();
        return getCustomerLists(ledger).unpaid.map((summary) => ({
          summary,
          caution: getReminderCaution(ledger, summary, now),
        }));
      },
      [store],
    ),
  );

  const candidates = useMemo(
    () =>
      debtors.map(({ summary, caution }) => ({
        summary,
        caution,
        isSelected:
          caution !== 'no_phone' && (choices.get(summary.customer.id) ?? (isSelectedByDefault && !caution)),
      })),
    [choices, debtors, isSelectedByDefault],
  );

  const setIsSelected = useCallback((customerId: string, isSelected: boolean) => {
    setChoices((previousChoices) => new Map(previousChoices).set(customerId, isSelected));
  }, []);

  function setAreAllSelected(areAllSelected: boolean): void {
    setIsSelectedByDefault(areAllSelected);
    setChoices(new Map());
  }

  return { candidates, setIsSelected, setAreAllSelected };
}
