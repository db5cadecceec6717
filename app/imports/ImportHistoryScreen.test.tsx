import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomer, buildMatch, buildSale } from '@/dev/testing/builders';
import { buildTextFile, importBytes } from '@/dev/testing/importFiles';
import { renderApp } from '@/dev/testing/renderApp';
import { openTestStore } from '@/dev/testing/testStore';

async function openUndoQuestion() {
  const store = await openTestStore();
  await importBytes(store, buildTextFile('التاريخ,البيان,دائن', '04/03/2026,حوالة من احمد خليل,100'));
  const customer = buildCustomer();
  const sale = buildSale(customer);
  const bankLines = store.ledger.bankLines.list();
  const importBatches = store.ledger.importBatches.list();
  const matches = [buildMatch(sale, bankLines[0])];
  const app = await renderApp({
    records: { customers: [customer], sales: [sale], importBatches, bankLines, matches },
    route: { name: 'ImportHistory' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'تراجع عن استيراد file.xlsx' }));
  await screen.findByText('التراجع عن هذا الاستيراد؟');
  return app;
}

test('an empty history leads to the import', async () => {
  await renderApp({ route: { name: 'ImportHistory' } });
  fireEvent.press(screen.getByRole('button', { name: 'استورد ملفًا' }));
  expect(await screen.findByText('اختر ملف المبيعات')).toBeOnTheScreen();
});

test('undo first says which matches it releases', async () => {
  await openUndoQuestion();
  expect(screen.getByText(/حوالة واحدة[^]*المطابقة معها \(1\)/)).toBeOnTheScreen();
});

test('a confirmed undo removes the batch and its lines', async () => {
  const { readStoredLedger } = await openUndoQuestion();
  fireEvent.press(screen.getByRole('button', { name: 'نعم، تراجع' }));
  await screen.findByText('لم تستورد أي ملف بعد');
  expect((await readStoredLedger()).bankLines.list()).toEqual([]);
});
