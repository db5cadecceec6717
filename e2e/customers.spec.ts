import { buildBankLine, buildCustomer, buildLedger, buildMatch, buildSale } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';
import type { ChangeSet } from '@/domain/ledger/ledger';
import { updateSettings } from '@/domain/ledger/merchant';
import { formatAmount } from '@/domain/money';

import { expect, test, type Phone } from './support/phone';
import { shareStatement } from './support/statement';

const REMIND_BUTTON = 'ذكّره على واتساب';
/** WebKit lays out an A4 page in fewer CSS pixels than Chromium does. */
const WEBKIT_PAGE_SIZE = { width: 744, height: 1052 };

const ahmad = buildCustomer('أحمد خليل', { phone: '+970599000001' });
const lina = buildCustomer('لينا حسن', { phone: '+972521000002' });

async function openCustomer(phone: Phone, records: ChangeSet, name: RegExp) {
  await phone.open({ records });
  await phone.openTab('الزبائن');
  await phone.tap(name);
}

async function readOpenedChats(phone: Phone) {
  const { openedUrls } = await phone.readControls();
  return openedUrls.map((url) => ({ chat: url.split('?')[0], text: new URL(url).searchParams.get('text') }));
}

test('acceptance 8: the statement ends at ₪50 and sharing yields a file', async ({ phone }) => {
  const paidSale = buildSale(ahmad, { amount: 10_000 });
  const line = buildBankLine();
  const sales = [paidSale, buildSale(ahmad, { amount: 5_000, date: '2026-03-10' })];
  await openCustomer(
    phone,
    { customers: [ahmad], sales, bankLines: [line], matches: [buildMatch(paidSale, line)] },
    /أحمد خليل/,
  );

  await expect(phone.getButton(/الرصيد/)).toHaveText([
    /100\.00.100\.00.$/,
    /100\.00.0\.00.$/,
    /50\.00.50\.00.$/,
  ]);

  const { fileName, statementPage } = await shareStatement(phone);
  expect(fileName).toContain('أحمد خليل 2026-03-28.pdf');
  await expect(statementPage.locator('td:last-child')).toHaveText(['100.00', '0.00', '50.00', '50.00']);
});

test('acceptance 9: Remind opens WhatsApp with the filled template and records the reminder', async ({
  phone,
}) => {
  const sales = [buildSale(ahmad, { amount: 15_000, date: '2026-03-16' })];
  const reminderTemplate = 'مرحبًا {name}، عليك {amount} منذ {days} يومًا';
  const { merchants } = updateSettings(buildLedger(), { reminderTemplate }, createTestContext());
  await openCustomer(phone, { merchants, customers: [ahmad], sales }, /أحمد خليل/);
  await phone.tap(REMIND_BUTTON);

  await expect(phone.getText('آخر تذكير اليوم')).toBeVisible();
  expect(await readOpenedChats(phone)).toEqual([
    {
      chat: 'https://wa.me/970599000001',
      text: `مرحبًا أحمد خليل، عليك ${formatAmount(15_000)} منذ 12 يومًا`,
    },
  ]);
});

test('acceptance 10: without a phone number Remind is disabled, with a hint to add one', async ({
  phone,
}) => {
  await openCustomer(
    phone,
    { customers: [{ ...ahmad, phone: null }], sales: [buildSale(ahmad)] },
    /أحمد خليل/,
  );
  await expect(phone.getButton(REMIND_BUTTON)).toBeDisabled();
  await expect(phone.getText(/أضف رقم جواله/)).toBeVisible();

  await phone.tap('أضف رقم الجوال');
  await phone.getField('رقم الجوال').pressSequentially('0599000001');
  await phone.tap('حفظ');
  await expect(phone.getButton(REMIND_BUTTON)).toBeEnabled();
});

test('a batch of reminders resumes after a restart', async ({ phone }) => {
  const sales = [buildSale(ahmad, { amount: 20_000 }), buildSale(lina)];
  await phone.open({ records: { customers: [ahmad, lina], sales } });
  await phone.openTab('الزبائن');
  await phone.tap('تذكير');
  await phone.tap('أرسل التذكيرات (2)');
  await phone.tap('افتح واتساب');
  await expect(phone.getText('الزبون 2 من 2')).toBeVisible();

  await phone.page.reload();
  await phone.openTab('الزبائن');
  await phone.tap('تذكير');
  await phone.tap('افتح واتساب');

  await expect(phone.getText('ذكّرت 2 من 2.')).toBeVisible();
  expect(await readOpenedChats(phone)).toMatchObject([{ chat: 'https://wa.me/972521000002' }]);
});

test('each section of a long statement fits one printed page', async ({ phone }) => {
  const customer = buildCustomer('عبد الرحمن '.repeat(8).slice(0, 80), { phone: ahmad.phone });
  const sales = Array.from({ length: 48 }, () =>
    buildSale(customer, { amount: 100_000_000, reference: 'مرجع '.repeat(20) }),
  );
  await openCustomer(phone, { customers: [customer], sales }, /عبد الرحمن/);
  const { statementPage } = await shareStatement(phone);

  await statementPage.setViewportSize(WEBKIT_PAGE_SIZE);
  const heights = await statementPage
    .locator('section')
    .evaluateAll((sections) => sections.map(({ scrollHeight }) => scrollHeight));
  const pdf = await statementPage.pdf({ format: 'A4' });

  expect(Math.max(...heights)).toBeLessThan(WEBKIT_PAGE_SIZE.height);
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(heights.length);
});
