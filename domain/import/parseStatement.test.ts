import {
  buildTextFile,
  buildWorkbookFile,
  describeStatement,
  describeTable,
  parseBytes,
} from '@/dev/testing/importFiles';

const HEADER = 'التاريخ,البيان,مدين,دائن';
const ROW = '13/04/2026,منى عودة,,200';
const TRANSFER = '2026-04-13 20000 منى عودة';

describe('rows between transactions', () => {
  test.each([
    '01/04/2026,رصيد أول المدة,,5000',
    '01/04/2026,الرصيد المدوّر,,5000',
    '01/04/2026,رصيد ما قبله,,5000',
    '30/04/2026,الرصيد كما في 30/04/2026,,5000',
    '30/04/2026,إجمالي حركات شهر نيسان,,5000',
    '30/04/2026,Balance B/F,,5000',
    '30/04/2026,Brought forward,,5000',
    '30/04/2026,TOTAL CREDITS:,,5000',
    '30/04/2026,סה"כ,,5000',
    '30/04/2026,مجموع الإيداعات والسحوبات,,5000',
    '01/04/2026,رصيد افتتاحي لحساب متجر النور,,5000',
    '30/04/2026,Total Turnover,,5000',
    'المجمـــوع,,5,5000',
  ])('skips the summary row %p', async (line) => {
    expect(await describeStatement(HEADER, ROW, line)).toEqual({
      rows: [TRANSFER],
      skipped: ['3 summary_row'],
    });
  });

  test.each([
    'تحويل رصيد من رامي',
    'Total Gas Station',
    'شركة المجموعة العربية',
    'Balance payment Rami',
    'SUMAYA BALAWI',
    'صافي',
  ])('imports a transfer described as %p', async (description) => {
    expect((await describeStatement(HEADER, `13/04/2026,${description},,200`)).rows).toHaveLength(1);
  });

  test('skips a balance that a type column names', async () => {
    const table = await describeStatement('التاريخ,النوع,البيان,دائن', '01/04/2026,رصيد افتتاحي,-,5000');
    expect(table.skipped).toEqual(['2 summary_row']);
  });

  test('joins a wrapped description across a repeated header', async () => {
    const table = await describeStatement(HEADER, '13/04/2026,منى,,200', HEADER, ',عودة,,');
    expect(table).toEqual({ rows: [TRANSFER], skipped: [] });
  });

  test('joins a wrapped line that has zeros for amounts', async () => {
    expect((await describeStatement(HEADER, '13/04/2026,منى,0.00,200', ',عودة,0.00,0.00')).rows).toEqual([
      TRANSFER,
    ]);
  });

  test("does not join a debit's wrapped line to the transfer before it", async () => {
    expect((await describeStatement(HEADER, ROW, '14/04/2026,دفعة,50,', ',لمورد,,')).rows).toEqual([
      TRANSFER,
    ]);
  });

  test.each([
    ',صفحة 1 من 2,,',
    ',*** نهاية الكشف ***,,',
    ',End of statement,,',
    ',-----,,',
    'شكرًا لتعاملكم معنا,,,',
  ])('does not join the footer %p to a description', async (line) => {
    expect(await describeStatement(HEADER, ROW, line)).toEqual({ rows: [TRANSFER], skipped: [] });
  });

  test("does not join a page's repeated title to a description", async () => {
    const title = ',كشف حساب متجر النور,,';
    expect((await describeStatement(title, HEADER, ROW, title, HEADER)).rows).toEqual([TRANSFER]);
  });

  test('lists the rows of a second table whose columns differ', async () => {
    const table = await describeStatement(HEADER, ROW, 'التاريخ,البيان,دائن,مدين', '14/04/2026,عمولة,,5');
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['4 other_table'] });
  });

  test.each([
    [',رامي,,50', 'missing_date'],
    ['31/04/2026,رامي,,50', 'invalid_date'],
    ['14/04/2026,رامي,,خمسون', 'invalid_amount'],
    ['14/04/2026,رامي,,', 'missing_amount'],
    ['14/04/2026,رامي,0,0', 'zero_amount'],
    ['14/04/2026,رامي,,-50', 'debit'],
    ['14/04/2026,رامي,20,50', 'debit_and_credit'],
    ['14/04/2026,رامي,,99999999999', 'amount_too_large'],
    ['14/04/2026,رامي,,1,250.50', 'extra_cells'],
  ])('lists %p as %s', async (line, reason) => {
    expect(await describeStatement(HEADER, ROW, line)).toEqual({
      rows: [TRANSFER],
      skipped: [`3 ${reason}`],
    });
  });

  test('gives a row without a date the date above it, on request', async () => {
    const file = buildTextFile(HEADER, '13/04/2026,,,', ',منى عودة,,200', ',المجموع,,200');
    const table = await parseBytes(file, 'Bank', { settings: { fillsBlankDates: true } });
    expect(describeTable(table)).toEqual({ rows: [TRANSFER], skipped: ['4 summary_row'] });
  });

  test("a footer's printing date does not extend the period", async () => {
    const table = await parseBytes(buildTextFile(HEADER, ROW, 'تاريخ الطباعة: 30/04/2026,,,'));
    expect(table.period.endDate).toBe('2026-04-13');
  });

  test('imports a transfer that has no description', async () => {
    expect((await describeStatement(HEADER, ROW, '14/04/2026,,,50')).rows).toHaveLength(2);
  });

  test("the file's period includes its debits but not its balance rows", async () => {
    const table = await parseBytes(
      buildTextFile(HEADER, '31/03/2026,رصيد سابق,,9', ROW, '20/04/2026,عمولة,5,'),
    );
    expect(table.period).toEqual({ startDate: '2026-04-13', endDate: '2026-04-20' });
  });
});

describe('other cells', () => {
  async function readReferences(...cells) {
    const rows = cells.map((cell) => ['13/04/2026', 'منى', 5, cell]);
    const table = await parseBytes(buildWorkbookFile([['Date', 'Details', 'Credit', 'Ref'], ...rows]));
    return table.rows.map(({ reference }) => reference);
  }

  test('keeps every digit of a reference', async () => {
    expect(await readReferences('000123456789012345678', 123_456_789_012)).toEqual([
      '000123456789012345678',
      '123456789012',
    ]);
  });

  test('drops a reference that is a placeholder or that Excel rounded', async () => {
    expect(await readReferences('-', 0, '1.23457E+19', 1.23457e19)).toEqual([null, null, null, null]);
  });

  test('decides the decimal separator by the balance when the amounts do not show it', async () => {
    const table = await describeStatement('Date;Details;Credit;Balance', '13/04/2026;Mona;1.250;1.950,50');
    expect(table.rows).toEqual(['2026-04-13 125000 Mona']);
  });

  test("takes each row's bank from a bank column", async () => {
    const table = await parseBytes(buildTextFile(`${HEADER},البنك`, `${ROW},Quds Bank`, `${ROW},بنك الريف`));
    expect(table.rows).toMatchObject([{ bankCode: 'ALDN' }, { bankCode: 'Other', bankName: 'بنك الريف' }]);
  });

  test('cuts a description at the length that the server stores', async () => {
    const table = await parseBytes(buildTextFile(HEADER, ROW, ...Array(200).fill(',عودة,,')));
    expect(table.rows[0].name).toHaveLength(500);
  });

  test('removes the characters that the server cannot store', async () => {
    const table = await parseBytes(
      buildWorkbookFile([HEADER.split(','), ['13/04/2026', 'منى_x0000_ عودة_xD800_', null, 200]]),
    );
    expect(describeTable(table).rows).toEqual([TRANSFER]);
  });
});
