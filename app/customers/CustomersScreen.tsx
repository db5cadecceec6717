import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';

export function CustomersScreen(): ReactNode {
  return <Screen title={t('common.tabs.customers')}>{null}</Screen>;
}
