import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';

export function SalesScreen(): ReactNode {
  return <Screen title={t('common.tabs.sales')}>{null}</Screen>;
}
