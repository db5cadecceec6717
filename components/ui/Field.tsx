import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '@/core/theme/createStyles';
import { CONTROL_HEIGHT, RADII, SPACING } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { useVisibleWhileFocused } from './FormScrollView';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  /** In points: what must also stay above the keyboard while the field has the focus. */
  spaceBelow?: number;
  children: ReactNode;
}

/** A control with its label above it and its error or hint below it. */
export function Field({
  label,
  hint,
  error,
  isFocused = false,
  spaceBelow = 0,
  children,
}: FieldFrameProps): ReactNode {
  const viewRef = useVisibleWhileFocused(isFocused, spaceBelow);
  return (
    <View ref={viewRef} style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error || hint ? (
        <AppText variant="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });

/** The bordered box around a field's value. */
export const useFieldBoxStyles = createStyles(({ colors, tones }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.text },
  value: { flex: 1 },
}));
