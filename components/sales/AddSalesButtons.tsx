import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/core/i18n/translate';

/** The actions of an empty state that lacks sales. */
export function AddSalesButtons(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('common.actions.newSale')}
        icon="add"
        onPress={() => navigation.navigate('SaleForm')}
      />
      <Button
        label={t('common.actions.importSales')}
        icon="document-attach-outline"
        variant="outlined"
        onPress={() => navigation.navigate('Import', { kind: 'Sales' })}
      />
    </>
  );
}
