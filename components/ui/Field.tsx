import type { ReactNode } from 'react';

import { createStyles } from '@/core/theme/createStyles';
import { CONTROL_HEIGHT, RADII, SPACING } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

/** A control with its label above it and its error or hint below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error || hint ? (
        <AppText variant="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      ) : null}
    </Column>
  );
}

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
