import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { canOpenURL, openURL } from 'expo-linking';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { createDeviceConnectivity } from './connectivity';
import { deviceCryptography } from './cryptography';
import { createDeviceDatePicker } from './datePicker';
import { deviceFilePicker } from './filePicker';
import { deviceFileSharer } from './fileSharer';
import { deviceFontReader } from './fontReader';
import { createDeviceSystemUi } from './systemUi';
import type { Adapters, AppConfig } from './types';

/** The values that `app.config.ts` took from the build's environment. */
export function readAppConfig(): AppConfig {
  const { extra, version = '' } = Constants.expoConfig ?? {};
  return { serverUrl: extra?.serverUrl, supportPhone: extra?.supportPhone, version };
}

export function createDeviceAdapters(config: AppConfig): Adapters {
  deviceFileSharer.removeSharedFiles();
  return {
    config,
    storage: AsyncStorage,
    tokenStore: {
      read: (key) => getItemAsync(key),
      write: (key, value) => setItemAsync(key, value),
      remove: (key) => deleteItemAsync(key),
    },
    filePicker: deviceFilePicker,
    fileSharer: deviceFileSharer,
    fontReader: deviceFontReader,
    linkOpener: {
      canOpenUrl: (url) => canOpenURL(url),
      async openUrl(url) {
        await openURL(url);
      },
    },
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    datePicker: createDeviceDatePicker(),
    connectivity: createDeviceConnectivity(),
    cryptography: deviceCryptography,
    clock: { getTime: () => Date.now() },
    // A phone without a vibration motor rejects, which changes nothing for the merchant.
    haptics: { signalSuccess: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {}) },
    systemUi: createDeviceSystemUi(),
    fetch: (request) => fetch(request),
    // The app has no push vendor, so registration reports push as unavailable.
    pushNotifier: { register: async () => null, onMessage: () => () => {} },
  };
}
