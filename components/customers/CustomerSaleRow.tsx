import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactNode } from 'react';

import { SaleRow } from '@/components/sales/SaleRow';
import { RowGroupItem } from '@/components/ui/Card';
import { formatRelativeDate } from '@/core/i18n/format';
import type { Ledger } from '@/domain/ledger/ledger';
import type { CalendarDate, Sale } from '@/domain/ledger/records';
import { summarizeSale } from '@/domain/sales/saleList';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

interface CustomerSaleRowProps {
  sale: Sale;
  today: CalendarDate;
  isFirst: boolean;
  isLast: boolean;
}

export const CustomerSaleRow = memo(function CustomerSaleRow({
  sale,
  today,
  isFirst,
  isLast,
}: CustomerSaleRowProps): ReactNode {
  const navigation = useNavigation();
  const summary = useLedgerSelector(useCallback((ledger: Ledger) => summarizeSale(ledger, sale), [sale]));
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SaleRow
        {...summary}
        title={formatRelativeDate(sale.date, today)}
        onPress={(saleId) => navigation.navigate('SaleForm', { saleId })}
      />
    </RowGroupItem>
  );
});
