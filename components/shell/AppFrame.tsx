import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { createStyles } from '@/core/theme/createStyles';
import { FONT_ASSETS } from '@/core/theme/fonts';
import { useTheme } from '@/core/theme/ThemeProvider';

import { ToastHost } from './ToastHost';

/** Loads the fonts behind the splash screen, and draws the page's background, the status bar and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { systemUi } = useAdapters();
  const { colorScheme } = useTheme();
  // If a font fails to load, the system's font still shows the merchant's data.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  return (
    <View style={styles.frame}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {isReady && children}
      <ToastHost />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({ frame: { flex: 1, backgroundColor: colors.background } }));
