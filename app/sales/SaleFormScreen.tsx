import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactNode } from 'react';

import { SaleDetailFields, SaleMainFields } from '@/components/sales/SaleFields';
import { SaleSettlements } from '@/components/sales/SaleSettlements';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { useSaleActions } from '@/hooks/sales/useSaleActions';
import { useSaleForm } from '@/hooks/sales/useSaleForm';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

export function SaleFormScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'SaleForm'>): ReactNode {
  const { saleId, customerId } = route.params ?? {};
  const sale = useLedgerSelector(
    useCallback((ledger) => (saleId ? ledger.sales.get(saleId) : undefined), [saleId]),
  );
  const isMissing = saleId !== undefined && !sale;
  const form = useSaleForm(sale, customerId);
  const { saveSale, removeSale, reopenSale, isRemoving } = useSaleActions(form.isDirty && !isMissing);

  if (isMissing) {
    return (
      <Screen title={t('sales.form.editTitle')}>
        {!isRemoving && (
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title={t('sales.form.missingTitle')}
            message={t('sales.form.missingMessage')}
          >
            <Button label={t('common.close')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t(sale ? 'sales.form.editTitle' : 'common.actions.newSale')}
      actions={
        sale && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('sales.delete.action')}
            onPress={() => removeSale(sale, 'delete')}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!form.input}
          onPress={() => form.input && saveSale(form.input, sale)}
        />
      }
    >
      {sale?.cancelled && (
        <Notice tone="warning" title={t('sales.restore.title')} message={t('sales.restore.message')}>
          <Button
            label={t('sales.restore.action')}
            icon="refresh-outline"
            variant="outlined"
            isCompact
            onPress={() => reopenSale(sale)}
          />
        </Notice>
      )}
      <SaleMainFields form={form} isNew={!sale} />
      {sale?.cancelled === false && <SaleSettlements sale={sale} />}
      <SaleDetailFields form={form} isNew={!sale} />
      {sale?.cancelled === false && (
        <Button
          label={t('sales.cancel.action')}
          icon="close-circle-outline"
          variant="outlined"
          tone="danger"
          onPress={() => removeSale(sale, 'cancel')}
        />
      )}
    </Screen>
  );
}
