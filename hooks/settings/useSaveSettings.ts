import { t } from '@/core/i18n/translate';
import { updateSettings, type MerchantSettings } from '@/domain/ledger/merchant';
import { useCommit } from '@/hooks/useCommit';

/** The returned function resolves to whether the settings were stored. */
export function useSaveSettings(): (settings: Partial<MerchantSettings>) => Promise<boolean> {
  const commit = useCommit();
  return async (settings) =>
    (await commit((ledger, context) => updateSettings(ledger, settings, context), {
      message: t('settings.saved'),
    })) !== null;
}
