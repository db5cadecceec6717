import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { t } from '@/core/i18n/translate';

export function HomeScreen(): ReactNode {
  return <Screen title={t('common.tabs.home')}>{null}</Screen>;
}
