import { expect, test } from './support/phone';
import { saveSale } from './support/saleSteps';

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.tap('الإعدادات');
});

test('the business name appears on Home after a restart', async ({ phone }) => {
  await phone.tap(/اسم المتجر/);
  await phone.getField('اسم المتجر').fill('بقالة النور');
  await phone.tap('حفظ');
  await expect(phone.getText('تم الحفظ')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getText('بقالة النور')).toBeVisible();
});

test('the dark theme survives a restart', async ({ phone }) => {
  const darkOption = phone.page.getByRole('radio', { name: 'داكن' });
  await darkOption.click();
  await expect(darkOption).toBeChecked();
  await phone.page.reload();
  await phone.tap('الإعدادات');
  await expect(darkOption).toBeChecked();
});

test('leaving an edited template asks first', async ({ phone }) => {
  await phone.tap(/نص التذكير/);
  await phone.getField('الرسالة').fill('نص آخر');
  await phone.tap('رجوع');
  await phone.tap('أكمل التعديل');
  await expect(phone.getField('الرسالة')).toHaveValue('نص آخر');
});

test('Home asks for the business name until it is set', async ({ phone }) => {
  await phone.tap('رجوع');
  await saveSale(phone, '150', 'محمد');
  await phone.openTab('الرئيسية');
  await phone.tap(/اسم المتجر/);
  await phone.getField('اسم المتجر').fill('متجر الياسمين');
  await phone.tap('حفظ');
  await expect(phone.page.getByRole('heading', { name: 'متجر الياسمين' })).toBeVisible();
  await expect(phone.getButton(/اسم المتجر/)).toHaveCount(0);
});
