import { buildWorkbookFile, describeTable, parseBytes } from '@/dev/testing/importFiles';
import { writeStatement } from '@/dev/testing/sampleStatement';

const HEADER = ['Date', 'Details', 'Amount', 'Reference'];

function parseAmount(value, format, reference = null) {
  return parseBytes(buildWorkbookFile([HEADER, ['13/04/2026', 'منى', { value, format }, reference]]));
}

describe('a direction in the number format', () => {
  test.each([
    '#,##0.00 "DR"',
    '""0.00" Dr"',
    '0.00\\ \\D\\R',
    '0.00 "مدين"',
    '\\-#,##0.00',
    '#,##0.00-',
    '[Red](#,##0.00)',
    '"-"General',
    '-[$₪-40D] #,##0.00',
    '0.00 "DR";0.00 "CR"',
  ])('skips a positive number in %p as a debit', async (format) => {
    expect(describeTable(await parseAmount(200, format))).toEqual({ rows: [], skipped: ['2 debit'] });
  });

  test.each([
    '#,##0.00;-#,##0.00',
    '_-* #,##0.00_-;-* #,##0.00_-;_-* "-"??_-',
    '_(* #,##0.00_);_(* (#,##0.00)',
    '[$₪-40D] #,##0.00',
    '#,##0.00 NIS',
    '0.00E-00',
    '0.00 "CR";0.00 "DR"',
  ])('imports a positive number in %p', async (format) => {
    expect((await parseAmount(200, format)).rows).toMatchObject([{ amount: 20_000 }]);
  });

  test('imports a negative number that is displayed as a credit', async () => {
    expect((await parseAmount(-200, '0.00 "DR";0.00 "CR"')).rows).toMatchObject([{ amount: 20_000 }]);
  });

  test.each(['0.00;[Red]0.00', '0.00 "CR"'])('keeps the sign of a negative number in %p', async (format) => {
    expect(describeTable(await parseAmount(-200, format)).skipped).toEqual(['2 debit']);
  });

  test('leaves a reference as it is stored', async () => {
    const { rows } = await parseAmount(200, '0.00', { value: 77, format: '"DR-"0000' });
    expect(rows).toMatchObject([{ reference: '77' }]);
  });
});

describe('a date in the amount column', () => {
  test.each(['d-mmm', 'mmm-yy', 'dd/mm/yyyy', '[$-2000401]d mmmm yyyy;@', 'mm:ss.0'])(
    'lists a cell in %p with its date',
    async (format) => {
      const { skippedRows } = await parseAmount(46_154, format);
      expect(skippedRows).toMatchObject([{ reason: 'invalid_amount', amount: '2026-05-12' }]);
    },
  );

  test.each(['xlsx', 'xlsb', 'biff8', 'xlml', 'ods'])('lists it in the %s format', async (bookType) => {
    const rows = [HEADER, ['13/04/2026', 'منى', { t: 'n', v: 46_154, z: 'dd/mm' }]];
    const table = await parseBytes(writeStatement(bookType, { rows }));
    expect(describeTable(table)).toEqual({ rows: [], skipped: ['2 invalid_amount'] });
  });

  test('lists a number that is too large for a date', async () => {
    expect(describeTable(await parseAmount(1e15, 'd-mmm')).skipped).toEqual(['2 invalid_amount']);
  });
});
