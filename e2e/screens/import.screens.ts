import { generateShop } from '@/dev/demo/generateShop';
import { buildBankWorkbook, buildSalesWorkbook } from '@/dev/demo/shopWorkbooks';
import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { buildTextFile } from '@/dev/testing/importFiles';

import { captureScreen } from '../support/capture';
import { confirmImport, pickImportFile } from '../support/importSteps';
import { expect, test } from '../support/phone';

const period = { startDate: '2026-03-01', endDate: '2026-03-28' };
const shop = generateShop({ seed: 1, period, saleCount: 240, customerCount: 70 });

test('a statement, from the file to the history', async ({ phone }) => {
  await phone.open();
  await phone.tap(/^استيراد/);
  await captureScreen(phone, 'import-pick-sales');
  await phone.tap('سجل الاستيراد');
  await captureScreen(phone, 'import-history-empty');
  await phone.tap('استورد ملفًا');
  await pickImportFile(phone, 'Bank', buildBankWorkbook(shop), 'Statement_2026-03.xlsx');
  await expect(phone.getText('الأعمدة')).toBeVisible();
  await captureScreen(phone, 'import-review');
  await phone.tap('تغيير البنك');
  await captureScreen(phone, 'import-bank-sheet');
  await phone.tap('إغلاق');
  await phone.tap(/^لن تُستورد/);
  await captureScreen(phone, 'import-skipped-sheet');
  await phone.tap('إغلاق');
  await phone.tap('أعمدة وخيارات أخرى');
  await phone.getText('أول 20 صفًا').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import-review-expanded');
  await confirmImport(phone);
  await captureScreen(phone, 'import-result');
  await phone.tap('استورد ملف المبيعات');
  await pickImportFile(phone, 'Sales', buildSalesWorkbook(shop), 'مبيعات آذار.xlsx');
  await confirmImport(phone);
  await captureScreen(phone, 'import-result-sales');
  await phone.tap('تم');
  await phone.tap(/^استيراد/);
  await phone.tap('سجل الاستيراد');
  await captureScreen(phone, 'import-history');
  await phone.tap(/^تراجع عن استيراد Statement/);
  await captureScreen(phone, 'import-history-undo');
});

test('refusals and the manual mapping', async ({ phone }) => {
  await phone.open();
  await phone.tap(/^استيراد/);
  await pickImportFile(phone, 'Bank', buildTextFile('%PDF-1.7'));
  await captureScreen(phone, 'import-refused-pdf');
  await pickImportFile(phone, 'Bank', Uint8Array.of(0xc7, 0xe1, 0xca, 0x2c, 0xc7));
  await captureScreen(phone, 'import-refused-encoding');
  await pickImportFile(
    phone,
    'Bank',
    buildTextFile('03/03/2026,حوالة من أحمد خليل,200,5200', '04/03/2026,SAMI YOUSEF,50,5250'),
    'export.csv',
  );
  await captureScreen(phone, 'import-mapping');
  await phone.tap(/^المبلغ الوارد/);
  await captureScreen(phone, 'import-column-sheet');
});

test('a sales sheet with faults', async ({ phone }) => {
  const customer = buildCustomer('أحمد خليل');
  await phone.open({ records: { customers: [customer], sales: [buildSale(customer)] } });
  await phone.tap(/^استيراد/);
  const sheet = buildTextFile(
    'الاسم,الجوال,المبلغ,التاريخ',
    'أحمد خليل,0599000001,100,03/03/2026',
    'شركة عبد الرحمن محمد عبد الفتاح أبو شعبان وأولاده للتجارة العامة والمقاولات,05990,1000000,04/03/2026',
    'سامي يوسف,,مئة,05/03/2026',
    'Lina Hasan,,75.5,31/02/2026',
  );
  await pickImportFile(phone, 'Bank', sheet, 'دفتر المبيعات الكامل لشهر آذار بعد التعديل الأخير.csv');
  await captureScreen(phone, 'import-other-kind');
  await phone.tap('اقرأه كملف مبيعات');
  await captureScreen(phone, 'import-review-faults');
  await phone.tap('اختر ما يُستورد منها');
  await captureScreen(phone, 'import-probable-sheet');
  await phone.tap('تم');
  await confirmImport(phone);
  await captureScreen(phone, 'import-result-faults');
});

test('the largest import', async ({ phone }) => {
  const largeShop = generateShop({ seed: 1, period, saleCount: 20_000, customerCount: 6_000 });
  await phone.open();
  await phone.tap(/^استيراد/);
  await pickImportFile(phone, 'Sales', buildSalesWorkbook(largeShop));
  await phone.page.screenshot({ path: 'screenshots/import-reading.390.light.png' });
  await expect(phone.getText('الأعمدة')).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'import-review-large');
  await confirmImport(phone);
  await captureScreen(phone, 'import-result-large');
});
