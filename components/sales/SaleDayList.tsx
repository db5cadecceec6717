import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { RowGroupItem } from '@/components/ui/Card';
import { LIST_PROPS } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { formatRelativeDate } from '@/core/i18n/format';
import { SPACING } from '@/core/theme/tokens';
import type { Sale } from '@/domain/ledger/records';
import { summarizeSale, type SaleDay } from '@/domain/sales/saleList';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { NEW_SALE_BUTTON_CLEARANCE } from './NewSaleButton';
import { SaleRow } from './SaleRow';
import { SwipeToEdit } from './SwipeToEdit';

export type SaleListItem = SaleDay | Sale;

function isSale(item: SaleListItem | undefined): item is Sale {
  return item !== undefined && 'id' in item;
}

function getItemKey(item: SaleListItem): string {
  return isSale(item) ? item.id : item.date;
}

const DayHeader = memo(function DayHeader({ date, amount }: Pick<SaleDay, 'date' | 'amount'>): ReactNode {
  return (
    <Row style={styles.dayHeader}>
      <AppText variant="label" color="muted" role="heading">
        {formatRelativeDate(date, useToday())}
      </AppText>
      <AmountText amount={amount} variant="label" weight="semibold" color="muted" />
    </Row>
  );
});

const EditableSaleRow = memo(function EditableSaleRow({ sale }: { sale: Sale }): ReactNode {
  const navigation = useNavigation();
  const summary = useLedgerSelector(useCallback((ledger) => summarizeSale(ledger, sale), [sale]));
  const openSale = useCallback(
    () => navigation.navigate('SaleForm', { saleId: sale.id }),
    [navigation, sale.id],
  );
  return (
    <SwipeToEdit testID={`swipe-${sale.id}`} onEdit={openSale}>
      <SaleRow {...summary} onPress={openSale} />
    </SwipeToEdit>
  );
});

interface SaleDayListProps {
  ref: Ref<FlatList<SaleListItem>>;
  days: readonly SaleDay[];
  emptyState: ReactElement;
}

/** Sales under a header for each day. */
export function SaleDayList({ ref, days, emptyState }: SaleDayListProps): ReactNode {
  const items = useMemo(() => days.flatMap((day): SaleListItem[] => [day, ...day.sales]), [days]);
  const renderItem = useCallback<ListRenderItem<SaleListItem>>(
    ({ item, index }) =>
      isSale(item) ? (
        <RowGroupItem isFirst={!isSale(items[index - 1])} isLast={!isSale(items[index + 1])}>
          <EditableSaleRow sale={item} />
        </RowGroupItem>
      ) : (
        <DayHeader date={item.date} amount={item.amount} />
      ),
    [items],
  );
  return (
    <FlatList
      {...LIST_PROPS}
      ref={ref}
      data={items}
      keyExtractor={getItemKey}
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
