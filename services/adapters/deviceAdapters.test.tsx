import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { NavigationBar } from 'expo-navigation-bar';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';

import { createDeviceAdapters } from './deviceAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}:${text}`,
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const adapters = createDeviceAdapters({});

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function listSharedNames() {
  return new Directory(Paths.cache, 'shared').list().map(({ name }) => name);
}

describe('the file picker', () => {
  async function pickFile() {
    const copy = createCacheFile('copy.xlsx', new Uint8Array([1, 2, 3]));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'كشف.xlsx', uri: copy.uri }] });
    return { copy, picked: await adapters.filePicker.pickSpreadsheet() };
  }

  test('reads the cached copy', async () => {
    expect([...(await (await pickFile()).picked.readBytes())]).toEqual([1, 2, 3]);
  });

  test('knows the size even if the provider reports none', async () => {
    expect((await pickFile()).picked.size).toBe(3);
  });

  test('removes the copy on release', async () => {
    const { copy, picked } = await pickFile();
    picked.release();
    expect(copy.exists).toBe(false);
  });

  test('asks Android for no copy', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await pickFile();
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  });

  test('leaves the merchant’s own document in place on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { copy: document, picked } = await pickFile();
    picked.release();
    expect(document.exists).toBe(true);
  });

  test('resolves to null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await adapters.filePicker.pickSpreadsheet()).toBeNull();
  });
});

describe('the file sharer', () => {
  async function sharePdf(printedUri) {
    printToFileAsync.mockResolvedValue({ uri: printedUri, base64: btoa('%PDF') });
    await adapters.fileSharer.sharePdf({ fileName: 'statement.pdf', html: '' });
  }

  test('shares the PDF’s content even if the printed file is unreadable', async () => {
    await sharePdf('file:///other/printed.pdf');
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('%PDF');
  });

  test('removes the printed file', async () => {
    const printedFile = createCacheFile('printed.pdf', '%PDF');
    await sharePdf(printedFile.uri);
    expect(printedFile.exists).toBe(false);
  });

  test('shares the printed PDF under its name', async () => {
    await sharePdf(createCacheFile('printed.pdf', '%PDF').uri);
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/shared\/statement\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  test('keeps a customer’s name from forming a path', async () => {
    await adapters.fileSharer.shareWorkbook({ fileName: 'a/../b#?.xlsx', bytes: new Uint8Array(1) });
    expect(listSharedNames()).toEqual(['a_.._b_.xlsx']);
  });

  test('removes the previous file before the next share', async () => {
    await adapters.fileSharer.shareWorkbook({ fileName: 'first.xlsx', bytes: new Uint8Array(1) });
    await adapters.fileSharer.shareWorkbook({ fileName: 'second.xlsx', bytes: new Uint8Array(1) });
    expect(listSharedNames()).toEqual(['second.xlsx']);
  });
});

test('a font is read from its downloaded copy', async () => {
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ localUri: createCacheFile('font.ttf', 'abc').uri }),
  });
  expect(await adapters.fontReader.readFontBase64(1)).toBe('YWJj');
});

test('hashes are in the order of their texts', async () => {
  const texts = Array.from({ length: 600 }, (_, index) => String(index));
  expect(await adapters.cryptography.hashTexts(texts)).toEqual(texts.map((text) => `SHA-256:${text}`));
});

test('a token goes to the secure store', async () => {
  await adapters.tokenStore.write('session', 'token');
  expect(await jest.requireMock('expo-secure-store').getItemAsync('session')).toBe('token');
});

test('NetInfo probes no address', () => {
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  adapters.connectivity.subscribe(listener);
  addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(isOnline);
});

describe('the date picker', () => {
  const dates = { value: '2026-03-03', minimumDate: '2000-01-01', maximumDate: '2099-12-31' };

  function renderOnAndroidTwice(onSelect) {
    jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
    const { Component } = createDeviceAdapters({}).datePicker;
    const { rerender } = render(<Component {...dates} onSelect={() => {}} onDismiss={() => {}} />);
    rerender(<Component {...dates} onSelect={onSelect} onDismiss={() => {}} />);
  }

  test('returns the local calendar date', () => {
    const onSelect = jest.fn();
    render(<adapters.datePicker.Component {...dates} onSelect={onSelect} />);
    DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 4, 0, 30));
    expect(onSelect).toHaveBeenCalledWith('2026-03-04');
  });

  test('opens Android’s dialog once, however often it renders', () => {
    renderOnAndroidTwice(() => {});
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('passes Android’s date to the latest handler', () => {
    const onSelect = jest.fn();
    renderOnAndroidTwice(onSelect);
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 4));
    expect(onSelect).toHaveBeenCalledWith('2026-03-04');
  });
});

describe('the system UI', () => {
  test('holds the splash screen from the start', () => {
    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  test.each([
    [false, 'dark'],
    [true, 'unspecified'],
  ])('with isSystemScheme %s sets the native scheme to %s', (isSystemScheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    adapters.systemUi.applyTheme({ colorScheme: 'dark', isSystemScheme });
    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });

  test('gives Android’s navigation bar light buttons in the dark theme', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    adapters.systemUi.applyTheme({ colorScheme: 'dark' });
    expect(NavigationBar.setStyle).toHaveBeenLastCalledWith('light');
  });
});
