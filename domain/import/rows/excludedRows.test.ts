import {
  buildTextFile,
  describeStatement,
  describeTable,
  parseBytes,
  tryParseBytes,
} from '@/dev/testing/importFiles';

const ROW = '2026-04-13 20000 منى عودة';

async function describeSales(...lines) {
  return describeTable(await parseBytes(buildTextFile(...lines), 'Sales'));
}

describe('a statement', () => {
  test.each([
    'Unsuccessful',
    'Expired',
    'On Hold',
    'Not Completed',
    'فاشل',
    'غير ناجح',
    'لم تتم',
    'تم الإلغاء',
    'مسترجعة',
  ])('skips a transfer with the status %p', async (status) => {
    const table = await describeStatement('التاريخ,البيان,دائن,الحالة', `13/04/2026,منى عودة,200,${status}`);
    expect(table.skipped).toEqual(['2 not_completed']);
  });

  test('of unsigned amounts skips the rows that describe money out', async () => {
    const table = await describeStatement(
      'التاريخ,البيان,المبلغ',
      '13/04/2026,منى عودة,200',
      '14/04/2026,حوالة صادرة رامي صالح,500',
      '15/04/2026,ATM withdrawal,100',
    );
    expect(table).toEqual({ rows: [ROW], skipped: ['3 unknown_direction', '4 unknown_direction'] });
  });

  test('is refused if its title names a dollar account before the holder', async () => {
    const file = buildTextFile('كشف حساب دولار للسيد رامي صالح', 'التاريخ,البيان,دائن', '13/04/2026,منى,200');
    expect(await tryParseBytes(file)).toEqual({ ok: false, error: 'unsupported_currency' });
  });
});

describe('a transfer', () => {
  const HEADER = 'التاريخ,البيان,مدين,دائن,المرجع';
  const TRANSFER = '13/04/2026,منى عودة,,200,FT1';

  test.each([
    ['its reference', '14/04/2026,عكس قيد,200,,FT1'],
    ['its description', '14/04/2026,Reversal منى عودة,200,,FT9'],
    ['a negative credit', '14/04/2026,منى عودة,,-200,'],
  ])('is skipped if the bank reversed it, as %s shows', async (_, reversal) => {
    expect(await describeStatement(HEADER, TRANSFER, reversal)).toEqual({
      rows: [],
      skipped: ['2 not_completed', '3 debit'],
    });
  });

  test.each([
    ['a debit that is no reversal', '14/04/2026,منى عودة,200,,FT1'],
    ["another transfer's reversal", '14/04/2026,عكس قيد رامي صالح,200,,FT2'],
    ['the reversal of another amount', '14/04/2026,عكس قيد منى عودة,2,,FT1'],
    ['an earlier reversal', '12/04/2026,عكس قيد منى عودة,200,,FT0'],
  ])('is kept beside %s', async (_, debit) => {
    expect((await describeStatement(HEADER, TRANSFER, debit)).rows).toEqual([ROW]);
  });

  test('that was booked twice and reversed once counts once', async () => {
    const table = await describeStatement(HEADER, TRANSFER, TRANSFER, '13/04/2026,عكس قيد,200,,FT1');
    expect(table.rows).toEqual([ROW]);
  });
});

describe('a sales sheet', () => {
  test.each(['دفعة', 'سند قبض', 'مرتجع مبيعات', 'Credit Note'])(
    'skips a row of the type %p',
    async (type) => {
      const table = await describeSales(
        'التاريخ,الزبون,نوع الحركة,المبلغ',
        '13/04/2026,منى عودة,فاتورة مبيعات,200',
        `14/04/2026,منى عودة,${type},60`,
      );
      expect(table).toEqual({ rows: [ROW], skipped: ['3 not_a_sale'] });
    },
  );

  test.each([
    ['إجمالي الفاتورة', 1],
    ['الإجمالي', 2],
  ])('with equal %p on two items of one invoice has %i sales', async (label, saleCount) => {
    const table = await describeSales(
      `رقم الفاتورة,التاريخ,الزبون,الصنف,${label}`,
      '7,13/04/2026,منى عودة,زيت,200',
      '7,13/04/2026,منى عودة,رز,200',
    );
    expect(table.rows).toHaveLength(saleCount);
  });

  test.each([
    ['//', 'missing_name'],
    ['=', 'missing_name'],
    ['〃', 'missing_name'],
    ['مجموع منى عودة', 'summary_row'],
  ])('makes no customer of %p', async (name, reason) => {
    const table = await describeSales(
      'الاسم,التاريخ,المبلغ',
      'منى عودة,13/04/2026,200',
      `${name},14/04/2026,50`,
    );
    expect(table).toEqual({ rows: [ROW], skipped: [`3 ${reason}`] });
  });
});
