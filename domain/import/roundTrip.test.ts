import * as fc from 'fast-check';

import { buildTextFile, buildWorkbookFile, importBytes, parseBytes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';

import { addDays, toDayNumber } from '../dates';
import { formatDecimal } from '../money';

const NAMES = [
  'حوالة من منى عودة',
  'RAMI "ABU SAMER" SALEH',
  'سامر; حمدان, رام الله',
  'Lina & Sons <Ltd>',
  'تحويل 12/4',
];

const DATE_WRITERS = [
  (date) => date,
  (date) => date.split('-').reverse().join('/'),
  (date) => `${date.split('-').reverse().join('.')} 23:59`,
  (date) => toArabicDigits(date.split('-').reverse().join('/')),
  (date) => new Date(date).toUTCString().slice(5, 16),
  (date) => toDayNumber(date) + 25_569,
];
const AMOUNT_WRITERS = [
  (amount) => amount / 100,
  (amount) => formatDecimal(amount),
  (amount) => `₪ ${formatDecimal(amount)}`,
  (amount) => formatDecimal(amount).replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.')),
  (amount) => toArabicDigits(formatDecimal(amount)).replace('.', '٫').replaceAll(',', '٬'),
];
const AMOUNT_LAYOUTS = [
  { header: ['مدين', 'دائن'], getCells: (text, isCredit) => (isCredit ? ['', text] : [text, '']) },
  { header: ['Amount'], getCells: (text, isCredit) => [isCredit ? text : `-${text}`] },
  { header: ['Amount'], getCells: (text, isCredit) => [isCredit ? text : `(${text})`] },
  { header: ['Amount'], getCells: (text, isCredit) => [`${text} ${isCredit ? 'CR' : 'DR'}`] },
  { header: ['المبلغ', 'نوع الحركة'], getCells: (text, isCredit) => [text, isCredit ? 'دائن' : 'مدين'] },
];
const FILE_WRITERS = [
  buildWorkbookFile,
  ...[',', ';', '\t', '|'].map(
    (delimiter) => (rows) => buildTextFile(...rows.map((row) => row.map(quoteCell).join(delimiter))),
  ),
  (rows) => buildTextFile('<table>', ...rows.map((row) => `<tr>${row.map(toHtmlCell).join('')}`), '</table>'),
];

function toArabicDigits(text) {
  return text.replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
}

function quoteCell(cell) {
  return /[,;"]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function toHtmlCell(cell) {
  return `<td>${String(cell).replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)}</td>`;
}

const transaction = fc.record({
  date: fc.nat(40).map((dayCount) => addDays('2026-03-01', dayCount)),
  amount: fc.oneof(fc.constant(5_000), fc.integer({ min: 1, max: 100_000_000 })),
  name: fc.constantFrom(...NAMES),
  isCredit: fc.boolean(),
});
const layout = fc.record({
  writeDate: fc.constantFrom(...DATE_WRITERS),
  writeAmount: fc.constantFrom(...AMOUNT_WRITERS),
  amountLayout: fc.constantFrom(...AMOUNT_LAYOUTS),
  writeFile: fc.constantFrom(...FILE_WRITERS),
  hasTitles: fc.boolean(),
  isReversed: fc.boolean(),
});

function writeStatement(
  transactions,
  { writeDate, writeAmount, amountLayout, writeFile, hasTitles, isReversed },
) {
  const rows = [
    ['التاريخ', 'البيان', ...amountLayout.header],
    ...transactions.map(({ date, name, amount, isCredit }) => [
      writeDate(date),
      name,
      ...amountLayout.getCells(writeAmount(amount), isCredit),
    ]),
    ['', 'المجموع', ...amountLayout.getCells(writeAmount(123_456), true)],
  ].map((row) => (isReversed ? row.reverse() : row));
  return writeFile(hasTitles ? [['كشف حساب'], ['من تاريخ', '01/03/2026'], [], ...rows] : rows);
}

test('a statement in any supported layout reads back the same', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(transaction, { minLength: 1, maxLength: 12 }),
      layout,
      async (transactions, style) => {
        const table = await parseBytes(writeStatement(transactions, style));
        const credits = transactions.filter(({ isCredit }) => isCredit);
        expect(table.rows.map(({ date, amount, name }) => ({ date, amount, name, isCredit: true }))).toEqual(
          credits,
        );
        expect(table.rows.length + table.skippedRows.length).toBe(transactions.length + 1);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

function writeSalesSheet(transactions, { writeDate, writeAmount, writeFile }) {
  const rows = transactions.map(({ date, name, amount }) => [name, writeAmount(amount), writeDate(date)]);
  return writeFile([['الاسم', 'المبلغ', 'التاريخ'], ...rows]);
}

test.each([
  ['Bank', 'bankLines', writeStatement],
  ['Sales', 'sales', writeSalesSheet],
])(
  'importing a %s file twice, or in overlapping parts, equals importing it once',
  async (kind, tableName, writeFile) => {
    const repetitiveTransaction = fc.record({
      date: fc.constantFrom('2026-03-01', '2026-03-02', '2026-03-03'),
      amount: fc.constantFrom(5_000, 7_550),
      name: fc.constantFrom(...NAMES.slice(0, 2)),
      isCredit: fc.constant(true),
    });
    const statement = fc.array(repetitiveTransaction, { minLength: 1, maxLength: 12 });

    async function listStoredIds(files) {
      const store = await openTestStore();
      for (const file of files) await importBytes(store, file, kind);
      return store.ledger[tableName]
        .list()
        .map(({ id }) => id)
        .sort();
    }

    await fc.assert(
      fc.asyncProperty(
        statement,
        fc.nat(),
        layout,
        layout,
        async (transactions, cut, firstStyle, secondStyle) => {
          transactions.sort((first, second) => first.date.localeCompare(second.date));
          // The first export ends in the middle of a day, and the second starts with the whole of that day.
          const firstPart = transactions.slice(0, 1 + (cut % transactions.length));
          const secondPart = transactions.filter(({ date }) => date >= firstPart.at(-1).date);
          const whole = writeFile(transactions, firstStyle);
          const expectedIds = await listStoredIds([whole]);
          expect(expectedIds).toHaveLength(transactions.length);
          expect(await listStoredIds([whole, writeFile(transactions, secondStyle)])).toEqual(expectedIds);
          expect(
            await listStoredIds([writeFile(firstPart, firstStyle), writeFile(secondPart, secondStyle)]),
          ).toEqual(expectedIds);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  },
);
