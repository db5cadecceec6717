import { seedDemoMerchant } from '@/dev/demo/seedDemoMerchant';
import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildBankLine, buildCustomer, buildMatch, buildPayment, buildSale } from '@/dev/testing/builders';
import { openTestStore } from '@/dev/testing/testStore';
import { LIMITS } from '@/domain/ledger/limits';

import { captureScreen } from '../support/capture';
import { expect, test, type Phone } from '../support/phone';

async function openDemoMerchant(phone: Phone, today?: string) {
  const storage = new MemoryStorage();
  await seedDemoMerchant(await openTestStore({ storage }));
  await phone.open({ storage, today });
}

test('a payment that does not count', async ({ phone }) => {
  const customer = buildCustomer();
  const [sale, otherSale] = [buildSale(customer), buildSale(customer)];
  const payments = [buildPayment(sale), buildPayment(sale)];
  await phone.open({ records: { customers: [customer], sales: [sale, otherSale], payments } });
  await phone.getButton(/^احذفها/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-excess-payment');
});

test('first use', async ({ phone }) => {
  await phone.open();
  await captureScreen(phone, 'home-first-use');
  await phone.openTab('المبيعات');
  await captureScreen(phone, 'sales-first-use');
  await phone.tap('بيع جديد');
  await captureScreen(phone, 'sale-form-empty');
  await phone.getField('المبلغ').fill('0');
  await phone.getField('الزبون').fill('ليلى حسن');
  await phone.getField('رقم الجوال').fill('0599');
  await phone.page.getByRole('radio', { name: 'نقدي' }).click();
  await phone.page.getByRole('switch').click();
  await captureScreen(phone, 'sale-form-errors');
});

test('a busy month', async ({ phone }) => {
  await openDemoMerchant(phone);
  await captureScreen(phone, 'home-month');
  await phone.openTab('المبيعات');
  await captureScreen(phone, 'sales-month');
  await phone.tap('كل طرق الدفع');
  await captureScreen(phone, 'sales-method-sheet');
  await phone.tap('إغلاق');
  await phone.getField(/ابحث/).fill('غير موجود');
  await captureScreen(phone, 'sales-no-results');
  await phone.tap('اعرض كل الفواتير');
  await phone.tap('بيع جديد');
  await phone.getField('المبلغ').fill('150');
  await phone.getField('الزبون').fill('مح');
  await captureScreen(phone, 'sale-form-suggestions');
  await phone.getButton(/مح/).first().click();
  await phone.tap('حفظ');
  await expect(phone.getText('تم حفظ الفاتورة')).toBeVisible();
  await captureScreen(phone, 'sales-saved');
});

test('an empty current month', async ({ phone }) => {
  await openDemoMerchant(phone, '2026-04-02');
  await captureScreen(phone, 'home-earlier-month');
});

test('long names, large amounts and settlements', async ({ phone }) => {
  const company = buildCustomer(
    'شركة عبد الرحمن محمد عبد الكريم أبو شمالة وأولاده للتجارة العامة والاستيراد',
    {
      phone: '+970599000001',
    },
  );
  const latinCustomer = buildCustomer('Sami Yousef');
  const largeSale = buildSale(company, { amount: LIMITS.saleAmount, date: '2026-03-27', reference: '1042' });
  const twiceSettledSale = buildSale(latinCustomer);
  const line = buildBankLine('تحويل الكتروني موبايل: الدفع لصديق من عبد الرحمن ابو شمالة', {
    amount: 25_000_000,
    date: '2026-03-27',
  });
  const excessLine = buildBankLine('SAMI YOUSEF');
  await phone.open({
    records: {
      customers: [company, latinCustomer],
      sales: [
        largeSale,
        twiceSettledSale,
        buildSale(buildCustomer(), { cancelled: true, method: 'Wallet' }),
        buildSale(company, { amount: LIMITS.saleAmount, date: '2026-01-05' }),
        buildSale(company, { amount: LIMITS.saleAmount, date: '2026-03-01' }),
      ],
      bankLines: [line, excessLine],
      matches: [buildMatch(largeSale, line), buildMatch(twiceSettledSale, excessLine)],
      payments: [buildPayment(largeSale, { amount: 5000 }), buildPayment(twiceSettledSale)],
    },
  });
  await captureScreen(phone, 'home-large');
  await phone.getButton(/اسم المتجر/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-end');
  await phone.openTab('المبيعات');
  await captureScreen(phone, 'sales-large');
  await phone.tap(/1042/);
  await captureScreen(phone, 'sale-form-settled');
  await phone.tap('حذف الفاتورة');
  await captureScreen(phone, 'sale-form-delete');
  await phone.tap('أبقِ الفاتورة');
  await phone.tap('رجوع');
  await phone.tap(/محفظة.*ملغاة/);
  await captureScreen(phone, 'sale-form-cancelled');
});
