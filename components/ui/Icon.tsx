import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { useTheme } from '@/core/theme/ThemeProvider';
import { getForegroundColor, type ForegroundColor } from '@/core/theme/tokens';
import type { PaymentMethod } from '@/domain/ledger/records';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Ionicons names its arrows for left-to-right layouts. These are the mirrored choices. */
export const DIRECTIONAL_ICONS = {
  back: 'arrow-forward',
  previous: 'chevron-forward',
  next: 'chevron-back',
} as const satisfies Record<string, IconName>;

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  Cash: 'cash-outline',
  Bank: 'business-outline',
  Wallet: 'wallet-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactNode {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={getForegroundColor(theme, color)} aria-hidden />;
});
