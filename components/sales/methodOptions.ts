import { METHOD_ICONS } from '@/components/ui/Icon';
import { t } from '@/core/i18n/translate';

export const METHOD_OPTIONS = (['Cash', 'Bank', 'Wallet'] as const).map((method) => ({
  value: method,
  label: t(`common.methods.${method}`),
  icon: METHOD_ICONS[method],
}));
