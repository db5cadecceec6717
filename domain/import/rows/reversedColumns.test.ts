import { buildTextFile, describeStatement, describeTable, parseBytes } from '@/dev/testing/importFiles';

const ROWS = ['12/04/2026,رامي,100,,700', '13/04/2026,منى,200,,900', '14/04/2026,مورد,,50,850'];
const LEDGER_HEADER = 'التاريخ,البيان,مدين,دائن,الرصيد';
const BANK_HEADER = 'التاريخ,البيان,دائن,مدين,الرصيد';

describe.each([
  ['oldest', ROWS],
  ['newest', [...ROWS].reverse()],
])('credit and debit columns, %s first', (_, rows) => {
  test('lists every row if the balance moves against the columns', async () => {
    expect(await describeStatement(LEDGER_HEADER, ...rows)).toEqual({
      rows: [],
      skipped: ['2 reversed_columns', '3 reversed_columns', '4 reversed_columns'],
    });
  });

  test('imports the credits if the balance moves with the columns', async () => {
    expect((await describeStatement(BANK_HEADER, ...rows)).rows).toHaveLength(2);
  });
});

test('imports a ledger once its columns are mapped the other way round', async () => {
  const columnMap = { date: 0, payerText: 1, credit: 2, debit: 3, balance: 4 };
  const table = await parseBytes(buildTextFile(LEDGER_HEADER, ...ROWS), 'Bank', { settings: { columnMap } });
  expect(describeTable(table).rows).toEqual(['2026-04-12 10000 رامي', '2026-04-13 20000 منى']);
});

test('imports equal credits that are listed newest first', async () => {
  const rows = [900, 850, 800].map((balance) => `13/04/2026,منى,50,,${balance}`);
  expect((await describeStatement(BANK_HEADER, ...rows)).rows).toHaveLength(3);
});

test('imports credits that reduce an overdraft', async () => {
  const rows = ['12/04/2026,رامي,100,,900 DR', '13/04/2026,منى,200,,700 DR'];
  expect((await describeStatement(BANK_HEADER, ...rows)).rows).toHaveLength(2);
});
