import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { RADII, SPACING, TOUCH_TARGET } from '@/core/theme/tokens';
import type { Agorot, BankLine, Sale } from '@/domain/ledger/records';
import { isolateUserText } from '@/domain/text';
import { useCustomersLabel, usePartyName } from '@/hooks/review/usePartyNames';
import { useToday } from '@/hooks/useToday';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { DIRECTIONAL_ICONS, Icon, METHOD_ICONS } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { formatRecordLabel } from './recordTexts';

interface PartyRowProps {
  kind: 'sale' | 'line';
  name: string;
  caption: string;
  amount: Agorot;
  /** Follows the caption, for a record that has its card to itself. */
  note?: string;
  isShaded?: boolean;
  /** Opens the record's details. */
  onPress?: () => void;
}

/** A long name wraps, because the merchant decides by reading the whole name. */
function PartyRow({ kind, name, caption, amount, note, isShaded, onPress }: PartyRowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.row, isShaded && styles.shaded];
  const label = formatRecordLabel(kind, name, amount, caption);
  const content = (
    <>
      <Icon name={kind === 'sale' ? 'receipt-outline' : METHOD_ICONS.Bank} size={18} />
      <Column isFlexible>
        <AppText variant="rowTitle" numberOfLines={4}>
          {isolateUserText(name)}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={3}>
          {joinCaption(caption, note)}
        </AppText>
      </Column>
      <Row gap="xs" style={onPress && styles.withChevron}>
        <AmountText amount={amount} color={kind === 'line' ? 'success' : 'text'} />
        {onPress && <Icon name={DIRECTIONAL_ICONS.next} size={14} />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

type RecordRowProps = Pick<PartyRowProps, 'amount' | 'note' | 'isShaded' | 'onPress'>;

/** One sale, or several in one row. */
export function SalesRow({ sales, ...props }: RecordRowProps & { sales: readonly Sale[] }): ReactNode {
  const today = useToday();
  const name = useCustomersLabel(sales);
  const [sale] = sales;
  const caption =
    sale && sales.length === 1
      ? formatDate(sale.date, today)
      : t('common.counts.sales', { count: sales.length });
  return <PartyRow kind="sale" name={name} caption={caption} {...props} />;
}

export function LineRow({ line, ...props }: RecordRowProps & { line: BankLine }): ReactNode {
  const today = useToday();
  return <PartyRow kind="line" name={usePartyName(line)} caption={formatDate(line.date, today)} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
  },
  shaded: { backgroundColor: colors.background },
  withChevron: { marginEnd: -SPACING.xs },
}));
