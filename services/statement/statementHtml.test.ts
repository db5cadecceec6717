import { renderStatementHtml } from './statementHtml';

const ASSETS = { regularFontBase64: '', boldFontBase64: '', markSvg: '' };

function renderDocument(text: string, rowCount: number) {
  const row = { date: text, description: text, debit: text, credit: text, balance: text };
  return renderStatementHtml(
    {
      title: text,
      businessName: text,
      issueDate: text,
      customerLabel: text,
      customerName: text,
      customerPhone: text,
      period: text,
      balanceLabel: text,
      balance: text,
      isSettled: false,
      headerRow: row,
      rows: Array.from({ length: rowCount }, (_, index) => ({ ...row, date: `row-${index}` })),
      totalRow: row,
      footer: text,
      formatPageNumber: () => text,
    },
    ASSETS,
  );
}

test('escapes every text', async () => {
  const html = await renderDocument('<mark>&"', 30);
  expect(html.replaceAll('&#60;mark&#62;&#38;&#34;', '')).not.toMatch(/mark|&/);
});

test.each([
  [0, 1],
  [21, 1],
  [22, 2],
  [48, 2],
  [49, 3],
])('%i rows take %i pages, each with a header row', async (rowCount, pageCount) => {
  expect((await renderDocument('', rowCount)).match(/<thead>/g)).toHaveLength(pageCount);
});

test('prints each row once, in order', async () => {
  const expectedRows = Array.from({ length: 100 }, (_, index) => `row-${index}`);
  expect((await renderDocument('', 100)).match(/row-\d+/g)).toEqual(expectedRows);
});

test('prints the totals on the last page only', async () => {
  const pages = (await renderDocument('', 49)).split('<section').slice(1);
  expect(pages.map((page) => page.includes('class="total"'))).toEqual([false, false, true]);
});
