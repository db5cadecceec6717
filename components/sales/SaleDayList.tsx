import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItem } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { RowGroupItem } from '@/components/ui/Card';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { LIST_PROPS } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { formatRelativeDate } from '@/core/i18n/format';
import { SPACING } from '@/core/theme/tokens';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Agorot, Sale } from '@/domain/ledger/records';
import { summarizeSale, type SaleDay, type SaleSummary } from '@/domain/sales/saleList';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { NEW_SALE_BUTTON_CLEARANCE } from './NewSaleButton';
import { SaleRow } from './SaleRow';
import { SwipeToEdit } from './SwipeToEdit';

/** A day's header belongs to the item of its first sale, so that any row can be reused for any item. */
interface SaleListItem {
  sale: Sale;
  day: SaleDay;
}

const DayHeader = memo(function DayHeader({ label, amount }: { label: string; amount: Agorot }): ReactNode {
  return (
    <Row style={styles.dayHeader}>
      <AppText variant="label" color="muted" role="heading">
        {label}
      </AppText>
      <AmountText amount={amount} variant="label" weight="semibold" color="muted" />
    </Row>
  );
});

interface EditableSaleRowProps extends SaleSummary {
  index: number;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (saleId: string) => void;
}

const EditableSaleRow = memo(function EditableSaleRow({
  index,
  isFirst,
  isLast,
  onEdit,
  ...summary
}: EditableSaleRowProps): ReactNode {
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeToEdit testID={`swipe-${index}`} onEdit={() => onEdit(summary.sale.id)}>
        <SaleRow {...summary} onPress={onEdit} />
      </SwipeToEdit>
    </RowGroupItem>
  );
});

function createSaleSummarizer(ledger: Ledger): (sale: Sale) => SaleSummary {
  return (sale) => summarizeSale(ledger, sale);
}

interface SaleDayListProps {
  days: readonly SaleDay[];
  /** The list returns to its top when this changes. */
  scrollKey: string;
  emptyState: ReactElement;
}

/** Sales under a header for each day. */
export function SaleDayList({ days, scrollKey, emptyState }: SaleDayListProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const getSummary = useLedgerSelector(createSaleSummarizer);
  const editSale = useCallback((saleId: string) => navigation.navigate('SaleForm', { saleId }), [navigation]);
  const items = useMemo(() => days.flatMap((day) => day.sales.map((sale) => ({ sale, day }))), [days]);

  const renderItem = useCallback<ListRenderItem<SaleListItem>>(
    ({ item: { sale, day }, index }) => {
      const isFirst = sale === day.sales[0];
      return (
        <>
          {isFirst && <DayHeader label={formatRelativeDate(day.date, today)} amount={day.amount} />}
          <EditableSaleRow
            {...getSummary(sale)}
            index={index}
            isFirst={isFirst}
            isLast={sale === day.sales.at(-1)}
            onEdit={editSale}
          />
        </>
      );
    },
    [editSale, getSummary, today],
  );

  return (
    <RecyclingList
      items={items}
      scrollKey={scrollKey}
      renderItem={renderItem}
      ListEmptyComponent={items.length === 0 ? emptyState : undefined}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: NEW_SALE_BUTTON_CLEARANCE },
  dayHeader: { justifyContent: 'space-between', paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

const CONTENT_STYLE = [LIST_PROPS.contentContainerStyle, styles.content];
