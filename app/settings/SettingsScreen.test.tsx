import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { read } from 'xlsx';

import { buildCustomer, buildPayment, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenSteps';
import { getSettings } from '@/domain/ledger/merchant';

const route = { name: 'Settings' };

async function editSetting(rowName, fieldLabel, text) {
  await pressButton(rowName);
  fireEvent.changeText((await screen.findAllByLabelText(fieldLabel)).at(-1), text);
}

test.each([
  [/اسم المتجر/, 'اسم المتجر', ' بقالة النور ', { businessName: 'بقالة النور' }],
  [/الفرق المسموح/, 'أكبر فرق بالشيكل', '2.5', { amountTolerance: 250 }],
  [/الأيام بين/, 'عدد الأيام', '١٠', { dateWindowDays: 10 }],
])('%s is stored', async (rowName, fieldLabel, text, expectedSettings) => {
  const { readStoredLedger } = await renderApp({ route });
  await editSetting(rowName, fieldLabel, text);
  await pressButton('حفظ');
  await screen.findByText('تم الحفظ');
  expect(getSettings(await readStoredLedger())).toMatchObject(expectedSettings);
});

test('an invalid value disables Save', async () => {
  await renderApp({ route });
  await editSetting(/الأيام بين/, 'عدد الأيام', '500');
  expect(screen.getByRole('button', { name: 'حفظ' })).toBeDisabled();
});

test('a failed write is reported, and the typed text stays', async () => {
  const { adapters } = await renderApp({ route });
  adapters.storage.writeLimit = 0;
  await editSetting(/اسم المتجر/, 'اسم المتجر', 'بقالة النور');
  await pressButton('حفظ');
  await screen.findByText(/لم يُحفظ التغيير/);
  expect(screen.getByDisplayValue('بقالة النور')).toBeOnTheScreen();
});

test('the template’s preview follows the typed text', async () => {
  await renderApp({ route: { name: 'ReminderTemplate' } });
  fireEvent.changeText(screen.getByLabelText('الرسالة'), 'مرحبًا {name}');
  expect(screen.getByText('مرحبًا أحمد خليل')).toBeOnTheScreen();
});

test('a placeholder is inserted at the cursor', async () => {
  await renderApp({ route: { name: 'ReminderTemplate' } });
  const field = screen.getByLabelText('الرسالة');
  fireEvent.changeText(field, 'عليك .');
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });
  await pressButton('المتبقي عليه');
  expect(field).toHaveDisplayValue('عليك {amount}.');
});

test('support opens the chat of the configured number', async () => {
  const { adapters } = await renderApp({ route });
  await pressButton(/تواصل مع الدعم/);
  await waitFor(() =>
    expect(adapters.linkOpener.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('https://wa.me/970590000000?'),
    ),
  );
});

describe('the export', () => {
  const customer = buildCustomer('=HYPERLINK("x")', { phone: '+970590000001' });
  const sale = buildSale(customer, { reference: '007' });
  const records = { customers: [customer], sales: [sale], payments: [buildPayment(sale, { amount: 2_550 })] };

  async function exportSheets() {
    const { adapters } = await renderApp({ route, records });
    await pressButton(/تصدير إلى إكسل/);
    await waitFor(() => expect(adapters.fileSharer.shareWorkbook).toHaveBeenCalled());
    return read(adapters.fileSharer.shareWorkbook.mock.calls[0][0].bytes).Sheets;
  }

  test('keeps a formula-like name, a phone and a reference as text', async () => {
    const { B2, C2, H2 } = (await exportSheets())['المبيعات'];
    expect([B2, C2, H2].map(({ t, v, f }) => ({ t, v, f }))).toEqual([
      { t: 's', v: customer.name },
      { t: 's', v: '+970590000001' },
      { t: 's', v: '007' },
    ]);
  });

  test('lists the customer’s balance in shekels', async () => {
    expect((await exportSheets())['الأرصدة'].C2.v).toBe(74.5);
  });
});
