import { useAccountService } from '@/core/auth/AuthProvider';
import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';

/** The account card's buttons. */
export function useAccountActions(): { syncNow: () => Promise<void>; signOut: () => Promise<void> } {
  const service = useAccountService();
  const store = useLedgerStore();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();

  async function syncNow(): Promise<void> {
    await service.syncEngine.retryAll();
    const { failure, rejectedRecords } = service.syncEngine.state.getState();
    const isError = failure !== null || rejectedRecords.size > 0;
    showToast({ message: t(isError ? 'account.card.syncFailed' : 'account.card.syncSucceeded'), isError });
  }

  function confirmSignOut(): Promise<boolean> {
    const { pendingCount } = store.ledger;
    if (pendingCount === 0) {
      return requestConfirmation({
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.confirm'),
      });
    }
    return requestConfirmation({
      title: t('account.signOut.pendingTitle'),
      message: t('account.signOut.pendingMessage', {
        changes: t('account.changeCount', { count: pendingCount }),
      }),
      confirmLabel: t('account.signOut.pendingConfirm'),
      cancelLabel: t('account.signOut.pendingCancel'),
      isDestructive: true,
    });
  }

  async function signOut(): Promise<void> {
    if (await confirmSignOut()) await service.signOut();
  }

  return { syncNow, signOut };
}
