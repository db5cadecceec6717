import { fireEvent, screen } from '@testing-library/react-native';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { renderApp } from '@/dev/testing/renderApp';
import { INDEX_KEY } from '@/services/storage/storageIndex';

test('the app opens with its three tabs', async () => {
  await renderApp();
  for (const name of ['الرئيسية', 'المبيعات', 'الزبائن']) {
    expect(screen.getAllByLabelText(name)).not.toHaveLength(0);
  }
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
  expect(await screen.findByRole('button', { name: 'استخدم التطبيق بدون حساب' })).toBeOnTheScreen();
});
