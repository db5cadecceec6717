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
  return <View {...props} style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />;
}

/** Children from start to end, centred vertically. */
export function Row({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});
