import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import { parseName } from '@/domain/customers/customerName';
import { getSettings } from '@/domain/ledger/merchant';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useBusinessName } from '@/hooks/useBusinessName';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { EditableSettingRow } from './EditableSettingRow';

export function BusinessNameRow(): ReactNode {
  const { businessName } = useLedgerSelector(getSettings);
  const displayedName = useBusinessName();
  const saveSettings = useSaveSettings();
  return (
    <EditableSettingRow
      icon="storefront-outline"
      title={t('settings.businessName.title')}
      hint={t('settings.businessName.hint')}
      valueText={businessName ?? t('settings.businessName.missing')}
      initialText={displayedName}
      parseValue={parseName}
      describeError={(error) => t(`settings.businessName.errors.${error}`)}
      onSave={(name) => saveSettings({ businessName: name })}
    />
  );
}
