import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SyncBadge } from '@/components/account/SyncBadge';
import { FirstSteps } from '@/components/home/FirstSteps';
import { HomeOverview } from '@/components/home/HomeOverview';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { isLedgerEmpty } from '@/domain/sales/totals';
import { useBusinessName } from '@/hooks/useBusinessName';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const businessName = useBusinessName();
  const isEmpty = useLedgerSelector(isLedgerEmpty);
  return (
    <Screen
      title={businessName}
      actions={
        <Row gap="xs" style={styles.actions}>
          <SyncBadge />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
    >
      {isEmpty ? <FirstSteps /> : <HomeOverview />}
    </Screen>
  );
}

// Aligns the icon, not its larger touch target, with the page's edge.
const styles = StyleSheet.create({ actions: { marginEnd: -SPACING.md } });
