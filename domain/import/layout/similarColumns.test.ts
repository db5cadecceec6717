import {
  buildTextFile,
  describeStatement,
  describeTable,
  parseBytes,
  tryParseBytes,
} from '@/dev/testing/importFiles';

const ROW = '2026-04-13 20000 منى عودة';

function parseSales(...lines) {
  return parseBytes(buildTextFile(...lines), 'Sales');
}

describe('a sales sheet', () => {
  test.each([
    ['كود الزبون,الاسم,التاريخ,المبلغ', 'CU-1,منى عودة,13/04/2026,200'],
    ['اسم المحل,الاسم,التاريخ,المبلغ', 'متجر النور,منى عودة,13/04/2026,200'],
    ['Lineitem name,Billing Name,Created at,Total', 'Olive oil,منى عودة,13/04/2026,200'],
    ['الاسم,تاريخ الميلاد,التاريخ,المبلغ', 'منى عودة,01/01/2001,13/04/2026,200'],
    ['الاسم,التاريخ,المبلغ,صافي الربح', 'منى عودة,13/04/2026,200,15'],
    ['الاسم,التاريخ,الوزن الصافي,المبلغ', 'منى عودة,13/04/2026,12.5,200'],
    ['Customer,Date,Total Items,Amount', 'منى عودة,13/04/2026,3,200'],
    ['الاسم,التاريخ,الإجمالي,المبلغ بعد الخصم', 'منى عودة,13/04/2026,220,200'],
    ['Customer,Date,Amount,Total incl. VAT', 'منى عودة,13/04/2026,172,200'],
    ['الاسم,التاريخ,السعر,الإجمالي (شيكل)', 'منى عودة,13/04/2026,50,200'],
  ])('takes the right one of two columns in %p', async (header, row) => {
    expect(describeTable(await parseSales(header, row)).rows).toEqual([ROW]);
  });

  test.each(['إجمالي التكلفة,المبلغ', 'قيمة الفاتورة,إجمالي الدين', 'الإجمالي,المطلوب'])(
    'leaves the choice between %p to the merchant',
    async (labels) => {
      const file = buildTextFile(`الاسم,التاريخ,${labels}`, 'منى عودة,13/04/2026,60,200');
      expect(await tryParseBytes(file, 'Sales')).toEqual({ ok: false, error: 'mapping_required' });
    },
  );

  test('does not take a running total for the amount', async () => {
    const table = await parseSales(
      'الاسم,التاريخ,المبلغ,المجموع',
      'رامي صالح,12/04/2026,50,50',
      'منى عودة,13/04/2026,200,250',
      'هبة سعد,14/04/2026,30,280',
    );
    expect(table.rows.map(({ amount }) => amount)).toEqual([5000, 20_000, 3000]);
  });

  test.each([
    ['جوال السائق,جوال الزبون', '0599000009,0599000001', '+970599000001'],
    ['جوال المندوب', '0599000009', null],
  ])("takes only the customer's phone from %p", async (labels, phones, expected) => {
    const table = await parseSales(`الاسم,التاريخ,المبلغ,${labels}`, `منى عودة,13/04/2026,200,${phones}`);
    expect(table.rows[0].phone).toBe(expected);
  });

  test("reads the order's status, not the payment's", async () => {
    const table = await parseSales(
      'الاسم,التاريخ,المبلغ,حالة الدفع,حالة الطلب',
      'منى عودة,13/04/2026,200,غير مدفوع,ملغي',
    );
    expect(describeTable(table).skipped).toEqual(['2 not_completed']);
  });
});

describe('a statement', () => {
  test('joins two description columns', async () => {
    const table = await describeStatement('التاريخ,البيان,التفاصيل,دائن', '13/04/2026,حوالة,منى عودة,200');
    expect(table.rows).toEqual(['2026-04-13 20000 منى عودة - حوالة']);
  });

  test('reads directions from the balance after each row, not the one before it', async () => {
    const table = await describeStatement(
      'التاريخ,البيان,القيمة,الرصيد قبل,الرصيد بعد',
      '11/04/2026,عمولة,5,1005,1000',
      '12/04/2026,صراف,200,1000,800',
      '13/04/2026,منى عودة,200,800,1000',
    );
    expect(table.rows).toEqual([ROW]);
  });

  test.each([
    ['Date,Description,Amount in ILS,Type', 'C', 'D'],
    ['التاريخ,البيان,المبلغ,د/م', 'د', 'م'],
  ])('keeps the direction column of %p', async (header, creditMark, debitMark) => {
    const table = await describeStatement(
      header,
      `13/04/2026,منى عودة,200,${creditMark}`,
      `14/04/2026,رامي صالح,50,${debitMark}`,
    );
    expect(table).toEqual({ rows: [ROW], skipped: ['3 debit'] });
  });
});
