import { NavigationBar } from 'expo-navigation-bar';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { SystemUi } from './types';

/** Call it before the first render, at which the splash screen would hide and expose an empty window. */
export function createDeviceSystemUi(): SystemUi {
  void preventAutoHideAsync();
  return {
    hideSplashScreen: hide,
    applyTheme({ colorScheme, isSystemScheme, backgroundColor }) {
      // Dialogs, the share sheet and text selection menus follow this, not the app's own colours.
      Appearance.setColorScheme(isSystemScheme ? 'unspecified' : colorScheme);
      void setBackgroundColorAsync(backgroundColor);
      // React Native styles the bar once, at launch. The style names the colour of its buttons.
      if (Platform.OS === 'android') NavigationBar.setStyle(colorScheme === 'dark' ? 'light' : 'dark');
    },
  };
}
