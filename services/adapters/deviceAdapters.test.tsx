import DateTimePicker from '@react-native-community/datetimepicker';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeviceAdapters } from './deviceAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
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

  test('resolves to null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await adapters.filePicker.pickSpreadsheet()).toBeNull();
  });
});

describe('the file sharer', () => {
  test('shares the printed PDF under its name', async () => {
    printToFileAsync.mockResolvedValue({ uri: createCacheFile('printed.pdf', '%PDF').uri });
    await adapters.fileSharer.sharePdf({ fileName: 'statement.pdf', html: '' });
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

test('hashes keep their order across batches', async () => {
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

test('the date picker returns the local calendar date', () => {
  const onSelect = jest.fn();
  render(
    <adapters.datePicker.Component
      value="2026-03-03"
      minimumDate="2000-01-01"
      maximumDate="2099-12-31"
      onSelect={onSelect}
    />,
  );
  DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 4, 0, 30));
  expect(onSelect).toHaveBeenCalledWith('2026-03-04');
});
