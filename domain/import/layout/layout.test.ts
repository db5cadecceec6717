import {
  buildTextFile,
  describeStatement,
  describeTable,
  parseBytes,
  tryParseBytes,
} from '@/dev/testing/importFiles';
import { writeWorkbook } from '@/services/spreadsheet/writeWorkbook';

import { assignColumn } from './fields';

const TRANSFER = '2026-04-13 20000 منى عودة';
const HEADER = ['التاريخ', 'البيان', 'دائن'];

async function proposeColumnMap(kind, ...lines) {
  return (await parseBytes(buildTextFile(...lines), kind)).settings.columnMap;
}

describe('statement columns', () => {
  test.each([
    ['تاريخ الحركة,التفاصيل,مبلغ مدين,مبلغ دائن,الرصيد', '13/04/2026,منى عودة,,200,900'],
    ['الرصيد,الإيداعات,السحوبات,الوصف,التاريخ', '900,200,,منى عودة,13/04/2026'],
    ['م,اليوم,التاريخ,البيان,له,منه', '1,الاثنين,13/04/2026,منى عودة,200,'],
    ['الـتـاريـخ,الْبَيَان,دائـــن', '13/04/2026,منى عودة,200'],
    [
      'Value Date,Txn Date,Narration,Withdrawals,Deposits,Closing Balance',
      '15/04/2026,13/04/2026,منى عودة,,200,900',
    ],
    ['POSTING_DATE,TRANSACTION_DETAILS,CREDIT_AMOUNT,CREDIT_BALANCE', '13/04/2026,منى عودة,200,900'],
    ['transactionDate,senderName,amount', '13/04/2026,منى عودة,200'],
    ['Date التاريخ,Details البيان,Money In (ILS),Money Out (ILS)', '13/04/2026,منى عودة,200,'],
    ['Date,Description,Amount (USD),Amount (ILS)', '13/04/2026,منى عودة,55,200'],
    ['Date,Description,Fee Amount,Amount', '13/04/2026,منى عودة,2,200'],
    ['Date,Description,Debit/Credit,Balance', '13/04/2026,منى عودة,200,900'],
    ['Date,Description,Amount,Dr/Cr', '13/04/2026,منى عودة,200,CR'],
    ['Date,Transaction,Amount', '13/04/2026,منى عودة,200'],
    ['Date,Time,Description,Credit', '13/04/2026,10:30,منى عودة,200'],
    ['التاريخ,اسم المرسل,اسم المستلم,قيمة الحوالة', '13/04/2026,منى عودة,متجر النور,200'],
    ['תאריך,תאריך ערך,תיאור,אסמכתא,חובה,זכות,יתרה', '13/04/2026,15/04/2026,منى عودة,77,,200,900'],
    [',,التاريخ,,البيان,دائن', ',,13/04/2026,,منى عودة,200'],
  ])('reads the header %p', async (header, row) => {
    expect((await describeStatement(header, row)).rows).toEqual([TRANSFER]);
  });

  test('reads a header of two rows', async () => {
    const table = await describeStatement(
      'التاريخ,البيان,المبلغ,,الرصيد',
      ',,مدين,دائن,',
      '12/04/2026,عمولة,5,,700',
      '13/04/2026,منى عودة,,200,900',
    );
    expect(table).toEqual({ rows: [TRANSFER], skipped: ['3 debit'] });
  });

  test('reads an Arabic header above an English one', async () => {
    const table = await describeStatement(
      'التاريخ,البيان,دائن',
      'Date,Details,Credit',
      '13/04/2026,منى عودة,200',
    );
    expect(table).toEqual({ rows: [TRANSFER], skipped: [] });
  });

  test('passes over a summary table above the transactions', async () => {
    const table = await describeStatement(
      'من تاريخ,اسم العميل,مجموع الدائن',
      '01/04/2026,متجر النور,200',
      '',
      'التاريخ,البيان,مدين,دائن',
      '13/04/2026,منى عودة,,200',
    );
    expect(table.rows).toEqual([TRANSFER]);
  });

  test('does not take a transaction whose words occur in headers for the header', async () => {
    const table = await describeStatement(
      'Date,Details,Amount',
      '13 Apr 2026,حوالة من منى,50 CR',
      '14 Apr 2026,رامي,9 CR',
    );
    expect(table.rows).toHaveLength(2);
  });

  test("leaves out a column that repeats the account holder's name", async () => {
    const table = await describeStatement(
      'اسم العميل,التاريخ,البيان,دائن',
      'متجر النور,13/04/2026,منى عودة,200',
      'متجر النور,14/04/2026,رامي,5',
    );
    expect(table.rows[0]).toBe(TRANSFER);
  });

  test('joins a payer column to the description', async () => {
    const table = await describeStatement(
      'التاريخ,اسم المحول,البيان,دائن',
      '13/04/2026,منى عودة,حوالة واردة,200',
    );
    expect(table.rows).toEqual([`${TRANSFER} - حوالة واردة`]);
  });

  test.each([
    ['only a balance', 'التاريخ,البيان,الرصيد', '13/04/2026,منى عودة,900'],
    ['only debits', 'التاريخ,البيان,مدين,الرصيد', '13/04/2026,منى عودة,200,900'],
    ['two amount columns', 'Date,Description,Amount,Amount', '13/04/2026,منى عودة,200,900'],
    ['unknown words', 'A,B,C', '13/04/2026,منى عودة,200'],
    ['no header', '12/04/2026,رامي صالح,50', '13/04/2026,منى عودة,200'],
  ])('asks for the mapping of a table with %s', async (_, ...lines) => {
    expect(await tryParseBytes(buildTextFile(...lines))).toEqual({ ok: false, error: 'mapping_required' });
  });

  test('keeps the first row of a table without a header once its columns are mapped', async () => {
    const file = buildTextFile('13/04/2026,منى عودة,200', '14/04/2026,رامي صالح,50');
    const table = await parseBytes(file, 'Bank', {
      settings: { columnMap: { date: 0, payerText: 1, credit: 2 } },
    });
    expect(table.rows).toHaveLength(2);
  });
});

