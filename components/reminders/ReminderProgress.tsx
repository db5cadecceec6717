import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BalanceCard } from '@/components/customers/BalanceCard';
import { WaitingTransferNotice } from '@/components/customers/WaitingTransferNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { LIST_PROPS, Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { useConfirm } from '@/core/feedback/ConfirmProvider';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import type { QueueItem } from '@/domain/reminders/reminderQueue';
import { formatCount } from '@/domain/text';
import { useReminderMessage } from '@/hooks/reminders/useReminderMessage';
import { useSendReminder } from '@/hooks/reminders/useSendReminder';

import { MessagePreview } from './MessagePreview';
import { QueueRow } from './QueueRow';

interface ReminderProgressProps {
  items: QueueItem[];
  onSkip: (customerId: string) => Promise<void>;
  onEnd: () => Promise<void>;
}

function NextReminder({ summary }: { summary: CustomerSummary }): ReactNode {
  const message = useReminderMessage(summary);
  return (
    <>
      <WaitingTransferNotice customerId={summary.customer.id} />
      <BalanceCard summary={summary} showsName>
        <MessagePreview text={message} />
        <AppText variant="caption" color="muted" isCentered>
          {t('reminders.queue.hint')}
        </AppText>
      </BalanceCard>
    </>
  );
}

function QueueSummary({ items }: { items: QueueItem[] }): ReactNode {
  const remindedCount = formatCount(items.filter(({ status }) => status === 'reminded').length);
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={t('reminders.queue.finishedTitle')}
      message={t('reminders.queue.finished', { remindedCount, count: items.length })}
    />
  );
}

/** The second step of a batch: one customer after another, and then the outcome. */
export function ReminderProgress({ items, onSkip, onEnd }: ReminderProgressProps): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const sendReminder = useSendReminder();
  const waitingItems = items.filter(({ status }) => status === 'waiting');
  const next = waitingItems[0]?.summary;
  const completedCount = items.length - waitingItems.length;

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reminders.queue.endTitle'),
      message: t('reminders.queue.endMessage', {
        customers: t('common.counts.customers', { count: waitingItems.length }),
      }),
      confirmLabel: t('reminders.queue.endConfirm'),
      cancelLabel: t('reminders.queue.endCancel'),
    });
    if (isConfirmed) await onEnd();
  }

  return (
    <Screen
      title={t('reminders.title')}
      subtitle={
        next &&
        t('reminders.queue.position', { position: formatCount(completedCount + 1), count: items.length })
      }
      actions={
        next && <Button label={t('reminders.queue.end')} variant="text" isCompact onPress={confirmEnd} />
      }
      toolbar={
        next && <ProgressBar label={t('reminders.queue.progress')} fraction={completedCount / items.length} />
      }
      hasList
      footer={
        next ? (
          <Row>
            <Button
              label={t('reminders.queue.send')}
              icon="logo-whatsapp"
              tone="success"
              style={styles.sendButton}
              onPress={() => sendReminder(next.customer.id)}
            />
            <Button
              label={t('reminders.queue.skip')}
              variant="outlined"
              style={styles.skipButton}
              onPress={() => onSkip(next.customer.id)}
            />
          </Row>
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <FlatList
        {...LIST_PROPS}
        initialNumToRender={4}
        data={items}
        keyExtractor={({ summary }) => summary.customer.id}
        renderItem={({ item, index }) => (
          <QueueRow
            {...item}
            isNext={item.summary === next}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {next ? <NextReminder summary={next} /> : <QueueSummary items={items} />}
            <SectionTitle title={t('reminders.queue.list')} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, marginBottom: SPACING.md },
  sendButton: { flex: 2 },
  skipButton: { flex: 1 },
});
