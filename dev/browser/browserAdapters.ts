import { delMany, getMany, keys as getAllKeys, setMany } from 'idb-keyval';

import { createScriptedPushNotifier } from '@/dev/standIns/scriptedPushNotifier';
import { deviceCryptography } from '@/services/adapters/cryptography';
import type { Adapters, AppConfig, Connectivity, KeyValueStorage } from '@/services/adapters/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker, browserFileSharer, browserFontReader } from './browserFiles';
import { installPreviewControls, type PreviewControls } from './previewControls';

/** IndexedDB, because `localStorage` holds only 5 MB. */
function createBrowserStorage(controls: PreviewControls): KeyValueStorage {
  return {
    getAllKeys: () => getAllKeys<string>(),
    async multiGet(keys) {
      const values = await getMany<string | undefined>([...keys]);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    async multiSet(entries) {
      if (controls.failStorageWrites) throw new Error('failStorageWrites is set');
      await setMany(entries);
    },
    multiRemove: (keys) => delMany([...keys]),
  };
}

const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createBrowserAdapters(config: AppConfig): Adapters {
  const controls = installPreviewControls();
  return {
    config: { ...config, serverUrl: controls.serverUrl ?? config.serverUrl },
    storage: createBrowserStorage(controls),
    tokenStore: {
      read: async (key) => localStorage.getItem(key),
      write: async (key, value) => localStorage.setItem(key, value),
      remove: async (key) => localStorage.removeItem(key),
    },
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    fontReader: browserFontReader,
    linkOpener: {
      canOpenUrl: async () => controls.isWhatsAppInstalled,
      async openUrl(url) {
        controls.openedUrls.push(url);
        console.info(`A phone would open ${decodeURIComponent(url)}`);
      },
    },
    clipboard: {
      async copyText(text) {
        controls.copiedTexts.push(text);
        console.info(`A phone would copy ${text}`);
      },
    },
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    connectivity: browserConnectivity,
    cryptography: deviceCryptography,
    clock: { getTime: () => Date.now() + controls.clockOffset },
    haptics: { signalSuccess() {} },
    systemUi: { hideSplashScreen() {}, applyTheme() {} },
    fetch: (request) => fetch(request),
    pushNotifier: createScriptedPushNotifier(),
  };
}
