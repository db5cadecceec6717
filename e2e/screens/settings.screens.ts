import { captureScreen } from '../support/capture';
import { test } from '../support/phone';

test('settings', async ({ phone }) => {
  await phone.open();
  await phone.tap('الإعدادات');
  await captureScreen(phone, 'settings');

  await phone.tap(/الفرق المسموح/);
  await captureScreen(phone, 'settings-tolerance');
  await phone.tap('إغلاق');

  await phone.tap(/نص التذكير/);
  await captureScreen(phone, 'settings-template');
  await phone.tap('رجوع');

  await phone.tap(/أسماء البنوك/);
  await captureScreen(phone, 'settings-banks');
  await phone.tap(/بنك القدس/);
  await phone.getField('اسم آخر').fill('QDS');
  await phone.tap('أضف الاسم');
  await captureScreen(phone, 'settings-bank-aliases');
  await phone.tap('إغلاق');
  await phone.tap('رجوع');

  await phone.getButton('حذف بياناتي').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');
});
