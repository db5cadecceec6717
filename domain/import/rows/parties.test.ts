import { describeStatement } from '@/dev/testing/importFiles';

const HEADER = 'Date,From,To,Amount';
const INCOMING_ROWS = ['12/04/2026,رامي,متجر النور,100', '13/04/2026,منى,متجر النور,200'];
const TRANSFERS = ['2026-04-12 10000 رامي', '2026-04-13 20000 منى'];

describe('sender and recipient columns', () => {
  test.each([
    HEADER,
    'التاريخ,من,إلى,المبلغ',
    'التاريخ,اسم المرسل,اسم المستفيد,المبلغ',
    'Date,Sender Name,Receiver Name,Amount',
  ])("skips the account holder's own transfers under %p", async (header) => {
    const table = await describeStatement(header, ...INCOMING_ROWS, '14/04/2026,متجر النور,مورد,50');
    expect(table).toEqual({ rows: TRANSFERS, skipped: ['4 debit'] });
  });

  test('takes a blank cell for the account holder', async () => {
    const rows = ['12/04/2026,رامي,,100', '13/04/2026,منى,,200', '14/04/2026,,مورد,50'];
    expect(await describeStatement(HEADER, ...rows)).toEqual({ rows: TRANSFERS, skipped: ['4 debit'] });
  });

  test('lists a row that does not name the account holder', async () => {
    const table = await describeStatement(HEADER, ...INCOMING_ROWS, '14/04/2026,سامي,مورد,50');
    expect(table).toEqual({ rows: TRANSFERS, skipped: ['4 unknown_direction'] });
  });

  test('lists every row if either of two parties can be the account holder', async () => {
    const table = await describeStatement(HEADER, '12/04/2026,رامي,منى,100', '13/04/2026,منى,رامي,200');
    expect(table).toEqual({ rows: [], skipped: ['2 unknown_direction', '3 unknown_direction'] });
  });

  test('ignores a recipient column that is empty', async () => {
    expect((await describeStatement(HEADER, '12/04/2026,رامي,,100')).rows).toEqual([TRANSFERS[0]]);
  });
});
