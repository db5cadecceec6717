import { t } from '@/core/i18n/translate';
import { getSettings } from '@/domain/ledger/merchant';

import { useLedgerSelector } from './useLedgerSelector';

export function useBusinessName(): string {
  return useLedgerSelector(getSettings).businessName ?? t('common.defaultBusinessName');
}
