import { buildCustomer, buildSale } from '@/dev/testing/builders';

import { openFirstLaunch, requestCode, signIn, test } from '../support/account';
import { captureScreen } from '../support/capture';
import { expect, type Phone } from '../support/phone';
import { saveSale } from '../support/saleSteps';

const LONG_IDENTITY = 'alyasmeen.boutique.and.delivery.ramallah@example.com';

const customer = buildCustomer();
const records = { customers: [customer], sales: [buildSale(customer), buildSale(customer)] };

async function captureWithText(phone: Phone, text: string, name: string) {
  await expect(phone.getText(text)).toBeVisible();
  await captureScreen(phone, `account-${name}`);
}

test('sign-in', async ({ phone, server }) => {
  await openFirstLaunch(phone, server);
  await captureScreen(phone, 'account-sign-in');
  await requestCode(phone, '0599');
  await captureWithText(phone, 'اكتب رقم جوال', 'sign-in-invalid');

  await phone.page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await requestCode(phone, LONG_IDENTITY);
  await captureWithText(phone, 'تعذّر الاتصال', 'sign-in-offline');

  await phone.page.route('**/auth/request-code', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { resendAfterSeconds: 60, expiresInSeconds: 600 } }),
  );
  await requestCode(phone, '0599000001');
  await phone.getField('رمز الدخول').fill('123');
  await captureScreen(phone, 'account-code');
  await phone.getField('رمز الدخول').fill('000000');
  await captureWithText(phone, 'الرمز غير صحيح', 'code-wrong');
});

test('the account card and deletion', async ({ phone, server }) => {
  await openFirstLaunch(phone, server, records);
  await phone.tap('الإعدادات');
  await captureScreen(phone, 'account-card-local');
  await phone.tap('سجّل الدخول');
  await captureScreen(phone, 'account-sign-in-later');
  await signIn(phone, server, LONG_IDENTITY);
  await captureWithText(phone, 'كل بياناتك محفوظة', 'card-synced');

  await phone.page.context().setOffline(true);
  await phone.tap('رجوع');
  await saveSale(phone, '150', 'محمد');
  await captureScreen(phone, 'account-sales-pending');
  await phone.openTab('الرئيسية');
  await captureScreen(phone, 'account-home-pending');
  await phone.tap('الإعدادات');
  await captureWithText(phone, 'لا يوجد اتصال', 'card-offline');
  await phone.tap('تسجيل الخروج');
  await captureScreen(phone, 'account-sign-out-pending');
  await phone.tap('ابقَ في الحساب');

  await phone.tap('حذف بياناتي');
  await captureScreen(phone, 'account-delete');
  await phone.getField('اسم المتجر').fill('متجري');
  await captureScreen(phone, 'account-delete-confirmed');
  await phone.tap('احذف بياناتي نهائيًا');
  await captureWithText(phone, 'فور توفر الاتصال', 'deletion-pending');
});

test('a refused record and an expired session', async ({ phone, server }) => {
  await openFirstLaunch(phone, server, {
    ...records,
    sales: [buildSale(customer, { note: 'x'.repeat(501) })],
  });
  await phone.tap('الإعدادات');
  await phone.tap('سجّل الدخول');
  await signIn(phone, server, '+970599000003');
  await captureWithText(phone, 'خارج النسخة الاحتياطية', 'card-rejected');

  await phone.page.evaluate(() => localStorage.clear());
  await phone.page.reload();
  await captureWithText(phone, 'توقف النسخ الاحتياطي', 'home-expired');
  await phone.tap('الإعدادات');
  await captureScreen(phone, 'account-card-expired');
  await phone.page.getByRole('button', { name: 'سجّل الدخول', exact: true }).first().click();
  await signIn(phone, server, 'other@example.com');
  await captureWithText(phone, 'بيانات حساب آخر', 'replace');
});
