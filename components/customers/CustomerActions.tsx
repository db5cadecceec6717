import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import type { Statement } from '@/domain/statement/statement';
import { useSendReminder } from '@/hooks/reminders/useSendReminder';
import { useShareStatement } from '@/hooks/statement/useShareStatement';

import { EditCustomerSheet } from './EditCustomerSheet';
import { PaymentSheet } from './PaymentSheet';

interface CustomerActionsProps {
  summary: CustomerSummary;
  /** What sharing prints. Undefined until the history has been read. */
  statement: Statement | undefined;
}

function ActionTile(props: ButtonProps): ReactNode {
  return <Button {...props} variant="outlined" isCompact style={styles.tile} />;
}

export function CustomerActions({
  summary: { customer, balance },
  statement,
}: CustomerActionsProps): ReactNode {
  const navigation = useNavigation();
  const sendReminder = useSendReminder();
  const { shareStatement, isSharing } = useShareStatement();
  const [openSheet, setOpenSheet] = useState<'phone' | 'payment' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {balance > 0 && (
        <Button
          label={t('reminders.remind')}
          icon="logo-whatsapp"
          tone="success"
          isDisabled={!customer.phone}
          onPress={() => sendReminder(customer.id)}
        />
      )}
      {balance > 0 && !customer.phone && (
        <Row>
          <AppText variant="caption" color="muted" style={styles.hint}>
            {t('reminders.noPhoneHint')}
          </AppText>
          <Button
            label={t('customers.phone.add')}
            variant="tinted"
            isCompact
            onPress={() => setOpenSheet('phone')}
          />
        </Row>
      )}
      <Row style={styles.tiles}>
        {balance > 0 && (
          <ActionTile
            label={t('customers.payment.record')}
            icon="cash-outline"
            onPress={() => setOpenSheet('payment')}
          />
        )}
        <ActionTile
          label={t('statement.share')}
          icon="share-outline"
          isLoading={isSharing}
          onPress={() => statement && shareStatement(customer, statement)}
        />
        <ActionTile
          label={t('common.actions.newSale')}
          icon="add-circle-outline"
          onPress={() => navigation.navigate('SaleForm', { customerId: customer.id })}
        />
      </Row>
      {openSheet === 'phone' && <EditCustomerSheet customer={customer} focusesPhone onClose={closeSheet} />}
      {openSheet === 'payment' && (
        <PaymentSheet customerId={customer.id} balance={balance} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, flexDirection: 'column', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.sm },
});
