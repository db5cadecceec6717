import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { createMemoryTokenStore } from '@/dev/standIns/memoryTokenStore';
import { createScriptedPushNotifier } from '@/dev/standIns/scriptedPushNotifier';
import type { Adapters, DatePickerProps } from '@/services/adapters/types';

import { createTestClock, testCryptography } from './testStore';

function TestDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  return <TextInput testID="date-picker" value={value} onChangeText={onSelect} />;
}

/** Adapters for screen tests. Each function with an outside effect is a Jest mock. */
export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    config: { serverUrl: 'https://wislat.test', supportPhone: '+970590000000', version: '1.0.0' },
    storage: new MemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    filePicker: { pickSpreadsheet: jest.fn(async () => null) },
    fileSharer: {
      sharePdf: jest.fn(async () => {}),
      shareWorkbook: jest.fn(async () => {}),
      removeSharedFiles: jest.fn(),
    },
    fontReader: { readFontBase64: async () => '' },
    linkOpener: { canOpenUrl: jest.fn(async () => true), openUrl: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}) },
    datePicker: { presentation: 'dialog', Component: TestDatePicker },
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    cryptography: testCryptography,
    clock: createTestClock(),
    haptics: { signalSuccess: jest.fn() },
    systemUi: { hideSplashScreen: jest.fn(), applyTheme: jest.fn() },
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    pushNotifier: createScriptedPushNotifier(),
    ...overrides,
  };
}
