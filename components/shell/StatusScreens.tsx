import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import type { StorageError } from '@/services/storage/storageError';

export function LoadingScreen(): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={useStyles().screen}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </SafeAreaView>
  );
}

export function StorageErrorScreen({
  error,
  onRetry,
}: {
  error: StorageError;
  onRetry: () => void;
}): ReactNode {
  const isNewerFormat = error.code === 'newer_format';
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState
        icon="folder-open-outline"
        tone="danger"
        title={t(isNewerFormat ? 'common.errors.newerFormatTitle' : 'common.errors.readFailedTitle')}
        message={t(isNewerFormat ? 'common.errors.newerFormat' : 'common.errors.readFailed')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: { resetErrorBoundary: () => void }): ReactNode {
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crash')}
      >
        <Button label={t('common.errors.crashAction')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
