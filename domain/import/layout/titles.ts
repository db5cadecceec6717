import type { ImportKind } from '../../ledger/records';
import { containsPhrase, listPhrases, splitWords, toPhrase } from '../../words';
import { findCurrency, type Currency } from '../cells/currency';
import { getCellText, isBlankRow, listRowTexts, type Row, type Sheet } from '../workbook';
import { getAmountColumn, type TableLayout } from './fields';
import { listHeaderLabels } from './header';

const MAXIMUM_TITLE_ROW_COUNT = 100;
const MAXIMUM_TITLE_LENGTH = 200;
const CURRENCY_LABELS = listPhrases('العملة|بعملة|currency|ccy|מטבע');
const ACCOUNT_LABELS = listPhrases('حساب|كشف|المبالغ|الرصيد|مبيعات|account|statement|amounts|balance|חשבון');
/** A holder can be called «دينار», and an exchange rate names both currencies. */
const UNRELATED_LABELS = listPhrases('اسم|صاحب|السيد|سعر|يعادل|name|holder|rate|equivalent');

/** The rows above the header that are not blank. */
export function listTitleRows(sheet: Sheet, headerRowIndex: number): Row[] {
  return sheet.rows
    .slice(0, Math.max(headerRowIndex, 0))
    .filter((row) => !isBlankRow(row))
    .slice(-MAXIMUM_TITLE_ROW_COUNT);
}

function hasLabel(text: string, labels: readonly string[]): boolean {
  const phrase = toPhrase(text);
  return labels.some((label) => containsPhrase(phrase, label));
}

/** The currency that a row outside the table's data states for the account. */
export function findStatedCurrency(row: Row): Currency | null {
  const texts = listRowTexts(row).map((text) => text.slice(0, MAXIMUM_TITLE_LENGTH));
  for (const [index, text] of texts.entries()) {
    const currency = findCurrency(text);
    if (!currency) continue;
    const labelledText = `${texts[index - 1] ?? ''} ${text}`;
    if (hasLabel(labelledText, CURRENCY_LABELS)) return currency;
    if (hasLabel(labelledText, UNRELATED_LABELS)) continue;
    const isCurrencyOnly = splitWords(text).every(
      (word) => findCurrency(word) || /^(\d+|امريكي|اردني|us)$/.test(word),
    );
    if (isCurrencyOnly || hasLabel(labelledText, ACCOUNT_LABELS)) return currency;
  }
  return null;
}

/** The currency in the header of the amount column or, failing that, of the balance column. */
export function findHeaderCurrency(header: Row, { columnMap }: TableLayout): Currency | null {
  const labels = [getAmountColumn(columnMap), columnMap.balance].map((index) =>
    getCellText(header[index ?? -1]),
  );
  return labels.map(findCurrency).find(Boolean) ?? null;
}

/** The currency that the header, the nearest title row or the sheet's name states. */
export function findTableCurrency(sheet: Sheet, layout: TableLayout, kind: ImportKind): Currency | null {
  return (
    findHeaderCurrency(listHeaderLabels(sheet, layout.headerRowIndex, kind), layout) ??
    listTitleRows(sheet, layout.headerRowIndex).reverse().map(findStatedCurrency).find(Boolean) ??
    findStatedCurrency([sheet.name])
  );
}
