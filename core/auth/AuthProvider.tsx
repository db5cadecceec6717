import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { createRequiredContext } from '@/core/createRequiredContext';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { getAccountMode, type AccountMode } from '@/services/auth/accountMode';
import { AccountService } from '@/services/auth/accountService';

const [AuthContext, useAccountService] = createRequiredContext<AccountService>('AuthProvider');
export { useAccountService };

export function useAccountMode(): AccountMode {
  return useStore(useLedgerStore().state, getAccountMode);
}

/** The phone number or e-mail address of the ledger's account, or null without one. */
export function useAccountIdentity(): string | null {
  return useStore(useLedgerStore().state, ({ sync }) => sync.account?.identity ?? null);
}

/** Runs sync, the purge and any outstanding deletion while the app is open. */
export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const adapters = useAdapters();
  const store = useLedgerStore();
  const service = useMemo(() => new AccountService(adapters, store), [adapters, store]);

  useEffect(() => {
    const stopService = service.start();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void service.resume();
    });
    return () => {
      subscription.remove();
      stopService();
    };
  }, [service]);

  return <AuthContext value={service}>{children}</AuthContext>;
}
