import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { getCustomerLists } from '@/domain/customers/customerSummaries';

/**
 * While the calling screen is focused, derives every customer's balance in idle time after each
 * change, so that the next visit to Home or Customers finds the Open sales and the lists cached.
 */
export function useIdleCustomerLists(): void {
  const store = useLedgerStore();
  useFocusEffect(
    useCallback(() => {
      const deriveLists = (): unknown => getCustomerLists(store.ledger);
      let callbackId = requestIdleCallback(deriveLists);
      const unsubscribe = store.state.subscribe(() => {
        cancelIdleCallback(callbackId);
        callbackId = requestIdleCallback(deriveLists);
      });
      return () => {
        unsubscribe();
        cancelIdleCallback(callbackId);
      };
    }, [store]),
  );
}
