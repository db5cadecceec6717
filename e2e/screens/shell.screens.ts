import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { INDEX_KEY } from '@/services/storage/storageIndex';

import { captureScreen } from '../support/capture';
import { expect, test } from '../support/phone';
import { saveSale } from '../support/saleSteps';

test('unreadable storage', async ({ phone }) => {
  await phone.open({ storage: new MemoryStorage(new Map([[INDEX_KEY, '{']])) });
  await expect(phone.getText('تعذّر فتح بياناتك')).toBeVisible();
  await captureScreen(phone, 'shell-storage-error');
});

test('storage that is still opening', async ({ phone }) => {
  // A read of the ledger gets a request that never completes.
  await phone.page.addInitScript(`{
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) { return key === '${INDEX_KEY}' ? {} : get.call(this, key); };
  }`);
  await phone.page.goto('/');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'shell-loading');
});

test('a failed save', async ({ phone }) => {
  await phone.open({ controls: { failStorageWrites: true } });
  await saveSale(phone, '150', 'محمد');
  await expect(phone.getText('لم يُحفظ التغيير')).toBeVisible();
  await captureScreen(phone, 'shell-failed-save');
  await phone.tap('رجوع');
  await captureScreen(phone, 'shell-discard');
});

test('a screen that throws while rendering', async ({ phone }) => {
  const customer = { ...buildCustomer(), name: null };
  await phone.open({ records: { customers: [customer], sales: [buildSale(customer)] } });
  await phone.openTab('الزبائن');
  await expect(phone.getText('تعذّر عرض هذه الصفحة')).toBeVisible();
  // The development build covers the page with the stack trace, and logs it.
  await phone.page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  await captureScreen(phone, 'shell-render-error');
  phone.consoleProblems.length = 0;
});
