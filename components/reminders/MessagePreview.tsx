import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/core/theme/createStyles';
import { RADII, SPACING } from '@/core/theme/tokens';

/** A message as a chat bubble. */
export function MessagePreview({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().bubble}>
      <AppText>{text}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  bubble: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderTopStartRadius: 0,
    backgroundColor: tones.success.fill,
  },
}));
