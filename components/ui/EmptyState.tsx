import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/core/theme/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills and centres in the space of an empty list, a finished task or an error. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" isCentered>
            {message}
          </AppText>
        ) : null}
      </Column>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.sm },
});
