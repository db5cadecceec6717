import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/ThemeProvider';
import { SPACING } from '@/core/theme/tokens';
import type { CustomerSummary } from '@/domain/customers/customerSummaries';
import { useCollectionStatusGetter } from '@/hooks/customers/useCollectionStatusGetter';
import { useToday } from '@/hooks/useToday';

import { describeDebtAge } from './AgeBadge';

interface BalanceCardProps {
  summary: CustomerSummary;
  showsName: boolean;
  /** The actions below the balance. */
  children: ReactNode;
}

/** The customer's balance, under an edge in the colour of its age. */
export function BalanceCard({ summary, showsName, children }: BalanceCardProps): ReactNode {
  const { customer, balance, oldestOpenDate } = summary;
  const { tones } = useTheme();
  const today = useToday();
  const getCollectionStatus = useCollectionStatusGetter(today);
  const { lastReminderAge } = getCollectionStatus(customer.id);
  const age = describeDebtAge({ oldestOpenDate, today });

  return (
    <Card style={styles.card}>
      <View style={[styles.edge, { backgroundColor: tones[age.tone].accent }]} />
      <Column style={styles.balance}>
        {showsName && (
          <AppText variant="heading" isCentered style={styles.name}>
            {customer.name}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {t('customers.detail.balance')}
        </AppText>
        <AmountText amount={balance} variant="hero" />
        <Row gap="xs" style={styles.badges}>
          {balance > 0 ? (
            <Badge label={t('customers.detail.oldestSale', { age: age.label })} tone={age.tone} />
          ) : (
            <Badge label={t('customers.detail.settled')} tone="success" icon="checkmark-circle" />
          )}
          {balance > 0 && lastReminderAge && (
            <Badge label={t('reminders.lastReminded', { age: lastReminderAge })} tone="neutral" />
          )}
        </Row>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.lg },
  edge: { position: 'absolute', top: 0, start: 0, end: 0, height: 4 },
  balance: { alignItems: 'center', marginBottom: SPACING.xs },
  name: { marginBottom: SPACING.xs },
  badges: { flexWrap: 'wrap', justifyContent: 'center' },
});
