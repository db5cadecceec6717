import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/shell/AppFrame';
import { LoadingScreen, RenderErrorScreen, StorageErrorScreen } from '@/components/shell/StatusScreens';
import { AdaptersProvider } from '@/core/adapters/AdaptersProvider';
import { AuthProvider } from '@/core/auth/AuthProvider';
import { ConfirmProvider } from '@/core/feedback/ConfirmProvider';
import { ToastProvider } from '@/core/feedback/ToastProvider';
import { LedgerProvider } from '@/core/ledger/LedgerProvider';
import { ThemeProvider } from '@/core/theme/ThemeProvider';
import type { Adapters } from '@/services/adapters/types';

import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  adapters: Adapters;
  initialNavigationState?: InitialState;
}

export function App({ adapters, initialNavigationState }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersProvider adapters={adapters}>
          <ThemeProvider>
            <ToastProvider>
              <ConfirmProvider>
                <AppFrame>
                  <LedgerProvider
                    loadingScreen={<LoadingScreen />}
                    renderErrorScreen={(error, retry) => <StorageErrorScreen error={error} onRetry={retry} />}
                  >
                    <AuthProvider>
                      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                        <RootNavigator initialState={initialNavigationState} />
                      </ErrorBoundary>
                    </AuthProvider>
                  </LedgerProvider>
                </AppFrame>
              </ConfirmProvider>
            </ToastProvider>
          </ThemeProvider>
        </AdaptersProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
