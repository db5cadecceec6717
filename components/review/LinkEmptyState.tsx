import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import type { LinkSource } from '@/domain/review/linkSelection';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { METHOD_ICONS } from '../ui/Icon';

interface LinkEmptyStateProps {
  sourceKind: LinkSource['kind'];
  isSearching: boolean;
  onClearSearch: () => void;
}

export function LinkEmptyState({ sourceKind, isSearching, onClearSearch }: LinkEmptyStateProps): ReactNode {
  const navigation = useNavigation();
  if (isSearching) {
    return (
      <EmptyState icon="search-outline" tone="neutral" title={t('common.noResults')}>
        <Button label={t('review.showAll')} variant="outlined" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  return sourceKind === 'line' ? (
    <EmptyState icon="receipt-outline" title={t('review.link.noSales')}>
      <Button label={t('common.actions.newSale')} onPress={() => navigation.navigate('SaleForm')} />
      <Button
        label={t('common.actions.importSales')}
        variant="outlined"
        onPress={() => navigation.navigate('Import', { kind: 'Sales' })}
      />
    </EmptyState>
  ) : (
    <EmptyState icon={METHOD_ICONS.Bank} title={t('review.link.noLines')}>
      <Button
        label={t('common.actions.importStatement')}
        onPress={() => navigation.navigate('Import', { kind: 'Bank' })}
      />
    </EmptyState>
  );
}
