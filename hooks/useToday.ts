import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/ledger/records';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The phone's date, read again on each render and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToAppState, () => toCalendarDate(clock.getTime()));
}
