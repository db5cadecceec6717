import { readFileSync } from 'node:fs';

import { THEMES } from '@/core/theme/tokens';
import { SHOP_NAME } from '@/dev/demo/generateShop';
import { buildLedger } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';
import { updateSettings } from '@/domain/ledger/merchant';

import { confirmImport, pickImportFile } from '../support/importSteps';
import { expect, test } from '../support/phone';

const SETTLE_MILLISECONDS = 600;

function buildStripHtml(pictures: Buffer[]): string {
  const images = pictures.map(
    (picture) =>
      `<img src="data:image/png;base64,${picture.toString('base64')}" width="300" style="border-radius:20px">`,
  );
  return `<div style="display:flex;width:max-content;gap:16px;padding:16px;background:${THEMES.light.colors.border}">${images.join('')}</div>`;
}

test('the README’s picture strip', async ({ phone, browser }) => {
  const { page } = phone;
  async function takePicture() {
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    return page.screenshot();
  }

  const records = updateSettings(buildLedger(), { businessName: SHOP_NAME }, createTestContext());
  await phone.open({ records, today: '2026-12-31' });
  await phone.tap('استيراد');
  await pickImportFile(phone, 'Sales', readFileSync('dev/samples/sales.xlsx'), 'sales.xlsx');
  await confirmImport(phone);
  await phone.tap('استورد كشف البنك');
  await pickImportFile(phone, 'Bank', readFileSync('dev/samples/bank.xlsx'), 'bank.xlsx');
  await expect(phone.getText(/^بنك فلسطين$/)).toBeVisible();
  const importPicture = await takePicture();

  await confirmImport(phone);
  await phone.tap('طابِق');
  await expect(phone.getButton(/^أكّد الاقتراحات القوية/)).toBeVisible();
  const resultsPicture = await takePicture();

  await phone.tap(/^أكّد الاقتراحات القوية/);
  await phone.getText(/^تم تأكيد/).tap();
  await phone.tap('رجوع');
  const homePicture = await takePicture();

  await phone.openTab('الزبائن');
  const customersPicture = await takePicture();

  await page.emulateMedia({ colorScheme: 'dark' });
  await phone
    .getButton(/فاتورتان/)
    .first()
    .click();
  const customerPicture = await takePicture();

  const stripPage = await browser.newPage({
    viewport: { width: 1700, height: 750 },
    deviceScaleFactor: 1.25,
    isMobile: false,
  });
  await stripPage.setContent(
    buildStripHtml([homePicture, importPicture, resultsPicture, customersPicture, customerPicture]),
  );
  await stripPage.locator('div').screenshot({ path: 'docs/images/screens.png' });
});
