import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SyncBadge } from '@/components/account/SyncBadge';
import { FirstSteps } from '@/components/home/FirstSteps';
import { HomeOverview } from '@/components/home/HomeOverview';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';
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
        <>
          <SyncBadge />
          <IconButton
            icon="settings-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {isEmpty ? <FirstSteps /> : <HomeOverview />}
    </Screen>
  );
}
