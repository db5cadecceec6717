import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CustomersScreen } from '@/app/customers/CustomersScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { SalesScreen } from '@/app/sales/SalesScreen';
import { Icon } from '@/components/ui/Icon';
import { t } from '@/core/i18n/translate';
import type { TabParamList } from '@/core/routes';
import { useTheme } from '@/core/theme/ThemeProvider';
import { TYPOGRAPHY } from '@/core/theme/tokens';
import { useIdleCustomerLists } from '@/hooks/customers/useIdleCustomerLists';
import { usePreloadedTabCount } from '@/hooks/usePreloadedTabCount';

/** The default height clips this font's labels. */
const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: 'home' | 'receipt' | 'people'): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'primary' : 'muted'} />
    ),
  };
}

/** Mounts a tab when it is preloaded or first focused. `navigation.preload` would render it in one block. */
function PreloadedTab({ isPreloaded, children }: { isPreloaded: boolean; children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return isPreloaded || hasBeenFocused ? children : null;
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useIdleCustomerLists();
  const preloadedCount = usePreloadedTabCount(2);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        lazy: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPOGRAPHY.badge, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'home')}
      />
      <Tab.Screen
        name="Sales"
        component={SalesScreen}
        layout={({ children }) => <PreloadedTab isPreloaded={preloadedCount >= 1}>{children}</PreloadedTab>}
        options={createTabOptions(t('common.tabs.sales'), 'receipt')}
      />
      <Tab.Screen
        name="Customers"
        component={CustomersScreen}
        layout={({ children }) => <PreloadedTab isPreloaded={preloadedCount >= 2}>{children}</PreloadedTab>}
        options={createTabOptions(t('common.tabs.customers'), 'people')}
      />
    </Tab.Navigator>
  );
}
