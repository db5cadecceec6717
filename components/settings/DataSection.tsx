import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/core/i18n/translate';
import { useContactSupport } from '@/hooks/settings/useContactSupport';
import { useExportLedger } from '@/hooks/settings/useExportLedger';

import { SettingRow } from './SettingRow';

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  const { exportLedger, isExporting } = useExportLedger();
  const contactSupport = useContactSupport();

  return (
    <>
      <SectionTitle title={t('settings.sections.data')} />
      <RowGroup>
        <SettingRow
          icon="download-outline"
          title={t('settings.export.title')}
          subtitle={t(isExporting ? 'settings.export.inProgress' : 'settings.export.description')}
          isLoading={isExporting}
          onPress={exportLedger}
        />
        <SettingRow
          icon="time-outline"
          title={t('imports.history.title')}
          subtitle={t('settings.importHistory.description')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
        <SettingRow
          icon="logo-whatsapp"
          tone="success"
          title={t('settings.support.title')}
          subtitle={t('settings.support.description')}
          onPress={contactSupport}
        />
      </RowGroup>
      <RowGroup>
        <SettingRow
          icon="trash-outline"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </>
  );
}
