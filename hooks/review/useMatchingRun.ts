import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import type { RootStackParamList } from '@/core/routes';
import type { Period } from '@/domain/dates';
import { runMatching } from '@/domain/matching/runMatching';
import { waitForNextTask } from '@/services/yieldThread';

import { useCommit } from '../useCommit';

interface MatchingRun {
  /** Null while no run is in progress. At 100 percent the results are being stored. */
  runProgress: { period: Period; percent: number } | null;
  /** Replaces the screen with Results, unless the run fails or the merchant has left. */
  startRun: (period: Period) => Promise<void>;
}

/** With `initialPeriod`, a run starts on mount. */
export function useMatchingRun(initialPeriod: Period | null): MatchingRun {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { haptics } = useAdapters();
  const commit = useCommit();
  const [runPeriod, setRunPeriod] = useState(initialPeriod);
  const [percent, setPercent] = useState(0);

  async function executeRun(period: Period): Promise<void> {
    const reportProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    const result = await commit((ledger, context) => runMatching(ledger, period, context, reportProgress), {
      origin: 'automatic',
    });
    if (!result) {
      setRunPeriod(null);
    } else if (navigation.isFocused()) {
      haptics.signalSuccess();
      navigation.replace('Results', { period, isAfterRun: true });
    }
  }

  async function startRun(period: Period): Promise<void> {
    setRunPeriod(period);
    setPercent(0);
    await waitForNextTask();
    await executeRun(period);
  }

  const executeInitialRun = useEffectEvent(() => initialPeriod && executeRun(initialPeriod));
  useEffect(() => {
    const timer = setTimeout(() => void executeInitialRun());
    return () => clearTimeout(timer);
  }, []);

  return { runProgress: runPeriod && { period: runPeriod, percent }, startRun };
}
