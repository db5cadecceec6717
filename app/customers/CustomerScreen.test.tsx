import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildBankLine,
  buildCustomer,
  buildMatch,
  buildPayerAlias,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton, typeText } from '@/dev/testing/screenSteps';
import { getCustomerBalance } from '@/domain/ledger/balances';
import { mergeChanges } from '@/domain/ledger/changes';

const REMIND_BUTTON = 'ذكّره على واتساب';

const ahmad = buildCustomer('أحمد خليل', { phone: '+970599000001' });
const other = buildCustomer('Ahmad Khalil');
const sale = buildSale(ahmad, { note: 'ملاحظة خاصة' });

async function openAhmad(changes = {}, adapters = {}) {
  const records = mergeChanges({ customers: [ahmad, other], sales: [sale, buildSale(other)] }, changes);
  const app = await renderApp({
    records,
    adapters,
    route: { name: 'Customer', params: { customerId: ahmad.id } },
  });
  await screen.findByRole('button', { name: /^فترة الكشف/ });
  return app;
}

describe('a transfer', () => {
  const line = buildBankLine();

  test('can be unlinked from its row of the statement', async () => {
    const { readStoredLedger } = await openAhmad({ bankLines: [line], matches: [buildMatch(sale, line)] });
    await pressButton(/^حوالة/);
    await pressButton('فك الربط');
    await screen.findByText('تم فك الربط');
    expect(getCustomerBalance(await readStoredLedger(), ahmad.id)).toBe(sale.amount);
  });

  test('that is suggested can be confirmed from the notice', async () => {
    const matches = [buildMatch(sale, line, { state: 'Suggested' })];
    const { readStoredLedger } = await openAhmad({ bankLines: [line], matches });
    await pressButton('راجع الاقتراح');
    await pressButton('تأكيد');
    await screen.findByText('تم تأكيد الاقتراح');
    expect(getCustomerBalance(await readStoredLedger(), ahmad.id)).toBe(0);
  });
});

describe('reminder', () => {
  const createMissingWhatsApp = () => ({ linkOpener: { canOpenUrl: async () => false, openUrl: jest.fn() } });

  test('a second reminder within 24 hours asks first', async () => {
    const { adapters } = await openAhmad();
    await pressButton(REMIND_BUTTON);
    await screen.findByText('آخر تذكير اليوم');
    await pressButton(REMIND_BUTTON);
    await screen.findByText('ذكّرته خلال آخر 24 ساعة');
    expect(adapters.linkOpener.openUrl).toHaveBeenCalledTimes(1);
  });

  test('without WhatsApp the toast copies the message', async () => {
    const { adapters } = await openAhmad({}, createMissingWhatsApp());
    await pressButton(REMIND_BUTTON);
    await pressButton('انسخ الرسالة');
    await screen.findByText('تم نسخ الرسالة');
    expect(adapters.clipboard.copyText).toHaveBeenCalledWith(expect.stringMatching(/أحمد خليل.*100\.00/s));
  });

  test('without WhatsApp no reminder is recorded', async () => {
    const { readStoredLedger } = await openAhmad({}, createMissingWhatsApp());
    await pressButton(REMIND_BUTTON);
    await screen.findByText(/تعذّر فتح واتساب/);
    expect((await readStoredLedger()).reminders.list()).toEqual([]);
  });

  test('a transfer that awaits confirmation is pointed out', async () => {
    const line = buildBankLine();
    await openAhmad({ bankLines: [line], matches: [buildMatch(sale, line, { state: 'Suggested' })] });
    expect(screen.getByRole('button', { name: 'راجع الاقتراح' })).toBeOnTheScreen();
  });
});

describe('payment', () => {
  async function recordPayment(amountText) {
    await pressButton('سجّل دفعة');
    typeText('مبلغ الدفعة', amountText);
    await pressButton('احفظ الدفعة');
  }

  test('a part payment lowers the balance', async () => {
    const { readStoredLedger } = await openAhmad();
    await recordPayment('٤٠');
    await screen.findByText(/تم تسجيل دفعة/);
    expect(getCustomerBalance(await readStoredLedger(), ahmad.id)).toBe(6_000);
  });

  test('undo restores the balance', async () => {
    const { readStoredLedger } = await openAhmad();
    await recordPayment('100');
    await pressButton('تراجع');
    await screen.findByText('تم التراجع');
    expect(getCustomerBalance(await readStoredLedger(), ahmad.id)).toBe(10_000);
  });

  test('an amount above the balance cannot be saved', async () => {
    await openAhmad();
    await recordPayment('100.01');
    expect(screen.getByRole('button', { name: 'احفظ الدفعة' })).toBeDisabled();
  });

  test('a failed write keeps the typed amount', async () => {
    const { adapters } = await openAhmad();
    adapters.storage.writeLimit = 0;
    await recordPayment('40');
    await screen.findByText(/لم يُحفظ التغيير/);
    expect(screen.getByDisplayValue('40')).toBeOnTheScreen();
  });

  test('an earlier payment is removed from its statement row', async () => {
    const { readStoredLedger } = await openAhmad({ payments: [buildPayment(sale)] });
    await pressButton(/^دفعة نقدية/);
    await pressButton('احذف الدفعة');
    await screen.findByText('تم حذف الدفعة');
    expect(getCustomerBalance(await readStoredLedger(), ahmad.id)).toBe(10_000);
  });
});

