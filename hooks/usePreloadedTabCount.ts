import { startTransition, useEffect, useState } from 'react';

import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { buildIndexes } from '@/domain/ledger/ledger';
import { createThreadYielder } from '@/services/yieldThread';

/**
 * Builds the ledger's indexes once the thread is idle, and then counts up to `tabCount`, one step in
 * each idle period. The steps are transitions, so a touch interrupts the rendering that they cause.
 */
export function usePreloadedTabCount(tabCount: number): number {
  const store = useLedgerStore();
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    if (preloadedCount === tabCount) return;
    const callbackId = requestIdleCallback(async () => {
      if (preloadedCount === 0) await buildIndexes(store.ledger, createThreadYielder());
      startTransition(() => setPreloadedCount(preloadedCount + 1));
    });
    return () => cancelIdleCallback(callbackId);
  }, [preloadedCount, store, tabCount]);

  return preloadedCount;
}
