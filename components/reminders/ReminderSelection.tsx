import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EditCustomerSheet } from '@/components/customers/EditCustomerSheet';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { LIST_PROPS, Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { formatDate } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING, TOUCH_TARGET } from '@/core/theme/tokens';
import { sumBy } from '@/domain/collections';
import type { Customer } from '@/domain/ledger/records';
import { getPendingWork } from '@/domain/sales/pendingWork';
import { formatCount } from '@/domain/text';
import { useReminderSelection } from '@/hooks/reminders/useReminderSelection';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { CandidateRow } from './CandidateRow';

/** Someone who transferred after the last imported statement still looks unpaid. */
function CoverageNotice(): ReactNode {
  const today = useToday();
  const endDate = useLedgerSelector(getPendingWork).latestStatement?.endDate;
  if (!endDate) return <Notice tone="warning" message={t('reminders.selection.noCoverage')} />;
  return <Notice message={t('reminders.selection.coverage', { date: formatDate(endDate, today) })} />;
}

/** The first step of a batch: choosing whom to remind. */
export function ReminderSelection({
  onStart,
}: {
  onStart: (customerIds: string[]) => Promise<void>;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { candidates, setIsSelected, setAreAllSelected } = useReminderSelection();
  const [editedCustomer, setEditedCustomer] = useState<Customer | null>(null);
  const selected = candidates.filter(({ isSelected }) => isSelected);
  const hasSelection = selected.length > 0;

  if (candidates.length === 0) {
    return (
      <Screen title={t('reminders.title')}>
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('reminders.selection.emptyTitle')}
          message={t('reminders.selection.empty')}
        >
          <Button
            label={t('common.actions.newSale')}
            icon="add"
            variant="outlined"
            onPress={() => navigation.navigate('SaleForm')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('reminders.title')}
      hasList
      footer={
        <>
          <Row>
            <AppText color="muted" style={styles.flexible}>
              {t('reminders.selection.total')}
            </AppText>
            <AmountText amount={sumBy(selected, ({ summary }) => summary.balance)} />
          </Row>
          <Button
            label={
              hasSelection
                ? t('reminders.selection.send', { count: selected.length })
                : t('reminders.selection.sendNone')
            }
            icon="logo-whatsapp"
            tone="success"
            isDisabled={!hasSelection}
            onPress={() => onStart(selected.map(({ summary }) => summary.customer.id))}
          />
        </>
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={candidates}
        keyExtractor={({ summary }) => summary.customer.id}
        renderItem={({ item, index }) => (
          <CandidateRow
            {...item}
            today={today}
            isFirst={index === 0}
            isLast={index === candidates.length - 1}
            onSelect={setIsSelected}
            onAddPhone={setEditedCustomer}
          />
        )}
        ListHeaderComponent={
          <>
            <CoverageNotice />
            <Row style={styles.selectionBar}>
              <AppText variant="label" color="muted" aria-live="polite" style={styles.flexible}>
                {t('reminders.selection.count', {
                  selectedCount: formatCount(selected.length),
                  count: candidates.length,
                })}
              </AppText>
              {(hasSelection || candidates.some(({ caution }) => !caution)) && (
                <Button
                  label={t(hasSelection ? 'common.actions.selectNone' : 'common.actions.selectAll')}
                  variant="text"
                  isCompact
                  onPress={() => setAreAllSelected(!hasSelection)}
                />
              )}
            </Row>
          </>
        }
      />
      {editedCustomer && (
        <EditCustomerSheet customer={editedCustomer} focusesPhone onClose={() => setEditedCustomer(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  selectionBar: { minHeight: TOUCH_TARGET, marginEnd: -SPACING.md, marginTop: SPACING.xs },
});
