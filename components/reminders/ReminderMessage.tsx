import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { RADII, SPACING } from '@/core/theme/tokens';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import type { Ledger } from '@/domain/ledger/ledger';
import { getReminderValues } from '@/domain/reminders/reminders';
import { buildReminderMessage } from '@/hooks/reminders/reminderMessage';
import { useCopyMessage } from '@/hooks/reminders/useCopyMessage';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

export function useReminderMessage(summary: CustomerSummary): string {
  const today = useToday();
  return useLedgerSelector(
    useCallback(
      (ledger: Ledger) => buildReminderMessage(ledger, getReminderValues(summary, today)),
      [summary, today],
    ),
  );
}

/** A message as a chat shows it. */
export function MessageBubble({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().bubble}>
      <AppText>{text}</AppText>
    </View>
  );
}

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

  function openSettings(): void {
    onClose();
    navigation.navigate('Settings');
  }

  return (
    <Sheet title={t('reminders.message')} subtitle={t('reminders.messageDescription')} onClose={onClose}>
      <MessageBubble text={message} />
      <Button
        label={t('reminders.copy')}
        icon="copy-outline"
        variant="outlined"
        onPress={() => copyMessage(message).then(onClose)}
      />
      <Button label={t('reminders.editTemplate')} variant="text" isCompact onPress={openSettings} />
    </Sheet>
  );
}

const useStyles = createStyles(({ tones }) => ({
  bubble: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderTopEndRadius: 0,
    backgroundColor: tones.success.fill,
  },
}));
