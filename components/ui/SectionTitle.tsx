import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/core/theme/tokens';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="label" color="primary" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs } });
