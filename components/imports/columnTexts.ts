import { formatDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { readDateCell } from '@/domain/import/cells/dates';
import type { ColumnDescription } from '@/domain/import/review';
import { getCellText, isBlankCell, type Cell, type Row } from '@/domain/import/workbook';
import { isolateUserText, truncateText } from '@/domain/text';

const LETTER_COUNT = 26;
const MAXIMUM_CELL_LENGTH = 60;

/** As spreadsheets name columns: A to Z, then AA. */
function formatColumnLetter(index: number): string {
  const prefix = index >= LETTER_COUNT ? formatColumnLetter(Math.floor(index / LETTER_COUNT) - 1) : '';
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}

export function formatColumnName({ index, label }: Pick<ColumnDescription, 'index' | 'label'>): string {
  return (
    truncateText(label, MAXIMUM_CELL_LENGTH) ||
    t('imports.mapping.column', { letter: formatColumnLetter(index) })
  );
}

/** The cells that are not blank, on one line. With `isDate1904` given, serial numbers show as dates. */
export function formatCells(cells: Row, isDate1904?: boolean): string {
  function formatCell(cell: Cell): string {
    const date =
      typeof cell === 'number' && isDate1904 !== undefined && readDateCell(cell, isDate1904).dayFirst;
    return date ? formatDate(date) : isolateUserText(truncateText(getCellText(cell), MAXIMUM_CELL_LENGTH));
  }
  return joinCaption(...cells.filter((cell) => !isBlankCell(cell)).map(formatCell));
}
