import { readFileSync } from 'node:fs';

import { confirmImport, pickImportFile } from './support/importSteps';
import { expect, test, type Phone } from './support/phone';

const AMOUNT = /[\d,]+\.\d\d/;

/** From the first launch, through both sample workbooks of December 2026, to Results. */
test.beforeEach(async ({ phone }) => {
  await phone.open({ isFirstLaunch: true, today: '2027-01-10' });
  await phone.tap('استخدم التطبيق دون حساب');
  await phone.tap('استيراد');
  await pickImportFile(phone, 'Sales', readFileSync('dev/samples/sales.xlsx'));
  await confirmImport(phone);
  await phone.tap('استورد كشف البنك');
  await pickImportFile(phone, 'Bank', readFileSync('dev/samples/bank.xlsx'));
  await expect(phone.getText(/^بنك فلسطين$/)).toBeVisible();
  await confirmImport(phone);
  await phone.tap('طابِق');
  await expect(phone.getButton(/^أكّد الاقتراحات القوية/)).toBeVisible();
});

async function readTabCount(phone: Phone, name: string) {
  const label = await phone.page.getByRole('tab', { name }).getAttribute('aria-label');
  return Number(label.match(/\d+$/)[0]);
}

async function confirmStrongSuggestions(phone: Phone) {
  await phone.tap(/^أكّد الاقتراحات القوية/);
  await expect(phone.getText(/^تم تأكيد/)).toBeVisible();
}

async function readOutstandingAmount(phone: Phone) {
  return (await phone.getButton(/^المتبقي:/).getAttribute('aria-label')).match(AMOUNT)[0];
}

test('each of the 65 transfers is in one tab of Results', async ({ phone }) => {
  await confirmStrongSuggestions(phone);
  const [matchedCount, suggestedCount, unmatchedCount] = await Promise.all(
    ['مطابَقة', 'مقترحة', 'حوالات معلّقة'].map((name) => readTabCount(phone, name)),
  );
  expect(matchedCount + suggestedCount + unmatchedCount).toBe(65);
});

test('Results, Home and Reconcile count the same unmatched transfers', async ({ phone }) => {
  const label = `حوالات معلّقة: ${await readTabCount(phone, 'حوالات معلّقة')}`;
  await phone.tap('رجوع');
  await expect(phone.getButton(label)).toBeVisible();
  await phone.tap('طابِق');
  await expect(phone.getText('قارن حوالات البنك بفواتيرك')).toBeVisible();
  await expect(phone.page.getByLabel(label, { exact: true }).last()).toBeVisible();
});

test('Home and Customers show the same outstanding amount after the review', async ({ phone }) => {
  await confirmStrongSuggestions(phone);
  await phone.tap('رجوع');
  const outstandingAmount = await readOutstandingAmount(phone);
  await phone.openTab('الزبائن');
  await expect(phone.getText(/^المتبقي عليهم/)).toContainText(outstandingAmount);
});

test('the first reminder states the balance that the list showed', async ({ phone }) => {
  await confirmStrongSuggestions(phone);
  await phone.tap('رجوع');
  await phone.tap('تذكير');
  const [balance] = (await phone.page.getByRole('checkbox', { checked: true }).first().innerText()).match(
    AMOUNT,
  );
  await phone.tap(/^أرسل التذكيرات/);
  await phone.tap('افتح واتساب');
  await expect(phone.getText(/^الزبون 2 من/)).toBeVisible();
  const [url] = (await phone.readControls()).openedUrls;
  expect(decodeURIComponent(url)).toContain(balance);
});
