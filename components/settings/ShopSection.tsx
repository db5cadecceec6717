import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/core/i18n/translate';
import { getSettings } from '@/domain/ledger/merchant';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { BusinessNameRow } from './BusinessNameRow';
import { SettingRow } from './SettingRow';

export function ShopSection(): ReactNode {
  const navigation = useNavigation();
  const { reminderTemplate } = useLedgerSelector(getSettings);

  return (
    <>
      <SectionTitle title={t('settings.sections.shop')} />
      <RowGroup>
        <BusinessNameRow />
        <SettingRow
          icon="chatbubble-ellipses-outline"
          title={t('reminders.message')}
          subtitle={t(reminderTemplate === null ? 'settings.template.default' : 'settings.template.custom')}
          onPress={() => navigation.navigate('ReminderTemplate')}
        />
      </RowGroup>
    </>
  );
}
