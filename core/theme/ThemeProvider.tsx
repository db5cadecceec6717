import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { createRequiredContext } from '@/core/createRequiredContext';
import {
  readThemePreference,
  writeThemePreference,
  type ThemePreference,
} from '@/services/storage/themePreference';

import { THEMES, type Theme } from './tokens';

interface ThemeContextValue extends Theme {
  preference: ThemePreference;
  /** Rejects if the preference could not be stored. */
  savePreference: (preference: ThemePreference) => Promise<void>;
}

const [ThemeContext, useTheme] = createRequiredContext<ThemeContextValue>('ThemeProvider');
export { useTheme };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage, systemUi } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    // Unreadable storage is reported by the ledger's error screen, which needs a theme to draw.
    readThemePreference(storage).then(setPreference, () => setPreference('system'));
  }, [storage]);

  const value = useMemo<ThemeContextValue | null>(
    () =>
      preference && {
        ...THEMES[preference === 'system' ? systemScheme : preference],
        preference,
        async savePreference(nextPreference) {
          await writeThemePreference(storage, nextPreference);
          setPreference(nextPreference);
        },
      },
    [preference, storage, systemScheme],
  );

  useEffect(() => {
    if (!value) return;
    systemUi.applyTheme({
      colorScheme: value.colorScheme,
      isSystemScheme: value.preference === 'system',
      backgroundColor: value.colors.background,
    });
  }, [systemUi, value]);

  return value && <ThemeContext value={value}>{children}</ThemeContext>;
}
