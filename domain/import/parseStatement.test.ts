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

async function listDates(...dates) {
  const table = await parseBytes(
    buildWorkbookFile([HEADER.split(','), ...dates.map((date) => [date, 'منى', null, 5])]),
  );
  return table.rows.map(({ date }) => date);
}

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

describe('direction', () => {
  test.each([
    ['C', 'D'],
    ['Credit', 'Debit'],
    ['إيداع', 'سحب'],
    ['حوالة واردة', 'حوالة صادرة'],
    ['+', '-'],
    ['IN', 'OUT'],
  ])('reads a column of %p and %p, whatever its header', async (credit, debit) => {
    const table = await describeStatement(
      'التاريخ,البيان,المبلغ,س',
      `13/04/2026,منى عودة,200,${credit}`,
      `14/04/2026,مورد,50,${debit}`,
    );
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['3 debit'] });
  });

  test('lists a row whose direction word is unknown', async () => {
    const table = await describeStatement(
      'التاريخ,البيان,المبلغ,النوع',
      '13/04/2026,منى عودة,200,دائن',
      '14/04/2026,مورد,50,شيك',
    );
    expect(table.skipped).toEqual(['3 unknown_direction']);
  });

  test('trusts the sign where a type column names no direction', async () => {
    const table = await describeStatement(
      'Date,Details,Amount,Type',
      '13/04/2026,منى عودة,200,Transfer',
      '14/04/2026,Bank,-5,Fee',
    );
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['3 debit'] });
  });

  test('lists an unmarked amount where only the credits are marked', async () => {
    const table = await describeStatement(
      'Date,Details,Amount',
      '13/04/2026,منى عودة,200 CR',
      '14/04/2026,Fee,5',
    );
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['3 unknown_direction'] });
  });

  const unsignedRows = ['01/04/2026,رصيد سابق,,700', '13/04/2026,منى عودة,200,900', '14/04/2026,مورد,50,850'];

  test.each([
    ['oldest', unsignedRows],
    ['newest', [...unsignedRows].reverse()],
  ])('tells unsigned amounts apart by the running balance, %s first', async (_, rows) => {
    expect((await describeStatement('التاريخ,البيان,المبلغ,الرصيد', ...rows)).rows).toEqual([TRANSFER]);
  });

  test("does not take the balance's CR column for the amount's", async () => {
    const table = await describeStatement(
      'Date,Details,Amount,Balance,Dr/Cr',
      ...unsignedRows.map((row) => `${row},CR`),
    );
    expect(table.rows).toEqual([TRANSFER]);
  });

  test('trusts the credit marks of an export that leaves the debits out', async () => {
    const rows = [900, 850, 300].map((balance) => `13/04/2026,منى,50,${balance},CR`);
    expect((await describeStatement('Date,Details,Amount,Balance,Dr/Cr', ...rows)).rows).toHaveLength(3);
  });

  test('lists the first unsigned amount when no earlier balance explains it', async () => {
    const table = await describeStatement('التاريخ,البيان,المبلغ,الرصيد', ...unsignedRows.slice(1));
    expect(table.skipped).toEqual(['2 unknown_direction', '3 debit']);
  });

  test.each(['فاشلة', 'Reversed', 'Pending'])('skips a transfer whose status is %p', async (status) => {
    const table = await describeStatement(
      'Date,Details,Amount,Status',
      '13/04/2026,منى عودة,200,OK',
      `14/04/2026,رامي,50,${status}`,
    );
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['3 not_completed'] });
  });
});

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

describe('date order', () => {
  test('is day first where both fit', async () => {
    expect(await listDates('03/04/2026', '05/04/2026')).toEqual(['2026-04-03', '2026-04-05']);
  });

  test('is month first for the whole column if a later date needs it', async () => {
    expect(await listDates('04/03/2026', '04/21/2026')).toEqual(['2026-04-03', '2026-04-21']);
  });

  test('is not overturned by one date against the rest', async () => {
    expect(await listDates('03/04/2026', '13/04/2026', '04/21/2026', '22/04/2026')).toEqual([
      '2026-04-03',
      '2026-04-13',
      '2026-04-22',
    ]);
  });

  test("follows the statement's period in the title where both fit", async () => {
    const table = await describeStatement('Period: 04/01/2026 to 04/30/2026', HEADER, '04/03/2026,منى,,5');
    expect(table.rows).toEqual(['2026-04-03 500 منى']);
  });

  test('is year first where two-digit years would otherwise scatter over decades', async () => {
    expect(await listDates('26/04/03', '26/04/21')).toEqual(['2026-04-03', '2026-04-21']);
  });

  test('follows the choice of the merchant', async () => {
    const table = await parseBytes(buildTextFile(HEADER, '04/03/2026,منى,,5'), 'Bank', {
      settings: { dateOrder: 'monthFirst' },
    });
    expect(table.rows[0].date).toBe('2026-04-03');
  });

  test('restores the dates that a month-first Excel swapped', async () => {
    const [fourthOfJanuary, fourthOfNovember] = [46_026, 46_330];
    expect(await listDates(fourthOfJanuary, fourthOfNovember, '21/04/2026')).toEqual([
      '2026-04-01',
      '2026-04-11',
      '2026-04-21',
    ]);
  });

  test('leaves serial dates that fit the text dates', async () => {
    expect(await listDates(46_115, '21/04/2026')).toEqual(['2026-04-03', '2026-04-21']);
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
