import { buildTextFile, buildWorkbookFile, describeTable, parseBytes } from '@/dev/testing/importFiles';

const HEADER = ['الاسم', 'المبلغ', 'التاريخ', 'الجوال', 'طريقة الدفع', 'الحالة'];

function parseSales(...rows) {
  return parseBytes(buildWorkbookFile([HEADER, ['رامي صالح', 50, '12/04/2026'], ...rows]), 'Sales');
}

async function parseSale({ phone = null, method = null }) {
  return (await parseSales(['منى عودة', 200, '13/04/2026', phone, method])).rows[1];
}

test.each([
  ['0599000001', '+970599000001'],
  [599_000_001, '+970599000001'],
  [972_569_000_002, '+972569000002'],
  ['599000001.0', '+970599000001'],
  ['٠٥٩٩٠٠٠٠٠١', '+970599000001'],
  ['0599000001 / 0569000002', '+970599000001'],
  ['0599000001 0569000002', '+970599000001'],
  ['لا يوجد', null],
])('reads the phone %p as %p', async (phone, expected) => {
  expect((await parseSale({ phone })).phone).toBe(expected);
});

test('imports a sale without its invalid phone, and says so', async () => {
  const table = await parseSales(['منى عودة', 200, '13/04/2026', '9.70599E+11']);
  expect([table.rows[1].phone, table.warnings.invalidPhoneRowNumbers]).toEqual([null, [3]]);
});

test.each([
  [null, 'Bank'],
  ['حوالة بنكية', 'Bank'],
  ['بنك فلسطين', 'Bank'],
  ['نقدًا', 'Cash'],
  ['CASH', 'Cash'],
  ['محفظه', 'Wallet'],
  ['تحويل جوال باي', 'Wallet'],
  ['PalPay', 'Wallet'],
])('reads the method %p as %s', async (method, expected) => {
  expect((await parseSale({ method })).method).toBe(expected);
});

test('takes an unknown method for Bank, and says so', async () => {
  const table = await parseSales(['منى عودة', 200, '13/04/2026', null, 'شيك']);
  expect([table.rows[1].method, table.warnings.unknownMethodRowNumbers]).toEqual(['Bank', [3]]);
});

test.each([
  [[null, 200, '13/04/2026'], 'missing_name'],
  [['م'.repeat(81), 200, '13/04/2026'], 'name_too_long'],
  [['منى', 0, '13/04/2026'], 'zero_amount'],
  [['منى', -20, '13/04/2026'], 'negative_amount'],
  [['منى', 1_000_000.01, '13/04/2026'], 'amount_too_large'],
  [['منى', null, null, '0599000001'], 'missing_amount'],
  [['منى'], 'missing_amount'],
  [['منى', 200, null], 'missing_date'],
  [['منى', 200, '13/04/2026', null, 'ملغي'], 'not_completed'],
  [['منى', 200, '13/04/2026', null, null, 'مرتجع'], 'not_completed'],
  [['الإجمالي', 200, '13/04/2026'], 'summary_row'],
])('lists %j as %s', async (row, reason) => {
  expect(describeTable(await parseSales(row)).skipped).toEqual([`3 ${reason}`]);
});

test('does not list the unused rows of a sheet whose formulas give zero', async () => {
  expect((await parseSales([null, 0], [null, 0])).skippedRows).toEqual([]);
});

test('puts a name that was typed on two lines on one', async () => {
  expect((await parseSales(['منى\r\n  عودة', 200, '13/04/2026'])).rows[1].name).toBe('منى عودة');
});

test('does not take a remark about dollars between the sales for their currency', async () => {
  const file = buildTextFile(
    'الاسم,المبلغ,التاريخ,ملاحظات',
    ',,,دفع 100 دولار على الحساب',
    'منى,200,13/04/2026,',
  );
  expect((await parseBytes(file, 'Sales')).rows).toHaveLength(1);
});
