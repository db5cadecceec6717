import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { DeleteDataScreen } from '@/app/account/DeleteDataScreen';
import { SignInScreen } from '@/app/account/SignInScreen';
import { CustomerScreen } from '@/app/customers/CustomerScreen';
import { ImportHistoryScreen } from '@/app/imports/ImportHistoryScreen';
import { ImportScreen } from '@/app/imports/ImportScreen';
import { RemindersScreen } from '@/app/reminders/RemindersScreen';
import { LinkScreen } from '@/app/review/LinkScreen';
import { ReconcileScreen } from '@/app/review/ReconcileScreen';
import { ResultsScreen } from '@/app/review/ResultsScreen';
import { SaleFormScreen } from '@/app/sales/SaleFormScreen';
import { BankAliasesScreen } from '@/app/settings/BankAliasesScreen';
import { ReminderTemplateScreen } from '@/app/settings/ReminderTemplateScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { ConfirmHost } from '@/components/shell/ConfirmHost';
import { OverlayHost } from '@/components/ui/Overlay';
import { useAccountMode } from '@/core/auth/AuthProvider';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { useTheme } from '@/core/theme/ThemeProvider';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isSignedOut = useAccountMode() === 'signedOut';
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: colorScheme === 'dark', colors: { ...DefaultTheme.colors, ...colors } }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer direction="rtl" theme={navigationTheme} initialState={initialState}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false, title: t('common.appName') }}>
          {isSignedOut ? (
            <Stack.Screen name="Welcome" component={SignInScreen} />
          ) : (
            <Stack.Group>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Reconcile" component={ReconcileScreen} />
              <Stack.Screen name="Results" component={ResultsScreen} />
              <Stack.Screen name="Link" component={LinkScreen} />
              <Stack.Screen name="SaleForm" component={SaleFormScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
              <Stack.Screen name="Customer" component={CustomerScreen} />
              <Stack.Screen name="Reminders" component={RemindersScreen} />
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="ReminderTemplate" component={ReminderTemplateScreen} />
              <Stack.Screen name="BankAliases" component={BankAliasesScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
        <SignInPrompt />
        <ConfirmHost />
      </OverlayHost>
    </NavigationContainer>
  );
}
