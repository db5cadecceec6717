import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useAccountIdentity, useAccountService } from '@/core/auth/AuthProvider';
import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { formatIdentity } from '@/domain/sync/identity';
import type { LocalDataAction, Session } from '@/services/auth/accountService';

interface CodeVerification {
  /** Resolves to false if the merchant declined a question about the phone's data, or left the screen. */
  verifyCode: (code: string) => Promise<boolean>;
  isVerifying: boolean;
}

function useLocalDataConsent(): (action: LocalDataAction) => Promise<boolean> {
  const store = useLedgerStore();
  const currentIdentity = useAccountIdentity();
  const requestConfirmation = useConfirm();

  return async (action) => {
    if (action !== 'merge' && action !== 'replace') return true;
    const { pendingCount } = store.ledger;
    const isDestructive = action === 'replace';
    const sentences = [
      t(`account.signIn.${action}.message`, { identity: formatIdentity(currentIdentity ?? '') }),
    ];
    if (isDestructive && pendingCount > 0) {
      const changes = t('account.changeCount', { count: pendingCount });
      sentences.push(t('account.signIn.replace.pendingWarning', { changes }));
    }
    return requestConfirmation({
      title: t(`account.signIn.${action}.title`),
      message: sentences.join(' '),
      confirmLabel: t(`account.signIn.${action}.confirm`),
      isDestructive,
    });
  };
}

export function useCodeVerification(identity: string): CodeVerification {
  const service = useAccountService();
  const { haptics } = useAdapters();
  const showToast = useShowToast();
  const requestConsent = useLocalDataConsent();
  const [isVerifying, setIsVerifying] = useState(false);
  // A code works once, so a retry after a later step has failed reuses its session.
  const sessionRef = useRef<Session | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function signIn(code: string): Promise<boolean> {
    const session = sessionRef.current ?? (await service.verifyCode(identity, code));
    sessionRef.current = session;
    const localDataAction = await service.chooseLocalDataAction(session);
    if (!isMountedRef.current || !(await requestConsent(localDataAction))) return false;
    await service.completeSignIn(session, localDataAction);
    haptics.signalSuccess();
    showToast({ message: t(session.hasData ? 'account.signIn.restoring' : 'account.signIn.succeeded') });
    return true;
  }

  function verifyCode(code: string): Promise<boolean> {
    setIsVerifying(true);
    return signIn(code).finally(() => setIsVerifying(false));
  }

  return { verifyCode, isVerifying };
}
