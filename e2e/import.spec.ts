import { readFileSync } from 'node:fs';

import { buildTextFile, buildWorkbookFile } from '@/dev/testing/importFiles';
import { loadSheetJs } from '@/services/spreadsheet/loadSheetJs';

import { confirmImport, pickImportFile } from './support/importSteps';
import { expect, test } from './support/phone';

const SALES = buildWorkbookFile([
  ['من', 'كم', 'متى'],
  ['أحمد خليل', 200, '03/03/2026'],
  ['سامي', 100, '05/03/2026'],
  ['لينا حسن', 75.5, '09/03/2026'],
]);
const STATEMENT = buildWorkbookFile([
  ['بنك فلسطين'],
  ['التاريخ', 'البيان', 'مدين', 'دائن'],
  ['04/03/2026', 'حوالة من احمد خليل', null, 200],
  ['06/03/2026', 'SAMI YOUSEF', null, 100],
]);

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.tap(/^استيراد/);
});

test('acceptance 3: a 3-row sales workbook with mapped columns gives three Open sales', async ({ phone }) => {
  await pickImportFile(phone, 'Sales', SALES);
  await phone.tap(/^المبلغ:/);
  await phone.tap(/^كم/);
  await confirmImport(phone);
  await expect(phone.getText('استوردنا 3، وتخطّينا 0')).toBeVisible();

  await phone.tap('تم');
  await phone.openTab('المبيعات');
  for (const name of ['أحمد خليل', 'سامي', 'لينا حسن']) {
    await expect(phone.getButton(new RegExp(name))).toContainText('غير مدفوعة');
  }
});

test('acceptance 4: importing a statement again skips every row as a duplicate', async ({ phone }) => {
  await pickImportFile(phone, 'Bank', STATEMENT);
  await confirmImport(phone);
  await expect(phone.getText('استوردنا 2، وتخطّينا 0')).toBeVisible();
  await phone.tap('تم');

  await phone.tap(/^استيراد/);
  await pickImportFile(phone, 'Bank', STATEMENT);
  await confirmImport(phone);
  await expect(phone.getText('استوردنا 0، وتخطّينا 2')).toBeVisible();
  await expect(phone.getText(/^مكررة$/)).toHaveCount(2);
});

test('a Windows-1256 file is read after one tap', async ({ phone }) => {
  await pickImportFile(
    phone,
    'Bank',
    Buffer.from('Date,Details,Credit\n04/03/2026,\xe3\xe4\xec,200', 'latin1'),
  );
  await phone.tap('اقرأه كملف ويندوز عربي');
  await expect(phone.getText('منى')).toBeVisible();
});

test('a PDF is refused with its remedy', async ({ phone }) => {
  await pickImportFile(phone, 'Bank', buildTextFile('%PDF-1.7'));
  await expect(phone.page.getByRole('alert')).toContainText('هذا ملف PDF');
});

test('the blank template, once filled in, imports without any mapping', async ({ phone }) => {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/نموذجًا فارغًا/)]);
  const { read, utils, write } = loadSheetJs();
  const workbook = read(readFileSync(await download.path()));
  const sale = ['أحمد خليل', 599_000_001, 200, '03/03/2026', 'نقدي', 'A1', 'زيت'];
  utils.sheet_add_aoa(workbook.Sheets[workbook.SheetNames[0]], [sale], { origin: -1 });

  await pickImportFile(phone, 'Sales', write(workbook, { type: 'buffer' }));
  await confirmImport(phone);
  await expect(phone.getText('استوردنا 1، وتخطّينا 0')).toBeVisible();
});
