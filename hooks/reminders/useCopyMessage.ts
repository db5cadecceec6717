import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useReportError } from '@/hooks/useReportError';

export function useCopyMessage(): (text: string) => Promise<void> {
  const { clipboard } = useAdapters();
  const showToast = useShowToast();
  const reportError = useReportError();
  return (text) =>
    clipboard.copyText(text).then(() => showToast({ message: t('reminders.copied') }), reportError);
}
