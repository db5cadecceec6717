import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/core/i18n/translate';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import { useCopyMessage } from '@/hooks/reminders/useCopyMessage';
import { useReminderMessage } from '@/hooks/reminders/useReminderMessage';

import { MessagePreview } from './MessagePreview';

export function MessageSheet({
  summary,
  onClose,
}: {
  summary: CustomerSummary;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const message = useReminderMessage(summary);
  const copyMessage = useCopyMessage();

  function openTemplateEditor(): void {
    onClose();
    navigation.navigate('ReminderTemplate');
  }

  return (
    <Sheet title={t('reminders.message')} subtitle={t('reminders.messageDescription')} onClose={onClose}>
      <MessagePreview text={message} />
      <Button
        label={t('reminders.copy')}
        icon="copy-outline"
        variant="outlined"
        onPress={() => copyMessage(message).then(onClose)}
      />
      <Button label={t('reminders.editTemplate')} variant="text" isCompact onPress={openTemplateEditor} />
    </Sheet>
  );
}
