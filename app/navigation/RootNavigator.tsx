import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { ConfirmHost } from '@/components/shell/ConfirmHost';
import { OverlayHost } from '@/components/ui/Overlay';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { useTheme } from '@/core/theme/ThemeProvider';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: colorScheme === 'dark', colors: { ...DefaultTheme.colors, ...colors } }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer direction="rtl" theme={navigationTheme} initialState={initialState}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false, title: t('common.appName') }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </Stack.Navigator>
        <ConfirmHost />
      </OverlayHost>
    </NavigationContainer>
  );
}
