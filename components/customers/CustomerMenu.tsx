import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MessageSheet } from '@/components/reminders/MessageSheet';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';

import { EditCustomerSheet } from './EditCustomerSheet';
import { MergeSheet } from './MergeSheet';
import { PayersSheet } from './PayersSheet';

type SheetName = 'options' | 'edit' | 'message' | 'payers' | 'merge';

const OPTIONS: SheetOption<SheetName>[] = [
  {
    value: 'message',
    icon: 'chatbubble-outline',
    label: t('reminders.message'),
    description: t('reminders.messageDescription'),
  },
  {
    value: 'payers',
    icon: 'people-outline',
    label: t('customers.payers.title'),
    description: t('customers.payers.description'),
  },
  {
    value: 'merge',
    icon: 'git-merge-outline',
    label: t('customers.merge.title'),
    description: t('customers.merge.description'),
  },
];

/** The Customer screen's header buttons and the sheets that they open. */
export function CustomerMenu({ summary }: { summary: CustomerSummary }): ReactNode {
  const { customer, balance } = summary;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Row style={styles.buttons}>
      <IconButton
        icon="create-outline"
        label={t('customers.edit.title')}
        onPress={() => setOpenSheet('edit')}
      />
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        label={t('customers.detail.options')}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <OptionSheet
          title={customer.name}
          options={OPTIONS.filter(({ value }) => value !== 'message' || balance > 0)}
          onSelect={setOpenSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'edit' && <EditCustomerSheet customer={customer} onClose={closeSheet} />}
      {openSheet === 'message' && <MessageSheet summary={summary} onClose={closeSheet} />}
      {openSheet === 'payers' && <PayersSheet customerId={customer.id} onClose={closeSheet} />}
      {openSheet === 'merge' && <MergeSheet customer={customer} onClose={closeSheet} />}
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 0, marginEnd: -SPACING.md } });
