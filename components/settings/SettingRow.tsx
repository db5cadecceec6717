import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/core/theme/ThemeProvider';
import type { Tone } from '@/core/theme/tokens';
import type { PressHandler } from '@/hooks/useSingleFlight';

interface SettingRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  isLoading?: boolean;
  onPress: PressHandler;
}

export function SettingRow({ icon, tone, isLoading, ...rowProps }: SettingRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      titleColor={tone === 'danger' ? 'danger' : undefined}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={isLoading && <ActivityIndicator color={colors.primary} />}
      hasChevron={!isLoading}
    />
  );
}
