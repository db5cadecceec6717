import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

import {
  buildTextFile,
  buildWorkbookFile,
  describeTable,
  parseBytes,
  tryParseBytes,
} from '@/dev/testing/importFiles';

import { loadSheetJs } from './loadSheetJs';
import { readSpreadsheet } from './readSpreadsheet';

const { CFB, utils, write } = loadSheetJs();
const HEADER = ['التاريخ', 'البيان', 'دائن'];
const ROWS = [HEADER, [46_115, 'منى عودة', 200], [46_133.99, 'Rami Saleh', 1250.5]];
const EXPECTED_ROWS = ['2026-04-03 20000 منى عودة', '2026-04-21 125050 Rami Saleh'];
const CSV = 'التاريخ,البيان,دائن\n03/04/2026,منى عودة,200\n21/04/2026,Rami Saleh,"1,250.50"\n';
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readRows(bytes, choices = {}) {
  return describeTable(await parseBytes(bytes, 'Bank', choices)).rows;
}

async function readRefusal(bytes) {
  return (await tryParseBytes(bytes)).error;
}

function writeAs(bookType, { rows = ROWS, sheetFields = {}, workbookFields = {} } = {}) {
  const sheet = Object.assign(utils.aoa_to_sheet(rows), sheetFields);
  for (const address of ['A2', 'A3']) if (sheet[address]) sheet[address].z = 'dd/mm/yyyy';
  const workbook = Object.assign(utils.book_new(sheet, 'Sheet1'), workbookFields);
  return new Uint8Array(write(workbook, { type: 'buffer', bookType, compression: true }));
}

function editSheetXml(edit) {
  const parts = unzipSync(buildWorkbookFile(ROWS));
  return zipSync({ ...parts, [SHEET_PATH]: strToU8(edit(strFromU8(parts[SHEET_PATH]))) });
}

