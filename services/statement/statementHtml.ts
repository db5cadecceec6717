import { createThreadYielder } from '@/services/yieldThread';

import { STATEMENT_FONT_FAMILY, STATEMENT_STYLES } from './statementStyles';

/** The texts of one table row. An empty string leaves the cell blank. */
export interface StatementRow {
  date: string;
  description: string;
  debit: string;
  credit: string;
  balance: string;
}

/** Every text of the statement, translated and formatted but not escaped. */
export interface StatementDocument {
  title: string;
  businessName: string;
  issueDate: string;
  customerLabel: string;
  customerName: string;
  customerPhone: string;
  period: string;
  balanceLabel: string;
  balance: string;
  isSettled: boolean;
  headerRow: StatementRow;
  rows: readonly StatementRow[];
  totalRow: StatementRow;
  footer: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
}

export interface StatementAssets {
  regularFontBase64: string;
  boldFontBase64: string;
  /** Trusted markup. */
  markSvg: string;
}

const FIRST_PAGE_ROW_COUNT = 21;
const LATER_PAGE_ROW_COUNT = 27;
const LONG_NAME_LENGTH = 40;
const HTML_SPECIAL_CHARACTERS = /[&<>"']/g;

function escapeHtml(text: string): string {
  return text.replace(HTML_SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

/** WebKit does not repeat a table's header on later pages, so each page gets its own table. */
function splitIntoPages(rows: readonly StatementRow[]): StatementRow[][] {
  const pages = [rows.slice(0, FIRST_PAGE_ROW_COUNT)];
  for (let index = FIRST_PAGE_ROW_COUNT; index < rows.length; index += LATER_PAGE_ROW_COUNT) {
    pages.push(rows.slice(index, index + LATER_PAGE_ROW_COUNT));
  }
  return pages;
}

function renderName(name: string): string {
  const className = name.length > LONG_NAME_LENGTH ? 'name long' : 'name';
  return `<p class="${className}"><b><bdi>${escapeHtml(name)}</bdi></b></p>`;
}

function renderFirstHeader(document: StatementDocument): string {
  return `<header class="letterhead">${renderName(document.businessName)}
<div class="title"><h1>${escapeHtml(document.title)}</h1><p class="muted">${escapeHtml(document.issueDate)}</p></div></header>
<div class="parties"><div class="customer"><p class="muted">${escapeHtml(document.customerLabel)}</p>
${renderName(document.customerName)}<p class="muted"><span class="number">${escapeHtml(document.customerPhone)}</span></p></div>
<p class="balance${document.isSettled ? ' settled' : ''}">${escapeHtml(document.balanceLabel)}<b class="number">${escapeHtml(document.balance)}</b></p></div>
<p class="period muted">${escapeHtml(document.period)}</p>`;
}

function renderLaterHeader({ customerName, title }: StatementDocument): string {
  return `<header class="continuation"><b class="single-line"><bdi>${escapeHtml(customerName)}</bdi></b>
<p class="muted">${escapeHtml(title)}</p></header>`;
}

function renderHeaderRow({ date, description, debit, credit, balance }: StatementRow): string {
  const amountCells = [debit, credit, balance].map((label) => `<th class="amount">${escapeHtml(label)}</th>`);
  return `<tr><th class="date">${escapeHtml(date)}</th><th>${escapeHtml(description)}</th>${amountCells.join('')}</tr>`;
}

function renderRow({ date, description, debit, credit, balance }: StatementRow): string {
  return `<tr><td class="number muted">${escapeHtml(date)}</td><td>${escapeHtml(description)}</td>
<td class="amount number">${escapeHtml(debit)}</td><td class="amount number credit">${escapeHtml(credit)}</td>
<td class="amount number"><b>${escapeHtml(balance)}</b></td></tr>`;
}

function renderFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: ${STATEMENT_FONT_FAMILY}; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/** A self-contained right-to-left document, split into A4 pages. */
export async function renderStatementHtml(
  document: StatementDocument,
  assets: StatementAssets,
): Promise<string> {
  const yieldThread = createThreadYielder();
  const pages = splitIntoPages(document.rows);
  const sections: string[] = [];
  for (const [index, rows] of pages.entries()) {
    const totals =
      index === pages.length - 1 ? `<tbody class="total">${renderRow(document.totalRow)}</tbody>` : '';
    sections.push(`<section class="page">${index === 0 ? renderFirstHeader(document) : renderLaterHeader(document)}
<table><thead>${renderHeaderRow(document.headerRow)}</thead><tbody>${rows.map(renderRow).join('')}</tbody>${totals}</table>
<footer><p>${assets.markSvg}${escapeHtml(document.footer)}</p><p>${escapeHtml(document.formatPageNumber(index + 1, pages.length))}</p></footer></section>`);
    await yieldThread();
  }
  return `<!DOCTYPE html><html lang="ar" dir="rtl"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="format-detection" content="telephone=no">
<title>${escapeHtml(document.title)}</title>
<style>${renderFontFace(400, assets.regularFontBase64)}${renderFontFace(700, assets.boldFontBase64)}${STATEMENT_STYLES}</style>
</head><body>${sections.join('')}</body></html>`;
}
