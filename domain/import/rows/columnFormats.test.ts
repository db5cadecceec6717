import { buildTextFile, buildWorkbookFile, describeStatement, parseBytes } from '@/dev/testing/importFiles';

const HEADER = 'التاريخ,البيان,مدين,دائن';

async function listDates(...dates) {
  const table = await parseBytes(
    buildWorkbookFile([HEADER.split(','), ...dates.map((date) => [date, 'منى', null, 5])]),
  );
  return table.rows.map(({ date }) => date);
}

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
