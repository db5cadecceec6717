import { fireEvent, screen } from '@testing-library/react-native';

import { buildBankLine, buildCustomer, buildMatch, buildPayment, buildSale } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenSteps';
import { getRemainingAmount } from '@/domain/ledger/balances';

const customer = buildCustomer('أحمد خليل', { phone: '+970599000001' });
const sale = buildSale(customer);
const line = buildBankLine();
const matchedRecords = { bankLines: [line], matches: [buildMatch(sale, line)] };

function renderForm(params?, records = {}) {
  return renderApp({
    records: { customers: [customer], sales: [sale], ...records },
    route: { name: 'SaleForm', params },
  });
}

const getField = (label) => screen.getByLabelText(label);
const typeText = (label, text) => fireEvent.changeText(getField(label), text);
const getSaveButton = () => screen.getByRole('button', { name: 'حفظ' });

async function saveSale() {
  fireEvent.press(getSaveButton());
  await screen.findByText('تم حفظ الفاتورة');
}

describe('a new sale', () => {
  test('starts with no error and Save disabled', async () => {
    await renderForm();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(getSaveButton()).toBeDisabled();
  });

  test('shows no error for an amount that is still being typed', async () => {
    await renderForm();
    typeText('المبلغ', '0.');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks for the amount once a name is typed without one', async () => {
    await renderForm();
    typeText('الزبون', 'ليلى');
    expect(screen.getByRole('alert')).toHaveTextContent('اكتب المبلغ');
  });

  test('goes to a customer picked from the suggestions', async () => {
    const { readStoredLedger } = await renderForm();
    typeText('المبلغ', '150');
    typeText('الزبون', 'خلي');
    await pressButton(/أحمد خليل/);
    await saveSale();
    expect((await readStoredLedger()).sales.listBy('customerId', customer.id)).toHaveLength(2);
  });

  test('says that a typed name is an existing customer', async () => {
    await renderForm();
    typeText('الزبون', 'احمد خليل');
    expect(screen.getByText(/زبون موجود/)).toBeOnTheScreen();
  });

  test('creates a namesake only with a different phone', async () => {
    const { readStoredLedger } = await renderForm();
    typeText('المبلغ', '150');
    typeText('الزبون', 'احمد خليل');
    await pressButton(/زبون جديد باسم/);
    expect(getSaveButton()).toBeDisabled();
    typeText('رقم الجوال', '0599000002');
    await saveSale();
    expect((await readStoredLedger()).customers.list()).toHaveLength(2);
  });

  test('is stored as Paid when it is paid now', async () => {
    const { readStoredLedger } = await renderForm({ customerId: customer.id });
    typeText('المبلغ', '150');
    fireEvent.press(screen.getByRole('radio', { name: 'نقدي' }));
    fireEvent.press(screen.getByRole('switch', { name: 'دفع الآن' }));
    await saveSale();
    expect((await readStoredLedger()).payments.list()).toMatchObject([{ amount: 15_000, method: 'Cash' }]);
  });

  test("returns to the Sales list at the sale's month", async () => {
    await renderForm();
    typeText('المبلغ', '150');
    typeText('الزبون', 'ليلى');
    await pressButton(/التاريخ/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2026-01-15');
    await saveSale();
    expect(await screen.findByRole('button', { name: /ليلى/ })).toBeOnTheScreen();
    expect(screen.getByText('كانون الثاني (1) 2026')).toBeOnTheScreen();
  });

  test('returns to the customer from whom it was opened', async () => {
    await renderApp({
      records: { customers: [customer] },
      route: { name: 'Customer', params: { customerId: customer.id } },
    });
    await pressButton('بيع جديد');
    typeText('المبلغ', '150');
    await saveSale();
    expect(await screen.findByRole('button', { name: 'ذكّره على واتساب' })).toBeOnTheScreen();
  });

  test('is stored once when Save is pressed twice', async () => {
    const { readStoredLedger } = await renderForm({ customerId: customer.id });
    typeText('المبلغ', '150');
    fireEvent.press(getSaveButton());
    await saveSale();
    expect((await readStoredLedger()).sales.list()).toHaveLength(2);
  });

  test('keeps the typed text when the write fails', async () => {
    const { adapters } = await renderForm({ customerId: customer.id });
    adapters.storage.writeLimit = 0;
    typeText('المبلغ', '150');
    fireEvent.press(getSaveButton());
    await screen.findByText(/لم يُحفظ التغيير/);
    expect(getField('المبلغ')).toHaveDisplayValue('150');
  });

  test('asks before typed text is discarded', async () => {
    await renderForm();
    typeText('المبلغ', '150');
    await pressButton('رجوع');
    expect(await screen.findByText('الخروج دون حفظ؟')).toBeOnTheScreen();
  });
});

describe('a stored sale', () => {
  const params = { saleId: sale.id };

  test('shows the transfer that paid it', async () => {
    await renderForm(params, matchedRecords);
    expect(screen.getByRole('button', { name: /بنك فلسطين/ })).toHaveTextContent(
      /حوالة من احمد خليل.*100\.00/,
    );
  });

  test('releases its transfer for a new amount only after a confirmation', async () => {
    const { readStoredLedger } = await renderForm(params, matchedRecords);
    typeText('المبلغ', '120');
    fireEvent.press(getSaveButton());
    await screen.findByText(/يُفك ربط الحوالات/);
    expect((await readStoredLedger()).matches.list()).toHaveLength(1);
    await pressButton('احفظ التعديل');
    await screen.findByText('تم حفظ الفاتورة');
    expect((await readStoredLedger()).matches.list()).toEqual([]);
  });

  test('saves a note without a question', async () => {
    const { readStoredLedger } = await renderForm(params, matchedRecords);
    typeText('ملاحظة', 'توصيل');
    await saveSale();
    expect((await readStoredLedger()).sales.get(sale.id).note).toBe('توصيل');
  });

  test('refuses an amount below its payments', async () => {
    await renderForm(params, { payments: [buildPayment(sale, { amount: 4000 })] });
    typeText('المبلغ', '30');
    expect(screen.getByRole('alert')).toHaveTextContent(/أقل من الدفعات/);
  });

  test('takes a part payment although the customer has an older sale', async () => {
    const sales = [sale, buildSale(customer, { date: '2026-01-01' })];
    const { readStoredLedger } = await renderForm(params, { sales });
    await pressButton('سجّل دفعة');
    typeText('مبلغ الدفعة', '40');
    await pressButton('احفظ الدفعة');
    await screen.findByText(/تم تسجيل دفعة/);
    expect(getRemainingAmount(await readStoredLedger(), sale.id)).toBe(6000);
  });

  test('removes a payment after a confirmation', async () => {
    const { readStoredLedger } = await renderForm(params, { payments: [buildPayment(sale)] });
    await pressButton(/دفعة نقدية/);
    await pressButton('احذف الدفعة');
    await screen.findByText('تم حذف الدفعة');
    expect((await readStoredLedger()).payments.list()).toEqual([]);
  });

  test('is cancelled after a confirmation', async () => {
    const { readStoredLedger } = await renderForm(params);
    await pressButton('إلغاء الفاتورة');
    await pressButton('ألغِ الفاتورة');
    await screen.findByText('تم إلغاء الفاتورة');
    expect((await readStoredLedger()).sales.get(sale.id).cancelled).toBe(true);
  });

  test('can be restored when it is cancelled', async () => {
    const { readStoredLedger } = await renderForm(params, { sales: [{ ...sale, cancelled: true }] });
    await pressButton('استرجع الفاتورة');
    await screen.findByText('تم استرجاع الفاتورة');
    expect((await readStoredLedger()).sales.get(sale.id).cancelled).toBe(false);
  });

  test('returns with its match when its deletion is undone', async () => {
    const { readStoredLedger } = await renderForm(params, matchedRecords);
    await pressButton('حذف الفاتورة');
    await pressButton('احذف الفاتورة');
    await screen.findByText('تم حذف الفاتورة');
    expect((await readStoredLedger()).sales.list()).toEqual([]);
    await pressButton('تراجع');
    await screen.findByText('تم التراجع');
    expect((await readStoredLedger()).matches.listBy('saleId', sale.id)).toHaveLength(1);
  });

  test('is reported as missing when it was deleted elsewhere', async () => {
    await renderForm(params, { sales: [] });
    expect(screen.getByText('هذه الفاتورة غير موجودة')).toBeOnTheScreen();
  });
});
