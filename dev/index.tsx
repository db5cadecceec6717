import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Fragment, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { createDeviceAdapters } from '@/services/adapters/deviceAdapters';
import type { AppConfig } from '@/services/adapters/types';
import { LedgerStore } from '@/services/storage/ledgerStore';

import { createBrowserAdapters } from './browser/browserAdapters';
import { PreviewFrame } from './browser/PreviewFrame';
import { seedDemoMerchant } from './demo/seedDemoMerchant';

const isBrowser = Platform.OS === 'web';

// Safari lacks these two, which React Native has.
globalThis.requestIdleCallback ??= (callback) => window.setTimeout(callback, 0);
globalThis.cancelIdleCallback ??= (callbackId) => clearTimeout(callbackId);

/** The development server runs on the computer that serves the bundle. */
const serverHost = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const config: AppConfig = {
  serverUrl: `http://${serverHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8000}`,
  supportPhone: '+970590000000',
  version: Constants.expoConfig?.version ?? '',
};

const adapters = isBrowser ? createBrowserAdapters(config) : createDeviceAdapters(config);
const Frame = isBrowser ? PreviewFrame : Fragment;

const isDemo = process.env.EXPO_PUBLIC_DEMO === '1' || (isBrowser && window.location.search === '?demo');
const demoSeeding = isDemo ? LedgerStore.open(adapters).then(seedDemoMerchant) : null;

function DevelopmentApp(): ReactNode {
  if (demoSeeding) use(demoSeeding);
  return (
    <Frame>
      <App adapters={adapters} />
    </Frame>
  );
}

registerRootComponent(DevelopmentApp);
