import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { isRecentlyReminded, prepareReminder, recordReminder } from '@/domain/reminders/reminders';
import { useCommit } from '@/hooks/useCommit';
import { openWhatsAppChat } from '@/services/whatsApp';

import { useCopyMessage } from './useCopyMessage';
import { buildReminderMessage } from './useReminderMessage';

/** Opens WhatsApp with the balance as it is at that moment, and then records the reminder. */
export function useSendReminder(): (customerId: string) => Promise<void> {
  const { linkOpener } = useAdapters();
  const store = useLedgerStore();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const copyMessage = useCopyMessage();
  const commit = useCommit();

  function confirmRepeat(): Promise<boolean> {
    return requestConfirmation({
      title: t('reminders.recent.title'),
      message: t('reminders.recent.message'),
      confirmLabel: t('reminders.recent.confirm'),
    });
  }

  return async (customerId) => {
    const { now, today } = store.createContext();
    if (isRecentlyReminded(store.ledger, customerId, now) && !(await confirmRepeat())) return;

    const draft = prepareReminder(store.ledger, customerId, today);
    if (!draft.ok) return showToast({ message: t(`reminders.errors.${draft.error}`) });

    const text = buildReminderMessage(store.ledger, draft.value);
    if ((await openWhatsAppChat(linkOpener, { phone: draft.value.phone, text })) === 'unavailable') {
      const action = { label: t('reminders.copy'), onPress: () => copyMessage(text) };
      return showToast({ message: t('reminders.whatsAppMissing'), isError: true, action });
    }
    await commit((_ledger, context) => recordReminder(draft.value, context));
  };
}
