import type { KeyValueStorage } from '@/services/adapters/types';

export type ThemePreference = 'system' | 'light' | 'dark';

const THEME_KEY = 'wislat/device/theme';

export async function readThemePreference(storage: KeyValueStorage): Promise<ThemePreference> {
  const value = (await storage.multiGet([THEME_KEY]))[0]?.[1];
  return value === 'light' || value === 'dark' ? value : 'system';
}

export function writeThemePreference(storage: KeyValueStorage, preference: ThemePreference): Promise<void> {
  return storage.multiSet([[THEME_KEY, preference]]);
}
