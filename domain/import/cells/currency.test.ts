import {
  buildTextFile,
  buildWorkbookFile,
  describeStatement,
  describeTable,
  parseBytes,
  tryParseBytes,
} from '@/dev/testing/importFiles';

const HEADER = 'التاريخ,البيان,مدين,دائن';
const ROW = '13/04/2026,منى عودة,,200';
const TRANSFER = '2026-04-13 20000 منى عودة';

describe('currency', () => {
  test.each([
    ['a title', ['العملة: دولار أمريكي', HEADER, ROW]],
    ['a label and a value', ['Currency,JOD', HEADER, ROW]],
    ["the account's name", ['اسم الحساب: جاري دولار', HEADER, ROW]],
    ['a title with the holder', ['كشف حساب بالدينار الأردني', HEADER, ROW]],
    ['a value below its label', ['رقم الحساب,العملة', '1234,EUR', HEADER, ROW]],
    ["the credit column's header", ['Date,Details,Credit ($)', '13/04/2026,Mona,200']],
    ["the balance column's header", [`${HEADER},الرصيد (دينار)`, `${ROW},900`]],
    ['a footer', [HEADER, ROW, '', 'All amounts are in USD']],
    ['every amount', [HEADER, '13/04/2026,منى,,$200']],
    ['a currency column', [`${HEADER},العملة`, `${ROW},TRY`]],
  ])('refuses a foreign currency stated in %s', async (_, lines) => {
    expect(await tryParseBytes(buildTextFile(...lines))).toEqual({
      ok: false,
      error: 'unsupported_currency',
    });
  });

  test.each(['صاحب الحساب,سامر دينار', 'سعر صرف الدولار: 3.6', 'العملة,شيكل', 'معرض يورو للأثاث'])(
    'imports shekels below the title %p',
    async (title) => {
      expect((await describeStatement(title, HEADER, ROW)).rows).toEqual([TRANSFER]);
    },
  );

  test('skips the section of a dollar account that follows the shekel account', async () => {
    const table = await describeStatement(HEADER, ROW, ',العملة: دولار,,', HEADER, '14/04/2026,رامي,,50');
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['5 foreign_currency'] });
  });

  test('keeps a wrapped line that mentions dollars from changing the currency', async () => {
    const table = await describeStatement(HEADER, '12/04/2026,رامي,,50', ',USD 14,,', ROW);
    expect(table.rows).toHaveLength(2);
  });

  test('skips a number that Excel displays in dollars', async () => {
    const rows = [
      ['13/04/2026', 'منى عودة', null, { value: 200, format: '[$₪-40D] #,##0.00' }],
      ['14/04/2026', 'رامي', null, { value: 50, format: '[$$-409]#,##0.00' }],
    ];
    const table = describeTable(await parseBytes(buildWorkbookFile([HEADER.split(','), ...rows])));
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['3 foreign_currency'] });
  });
});
