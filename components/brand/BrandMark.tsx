import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { t } from '@/core/i18n/translate';

export function BrandMark({ size = 72 }: { size?: number }): ReactNode {
  return (
    <Image
      source={require('@/assets/mark.png')}
      alt={t('common.appName')}
      style={{ width: size, height: size }}
    />
  );
}
