import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/core/theme/createStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';

const CIRCLE_SIZE = 24;
const STATE_COLORS = { done: 'success', current: 'onPrimary', upcoming: 'neutral', tinted: 'info' } as const;

interface StepNumberProps {
  number: number;
  state: keyof typeof STATE_COLORS;
}

export function StepNumber({ number, state }: StepNumberProps): ReactNode {
  const styles = useStyles();
  const color = STATE_COLORS[state];
  return (
    <View style={[styles.circle, styles[state]]}>
      {state === 'done' ? (
        <Icon name="checkmark" size={15} color={color} />
      ) : (
        <AppText variant="badge" color={color} maxFontSizeMultiplier={1}>
          {number}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: tones.success.fill },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: tones.neutral.fill },
  tinted: { backgroundColor: tones.info.fill },
}));
