import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { MAXIMUM_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/core/theme/tokens';
import { getMonthPeriod } from '@/domain/dates';
import type { Agorot, CalendarMonth, SaleStatus } from '@/domain/ledger/records';
import { formatAmount } from '@/domain/money';
import type { MonthTotals } from '@/domain/sales/totals';
import { formatCount, isolateLeftToRight } from '@/domain/text';

/** The average advance of an amount's characters in the bold font, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;
/** The page's padding, the gap, and two tiles' padding and borders. */
const HORIZONTAL_SPACE = 2 * SPACING.lg + SPACING.sm + 4 * (SPACING.md + 1);

/** One size for all tiles: left to shrink on their own, figures of different lengths would not match. */
function useFigureSize(largestAmount: Agorot): number {
  const { width, fontScale } = useWindowDimensions();
  const textWidth =
    formatAmount(largestAmount).length * CHARACTER_WIDTH * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  return Math.min(TYPOGRAPHY.figure.fontSize, Math.floor((width - HORIZONTAL_SPACE) / 2 / textWidth));
}

/** The month's totals. Each opens its list. */
export function MonthTiles({ month, totals }: { month: CalendarMonth; totals: MonthTotals }): ReactNode {
  const navigation = useNavigation();
  const { salesAmount, collectedAmount, outstandingAmount, unmatchedLineCount } = totals;
  const fontSize = useFigureSize(salesAmount);
  // Rounded down, so that 100% means that nothing is outstanding.
  const collectedPercent = salesAmount > 0 ? Math.floor((collectedAmount * 100) / salesAmount) : 0;

  function openSales(status?: SaleStatus): void {
    navigation.navigate('Tabs', { screen: 'Sales', params: { month, status } });
  }

  return (
    <Column gap="sm">
      <Row>
        <StatTile
          icon="receipt-outline"
          tone="info"
          label={t('common.tabs.sales')}
          figure={formatInlineAmount(salesAmount)}
          fontSize={fontSize}
          caption={t('common.counts.sales', { count: totals.saleCount })}
          onPress={() => openSales()}
        />
        <StatTile
          icon="checkmark-done-outline"
          tone="success"
          label={t('home.totals.collected')}
          figure={formatInlineAmount(collectedAmount)}
          fontSize={fontSize}
          caption={t('home.totals.collectedShare', { percent: isolateLeftToRight(`${collectedPercent}%`) })}
          onPress={() => openSales('Paid')}
        />
      </Row>
      <Row>
        <StatTile
          icon="time-outline"
          tone="warning"
          label={t('common.fields.outstanding')}
          figure={formatInlineAmount(outstandingAmount)}
          fontSize={fontSize}
          caption={t('common.counts.sales', { count: totals.openSaleCount })}
          onPress={() => openSales('Open')}
        />
        <StatTile
          icon="help-circle-outline"
          tone={unmatchedLineCount > 0 ? 'danger' : 'neutral'}
          label={t('common.unmatchedLines')}
          figure={formatCount(unmatchedLineCount)}
          fontSize={fontSize}
          caption={formatInlineAmount(totals.unmatchedLineAmount)}
          onPress={() =>
            navigation.navigate('Results', { period: getMonthPeriod(month), tab: 'unmatchedLines' })
          }
        />
      </Row>
    </Column>
  );
}
