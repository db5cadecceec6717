import { unzipSync, Zip, ZipDeflate } from 'fflate';

import {
  buildTextFile,
  buildWorkbookFile,
  describeTable,
  parseBytes,
  readRefusal,
} from '@/dev/testing/importFiles';
import { editSheetXml, EXPECTED_ROWS, HEADER, ROWS, writeStatement } from '@/dev/testing/sampleStatement';

import { loadSheetJs } from './loadSheetJs';

const { CFB, utils } = loadSheetJs();
const CSV = 'التاريخ,البيان,دائن\n03/04/2026,منى عودة,200\n21/04/2026,Rami Saleh,"1,250.50"\n';

async function readRows(bytes, choices = {}) {
  return describeTable(await parseBytes(bytes, 'Bank', choices)).rows;
}

describe('workbooks', () => {
  test.each(['xlsx', 'xlsm', 'xlsb', 'biff8', 'xlml', 'ods'])('reads the %s format', async (bookType) => {
    expect(await readRows(writeStatement(bookType))).toEqual(EXPECTED_ROWS);
  });

  test('reads an .xls file that is too long for mini sectors', async () => {
    const rows = [...ROWS, ...Array(3_000).fill(ROWS[1])];
    expect(await readRows(writeStatement('biff8', { rows }))).toHaveLength(3_002);
  });

  test("reads a formula's stored result from .xls records, even if its expression is damaged", async () => {
    const stream = Buffer.from(
      CFB.find(CFB.read(writeStatement('biff8'), { type: 'array' }), 'Workbook').content,
    );
    const numberOffset = stream.indexOf(Buffer.from('03020e0001000200', 'hex'));
    const formula = Buffer.concat([
      Buffer.from('06001900', 'hex'),
      stream.subarray(numberOffset + 4, numberOffset + 18),
      Buffer.from('000000000000f07f1e6400', 'hex'),
    ]);
    const bytes = Buffer.concat([
      stream.subarray(0, numberOffset),
      formula,
      stream.subarray(numberOffset + 18),
    ]);
    expect(await readRows(bytes)).toEqual(EXPECTED_ROWS);
  });

  test('reads a workbook whose dates count from 1904', async () => {
    const rows = ROWS.map(([date, ...cells], index) => [index === 0 ? date : date - 1_462, ...cells]);
    const workbookFields = { Workbook: { WBProps: { date1904: true } } };
    expect(await readRows(writeStatement('xlsx', { rows, workbookFields }))).toEqual(EXPECTED_ROWS);
  });

  test('reads a date that is stored in ISO form', async () => {
    const bytes = editSheetXml((xml) => xml.replace('"A2"><v>46115', '"A2" t="d"><v>2026-04-03T00:00:00'));
    expect(await readRows(bytes)).toEqual(EXPECTED_ROWS);
  });

  test.each(['A1:A1', 'A1:XFD1048576'])('ignores the declared range %s', async (range) => {
    expect(await readRows(editSheetXml((xml) => xml.replace('A1:C3', range)))).toEqual(EXPECTED_ROWS);
  });

  test('reads an archive that was written as a stream', async () => {
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    for (const [name, content] of Object.entries(unzipSync(buildWorkbookFile(ROWS)))) {
      const entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(content, true);
    }
    zip.end();
    expect(await readRows(Buffer.concat(chunks))).toEqual(EXPECTED_ROWS);
  });

  test('applies a merged date to each of its rows, and a merged amount to one', async () => {
    const rows = [HEADER, [46_115, 'منى', 200], [null, 'عودة'], [null, 'رامي', 50]];
    const sheetFields = { '!merges': ['A2:A4', 'C2:C3'].map(utils.decode_range) };
    expect(await readRows(writeStatement('xlsx', { rows, sheetFields }))).toEqual([
      EXPECTED_ROWS[0],
      '2026-04-03 5000 رامي',
    ]);
  });

  test.each([
    ['an error', '<c r="C2" t="e"><v>#REF!</v></c>', '2 invalid_amount'],
    ['a formula that was never calculated', '<c r="C2"><f>1+1</f></c>', '2 missing_amount'],
  ])('lists a row whose amount is %s', async (_, cell, expected) => {
    const bytes = editSheetXml((xml) => xml.replace('<c r="C2"><v>200</v></c>', cell));
    expect(describeTable(await parseBytes(bytes)).skipped).toEqual([expected]);
  });
});

