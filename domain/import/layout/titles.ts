import type { ImportKind } from '../../ledger/records';
import { hasAnyPhrase, listPhrases, splitWords } from '../../words';
import { findCurrency, type Currency } from '../cells/currency';
import { getCellText, isBlankRow, listRowTexts, type Row, type Sheet } from '../workbook';
import { getAmountColumn, type TableLayout } from './fields';
import { hasDataCell, listHeaderLabels } from './header';

const MAXIMUM_TITLE_ROW_COUNT = 100;
const MAXIMUM_TITLE_LENGTH = 200;
const CURRENCY_LABELS = listPhrases('العملة|بعملة|جميع المبالغ|currency|ccy|all amounts|מטבע');
const RATE_LABELS = listPhrases('سعر|يعادل|rate|equivalent');
/** Words that can stand beside an account's currency. Any other word may be part of a name, as «دينار» can. */
const ACCOUNT_WORDS = new Set(
  listPhrases(
    'حساب|كشف|جاري|توفير|المبالغ|الرصيد|مبيعات|أمريكي|أردني|account|current|savings|statement|amounts|balance|' +
      'in|us|jordanian|חשבון',
  ),
);
/** No name contains a currency's code or sign, or «بال» before a currency. */
const EXPLICIT_CURRENCY = /\b[A-Z]{3}\b|[₪$€£]|بال\S+/g;
/** The word that follows «حساب», as in «كشف حساب دولار للسيد أحمد». */
const ACCOUNT_CURRENCY = /حساب (?:جاري |توفير )?\S+/g;

/** The rows above the header that are not blank. */
export function listTitleRows(sheet: Sheet, headerRowIndex: number): Row[] {
  return sheet.rows
    .slice(0, Math.max(headerRowIndex, 0))
    .filter((row) => !isBlankRow(row))
    .slice(-MAXIMUM_TITLE_ROW_COUNT);
}

function listTitleTexts(row: Row): string[] {
  return listRowTexts(row).map((text) => text.slice(0, MAXIMUM_TITLE_LENGTH));
}

/** The currency that follows a label such as «العملة», in the same cell or the next. */
export function findLabelledCurrency(row: Row): Currency | null {
  const texts = listTitleTexts(row);
  const labelIndex = texts.findIndex((text) => hasAnyPhrase(text, CURRENCY_LABELS));
  if (labelIndex < 0) return null;
  return (
    texts
      .slice(labelIndex, labelIndex + 2)
      .map(findCurrency)
      .find(Boolean) ?? null
  );
}

/** The currency that a title mentions as the account's: «حساب جاري دولار», "Statement (JOD)". */
export function findMentionedCurrency(row: Row): Currency | null {
  const text = listTitleTexts(row).join('|');
  if (!findCurrency(text) || hasAnyPhrase(text, RATE_LABELS)) return null;
  const accountParts = text
    .split(/[|:()/–-]/)
    .filter((part) =>
      splitWords(part).every((word) => ACCOUNT_WORDS.has(word) || /^\d|^.$/.test(word) || findCurrency(word)),
    );
  const statedParts = [EXPLICIT_CURRENCY, ACCOUNT_CURRENCY].flatMap((pattern) => text.match(pattern) ?? []);
  return [...accountParts, ...statedParts].map(findCurrency).find(Boolean) ?? null;
}

/** The currency in the header of the amount column or, failing that, of the balance column. */
export function findHeaderCurrency(header: Row, { columnMap }: TableLayout): Currency | null {
  const labels = [getAmountColumn(columnMap), columnMap.balance].map((index) =>
    getCellText(header[index ?? -1]),
  );
  return labels.map(findCurrency).find(Boolean) ?? null;
}

/** The rows that end the sheet and hold no date or amount. */
function listFooterRows({ rows }: Sheet, headerRowIndex: number): Row[] {
  const lastRows = rows.slice(Math.max(headerRowIndex + 1, rows.length - MAXIMUM_TITLE_ROW_COUNT)).reverse();
  return lastRows.slice(0, Math.max(lastRows.findIndex(hasDataCell), 0));
}

/** The currency that the header, the nearest title, the sheet's name or a footer states. */
export function findTableCurrency(sheet: Sheet, layout: TableLayout, kind: ImportKind): Currency | null {
  const titleRows = [...listTitleRows(sheet, layout.headerRowIndex).reverse(), [sheet.name]];
  return (
    findHeaderCurrency(listHeaderLabels(sheet, layout.headerRowIndex, kind), layout) ??
    titleRows.map(findLabelledCurrency).find(Boolean) ??
    titleRows.map(findMentionedCurrency).find(Boolean) ??
    listFooterRows(sheet, layout.headerRowIndex).map(findLabelledCurrency).find(Boolean) ??
    null
  );
}
