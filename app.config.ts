import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ps.wislat.app';
/** The `primary` and `background` tokens. Expo evaluates this file alone, so it cannot import them. */
const COLORS = { brand: '#2563eb', lightBackground: '#f5f7fb', darkBackground: '#18202c' };
const RIGHT_TO_LEFT = { supportsRTL: true, forcesRTL: true };

function readSetting(name: string, pattern: RegExp, example: string): string {
  const value = process.env[name] ?? '';
  if (!pattern.test(value)) throw new Error(`${name} must be set like ${example}; got "${value}"`);
  return value;
}

/** The release build's config. Development uses `dev/app.json`, which needs no settings. */
export default function createConfig(): ExpoConfig {
  const serverUrl = readSetting(
    'WISLAT_SERVER_URL',
    /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/,
    'https://api.example.com',
  );
  const supportPhone = readSetting('WISLAT_SUPPORT_PHONE', /^\+[1-9]\d{7,14}$/, '+970590000000');

  return {
    name: 'وصلت',
    slug: 'wislat',
    scheme: 'wislat',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    backgroundColor: COLORS.lightBackground,
    primaryColor: COLORS.brand,
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'ar', LSApplicationQueriesSchemes: ['whatsapp'] },
    },
    android: {
      package: APP_ID,
      // Without an account the data stays on the phone, and "delete my data" leaves no copy elsewhere.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: COLORS.brand,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        // Gradle merges these in from NetInfo and from the secure store's biometric library.
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-localization', { ...RIGHT_TO_LEFT, supportedLocales: ['ar'] }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/mark.png',
          imageWidth: 112,
          backgroundColor: COLORS.lightBackground,
          dark: { image: './assets/mark.png', backgroundColor: COLORS.darkBackground },
        },
      ],
      './plugins/withAccentColor',
      './plugins/withStorageLimit',
      './plugins/withWhatsAppQuery',
    ],
    extra: { ...RIGHT_TO_LEFT, serverUrl: serverUrl.replace(/\/$/, ''), supportPhone },
  };
}