describe('workbooks', () => {
  test.each(['xlsx', 'xlsm', 'xlsb', 'biff8', 'xlml', 'ods'])('reads the %s format', async (bookType) => {
    expect(await readRows(writeAs(bookType))).toEqual(EXPECTED_ROWS);
  });

  test('reads an .xls file that is too long for mini sectors', async () => {
    const rows = [...ROWS, ...Array(3_000).fill(ROWS[1])];
    expect(await readRows(writeAs('biff8', { rows }))).toHaveLength(3_002);
  });

  test("reads a formula's stored result from .xls records, even if its expression is damaged", async () => {
    const stream = Buffer.from(CFB.find(CFB.read(writeAs('biff8'), { type: 'array' }), 'Workbook').content);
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
    expect(await readRows(writeAs('xlsx', { rows, workbookFields }))).toEqual(EXPECTED_ROWS);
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
    expect(await readRows(writeAs('xlsx', { rows, sheetFields }))).toEqual([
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

describe('refusals', () => {
  function buildEncryptedWorkbook() {
    const container = CFB.utils.cfb_new();
    for (const name of ['/EncryptionInfo', '/EncryptedPackage'])
      CFB.utils.cfb_add(container, name, Buffer.alloc(64));
    return new Uint8Array(CFB.write(container, { type: 'buffer' }));
  }

  function buildLongStatement(rowCount) {
    return buildTextFile(
      'كشف حساب',
      HEADER.join(),
      ...Array(rowCount).fill('03/04/2026,Mona,5'),
      ',المجموع,5',
    );
  }

  test.each([
    ['no bytes', 'empty_file', () => new Uint8Array()],
    ['blank lines', 'empty_file', () => buildTextFile('\ufeff', ' ', ',,')],
    ['a blank sheet', 'empty_file', () => buildWorkbookFile([])],
    ['a header alone', 'empty_file', () => buildWorkbookFile([HEADER])],
    ['a PDF', 'unsupported_pdf', () => buildTextFile('%PDF-1.7')],
    ['a picture', 'unreadable_file', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    ['a Word document', 'unreadable_file', () => zipSync({ 'word/document.xml': strToU8('<w/>') })],
    [
      'a web page without a table',
      'unreadable_file',
      () => buildTextFile('<html><p>Session expired</p></html>'),
    ],
    [
      'a sheet that refers to a missing text',
      'unreadable_file',
      () => editSheetXml((xml) => xml.replace('t="s"><v>0', 't="s"><v>99')),
    ],
    [
      'a row beyond the last that Excel has',
      'unreadable_file',
      () => editSheetXml((xml) => xml.replace('r="C3"', 'r="C2000000000"')),
    ],
    ['an encrypted workbook', 'password_protected', buildEncryptedWorkbook],
    [
      'encrypted .xls records',
      'password_protected',
      () => Buffer.from('09080400000605002f0002000100', 'hex'),
    ],
    ['20,001 rows', 'too_many_rows', () => buildLongStatement(20_001)],
    [
      'a sheet of 30,000 rows',
      'too_many_rows',
      () =>
        editSheetXml((xml) =>
          xml.replace('</sheetData>', `${'<row><c><v>1</v></c></row>'.repeat(30_000)}$&`),
        ),
    ],
  ])('refuses %s with %s', async (_, expected, buildFile) => {
    expect(await readRefusal(buildFile())).toBe(expected);
  });

  test('accepts 20,000 rows with a title and a total', async () => {
    expect((await parseBytes(buildLongStatement(20_000))).rows).toHaveLength(20_000);
  });

  test('refuses a file over 5 MB without reading it', async () => {
    const file = { size: 5 * 1024 * 1024 + 1, readBytes: jest.fn() };
    expect(await readSpreadsheet(file, 'utf-8', { yieldThread: async () => {} })).toEqual({
      ok: false,
      error: 'file_too_large',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['declares', 60 * 1024 * 1024, 'workbook_too_large'],
    ['conceals', 1000, 'unreadable_file'],
  ])('refuses a workbook that %s an inflated size beyond the limit', async (_, declaredSize, expected) => {
    const bytes = Buffer.from(editSheetXml((xml) => xml + ' '.repeat(1_000_000)));
    bytes.writeUInt32LE(declaredSize, bytes.lastIndexOf(SHEET_PATH) - 22);
    expect(await readRefusal(bytes)).toBe(expected);
  });
});

describe('damage', () => {
  const damage = fc.array(fc.record({ position: fc.nat(), value: fc.nat(255) }), {
    minLength: 1,
    maxLength: 4,
  });

  function applyDamage(bytes, changes) {
    const damagedBytes = bytes.slice();
    for (const { position, value } of changes) damagedBytes[position % bytes.length] = value;
    return damagedBytes;
  }

  async function expectSameRowsOrRefusal(bytes) {
    const result = await tryParseBytes(bytes);
    if (result.ok) expect(describeTable(result.value).rows).toEqual(EXPECTED_ROWS);
    else expect(result.error).toMatch(/^[a-z_]+$/);
  }

  test('an .xlsx file with changed bytes gives the same rows or a refusal', async () => {
    const bytes = writeAs('xlsx');
    await fc.assert(
      fc.asyncProperty(damage, (changes) => expectSameRowsOrRefusal(applyDamage(bytes, changes))),
      { seed: 1, numRuns: 300 },
    );
  });

  test('refuses an .xls file whose sector chain is a cycle', async () => {
    const bytes = Buffer.from(writeAs('biff8'));
    const [directorySector, tableSector] = [bytes.readInt32LE(48), bytes.readInt32LE(76)];
    bytes.writeInt32LE(directorySector, 512 * (tableSector + 1) + 4 * directorySector);
    expect(await readRefusal(bytes)).toBe('unreadable_file');
  });

  test.each(['xlsx', 'biff8', 'xlml'])(
    'a cut-off %s file gives the same rows or a refusal',
    async (bookType) => {
      const bytes = writeAs(bookType);
      await fc.assert(
        fc.asyncProperty(fc.nat(bytes.length), (length) => expectSameRowsOrRefusal(bytes.slice(0, length))),
        { seed: 1, numRuns: 100 },
      );
    },
  );

  test.each(['biff8', 'xlml', 'html', 'csv'])(
    'a %s file with changed bytes gives rows or a refusal',
    async (bookType) => {
      const bytes = writeAs(bookType);
      await fc.assert(
        fc.asyncProperty(damage, async (changes) => {
          expect(await tryParseBytes(applyDamage(bytes, changes))).toHaveProperty('ok');
        }),
        { seed: 1, numRuns: 200 },
      );
    },
  );
});