describe('separated text', () => {
  test.each([
    ['Windows line ends', CSV.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CSV.replaceAll('\n', '\r')],
    ['mixed line ends', CSV.replace('\n', '\r\n')],
    ['a byte-order mark', `\ufeff${CSV}`],
    ["Excel's sep line", `sep=,\n${CSV}`],
    ['spaces after the commas', CSV.replace(/,(?!250)/g, ', ')],
    ['a comma at the end of each row', CSV.replace(/(0"?)\n/g, '$1,\n')],
    ['cells written as formulas', CSV.replace('03/04/2026', '="03/04/2026"')],
    ['thousands of empty rows', CSV + ',,\n'.repeat(30_000)],
    [
      'semicolons below titles full of commas',
      `a, b, c, d\ne, f, g, h\n${CSV.replace(/,(?!250)/g, ';').replace('"1,250.50"', '1.250,50')}`,
    ],
  ])('reads a file with %s', async (_, text) => {
    expect(await readRows(buildTextFile(text))).toEqual(EXPECTED_ROWS);
  });

  test.each([
    ['little', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['big', Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16()],
  ])('reads %s-endian UTF-16', async (_, bytes) => {
    expect(await readRows(bytes)).toEqual(EXPECTED_ROWS);
  });

  test('keeps a line break inside a quoted cell', async () => {
    expect((await readRows(buildTextFile(CSV.replace('منى عودة', '"منى\nعودة"'))))[0]).toContain('منى\nعودة');
  });

  test.each(['"منى" عودة', '"منى عودة', 'منى 5" عودة'])(
    'loses no row after the stray quote in %p',
    async (name) => {
      const table = await parseBytes(buildTextFile(CSV.replace('منى عودة', name)));
      expect(table.rows.map(({ amount }) => amount)).toEqual([20_000, 125_050]);
    },
  );

  const windowsBytes = Buffer.from('Date,Details,Credit\n03/04/2026,\xe3\xe4\xec,200', 'latin1');

  test('refuses Windows-1256 as UTF-8', async () => {
    expect(await readRefusal(windowsBytes)).toBe('invalid_encoding');
  });

  test('reads Windows-1256 on request', async () => {
    expect(await readRows(windowsBytes, { encoding: 'windows-1256' })).toEqual(['2026-04-03 20000 منى']);
  });
});

describe('web pages', () => {
  const page = `<!DOCTYPE html><html><head><title>x</title><style>td{}</style>
    <script>if (a<b) write("<td>9</td>")</script></head><body><h1>بنك القدس</h1><!-- <tr><td>9</td></tr> -->
    <table><tr><td><table>
      <TR><TH>التاريخ<TH colspan=2>البيان<TH>دائن
      <tr><td rowspan="2">03/04/2026</td><td colspan="2"><b>&#1605;&#x646;ى</b><br>عودة</td><td>&nbsp;200</td></tr>
      <tr><td>A &amp; B</td><td></td><td>1,250.50</td></tr>
    </table></td></tr></table></body></html>`;

  test('reads spans, entities and nested tables', async () => {
    expect(await readRows(buildTextFile(page))).toEqual([EXPECTED_ROWS[0], '2026-04-03 125050 A & B']);
  });

  test('takes the bank from the text above the table', async () => {
    expect((await parseBytes(buildTextFile(page))).settings.bank.bankCode).toBe('ALDN');
  });

  test('refuses a page that was cut off inside its table', async () => {
    expect(await readRefusal(buildTextFile(page.slice(0, page.indexOf('250.50'))))).toBe('unreadable_file');
  });
});
