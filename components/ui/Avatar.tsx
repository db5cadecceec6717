import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFillStyles } from '@/core/theme/colorStyles';
import type { Tone } from '@/core/theme/tokens';

import { AppText } from './AppText';

const SIZE = 40;

/** The first character of a name in a tinted circle. Decorative: the name stands beside it. */
export const Avatar = memo(function Avatar({
  name,
  tone = 'info',
}: {
  name: string;
  tone?: Tone;
}): ReactNode {
  const fillStyles = useFillStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.circle, fillStyles[tone]]}>
      <AppText variant="heading" color={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
