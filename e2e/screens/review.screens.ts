import { generateShop } from '@/dev/demo/generateShop';
import { buildShopRecords } from '@/dev/demo/shopRecords';
import {
  buildBankLine,
  buildCustomer,
  buildMatch,
  buildPayment,
  buildSale,
  buildSuggestedMatch,
} from '@/dev/testing/builders';
import { getMonthPeriod } from '@/domain/dates';

import { captureScreen } from '../support/capture';
import { expect, test, type Phone } from '../support/phone';

const MARCH = getMonthPeriod('2026-03');

function buildShopMonth(saleCount: number) {
  const shop = generateShop({
    seed: 4,
    period: MARCH,
    saleCount,
    customerCount: Math.round(saleCount * 0.3),
  });
  return buildShopRecords(shop, MARCH.startDate);
}

/** Long names, the largest amount, a leftover, a part payment, a conflict, an ignored line and another month. */
function buildEdgeCases() {
  const company = buildCustomer('شركة عبد الرحمن محمد عبد الكريم أبو صالح وأولاده للتجارة العامة والاستيراد');
  const lina = buildCustomer('لينا حسن');
  const sales = [
    buildSale(company, { amount: 100_000_000 }),
    buildSale(lina, { amount: 10_000 }),
    buildSale(lina, { amount: 15_000, date: '2026-02-20' }),
    buildSale(lina, { amount: 8_000, reference: '1042' }),
    buildSale(company, { amount: 50_000, reference: 'INV-2026-000118', note: 'توصيل إلى رام الله' }),
    buildSale(lina, { amount: 6_000 }),
    buildSale(lina, { amount: 4_500, date: '2026-02-10' }),
  ];
  const bankLines = [
    buildBankLine('ABDULRAHMAN MOHAMMAD ABDULKAREEM ABU SALEH TRADING COMPANY', { amount: 100_000_000 }),
    buildBankLine('حوالة من لينا عمر خالد حسن', { amount: 25_000, date: '2026-03-12' }),
    buildBankLine('حوالة من لينا عمر خالد حسن', { amount: 10_000, reference: 'FT26063X81' }),
    buildBankLine('حوالة من عبد الرحمن أبو صالح', { amount: 20_000 }),
    buildBankLine('حوالة من لينا عمر خالد حسن', { amount: 6_000 }),
    buildBankLine('LINA HASAN', { amount: 4_500, date: '2026-02-11' }),
    buildBankLine('إيداع نقدي', { amount: 300_000, ignored: true }),
  ] as const;
  const sumReasons = ['same_name', 'sum_of_sales', 'late_payment'];
  const matches = [
    buildSuggestedMatch(sales[0], bankLines[0], {
      score: 64,
      reasons: ['same_family', 'ambiguous_payer', 'same_amount'],
    }),
    buildSuggestedMatch(sales[1], bankLines[1], { reasons: sumReasons }),
    buildSuggestedMatch(sales[2], bankLines[1], { reasons: sumReasons }),
    buildMatch(sales[3], bankLines[2], { matchedBy: 'Manual', score: 100 }),
    buildMatch(sales[4], bankLines[3], { matchedBy: 'Manual', score: 100 }),
    buildMatch(sales[5], bankLines[4]),
    buildSuggestedMatch(sales[6], bankLines[5]),
  ];
  return {
    customers: [company, lina],
    sales,
    bankLines: [...bankLines],
    matches,
    payments: [buildPayment(sales[5])],
  };
}

async function captureTab(phone: Phone, tabName: string, screenName: string) {
  await phone.page.getByRole('tab', { name: tabName }).click();
  await captureScreen(phone, screenName);
}

async function runMatching(phone: Phone) {
  await phone.tap('طابِق');
  await expect(phone.getButton('طابِق من جديد')).toBeVisible({ timeout: 200_000 });
}

test('a usual month', async ({ phone }) => {
  await phone.open({ records: buildShopMonth(300) });
  await phone.tap('طابِق');
  await captureScreen(phone, 'review-reconcile');
  await runMatching(phone);
  await captureScreen(phone, 'review-suggested');
  await phone.tap(/^أكّد الاقتراحات/);
  await captureScreen(phone, 'review-confirmed');
  await captureTab(phone, 'مطابَقة', 'review-matched');
  await phone
    .getButton(/^حوالة /)
    .first()
    .click();
  await captureScreen(phone, 'review-matched-sheet');
  await phone.tap('إغلاق');
  await captureTab(phone, 'فواتير معلّقة', 'review-unmatched-sales');
  await phone.getButton('تصنيف').first().click();
  await captureScreen(phone, 'review-classify');
  await phone.tap('إغلاق');
  await captureTab(phone, 'حوالات معلّقة', 'review-unmatched-lines');
  await phone.getButton('ربط يدوي').first().click();
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'review-link');
  await phone.tap('رجوع');
  await phone.tap('بحث');
  await phone.getField('ابحث بالاسم أو المبلغ').fill('غير موجود');
  await captureScreen(phone, 'review-no-results');
});

test('edge cases', async ({ phone }) => {
  await phone.open({ records: buildEdgeCases() });
  await phone.tap('طابِق');
  await phone.page.getByRole('radio', { name: 'فترة محددة' }).click();
  await captureScreen(phone, 'review-reconcile-range');
  await phone.tap(/^نتائج المطابقة/);
  await captureScreen(phone, 'review-edge-suggested');
  await phone.tap('راجعها (1)');
  await captureScreen(phone, 'review-conflicts');
  await phone.tap('فهمت');
  await phone.getButton(/^حوالة لينا/).click();
  await captureScreen(phone, 'review-line-sheet');
  await phone.tap('إغلاق');
  await phone.getButton(/^فاتورة شركة/).click();
  await captureScreen(phone, 'review-sale-sheet');
  await phone.tap(/^ربط يدوي/);
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'review-edge-link');
  await phone.tap('رجوع');
  await captureTab(phone, 'مطابَقة', 'review-edge-matched');
  await captureTab(phone, 'حوالات معلّقة', 'review-edge-lines');
});

test('first use', async ({ phone }) => {
  await phone.open();
  await phone.tap('طابِق');
  await captureScreen(phone, 'review-reconcile-empty');
  await runMatching(phone);
  await captureScreen(phone, 'review-results-empty');
});

test('the largest month', async ({ phone }) => {
  await phone.open({ records: buildShopMonth(20_000) });
  await phone.tap('طابِق');
  await phone.tap('طابِق');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.page.screenshot({ path: 'screenshots/review-progress.390.light.png' });
  await expect(phone.getButton('طابِق من جديد')).toBeVisible({ timeout: 200_000 });
  await captureScreen(phone, 'review-many-rows');
});
