import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';

import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { Ledger } from '@/domain/ledger/ledger';

/**
 * Derives a value from the ledger, and again after each change. A hidden screen catches up when it
 * is next focused. `select` must be stable: a module-level function, or wrapped in `useCallback`.
 * The ledger is updated in place, so `select` must return derived values, never the ledger or a table.
 */
export function useLedgerSelector<Value>(select: (ledger: Ledger) => Value): Value {
  const store = useLedgerStore();
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.state.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  const state = useSyncExternalStore(subscribe, store.state.getState);
  return useMemo(() => select(state.ledger), [select, state]);
}
