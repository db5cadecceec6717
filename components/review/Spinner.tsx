import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/ThemeProvider';

/** Fills the space of a list that is not ready yet. */
export function Spinner(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
