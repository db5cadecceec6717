import { generateShop } from '@/dev/demo/generateShop';
import { buildShopRecords } from '@/dev/demo/shopRecords';
import {
  buildBankLine,
  buildCustomer,
  buildMatch,
  buildPayerAlias,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';
import { createTestId } from '@/dev/testing/testStore';
import { createMetadata } from '@/domain/ledger/changes';

import { captureScreen } from '../support/capture';
import { expect, test, type Phone } from '../support/phone';

const LONG_NAME = 'شركة عبد الرحمن محمد عبد الكريم أبو سرحان وأولاده للتجارة العامة والمواد الغذائية'.slice(
  0,
  80,
);

function buildRecords() {
  const ahmad = buildCustomer('أحمد خليل', { phone: '+970599000001' });
  const khaled = buildCustomer('خالد عمر', { phone: '+972569000002' });
  const company = buildCustomer(LONG_NAME, { phone: '+970599000003' });
  const nour = buildCustomer('نور إبراهيم');
  const rami = buildCustomer('رامي صالح', { phone: '+970599000005' });
  const sami = buildCustomer('Sami Yousef', { phone: '+972521000006' });
  const lina = buildCustomer('لينا حسن', { phone: '+970599000007' });
  const transferredSale = buildSale(ahmad, { amount: 20_000, reference: '1042' });
  const partPaidSale = buildSale(ahmad, { amount: 35_000, date: '2026-03-16', reference: '1107' });
  const suggestedSale = buildSale(rami, { amount: 15_000, date: '2026-03-23' });
  const paidSale = buildSale(lina, { method: 'Cash' });
  const line = buildBankLine(undefined, { amount: 19_800 });
  const suggestedLine = buildBankLine('خالد حسن صالح', { amount: 15_000, date: '2026-03-24' });
  return {
    customers: [ahmad, khaled, company, nour, rami, sami, lina],
    sales: [
      transferredSale,
      partPaidSale,
      suggestedSale,
      paidSale,
      buildSale(ahmad, { amount: 20_000, date: '2026-03-24', reference: '1163' }),
      buildSale(khaled, { amount: 98_000, date: '2026-02-15' }),
      buildSale(company, { amount: 100_000_000, date: '2025-11-02' }),
      buildSale(nour, { amount: 38_000, date: '2026-03-25' }),
      buildSale(sami, { amount: 9_050, date: '2026-03-28' }),
    ],
    bankLines: [line, suggestedLine],
    matches: [
      buildMatch(transferredSale, line, { writeOffAmount: 200 }),
      buildMatch(suggestedSale, suggestedLine, { state: 'Suggested', score: 67 }),
    ],
    payments: [buildPayment(partPaidSale, { amount: 10_000, date: '2026-03-18' }), buildPayment(paidSale)],
    payerAliases: [buildPayerAlias(ahmad, 'محمود خليل')],
    reminders: [
      {
        ...createMetadata(createTestId()),
        customerId: khaled.id,
        saleIds: [],
        amount: 98_000,
        sentAt: Date.parse('2026-03-27T15:00:00Z'),
      },
    ],
  };
}

async function openCustomers(phone: Phone) {
  await phone.open({ records: buildRecords() });
  await phone.openTab('الزبائن');
}

test('customer list', async ({ phone }) => {
  await openCustomers(phone);
  await captureScreen(phone, 'customers-list');
  await phone.tap(/^دفعوا/);
  await captureScreen(phone, 'customers-paid');
  await phone.getField('ابحث بالاسم أو الرقم').fill('غير موجود');
  await captureScreen(phone, 'customers-no-results');
});

test('first use', async ({ phone }) => {
  await phone.open();
  await phone.openTab('الزبائن');
  await captureScreen(phone, 'customers-first-use');
});

test('customer', async ({ phone }) => {
  await openCustomers(phone);
  await phone.tap(/أحمد خليل/);
  await captureScreen(phone, 'customer-statement');
  await phone.tap(/^غير مدفوعة/);
  await captureScreen(phone, 'customer-unpaid');
  await phone.tap('سجّل دفعة');
  await captureScreen(phone, 'customer-payment');
  await phone.tap('إغلاق');
  await phone.tap('خيارات الزبون');
  await captureScreen(phone, 'customer-menu');
  await phone.tap('إغلاق');
  await phone.tap('تعديل الاسم والرقم');
  await captureScreen(phone, 'customer-edit');
  await phone.tap('إغلاق');
  for (const [option, name] of [
    [/نص التذكير/, 'message'],
    [/الدافعون المعروفون/, 'payers'],
    [/دمج مع زبون آخر/, 'merge'],
  ] as const) {
    await phone.tap('خيارات الزبون');
    await phone.tap(option);
    await captureScreen(phone, `customer-${name}`);
    await phone.tap('إغلاق');
  }
});

test('customer states', async ({ phone }) => {
  await openCustomers(phone);
  await phone.tap(/^الكل/);
  for (const [row, name] of [
    [/شركة عبد الرحمن/, 'long-name'],
    [/نور إبراهيم/, 'no-phone'],
    [/رامي صالح/, 'suggestion'],
    [/لينا حسن/, 'settled'],
  ] as const) {
    await phone.tap(row);
    await captureScreen(phone, `customer-${name}`);
    await phone.tap('رجوع');
  }
});

test('reminders', async ({ phone }) => {
  await openCustomers(phone);
  await phone.tap('تذكير');
  await captureScreen(phone, 'reminders-selection');
  await phone.tap(/أرسل التذكيرات/);
  await phone.tap('تخطَّ');
  await captureScreen(phone, 'reminders-queue');
  await phone.tap('افتح واتساب');
  await expect(phone.getText('الزبون 3 من 3')).toBeVisible();
  await phone.tap('افتح واتساب');
  await captureScreen(phone, 'reminders-finished');
});

test('many rows', async ({ phone }) => {
  const period = { startDate: '2025-04-01', endDate: '2026-03-28' };
  const shop = generateShop({ seed: 1, period, saleCount: 3_000, customerCount: 40 });
  await phone.open({
    records: buildShopRecords(shop, '2026-03-20'),
    controls: { isWhatsAppInstalled: false },
  });
  await phone.openTab('الزبائن');
  await captureScreen(phone, 'customers-many');
  await phone
    .getButton(/فاتورة|فواتير/)
    .first()
    .click();
  await captureScreen(phone, 'customer-opening-balance');
  await phone.tap(/^فترة الكشف/);
  await captureScreen(phone, 'customer-period');
  await phone.tap('إغلاق');
  await phone.tap('رجوع');
  await phone.tap('تذكير');
  await captureScreen(phone, 'reminders-many');
  await phone.tap(/أرسل التذكيرات/);
  await phone.tap('افتح واتساب');
  await captureScreen(phone, 'reminders-no-whatsapp');
});
