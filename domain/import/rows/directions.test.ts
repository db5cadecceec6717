import { describeStatement } from '@/dev/testing/importFiles';

const TRANSFER = '2026-04-13 20000 منى عودة';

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
