import { buildBankLine, buildCustomer, buildSale } from '@/dev/testing/builders';
import { buildWorkbookFile } from '@/dev/testing/importFiles';

import { confirmImport, pickImportFile } from './support/importSteps';
import { expect, test, type Phone } from './support/phone';

type FileRow = [text: string, amount: number, date: string];

/** Imports a sales sheet and a bank statement on a new phone, and runs matching. */
async function importAndReconcile(phone: Phone, saleRows: FileRow[], bankRows: FileRow[]) {
  await phone.open();
  await phone.tap('استيراد');
  await pickImportFile(phone, 'Sales', buildWorkbookFile([['الاسم', 'المبلغ', 'التاريخ'], ...saleRows]));
  await confirmImport(phone);
  await phone.tap('تم');
  await phone.tap('استيراد');
  await pickImportFile(phone, 'Bank', buildWorkbookFile([['البيان', 'دائن', 'التاريخ'], ...bankRows]));
  await confirmImport(phone);
  await phone.tap('تم');
  await runReconciliation(phone);
}

async function runReconciliation(phone: Phone) {
  await phone.tap('طابِق');
  await expect(phone.getText('قارن حوالات البنك بفواتيرك')).toBeVisible();
  await phone.tap('طابِق');
  await expect(phone.getText('نتائج المطابقة')).toBeVisible();
}

function getTile(phone: Phone, name: string) {
  return phone.page.getByRole('tab', { name });
}

/** Leaves Results, and finds the customer's sale in the Sales tab. */
async function findListedSale(phone: Phone, customerName: string) {
  await phone.tap('رجوع');
  await phone.openTab('المبيعات');
  return phone.getButton(new RegExp(customerName));
}

test('acceptance 5: the same name and amount are matched automatically', async ({ phone }) => {
  await importAndReconcile(
    phone,
    [['أحمد خليل', 200, '03/03/2026']],
    [['حوالة من احمد خليل', 200, '04/03/2026']],
  );

  await expect(getTile(phone, 'مطابَقة 1')).toHaveAttribute('aria-selected', 'true');
  const scoreText = await phone.getText(/^ثقة \d+$/).innerText();
  expect(Number(scoreText.replace(/\D/g, ''))).toBeGreaterThanOrEqual(85);
  await expect((await findListedSale(phone, 'أحمد خليل')).getByText('مدفوعة', { exact: true })).toBeVisible();
});

test('acceptance 6: a Latin name is not confirmed, and a manual link pays the sale', async ({ phone }) => {
  await importAndReconcile(phone, [['سامي', 100, '03/03/2026']], [['SAMI YOUSEF', 100, '04/03/2026']]);
  await expect(getTile(phone, 'مطابَقة 0')).toBeVisible();

  await phone.tap('ربط يدوي');
  await phone.page.getByRole('checkbox', { name: /100\.00/ }).click();
  await expect(phone.getText('المبلغ مطابق')).toBeVisible();
  await phone.tap('اربط');

  await expect(getTile(phone, 'مطابَقة 1')).toBeVisible();
  await expect((await findListedSale(phone, 'سامي')).getByText('مدفوعة', { exact: true })).toBeVisible();
});

test('acceptance 7: a cancelled sale leaves the unmatched list and the balance', async ({ phone }) => {
  const saleRows: FileRow[] = [
    ['هبة منصور', 300, '03/03/2026'],
    ['هبة منصور', 45, '05/03/2026'],
  ];
  await importAndReconcile(phone, saleRows, [['إيداع نقدي', 1000, '04/03/2026']]);

  await getTile(phone, 'فواتير معلّقة 2').click();
  await phone.getButton('تصنيف').first().click();
  await phone.tap(/^ملغاة/);
  await expect(getTile(phone, 'فواتير معلّقة 1')).toBeVisible();
  await expect(phone.getText(/300\.00/)).toHaveCount(0);

  await phone.tap('رجوع');
  await phone.openTab('الزبائن');
  await expect(phone.getButton(/هبة منصور/).getByText(/₪\s45\.00/)).toBeVisible();
});

test.describe('two suggestions', () => {
  test.beforeEach(async ({ phone }) => {
    const customers = [buildCustomer('سامي يوسف'), buildCustomer('لينا حسن')];
    const sales = customers.map((customer) => buildSale(customer));
    await phone.open({
      records: { customers, sales, bankLines: [buildBankLine('SAMI YOUSEF'), buildBankLine('LINA HASAN')] },
    });
    await runReconciliation(phone);
  });

  test('a double tap confirms only one', async ({ phone }) => {
    await phone.getButton('تأكيد').first().dblclick({ delay: 40 });
    await expect(getTile(phone, 'مطابَقة 1')).toBeVisible();
    await phone.tap('تراجع');
    await expect(getTile(phone, 'مقترحة 2')).toBeVisible();
  });

  test('both are confirmed in one action, and stay so after a restart', async ({ phone }) => {
    await phone.tap('أكّد الاقتراحات القوية (2)');
    await expect(getTile(phone, 'مطابَقة 2')).toBeVisible();
    await phone.page.reload();
    await phone.tap('طابِق');
    await phone.tap(/^نتائج المطابقة/);
    await expect(getTile(phone, 'مطابَقة 2')).toBeVisible();
  });

  test('they can be reopened from Home', async ({ phone }) => {
    await phone.tap('رجوع');
    await phone.tap(/اقتراحان بانتظارك/);
    await expect(getTile(phone, 'مقترحة 2')).toHaveAttribute('aria-selected', 'true');
  });
});
