import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import {
  buildTextFile,
  buildWorkbookFile,
  describeTable,
  parseBytes,
  readRefusal,
  tryParseBytes,
} from '@/dev/testing/importFiles';
import {
  editSheetXml,
  EXPECTED_ROWS,
  HEADER,
  SHEET_PATH,
  writeStatement,
} from '@/dev/testing/sampleStatement';

import { loadSheetJs } from './loadSheetJs';
import { readSpreadsheet } from './readSpreadsheet';

const { CFB } = loadSheetJs();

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
    const bytes = writeStatement('xlsx');
    await fc.assert(
      fc.asyncProperty(damage, (changes) => expectSameRowsOrRefusal(applyDamage(bytes, changes))),
      { seed: 1, numRuns: 300 },
    );
  });

  test('refuses an .xls file whose sector chain is a cycle', async () => {
    const bytes = Buffer.from(writeStatement('biff8'));
    const [directorySector, tableSector] = [bytes.readInt32LE(48), bytes.readInt32LE(76)];
    bytes.writeInt32LE(directorySector, 512 * (tableSector + 1) + 4 * directorySector);
    expect(await readRefusal(bytes)).toBe('unreadable_file');
  });

  test.each(['xlsx', 'biff8', 'xlml'])(
    'a cut-off %s file gives the same rows or a refusal',
    async (bookType) => {
      const bytes = writeStatement(bookType);
      await fc.assert(
        fc.asyncProperty(fc.nat(bytes.length), (length) => expectSameRowsOrRefusal(bytes.slice(0, length))),
        { seed: 1, numRuns: 100 },
      );
    },
  );

  test.each(['biff8', 'xlml', 'html', 'csv'])(
    'a %s file with changed bytes gives rows or a refusal',
    async (bookType) => {
      const bytes = writeStatement(bookType);
      await fc.assert(
        fc.asyncProperty(damage, async (changes) => {
          expect(await tryParseBytes(applyDamage(bytes, changes))).toHaveProperty('ok');
        }),
        { seed: 1, numRuns: 200 },
      );
    },
  );
});
