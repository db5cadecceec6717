import { useEffect, useState } from 'react';

import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { ActionContext } from '@/domain/ledger/changes';
import type { Ledger } from '@/domain/ledger/ledger';

import { useReportError } from '../useReportError';

/** Fills caches and changes nothing. */
export type Preparation = (ledger: Ledger, context: ActionContext) => Promise<void>;

/** Runs `prepare`, which must be stable, and returns true once it has finished. */
export function usePreparation(prepare: Preparation): boolean {
  const store = useLedgerStore();
  const reportError = useReportError();
  const [finishedPreparation, setFinishedPreparation] = useState<Preparation | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void prepare(store.ledger, store.createContext())
      .catch(reportError)
      .then(() => isCurrent && setFinishedPreparation(() => prepare));
    return () => {
      isCurrent = false;
    };
  }, [prepare, reportError, store]);

  return finishedPreparation === prepare;
}
