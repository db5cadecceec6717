import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { LIMITS } from '@/domain/ledger/limits';
import { getSettings } from '@/domain/ledger/merchant';
import { formatAmountInput } from '@/domain/money';
import { parseDateWindow, parseTolerance } from '@/domain/settings/settingsInput';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { EditableSettingRow } from './EditableSettingRow';
import { SettingRow } from './SettingRow';

export function MatchingSection(): ReactNode {
  const navigation = useNavigation();
  const { amountTolerance, dateWindowDays } = useLedgerSelector(getSettings);
  const saveSettings = useSaveSettings();

  return (
    <>
      <SectionTitle title={t('review.reconcile.title')} />
      <RowGroup>
        <EditableSettingRow
          icon="calculator-outline"
          title={t('settings.tolerance.title')}
          fieldLabel={t('settings.tolerance.field')}
          hint={t('settings.tolerance.hint')}
          valueText={
            amountTolerance === 0
              ? t('settings.tolerance.none')
              : t('settings.tolerance.upTo', { amount: formatInlineAmount(amountTolerance) })
          }
          initialText={formatAmountInput(amountTolerance)}
          keyboardType="decimal-pad"
          parseValue={parseTolerance}
          describeError={(error) =>
            t(`common.amountErrors.${error}`, { maximum: formatInlineAmount(LIMITS.amountTolerance) })
          }
          onSave={(amount) => saveSettings({ amountTolerance: amount })}
        />
        <EditableSettingRow
          icon="calendar-outline"
          title={t('settings.dateWindow.title')}
          fieldLabel={t('settings.dateWindow.field')}
          hint={t('settings.dateWindow.hint')}
          valueText={t('settings.dateWindow.days', { count: dateWindowDays })}
          initialText={String(dateWindowDays)}
          keyboardType="number-pad"
          parseValue={parseDateWindow}
          describeError={() => t('settings.dateWindow.error', { maximum: LIMITS.dateWindowDays })}
          onSave={(dayCount) => saveSettings({ dateWindowDays: dayCount })}
        />
        <SettingRow
          icon="business-outline"
          title={t('settings.banks.title')}
          subtitle={t('settings.banks.description')}
          onPress={() => navigation.navigate('BankAliases')}
        />
      </RowGroup>
    </>
  );
}
