import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/core/i18n/translate';
import { parseName } from '@/domain/customers/customerName';
import { getSettings } from '@/domain/ledger/merchant';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useBusinessName } from '@/hooks/useBusinessName';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { EditableSettingRow } from './EditableSettingRow';
import { SettingRow } from './SettingRow';

export function ShopSection(): ReactNode {
  const navigation = useNavigation();
  const businessName = useBusinessName();
  const { reminderTemplate } = useLedgerSelector(getSettings);
  const saveSettings = useSaveSettings();

  return (
    <>
      <SectionTitle title={t('settings.sections.shop')} />
      <RowGroup>
        <EditableSettingRow
          icon="storefront-outline"
          title={t('settings.businessName.title')}
          hint={t('settings.businessName.hint')}
          valueText={businessName}
          initialText={businessName}
          parse={parseName}
          describeError={(error) => t(`settings.businessName.errors.${error}`)}
          onSave={(name) => saveSettings({ businessName: name })}
        />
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
