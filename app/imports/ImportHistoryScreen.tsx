import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { BatchCard } from '@/components/imports/BatchCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIST_PROPS, Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { listImportBatches } from '@/domain/import/history';
import { useUndoImport } from '@/hooks/imports/useUndoImport';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

export function ImportHistoryScreen({
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'ImportHistory'>): ReactNode {
  const batches = useLedgerSelector(listImportBatches);
  const today = useToday();
  const undoBatch = useUndoImport();
  return (
    <Screen hasList title={t('imports.history.title')}>
      <FlatList
        {...LIST_PROPS}
        data={batches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BatchCard batch={item} today={today} onUndo={undoBatch} />}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title={t('imports.history.empty')}
            message={t('imports.history.emptyMessage')}
          >
            <Button label={t('imports.history.emptyAction')} onPress={() => navigation.popTo('Import')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
