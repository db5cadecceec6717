import { fireEvent, screen } from '@testing-library/react-native';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { INDEX_KEY } from '@/services/storage/storageIndex';
import { writeThemePreference } from '@/services/storage/themePreference';

test('the app opens with its three tabs', async () => {
  await renderApp();
  for (const name of ['الرئيسية', 'المبيعات', 'الزبائن']) {
    expect(screen.getAllByLabelText(name)).not.toHaveLength(0);
  }
});

test('the splash screen hides once the app can draw', async () => {
  const { adapters } = await renderApp();
  expect(adapters.systemUi.hideSplashScreen).toHaveBeenCalled();
});

test('the chosen theme reaches the phone’s own controls', async () => {
  const storage = new MemoryStorage();
  await writeThemePreference(storage, 'dark');
  const { adapters } = await renderApp({ adapters: { storage } });
  expect(adapters.systemUi.applyTheme).toHaveBeenLastCalledWith(
    expect.objectContaining({ colorScheme: 'dark', isSystemScheme: false }),
  );
});

test('unreadable storage shows an error screen, not an empty ledger', async () => {
  await renderApp({ adapters: { storage: new MemoryStorage(new Map([[INDEX_KEY, '{"formatVer']])) } });
  expect(screen.getByText('تعذّر فتح بياناتك')).toBeOnTheScreen();
});

test('retry opens the app once storage is readable again', async () => {
  const storage = new MemoryStorage(new Map([[INDEX_KEY, '{"formatVer']]));
  await renderApp({ adapters: { storage } });
  storage.values.delete(INDEX_KEY);
  fireEvent.press(screen.getByRole('button', { name: 'حاول مرة أخرى' }));
  expect(await screen.findByRole('button', { name: 'استخدم التطبيق دون حساب' })).toBeOnTheScreen();
});

describe('when a screen fails to render', () => {
  const customer = buildCustomer();
  const records = { customers: [customer], sales: [buildSale(customer)] };

  async function crashSettings() {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const config = {
      serverUrl: 'https://wislat.test',
      get version() {
        throw new Error('Simulated rendering error');
      },
    };
    await renderApp({ records, adapters: { config } });
    fireEvent.press(screen.getByRole('button', { name: 'الإعدادات' }));
  }

  afterEach(() => jest.restoreAllMocks());

  test('a recovery screen appears', async () => {
    await crashSettings();
    expect(await screen.findByText('تعذّر عرض هذه الصفحة')).toBeOnTheScreen();
  });

  test('recovery returns to Home with the data intact', async () => {
    await crashSettings();
    fireEvent.press(await screen.findByRole('button', { name: 'العودة إلى الرئيسية' }));
    expect(await screen.findAllByText(/100\.00/)).not.toHaveLength(0);
  });
});
