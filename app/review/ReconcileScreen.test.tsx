import { fireEvent, screen } from '@testing-library/react-native';

import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildBankLine, buildCustomer, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';

const route = { name: 'Reconcile' };
const customer = buildCustomer();

function buildPairs(...dates) {
  return {
    customers: [customer],
    sales: dates.map((date) => buildSale(customer, { date })),
    bankLines: dates.map((date) => buildBankLine(undefined, { date })),
  };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a run of the current month shows progress, then its results', async () => {
  await renderApp({ records: buildPairs('2026-03-03'), route });
  pressButton('طابِق');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'مطابَقة 1' })).toBeOnTheScreen();
});

test('lines that wait in another month are matched with one tap', async () => {
  await renderApp({ records: buildPairs('2026-02-03'), route });
  pressButton('طابِق شباط (2) 2026');
  expect(await screen.findByRole('tab', { name: 'مطابَقة 1' })).toBeOnTheScreen();
});

test('all months can be matched in one run', async () => {
  await renderApp({ records: buildPairs('2026-01-10', '2026-03-03'), route });
  fireEvent.press(screen.getByText('كل الأشهر معًا'));
  pressButton('طابِق');
  expect(await screen.findByRole('tab', { name: 'مطابَقة 2' })).toBeOnTheScreen();
});

test.each([
  ['bankLines', 'استورد كشف البنك'],
  ['sales', 'استورد ملف المبيعات'],
])('without %s it says what to import', async (tableName, label) => {
  await renderApp({ records: { ...buildPairs('2026-03-03'), [tableName]: [] }, route });
  expect(screen.getAllByRole('button', { name: /^استورد/ })).toEqual([
    screen.getByRole('button', { name: label }),
  ]);
});

test('a run that cannot be stored is reported and can be started again', async () => {
  const storage = new MemoryStorage();
  await renderApp({ records: buildPairs('2026-03-03'), route, adapters: { storage } });
  storage.writeLimit = storage.writeCount;
  pressButton('طابِق');
  expect(await screen.findByText(/لم يُحفظ التغيير/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'طابِق' })).toBeOnTheScreen();
});
