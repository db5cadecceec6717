import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { RowGroupItem } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { MAXIMUM_FONT_SCALE, SPACING } from '@/core/theme/tokens';
import type { Agorot, CalendarDate } from '@/domain/ledger/records';
import { formatDecimal } from '@/domain/money';
import type { Statement, StatementEntry } from '@/domain/statement/statement';
import { isolateLeftToRight } from '@/domain/text';
import { describeEntry, formatEntryAmount } from '@/hooks/statement/statementTexts';

/** The widths of the digits, comma and point at the caption size, averaged and rounded up. */
const CHARACTER_WIDTH = 7.2;
const MINIMUM_CHARACTER_COUNT = 6;
const MINIMUM_DESCRIPTION_WIDTH = 88;
/** The page's and the row's padding on both sides, and the card's borders. */
const HORIZONTAL_INSETS = 2 * (SPACING.lg + SPACING.md + 1);

/** `columnWidth` is null when the amounts need a line of their own below the description. */
export interface StatementLayout {
  columnWidth: number | null;
}

/** Sizes the three amount columns for the statement's longest figure, so that none is cut off. */
export function useStatementLayout(statement: Statement | undefined): StatementLayout {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    let largestAmount = Math.abs(statement?.openingBalance ?? 0);
    for (const { debit, credit, balance } of statement?.entries ?? []) {
      largestAmount = Math.max(largestAmount, debit, credit, Math.abs(balance));
    }
    const scale = Math.min(fontScale, MAXIMUM_FONT_SCALE);
    const characterCount = Math.max(MINIMUM_CHARACTER_COUNT, formatDecimal(largestAmount).length);
    const columnWidth = characterCount * CHARACTER_WIDTH * scale + SPACING.md;
    const descriptionWidth = width - HORIZONTAL_INSETS - 3 * columnWidth;
    return { columnWidth: descriptionWidth >= MINIMUM_DESCRIPTION_WIDTH * scale ? columnWidth : null };
  }, [fontScale, statement, width]);
}

interface ColumnsProps {
  layout: StatementLayout;
  description: ReactNode;
  /** Debit, credit and balance. */
  cells: [AppTextProps, AppTextProps, AppTextProps];
}

function Columns({ layout: { columnWidth }, description, cells }: ColumnsProps): ReactNode {
  const isStacked = columnWidth === null;
  return (
    <View style={[styles.row, !isStacked && styles.line]}>
      {description && <Column isFlexible={!isStacked}>{description}</Column>}
      <View style={styles.line}>
        {cells.map((cell, index) => (
          <View key={index} style={isStacked ? styles.flexible : [styles.cell, { width: columnWidth }]}>
            <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit {...cell} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function StatementColumnLabels({ layout }: { layout: StatementLayout }): ReactNode {
  return (
    <Columns
      layout={layout}
      description={
        layout.columnWidth !== null && (
          <AppText variant="caption" color="muted">
            {t('common.fields.description')}
          </AppText>
        )
      }
      cells={[
        { color: 'muted', children: t('statement.columns.debit') },
        { color: 'muted', children: t('statement.columns.credit') },
        { color: 'muted', children: t('common.fields.balance') },
      ]}
    />
  );
}

interface StatementLineProps {
  layout: StatementLayout;
  description: string;
  date: string;
  debit?: Agorot;
  credit?: Agorot;
  balance: Agorot;
}

export function StatementLine({
  layout,
  description,
  date,
  debit = 0,
  credit = 0,
  balance,
}: StatementLineProps): ReactNode {
  return (
    <Columns
      layout={layout}
      description={
        <>
          <AppText variant="label" numberOfLines={2}>
            {description}
          </AppText>
          <AppText variant="badge" weight="regular" color="muted">
            {date}
          </AppText>
        </>
      }
      cells={[
        { children: formatEntryAmount(debit) },
        { color: 'success', children: formatEntryAmount(credit) },
        { weight: 'bold', children: isolateLeftToRight(formatDecimal(balance)) },
      ]}
    />
  );
}

interface StatementEntryRowProps {
  entry: StatementEntry;
  layout: StatementLayout;
  today: CalendarDate;
  onPress: (entry: StatementEntry) => void;
}

export const StatementEntryRow = memo(function StatementEntryRow({
  entry,
  layout,
  today,
  onPress,
}: StatementEntryRowProps): ReactNode {
  const { debit, credit, balance } = entry;
  const description = describeEntry(entry);
  const date = formatDate(entry.date, today);
  const label = t('statement.entryLabel', {
    description,
    date,
    side: t(debit > 0 ? 'statement.columns.debit' : 'statement.columns.credit'),
    amount: formatDecimal(debit + credit),
    balance: formatDecimal(balance),
  });
  return (
    <RowGroupItem isFirst={false} isLast={false}>
      <Touchable aria-label={label} onPress={() => onPress(entry)}>
        <StatementLine
          layout={layout}
          description={description}
          date={date}
          debit={debit}
          credit={credit}
          balance={balance}
        />
      </Touchable>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  cell: { paddingStart: SPACING.sm },
  flexible: { flex: 1 },
});