describe('sales columns', () => {
  test('takes the total, not the unit price or the quantity', async () => {
    const columnMap = await proposeColumnMap(
      'Sales',
      'التاريخ,اسم الصنف,اسم الزبون,الكمية,السعر,الإجمالي',
      '13/04/2026,زيت,منى,2,50,100',
    );
    expect(columnMap).toEqual({ date: 0, customerName: 2, amount: 5 });
  });

  test('asks for the amount where a price stands beside quantities', async () => {
    const file = buildTextFile('الاسم,الكمية,السعر,التاريخ', 'منى,3,50,13/04/2026');
    expect((await tryParseBytes(file, 'Sales')).error).toBe('mapping_required');
  });

  test("takes the invoice's value, not what was paid or remains", async () => {
    const columnMap = await proposeColumnMap(
      'Sales',
      'اسم الزبون,المبلغ المدفوع,قيمة الفاتورة,المبلغ المتبقي,تاريخ الفاتورة',
      'منى,40,100,60,13/04/2026',
    );
    expect(columnMap).toEqual({ customerName: 0, amount: 2, date: 4 });
  });

  test('joins a first name and a family name', async () => {
    const table = await parseBytes(
      buildTextFile('First Name,Last Name,Total,Date', 'منى,عودة,200,13/04/2026'),
      'Sales',
    );
    expect(describeTable(table).rows).toEqual([TRANSFER]);
  });

  test('tells the columns that mention the customer apart', async () => {
    const columnMap = await proposeColumnMap(
      'Sales',
      'Order No,Customer ID,Customer Phone,Customer Name,Order Date,Amount Paid,Amount,Payment Method,Notes',
      'A1,7,0599000001,Mona,13/04/2026,0,100,cash,x',
    );
    expect(columnMap).toEqual({
      reference: 0,
      phone: 2,
      customerName: 3,
      date: 4,
      amount: 6,
      method: 7,
      note: 8,
    });
  });

  test("takes a parcel's recipient, not the driver", async () => {
    const columnMap = await proposeColumnMap(
      'Sales',
      'اسم السائق,اسم المستلم,مبلغ التحصيل,سعر التوصيل,التاريخ',
      'علي,منى,100,20,13/04/2026',
    );
    expect(columnMap).toEqual({ customerName: 1, amount: 2, date: 4 });
  });

  test('takes the phone from a column of mobile numbers under an unknown header', async () => {
    const columnMap = await proposeColumnMap(
      'Sales',
      'الاسم,الرقم,المبلغ,التاريخ',
      'منى,0599000001,100,13/04/2026',
    );
    expect(columnMap.phone).toBe(1);
  });

  test('takes the method from a column of method words under an unknown header', async () => {
    const columnMap = await proposeColumnMap('Sales', 'الاسم,النوع,المبلغ,التاريخ', 'منى,كاش,100,13/04/2026');
    expect(columnMap.method).toBe(1);
  });
});

describe('sheets', () => {
  const transactions = { name: 'الحركات', rows: [HEADER, ['13/04/2026', 'منى عودة', 200]] };

  test('finds the table behind a summary sheet, and the bank on that sheet', async () => {
    const table = await parseBytes(
      writeWorkbook([{ name: 'ملخص', rows: [['مصرف الصفا'], ['الرصيد', 900]] }, transactions]),
    );
    expect([describeTable(table).rows, table.settings.bank.bankCode]).toEqual([[TRANSFER], 'SAFA']);
  });

  test('prefers the shekel account to a longer dollar account', async () => {
    const dollars = { name: 'USD', rows: [HEADER, ['11/04/2026', 'رامي', 5], ['12/04/2026', 'رامي', 6]] };
    expect(describeTable(await parseBytes(writeWorkbook([dollars, transactions]))).rows).toEqual([TRANSFER]);
  });

  test("does not take the bank from a transfer's description", async () => {
    const table = await parseBytes(buildTextFile(HEADER.join(), '13/04/2026,حوالة من البنك العربي,200'));
    expect(table.settings.bank.bankCode).toBe('Other');
  });
});

test('a column belongs to one field at a time', () => {
  expect(assignColumn({ date: 0, amount: 1, debit: 2 }, 'credit', 2)).toEqual({ date: 0, credit: 2 });
});