describe('shared statement', () => {
  async function shareStatement({ fileSharer }) {
    await pressButton('شارك الكشف');
    await waitFor(() => expect(fileSharer.sharePdf).toHaveBeenCalled());
    return fileSharer.sharePdf.mock.calls[0][0].html;
  }

  test('names the bank but not the description of a transfer', async () => {
    const line = buildBankLine('حوالة من محمود 4455667');
    const { adapters } = await openAhmad({ bankLines: [line], matches: [buildMatch(sale, line)] });
    const html = await shareStatement(adapters);
    expect(html).toContain('بنك فلسطين');
    expect(html).not.toMatch(/محمود|4455667/);
  });

  test('leaves out the note of a sale', async () => {
    const { adapters } = await openAhmad();
    expect(await shareStatement(adapters)).not.toContain(sale.note);
  });

  test('a chosen period starts with the opening balance', async () => {
    const { adapters } = await openAhmad({
      sales: [buildSale(ahmad, { date: '2026-02-10', amount: 7_700 })],
    });
    await pressButton(/^فترة الكشف/);
    await pressButton(/هذا الشهر/);
    expect(await shareStatement(adapters)).toMatch(/رصيد سابق.*>77\.00<.*>177\.00</s);
  });

  test('a printing failure is reported', async () => {
    const { adapters } = await openAhmad();
    adapters.fileSharer.sharePdf.mockRejectedValue(new Error('PdfWriteException'));
    await pressButton('شارك الكشف');
    expect(await screen.findByText(/تعذّر تجهيز كشف الحساب/)).toBeOnTheScreen();
  });
});

describe('details', () => {
  test('the prefix switch stores the number under +972', async () => {
    const { readStoredLedger } = await openAhmad();
    await pressButton('تعديل الاسم والرقم');
    fireEvent.press(screen.getByRole('radio', { name: /972/ }));
    await pressButton('حفظ');
    await screen.findByText('تم حفظ بيانات الزبون');
    expect((await readStoredLedger()).customers.get(ahmad.id).phone).toBe('+972599000001');
  });

  test('closing the form with changes asks first', async () => {
    await openAhmad();
    await pressButton('تعديل الاسم والرقم');
    typeText('اسم الزبون', 'أحمد');
    await pressButton('إغلاق');
    expect(await screen.findByText('الخروج دون حفظ؟')).toBeOnTheScreen();
  });

  test('after a merge the screen shows the survivor with both sales', async () => {
    await openAhmad();
    await pressButton('خيارات الزبون');
    await pressButton(/دمج مع زبون آخر/);
    await pressButton(/Ahmad Khalil/);
    await pressButton('ادمج');
    await screen.findByRole('heading', { name: 'Ahmad Khalil' });
    expect(screen.getByRole('button', { name: 'غير مدفوعة 2' })).toBeOnTheScreen();
  });

  test('a known payer can be removed', async () => {
    const alias = buildPayerAlias(ahmad, 'محمود خليل');
    const { readStoredLedger } = await openAhmad({ payerAliases: [alias] });
    await pressButton('خيارات الزبون');
    await pressButton(/الدافعون المعروفون/);
    await pressButton(/حذف الدافع/);
    await screen.findByText('تم حذف الدافع');
    expect((await readStoredLedger()).payerAliases.list()).toEqual([]);
  });
});

test('a debtor’s unlinked leftover leads to its transfer', async () => {
  const line = buildBankLine(undefined, { amount: 15_000 });
  await openAhmad({ sales: [buildSale(ahmad)], bankLines: [line], matches: [buildMatch(sale, line)] });
  await pressButton('راجع الحوالة');
  expect(await screen.findByText('تفاصيل الحوالة')).toBeOnTheScreen();
});
