import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { openWhatsAppChat } from '@/services/whatsApp';

/** Opens the support chat. Without WhatsApp, offers to copy the number. */
export function useContactSupport(): () => Promise<void> {
  const { config, linkOpener, clipboard } = useAdapters();
  const showToast = useShowToast();

  async function copyNumber(): Promise<void> {
    await clipboard.copyText(config.supportPhone);
    showToast({ message: t('settings.support.copied') });
  }

  return async () => {
    const text = t('settings.support.greeting', { version: config.version });
    if ((await openWhatsAppChat(linkOpener, { phone: config.supportPhone, text })) === 'opened') return;
    showToast({
      message: t('reminders.whatsAppMissing'),
      isError: true,
      action: { label: t('settings.support.copy'), onPress: copyNumber },
    });
  };
}
