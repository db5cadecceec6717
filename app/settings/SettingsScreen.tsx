import type { ReactNode } from 'react';

import { AccountCard } from '@/components/account/AccountCard';
import { DataSection } from '@/components/settings/DataSection';
import { MatchingSection } from '@/components/settings/MatchingSection';
import { ShopSection } from '@/components/settings/ShopSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { t } from '@/core/i18n/translate';

export function SettingsScreen(): ReactNode {
  const { config } = useAdapters();
  return (
    <Screen title={t('settings.title')}>
      <AccountCard />
      <ShopSection />
      <MatchingSection />
      <ThemeSection />
      <DataSection />
      <AppText variant="caption" color="muted" isCentered>
        {t('settings.version', { version: config.version })}
      </AppText>
    </Screen>
  );
}
