import { buildCustomer, buildSale } from '@/dev/testing/builders';

import { expect, test } from './support/phone';
import { saveSale } from './support/saleSteps';

const customer = buildCustomer('أحمد خليل');
const records = { customers: [customer], sales: [buildSale(customer)] };

test('acceptance 1: a manual sale is Open in Sales and outstanding on Home', async ({ phone }) => {
  await phone.open({ isFirstLaunch: true });
  await phone.tap(/دون حساب/);
  await saveSale(phone, '150', 'محمد');

  await expect(phone.getButton(/^محمد بنك.*₪\s150\.00.*غير مدفوعة$/)).toBeVisible();
  await phone.openTab('الرئيسية');
  await expect(phone.getButton(/^المتبقي: .₪\s150\.00/)).toBeVisible();
});

test('acceptance 11: an amount of 0 or "abc" shows an inline error and Save stays disabled', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap('بيع جديد');
  await phone.getField('الزبون').fill('محمد');

  await phone.getField('المبلغ').fill('0');
  await expect(phone.getText('يجب أن يكون المبلغ أكبر من صفر')).toBeVisible();
  await expect(phone.getButton('حفظ')).toBeDisabled();

  await phone.getField('المبلغ').fill('abc');
  await expect(phone.getText('اكتب المبلغ بالأرقام')).toBeVisible();
  await expect(phone.getButton('حفظ')).toBeDisabled();
});

test('a saved sale survives a restart', async ({ phone }) => {
  await phone.open();
  await saveSale(phone, '٧٥٫٥', 'ليلى');
  await expect(phone.getText('تم حفظ الفاتورة')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getButton(/^المتبقي: .₪\s75\.50/)).toBeVisible();
});

for (const distance of [120, -120]) {
  test(`a swipe of ${distance} points opens the sale for editing`, async ({ phone }) => {
    await phone.open({ records });
    await phone.openTab('المبيعات');
    const box = await phone.getButton(/أحمد خليل/).boundingBox();
    if (!box) throw new Error('The sale row has no bounding box');
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const session = await phone.page.context().newCDPSession(phone.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
      const touchPoints = [{ x: start.x + distance * fraction, y: start.y }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    await expect(phone.page.getByText('تعديل', { exact: true }).first()).toBeAttached();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(phone.getField('المبلغ')).toHaveValue('100');
  });
}
