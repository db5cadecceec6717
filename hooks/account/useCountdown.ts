import { useEffect, useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import type { Timestamp } from '@/domain/ledger/records';

/** Whole seconds until `endTime`. It reads the clock, because timers pause while the merchant is in another app. */
export function useCountdown(endTime: Timestamp): number {
  const { clock } = useAdapters();
  const [tick, setTick] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - clock.getTime()) / 1000));

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setTick(tick + 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds, tick]);

  return remainingSeconds;
}
