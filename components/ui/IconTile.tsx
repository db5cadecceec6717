import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/core/theme/ThemeProvider';
import type { Tone } from '@/core/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An outline icon in a tinted square. */
export const IconTile = memo(function IconTile({ icon, tone = 'info', size = 36 }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tones[tone].fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
