import { fireEvent, screen } from '@testing-library/react-native';

import { buildBankLine, buildCustomer, buildSale, buildSuggestedMatch } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { getCustomerBalance } from '@/domain/ledger/balances';

const sami = buildCustomer('سامي يوسف');
const lina = buildCustomer('لينا حسن');
const samiSale = buildSale(sami, { amount: 25_000 });
const sales = [samiSale, buildSale(lina), buildSale(lina, { amount: 15_000, date: '2026-03-02' })];
const line = buildBankLine('لينا عمر حسن', { amount: 25_000 });
const halves = [12_500, 12_500].map((amount) => buildBankLine('SAMI YOUSEF', { amount }));
const records = { customers: [sami, lina], sales, bankLines: [line, ...halves] };

function renderLink(params, seededRecords = records) {
  return renderApp({ records: seededRecords, route: { name: 'Link', params } });
}

function selectRows(name) {
  for (const row of screen.getAllByRole('checkbox', { name })) fireEvent.press(row);
}

test("the payer's own sales are listed first", async () => {
  await renderLink({ kind: 'line', id: line.id });
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/لينا حسن/);
});

test('linking is disabled until a row is selected', async () => {
  await renderLink({ kind: 'line', id: line.id });
  expect(screen.getByRole('button', { name: 'اربط' })).toBeDisabled();
});

test('the running sum says what would be left over', async () => {
  await renderLink({ kind: 'line', id: line.id });
  selectRows(/150\.00/);
  expect(screen.getByText(/150\.00.* من .*250\.00/)).toBeOnTheScreen();
  expect(screen.getByText(/يبقى فائض .*100\.00/)).toBeOnTheScreen();
});

test('one line pays several sales', async () => {
  const { readStoredLedger } = await renderLink({ kind: 'line', id: line.id });
  selectRows(/لينا حسن/);
  fireEvent.press(screen.getByRole('button', { name: 'اربط (2)' }));
  await screen.findByText('تم الربط');
  expect(getCustomerBalance(await readStoredLedger(), lina.id)).toBe(0);
});

test('several lines pay one sale', async () => {
  const { readStoredLedger } = await renderLink({ kind: 'sale', id: samiSale.id });
  selectRows(/SAMI/);
  fireEvent.press(screen.getByRole('button', { name: 'اربط (2)' }));
  await screen.findByText('تم الربط');
  expect(getCustomerBalance(await readStoredLedger(), sami.id)).toBe(0);
});

test('a selected row stays listed while searching for another', async () => {
  await renderLink({ kind: 'line', id: line.id });
  selectRows(/150\.00/);
  fireEvent.changeText(screen.getByLabelText('ابحث بالاسم أو المبلغ'), 'سامي');
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('a sale that is suggested for another line says so', async () => {
  const matches = [buildSuggestedMatch(samiSale, halves[0]), buildSuggestedMatch(sales[1], line)];
  await renderLink({ kind: 'line', id: line.id }, { ...records, matches });
  expect(screen.getByRole('checkbox', { name: /سامي/ })).toContainElement(
    screen.getByText('مقترحة لحوالة أخرى'),
  );
});

test('with no open sale it offers to record or import one', async () => {
  await renderLink({ kind: 'line', id: line.id }, { bankLines: [line] });
  expect(screen.getByRole('button', { name: 'استورد ملف المبيعات' })).toBeOnTheScreen();
});
