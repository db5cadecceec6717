import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/core/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Children from top to bottom. */
export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

/** Children from start to end, centred vertically. */
export function Row({ gap = 'sm', isFlexible, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gapStyles[gap], isFlexible && styles.flexible, styles.row, style]} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});
