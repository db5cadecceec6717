import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import type { Period } from '@/domain/dates';

type HomeAction = 'newSale' | 'import' | 'reconcile';

/** The label, icon and handler of each of Home's three actions. */
export function useHomeActions(period?: Period): Record<HomeAction, ButtonProps> {
  const navigation = useNavigation();
  return {
    newSale: {
      label: t('common.actions.newSale'),
      icon: 'add-circle-outline',
      onPress: () => navigation.navigate('SaleForm'),
    },
    import: {
      label: t('common.actions.import'),
      icon: 'document-attach-outline',
      onPress: () => navigation.navigate('Import'),
    },
    reconcile: {
      label: t('common.actions.reconcile'),
      icon: 'git-compare-outline',
      onPress: () => navigation.navigate('Reconcile', { period }),
    },
  };
}

export function HomeActions({ period }: { period: Period }): ReactNode {
  const actions = useHomeActions(period);
  return (
    <Column gap="sm">
      <Button {...actions.reconcile} />
      <Row>
        <Button {...actions.newSale} variant="outlined" style={styles.half} />
        <Button {...actions.import} variant="outlined" style={styles.half} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, alignSelf: 'stretch' } });
