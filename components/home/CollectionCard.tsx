import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AGE_BAND_TONES } from '@/components/sales/tones';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/ThemeProvider';
import { SPACING } from '@/core/theme/tokens';
import { AGE_BANDS } from '@/domain/sales/ageBands';
import { getAgeing, type Ageing } from '@/domain/sales/totals';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

const BAR_HEIGHT = 8;

function AgeBands({ amountsByBand, outstandingAmount }: Ageing): ReactNode {
  const { tones } = useTheme();
  const bands = AGE_BANDS.map((band) => ({
    band,
    amount: amountsByBand[band],
    fill: { backgroundColor: tones[AGE_BAND_TONES[band]].accent },
  }));
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {bands.map(
          ({ band, amount, fill }) =>
            amount > 0 && (
              <View key={band} style={[styles.dot, fill, { flexGrow: (100 * amount) / outstandingAmount }]} />
            ),
        )}
      </View>
      <View style={styles.legend}>
        {bands.map(({ band, amount, fill }) => (
          <Column key={band} accessible>
            <Row gap="xs">
              <View style={[styles.dot, fill]} />
              <AppText variant="caption" color="muted">
                {t(`sales.ageBands.${band}`)}
              </AppText>
            </Row>
            <AmountText amount={amount} variant="label" color={amount > 0 ? 'text' : 'muted'} />
          </Column>
        ))}
      </View>
    </Column>
  );
}

/** What customers owe from every month, by age. */
export function CollectionCard(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const ageing = useLedgerSelector(useCallback((ledger) => getAgeing(ledger, today), [today]));
  const title = t('home.collection.debtors', { count: ageing.customerCount });
  const openCustomers = (): void => navigation.navigate('Tabs', { screen: 'Customers' });

  if (ageing.outstandingAmount === 0) {
    return (
      <RowGroup>
        <ListRow
          title={title}
          leading={<IconTile icon="checkmark-circle-outline" tone="success" />}
          hasChevron
          onPress={openCustomers}
        />
      </RowGroup>
    );
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.summary}>
        <Touchable onPress={openCustomers} style={styles.total}>
          <AppText variant="caption" color="muted">
            {title}
          </AppText>
          <AmountText amount={ageing.outstandingAmount} variant="title" />
        </Touchable>
        <Button
          label={t('common.actions.remind')}
          icon="logo-whatsapp"
          variant="tinted"
          tone="success"
          isCompact
          onPress={() => navigation.navigate('Reminders')}
        />
      </Row>
      <AgeBands {...ageing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexWrap: 'wrap' },
  total: { flexGrow: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  dot: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
