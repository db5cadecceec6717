import type { RealServer } from '@/dev/server/realServer';

import { expectBackupStatus, openFirstLaunch, signIn, test } from './support/account';
import { expect, type Phone } from './support/phone';
import { saveSale } from './support/saleSteps';

/** Ends on Home, with one sale to `customerName` on the server. */
async function backUpSale(phone: Phone, server: RealServer, identity: string, customerName: string) {
  await openFirstLaunch(phone, server);
  await signIn(phone, server, identity);
  await saveSale(phone, '150', customerName);
  await phone.openTab('الرئيسية');
  await expectBackupStatus(phone, 'محفوظ');
}

async function deleteData(phone: Phone) {
  await phone.tap('الإعدادات');
  await phone.tap('حذف بياناتي');
  await phone.getField('اسم المتجر').fill('متجري');
  await phone.tap('احذف بياناتي نهائيًا');
}

/** Returns a function that lists the tables whose rows mention the account's id, identity or customer. */
async function trackMerchantTables(server: RealServer, identity: string, customerName: string) {
  const accountRow = (await server.dumpRows()).find(
    (row) => row.startsWith('accounts ') && row.includes(identity),
  );
  if (!accountRow) throw new Error(`No row of accounts contains ${identity}`);
  const values = [JSON.parse(accountRow.slice('accounts '.length)).id, identity, customerName];
  return async () => {
    const rows = (await server.dumpRows()).filter((row) => values.some((value) => row.includes(value)));
    return [...new Set(rows.map((row) => row.split(' ')[0]))];
  };
}

test('acceptance 2: a sale saved offline is Pending, and Synced within 30 seconds of reconnecting', async ({
  phone,
  server,
}) => {
  await openFirstLaunch(phone, server);
  await signIn(phone, server, '+970599000002');
  await expectBackupStatus(phone, 'محفوظ');

  await phone.page.context().setOffline(true);
  await saveSale(phone, '150', 'محمد');
  const row = phone.getButton(/^محمد/);
  await phone.page.waitForEvent('requestfailed', (request) => request.url().endsWith('/sync/push'));
  await expect(row.getByRole('img', { name: 'بانتظار المزامنة' })).toBeVisible();

  await phone.page.context().setOffline(false);
  await expect(row.getByRole('img', { name: 'محفوظ' })).toBeVisible({ timeout: 30_000 });
  expect(await server.dumpRows()).toContainEqual(expect.stringMatching(/^sales .*"amount":150\.00/));
});

test('acceptance 12: deleting my data empties the lists and the database, and returns to Sign-in', async ({
  phone,
  server,
}) => {
  await backUpSale(phone, server, 'delete@example.com', 'سامي يوسف');
  const listMerchantTables = await trackMerchantTables(server, 'delete@example.com', 'سامي يوسف');
  expect(await listMerchantTables()).toEqual(expect.arrayContaining(['accounts', 'customers', 'sales']));

  await deleteData(phone);

  await expect(phone.getText(/^حُذفت بياناتك$/)).toBeVisible();
  // The deleted account's random id remains, so that its other phones learn of the deletion.
  expect(await listMerchantTables()).toEqual(['deleted_accounts']);
  await phone.tap(/دون حساب/);
  for (const tab of ['المبيعات', 'الزبائن'] as const) {
    await phone.openTab(tab);
    await expect(phone.page.getByRole('heading', { name: tab })).toBeVisible();
    await expect(phone.getText('سامي يوسف')).toHaveCount(0);
  }
});

test('acceptance 12: a deletion asked for offline reaches the database after a restart', async ({
  phone,
  server,
}) => {
  await backUpSale(phone, server, 'offline@example.com', 'هبة منصور');
  const listMerchantTables = await trackMerchantTables(server, 'offline@example.com', 'هبة منصور');

  await phone.page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await deleteData(phone);
  await expect(phone.getButton('أرسل رمز الدخول')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getText('نحذف نسختك الاحتياطية فور توفر الاتصال')).toBeVisible();
  expect(await listMerchantTables()).toContain('sales');

  await phone.page.unroute(`${server.url}/**`);
  await expect(phone.getText(/^حُذفت بياناتك$/)).toBeVisible({ timeout: 60_000 });
  expect(await listMerchantTables()).toEqual(['deleted_accounts']);
});

test('a second, empty phone restores the same ledger', async ({ phone, secondPhone, server }) => {
  await backUpSale(phone, server, 'restore@example.com', 'لينا حسن');

  await openFirstLaunch(secondPhone, server);
  await signIn(secondPhone, server, 'restore@example.com');

  await expect(secondPhone.getButton(/^المتبقي: .₪\s150\.00/)).toBeVisible();
  await secondPhone.openTab('المبيعات');
  await expect(secondPhone.getButton(/^لينا حسن.*150\.00/)).toBeVisible();
});

test('signing in later backs up what was recorded without an account', async ({ phone, server }) => {
  await openFirstLaunch(phone, server);
  await phone.tap(/دون حساب/);
  await saveSale(phone, '75', 'رامي صالح');
  await phone.openTab('الرئيسية');
  await phone.tap('الإعدادات');
  await phone.tap('سجّل الدخول');

  await signIn(phone, server, 'later@example.com');

  await expect(phone.getText('كل بياناتك محفوظة')).toBeVisible();
  expect(await server.dumpRows()).toContainEqual(expect.stringMatching(/^customers .*رامي صالح/));
});
