import { useEffect, useState, type ReactNode } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { createRequiredContext } from '@/core/createRequiredContext';
import { LedgerStore } from '@/services/storage/ledgerStore';
import type { StorageError } from '@/services/storage/storageError';

interface LedgerProviderProps {
  loadingScreen: ReactNode;
  renderErrorScreen: (error: StorageError, retry: () => void) => ReactNode;
  children: ReactNode;
}

const [LedgerContext, useLedgerStore] = createRequiredContext<LedgerStore>('LedgerProvider');
export { useLedgerStore };

/** Renders `children` only with the whole ledger loaded: a failed read is never an empty ledger. */
export function LedgerProvider({
  loadingScreen,
  renderErrorScreen,
  children,
}: LedgerProviderProps): ReactNode {
  const adapters = useAdapters();
  const [store, setStore] = useState<LedgerStore | null>(null);
  const [error, setError] = useState<StorageError | null>(null);

  useEffect(() => {
    if (!store && !error) LedgerStore.open(adapters).then(setStore, setError);
  }, [adapters, error, store]);

  if (error) return renderErrorScreen(error, () => setError(null));
  if (!store) return loadingScreen;
  return <LedgerContext value={store}>{children}</LedgerContext>;
}
