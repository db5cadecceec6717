import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RecordSyncBadge } from '@/components/account/SyncBadge';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { METHOD_ICONS } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { formatInlineAmount, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { SaleSummary } from '@/domain/sales/saleList';
import { isolateUserText } from '@/domain/text';

import { SALE_STATUS_TONES } from './tones';

interface SaleRowProps extends SaleSummary {
  /** Replaces the customer's name, for example with the date in a list of one customer's sales. */
  title?: string;
  onPress: (saleId: string) => void;
}

/** Spread `summarizeSale(ledger, sale)` into it. */
export function SaleRow({
  sale,
  customerName,
  status,
  remainingAmount,
  title = customerName ?? t('common.unknownCustomer'),
  onPress,
}: SaleRowProps): ReactNode {
  const isPartlyPaid = status === 'Open' && remainingAmount < sale.amount;
  const statusLabel = isPartlyPaid
    ? t('sales.remaining', { amount: formatInlineAmount(remainingAmount) })
    : t(`common.saleStatuses.${status}`);
  const caption = joinCaption(
    t(`common.methods.${sale.method}`),
    sale.reference && isolateUserText(sale.reference),
  );
  return (
    <ListRow
      title={title}
      titleColor={sale.cancelled ? 'muted' : undefined}
      leading={<IconTile icon={METHOD_ICONS[sale.method]} tone={sale.cancelled ? 'neutral' : 'info'} />}
      subtitle={
        <Row gap="xs" style={styles.caption}>
          <AppText variant="caption" color="muted" numberOfLines={2} style={styles.captionText}>
            {caption}
          </AppText>
          <RecordSyncBadge record={sale} />
        </Row>
      }
      trailing={
        <>
          <AmountText
            amount={sale.amount}
            color={sale.cancelled ? 'muted' : 'text'}
            style={sale.cancelled && styles.cancelled}
          />
          <Badge label={statusLabel} tone={SALE_STATUS_TONES[status]} />
        </>
      }
      onPress={() => onPress(sale.id)}
    />
  );
}

const styles = StyleSheet.create({
  caption: { flexWrap: 'wrap', rowGap: 0 },
  captionText: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
